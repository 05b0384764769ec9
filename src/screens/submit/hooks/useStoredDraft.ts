import { useEffect, useState } from 'react';
import { useOfflineAccount } from '../../../offline/useOfflineAccount';
import { useServices } from '../../../services/ServicesContext';

/** Returns `undefined` while the draft is being read, and `null` if there is none. */
export function useStoredDraft<Values extends object>(draftKey: string): Values | null | undefined {
  const { drafts } = useOfflineAccount();
  const { crashReporter } = useServices();
  const [draft, setDraft] = useState<Values | null>();

  useEffect(() => {
    drafts.getDraft<Values>(draftKey).then(setDraft, error => {
      crashReporter.reportError(error);
      setDraft(null);
    });
  }, [crashReporter, draftKey, drafts]);

  return draft;
}
