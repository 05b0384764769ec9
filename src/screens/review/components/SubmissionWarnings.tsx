import React from 'react';
import { useTranslation } from 'react-i18next';
import type { FactChanges, NearbyPlace } from '../../../api/generatedApi';
import { Banner } from '../../../components/common/Banner';
import { DUPLICATE_RADIUS_METERS } from '../../../components/place/duplicateRadius';
import { hasEntryInstructions } from '../splitEntryInstructions';
import { DuplicateLink } from './DuplicateLink';

interface SubmissionWarningsProps {
  /** The facts that an approval would publish. */
  facts: FactChanges;
  nearestPlace?: NearbyPlace;
}

export function SubmissionWarnings({ facts, nearestPlace }: SubmissionWarningsProps): React.JSX.Element {
  const { t } = useTranslation('review');
  return (
    <>
      {nearestPlace && nearestPlace.distanceMeters <= DUPLICATE_RADIUS_METERS && (
        <DuplicateLink place={nearestPlace} />
      )}
      {hasEntryInstructions([facts.name, facts.description, facts.history].join('\n')) && (
        <Banner tone="warning" title={t('queue.entryInstructions')} message={t('detail.entryInstructions')} />
      )}
    </>
  );
}
