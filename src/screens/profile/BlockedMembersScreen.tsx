import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Author } from '../../api/generatedApi';
import { useListBlockedMembersPagesInfiniteQuery } from '../../api/generatedPagedApi';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { NextPageFooter } from '../../components/common/NextPageFooter';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { toPagedListQuery } from '../../components/common/pagedListQuery';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useCachedQuery } from '../../offline/cache/useCachedQuery';
import { useUnblockMember } from './hooks/useUnblockMember';

export function BlockedMembersScreen(): React.JSX.Element {
  const { t } = useTranslation('profile');
  const insets = useSafeAreaInsets();
  const unblockMember = useUnblockMember();
  const query = toPagedListQuery(
    useCachedQuery('blockedMembers', useListBlockedMembersPagesInfiniteQuery({})),
  );

  function renderMember({ item: member }: { item: Author }): React.JSX.Element {
    return (
      <Card padding="rows" style={styles.inset}>
        <ListRow
          leading={<Avatar user={member} />}
          title={member.displayName}
          titleVariant="titleMedium"
          trailing={
            <Button
              label={t('block.unblock')}
              accessibilityLabel={t('block.unblockMember', { name: member.displayName })}
              variant="tonal"
              size="small"
              onPress={() => unblockMember(member)}
            />
          }
        />
      </Card>
    );
  }

  return (
    <Screen>
      <StackHeader largeTitle={t('blocked.title')} />
      <OfflineBanner savedAt={query.savedAt} style={styles.inset} />
      <QueryBoundary
        query={query}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
      >
        {members => (
          <FlashList
            data={members}
            keyExtractor={member => member.id}
            renderItem={renderMember}
            onEndReached={query.loadNextPage}
            ListFooterComponent={<NextPageFooter query={query} />}
            contentContainerStyle={{ paddingBottom: insets.bottom }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ inset: { marginHorizontal: 16, marginBottom: 8 } });
