import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '../../../api/generatedApi';
import { useSession } from '../../../auth/useSession';
import type { SheetAction } from '../../../components/common/ActionSheet';
import { IconButton, type IconButtonVariant } from '../../../components/common/IconButton';
import { MenuButton } from '../../../components/common/MenuButton';
import { useSharePlace } from '../../../hooks/useSharePlace';
import { useLocationActions } from '../hooks/useLocationActions';
import { usePlaceNavigation } from '../hooks/usePlaceNavigation';

interface PlaceHeaderActionsProps {
  place: Place;
  variant: IconButtonVariant;
}

export function PlaceHeaderActions({ place, variant }: PlaceHeaderActionsProps): React.JSX.Element {
  const { t } = useTranslation(['placeDetail', 'common', 'review']);
  const navigation = useNavigation();
  const { user, isReviewer } = useSession();
  const sharePlace = useSharePlace();
  const { copyCoordinates, openInMaps } = useLocationActions(place);
  const { openSuggestUpdate, openReport } = usePlaceNavigation(place.id);
  const actions: SheetAction[] = [
    { label: t('actions.suggestUpdate'), icon: 'create-outline', onPress: openSuggestUpdate },
    { label: t('location.copy'), icon: 'copy-outline', onPress: copyCoordinates },
    { label: t('location.openInMaps'), icon: 'navigate-outline', onPress: openInMaps },
    { label: t('actions.report'), icon: 'flag-outline', isDestructive: true, onPress: openReport },
  ];
  if (isReviewer && place.submittedBy !== user?.id) {
    actions.push({
      label: t('review:revision.menu'),
      description: t('review:revision.menuHint'),
      icon: 'shield-checkmark-outline',
      onPress: () => navigation.navigate('RevisePlace', { placeId: place.id }),
    });
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('common:actions.share')}
        variant={variant}
        onPress={() => sharePlace(place)}
      />
      <MenuButton variant={variant} title={place.name} actions={actions} />
    </>
  );
}
