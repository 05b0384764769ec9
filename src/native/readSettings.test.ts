import Config from 'react-native-config';
import { readSettings } from './readSettings';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  Object.assign(Config, {
    API_URL: 'https://vestige.test/',
    BUILD_NUMBER: '7',
    SUPPORT_EMAIL: 'a@vestige.test',
  });
});

it('removes the trailing slash of API_URL', () => {
  expect(readSettings().apiUrl).toBe('https://vestige.test');
});

it('names a missing setting', () => {
  Config.API_URL = '';

  expect(readSettings).toThrow('API_URL is not set');
});
