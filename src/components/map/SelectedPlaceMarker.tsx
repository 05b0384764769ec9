import React, { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { CategoryId } from '../../api/generatedApi';
import type { Coordinates } from '../../services/geo';
import { useServices } from '../../services/ServicesContext';
import { motion, useTheme } from '../../styles';
import { Icon } from '../common/Icon';
import { CATEGORY_ICONS } from '../place/categories';
import { PIN_SIZE } from './markers/marker';
import { PHOTO_PIN_SIZE, PhotoPinShape } from './PhotoPinShape';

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
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const [isFullSize, setIsFullSize] = useState(false);
  const scale = useSharedValue(PIN_SIZE.width / PHOTO_PIN_SIZE.width);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, motion.spring, () => scheduleOnRN(setIsFullSize, true)));
  }, [scale]);

  return (
    <MapMarker
      {...PHOTO_PIN_SIZE}
      position={position}
      anchor="bottom"
      zIndex={2}
      contentKey={[scheme, categoryId, loadedUrl, isFullSize].join('/')}
      accessibilityLabel={label}
      onPress={onPress}
    >
      <Animated.View style={[styles.pin, scaleStyle]}>
        <PhotoPinShape color={categoryColors[categoryId]}>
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
        </PhotoPinShape>
      </Animated.View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({ pin: { transformOrigin: 'bottom' } });
