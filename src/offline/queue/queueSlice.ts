import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QueueEntry } from './queueEntry';

export interface UploadProgress {
  photoPath: string;
  /** From 0 to 1. */
  fraction: number;
}

interface QueueState {
  entries: QueueEntry[];
  activeEntryId: string | null;
  uploadProgress: UploadProgress | null;
  /** Sent submissions that lie near a place that the member may not see. */
  hiddenDuplicatePlaceIds: string[];
}

const initialState: QueueState = {
  entries: [],
  hiddenDuplicatePlaceIds: [],
  activeEntryId: null,
  uploadProgress: null,
};

/** The queue as screens see it. `createEntryStore` persists the entries, so this slice is not persisted. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueClosed: () => initialState,
    entriesChanged: (state, { payload }: PayloadAction<QueueEntry[]>) => ({ ...state, entries: payload }),
    activeEntryChanged: (state, { payload }: PayloadAction<string | null>) => ({
      ...state,
      activeEntryId: payload,
      uploadProgress: null,
    }),
    hiddenDuplicateFound(state, { payload: placeId }: PayloadAction<string>) {
      state.hiddenDuplicatePlaceIds.push(placeId);
    },
    uploadProgressed: (state, { payload }: PayloadAction<UploadProgress>) => ({
      ...state,
      uploadProgress: payload,
    }),
  },
  selectors: {
    selectQueueEntries: state => state.entries,
    selectUnsentCount: state => state.entries.length,
    selectHasHiddenDuplicate: (state, placeId: string) => state.hiddenDuplicatePlaceIds.includes(placeId),
    selectActiveEntryId: state => state.activeEntryId,
    selectUploadProgress: state => state.uploadProgress,
  },
});

export const { activeEntryChanged, entriesChanged, hiddenDuplicateFound, queueClosed, uploadProgressed } =
  queueSlice.actions;
export const {
  selectActiveEntryId,
  selectHasHiddenDuplicate,
  selectQueueEntries,
  selectUnsentCount,
  selectUploadProgress,
} = queueSlice.selectors;
