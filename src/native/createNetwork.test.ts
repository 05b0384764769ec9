import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './createNetwork';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

it('tests reachability against the API', () => {
  createNetwork('https://vestige.test');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://vestige.test/health' }),
  );
});

it.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports the state %j as isOnline %s', (state, isOnline) => {
  const listener = jest.fn();
  createNetwork('https://vestige.test').onConnectivityChange(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state);

  expect(listener).toHaveBeenCalledWith(isOnline);
});
