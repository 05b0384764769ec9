import { type Language, resolveLanguage } from '../i18n/languages';
import { selectDeviceLocale } from './deviceSlice';
import { selectUser } from './sessionSlice';
import { selectChosenLanguage } from './settingsSlice';
import type { RootState } from './types';

/** The language in use: the one chosen on this device, else the account's, else the device's. */
export function selectLanguage(state: RootState): Language {
  return (
    selectChosenLanguage(state) ?? selectUser(state)?.language ?? resolveLanguage(selectDeviceLocale(state))
  );
}
