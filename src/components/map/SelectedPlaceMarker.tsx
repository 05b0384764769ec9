import React, { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { CategoryId } from '../../api/generatedApi';
import type { Coordinates } from '../../services/geo';
import { useServices } from '../../services/ServicesContext';
import { motion, useStyles, useTheme, type Theme } from '../../styles';
import { Icon } from '../common/Icon';
import { CATEGORY_ICONS } from '../place/categories';
import { PIN_SIZE } from './markers/marker';

const DIAMETER = 66;
const TIP_HEIGHT = 9;
const SIZE = { width: DIAMETER, height: DIAMETER + TIP_HEIGHT };

interface SelectedPlaceMarkerProps {
  position: Coordinates;
  categoryId: CategoryId;
  thumbnailUrl?: string;
  label: string;
  onPress?: () => void;
}

/** Grows from the size of a pin, and shows the category glyph until the photo has loaded. */
export function SelectedPlaceMarker({
  position,
  categoryId,
  thumbnailUrl,
  label,
  onPress,
}: SelectedPlaceMarkerProps): React.JSX.Element {
  const { MapMarker } = useServices().map;
  const { categoryColors, scheme } = useTheme();
  const styles = useStyles(createStyles);
  const color = categoryColors[categoryId];
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const [isFullSize, setIsFullSize] = useState(false);
  const scale = useSharedValue(PIN_SIZE.width / DIAMETER);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, motion.spring, () => scheduleOnRN(setIsFullSize, true)));
  }, [scale]);

  return (
    <MapMarker
      {...SIZE}
      position={position}
      anchor="bottom"
      zIndex={2}
      contentKey={[scheme, categoryId, loadedUrl, isFullSize].join('/')}
      accessibilityLabel={label}
      onPress={onPress}
    >
      <Animated.View style={[styles.pin, scaleStyle]}>
        <View style={[styles.tip, { borderTopColor: color }]} />
        <View style={[styles.ring, { borderColor: color }]}>
          <View style={[styles.photo, { backgroundColor: color }]}>
            <Icon name={CATEGORY_ICONS[categoryId]} size={26} color="cardBackground" />
            {thumbnailUrl !== undefined && (
              <Image
                accessibilityIgnoresInvertColors
                source={{ uri: thumbnailUrl }}
                fadeDuration={0}
                onLoad={() => setLoadedUrl(thumbnailUrl)}
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        </View>
      </Animated.View>
    </MapMarker>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    pin: { ...SIZE, alignItems: 'center', transformOrigin: 'bottom' },
    tip: {
      position: 'absolute',
      bottom: 0,
      borderTopWidth: TIP_HEIGHT + 3,
      borderLeftWidth: TIP_HEIGHT,
      borderRightWidth: TIP_HEIGHT,
      borderLeftColor: colors.transparent,
      borderRightColor: colors.transparent,
    },
    ring: {
      width: DIAMETER,
      height: DIAMETER,
      padding: spacing.space2,
      borderWidth: 3,
      borderRadius: radii.radiusFull,
      backgroundColor: colors.cardBackground,
    },
    photo: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.radiusFull,
    },
  });
