import React from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../common/AppText';

interface ScreenTitleProps {
  title: string;
  overline?: string;
  style?: StyleProp<ViewStyle>;
}

export function ScreenTitle({ title, overline, style }: ScreenTitleProps): React.JSX.Element {
  return (
    <View style={style}>
      {overline !== undefined && (
        <AppText variant="overline" color="foregroundSecondary" maxFontSizeMultiplier={1.5}>
          {overline}
        </AppText>
      )}
      <AppText role="heading" variant="headlineLarge" maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
    </View>
  );
}
