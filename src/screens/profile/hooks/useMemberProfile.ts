import { useGetMemberProfileQuery, type MemberProfile } from '../../../api/generatedApi';
import type { QueryState } from '../../../components/common/QueryBoundary';
import { useCachedQuery } from '../../../offline/cache/useCachedQuery';

export function useMemberProfile(userId: string): QueryState<MemberProfile> & { savedAt: number | null } {
  return useCachedQuery(
    `member/${userId}`,
    useGetMemberProfileQuery({ id: userId }, { refetchOnMountOrArgChange: true }),
  );
}
