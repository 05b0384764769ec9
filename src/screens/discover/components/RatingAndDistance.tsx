import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { RatingLabel } from '../../../components/common/RatingLabel';

interface RatingAndDistanceProps {
  ratingAvg: number | null;
  distance: string | null;
}

/** Renders "★ 4.6 · 3.2 km" on a photo. */
export function RatingAndDistance({ ratingAvg, distance }: RatingAndDistanceProps): React.JSX.Element {
  return (
    <View style={styles.row}>
      <RatingLabel ratingAvg={ratingAvg} variant="labelSmall" isOnPhoto />
      {distance !== null && (
        <AppText variant="caption" color="onOverlay">
          {ratingAvg === null ? distance : `· ${distance}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
});
