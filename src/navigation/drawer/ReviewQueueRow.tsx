import { useDrawerStatus } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { useGetReviewCountsQuery } from '../../api/generatedApi';
import { CountBadge } from '../../components/common/CountBadge';
import { getReviewItemCount } from '../../api/getReviewItemCount';
import { DrawerRow } from './DrawerRow';

export function ReviewQueueRow({ onPress }: { onPress(): void }): React.JSX.Element {
  const { t } = useTranslation('navigation');
  // The drawer stays mounted, so `skip` is what refetches the counts each time it opens.
  const { data: countByType = {} } = useGetReviewCountsQuery(undefined, {
    skip: useDrawerStatus() === 'closed',
    refetchOnMountOrArgChange: true,
  });
  return (
    <DrawerRow
      icon="checkmark-done-outline"
      title={t('drawer.reviewQueue')}
      trailing={<CountBadge count={getReviewItemCount(countByType)} />}
      onPress={onPress}
    />
  );
}
