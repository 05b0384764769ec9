import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { NotificationType } from '../../../api/generatedApi';
import { Icon } from '../../../components/common/Icon';
import { useTheme } from '../../../styles';
import { TYPE_GLYPHS } from '../notificationTypes';

interface TypeGlyphProps {
  type: NotificationType;
  size: number;
}

export function TypeGlyph({ type, size }: TypeGlyphProps): React.JSX.Element {
  const { colors } = useTheme();
  const { icon, color } = TYPE_GLYPHS[type];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[color] },
      ]}
    >
      <Icon name={icon} size={size * 0.56} color="onForeground" />
    </View>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center' } });
