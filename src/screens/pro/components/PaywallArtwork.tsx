import { Image, StyleSheet, View } from 'react-native';
import archiveArtwork from '../../../../assets/images/paywall-archive.jpg';
import filtersArtwork from '../../../../assets/images/paywall-filters.jpg';
import regionsArtwork from '../../../../assets/images/paywall-regions.jpg';
import toursArtwork from '../../../../assets/images/paywall-tours.jpg';
import { Gradient } from '../../../components/common/Gradient';
import { useTheme } from '../../../styles';

const ARTWORK = {
  general: archiveArtwork,
  lockedPlace: archiveArtwork,
  filters: filtersArtwork,
  offlineRegions: regionsArtwork,
  tours: toursArtwork,
};

const FADE_OPACITIES = [0.7, 0.15, 0.05, 0.5, 0.88, 1];

interface PaywallArtworkProps {
  trigger: keyof typeof ARTWORK;
  /** The distance from the top of the screen to this component. */
  topOffset: number;
}

/** Spans from the top of the screen to behind the headline, wherever the content below puts that. */
export function PaywallArtwork({ trigger, topOffset }: PaywallArtworkProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.spacer}>
      <View style={[styles.artwork, { top: -topOffset }]}>
        <Image accessibilityIgnoresInvertColors source={ARTWORK[trigger]} style={styles.image} />
        <Gradient color={colors.paywallBackground} opacities={FADE_OPACITIES} style={styles.fade} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spacer: { flexGrow: 1, minHeight: 64 },
  artwork: { position: 'absolute', bottom: -48, left: -20, right: -20 },
  image: { width: '100%', height: '100%' },
  fade: { position: 'absolute', top: 0, bottom: -1, left: 0, right: 0 },
});
