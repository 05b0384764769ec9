import React, { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type ImageResizeMode, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useServices } from '../../services/ServicesContext';
import { motion, useStyles, type Theme } from '../../styles';

export interface PhotoProps {
  /** Without a URI, or when loading fails, the blurhash stays visible. */
  uri?: string | null;
  blurhash?: string | null;
  /** The text alternative. A photo without one is decorative. */
  label?: string;
  resizeMode?: ImageResizeMode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Photo({
  uri,
  blurhash,
  label,
  resizeMode = 'cover',
  style,
  children,
}: PhotoProps): React.JSX.Element {
  const { BlurhashView } = useServices();
  const styles = useStyles(createStyles);
  // Storing the URI instead of a flag keeps the state correct when a list recycles this view.
  const [loadedUri, setLoadedUri] = useState<string>();
  const isLoaded = loadedUri === uri;
  const fadeStyle = useAnimatedStyle(() => ({ opacity: isLoaded ? withTiming(1, motion.timing) : 0 }));

  return (
    <View style={[styles.frame, style]}>
      {blurhash ? <BlurhashView blurhash={blurhash} style={StyleSheet.absoluteFill} /> : null}
      {uri ? (
        <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
          <Image
            key={uri}
            accessible={label !== undefined}
            aria-label={label}
            accessibilityIgnoresInvertColors
            source={{ uri }}
            resizeMode={resizeMode}
            onLoad={() => setLoadedUri(uri)}
            style={styles.image}
          />
        </Animated.View>
      ) : null}
      {children}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: { overflow: 'hidden', backgroundColor: colors.controlBackground },
    image: { width: '100%', height: '100%' },
  });
