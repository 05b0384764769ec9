import { sendApiRequest } from '../../api/baseQuery';
import type { DataExport } from '../../api/generatedApi';
import { getAccountPrefix } from '../../offline/accountPaths';
import { getOfflineAccount } from '../../offline/getOfflineAccount';
import type { AppThunk } from '../../store/types';

const EXPORT_TIMEOUT_MS = 120_000;

/** Opens the share sheet with the member's data as a JSON file. Rejects with an `ApiError` or a file error. */
export function shareDataExport(): AppThunk<Promise<DataExport>> {
  return async (dispatch, _getState, { services: { files, sharing } }) => {
    const { accountId } = dispatch(getOfflineAccount());
    const { data, error } = await dispatch(
      sendApiRequest<DataExport>({ url: '/me/export', timeoutMs: EXPORT_TIMEOUT_MS }),
    );
    if (error) {
      throw error;
    }
    const path = `${getAccountPrefix(accountId)}/vestige-data.json`;
    await files.writeText(path, JSON.stringify(data, null, 2));
    await sharing.shareFile({ path, mimeType: 'application/json' });
    return data;
  };
}
