import Config from 'react-native-config';

export interface Settings {
  apiUrl: string;
  buildNumber: string;
  sentryDsn: string | undefined;
  supportEmail: string;
}

function requireSetting(name: string): string {
  const value = Config[name];
  if (!value) {
    throw new Error(`${name} is not set: add it to .env (see .env.example) and rebuild the app`);
  }
  return value;
}

/** Reads the values that the native build took from `.env`. */
export function readSettings(): Settings {
  return {
    apiUrl: requireSetting('API_URL').replace(/\/+$/, ''),
    buildNumber: requireSetting('BUILD_NUMBER'),
    sentryDsn: Config.SENTRY_DSN || undefined,
    supportEmail: requireSetting('SUPPORT_EMAIL'),
  };
}
