import { fileStore } from '../files/fileStore';
import { FileSystem, removeDirectories, resetDirectories } from '../testing/mockFileAccess';
import { extractBundledTiles } from './extractBundledTiles';

jest.mock('react-native-file-access', () => require('../testing/mockFileAccess'));

beforeEach(() => {
  resetDirectories();
  FileSystem.cpAsset.mockClear();
});
afterAll(removeDirectories);

it('extracts both archives into the returned directories', async () => {
  const sources = await extractBundledTiles('1');

  expect(sources.dark).toEqual({ type: 'directory', directory: 'bundledTiles/dark' });
  expect(await fileStore.hasFile('bundledTiles/light/0/0/0')).toBe(true);
  expect(await fileStore.hasFile('bundledTiles/dark/5/31/31')).toBe(true);
});

it('extracts nothing at a later launch of the same build', async () => {
  await extractBundledTiles('1');
  FileSystem.cpAsset.mockClear();

  await extractBundledTiles('1');

  expect(FileSystem.cpAsset).not.toHaveBeenCalled();
});

it('replaces the tiles of an older build', async () => {
  await fileStore.writeText('bundledTiles/build-1', '');
  await fileStore.writeText('bundledTiles/light/0/0/0', 'old');

  await extractBundledTiles('2');

  expect(await fileStore.readText('bundledTiles/light/0/0/0')).toMatch(/^RIFF/);
});

it('starts again after a failed extraction', async () => {
  FileSystem.cpAsset.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(extractBundledTiles('1')).rejects.toThrow('ENOSPC');

  await extractBundledTiles('1');

  expect(await fileStore.hasFile('bundledTiles/light/0/0/0')).toBe(true);
});
