import { zodResolver } from '@hookform/resolvers/zod';
import React from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Place, UpdateInput } from '../../../api/generatedApi';
import { limits } from '../../../api/generatedLimits';
import { Banner } from '../../../components/common/Banner';
import { FormTextField } from '../../../components/form/FormTextField';
import {
  createUpdateFormSchema,
  getChangedFacts,
  toUpdateFormValues,
  type UpdateFormValues,
} from '../../../components/form/updateForm';
import { FormScreen } from '../../../components/layout/FormScreen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { useEntryInstructionCheck } from '../../../hooks/useEntryInstructionCheck';
import type { QueueEntry } from '../../../offline/queue/queueEntry';
import type { PlaceUpdateWrite } from '../../../offline/queue/writes/placeUpdate';
import { getUpdateDraftKey } from '../draftKeys';
import { useCloseAfterSaving } from '../hooks/useCloseAfterSaving';
import { useQueuedForm } from '../hooks/useQueuedForm';
import { EntryFailure } from './EntryFailure';
import { FactFields } from './FactFields';
import { SendButton } from './SendButton';

interface UpdateFormProps {
  place: Place;
  draft: UpdateFormValues | null;
  entry: QueueEntry<PlaceUpdateWrite> | undefined;
}

export function UpdateForm({ place, draft, entry }: UpdateFormProps): React.JSX.Element {
  const { t } = useTranslation(['submit', 'common']);
  const confirmText = useEntryInstructionCheck();
  const form = useForm({
    defaultValues: draft && !entry ? draft : toUpdateFormValues(place, entry?.write),
    mode: 'onTouched',
    resolver: zodResolver(createUpdateFormSchema(t)),
  });
  const { saveWrite, hasSaveFailed, isSaving } = useQueuedForm(form, {
    draftKey: getUpdateDraftKey(place.id),
    entryId: entry?.id,
    onSaved: useCloseAfterSaving(),
  });
  const changeCount = useWatch({
    control: form.control,
    compute: (values: UpdateFormValues) => Object.keys(getChangedFacts(values)).length,
  });

  async function saveUpdate(update: UpdateInput): Promise<void> {
    const { name, description, history } = update.changes;
    if (await confirmText([name, description, history, update.note].join('\n'))) {
      await saveWrite({ type: 'placeUpdate', placeId: place.id, placeName: place.name, ...update });
    }
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        header={
          <StackHeader
            title={t('update.title')}
            subtitle={place.name}
            backIcon="close"
            buttonVariant="tonal"
          />
        }
        footer={
          <SendButton
            label={changeCount > 0 ? t('update.send', { count: changeCount }) : t('update.sendEmpty')}
            hasSaveFailed={hasSaveFailed}
            isLoading={isSaving}
            isDisabled={changeCount === 0}
            onPress={form.handleSubmit(saveUpdate)}
          />
        }
      >
        <EntryFailure entry={entry} />
        <Banner tone="neutral" message={t('update.message')} />
        <FactFields />
        <FormTextField<UpdateFormValues>
          name="note"
          label={t('update.note')}
          hint={t('update.noteHint')}
          multiline
          isOptional
          characterLimit={limits.UpdateInput.note.maxLength}
        />
      </FormScreen>
    </FormProvider>
  );
}
