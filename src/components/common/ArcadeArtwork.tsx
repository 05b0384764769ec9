import React from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { themes } from '../../styles';

const ARCH_OFFSETS = [-36, 58, 152, 246, 340];
// The artwork carries white text and controls, so it looks the same in both schemes.
const { colors } = themes.light;

/** Fills a cover that has no photo. */
export function ArcadeArtwork(): React.JSX.Element {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.wall]}>
      <Svg width="100%" height="100%" viewBox="0 0 380 200" preserveAspectRatio="xMidYMax slice">
        {ARCH_OFFSETS.map(offset => (
          <Path
            key={offset}
            d={`M${offset} 200V108a38 38 0 0 1 76 0v92Z`}
            fill={colors.scrim}
            opacity={0.2}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ wall: { overflow: 'hidden', backgroundColor: colors.accent } });
