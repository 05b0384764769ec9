import React from 'react';
import { useTranslation } from 'react-i18next';
import { useGetSubmissionReviewQuery, type SubmissionType } from '../../../api/generatedApi';
import { QueryBoundary } from '../../../components/common/QueryBoundary';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ReviewSequence } from '../hooks/useReviewSequence';
import { REFETCH_ON_MOUNT } from '../queryOptions';
import { DetailHeader } from './DetailHeader';
import { DetailSkeleton } from './DetailSkeleton';
import { SubmissionContent } from './SubmissionContent';

interface SubmissionDetailProps {
  id: string;
  type: SubmissionType;
  sequence: ReviewSequence;
}

export function SubmissionDetail({ id, type, sequence }: SubmissionDetailProps): React.JSX.Element {
  const { t } = useTranslation('review');
  const { formatRelativeTime } = useFormatters();
  const query = useGetSubmissionReviewQuery({ id }, REFETCH_ON_MOUNT);
  const subtitle =
    query.data &&
    t('byline', {
      author: query.data.submitter?.displayName ?? query.data.place.sourceCredit ?? t('noAuthor'),
      detail: formatRelativeTime(query.data.submission.createdAt),
    });
  return (
    <>
      <DetailHeader itemType={type} subtitle={subtitle} sequence={sequence} />
      <QueryBoundary query={query} skeleton={<DetailSkeleton />} errorTitle={t('detail.errorTitle')}>
        {review => <SubmissionContent review={review} onDecided={sequence.openNextItem} />}
      </QueryBoundary>
    </>
  );
}
