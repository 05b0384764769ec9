import React, { type ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Photo as PlacePhoto } from '../../../api/generatedApi';
import { Photo } from '../../../components/common/Photo';
import { useOpenViewer } from '../../../components/viewer/useOpenViewer';

interface PhotoButtonProps {
  placeId: string;
  photo: PlacePhoto;
  uri: string;
  label: string;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A photo that opens the viewer, which expands from this view's rectangle. */
export function PhotoButton({
  placeId,
  photo,
  uri,
  label,
  style,
  children,
}: PhotoButtonProps): React.JSX.Element {
  const { originRef, openViewer } = useOpenViewer({ placeId, photoId: photo.id });
  return (
    <Pressable
      ref={originRef}
      role="button"
      aria-label={label}
      onPress={openViewer}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      <Photo uri={uri} blurhash={photo.blurhash} style={styles.photo}>
        {children}
      </Photo>
    </Pressable>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1 }, pressed: { opacity: 0.85 } });
