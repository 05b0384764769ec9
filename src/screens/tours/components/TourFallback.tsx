import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../api/apiError';
import type { Tour } from '../../../api/generatedApi';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListSkeleton } from '../../../components/common/ListSkeleton';
import { QueryBoundary, type QueryState } from '../../../components/common/QueryBoundary';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { navigateToTab } from '../../../navigation/navigateToTab';

interface TourFallbackProps {
  query: QueryState<Tour>;
}

/** The screen of a tour that is loading, has failed to load or no longer exists. */
export function TourFallback({ query }: TourFallbackProps): React.JSX.Element {
  const { t } = useTranslation('tours');
  const navigation = useNavigation();

  return (
    <Screen>
      <StackHeader />
      {getErrorCode(query.error) === 'not_found' ? (
        <EmptyState
          icon="trail-sign-outline"
          title={t('detail.goneTitle')}
          message={t('detail.goneMessage')}
          action={{
            label: t('detail.backToTours'),
            onPress: () => navigateToTab(navigation, { screen: 'Tours' }),
          }}
        />
      ) : (
        <QueryBoundary
          query={query}
          errorTitle={t('detail.errorTitle')}
          skeleton={
            <>
              <ListSkeleton rowCount={1} rowHeight={180} />
              <ListSkeleton rowCount={6} rowHeight={64} />
            </>
          }
        >
          {() => null}
        </QueryBoundary>
      )}
    </Screen>
  );
}
