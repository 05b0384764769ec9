import { isLocalPhoto, type LocalPhoto } from '../photos/photo';
import type { EntryStore } from './createEntryStore';
import { getWritePhotos, type PhotoUpload, type QueueEntry } from './queueEntry';
import { type AttachedPhoto, SendError, type Transport } from './transport';

export interface SendContext {
  entryStore: EntryStore;
  transport: Transport;
  createUuid(): string;
  signal: AbortSignal;
}

async function uploadPhotoOnce(context: SendContext, entry: QueueEntry, photo: LocalPhoto): Promise<string> {
  const storedUpload = entry.uploads[photo.path];
  if (storedUpload?.mediaId) {
    return storedUpload.mediaId;
  }
  const saveUpload = (upload: PhotoUpload): Promise<QueueEntry> =>
    context.entryStore.updateEntry(entry.id, ({ uploads }) => ({
      uploads: { ...uploads, [photo.path]: upload },
    }));

  const idempotencyKey = storedUpload?.idempotencyKey ?? context.createUuid();
  await saveUpload({ idempotencyKey, mediaId: null });
  const mediaId = await context.transport.uploadPhoto(photo, { idempotencyKey, signal: context.signal });
  await saveUpload({ idempotencyKey, mediaId });
  return mediaId;
}

async function uploadAndSendWrite(context: SendContext, entry: QueueEntry): Promise<void> {
  const { entryStore, transport, signal } = context;
  const photos: AttachedPhoto[] = [];
  for (const photo of getWritePhotos(entry.write)) {
    const mediaId = isLocalPhoto(photo) ? await uploadPhotoOnce(context, entry, photo) : photo.mediaId;
    photos.push({ mediaId, takenYear: photo.takenYear });
  }

  await entryStore.updateEntry(entry.id, ({ isUnconfirmed }) => ({
    isUnconfirmed: isUnconfirmed || !signal.aborted,
  }));
  try {
    await transport.sendWrite(entry.write, photos, { idempotencyKey: entry.idempotencyKey, signal });
  } catch (error) {
    if (error instanceof SendError && error.kind !== 'noResponse') {
      // The server replays a stored success before it validates, so a refusal also settles earlier attempts.
      const isRefusal = error.kind === 'refused' || error.kind === 'expiredMedia';
      await entryStore.updateEntry(entry.id, () => ({ isUnconfirmed: entry.isUnconfirmed && !isRefusal }));
    }
    throw error;
  }
}

/** Sends the remaining steps of `entry`. Each idempotency key is stored before the request that carries it. */
export async function sendEntry(context: SendContext, entry: QueueEntry): Promise<void> {
  try {
    await uploadAndSendWrite(context, entry);
  } catch (error) {
    if (!(error instanceof SendError && error.kind === 'expiredMedia')) {
      throw error;
    }
    const resetEntry = await context.entryStore.updateEntry(entry.id, () => ({
      uploads: {},
      idempotencyKey: context.createUuid(),
    }));
    await uploadAndSendWrite(context, resetEntry);
  }
}
