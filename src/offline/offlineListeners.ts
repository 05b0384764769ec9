import { isAnyOf } from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import { appForegrounded, appStarted, connectivityChanged, signedIn, signedOut } from '../store/actions';
import { selectIsOnline, selectIsStarted } from '../store/deviceSlice';
import { selectHasFullAccess, selectUserId } from '../store/sessionSlice';
import type { AppThunk, StartAppListening } from '../store/types';
import { getAccountPrefix, getPhotoDirectory, VISITOR_ACCOUNT_ID } from './accountPaths';
import { createCache } from './cache/createCache';
import { createDraftStore } from './createDraftStore';
import type { OfflineAccount } from './offlineAccount';
import { createApiTransport } from './queue/createApiTransport';
import { createQueue } from './queue/createQueue';
import { activeEntryChanged, entriesChanged, queueClosed } from './queue/queueSlice';

/** Removes the photos of discarded drafts and those that an edit took out of a form. */
async function removeUnreferencedPhotos({ files }: Services, account: OfflineAccount): Promise<void> {
  const directory = getPhotoDirectory(account.accountId);
  const paths = (await files.listDirectory(directory)).map(name => `${directory}/${name}`);
  const referencedPaths = [...(await account.drafts.listPhotoPaths()), ...account.queue.listPhotoPaths()];
  await Promise.all(
    paths.filter(path => !referencedPaths.includes(path)).map(path => files.removePath(path)),
  );
}

async function removeAccountData({ files, storage }: Services, accountId: string): Promise<void> {
  const prefix = getAccountPrefix(accountId);
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(`${prefix}/`));
  await Promise.all([files.removePath(prefix), ...keys.map(key => storage.removeItem(key))]);
}

function openAccount(accountId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { offline, services }) => {
    const isCurrent = (): boolean => offline.account === account;
    const account: OfflineAccount = {
      accountId,
      cache: createCache({
        accountId,
        storage: services.storage,
        canSeeProPlaces: () => selectHasFullAccess(getState()),
        reportError: error => services.crashReporter.reportError(error),
      }),
      drafts: createDraftStore(services.storage, accountId),
      queue: createQueue({
        accountId,
        services,
        transport: createApiTransport(dispatch, services.files),
        canSend: () => selectUserId(getState()) === accountId && selectIsOnline(getState()),
        onEntriesChange: entries => isCurrent() && dispatch(entriesChanged(entries)),
        onActiveEntryChange: entryId => isCurrent() && dispatch(activeEntryChanged(entryId)),
      }),
    };
    offline.account = account;
    dispatch(queueClosed());

    if (!selectHasFullAccess(getState())) {
      account.cache.removeProItems();
    }
    await account.queue.open();
    await removeUnreferencedPhotos(services, account);
  };
}

export function registerOfflineListeners(startListening: StartAppListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      appStarted.match(action) ||
      (selectIsStarted(state) && selectUserId(state) !== selectUserId(previousState)),
    effect: async (action, { dispatch, extra, getState }) => {
      const previous = extra.offline.account;
      const closing = Promise.all([
        previous?.queue.close(),
        previous?.cache.close(),
        previous?.drafts.close(),
      ]);
      const isSignOut = signedOut.match(action) && action.payload.reason === 'requested';
      await Promise.all([
        dispatch(openAccount(selectUserId(getState()) ?? VISITOR_ACCOUNT_ID)),
        isSignOut && closing.then(() => removeAccountData(extra.services, action.payload.userId)),
      ]);
    },
  });

  startListening({
    matcher: isAnyOf(connectivityChanged, appForegrounded, signedIn),
    effect: (_action, { extra }) => extra.offline.account?.queue.resume(),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectUserId(state) === selectUserId(previousState) &&
      selectHasFullAccess(previousState) &&
      !selectHasFullAccess(state),
    effect: (_action, { extra }) => extra.offline.account?.cache.removeProItems(),
  });
}
