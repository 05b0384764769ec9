import React, { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '../../../components/common/Photo';
import { type Theme, useStyles } from '../../../styles';

export interface Thumbnail {
  key: string;
  uri: string;
  /** Describes the photo and its state. */
  label: string;
  isDimmed: boolean;
  badge: ReactNode;
}

export function ThumbnailStrip({ thumbnails }: { thumbnails: Thumbnail[] }): React.JSX.Element {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.strip}>
      {thumbnails.map(({ key, uri, label, isDimmed, badge }) => (
        <View key={key} accessible role="img" aria-label={label}>
          <Photo uri={uri} style={styles.photo}>
            <View style={[styles.overlay, isDimmed && styles.dimmed]}>{badge}</View>
          </Photo>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.space6 },
    photo: { width: 62, height: 62, borderRadius: radii.radius12 },
    overlay: { flex: 1, justifyContent: 'flex-end', padding: spacing.space4 },
    dimmed: { backgroundColor: colors.overlayFill },
  });
