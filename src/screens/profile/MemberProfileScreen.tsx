import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/apiError';
import { EmptyState } from '../../components/common/EmptyState';
import { ListSkeleton } from '../../components/common/ListSkeleton';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { PublicProfile } from './components/PublicProfile';
import { useMemberProfile } from './hooks/useMemberProfile';

export function MemberProfileScreen({
  navigation,
  route,
}: RootScreenProps<'MemberProfile'>): React.JSX.Element {
  const { t } = useTranslation(['profile', 'common']);
  const query = useMemberProfile(route.params.userId);

  if (query.data) {
    return <PublicProfile key={query.data.id} profile={query.data} savedAt={query.savedAt} />;
  }
  return (
    <Screen>
      <StackHeader />
      {getErrorCode(query.error) === 'not_found' ? (
        <EmptyState
          icon="person-outline"
          title={t('member.deletedTitle')}
          message={t('member.deletedMessage')}
          action={{ label: t('common:actions.back'), variant: 'tonal', onPress: navigation.goBack }}
        />
      ) : (
        <QueryBoundary
          query={query}
          errorTitle={t('member.errorTitle')}
          skeleton={<ListSkeleton rowCount={3} rowHeight={180} />}
        >
          {() => null}
        </QueryBoundary>
      )}
    </Screen>
  );
}
