import React from 'react';
import { useTranslation } from 'react-i18next';
import { useGetMemberRecordQuery } from '../../../api/generatedApi';
import { ListSkeleton } from '../../../components/common/ListSkeleton';
import { QueryBoundary } from '../../../components/common/QueryBoundary';
import { Sheet } from '../../../components/common/Sheet';
import { REFETCH_ON_MOUNT } from '../queryOptions';
import { MemberRecordCard } from './MemberRecordCard';

export function MemberSheet({ userId, onClose }: { userId: string; onClose: () => void }): React.JSX.Element {
  const { t } = useTranslation('review');
  const query = useGetMemberRecordQuery({ id: userId }, REFETCH_ON_MOUNT);
  return (
    <Sheet title={t('report.targets.member')} onClose={onClose}>
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {member => <MemberRecordCard member={member} />}
      </QueryBoundary>
    </Sheet>
  );
}
