import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useItemContext } from 'react-native-sortables';
import type { ListedPlace } from '../../../api/generatedApi';
import { IconButton } from '../../../components/common/IconButton';
import { useDistanceText } from '../../../hooks/useDistanceText';
import { usePlaceName } from '../../../hooks/usePlaceName';
import { useStyles, type Theme } from '../../../styles';
import { TourPlaceRow } from './TourPlaceRow';

interface SortablePlaceRowProps {
  place: ListedPlace;
  position: number;
  /** Without it the row has no handle. */
  onHandlePress?: () => void;
}

export function SortablePlaceRow({
  place,
  position,
  onHandlePress,
}: SortablePlaceRowProps): React.JSX.Element {
  const { t } = useTranslation('tours');
  const styles = useStyles(createStyles);
  const distanceText = useDistanceText(place);
  const getPlaceName = usePlaceName();
  const { activationAnimationProgress } = useItemContext();
  const liftStyle = useAnimatedStyle(() => ({ opacity: activationAnimationProgress.get() }));

  return (
    <View style={styles.row}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.liftedBackground, liftStyle]} />
      <TourPlaceRow place={place} position={position} detail={distanceText} />
      {onHandlePress && (
        <Sortable.Handle style={styles.handle}>
          <IconButton
            icon="reorder-three-outline"
            color="foregroundSecondary"
            label={t('place.options', { name: getPlaceName(place) })}
            onPress={onHandlePress}
          />
        </Sortable.Handle>
      )}
    </View>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    liftedBackground: {
      ...shadows.shadowHigh,
      borderRadius: radii.radius16,
      backgroundColor: colors.cardBackground,
    },
    handle: { marginLeft: -spacing.space8, marginRight: spacing.space4 },
  });
