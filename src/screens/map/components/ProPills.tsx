import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProGate } from '../../../auth/useProGate';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { PressableScale } from '../../../components/common/PressableScale';
import { ProTag } from '../../../components/common/ProTag';
import { useIsNarrowWindow, useStyles, type Theme } from '../../../styles';

export function LockedCountPill({ lockedCount }: { lockedCount: number }): React.JSX.Element {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const { requirePro } = useProGate();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <PressableScale
      hitSlop={2}
      onPress={() => requirePro('lockedPlace', undefined, lockedCount)}
      style={[styles.pill, styles.proPill]}
    >
      <Icon name="lock-closed" size={14} color="proAccent" />
      <AppText variant="labelLarge" color="onPro" maxFontSizeMultiplier={1.4} style={styles.label}>
        {t('controls.moreWithPro', { count: lockedCount })}
      </AppText>
      {!isNarrowWindow && <Icon name="chevron-forward" size={14} color="onProSecondary" />}
    </PressableScale>
  );
}

export function SatellitePill({ onPress }: { onPress: () => void }): React.JSX.Element {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  return (
    <PressableScale hitSlop={2} onPress={() => onPress()} style={styles.pill}>
      <Icon name="earth-outline" size={16} />
      <AppText variant="labelLarge" maxFontSizeMultiplier={1.4} style={styles.label}>
        {t('layers.satellite')}
      </AppText>
      <ProTag />
    </PressableScale>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    pill: {
      ...shadows.shadowMedium,
      minHeight: 40,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space8,
      marginBottom: spacing.space4,
      paddingHorizontal: spacing.space12,
      paddingVertical: spacing.space4,
      borderRadius: radii.radius20,
      backgroundColor: colors.cardBackground,
    },
    // Clusters have the same fill, so the edge separates the pill from one behind it.
    proPill: { borderWidth: 1.5, borderColor: colors.cardBackground, backgroundColor: colors.proBackground },
    label: { flexShrink: 1 },
  });
