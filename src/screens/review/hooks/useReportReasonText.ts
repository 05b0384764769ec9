import { useTranslation } from 'react-i18next';
import type { ReportReason } from '../../../api/generatedApi';

export function useReportReasonText(): (reason: ReportReason) => string {
  const { t } = useTranslation(['review', 'report']);
  // The reporter's label for this reason is in the first person.
  return reason => (reason === 'owner_request' ? t('report.ownerRequest') : t(`report:reasons.${reason}`));
}
