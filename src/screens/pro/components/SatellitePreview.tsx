import { Image, StyleSheet, View } from 'react-native';
import satelliteMap from '../../../../assets/images/paywall-satellite.jpg';
import { PlacePin } from '../../../components/map/PlacePin';
import { ThemeProvider } from '../../../styles';

const PINS = [
  { categoryId: 'residential', position: { left: '6%', top: '54%' } },
  { categoryId: 'religious', position: { left: '48%', top: '62%' } },
  { categoryId: 'industrial', position: { left: '80%', top: '38%' } },
] as const;

/** A bundled picture of the standard map beside the satellite layer, whose tiles need Pro. */
export function SatellitePreview(): React.JSX.Element {
  return (
    <View aria-hidden style={styles.frame}>
      <Image accessibilityIgnoresInvertColors source={satelliteMap} style={styles.image} />
      <ThemeProvider scheme="light">
        {PINS.map(({ categoryId, position }) => (
          <View key={categoryId} style={[styles.pin, position]}>
            <PlacePin categoryId={categoryId} />
          </View>
        ))}
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 120, marginBottom: 16, borderRadius: 24, overflow: 'hidden' },
  image: { position: 'absolute', width: '100%', height: '100%' },
  pin: { position: 'absolute' },
});
