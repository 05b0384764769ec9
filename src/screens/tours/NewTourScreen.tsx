import React from 'react';
import { useTranslation } from 'react-i18next';
import { useAddTourPlaceMutation, useCreateTourMutation, type Tour } from '../../api/generatedApi';
import { useSnackbar } from '../../components/common/useSnackbar';
import { navigateToTab } from '../../navigation/navigateToTab';
import type { RootScreenProps } from '../../navigation/routes';
import { TourFormSheet } from './components/TourFormSheet';
import { useFailureSnackbar } from './hooks/useFailureSnackbar';

export function NewTourScreen({ navigation, route }: RootScreenProps<'NewTour'>): React.JSX.Element {
  const { t } = useTranslation('tours');
  const placeId = route.params?.placeId;
  const showSnackbar = useSnackbar();
  const showFailure = useFailureSnackbar();
  const [createTour] = useCreateTourMutation();
  const [addTourPlace] = useAddTourPlaceMutation();

  async function handleSaved({ id, title }: Tour): Promise<void> {
    if (!placeId) {
      navigateToTab(navigation, { screen: 'Tours', params: { role: 'owner' } });
      navigation.navigate('TourDetail', { tourId: id });
      return;
    }
    navigation.goBack();
    const { error } = await addTourPlace({ id, tourPlaceInput: { placeId } });
    if (error) {
      showFailure(error);
    } else {
      showSnackbar({ message: t('addToTour.added', { title }) });
    }
  }

  return (
    <TourFormSheet
      title={t('newTour')}
      subtitle={t('form.newSubtitle')}
      submitLabel={t('form.create')}
      defaultValues={{ title: '', theme: '' }}
      saveTour={tourInput => createTour({ tourInput }).unwrap()}
      onSaved={handleSaved}
    />
  );
}
