import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ImageSource } from '../../../api/generatedApi';
import { ArcadeArtwork } from '../../../components/common/ArcadeArtwork';
import { Photo } from '../../../components/common/Photo';
import { Scrim } from '../../../components/common/Scrim';

/** Below the status bar. */
const COVER_HEIGHT = 156;
const CARD_OVERLAP = 44;

/** The next sibling overlaps its lower edge. */
export function ProfileCover({ image }: { image?: ImageSource | null }): React.JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <View aria-hidden style={[styles.cover, { height: insets.top + COVER_HEIGHT }]}>
      {image ? (
        <Photo uri={image.url} blurhash={image.blurhash} style={StyleSheet.absoluteFill} />
      ) : (
        <ArcadeArtwork />
      )}
      <Scrim edge="top" height={130} />
    </View>
  );
}

const styles = StyleSheet.create({ cover: { marginBottom: -CARD_OVERLAP } });
