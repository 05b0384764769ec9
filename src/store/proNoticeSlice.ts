import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './actions';

const initialState: { dismissedId: string | null } = { dismissedId: null };

export const proNoticeSlice = createSlice({
  name: 'proNotice',
  initialState,
  reducers: {
    proNoticeDismissed(state, action: PayloadAction<string>) {
      state.dismissedId = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, () => initialState);
  },
  selectors: { selectDismissedProNoticeId: state => state.dismissedId },
});

export const { proNoticeDismissed } = proNoticeSlice.actions;
export const { selectDismissedProNoticeId } = proNoticeSlice.selectors;
