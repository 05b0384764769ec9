import { registerOfflineListeners } from '../offline/offlineListeners';
import { registerRegionListeners } from '../offline/regions/regionListeners';
import { registerAchievementListeners } from './achievementListeners';
import { registerLanguageListeners } from './languageListeners';
import { registerLocationListeners } from './locationListeners';
import { registerNotificationListeners } from './notificationListeners';
import { registerPurchaseListeners } from './purchaseListeners';
import { registerSessionListeners } from './sessionListeners';
import type { StartAppListening } from './types';

export function registerListeners(startListening: StartAppListening): void {
  registerAchievementListeners(startListening);
  registerLanguageListeners(startListening);
  registerLocationListeners(startListening);
  registerNotificationListeners(startListening);
  registerOfflineListeners(startListening);
  registerPurchaseListeners(startListening);
  registerRegionListeners(startListening);
  registerSessionListeners(startListening);
}
