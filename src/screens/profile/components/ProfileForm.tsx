import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { limits } from '../../../api/generatedLimits';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ErrorBanner } from '../../../components/common/ErrorBanner';
import { FormTextField } from '../../../components/form/FormTextField';
import { FormScreen } from '../../../components/layout/FormScreen';
import { StackHeader } from '../../../components/layout/StackHeader';
import type { SessionUser } from '../../../store/sessionSlice';
import { useProfileForm } from '../hooks/useProfileForm';
import type { ProfileValues } from '../saveProfile';
import { AvatarField } from './AvatarField';
import { InviteCard } from './InviteCard';
import { LanguageField } from './LanguageField';

export function ProfileForm({ user }: { user: SessionUser }): React.JSX.Element {
  const { t } = useTranslation(['profile', 'common']);
  const { form, saveError, submitForm } = useProfileForm(user.displayName);
  const { isDirty, isValid, isSubmitting } = form.formState;

  return (
    <FormProvider {...form}>
      <FormScreen
        background="screenBackground"
        contentStyle={styles.content}
        header={<StackHeader title={t('edit.title')} />}
        footer={
          <>
            <ErrorBanner error={saveError} title={t('edit.errorTitle')} />
            <Button
              label={t('common:actions.save')}
              isDisabled={!isDirty || !isValid}
              isLoading={isSubmitting}
              onPress={submitForm}
            />
          </>
        }
      >
        <AvatarField user={user} />
        <Card style={styles.fields}>
          <FormTextField<ProfileValues>
            name="displayName"
            label={t('edit.displayName')}
            characterLimit={limits.UserChanges.displayName.maxLength}
            autoComplete="nickname"
            autoCapitalize="words"
            enterKeyHint="done"
          />
          <LanguageField />
        </Card>
        <InviteCard inviteCode={user.inviteCode} />
      </FormScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ content: { gap: 10, paddingHorizontal: 16 }, fields: { gap: 16 } });
