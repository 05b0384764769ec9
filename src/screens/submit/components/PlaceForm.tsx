import React, { type ReactNode, useState } from 'react';
import { Controller, FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { useBackButton } from '../../../components/common/useBackButton';
import { FormScreen } from '../../../components/layout/FormScreen';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePlaceForm } from '../hooks/usePlaceForm';
import type { PlaceFormValues } from '../placeForm';
import { DuplicateWarning } from './DuplicateWarning';
import { FactFields } from './FactFields';
import { LocationStep } from './LocationStep';
import { PhotoField } from './PhotoField';
import { SendButton } from './SendButton';
import { StepHeader } from './StepHeader';

interface PlaceFormProps {
  initialValues: PlaceFormValues;
  draft?: PlaceFormValues | null;
  /** The queue entry that saving replaces. */
  entryId?: string;
  /** Saving sends a rejected submission to review again. */
  isResubmission?: boolean;
  isSendDisabled?: boolean;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function PlaceForm({
  initialValues,
  draft = null,
  entryId,
  isResubmission,
  isSendDisabled,
  children,
}: PlaceFormProps): React.JSX.Element {
  const { t } = useTranslation('submit');
  const isOnline = useIsOnline();
  const state = usePlaceForm(initialValues, draft, entryId);
  const { form } = state;
  const pin = useWatch({ control: form.control, name: 'location' });
  const [isMovingPin, setIsMovingPin] = useState(false);
  const [isDraftRestored, setIsDraftRestored] = useState(draft !== null);
  const isNew = initialValues.location === null;
  const title = t(isNew ? 'title' : 'editTitle');
  useBackButton(isNew && pin !== null && !isMovingPin, () => setIsMovingPin(true));

  if (!pin || isMovingPin) {
    return (
      <LocationStep
        title={title}
        initialPin={pin}
        onConfirm={location => {
          form.setValue('location', location, { shouldDirty: true });
          setIsMovingPin(false);
        }}
      />
    );
  }

  const discardDraft = async (): Promise<void> => setIsDraftRestored(!(await state.discardDraft()));
  return (
    <FormProvider {...form}>
      <FormScreen
        scrollRef={state.scrollRef}
        header={<StepHeader title={title} step="details" onBack={() => setIsMovingPin(true)} />}
        footer={
          <SendButton
            label={t(isNew || isResubmission ? 'send' : 'sendChanges')}
            hasSaveFailed={state.hasSaveFailed}
            isLoading={state.isSaving}
            isDisabled={isSendDisabled}
            onPress={state.submitForm}
          />
        }
      >
        {children}
        {isDraftRestored && (
          <Banner
            tone="neutral"
            icon="document-text-outline"
            message={t('draft.restored')}
            action={{ label: t('draft.discard'), onPress: discardDraft }}
          />
        )}
        {!isOnline && <Banner tone="info" icon="cloud-offline-outline" message={t('offline')} />}
        <DuplicateWarning pin={pin} onAddPhotos={isNew ? state.movePhotosToPlace : undefined} />
        <FactFields />
        <Controller
          control={form.control}
          name="photos"
          render={({ field: { value, onChange }, fieldState }) => (
            <PhotoField photos={value} isOrdered error={fieldState.error?.message} onChange={onChange} />
          )}
        />
      </FormScreen>
    </FormProvider>
  );
}
