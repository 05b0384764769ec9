import { deflateSync } from 'node:zlib';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { createPickedPhoto } from '../../../dev/fakes/FakePhotoPicker';
import {
  createExifDateSegment,
  createExifGpsSegment,
  createJpeg,
  createXmpGpsSegment,
} from '../../../dev/testing/createJpeg';
import { createPng, createPngChunk } from '../../../dev/testing/createPng';
import type { PickedPhoto } from '../../services/photoPicker';
import { importPhotos, MAX_PHOTO_BYTES, type PhotoImport } from './importPhotos';

const XMP_POSITION = '<exif:GPSLatitude>52,31.2N</exif:GPSLatitude>';

let services: FakeServices;

function runImport(pickedPhotos: PickedPhoto[], maxCount = 15): Promise<PhotoImport> {
  return importPhotos(services, 'photos', pickedPhotos, maxCount);
}

beforeEach(() => {
  services = createFakeServices();
});

it('copies the unchanged bytes to a relative path', async () => {
  const bytes = createJpeg();

  const { photos } = await runImport([createPickedPhoto(bytes)]);

  expect(photos[0].path).toMatch(/^photos\//);
  expect([...(await services.files.readBytes(photos[0].path))]).toEqual([...bytes]);
});

it.each([
  ['EXIF', createExifGpsSegment()],
  ['XMP', createXmpGpsSegment()],
])('refuses a photo with a position in %s and keeps no copy', async (_format, segment) => {
  const result = await runImport([createPickedPhoto(createJpeg(segment))]);

  expect(result).toEqual({ photos: [], refusals: ['hasGpsData'] });
  expect(services.files.files.size).toBe(0);
});

it.each([
  ['tEXt', 'XML:com.adobe.xmp\0', Buffer.from(XMP_POSITION)],
  ['zTXt', 'XML:com.adobe.xmp\0\0', deflateSync(XMP_POSITION)],
  ['iTXt', 'XML:com.adobe.xmp\0\x01\0\0\0', deflateSync(XMP_POSITION)],
])('refuses a PNG with a position in a chunk of type %s', async (type, header, text) => {
  const bytes = createPng(createPngChunk(type, Buffer.concat([Buffer.from(header), text])));

  expect(await runImport([createPickedPhoto(bytes)])).toEqual({ photos: [], refusals: ['hasGpsData'] });
});

it('accepts a PNG whose text has no position', async () => {
  const bytes = createPng(createPngChunk('tEXt', Buffer.from('Comment\0Screenshot')));

  expect((await runImport([createPickedPhoto(bytes)])).photos).toHaveLength(1);
});

it.each([
  ['2019:12:31 23:30:00', 2019],
  ['2020:01:01 00:30:00', 2020],
])('takes the year of %s from the camera clock', async (dateTime, expectedYear) => {
  const { photos } = await runImport([createPickedPhoto(createJpeg(createExifDateSegment(dateTime)))]);

  expect(photos[0].takenYear).toBe(expectedYear);
});

it('leaves the year of a photo without a date unknown', async () => {
  const { photos } = await runImport([createPickedPhoto()]);

  expect(photos[0].takenYear).toBeNull();
});

it('keeps maxCount photos when the picker ignores its limit', async () => {
  const { photos, refusals } = await runImport(Array(8).fill(createPickedPhoto()), 5);

  expect(photos).toHaveLength(5);
  expect(refusals).toEqual(['limit', 'limit', 'limit']);
});

it.each([
  ['tooLarge', { ...createPickedPhoto(), byteCount: MAX_PHOTO_BYTES + 1 }],
  ['unsupported', createPickedPhoto(Buffer.from('plain text'))],
  ['notSaved', { ...createPickedPhoto(), uri: 'deleted://photo' }],
])('refuses one file as %s and keeps the next', async (refusal, pickedPhoto) => {
  const { photos, refusals } = await runImport([pickedPhoto, createPickedPhoto()]);

  expect(refusals).toEqual([refusal]);
  expect(photos).toHaveLength(1);
});
