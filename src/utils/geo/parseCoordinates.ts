import type { Coordinates } from '../../services/geo';
import { roundCoordinates } from './coordinates';

export type CoordinatesParseResult =
  { status: 'valid'; coordinates: Coordinates } | { status: 'outOfRange' } | { status: 'unrecognized' };

interface Angle {
  degrees: number;
  hemisphere: string | undefined;
}

const MAX_TEXT_LENGTH = 500;
const DECIMAL_COUNT = 7;
/** The position in a `geo:` URI or in the URL of a map page. */
const LINK_PATTERN = /(?:^GEO:|\/@|[?&](?:Q|LL|QUERY)=)(-?\d+(?:\.\d+)?)(?:,|%2C)(-?\d+(?:\.\d+)?)/;
/** Degrees, optional minutes and optional seconds. Only the last of them may have a fraction. */
const ANGLE_PATTERN = /^([NSEW])? ?([+-])?((?:\d+ ){0,2}\d+(?:\.\d+)?) ?([NSEW])?$/;
const UNIT_SYMBOL_PATTERN = /[°º˚′″'"’”()\s]+/g;

/** A comma between digits is a decimal mark, unless the text has a decimal point or is just two integers. */
function replaceDecimalCommas(text: string): string {
  const hasSeparatorCommasOnly = text.includes('.') || /^[+-]?\d+(,[+-]?\d+){1,2}$/.test(text);
  return hasSeparatorCommasOnly ? text : text.replace(/(\d+),(\d+)/g, '$1.$2');
}

function splitAngles(text: string): string[] {
  if (/[,;/]/.test(text)) {
    return text.split(/[,;/]/);
  }
  if (/^[NSEW]/.test(text)) {
    return text.match(/[NSEW][^NSEW]*/g) ?? [];
  }
  if (/[NSEW]$/.test(text)) {
    return text.match(/[^NSEW]*[NSEW]/g) ?? [];
  }
  const numbers = text.split(' ');
  const middleIndex = numbers.length / 2;
  return Number.isInteger(middleIndex)
    ? [numbers.slice(0, middleIndex).join(' '), numbers.slice(middleIndex).join(' ')]
    : [];
}

function parseAngle(text: string): Angle | null {
  const [, prefix, sign, numbers, suffix] = ANGLE_PATTERN.exec(text.trim()) ?? [];
  if (numbers === undefined || (prefix && suffix)) {
    return null;
  }
  const [degrees = 0, minutes = 0, seconds = 0] = numbers.split(' ').map(Number);
  const hemisphere = prefix ?? suffix;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  const magnitude = minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : Infinity;
  return { degrees: isNegative ? -magnitude : magnitude, hemisphere };
}

function isLongitude({ hemisphere }: Angle): boolean {
  return hemisphere === 'E' || hemisphere === 'W';
}

function isLatitude({ hemisphere }: Angle): boolean {
  return hemisphere === 'N' || hemisphere === 'S';
}

function normalizeText(text: string): string {
  const upperCaseText = text.trim().toUpperCase().replace(/[−–]/g, '-');
  const link = LINK_PATTERN.exec(upperCaseText);
  return link
    ? `${link[1]};${link[2]}`
    : replaceDecimalCommas(upperCaseText.replace(UNIT_SYMBOL_PATTERN, ' ').trim());
}

/** Reads decimal degrees, degrees with minutes or seconds, and map links. Latitude is first unless marked. */
export function parseCoordinates(text: string): CoordinatesParseResult {
  const angles = text.length > MAX_TEXT_LENGTH ? [] : splitAngles(normalizeText(text)).map(parseAngle);
  const [first, second] = angles;
  if (angles.length !== 2 || !first || !second) {
    return { status: 'unrecognized' };
  }
  const [latitude, longitude] = isLongitude(first) || isLatitude(second) ? [second, first] : [first, second];
  if (isLongitude(latitude) || isLatitude(longitude)) {
    return { status: 'unrecognized' };
  }
  if (Math.abs(latitude.degrees) > 90 || Math.abs(longitude.degrees) > 180) {
    return { status: 'outOfRange' };
  }
  return {
    status: 'valid',
    coordinates: roundCoordinates({ lat: latitude.degrees, lng: longitude.degrees }, DECIMAL_COUNT),
  };
}
