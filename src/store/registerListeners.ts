import { registerOfflineListeners } from '../offline/offlineListeners';
import { registerLanguageListeners } from './languageListeners';
import { registerLocationListeners } from './locationListeners';
import { registerSessionListeners } from './sessionListeners';
import type { StartAppListening } from './types';

export function registerListeners(startListening: StartAppListening): void {
  registerLanguageListeners(startListening);
  registerLocationListeners(startListening);
  registerOfflineListeners(startListening);
  registerSessionListeners(startListening);
}
