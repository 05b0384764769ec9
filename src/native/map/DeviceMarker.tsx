import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarkerProps } from '../../services/mapView';
import { toLatLng } from './regions';

export function DeviceMarker({
  position,
  width,
  height,
  anchor,
  zIndex,
  contentKey,
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps): React.JSX.Element {
  const anchorY = anchor === 'bottom' ? 1 : 0.5;
  return (
    <Marker
      // Android draws the bitmap after a child view is added, but not after a change inside it.
      key={Platform.OS === 'android' ? contentKey : undefined}
      coordinate={toLatLng(position)}
      // Android reads anchor, and iOS reads centerOffset.
      anchor={{ x: 0.5, y: anchorY }}
      centerOffset={{ x: 0, y: (0.5 - anchorY) * height }}
      zIndex={zIndex}
      onPress={() => onPress?.()}
    >
      <View
        collapsable={false}
        style={{ width, height }}
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={accessibilityLabel}
      >
        {children}
      </View>
    </Marker>
  );
}
