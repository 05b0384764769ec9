import React from 'react';
import { useTranslation } from 'react-i18next';
import { useGetSubmissionCountsQuery } from '../../api/generatedApi';
import { Tag } from '../../components/common/Tag';
import { useCachedQuery } from '../../offline/cache/useCachedQuery';
import { selectQueueEntries } from '../../offline/queue/queueSlice';
import { useAppSelector } from '../../store/hooks';
import { isNewSubmission } from './listItems';

/** For the drawer: the failed entries if there are any, else the submissions that are unsent or in review. */
export function PendingSubmissionCount(): React.JSX.Element | null {
  const { t } = useTranslation('submissions');
  const entries = useAppSelector(selectQueueEntries);
  const { data } = useCachedQuery('submissionCounts', useGetSubmissionCountsQuery());
  const failedCount = entries.filter(entry => entry.error).length;
  const pendingCount = (data?.pendingCount ?? 0) + entries.filter(isNewSubmission).length;
  if (failedCount > 0) {
    return <Tag tone="error" label={t('failedCount', { count: failedCount })} />;
  }
  return pendingCount > 0 ? <Tag tone="warning" label={t('pendingCount', { count: pendingCount })} /> : null;
}
