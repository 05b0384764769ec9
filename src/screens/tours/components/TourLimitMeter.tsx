import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProGate } from '../../../auth/useProGate';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { useStyles, type Theme } from '../../../styles';

interface TourLimitMeterProps {
  usedCount: number;
  limit: number;
}

export function TourLimitMeter({ usedCount, limit }: TourLimitMeterProps): React.JSX.Element {
  const { t } = useTranslation('tours');
  const styles = useStyles(createStyles);
  const { requirePro } = useProGate();

  return (
    <View style={styles.card}>
      <View style={styles.meter}>
        <AppText variant="labelLarge" color="onPro">
          {t('limit.used', { used: usedCount, limit })}
        </AppText>
        <View style={styles.segments}>
          {Array.from({ length: limit }, (_, index) => (
            <View key={index} style={[styles.segment, index < usedCount && styles.usedSegment]} />
          ))}
        </View>
      </View>
      <Button label={t('limit.upgrade')} variant="pro" size="small" onPress={() => requirePro('tours')} />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.space12,
      marginHorizontal: spacing.space16,
      padding: spacing.space16,
      borderRadius: radii.radius24,
      backgroundColor: colors.proBackground,
    },
    meter: { flexGrow: 1, flexBasis: 120, gap: spacing.space8 },
    segments: { maxWidth: 150, flexDirection: 'row', gap: spacing.space4 },
    segment: { flex: 1, height: 5, borderRadius: radii.radiusFull, backgroundColor: colors.proSeparator },
    usedSegment: { backgroundColor: colors.proAccent },
  });
