import { readFileSync } from 'node:fs';
import Share from 'react-native-share';
import { fileStore } from './files/fileStore';
import { sharing } from './sharing';
import { Dirs, removeDirectories, resetDirectories } from './testing/mockFileAccess';

jest.mock('react-native-file-access', () => require('./testing/mockFileAccess'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

beforeEach(resetDirectories);
afterAll(removeDirectories);

it('does not treat a cancelled share sheet as an error', async () => {
  await sharing.shareLink({ message: 'Old Mill', url: 'https://vestige.test/p/1' });

  expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining({ failOnCancel: false }));
});

it('shares the current content of a file from the cache directory', async () => {
  for (const text of ['first', 'second']) {
    await fileStore.writeText('exports/tour.gpx', text);
    await sharing.shareFile({ path: 'exports/tour.gpx', mimeType: 'application/gpx+xml' });
  }

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: `file://${Dirs.CacheDir}/tour.gpx` }),
  );
  expect(readFileSync(`${Dirs.CacheDir}/tour.gpx`, 'utf8')).toBe('second');
});
