import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { ProgressBar } from '../../../components/common/ProgressBar';
import type { SessionUser } from '../../../store/sessionSlice';
import { useStyles, type Theme } from '../../../styles';
import { getLevelProgress } from '../../../utils/getLevelProgress';

export function LevelCard({ user }: { user: SessionUser }): React.JSX.Element {
  const { t } = useTranslation('achievements');
  const styles = useStyles(createStyles);
  const { xp, level, nextLevelXp } = user;
  const remainingText = t('level.remaining', { xp: nextLevelXp - xp, level: level + 1 });

  return (
    <Card style={styles.card}>
      <View accessible aria-label={t('level.name', { level })} style={styles.arch}>
        <AppText variant="overline" color="onAccent" maxFontSizeMultiplier={1.3}>
          {t('level.label')}
        </AppText>
        <AppText variant="displayLarge" color="onAccent" maxFontSizeMultiplier={1.3}>
          {level}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="headlineMedium">{t('xp', { xp })}</AppText>
        <ProgressBar progress={getLevelProgress(user)} label={remainingText} />
        <AppText variant="caption" color="foregroundSecondary">
          {remainingText}
        </AppText>
      </View>
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.space16 },
    arch: {
      minWidth: 64,
      minHeight: 76,
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingHorizontal: spacing.space8,
      paddingTop: spacing.space16,
      paddingBottom: spacing.space6,
      borderRadius: radii.radius12,
      borderTopLeftRadius: radii.radius32,
      borderTopRightRadius: radii.radius32,
      backgroundColor: colors.accent,
    },
    text: { flex: 1, gap: spacing.space8 },
  });
