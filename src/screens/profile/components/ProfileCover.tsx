import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import type { ImageSource } from '../../../api/generatedApi';
import { Photo } from '../../../components/common/Photo';
import { Scrim } from '../../../components/common/Scrim';
import { themes } from '../../../styles';

/** Below the status bar. */
const COVER_HEIGHT = 156;
const CARD_OVERLAP = 44;
const ARCH_OFFSETS = [-36, 58, 152, 246, 340];

// The cover carries white controls, so it looks the same in both schemes.
const { colors } = themes.light;

/** Without an `image` it shows a drawn arcade. The next sibling overlaps its lower edge. */
export function ProfileCover({ image }: { image?: ImageSource | null }): React.JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <View aria-hidden style={[styles.cover, { height: insets.top + COVER_HEIGHT }]}>
      {image ? (
        <Photo uri={image.url} blurhash={image.blurhash} style={StyleSheet.absoluteFill} />
      ) : (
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
      )}
      <Scrim edge="top" height={130} />
    </View>
  );
}

const styles = StyleSheet.create({ cover: { marginBottom: -CARD_OVERLAP, backgroundColor: colors.accent } });
