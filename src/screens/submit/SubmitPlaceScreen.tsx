import React from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { EditSubmission } from './components/EditSubmission';
import { EntryFailure } from './components/EntryFailure';
import { PlaceForm } from './components/PlaceForm';
import { getPlaceDraftKey } from './draftKeys';
import { useHeldEntry } from './hooks/useHeldEntry';
import { useStoredDraft } from './hooks/useStoredDraft';
import { EMPTY_PLACE_FORM, type PlaceFormValues, toPlaceFormValues } from './placeForm';

export function SubmitPlaceScreen({ route }: RootScreenProps<'SubmitPlace'>): React.JSX.Element | null {
  const { t } = useTranslation('submit');
  const { placeId, queueEntryId } = route.params ?? {};
  const submissionEntry = useHeldEntry('submission', queueEntryId);
  const editEntry = useHeldEntry('submissionEdit', queueEntryId);
  const draft = useStoredDraft<PlaceFormValues>(getPlaceDraftKey(placeId));

  if (submissionEntry) {
    const { place, photos } = submissionEntry.write;
    return (
      <PlaceForm initialValues={toPlaceFormValues(place, photos, null)} entryId={submissionEntry.id}>
        <EntryFailure entry={submissionEntry} />
      </PlaceForm>
    );
  }
  if (editEntry) {
    return <EditSubmission placeId={editEntry.write.placeId} entry={editEntry} />;
  }
  if (queueEntryId) {
    return (
      <Screen>
        <StackHeader backIcon="close" />
        <EmptyState
          icon="checkmark"
          tone="success"
          title={t('alreadySent.title')}
          message={t('alreadySent.message')}
        />
      </Screen>
    );
  }
  if (draft === undefined) {
    return null;
  }
  return placeId ? (
    <EditSubmission placeId={placeId} draft={draft} />
  ) : (
    <PlaceForm initialValues={EMPTY_PLACE_FORM} draft={draft} />
  );
}
