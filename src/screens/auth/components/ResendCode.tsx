import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSendSignInCodeMutation } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Icon } from '../../../components/common/Icon';
import { TextLink } from '../../../components/common/TextLink';
import { useLanguage } from '../../../hooks/useLanguage';
import { useCountdown } from '../hooks/useCountdown';
import { useSignInErrorMessage } from '../hooks/useSignInErrorMessage';

const RESEND_DELAY_SECONDS = 30;

export function ResendCode({ email }: { email: string }): React.JSX.Element {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const [sendSignInCode, request] = useSendSignInCodeMutation();
  const errorMessage = useSignInErrorMessage('email', request.error);
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  function resendCode(): void {
    restartCountdown();
    sendSignInCode({ signInCodeInput: { email, language } });
  }

  return (
    <>
      <View style={styles.row}>
        {remainingSeconds > 0 && !request.isError ? (
          <>
            <Icon name="time-outline" size={16} color="foregroundSecondary" />
            <AppText color="foregroundSecondary" style={styles.countdown}>
              {t('code.resendIn', { time: `0:${String(remainingSeconds).padStart(2, '0')}` })}
            </AppText>
          </>
        ) : (
          <TextLink label={t('code.resend')} onPress={resendCode} />
        )}
      </View>
      {request.isSuccess && <Banner tone="success" message={t('code.resent')} />}
      {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 6 },
  countdown: { flex: 1, fontVariant: ['tabular-nums'] },
});
