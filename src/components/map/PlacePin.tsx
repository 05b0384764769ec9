import React from 'react';
import type { CategoryId } from '../../api/generatedApi';
import { useTheme } from '../../styles';
import { Icon } from '../common/Icon';
import { CATEGORY_ICONS } from '../place/categories';
import { PinShape } from './PinShape';

interface PlacePinProps {
  categoryId: CategoryId;
}

/** Only the drawing. `PlaceMarker` puts it on a map. */
export function PlacePin({ categoryId }: PlacePinProps): React.JSX.Element {
  const { categoryColors } = useTheme();
  return (
    <PinShape fill={categoryColors[categoryId]}>
      <Icon name={CATEGORY_ICONS[categoryId]} size={17} color="cardBackground" />
    </PinShape>
  );
}
