import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './actions';

const initialState: { placeIds: string[] } = { placeIds: [] };

/** Own submissions near a place that the member may not see. The server reports that only when saving. */
export const hiddenDuplicatesSlice = createSlice({
  name: 'hiddenDuplicates',
  initialState,
  reducers: {
    hiddenDuplicateFound(state, { payload: placeId }: PayloadAction<string>) {
      state.placeIds.push(placeId);
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: { selectHasHiddenDuplicate: (state, placeId: string) => state.placeIds.includes(placeId) },
});

export const { hiddenDuplicateFound } = hiddenDuplicatesSlice.actions;
export const { selectHasHiddenDuplicate } = hiddenDuplicatesSlice.selectors;
