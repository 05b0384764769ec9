import React from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { ListedPlace, Tour } from '../../../api/generatedApi';
import { ActionSheet, type SheetAction } from '../../../components/common/ActionSheet';
import { usePlaceName } from '../../../hooks/usePlaceName';
import { moveItem } from '../moveItem';

interface PlaceOptionsSheetProps {
  tour: Tour;
  place: ListedPlace;
  onClose: () => void;
  onReorder: (places: ListedPlace[]) => void;
  onRemove: (place: ListedPlace) => void;
}

/** Removes a place, and moves it without a drag gesture. */
export function PlaceOptionsSheet({
  tour: { places },
  place,
  onClose,
  onReorder,
  onRemove,
}: PlaceOptionsSheetProps): React.JSX.Element {
  const { t } = useTranslation('tours');
  const name = usePlaceName()(place);
  const index = places.findIndex(({ id }) => id === place.id);

  function movePlace(toIndex: number): void {
    onReorder(moveItem(places, index, toIndex));
    AccessibilityInfo.announceForAccessibility(
      t('place.moved', { name, position: toIndex + 1, total: places.length }),
    );
  }

  const actions: SheetAction[] = [];
  if (index > 0) {
    actions.push({ label: t('place.moveUp'), icon: 'arrow-up', onPress: () => movePlace(index - 1) });
  }
  if (index < places.length - 1) {
    actions.push({ label: t('place.moveDown'), icon: 'arrow-down', onPress: () => movePlace(index + 1) });
  }
  actions.push({
    label: t('place.remove'),
    icon: 'remove-circle-outline',
    isDestructive: true,
    onPress: () => onRemove(place),
  });

  return <ActionSheet title={name} actions={actions} onClose={onClose} />;
}
