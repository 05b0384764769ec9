import React, { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListMapPlacesQuery, type MapArea } from '../../../api/generatedApi';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { PlaceRowsSkeleton } from '../../../components/place/PlaceRowsSkeleton';
import { Separator } from '../../../components/common/Separator';
import { useErrorMessage } from '../../../components/common/useErrorMessage';
import { PAGE_SIZE, PlaceRows } from './PlaceRows';

interface PlaceListPageProps {
  area: MapArea;
  cursor?: string;
  /** Shown below the error when this page cannot be loaded. */
  fallback?: ReactNode;
}

/** One page of the places in an area, followed by the next page once the member asks for it. */
export function PlaceListPage({ area, cursor, fallback }: PlaceListPageProps): React.JSX.Element {
  const { t } = useTranslation(['map', 'common']);
  const getErrorMessage = useErrorMessage();
  const [showsNextPage, setShowsNextPage] = useState(false);
  const query = useListMapPlacesQuery({ mapListQuery: { ...area, cursor, limit: PAGE_SIZE } });
  const page = query.currentData;

  if (!page) {
    return query.error && !query.isFetching ? (
      <>
        <Banner
          tone="warning"
          message={getErrorMessage(query.error)}
          action={{ label: t('common:actions.retry'), onPress: query.refetch }}
        />
        {fallback}
      </>
    ) : (
      <PlaceRowsSkeleton />
    );
  }
  return (
    <>
      <PlaceRows places={page.items} />
      {page.nextCursor !== null &&
        (showsNextPage ? (
          <>
            <Separator />
            <PlaceListPage area={area} cursor={page.nextCursor} />
          </>
        ) : (
          <Button variant="tonal" label={t('list.more')} onPress={() => setShowsNextPage(true)} />
        ))}
    </>
  );
}
