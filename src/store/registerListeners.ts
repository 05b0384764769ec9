import { registerOfflineListeners } from '../offline/offlineListeners';
import { registerLanguageListeners } from './languageListeners';
import { registerLocationListeners } from './locationListeners';
import { registerPurchaseListeners } from './purchaseListeners';
import { registerSessionListeners } from './sessionListeners';
import type { StartAppListening } from './types';

export function registerListeners(startListening: StartAppListening): void {
  registerLanguageListeners(startListening);
  registerLocationListeners(startListening);
  registerOfflineListeners(startListening);
  registerPurchaseListeners(startListening);
  registerSessionListeners(startListening);
}
