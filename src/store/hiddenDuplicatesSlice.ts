import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Place } from '../api/generatedApi';
import { signedOut } from './actions';

type PlacePosition = Pick<Place, 'id' | 'lat' | 'lng'>;

const initialState: { places: PlacePosition[] } = { places: [] };

/** Own submissions near a place that the member may not see. The server reports that only when saving. */
export const hiddenDuplicatesSlice = createSlice({
  name: 'hiddenDuplicates',
  initialState,
  reducers: {
    hiddenDuplicateFound(state, { payload: place }: PayloadAction<PlacePosition>) {
      state.places.push(place);
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    /** `false` once an edit has moved the pin. */
    selectHasHiddenDuplicate: (state, { id, lat, lng }: PlacePosition) =>
      state.places.some(place => place.id === id && place.lat === lat && place.lng === lng),
  },
});

export const { hiddenDuplicateFound } = hiddenDuplicatesSlice.actions;
export const { selectHasHiddenDuplicate } = hiddenDuplicatesSlice.selectors;
