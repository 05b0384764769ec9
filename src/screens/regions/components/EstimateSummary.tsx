import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { limits } from '../../../api/generatedLimits';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Skeleton } from '../../../components/common/Skeleton';
import { useErrorMessage } from '../../../components/common/useErrorMessage';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStyles, type Theme } from '../../../styles';
import { useFormatBytes } from '../hooks/useFormatBytes';
import { MAX_SIDE_METERS, type EstimateState } from '../hooks/useRegionEstimate';

interface EstimateSummaryProps {
  state: EstimateState;
  freeBytes: number | undefined;
  lacksSpace: boolean;
}

/** The size, place count and free space, or the reason why the region cannot be downloaded. */
export function EstimateSummary({ state, freeBytes, lacksSpace }: EstimateSummaryProps): React.JSX.Element {
  const { t } = useTranslation(['regions', 'common']);
  const styles = useStyles(createStyles);
  const { formatDistance, formatNumber } = useFormatters();
  const formatBytes = useFormatBytes();
  const getErrorMessage = useErrorMessage();

  if (state.status === 'tooLarge') {
    const maxPlaceCount = limits.RegionEstimate.placeCount.maximum;
    const message = t('draw.tooLarge', { maxSide: formatDistance(MAX_SIDE_METERS), maxPlaceCount });
    return <Banner tone="warning" title={t('draw.tooLargeTitle')} message={message} />;
  }
  if (state.status === 'offline') {
    return <Banner tone="neutral" icon="cloud-offline-outline" message={t('draw.offline')} />;
  }
  if (state.status === 'failed') {
    const action = { label: t('common:actions.retry'), onPress: state.retry };
    return <Banner tone="error" message={getErrorMessage(state.error)} action={action} />;
  }

  const estimate = state.status === 'loaded' ? state.estimate : undefined;
  const size = estimate && formatBytes(estimate.tileBytes + estimate.placeBytes);
  const freeSize = freeBytes === undefined ? undefined : formatBytes(freeBytes);
  if (lacksSpace) {
    return (
      <Banner
        tone="warning"
        title={t('draw.storageFullTitle')}
        message={t('draw.storageFull', { size, freeSize })}
      />
    );
  }
  const facts = [
    { label: t('draw.downloadSize'), value: size && t('draw.approximateSize', { size }) },
    { label: t('draw.places'), value: estimate && formatNumber(estimate.placeCount) },
    { label: t('draw.freeSpace'), value: freeSize },
  ];
  return (
    <View style={styles.facts}>
      {facts.map(({ label, value }, index) => (
        <View key={label} accessible style={[styles.fact, index > 0 && styles.separated]}>
          {value === undefined ? (
            <Skeleton width={56} height={23} />
          ) : (
            <AppText variant="titleLarge" isCentered maxFontSizeMultiplier={1.4}>
              {value}
            </AppText>
          )}
          <AppText variant="caption" color="foregroundSecondary" isCentered maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    facts: {
      flexDirection: 'row',
      paddingVertical: spacing.space12,
      borderRadius: radii.radius20,
      backgroundColor: colors.screenBackground,
    },
    fact: { flex: 1, alignItems: 'center', gap: spacing.space2, paddingHorizontal: spacing.space4 },
    separated: { borderLeftWidth: 1, borderLeftColor: colors.separator },
  });
