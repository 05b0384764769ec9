import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { limits } from '../../../api/generatedLimits';
import { ActionSheet } from '../../../components/common/ActionSheet';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon, type IconName } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { PressableScale } from '../../../components/common/PressableScale';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getVersionBytes, type Region } from '../../../offline/regions/region';
import { selectNextQueuedRegion } from '../../../offline/regions/regionsSlice';
import { useAppSelector } from '../../../store/hooks';
import type { ColorName } from '../../../styles/colors';
import { useFormatBytes } from '../hooks/useFormatBytes';
import { useRegionActions } from '../hooks/useRegionActions';
import { getRegionStatus, type RegionStatus } from '../regionStatus';
import { RegionThumbnail } from './RegionThumbnail';

const FAILURE_STYLE = { icon: 'alert-circle', color: 'error' } as const;

/** A status that is absent here shows only the progress bar. */
const STATUS_STYLES: Partial<Record<RegionStatus, { icon: IconName; color: ColorName }>> = {
  ready: { icon: 'checkmark-circle', color: 'success' },
  incomplete: { icon: 'warning', color: 'warning' },
  updating: { icon: 'sync', color: 'foregroundSecondary' },
  queued: { icon: 'time', color: 'foregroundSecondary' },
  offline: { icon: 'cloud-offline', color: 'foregroundSecondary' },
  paused: { icon: 'pause-circle', color: 'foregroundSecondary' },
  unavailable: FAILURE_STYLE,
  updateFailed: FAILURE_STYLE,
  storageFull: FAILURE_STYLE,
  tooLarge: FAILURE_STYLE,
};

export function RegionRow({ region }: { region: Region }): React.JSX.Element {
  const { t } = useTranslation('regions');
  const formatBytes = useFormatBytes();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { primaryAction, actions } = useRegionActions(region);
  const isNext = useAppSelector(state => selectNextQueuedRegion(state)?.id === region.id);
  const status = getRegionStatus(region, isNext, useIsOnline());
  const statusStyle = STATUS_STYLES[status];
  const { name, version, download } = region;

  const transfer = download?.status === 'queued' || download?.status === 'paused' ? download : null;
  const totalBytes = version ? getVersionBytes(version) : (download?.estimatedBytes ?? 0);
  const sizeText = transfer
    ? t('progress', {
        downloaded: formatBytes(transfer.downloadedBytes),
        total: formatBytes(Math.max(transfer.estimatedBytes, transfer.downloadedBytes)),
      })
    : formatBytes(totalBytes);
  const details = `${t('placeCount', { count: (version ?? download)?.placeCount ?? 0 })} · ${sizeText}`;
  const statusText = t(`status.${status}`, {
    date: version?.downloadedAt,
    maxPlaceCount: limits.RegionEstimate.placeCount.maximum,
  });

  return (
    <Card padding="compact" style={styles.row}>
      <PressableScale
        aria-label={[name, details, statusText].join(', ')}
        onPress={() => setIsMenuOpen(true)}
        style={[styles.row, styles.content]}
      >
        <RegionThumbnail region={region} />
        <View style={styles.text}>
          <AppText variant="titleMedium" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="foregroundSecondary">
            {details}
          </AppText>
          {statusStyle && (
            <View style={styles.status}>
              <Icon name={statusStyle.icon} size={14} color={statusStyle.color} />
              <AppText variant="labelSmall" color={statusStyle.color} style={styles.content}>
                {statusText}
              </AppText>
            </View>
          )}
          {transfer && (
            <ProgressBar
              progress={Math.min(1, transfer.downloadedBytes / Math.max(1, transfer.estimatedBytes))}
              label={t('progressLabel', { name })}
              color={isNext ? 'accent' : 'outline'}
              height={6}
              style={styles.progress}
            />
          )}
        </View>
      </PressableScale>
      <IconButton
        icon={primaryAction.icon}
        label={t('actions.label', { action: primaryAction.label, name })}
        variant="tonal"
        size={36}
        onPress={primaryAction.onPress}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        title={name}
        subtitle={details}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  content: { flex: 1 },
  text: { flex: 1, gap: 3 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  progress: { marginTop: 4 },
});
