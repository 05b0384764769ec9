import Geolocation from 'react-native-geolocation-service';
import { check, PERMISSIONS, requestMultiple } from 'react-native-permissions';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { createLocation } from './createLocation';
import { setPlatform } from './testing/setPlatform';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: jest.fn() }));

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;

function answerAndroidPrompt(coarseStatus: string, fineStatus: string): void {
  setPlatform('android');
  jest
    .mocked(requestMultiple)
    .mockResolvedValue({ [ACCESS_COARSE_LOCATION]: coarseStatus, [ACCESS_FINE_LOCATION]: fineStatus });
}

it.each([
  ['denied', 'undetermined'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
  ['granted', 'granted'],
] as const)('reads the iOS status %s as %s', async (systemStatus, expectedStatus) => {
  setPlatform('ios');
  jest.mocked(check).mockResolvedValue(systemStatus);

  expect(await createLocation(new FakeStorage()).getPermission()).toBe(expectedStatus);
});

it('accepts the approximate location on Android', async () => {
  answerAndroidPrompt('granted', 'denied');

  expect(await createLocation(new FakeStorage()).requestPermission()).toBe('granted');
});

it('reports a blocked permission on Android after a restart', async () => {
  const storage = new FakeStorage();
  answerAndroidPrompt('blocked', 'blocked');
  await createLocation(storage).requestPermission();
  jest.mocked(check).mockResolvedValue('denied');

  expect(await createLocation(storage).getPermission()).toBe('blocked');
});

it('can prompt again after a one-time permission expired on Android', async () => {
  const location = createLocation(new FakeStorage());
  answerAndroidPrompt('granted', 'granted');
  await location.requestPermission();
  jest.mocked(check).mockResolvedValue('denied');

  expect(await location.getPermission()).toBe('undetermined');
});

it('resolves with the coordinates of a fix', async () => {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation(onSuccess => onSuccess({ coords: { latitude: 52.39, longitude: 13.06 } }));

  expect(await createLocation(new FakeStorage()).getPosition()).toEqual({ lat: 52.39, lng: 13.06 });
});

it('resolves with null after a timeout', async () => {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation((_onSuccess, onError) => onError?.({ code: 3, message: 'timed out' }));

  expect(await createLocation(new FakeStorage()).getPosition()).toBeNull();
});
