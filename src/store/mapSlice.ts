import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CategoryId, Condition, MapFilters } from '../api/generatedApi';
import { proLapsed, signedOut } from './actions';

const MAX_RECENT_SEARCH_COUNT = 8;

export type MapLayer = 'standard' | 'satellite';

/** The filters as the member set them. The device position is added only when a request is built. */
export interface FilterSelection {
  categoryIds: CategoryId[];
  conditions: Condition[];
  minRating: NonNullable<MapFilters['minRating']> | null;
  minYear: number | null;
  maxYear: number | null;
  minPhotoCount: number | null;
  radiusKilometers: number | null;
  excludesVisited: boolean;
}

const NO_PRO_FILTERS = {
  minYear: null,
  maxYear: null,
  minPhotoCount: null,
  radiusKilometers: null,
  excludesVisited: false,
};

export const NO_FILTERS: FilterSelection = {
  categoryIds: [],
  conditions: [],
  minRating: null,
  ...NO_PRO_FILTERS,
};

export function removeProFilters(selection: FilterSelection): FilterSelection {
  return { ...selection, ...NO_PRO_FILTERS };
}

interface MapState {
  filters: FilterSelection;
  layer: MapLayer;
  /** Newest first. */
  recentSearches: string[];
}

const initialState: MapState = { filters: NO_FILTERS, layer: 'standard', recentSearches: [] };

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    filtersChanged(state, action: PayloadAction<Partial<FilterSelection>>) {
      Object.assign(state.filters, action.payload);
    },
    layerChosen(state, action: PayloadAction<MapLayer>) {
      state.layer = action.payload;
    },
    searchUsed(state, { payload: text }: PayloadAction<string>) {
      const otherSearches = state.recentSearches.filter(
        recent => recent.toLowerCase() !== text.toLowerCase(),
      );
      state.recentSearches = [text, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
    },
    recentSearchesCleared(state) {
      state.recentSearches = [];
    },
  },
  extraReducers: builder => {
    builder
      .addCase(signedOut, () => initialState)
      .addCase(proLapsed, state => {
        state.filters = removeProFilters(state.filters);
        state.layer = 'standard';
      });
  },
  selectors: {
    selectFilters: state => state.filters,
    selectLayer: state => state.layer,
    selectRecentSearches: state => state.recentSearches,
  },
});

export const { filtersChanged, layerChosen, searchUsed, recentSearchesCleared } = mapSlice.actions;
export const { selectFilters, selectLayer, selectRecentSearches } = mapSlice.selectors;
