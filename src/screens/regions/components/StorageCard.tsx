import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import type { RegionVersion } from '../../../offline/regions/region';
import { useStyles, useTheme, type Theme } from '../../../styles';
import { useFormatBytes } from '../hooks/useFormatBytes';
import { useFreeBytes } from '../hooks/useFreeBytes';

export function StorageCard({ versions }: { versions: RegionVersion[] }): React.JSX.Element {
  const { t } = useTranslation('regions');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const formatBytes = useFormatBytes();
  const freeBytes = useFreeBytes();
  const getTotal = (field: 'tileBytes' | 'placeBytes'): number =>
    versions.reduce((sum, version) => sum + version[field], 0);
  const parts = [
    { name: 'map', byteCount: getTotal('tileBytes'), backgroundColor: colors.proAccent },
    { name: 'places', byteCount: getTotal('placeBytes'), backgroundColor: colors.onProSecondary },
  ] as const;

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="headlineMedium" color="onPro">
          {formatBytes(getTotal('tileBytes') + getTotal('placeBytes'))}
        </AppText>
        <AppText color="onProSecondary" style={styles.location}>
          {t('storage.onPhone')}
        </AppText>
        {freeBytes !== undefined && (
          <AppText variant="caption" color="onProSecondary">
            {t('storage.free', { size: formatBytes(freeBytes) })}
          </AppText>
        )}
      </View>
      <View style={styles.bar}>
        {parts.map(({ name, byteCount, backgroundColor }) => (
          <View key={name} style={{ flexGrow: byteCount, backgroundColor }} />
        ))}
      </View>
      <View style={styles.legend}>
        {parts.map(({ name, byteCount, backgroundColor }) => (
          <View key={name} style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor }]} />
            <AppText variant="caption" color="onProSecondary">
              {t(`storage.${name}`, { size: formatBytes(byteCount) })}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      gap: spacing.space12,
      padding: spacing.space16,
      borderRadius: radii.radius24,
      backgroundColor: colors.proBackground,
    },
    heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.space6 },
    location: { flexGrow: 1 },
    bar: {
      height: 8,
      flexDirection: 'row',
      gap: spacing.space2,
      overflow: 'hidden',
      borderRadius: radii.radiusFull,
      backgroundColor: colors.proControlBackground,
    },
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.space12, rowGap: spacing.space4 },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.space6 },
    dot: { width: 8, height: 8, borderRadius: radii.radiusFull },
  });
