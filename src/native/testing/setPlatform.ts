import { Platform } from 'react-native';

/** Lasts until the end of the current test. */
export function setPlatform(platform: 'ios' | 'android'): void {
  jest.replaceProperty(Platform, 'OS', platform);
}
