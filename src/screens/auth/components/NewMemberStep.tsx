import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import type { Session } from '../../../api/generatedApi';
import { limits } from '../../../api/generatedLimits';
import { useCompleteSignUpMutation } from '../../../api/signUpApi';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Checkbox } from '../../../components/common/Checkbox';
import { ErrorBanner } from '../../../components/common/ErrorBanner';
import { FieldError } from '../../../components/common/FieldError';
import { LegalLinks } from '../../../components/common/LegalLinks';
import { TextField } from '../../../components/common/TextField';
import { SignInLayout } from './SignInLayout';

const { minLength, maxLength } = limits.UserChanges.displayName;

interface NewMemberStepProps {
  token: string;
  onCompleted(session: Session): void;
  onCancel(): void;
}

export function NewMemberStep({ token, onCompleted, onCancel }: NewMemberStepProps): React.JSX.Element {
  const { t } = useTranslation(['auth', 'common']);
  const [completeSignUp, request] = useCompleteSignUpMutation();
  const formSchema = z.object({
    displayName: z
      .string()
      .trim()
      .min(minLength, t('common:validation.tooShort', { count: minLength }))
      .max(maxLength, t('common:validation.tooLong', { count: maxLength })),
    isAccepted: z.boolean().refine(Boolean, t('newMember.termsRequired')),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '', isAccepted: false },
  });
  const name = useController({ control, name: 'displayName' });
  const terms = useController({ control, name: 'isAccepted' });

  const submitProfile = handleSubmit(async ({ displayName }) => {
    const { data: user } = await completeSignUp({ token, userChanges: { displayName, termsAccepted: true } });
    if (user) {
      onCompleted({ token, user });
    }
  });

  return (
    <SignInLayout
      icon="sparkles-outline"
      overline={t('newMember.overline')}
      title={t('newMember.title')}
      cancelAction="cancel"
      onCancel={onCancel}
    >
      <AppText variant="bodyLarge" color="foregroundSecondary">
        {t('newMember.message')}
      </AppText>
      <TextField
        label={t('newMember.nameLabel')}
        value={name.field.value}
        onChangeText={name.field.onChange}
        error={name.fieldState.error?.message}
        characterLimit={maxLength}
        autoComplete="nickname"
        autoCapitalize="words"
        enterKeyHint="done"
        autoFocus
      />
      <View>
        <Checkbox
          label={t('newMember.acceptTerms')}
          description={t('newMember.termsSummary')}
          isChecked={terms.field.value}
          onChange={terms.field.onChange}
        />
        <FieldError message={terms.fieldState.error?.message} />
      </View>
      <ErrorBanner error={request.error} />
      <Button label={t('newMember.submit')} isLoading={request.isLoading} onPress={submitProfile} />
      <LegalLinks />
    </SignInLayout>
  );
}
