import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

interface StarsProps {
  rating: number;
  size?: number;
}

function getStarIcon(fillRatio: number): IconName {
  if (fillRatio >= 0.75) {
    return 'star';
  }
  return fillRatio >= 0.25 ? 'star-half' : 'star-outline';
}

export function Stars({ rating, size = 18 }: StarsProps): React.JSX.Element {
  const { t } = useTranslation('common');
  return (
    <View accessible role="img" aria-label={t('rating.label', { rating })} style={styles.row}>
      {STAR_VALUES.map(stars => {
        const icon = getStarIcon(rating - stars + 1);
        return (
          <Icon
            key={stars}
            name={icon}
            size={size}
            color={icon === 'star-outline' ? 'outline' : 'ratingFill'}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 2 } });
