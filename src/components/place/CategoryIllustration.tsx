import React, { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../styles';
import { ArchIllustration } from '../common/ArchIllustration';
import { CATEGORY_ICONS, getCategoryContainerColor, type CategoryId } from './categories';
import { CategoryIcon } from './CategoryIcon';

/** Below this size the arch would be too small to read, so only the glyph is drawn. */
const MIN_ARCH_FRAME_SIZE = 120;
const FULL_ARCH_FRAME_SIZE = 230;

interface CategoryIllustrationProps {
  categoryId: CategoryId;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Replaces the photo of a place that has none. */
export function CategoryIllustration({
  categoryId,
  style,
  children,
}: CategoryIllustrationProps): React.JSX.Element {
  const theme = useTheme();
  const [frameSize, setFrameSize] = useState(56);
  const backgroundColor = getCategoryContainerColor(theme, categoryId);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setFrameSize(Math.min(layout.width, layout.height))}
      style={[styles.frame, { backgroundColor }, style]}
    >
      {frameSize < MIN_ARCH_FRAME_SIZE ? (
        <CategoryIcon categoryId={categoryId} size={Math.max(12, frameSize * 0.42)} isOutlined />
      ) : (
        <View
          style={[styles.arch, { transform: [{ scale: Math.min(1, frameSize / FULL_ARCH_FRAME_SIZE) }] }]}
        >
          <ArchIllustration
            icon={`${CATEGORY_ICONS[categoryId]}-outline`}
            color={theme.categoryColors[categoryId]}
            containerColor={backgroundColor}
          />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  arch: { position: 'absolute' },
});
