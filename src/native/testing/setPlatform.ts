import { Platform } from 'react-native';

/** `jest.restoreAllMocks` reverts it. */
export function setPlatform(platform: 'ios' | 'android'): void {
  jest.replaceProperty(Platform, 'OS', platform);
}
