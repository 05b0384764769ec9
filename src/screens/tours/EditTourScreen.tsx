import React from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeTourMutation } from '../../api/generatedApi';
import type { RootScreenProps } from '../../navigation/routes';
import { TourFormSheet } from './components/TourFormSheet';

export function EditTourScreen({ navigation, route }: RootScreenProps<'EditTour'>): React.JSX.Element {
  const { t } = useTranslation(['tours', 'common']);
  const { tourId, title, theme } = route.params;
  const [changeTour] = useChangeTourMutation();

  return (
    <TourFormSheet
      title={t('form.editTitle')}
      subtitle={t('form.editSubtitle')}
      submitLabel={t('common:actions.save')}
      defaultValues={{ title, theme }}
      saveTour={tourChanges => changeTour({ id: tourId, tourChanges }).unwrap()}
      onSaved={() => navigation.goBack()}
    />
  );
}
