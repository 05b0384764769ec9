import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { themes, type TextVariant } from '../../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface RatingLabelProps {
  ratingAvg: number | null;
  ratingCount?: number;
  variant?: TextVariant;
  isOnPhoto?: boolean;
}

/** Renders "★ 4.6 (87)", or nothing for a place without ratings. */
export function RatingLabel({
  ratingAvg,
  ratingCount,
  variant = 'labelLarge',
  isOnPhoto,
}: RatingLabelProps): React.JSX.Element | null {
  const { t } = useTranslation('common');
  if (ratingAvg === null) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon
        name="star"
        size={14}
        color="ratingFill"
        tint={isOnPhoto ? themes.dark.colors.ratingFill : undefined}
      />
      <AppText variant={variant} color={isOnPhoto ? 'onOverlay' : 'foreground'}>
        {t('rating.average', { rating: ratingAvg })}
        {ratingCount !== undefined && (
          <AppText color={isOnPhoto ? 'onOverlay' : 'foregroundSecondary'}>
            {' '}
            {t('rating.total', { total: ratingCount })}
          </AppText>
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 4 } });
