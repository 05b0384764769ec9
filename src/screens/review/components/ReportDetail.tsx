import React from 'react';
import { useTranslation } from 'react-i18next';
import { useGetReportReviewQuery } from '../../../api/generatedApi';
import { QueryBoundary } from '../../../components/common/QueryBoundary';
import type { ReviewSequence } from '../hooks/useReviewSequence';
import { REFETCH_ON_MOUNT } from '../queryOptions';
import { DetailHeader } from './DetailHeader';
import { DetailSkeleton } from './DetailSkeleton';
import { ReportContent } from './ReportContent';

export function ReportDetail({ id, sequence }: { id: string; sequence: ReviewSequence }): React.JSX.Element {
  const { t } = useTranslation('review');
  const query = useGetReportReviewQuery({ id }, REFETCH_ON_MOUNT);
  return (
    <>
      <DetailHeader itemType="report" sequence={sequence} />
      <QueryBoundary query={query} skeleton={<DetailSkeleton />} errorTitle={t('detail.errorTitle')}>
        {review => <ReportContent review={review} onDecided={sequence.openNextItem} />}
      </QueryBoundary>
    </>
  );
}
