import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import type { FactChanges, NearbyPlace } from '../../../api/generatedApi';
import { Banner } from '../../../components/common/Banner';
import { PressableScale } from '../../../components/common/PressableScale';
import { DUPLICATE_RADIUS_METERS } from '../../../components/place/duplicateRadius';
import { useFormatters } from '../../../hooks/useFormatters';
import { hasEntryInstructions } from '../splitEntryInstructions';

interface SubmissionWarningsProps {
  /** The facts that an approval would publish. */
  facts: FactChanges;
  nearestPlace?: NearbyPlace;
}

export function SubmissionWarnings({ facts, nearestPlace }: SubmissionWarningsProps): React.JSX.Element {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  return (
    <>
      {nearestPlace && nearestPlace.distanceMeters <= DUPLICATE_RADIUS_METERS && (
        <PressableScale onPress={() => navigation.navigate('PlaceDetail', { placeId: nearestPlace.id })}>
          <Banner
            tone="warning"
            icon="copy-outline"
            title={t('queue.duplicate')}
            message={t('detail.duplicate', {
              distance: formatDistance(nearestPlace.distanceMeters),
              name: nearestPlace.name,
            })}
          />
        </PressableScale>
      )}
      {hasEntryInstructions([facts.name, facts.description, facts.history].join('\n')) && (
        <Banner tone="warning" title={t('queue.entryInstructions')} message={t('detail.entryInstructions')} />
      )}
    </>
  );
}
