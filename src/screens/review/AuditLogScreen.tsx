import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuditEntry } from '../../api/generatedApi';
import { useListAuditEntriesPagesInfiniteQuery } from '../../api/generatedPagedApi';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { AuditItem } from './components/AuditItem';
import { MemberSheet } from './components/MemberSheet';
import { PagedList } from './components/PagedList';
import { REFETCH_ON_MOUNT } from './queryOptions';

export function AuditLogScreen({ navigation }: RootScreenProps<'AuditLog'>): React.JSX.Element {
  const { t } = useTranslation('review');
  const query = useListAuditEntriesPagesInfiniteQuery({}, REFETCH_ON_MOUNT);
  const [openMemberId, setOpenMemberId] = useState<string>();

  function getPressHandler({
    member,
    placeId,
    reportCaseId,
    isHidden,
  }: AuditEntry): (() => void) | undefined {
    if (isHidden && reportCaseId) {
      return () => navigation.navigate('ReviewDetail', { itemType: 'report', itemId: reportCaseId });
    }
    if (member) {
      return () => setOpenMemberId(member.id);
    }
    return placeId ? () => navigation.navigate('PlaceDetail', { placeId }) : undefined;
  }

  return (
    <Screen>
      <StackHeader largeTitle={t('audit.title')} overline={t('audit.overline')} />
      <PagedList
        query={query}
        errorTitle={t('audit.errorTitle')}
        empty={
          <EmptyState icon="time-outline" title={t('audit.emptyTitle')} message={t('audit.emptyMessage')} />
        }
        renderItem={entry => <AuditItem entry={entry} onPress={getPressHandler(entry)} />}
      />
      {openMemberId && <MemberSheet userId={openMemberId} onClose={() => setOpenMemberId(undefined)} />}
    </Screen>
  );
}
