import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../styles';
import { TextLink } from './TextLink';

export function LegalLinks({ color }: { color?: ColorName }): React.JSX.Element {
  const { t } = useTranslation('legal');
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {(['terms', 'privacy'] as const).map(document => (
        <TextLink
          key={document}
          label={t(`${document}.title`)}
          variant="caption"
          color={color}
          onPress={() => navigation.navigate('Legal', { document })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 24 },
});
