import { zodResolver } from '@hookform/resolvers/zod';
import React from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { RouteSheet } from '../../../components/common/RouteSheet';
import { createPhotosRule } from '../../../components/form/formRules';
import type { FormPhoto } from '../../../offline/photos/photo';
import type { QueueEntry } from '../../../offline/queue/queueEntry';
import { getPhotosDraftKey } from '../draftKeys';
import { useCloseAfterSaving } from '../hooks/useCloseAfterSaving';
import { useQueuedForm } from '../hooks/useQueuedForm';
import { EntryFailure } from './EntryFailure';
import { PhotoField } from './PhotoField';
import { SendButton } from './SendButton';

interface AddPhotosFormProps {
  placeId: string;
  placeName: string | undefined;
  initialPhotos: FormPhoto[];
  entry: QueueEntry | undefined;
}

export function AddPhotosForm({
  placeId,
  placeName,
  initialPhotos,
  entry,
}: AddPhotosFormProps): React.JSX.Element {
  const { t } = useTranslation(['submit', 'common']);
  const form = useForm({
    defaultValues: { photos: initialPhotos },
    resolver: zodResolver(z.object({ photos: createPhotosRule(t) })),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'photos' });
  const { saveWrite, hasSaveFailed, isSaving } = useQueuedForm(form, {
    draftKey: getPhotosDraftKey(placeId),
    entryId: entry?.id,
    onSaved: useCloseAfterSaving(),
  });
  const photoCount = field.value.length;

  return (
    <RouteSheet
      title={t('addPhotos.title')}
      subtitle={t('addPhotos.subtitle')}
      canDragToClose={!entry}
      footer={
        <SendButton
          label={photoCount > 0 ? t('addPhotos.send', { count: photoCount }) : t('addPhotos.sendEmpty')}
          hasSaveFailed={hasSaveFailed}
          isLoading={isSaving}
          isDisabled={photoCount === 0}
          onPress={form.handleSubmit(({ photos }) =>
            saveWrite({ type: 'addedPhotos', placeId, placeName, photos }),
          )}
        />
      }
    >
      <EntryFailure entry={entry} />
      <PhotoField photos={field.value} error={fieldState.error?.message} onChange={field.onChange} />
    </RouteSheet>
  );
}
