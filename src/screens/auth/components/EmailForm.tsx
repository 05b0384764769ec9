import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getErrorCode } from '../../../api/apiError';
import { useSendSignInCodeMutation } from '../../../api/generatedApi';
import { limits } from '../../../api/generatedLimits';
import { Button } from '../../../components/common/Button';
import { LegalLinks } from '../../../components/common/LegalLinks';
import { TextField } from '../../../components/common/TextField';
import { TextLink } from '../../../components/common/TextLink';
import { useLanguage } from '../../../hooks/useLanguage';
import { useSignInErrorMessage } from '../hooks/useSignInErrorMessage';

const formSchema = z.object({
  email: z.string().trim().toLowerCase().max(limits.SignInCodeInput.email.maxLength).check(z.email()),
});

export interface EmailFormProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): React.JSX.Element {
  const { t } = useTranslation(['auth', 'common']);
  const language = useLanguage();
  const [sendSignInCode, request] = useSendSignInCodeMutation();
  const requestError = useSignInErrorMessage('email', request.error);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { email: initialEmail } });
  const { field, fieldState } = useController({ control: form.control, name: 'email' });

  const submitEmail = form.handleSubmit(async ({ email }) => {
    const { error } = await sendSignInCode({ signInCodeInput: { email, language } });
    if (!error) {
      onCodeSent(email);
    }
  });

  return (
    <>
      <TextField
        label={t('email.label')}
        value={field.value}
        onChangeText={text => {
          request.reset();
          field.onChange(text);
        }}
        error={fieldState.error ? t('common:validation.email') : requestError}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
      {/* The codes that used up the limit are still valid. */}
      {getErrorCode(request.error) === 'rate_limited' && (
        <TextLink label={t('email.haveCode')} onPress={form.handleSubmit(({ email }) => onCodeSent(email))} />
      )}
      <Button label={t('email.submit')} isLoading={request.isLoading} onPress={submitEmail} />
      <LegalLinks />
    </>
  );
}
