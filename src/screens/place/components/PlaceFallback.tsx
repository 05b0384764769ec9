import React from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, isUnknownIdError } from '../../../api/apiError';
import { EmptyState } from '../../../components/common/EmptyState';
import { ErrorState } from '../../../components/common/ErrorState';
import type { QueryState } from '../../../components/common/QueryBoundary';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { useShowMap } from '../hooks/useShowMap';
import { LockedPlace } from './LockedPlace';
import { PlaceSkeleton } from './PlaceSkeleton';

interface PlaceFallbackProps {
  placeId: string;
  query: QueryState<unknown>;
}

/** The states without a place: loading, locked, removed and failed. */
export function PlaceFallback({
  placeId,
  query: { error, isFetching, refetch },
}: PlaceFallbackProps): React.JSX.Element {
  const { t } = useTranslation('placeDetail');
  const showMap = useShowMap();

  if (!error || isFetching) {
    return <PlaceSkeleton />;
  }
  if (getErrorCode(error) === 'pro_required') {
    return <LockedPlace placeId={placeId} onUnlocked={refetch} />;
  }
  return (
    <Screen edges={['top', 'bottom']}>
      <StackHeader />
      {isUnknownIdError(error) ? (
        <EmptyState
          icon="map-outline"
          tone="neutral"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('actions.backToMap'), variant: 'inverse', onPress: showMap }}
        />
      ) : (
        <ErrorState error={error} title={t('errorTitle')} onRetry={refetch} />
      )}
    </Screen>
  );
}
