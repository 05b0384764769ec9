import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Leaderboard } from '../../../api/generatedApi';
import type { AvatarUser } from '../../../components/common/Avatar';
import { useStyles, type Theme } from '../../../styles';
import { RankRow } from './RankRow';

/** The list scrolls behind the rounded top edge of the card. */
export const LIST_OVERLAP = 24;

export function OwnRank({
  leaderboard,
  user,
}: {
  leaderboard: Leaderboard;
  user: AvatarUser;
}): React.JSX.Element {
  const { t } = useTranslation('achievements');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { rank, xp, xpBehind } = leaderboard.own;

  function getSubtitle(): string {
    if (rank === null) {
      return xp > 0
        ? t('leaderboard.belowMaxRank', { rank: leaderboard.maxRank })
        : t('leaderboard.unranked');
    }
    if (rank === 1) {
      return t('leaderboard.leading');
    }
    return xpBehind ? t('leaderboard.behind', { xp: xpBehind }) : t('leaderboard.tied');
  }

  return (
    <View accessible style={[styles.card, { marginBottom: Math.max(insets.bottom, 12) }]}>
      <RankRow
        rank={rank}
        rankColor="accent"
        user={user}
        title={t('leaderboard.you')}
        subtitle={getSubtitle()}
        xp={xp}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      marginHorizontal: spacing.space16,
      marginTop: -LIST_OVERLAP,
      paddingHorizontal: spacing.space16,
      borderWidth: 1.5,
      borderRadius: radii.radius24,
      borderColor: colors.accent,
      backgroundColor: colors.accentContainer,
    },
  });
