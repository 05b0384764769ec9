import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDiscardGuard } from '../../../components/common/useDiscardGuard';
import type { QueuedWrite } from '../../../offline/queue/writes/queuedWrite';
import { useOfflineAccount } from '../../../offline/useOfflineAccount';
import { useServices } from '../../../services/ServicesContext';

interface QueuedFormOptions {
  draftKey: string;
  /** The queue entry that the form edits. It keeps its own values, so such a form has no draft. */
  entryId: string | undefined;
  onSaved(): void;
}

interface QueuedForm {
  saveWrite(write: QueuedWrite): Promise<void>;
  hasSaveFailed: boolean;
  isSaving: boolean;
}

/** Saves the values of `form` as a draft on each change, until `saveWrite` hands them to the queue. */
export function useQueuedForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { draftKey, entryId, onSaved }: QueuedFormOptions,
): QueuedForm {
  const { drafts, queue } = useOfflineAccount();
  const { crashReporter, haptics } = useServices();
  const [status, setStatus] = useState<'editing' | 'failed' | 'saved'>('editing');
  const { isDirty, isSubmitting } = form.formState;
  const hasDraft = entryId === undefined && status !== 'saved';
  useDiscardGuard(entryId !== undefined && isDirty && status !== 'saved');

  useEffect(() => {
    if (!hasDraft) {
      return;
    }
    let savedJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const json = JSON.stringify(values);
        if (json !== savedJson) {
          savedJson = json;
          drafts.saveDraft(draftKey, values).catch(crashReporter.reportError);
        }
      },
    });
  }, [crashReporter, draftKey, drafts, form, hasDraft]);

  // The screen leaves in an effect, because the discard guard is released by the render before it.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (status === 'saved') {
      handleSaved();
    }
  }, [status]);

  async function saveWrite(write: QueuedWrite): Promise<void> {
    try {
      await (entryId ? queue.replaceWrite(entryId, write) : queue.enqueueWrite(write));
    } catch (error) {
      crashReporter.reportError(error);
      haptics.triggerHaptic('notificationError');
      setStatus('failed');
      return;
    }
    if (!entryId) {
      await drafts.removeDraft(draftKey).catch(crashReporter.reportError);
    }
    haptics.triggerHaptic('notificationSuccess');
    setStatus('saved');
  }

  return { saveWrite, hasSaveFailed: status === 'failed', isSaving: isSubmitting || status === 'saved' };
}
