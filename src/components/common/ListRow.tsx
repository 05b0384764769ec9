import React, { type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName, TextVariant } from '../../styles';
import { useIsLargeText } from '../../styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

export interface ListRowProps {
  title: ReactNode;
  /** A string gets the caption style; an element is rendered as it is. */
  subtitle?: ReactNode;
  /** The current setting or a tag, shown before the chevron. */
  value?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  color?: ColorName;
  titleVariant?: TextVariant;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  color,
  titleVariant = 'bodyLarge',
  style,
}: ListRowProps): React.JSX.Element {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && <Icon name={icon} size={22} color={color} />}
      {leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant={titleVariant} color={color} style={styles.title}>
            {title}
          </AppText>
          {typeof value === 'string' ? <AppText color="foregroundSecondary">{value}</AppText> : value}
        </View>
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" color="foregroundSecondary">
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
        {isLargeText && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isLargeText && trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} color="foregroundSecondary" />}
    </>
  );
  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <PressableScale onPress={() => onPress()} style={[styles.row, style]}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  text: { flex: 1, gap: 2 },
  // A value that does not fit beside the title moves below it.
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  title: { flexGrow: 1 },
  stackedTrailing: { flexDirection: 'row' },
});
