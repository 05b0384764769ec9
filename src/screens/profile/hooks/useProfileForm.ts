import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { limits } from '../../../api/generatedLimits';
import { useGuardedClose } from '../../../components/common/useGuardedClose';
import { useSnackbar } from '../../../components/common/useSnackbar';
import { createTextRule } from '../../../components/form/formRules';
import { useAppDispatch } from '../../../store/hooks';
import { saveProfile, type AvatarChange, type ProfileValues } from '../saveProfile';

interface ProfileFormState {
  form: UseFormReturn<ProfileValues>;
  saveError: unknown;
  submitForm(): void;
}

export function useProfileForm(displayName: string): ProfileFormState {
  const { t } = useTranslation('profile');
  const { t: translateRule } = useTranslation(['submit', 'common']);
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const [saveError, setSaveError] = useState<unknown>();
  const form = useForm<ProfileValues>({
    mode: 'onChange',
    defaultValues: { displayName, avatar: 'unchanged' },
    resolver: zodResolver(
      z.object({
        displayName: createTextRule(translateRule, limits.UserChanges.displayName),
        avatar: z.custom<AvatarChange>(),
      }),
    ),
  });
  const closeScreen = useGuardedClose(form.formState.isDirty);

  const submitForm = form.handleSubmit(async values => {
    setSaveError(undefined);
    try {
      await dispatch(saveProfile(values));
      showSnackbar({ message: t('edit.saved') });
      closeScreen();
    } catch (error) {
      setSaveError(error);
    }
  });

  return { form, saveError, submitForm };
}
