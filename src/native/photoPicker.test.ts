import { FileSystem } from 'react-native-file-access';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { createExifDateSegment, createJpeg } from '../../dev/testing/createJpeg';
import { photoPicker } from './photoPicker';
import { setPlatform } from './testing/setPlatform';

jest.mock('react-native-file-access', () => ({ FileSystem: { readFileChunk: jest.fn() } }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));

const ASSET = { uri: 'file:///tmp/a.jpg', type: 'image/jpg', fileSize: 1200 };

it('asks for re-encoded photos, which have no GPS data', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [ASSET] });

  await photoPicker.pickPhotos('library', 4);

  const [options] = jest.mocked(launchImageLibrary).mock.lastCall!;
  expect(options.quality).toBeLessThan(1);
  expect(options).toMatchObject({ selectionLimit: 4, maxWidth: 2560, maxHeight: 2560 });
});

it('corrects the type that iOS reports', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [ASSET] });

  expect(await photoPicker.pickPhotos('library', 1)).toEqual({
    status: 'picked',
    photos: [{ uri: ASSET.uri, mimeType: 'image/jpeg', byteCount: 1200, takenYear: null }],
  });
});

describe('an original file on Android', () => {
  beforeEach(() => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({ assets: [{ ...ASSET, originalPath: '/sdcard/a.jpg' }] });
  });

  it('gives the year that re-encoding dropped', async () => {
    const original = createJpeg(createExifDateSegment('2019:12:31 23:30:00'));
    // The library pads a short file to the requested length.
    jest
      .mocked(FileSystem.readFileChunk)
      .mockImplementation(async (_path, _offset, length) =>
        Buffer.concat([original], length).toString('base64'),
      );

    expect(await photoPicker.pickPhotos('library', 1)).toMatchObject({ photos: [{ takenYear: 2019 }] });
  });

  it('leaves the year unknown when it is unreadable', async () => {
    jest.mocked(FileSystem.readFileChunk).mockRejectedValue(new Error('EACCES'));

    expect(await photoPicker.pickPhotos('library', 1)).toMatchObject({ photos: [{ takenYear: null }] });
  });
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'permissionDenied'],
  [{ errorCode: 'camera_unavailable' }, 'cameraUnavailable'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [{}] }, 'failed'],
])('maps the response %j to %s', async (response, status) => {
  setPlatform('android');
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await photoPicker.pickPhotos('camera', 1)).toEqual({ status });
});

it('reports a refused camera permission on iOS', async () => {
  setPlatform('ios');
  jest.mocked(request).mockResolvedValue('blocked');

  expect(await photoPicker.pickPhotos('camera', 1)).toEqual({ status: 'permissionDenied' });
});
