import { runTransaction, type Context } from '../../context.js';
import { enqueueJob, type Job } from '../../jobs/job.js';
import { clearMediaExpiry, deleteUnreferencedMedia, lockExpiredMediaIds } from './media.repository.js';
import { deleteMediaFiles } from './mediaFiles.js';

const BATCH_SIZE = 200;

/** A job of its own, so that a storage failure is retried after the rows are gone. */
export const deleteMediaFilesJob: Job<{ mediaIds: string[] }> = {
  name: 'delete-media-files',
  async runJob(context, { mediaIds }) {
    for (const mediaId of mediaIds) {
      await deleteMediaFiles(context.mediaStorage, mediaId);
    }
  },
};

export const deleteExpiredMediaJob: Job = {
  name: 'delete-expired-media',
  schedule: '*/10 * * * *',
  async runJob(context) {
    let checkedCount: number;
    do {
      checkedCount = await runTransaction(context, deleteExpiredBatch);
    } while (checkedCount === BATCH_SIZE);
  },
};

/** Returns the number of expired rows that it checked. */
async function deleteExpiredBatch(transaction: Context): Promise<number> {
  const expiredIds = await lockExpiredMediaIds(transaction.database, BATCH_SIZE);
  const mediaIds = await deleteUnreferencedMedia(transaction.database, expiredIds);
  await clearMediaExpiry(transaction.database, expiredIds);
  if (mediaIds.length > 0) {
    await enqueueJob(transaction, deleteMediaFilesJob, { mediaIds });
  }
  return expiredIds.length;
}
