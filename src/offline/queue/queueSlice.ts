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
}

const initialState: QueueState = {
  entries: [],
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
    uploadProgressed: (state, { payload }: PayloadAction<UploadProgress>) => ({
      ...state,
      uploadProgress: payload,
    }),
  },
  selectors: {
    selectQueueEntries: state => state.entries,
    selectUnsentCount: state => state.entries.length,
    selectActiveEntryId: state => state.activeEntryId,
    selectUploadProgress: state => state.uploadProgress,
  },
});

export const { activeEntryChanged, entriesChanged, queueClosed, uploadProgressed } = queueSlice.actions;
export const { selectActiveEntryId, selectQueueEntries, selectUnsentCount, selectUploadProgress } =
  queueSlice.selectors;
