import React from 'react';
import { useTranslation } from 'react-i18next';
import type { UpdateFormValues } from '../../components/form/updateForm';
import type { RootScreenProps } from '../../navigation/routes';
import { PlaceLoadingScreen } from './components/PlaceLoadingScreen';
import { UpdateForm } from './components/UpdateForm';
import { getUpdateDraftKey } from './draftKeys';
import { useHeldEntry } from './hooks/useHeldEntry';
import { useSettledPlace } from './hooks/useSettledPlace';
import { useStoredDraft } from './hooks/useStoredDraft';

export function SuggestUpdateScreen({ route }: RootScreenProps<'SuggestUpdate'>): React.JSX.Element {
  const { t } = useTranslation('submit');
  const { placeId, queueEntryId } = route.params;
  const entry = useHeldEntry('placeUpdate', queueEntryId);
  const draft = useStoredDraft<UpdateFormValues>(getUpdateDraftKey(placeId));
  const query = useSettledPlace(placeId);
  if (!query.data || draft === undefined) {
    return <PlaceLoadingScreen title={t('update.title')} query={query} />;
  }
  return <UpdateForm place={query.data} draft={draft} entry={entry} />;
}
