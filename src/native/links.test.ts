import { Linking } from 'react-native';
import { links } from './links';
import { setPlatform } from './testing/setPlatform';

it.each([
  ['ios', 'https://maps.apple.com/?ll=52.390000,-0.000001&q=Mill%20%26%20Co%20%28old%29'],
  ['android', 'geo:52.390000,-0.000001?q=52.390000,-0.000001(Mill%20%26%20Co%20%28old%29)'],
] as const)('opens the maps app of %s with the name as text', async (platform, expectedUrl) => {
  setPlatform(platform);

  await links.openInMaps({ lat: 52.39, lng: -9e-7, name: 'Mill & Co (old)' });

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('passes the URL of a link event to the listener', () => {
  const listener = jest.fn();
  links.onUrl(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: 'https://vestige.test/p/1' });

  expect(listener).toHaveBeenCalledWith('https://vestige.test/p/1');
});
