import { runTransaction, type Context } from '../../context.js';
import { enqueueJob } from '../../jobs/job.js';
import type { VerifyCodeInput } from '../auth/auth.schemas.js';
import { redeemCode } from '../auth/auth.service.js';
import { deleteUserComments } from '../comments/comments.service.js';
import { deleteExpiredMediaJob } from '../media/media.jobs.js';
import { deleteTranslations } from '../translations/translations.repository.js';
import {
  closeReportCasesOfUser,
  deleteUnapprovedPlaces,
  deleteUser,
  expireUploads,
  findUserIdByEmail,
  lockAccount,
} from './deletion.repository.js';

export function deleteAccount(context: Context, userId: string): Promise<void> {
  return runTransaction(context, async transaction => {
    const { database, realtime } = transaction;
    await lockAccount(database, userId);
    await deleteUserComments(database, userId);
    await deleteTranslations(database, await deleteUnapprovedPlaces(database, userId));
    await closeReportCasesOfUser(database, userId);
    await expireUploads(database, userId);
    await deleteUser(database, userId);
    await enqueueJob(transaction, deleteExpiredMediaJob, {});
    realtime.disconnectRoom(database, `user:${userId}`);
  });
}

/** Returns whether the address had an account. Only the holder of the mailed code learns this. */
export function deleteAccountByCode(context: Context, input: VerifyCodeInput): Promise<boolean> {
  return redeemCode(context, 'deleteAccount', input, async transaction => {
    const userId = await findUserIdByEmail(transaction.database, input.email);
    if (userId) {
      await deleteAccount(transaction, userId);
    }
    return userId !== undefined;
  });
}
