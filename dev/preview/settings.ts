import type { Coordinates } from '../../src/services/geo';
import type { PermissionStatus } from '../../src/services/location';
import { Emitter } from '../Emitter';
import type { BillingOutcome } from '../fakes/FakeBilling';
import { SIMULATED_POSITION } from '../fakes/FakeLocation';
import type { AppPreset } from '../presetApp';

/** The state of the simulated device. It is in `localStorage`, which the frame and the app share. */
export interface DeviceSettings {
  sessionToken: string | null;
  endedSessionTokens: string | null;
  isOnline: boolean;
  locationPermission: PermissionStatus;
  /** The user's answer when the app asks for the location permission. */
  locationPromptResult: PermissionStatus;
  /** `null` simulates a device that obtains no fix. */
  position: Coordinates | null;
  billingOutcome: BillingOutcome;
  /** Applied at the next launch, and then cleared. */
  preset: AppPreset | null;
  showsBanners: boolean;
  /** The system's text size, applied at the next launch. */
  fontScale: number;
}

export const SETTINGS_KEY = 'preview.settings';

const DEFAULT_SETTINGS: DeviceSettings = {
  sessionToken: null,
  endedSessionTokens: null,
  isOnline: true,
  locationPermission: 'undetermined',
  locationPromptResult: 'granted',
  position: SIMULATED_POSITION,
  billingOutcome: 'purchased',
  preset: null,
  showsBanners: true,
  fontScale: 1,
};

const changes = new Emitter<void>();

export function getSettings(): DeviceSettings {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}') };
}

export function updateSettings(update: Partial<DeviceSettings>): void {
  localStorage.setItem(SETTINGS_KEY, JSON.stringify({ ...getSettings(), ...update }));
  changes.emit();
}

/** Calls `listener` now and after each change, in this document or another. Returns the unsubscribe function. */
export function watchSettings(listener: (settings: DeviceSettings) => void): () => void {
  const notify = (): void => listener(getSettings());
  const unsubscribe = changes.subscribe(notify);
  window.addEventListener('storage', notify);
  notify();
  return () => {
    unsubscribe();
    window.removeEventListener('storage', notify);
  };
}
