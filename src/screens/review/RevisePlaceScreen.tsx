import React from 'react';
import { useTranslation } from 'react-i18next';
import { useGetPlaceQuery } from '../../api/generatedApi';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { DetailSkeleton } from './components/DetailSkeleton';
import { RevisionForm } from './components/RevisionForm';
import { REFETCH_ON_MOUNT } from './queryOptions';

export function RevisePlaceScreen({ route }: RootScreenProps<'RevisePlace'>): React.JSX.Element {
  const { t } = useTranslation('review');
  const query = useGetPlaceQuery({ id: route.params.placeId }, REFETCH_ON_MOUNT);
  return (
    <Screen>
      <StackHeader title={t('revision.title')} subtitle={query.data?.name} />
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {place => <RevisionForm place={place} />}
      </QueryBoundary>
    </Screen>
  );
}
