import type { MapArea, PlaceSummary, YearHistogram } from '../../api/generatedApi';
import type { BoundingBox } from '../../services/geo';
import { containsCoordinates } from '../../utils/geo/bbox';
import { getDistanceMeters } from '../../utils/geo/distance';

const MAX_SEARCH_RESULT_COUNT = 20;
const FIRST_BUCKET_YEAR = 1895;
const YEARS_PER_BUCKET = 5;

function isInRange(value: number | null, min?: number, max?: number): boolean {
  if (min === undefined && max === undefined) {
    return true;
  }
  return value !== null && value >= (min ?? -Infinity) && value <= (max ?? Infinity);
}

function isChosen<Value>(value: Value, choices: Value[] = []): boolean {
  return choices.length === 0 || choices.includes(value);
}

/** Applies the map's filters as the server does. */
export function filterPlaces(
  places: PlaceSummary[],
  bbox: BoundingBox,
  { filters = {}, excludedPlaceIds }: Omit<MapArea, 'bbox'>,
): PlaceSummary[] {
  const { categoryIds, conditions, minRating, minYear, maxYear, minPhotoCount, radius } = filters;
  const excludedIds = new Set(excludedPlaceIds);
  return places.filter(
    place =>
      containsCoordinates(bbox, place) &&
      isChosen(place.categoryId, categoryIds) &&
      isChosen(place.condition, conditions) &&
      isInRange(place.ratingAvg, minRating) &&
      isInRange(place.yearAbandoned, minYear, maxYear) &&
      isInRange(place.photoCount, minPhotoCount) &&
      (!radius || getDistanceMeters(radius, place) <= radius.kilometers * 1000) &&
      !excludedIds.has(place.id),
  );
}

function getBucketIndex(year: number): number {
  return Math.max(0, Math.floor((year - FIRST_BUCKET_YEAR) / YEARS_PER_BUCKET));
}

/** Returns the buckets of the server's year histogram. */
export function countPlacesByYear(places: PlaceSummary[]): YearHistogram['buckets'] {
  const bucketIndexes = places.flatMap(({ yearAbandoned }) =>
    yearAbandoned === null ? [] : getBucketIndex(yearAbandoned),
  );
  return Array.from({ length: getBucketIndex(new Date().getFullYear()) + 1 }, (_, index) => ({
    startYear: FIRST_BUCKET_YEAR + index * YEARS_PER_BUCKET,
    placeCount: bucketIndexes.filter(bucketIndex => bucketIndex === index).length,
  }));
}

function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Every word of `text` must occur in the name, ignoring case and accents. Earlier matches come first. */
export function searchPlaces(places: PlaceSummary[], text: string): PlaceSummary[] {
  const terms = normalizeText(text).trim().split(/\s+/);
  return places
    .map(place => ({ place, name: normalizeText(place.name) }))
    .filter(({ name }) => terms.every(term => name.includes(term)))
    .sort((first, second) => first.name.indexOf(terms[0]) - second.name.indexOf(terms[0]))
    .slice(0, MAX_SEARCH_RESULT_COUNT)
    .map(({ place }) => place);
}
