import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QueueEntry } from './queueEntry';

export interface UploadProgress {
  photoPath: string;
  /** From 0 to 1. */
  fraction: number;
}

interface QueueState {
  /** `null` until the current account's entries are loaded. */
  entries: QueueEntry[] | null;
  activeEntryId: string | null;
  uploadProgress: UploadProgress | null;
}

const initialState: QueueState = { entries: null, activeEntryId: null, uploadProgress: null };
const NO_ENTRIES: QueueEntry[] = [];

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
    uploadProgressed: (state, { payload }: PayloadAction<UploadProgress>) => ({
      ...state,
      uploadProgress: payload,
    }),
  },
  selectors: {
    selectQueueEntries: state => state.entries ?? NO_ENTRIES,
    selectUnsentCount: state => state.entries?.length ?? 0,
    selectIsQueueLoaded: state => state.entries !== null,
    selectActiveEntryId: state => state.activeEntryId,
    selectUploadProgress: state => state.uploadProgress,
  },
});

export const { activeEntryChanged, entriesChanged, queueClosed, uploadProgressed } = queueSlice.actions;
export const {
  selectActiveEntryId,
  selectIsQueueLoaded,
  selectQueueEntries,
  selectUnsentCount,
  selectUploadProgress,
} = queueSlice.selectors;
