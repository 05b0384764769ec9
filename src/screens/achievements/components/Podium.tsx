import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LeaderboardEntry } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Icon } from '../../../components/common/Icon';
import { PressableScale } from '../../../components/common/PressableScale';
import { useStyles, useTheme, type Theme } from '../../../styles';

/** From left to right. */
const STEPS = [
  { index: 1, medalColor: 'silverMedal' },
  { index: 0, medalColor: 'proAccent' },
  { index: 2, medalColor: 'bronzeMedal' },
] as const;

export const PODIUM_SIZE = STEPS.length;

interface PodiumProps {
  entries: LeaderboardEntry[];
  onPress: (entry: LeaderboardEntry) => void;
}

export function Podium({ entries, onPress }: PodiumProps): React.JSX.Element {
  const { t } = useTranslation('achievements');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.podium}>
      {STEPS.map(({ index, medalColor }) => {
        const entry = entries.at(index);
        if (!entry) {
          return <View key={index} style={styles.vacant} />;
        }
        const { rank, user, xp } = entry;
        const isFirst = index === 0;
        return (
          <PressableScale
            key={index}
            aria-label={t('leaderboard.entry', { rank, name: user.displayName, xp })}
            onPress={() => onPress(entry)}
            style={[styles.step, isFirst && styles.firstStep]}
          >
            <Avatar user={user} size={isFirst ? 72 : 62} />
            <View
              style={[styles.medal, isFirst && styles.firstMedal, { backgroundColor: colors[medalColor] }]}
            >
              <AppText variant="caption" color="onProAccent" maxFontSizeMultiplier={1.2} style={styles.rank}>
                {rank}
              </AppText>
            </View>
            {isFirst && <Icon name="trophy" size={18} color="proAccent" style={styles.trophy} />}
            <AppText
              variant="labelLarge"
              color={isFirst ? 'onPro' : 'foreground'}
              isCentered
              numberOfLines={2}
            >
              {user.displayName}
            </AppText>
            <AppText variant="caption" color={isFirst ? 'proAccent' : 'foregroundSecondary'} isCentered>
              {t('xp', { xp })}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    podium: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.space8 },
    vacant: { flex: 1, paddingHorizontal: spacing.space4 },
    step: {
      ...shadows.shadowLow,
      flex: 1,
      alignItems: 'center',
      gap: spacing.space2,
      paddingHorizontal: spacing.space4,
      paddingVertical: spacing.space16,
      borderRadius: radii.radius16,
      borderTopLeftRadius: 57,
      borderTopRightRadius: 57,
      backgroundColor: colors.cardBackground,
    },
    firstStep: { backgroundColor: colors.proBackground },
    medal: {
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      marginTop: -16,
      marginBottom: spacing.space2,
      borderWidth: 2,
      borderRadius: radii.radiusFull,
      borderColor: colors.cardBackground,
    },
    firstMedal: { borderColor: colors.proBackground },
    rank: { fontWeight: '800' },
    trophy: { marginVertical: spacing.space2 },
  });
