import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { SafetyRules } from './components/SafetyRules';

export function SafetyNoticeScreen({ navigation }: RootScreenProps<'SafetyNotice'>): React.JSX.Element {
  const { t } = useTranslation('onboarding');
  return (
    <Screen edges={['top', 'bottom']}>
      <StackHeader title={t('safety.screenTitle')} />
      <ScrollView contentContainerStyle={styles.content}>
        <SafetyRules />
        <Button
          label={t('safety.readTerms')}
          variant="tonal"
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 16, padding: 16 } });
