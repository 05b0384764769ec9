import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../styles';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const STAR_VALUES = [1, 2, 3, 4, 5];

interface StarInputProps {
  /** The accessibility label of the group. */
  label: string;
  value: number | null;
  onChange: (stars: number) => void;
}

export function StarInput({ label, value, onChange }: StarInputProps): React.JSX.Element {
  const { t } = useTranslation('common');
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {STAR_VALUES.map(stars => {
        const isFilled = value !== null && stars <= value;
        return (
          <PressableScale
            key={stars}
            role="radio"
            aria-label={t('rating.stars', { count: stars })}
            aria-checked={stars === value}
            haptic="selection"
            onPress={() => onChange(stars)}
            style={styles.star}
          >
            <Icon
              name={isFilled ? 'star' : 'star-outline'}
              size={30}
              color={isFilled ? 'ratingFill' : 'outline'}
            />
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  star: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
