import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextLink } from '../../../components/common/TextLink';

export function LegalLinks(): React.JSX.Element {
  const { t } = useTranslation('legal');
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {(['terms', 'privacy'] as const).map(document => (
        <TextLink
          key={document}
          label={t(`${document}.title`)}
          variant="caption"
          onPress={() => navigation.navigate('Legal', { document })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 24 },
});
