import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { SheetAction } from '../../../components/common/ActionSheet';
import { useConfirm } from '../../../components/common/useConfirm';
import { MAX_ZOOM } from '../../../components/map/tileLayers';
import { navigateToTab } from '../../../navigation/navigateToTab';
import {
  getVersionBytes,
  type Region,
  type RegionDownload,
  type RegionVersion,
} from '../../../offline/regions/region';
import {
  downloadCancelled,
  downloadChanged,
  regionDeleted,
  updateRequested,
} from '../../../offline/regions/regionsSlice';
import { useAppDispatch } from '../../../store/hooks';
import { fitCamera } from '../../../utils/geo/camera';
import { RegionThumbnail } from '../components/RegionThumbnail';
import { useFormatBytes } from './useFormatBytes';

const MAP_PADDING = 20;

interface RegionActions {
  /** The button in the row. */
  primaryAction: SheetAction;
  actions: SheetAction[];
}

export function useRegionActions(region: Region): RegionActions {
  const { t } = useTranslation('regions');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const formatBytes = useFormatBytes();
  const windowSize = useWindowDimensions();
  const { version, download } = region;

  function showOnMap(): void {
    const focus = fitCamera(region.bbox, windowSize, { padding: MAP_PADDING, maxZoom: MAX_ZOOM });
    navigateToTab(navigation, { screen: 'Map', params: { focus } });
  }

  async function confirmDeletion(savedVersion: RegionVersion): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title', { name: region.name }),
      message: t('delete.message', {
        size: formatBytes(getVersionBytes(savedVersion)),
        count: savedVersion.placeCount,
      }),
      confirmLabel: t('actions.delete'),
      cancelLabel: t('delete.keep'),
      icon: 'trash-outline',
      isDestructive: true,
      illustration: <RegionThumbnail region={region} />,
    });
    if (isConfirmed) {
      dispatch(regionDeleted(region.id));
    }
  }

  function listDownloadActions({ status, versionId }: RegionDownload): SheetAction[] {
    const resume = (): unknown => dispatch(downloadChanged({ versionId, status: 'queued' }));
    const pause = (): unknown => dispatch(downloadChanged({ versionId, status: 'paused' }));
    const restartAction: SheetAction =
      status === 'paused'
        ? { label: t('actions.resume'), icon: 'play', onPress: resume }
        : { label: t('actions.retry'), icon: 'refresh', onPress: resume };
    return [
      status === 'queued' ? { label: t('actions.pause'), icon: 'pause', onPress: pause } : restartAction,
      { label: t('actions.cancel'), icon: 'close', onPress: () => dispatch(downloadCancelled(versionId)) },
    ];
  }

  const showAction: SheetAction = { label: t('actions.show'), icon: 'map-outline', onPress: showOnMap };
  const updateType = version?.isIncomplete ? 'repair' : 'update';
  const updateAction: SheetAction = {
    label: t(`actions.${updateType}`),
    description: t(`actions.${updateType}Hint`),
    icon: version?.isIncomplete ? 'build-outline' : 'sync-outline',
    onPress: () => dispatch(updateRequested(region.id)),
  };
  const deleteAction: SheetAction = {
    label: t('actions.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => version && confirmDeletion(version),
  };

  const transferActions = download ? listDownloadActions(download) : [updateAction];
  return {
    primaryAction: download || version?.isIncomplete ? transferActions[0] : deleteAction,
    actions: [showAction, ...transferActions, ...(version ? [deleteAction] : [])],
  };
}
