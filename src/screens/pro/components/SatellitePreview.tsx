import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import satelliteMap from '../../../../assets/images/paywall-satellite.jpg';
import standardMap from '../../../../assets/images/paywall-standard.jpg';
import { PlacePin } from '../../../components/map/PlacePin';
import { SplitView } from '../../../components/viewer/SplitView';
import { ThemeProvider } from '../../../styles';

const PINS = [
  { categoryId: 'residential', position: { left: '6%', top: '54%' } },
  { categoryId: 'religious', position: { left: '52%', top: '58%' } },
  { categoryId: 'industrial', position: { left: '80%', top: '38%' } },
] as const;

/** Compares the standard map with the satellite layer in bundled pictures, because its tiles need Pro. */
export function SatellitePreview(): React.JSX.Element {
  const { t } = useTranslation('paywall');
  return (
    <SplitView
      leftContent={<Image accessibilityIgnoresInvertColors source={standardMap} style={styles.image} />}
      rightContent={<Image accessibilityIgnoresInvertColors source={satelliteMap} style={styles.image} />}
      label={t('benefits.satellite.title')}
      initialFraction={0.3}
      handleSize={32}
      style={styles.frame}
    >
      <ThemeProvider scheme="light">
        {PINS.map(({ categoryId, position }) => (
          <View key={categoryId} aria-hidden style={[styles.pin, position]}>
            <PlacePin categoryId={categoryId} />
          </View>
        ))}
      </ThemeProvider>
    </SplitView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 120, marginBottom: 16, borderRadius: 24 },
  image: { position: 'absolute', width: '100%', height: '100%' },
  pin: { position: 'absolute' },
});
