import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';

interface StepTitleProps {
  overline: string;
  title: string;
  message?: string;
}

export function StepTitle({ overline, title, message }: StepTitleProps): React.JSX.Element {
  return (
    <View style={styles.titles}>
      <AppText variant="overline" color="foregroundSecondary" isCentered>
        {overline}
      </AppText>
      <AppText role="heading" variant="headlineLarge" isCentered maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="bodyLarge" color="foregroundSecondary" isCentered>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ titles: { gap: 6 } });
