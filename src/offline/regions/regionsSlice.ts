import { createSelector, createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { RegionEstimate } from '../../api/generatedApi';
import type { BoundingBox } from '../../services/geo';
import { proLapsed, signedOut } from '../../store/actions';
import {
  getVersionBytes,
  isDownloaded,
  type Region,
  type RegionDownload,
  type RegionVersion,
} from './region';

interface RegionsState {
  /** Oldest first. */
  regions: Region[];
}

type DownloadChange = Pick<RegionDownload, 'versionId'> & Partial<RegionDownload>;

const initialState: RegionsState = { regions: [] };

function findRegion(state: RegionsState, regionId: string): Region | undefined {
  return state.regions.find(region => region.id === regionId);
}

function findDownloadingRegion(state: RegionsState, versionId: string): Region | undefined {
  return state.regions.find(region => region.download?.versionId === versionId);
}

function createDownload(versionId: string, placeCount: number, estimatedBytes: number): RegionDownload {
  return { versionId, status: 'queued', placeCount, estimatedBytes, downloadedBytes: 0 };
}

/** Says which regions should be on the device. `registerRegionListeners` makes the files follow. */
export const regionsSlice = createSlice({
  name: 'regions',
  initialState,
  reducers: {
    regionAdded: {
      prepare(name: string, bbox: BoundingBox, { placeCount, placeBytes, tileBytes }: RegionEstimate) {
        const download = createDownload(nanoid(), placeCount, placeBytes + tileBytes);
        return { payload: { id: nanoid(), name, bbox, version: null, download } };
      },
      reducer(state, { payload }: PayloadAction<Region>) {
        state.regions.push(payload);
      },
    },
    /** Also repairs, because the new version lacks no file. */
    updateRequested: {
      prepare: (regionId: string) => ({ payload: { regionId, versionId: nanoid() } }),
      reducer(state, { payload }: PayloadAction<{ regionId: string; versionId: string }>) {
        const region = findRegion(state, payload.regionId);
        if (region?.version && !region.download) {
          const { version } = region;
          region.download = createDownload(payload.versionId, version.placeCount, getVersionBytes(version));
        }
      },
    },
    downloadChanged(state, { payload }: PayloadAction<DownloadChange>) {
      const region = findDownloadingRegion(state, payload.versionId);
      if (region?.download) {
        // A resumed download counts its files from zero, which must not move the progress back.
        const downloadedBytes = Math.max(region.download.downloadedBytes, payload.downloadedBytes ?? 0);
        region.download = { ...region.download, ...payload, downloadedBytes };
      }
    },
    downloadCancelled(state, { payload: versionId }: PayloadAction<string>) {
      const region = findDownloadingRegion(state, versionId);
      if (region) {
        region.download = null;
        state.regions = state.regions.filter(({ version, download }) => version ?? download);
      }
    },
    downloadCompleted(state, { payload: version }: PayloadAction<RegionVersion>) {
      const region = findDownloadingRegion(state, version.id);
      if (region) {
        region.version = version;
        region.download = null;
      }
    },
    missingFileFound(state, { payload: versionId }: PayloadAction<string>) {
      const version = state.regions.find(region => region.version?.id === versionId)?.version;
      if (version) {
        version.isIncomplete = true;
      }
    },
    regionDeleted(state, { payload: regionId }: PayloadAction<string>) {
      state.regions = state.regions.filter(region => region.id !== regionId);
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, () => initialState).addCase(proLapsed, () => initialState);
  },
  selectors: {
    selectRegions: state => state.regions,
    selectRegion: findRegion,
    selectDownloadedRegions: createSelector(
      (state: RegionsState) => state.regions,
      regions => regions.filter(isDownloaded),
    ),
    selectNextQueuedRegion: state => state.regions.find(region => region.download?.status === 'queued'),
  },
});

export const {
  downloadCancelled,
  downloadChanged,
  downloadCompleted,
  missingFileFound,
  regionAdded,
  regionDeleted,
  updateRequested,
} = regionsSlice.actions;
export const { selectDownloadedRegions, selectNextQueuedRegion, selectRegion, selectRegions } =
  regionsSlice.selectors;
