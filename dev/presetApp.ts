import type { Services } from '../src/services/services';
import { STORAGE_KEY_PREFIX } from '../src/store/createStore';
import type { SessionUser } from '../src/store/sessionSlice';
import { settingsSlice } from '../src/store/settingsSlice';
import type { RootState } from '../src/store/types';

export interface Session {
  token: string;
  user: SessionUser;
}

export interface AppPreset {
  /** `null` signs out. When omitted, the stored session stays. */
  session?: Session | null;
  settings?: Partial<RootState['settings']>;
}

/** Writes what an earlier launch would have persisted. Call it before the app starts. */
export async function presetApp(
  { storage, tokenStorage }: Services,
  { session, settings }: AppPreset,
): Promise<void> {
  const settingsKey = STORAGE_KEY_PREFIX + settingsSlice.reducerPath;
  const storedSettings = JSON.parse((await storage.getItem(settingsKey)) ?? '{}');
  await storage.setItem(
    settingsKey,
    JSON.stringify({ ...settingsSlice.getInitialState(), ...storedSettings, ...settings }),
  );

  if (session !== undefined) {
    const state: RootState['session'] = { user: session?.user ?? null, requestedAt: Date.now() };
    await storage.setItem(`${STORAGE_KEY_PREFIX}session`, JSON.stringify(state));
    await (session ? tokenStorage.setToken(session.token) : tokenStorage.removeToken());
  }
}
