import { readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createJpeg } from '../../../dev/testing/createJpeg';
import { importPhotos } from '../../offline/photos/importPhotos';
import { Dirs, removeDirectories, resetDirectories } from '../testing/mockFileAccess';
import { fileStore } from './fileStore';

jest.mock('react-native-file-access', () => require('../testing/mockFileAccess'));

beforeEach(resetDirectories);
afterAll(removeDirectories);

function moveDocumentDirectory(): void {
  const movedDirectory = `${Dirs.DocumentDir}-moved`;
  renameSync(Dirs.DocumentDir, movedDirectory);
  Dirs.DocumentDir = movedDirectory;
}

it('finds a photo for its upload after the picker’s file is deleted and the app directory moves', async () => {
  const jpeg = createJpeg();
  const pickerPath = `${Dirs.CacheDir}/picked.jpg`;
  writeFileSync(pickerPath, jpeg);
  const { photos } = await importPhotos(
    { files: fileStore, createUuid: () => 'photo-1' },
    'photos',
    [{ uri: `file://${pickerPath}`, mimeType: 'image/jpeg', byteCount: jpeg.length, takenYear: null }],
    1,
  );

  rmSync(pickerPath);
  moveDocumentDirectory();

  const part = await fileStore.createUploadPart(photos[0].path, photos[0].mimeType);
  expect('uri' in part && readFileSync(part.uri.replace('file://', ''))).toEqual(jpeg);
});
