import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Logo } from '../../components/common/Logo';

export function VisitorHeader({ onSignIn }: { onSignIn(): void }): React.JSX.Element {
  const { t } = useTranslation(['navigation', 'common']);
  return (
    <View style={styles.header}>
      <Logo size={48} />
      <AppText role="heading" variant="headlineMedium">
        {t('drawer.visitorTitle')}
      </AppText>
      <AppText color="foregroundSecondary">{t('drawer.visitorMessage')}</AppText>
      <Button label={t('common:actions.signIn')} onPress={onSignIn} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8 },
  button: { marginTop: 6 },
});
