import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../i18n/languages';
import type { MapCamera } from '../services/mapView';

export type Appearance = 'system' | 'light' | 'dark';

/** Settings belong to the device, so they outlast a sign-out. */
interface SettingsState {
  /** `null` until the user chooses one. */
  language: Language | null;
  appearance: Appearance;
  isOnboarded: boolean;
  lastViewedArea: MapCamera | null;
}

const initialState: SettingsState = {
  language: null,
  appearance: 'system',
  isOnboarded: false,
  lastViewedArea: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    languageChosen(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    appearanceChosen(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
    onboardingCompleted(state) {
      state.isOnboarded = true;
    },
    areaViewed(state, action: PayloadAction<MapCamera>) {
      state.lastViewedArea = action.payload;
    },
  },
  selectors: {
    selectChosenLanguage: state => state.language,
    selectAppearance: state => state.appearance,
    selectIsOnboarded: state => state.isOnboarded,
    selectLastViewedArea: state => state.lastViewedArea,
  },
});

export const { languageChosen, appearanceChosen, onboardingCompleted, areaViewed } = settingsSlice.actions;
export const { selectChosenLanguage, selectAppearance, selectIsOnboarded, selectLastViewedArea } =
  settingsSlice.selectors;
