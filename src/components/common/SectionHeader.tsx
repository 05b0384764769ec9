import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { TextLink } from './TextLink';

interface SectionHeaderProps {
  title: string;
  variant?: 'titleLarge' | 'overline';
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  variant = 'titleLarge',
  action,
  style,
}: SectionHeaderProps): React.JSX.Element {
  return (
    <View style={[styles.row, style]}>
      <AppText
        role="heading"
        variant={variant}
        color={variant === 'overline' ? 'foregroundSecondary' : 'foreground'}
        style={styles.title}
      >
        {title}
      </AppText>
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  title: { flexShrink: 1 },
});
