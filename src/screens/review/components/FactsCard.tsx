import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place, PlaceChanges } from '../../../api/generatedApi';
import { Card } from '../../../components/common/Card';
import { RowGroup } from '../../../components/common/RowGroup';
import { FACT_NAMES, type FactName } from '../../../components/form/updateForm';
import { CategoryIcon } from '../../../components/place/CategoryIcon';
import { ConditionIcon } from '../../../components/place/ConditionIcon';
import { formatCoordinates } from '../../../utils/geo/coordinates';
import { useFactText } from '../hooks/useFactText';
import { FactRow } from './FactRow';
import { FactSheet } from './FactSheet';
import { LocationSheet } from './LocationSheet';

interface FactsCardProps {
  place: Place;
  changes?: PlaceChanges;
  /** Without it, the facts are read-only. */
  onChange?: (changes: PlaceChanges) => void;
}

export function FactsCard({ place, changes = {}, onChange }: FactsCardProps): React.JSX.Element {
  const { t } = useTranslation('review');
  const getFactText = useFactText();
  const [openField, setOpenField] = useState<FactName | 'location'>();
  const closeSheet = (): void => setOpenField(undefined);
  const icons: Partial<Record<FactName, React.ReactNode>> = {
    categoryId: <CategoryIcon categoryId={place.categoryId} size={16} />,
    condition: <ConditionIcon condition={place.condition} />,
  };

  function applyChanges(newChanges: PlaceChanges): void {
    onChange?.(newChanges);
    closeSheet();
  }

  return (
    <Card padding="rows">
      <RowGroup>
        {FACT_NAMES.map(name => (
          <FactRow
            key={name}
            label={t(`facts.${name}`)}
            value={getFactText(place, name)}
            icon={icons[name]}
            isParagraph={name === 'description' || (name === 'history' && Boolean(place.history))}
            isEdited={name in changes}
            onEdit={onChange && (() => setOpenField(name))}
          />
        ))}
        <FactRow
          label={t('facts.location')}
          value={formatCoordinates(place)}
          isEdited={'lat' in changes}
          onEdit={onChange && (() => setOpenField('location'))}
        />
      </RowGroup>
      {openField === 'location' && (
        <LocationSheet position={place} onSave={applyChanges} onClose={closeSheet} />
      )}
      {openField && openField !== 'location' && (
        <FactSheet facts={place} name={openField} onSave={applyChanges} onClose={closeSheet} />
      )}
    </Card>
  );
}
