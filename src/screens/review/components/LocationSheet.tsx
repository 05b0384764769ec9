import React from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/form/FormTextField';
import type { Coordinates } from '../../../services/geo';
import { formatCoordinates } from '../../../utils/geo/coordinates';
import { parseCoordinates } from '../../../utils/geo/parseCoordinates';
import { EditSheet } from './EditSheet';

interface LocationValues {
  coordinates: string;
}

interface LocationSheetProps {
  position: Coordinates;
  onSave: (position: Coordinates) => void;
  onClose: () => void;
}

export function LocationSheet({ position, onSave, onClose }: LocationSheetProps): React.JSX.Element {
  const { t } = useTranslation('submit');
  const form = useForm<LocationValues>({ defaultValues: { coordinates: formatCoordinates(position) } });

  function saveLocation({ coordinates }: LocationValues): void {
    const result = parseCoordinates(coordinates);
    if (result.status === 'valid') {
      onSave(result.coordinates);
    } else {
      form.setError('coordinates', { message: t(`location.${result.status}`) });
    }
  }

  return (
    <EditSheet isDirty={form.formState.isDirty} onSave={form.handleSubmit(saveLocation)} onClose={onClose}>
      <FormProvider {...form}>
        <FormTextField<LocationValues>
          name="coordinates"
          label={t('location.coordinates')}
          icon="location-outline"
          autoCorrect={false}
        />
      </FormProvider>
    </EditSheet>
  );
}
