import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type Submission, useGetPlaceQuery } from '../../../api/generatedApi';
import type { ButtonProps } from '../../../components/common/Button';
import { useConfirm } from '../../../components/common/useConfirm';
import { useEnqueueWrite } from '../../../hooks/useEnqueueWrite';
import { getPlaceCacheKey } from '../../../offline/cache/cacheKeys';
import { useCachedQuery } from '../../../offline/cache/useCachedQuery';

export function useSubmissionActions(
  { id, type, status }: Submission,
  title: string,
): (ButtonProps | false)[] {
  const { t } = useTranslation(['submissions', 'common']);
  const navigation = useNavigation();
  const enqueueWrite = useEnqueueWrite();
  const requestConfirmation = useConfirm();
  const isEditable = type === 'place' && (status === 'pending' || status === 'rejected');
  // Caches the full place, so that Edit also works offline.
  useCachedQuery(getPlaceCacheKey(id), useGetPlaceQuery({ id }, { skip: !isEditable }));

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('withdraw.title'),
      message: t('withdraw.message'),
      confirmLabel: t('withdraw.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await enqueueWrite({ type: 'withdrawal', submissionId: id, placeName: title });
    }
  }

  return [
    isEditable && {
      label: t(status === 'rejected' ? 'actions.resubmit' : 'common:actions.edit'),
      accessibilityLabel: t(status === 'rejected' ? 'actions.resubmitItem' : 'actions.editItem', { title }),
      icon: 'create-outline',
      onPress: () => navigation.navigate('SubmitPlace', { placeId: id }),
    },
    status === 'pending' && {
      label: t('withdraw.confirm'),
      accessibilityLabel: t('actions.withdrawItem', { title }),
      icon: 'arrow-undo-outline',
      onPress: confirmWithdrawal,
    },
  ];
}
