import { readdirSync, writeFileSync } from 'node:fs';
import { Dirs, FileSystem, removeDirectories, resetDirectories } from '../testing/mockFileAccess';
import { fileStore } from './fileStore';

jest.mock('react-native-file-access', () => require('../testing/mockFileAccess'));

const TILE_URL = 'https://vestige.test/tiles/light/6/1/2';

function respondWith(status: number, body: string): jest.Mock {
  const cancel = jest.fn();
  FileSystem.fetchManaged.mockImplementation((_url, { path }) => {
    writeFileSync(path, body);
    return { cancel, result: Promise.resolve({ status }) };
  });
  return cancel;
}

beforeEach(resetDirectories);
afterAll(removeDirectories);

it('creates the parent directories of parallel writes', async () => {
  await Promise.all([fileStore.writeText('a/b/1.json', '1'), fileStore.writeText('a/b/2.json', '2')]);

  expect(await fileStore.listDirectory('a/b')).toEqual(['1.json', '2.json']);
});

it('imports a file over an existing one', async () => {
  writeFileSync(`${Dirs.CacheDir}/picked.jpg`, Uint8Array.of(0xff, 0xd8, 0x00));
  await fileStore.writeText('photo.jpg', 'old');

  await fileStore.importFile(`file://${Dirs.CacheDir}/picked.jpg`, 'photo.jpg');

  expect(await fileStore.readBytes('photo.jpg')).toEqual(Uint8Array.of(0xff, 0xd8, 0x00));
});

it('lists a missing directory as empty', async () => {
  expect(await fileStore.listDirectory('missing')).toEqual([]);
});

it('ignores the removal of a missing path', async () => {
  await expect(fileStore.removePath('missing')).resolves.toBeUndefined();
});

it('resolves a download with its byte count', async () => {
  respondWith(200, 'tile');

  expect(await fileStore.downloadFile(TILE_URL, 'region/6/1/2')).toBe(4);
});

it('leaves no file after an error status', async () => {
  respondWith(503, '{"error":{}}');

  await expect(fileStore.downloadFile(TILE_URL, 'region/6/1/2')).rejects.toThrow('status is 503');

  expect(await fileStore.hasFile('region/6/1/2')).toBe(false);
  expect(readdirSync(Dirs.CacheDir)).toEqual([]);
});

it('cancels the request when the signal aborts', async () => {
  const cancel = respondWith(200, 'tile');
  const controller = new AbortController();

  const download = fileStore.downloadFile(TILE_URL, 'tile', { signal: controller.signal });
  controller.abort();

  await expect(download).rejects.toThrow('aborted');
  expect(cancel).toHaveBeenCalledTimes(1);
});

it('describes an upload part with a file URI, a name and a type', async () => {
  expect(await fileStore.createUploadPart('photos/a b.jpg', 'image/jpeg')).toEqual({
    uri: `file://${Dirs.DocumentDir}/vestige/photos/a%20b.jpg`,
    name: 'a b.jpg',
    type: 'image/jpeg',
  });
});
