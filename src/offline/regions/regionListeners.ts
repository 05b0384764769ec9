import { isAnyOf } from '@reduxjs/toolkit';
import { appStarted, proLapsed, signedOut } from '../../store/actions';
import { selectIsOnline, selectIsStarted } from '../../store/deviceSlice';
import { selectIsPro } from '../../store/sessionSlice';
import type { RootState, StartAppListening } from '../../store/types';
import { createMutex, type RunExclusive } from '../createMutex';
import { downloadRegion } from './downloadRegion';
import type { Region } from './region';
import { hasAllFiles, removeUnusedFiles } from './regionFiles';
import { REGIONS_DIRECTORY } from './regionPaths';
import {
  downloadCancelled,
  downloadCompleted,
  missingFileFound,
  regionDeleted,
  selectDownloadedRegions,
  selectNextQueuedRegion,
  selectRegion,
  selectRegions,
} from './regionsSlice';

function selectDownloadingRegion(state: RootState): Region | undefined {
  const canDownload = selectIsStarted(state) && selectIsOnline(state) && selectIsPro(state);
  return canDownload ? selectNextQueuedRegion(state) : undefined;
}

function selectDownloadingVersionId(state: RootState): string | undefined {
  return selectDownloadingRegion(state)?.download?.versionId;
}

export function registerRegionListeners(startListening: StartAppListening): void {
  // Files are removed only after an aborted download of the same region has made its last write.
  const mutexes = new Map<string, RunExclusive>();
  function runExclusive(regionId: string, task: () => Promise<void>): Promise<void> {
    const mutex = mutexes.get(regionId) ?? createMutex();
    mutexes.set(regionId, mutex);
    return mutex(task);
  }

  startListening({
    predicate: (_action, state, previousState) =>
      selectDownloadingVersionId(state) !== selectDownloadingVersionId(previousState),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, extra, getState, signal }) => {
      cancelActiveListeners();
      const region = selectDownloadingRegion(getState());
      const download = region?.download;
      if (download) {
        const context = { delay, dispatch, services: extra.services, signal };
        await runExclusive(region.id, () => downloadRegion(context, region, download));
      }
    },
  });

  startListening({
    matcher: isAnyOf(appStarted, downloadCancelled, downloadCompleted, proLapsed, regionDeleted, signedOut),
    effect: async (_action, { extra, getOriginalState, getState }) => {
      const { files } = extra.services;
      const previousIds = selectRegions(getOriginalState()).map(region => region.id);
      const regionIds = new Set([...previousIds, ...(await files.listDirectory(REGIONS_DIRECTORY))]);
      await Promise.all(
        [...regionIds].map(regionId =>
          runExclusive(regionId, () =>
            removeUnusedFiles(files, regionId, selectRegion(getState(), regionId)),
          ),
        ),
      );
    },
  });

  startListening({
    actionCreator: appStarted,
    effect: async (_action, { dispatch, extra, getState }) => {
      if (!selectIsPro(getState())) {
        // The app can be closed after the lapse is stored and before the empty list is.
        selectRegions(getState()).forEach(region => dispatch(regionDeleted(region.id)));
      }
      for (const { id, version } of selectDownloadedRegions(getState())) {
        if (!(await hasAllFiles(extra.services.files, { regionId: id, versionId: version.id }))) {
          dispatch(missingFileFound(version.id));
        }
      }
    },
  });
}
