import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Session, useVerifySignInCodeMutation } from '../../../api/generatedApi';
import { limits } from '../../../api/generatedLimits';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { CodeInput } from '../../../components/common/CodeInput';
import { TextLink } from '../../../components/common/TextLink';
import { useLanguage } from '../../../hooks/useLanguage';
import { useSignInErrorMessage } from '../hooks/useSignInErrorMessage';
import { ResendCode } from './ResendCode';
import { type CancelAction, SignInLayout } from './SignInLayout';

const CODE_LENGTH = limits.VerifyCodeInput.code.maxLength;

interface CodeStepProps {
  email: string;
  cancelAction: CancelAction;
  onVerified(session: Session): void;
  onChangeEmail(): void;
  onCancel(): void;
}

export function CodeStep({
  email,
  onVerified,
  onChangeEmail,
  ...cancelProps
}: CodeStepProps): React.JSX.Element {
  const { t } = useTranslation(['auth', 'common']);
  const language = useLanguage();
  const [code, setCode] = useState('');
  const [verifySignInCode, request] = useVerifySignInCodeMutation();
  const errorMessage = useSignInErrorMessage('code', request.error);

  async function verifyCode(enteredCode: string): Promise<void> {
    const { data: session } = await verifySignInCode({
      verifyCodeInput: { email, code: enteredCode, language },
    });
    if (session) {
      onVerified(session);
    }
  }

  function changeCode(newCode: string): void {
    if (request.isError) {
      request.reset();
    }
    setCode(newCode);
  }

  return (
    <SignInLayout
      icon="mail-open-outline"
      overline={t('overline')}
      title={t('code.title')}
      onBack={onChangeEmail}
      {...cancelProps}
    >
      <View>
        <AppText variant="bodyLarge" color="foregroundSecondary">
          {t('code.message', { length: CODE_LENGTH })}
        </AppText>
        <View style={styles.address}>
          <AppText variant="titleMedium" style={styles.email}>
            {email}
          </AppText>
          <TextLink
            label={t('code.change')}
            accessibilityLabel={t('code.changeLabel')}
            variant="titleMedium"
            onPress={onChangeEmail}
          />
        </View>
      </View>
      <CodeInput
        label={t('code.label')}
        length={CODE_LENGTH}
        value={code}
        onChange={changeCode}
        onComplete={verifyCode}
        error={errorMessage}
        autoFocus
      />
      <ResendCode email={email} />
      <Button
        label={t('common:actions.signIn')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={request.isLoading}
        onPress={() => verifyCode(code)}
        style={styles.button}
      />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  address: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, marginBottom: 8 },
  email: { maxWidth: '100%' },
  button: { marginTop: 12 },
});
