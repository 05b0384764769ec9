import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Tour } from '../../../api/generatedApi';
import type { SheetAction } from '../../../components/common/ActionSheet';
import type { IconButtonVariant } from '../../../components/common/IconButton';
import { MenuButton } from '../../../components/common/MenuButton';
import { useRemoveTour } from '../hooks/useRemoveTour';
import { useTourExport } from '../hooks/useTourExport';

interface TourMenuProps {
  tour: Tour;
  userId: string;
  buttonVariant: IconButtonVariant;
}

export function TourMenu({ tour, userId, buttonVariant }: TourMenuProps): React.JSX.Element {
  const { t } = useTranslation('tours');
  const navigation = useNavigation();
  const { shareGpx, downloadRegion } = useTourExport(tour, userId);
  const removeTour = useRemoveTour(tour);
  const { id: tourId, title, theme } = tour;

  const exportActions: SheetAction[] = [
    {
      label: t('menu.download'),
      description: t('menu.downloadHint'),
      icon: 'cloud-download-outline',
      onPress: downloadRegion,
    },
    {
      label: t('menu.export'),
      description: t('menu.exportHint'),
      icon: 'document-outline',
      onPress: shareGpx,
    },
  ];
  const ownerActions: SheetAction[] = [
    {
      label: t('form.editTitle'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditTour', { tourId, title, theme }),
    },
    {
      label: t('menu.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => removeTour('delete'),
    },
  ];
  const memberActions: SheetAction[] = [
    { label: t('menu.leave'), icon: 'exit-outline', isDestructive: true, onPress: () => removeTour('leave') },
  ];

  return (
    <MenuButton
      variant={buttonVariant}
      title={title}
      actions={[
        ...(tour.places.length > 0 ? exportActions : []),
        ...(tour.ownerId === userId ? ownerActions : memberActions),
      ]}
    />
  );
}
