import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Avatar, type AvatarUser } from '../../../components/common/Avatar';
import { ListRow } from '../../../components/common/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ColorName } from '../../../styles';

interface RankRowProps {
  rank: number | null;
  rankColor?: ColorName;
  user: AvatarUser;
  title: string;
  subtitle: string;
  xp: number;
  onPress?: () => void;
}

export function RankRow({
  rank,
  rankColor = 'foregroundSecondary',
  user,
  xp,
  ...rowProps
}: RankRowProps): React.JSX.Element {
  const { t } = useTranslation('achievements');
  const { formatNumber } = useFormatters();
  return (
    <ListRow
      {...rowProps}
      titleVariant="titleMedium"
      hasChevron={false}
      leading={
        <>
          {rank !== null && (
            <AppText variant="labelLarge" color={rankColor} isCentered style={styles.rank}>
              {formatNumber(rank)}
            </AppText>
          )}
          <Avatar user={user} size={40} />
        </>
      }
      trailing={<AppText variant="labelLarge">{t('xp', { xp })}</AppText>}
    />
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 20 } });
