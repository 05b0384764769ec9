import { useTranslation } from 'react-i18next';
import type { ReportTargetType } from '../../../api/generatedApi';
import { useConfirm } from '../../../components/common/useConfirm';

/** Returns a function that asks before a removal or a suspension. Hiding a comment deletes nothing. */
export function useUpholdConfirmation(): (targetType: ReportTargetType) => Promise<boolean> {
  const { t } = useTranslation('review');
  const requestConfirmation = useConfirm();
  return async targetType =>
    targetType === 'comment' ||
    requestConfirmation({
      title: t(`report.confirmTitles.${targetType}`),
      message: t(`report.confirmMessages.${targetType}`),
      confirmLabel: t(`report.uphold.${targetType}`),
      isDestructive: true,
    });
}
