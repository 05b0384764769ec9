import type { ReportInput } from '../../../api/generatedApi';
import type { WriteContext } from './writeContext';

export interface ReportWrite extends ReportInput {
  type: 'report';
}

export async function sendReport(
  { targetType, targetId, reason, note }: ReportWrite,
  { sendRequest }: WriteContext,
): Promise<void> {
  const body: ReportInput = { targetType, targetId, reason, note };
  await sendRequest({ method: 'POST', url: '/reports', body });
}
