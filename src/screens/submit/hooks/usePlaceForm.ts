import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type RefObject, useRef } from 'react';
import { type FieldErrors, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useConfirm } from '../../../components/common/useConfirm';
import { useEntryInstructionCheck } from '../../../hooks/useEntryInstructionCheck';
import type { Draft } from '../../../offline/createDraftStore';
import { useOfflineAccount } from '../../../offline/useOfflineAccount';
import { useServices } from '../../../services/ServicesContext';
import { getPhotosDraftKey, getPlaceDraftKey } from '../draftKeys';
import { createPlaceFormSchema, type PlaceFormValues, type PlaceWrite } from '../placeForm';
import { useQueuedForm } from './useQueuedForm';

interface PlaceFormState {
  form: UseFormReturn<PlaceFormValues, unknown, PlaceWrite>;
  scrollRef: RefObject<ScrollView | null>;
  hasSaveFailed: boolean;
  isSaving: boolean;
  submitForm(): Promise<void>;
  /** Resolves with `false` if the member keeps the draft. */
  discardDraft(): Promise<boolean>;
  /** Moves the form's photos to the Add photos sheet of `placeId`. The text stays in the draft. */
  movePhotosToPlace(placeId: string): Promise<void>;
}

export function usePlaceForm(
  initialValues: PlaceFormValues,
  draft: PlaceFormValues | null,
  entryId: string | undefined,
): PlaceFormState {
  const { t } = useTranslation(['submit', 'common']);
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { drafts } = useOfflineAccount();
  const requestConfirmation = useConfirm();
  const confirmText = useEntryInstructionCheck();
  const scrollRef = useRef<ScrollView>(null);
  const draftKey = getPlaceDraftKey(initialValues.target?.placeId);
  const form = useForm({
    defaultValues: draft ?? initialValues,
    mode: 'onTouched',
    resolver: zodResolver(createPlaceFormSchema(t)),
  });
  const { saveWrite, hasSaveFailed, isSaving } = useQueuedForm(form, {
    draftKey,
    entryId,
    onSaved: () => navigation.dispatch(StackActions.popTo('MySubmissions')),
  });

  async function saveCheckedWrite(write: PlaceWrite): Promise<void> {
    const { name, description, history } = write.place;
    if (await confirmText([name, description, history].join('\n'))) {
      await saveWrite(write);
    }
  }

  // The form library focuses an invalid text input, which scrolls to it; the pickers take no focus.
  function showFirstError(errors: FieldErrors<PlaceFormValues>): void {
    haptics.triggerHaptic('notificationError');
    if (errors.categoryId || errors.condition) {
      scrollRef.current?.scrollTo({ y: 0 });
    } else if (errors.photos && Object.keys(errors).length === 1) {
      scrollRef.current?.scrollToEnd();
    }
  }

  return {
    form,
    scrollRef,
    hasSaveFailed,
    isSaving,
    submitForm: form.handleSubmit(saveCheckedWrite, showFirstError),

    async discardDraft() {
      const isConfirmed = await requestConfirmation({
        title: t('draft.discardTitle'),
        message: t('common:discard.message'),
        confirmLabel: t('common:discard.confirm'),
        cancelLabel: t('common:discard.cancel'),
        isDestructive: true,
      });
      if (isConfirmed) {
        form.reset(initialValues);
        await drafts.removeDraft(draftKey);
      }
      return isConfirmed;
    },

    async movePhotosToPlace(placeId) {
      const photosKey = getPhotosDraftKey(placeId);
      const earlierPhotos = (await drafts.getDraft<Draft>(photosKey))?.photos ?? [];
      await drafts.saveDraft(photosKey, { photos: [...earlierPhotos, ...form.getValues('photos')] });
      form.setValue('photos', []);
      navigation.dispatch(StackActions.replace('PlaceDetail', { placeId }));
      navigation.navigate('AddPhotos', { placeId });
    },
  };
}
