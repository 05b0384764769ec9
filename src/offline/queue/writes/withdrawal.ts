import { api } from '../../../api/generatedApi';
import type { WriteContext } from './writeContext';

export interface WithdrawalWrite {
  type: 'withdrawal';
  submissionId: string;
  placeName?: string;
}

export async function sendWithdrawal(
  { submissionId }: WithdrawalWrite,
  { dispatch, sendRequest }: WriteContext,
): Promise<void> {
  await sendRequest({ method: 'POST', url: `/submissions/${submissionId}/withdraw` });
  dispatch(api.util.invalidateTags(['Submissions', 'Place']));
}
