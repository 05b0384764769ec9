import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../auth/useSession';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { TextLink } from '../../../components/common/TextLink';
import type { MarkerGrid } from '../../../components/map/markers/markerGrid';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { filtersChanged, NO_FILTERS, selectFilters, type FilterSelection } from '../../../store/mapSlice';
import { countActiveFilters, type FilterChange } from './filterSelection';
import { FreeFilters } from './FreeFilters';
import { LockedProFilters } from './LockedProFilters';
import { ProFilters } from './ProFilters';
import { useFilterPreview } from './useFilterPreview';
import { useApplicableFilters } from './useMapCriteria';

interface FilterSheetProps {
  isOpen: boolean;
  grid: MarkerGrid | null;
  onClose: () => void;
  onRadiusApplied: (kilometers: number) => void;
}

/** Edits a draft, which reaches the map only through the footer button. */
export function FilterSheet({ isOpen, grid, onClose, onRadiusApplied }: FilterSheetProps): React.JSX.Element {
  const { t } = useTranslation('map');
  const dispatch = useAppDispatch();
  const { isPro } = useSession();
  const appliedSelection = useAppSelector(selectFilters);
  const [draft, setDraft] = useState<FilterSelection | null>(null);
  const selection = useApplicableFilters(draft ?? appliedSelection);
  const { placeCount, yearBuckets } = useFilterPreview(selection, isOpen ? grid : null);
  const hasNoMatches = placeCount === 0 && countActiveFilters(selection) > 0;

  function changeDraft(change: FilterChange): void {
    setDraft({ ...selection, ...change });
  }

  function closeSheet(): void {
    setDraft(null);
    onClose();
  }

  function applyDraft(): void {
    dispatch(filtersChanged(selection));
    if (selection.radiusKilometers !== null) {
      onRadiusApplied(selection.radiusKilometers);
    }
    closeSheet();
  }

  const applyLabel = placeCount ? t('filters.show', { count: placeCount }) : t('filters.apply');
  return (
    <Sheet
      isOpen={isOpen}
      title={t('filters.title')}
      headerAction={<TextLink label={t('filters.reset')} onPress={() => setDraft(NO_FILTERS)} />}
      footer={
        <Button
          label={hasNoMatches ? t('filters.noMatches') : applyLabel}
          isDisabled={hasNoMatches}
          onPress={applyDraft}
        />
      }
      onClose={closeSheet}
    >
      <FreeFilters selection={selection} onChange={changeDraft} />
      {isPro ? (
        <ProFilters selection={selection} onChange={changeDraft} yearBuckets={yearBuckets} />
      ) : (
        <LockedProFilters />
      )}
    </Sheet>
  );
}
