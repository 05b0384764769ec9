import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationChange } from '../utils/notificationChanges';
import { signedOut } from './actions';

const MAX_SENT_CHANGE_COUNT = 500;

interface NotificationsState {
  /** Kept after they leave the queue, because a cached or delayed list can be older than they are. */
  sentChanges: NotificationChange[];
  /** The `createdAt` of the newest notification that needs no alert, in epoch milliseconds. */
  alertedUntil: number | null;
  hasRemotePush: boolean;
}

const initialState: NotificationsState = { sentChanges: [], alertedUntil: null, hasRemotePush: false };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationChangeSent(state, { payload: change }: PayloadAction<NotificationChange>) {
      state.sentChanges = [...state.sentChanges, change].slice(-MAX_SENT_CHANGE_COUNT);
    },
    notificationsAlerted(state, { payload: createdAt }: PayloadAction<number>) {
      state.alertedUntil = Math.max(state.alertedUntil ?? 0, createdAt);
    },
    pushRegistered(state, { payload }: PayloadAction<{ hasRemotePush: boolean }>) {
      state.hasRemotePush = payload.hasRemotePush;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectSentChanges: state => state.sentChanges,
    selectAlertedUntil: state => state.alertedUntil,
    selectHasRemotePush: state => state.hasRemotePush,
  },
});

export const { notificationChangeSent, notificationsAlerted, pushRegistered } = notificationsSlice.actions;
export const { selectSentChanges, selectAlertedUntil, selectHasRemotePush } = notificationsSlice.selectors;
