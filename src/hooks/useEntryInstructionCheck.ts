import { useTranslation } from 'react-i18next';
import { ENTRY_INSTRUCTION_PATTERN } from '../api/generatedEntryInstructionPattern';
import { useConfirm } from '../components/common/useConfirm';

/** Returns a function that asks the author to reconsider `text` if needed, and resolves with whether to send it. */
export function useEntryInstructionCheck(): (text: string) => Promise<boolean> {
  const { t } = useTranslation('submit');
  const requestConfirmation = useConfirm();
  return async text => {
    const phrase = text.match(new RegExp(ENTRY_INSTRUCTION_PATTERN, 'iu'))?.[0];
    return (
      !phrase ||
      requestConfirmation({
        title: t('entryInstructions.title'),
        message: t('entryInstructions.message', { phrase }),
        confirmLabel: t('entryInstructions.confirm'),
        cancelLabel: t('entryInstructions.cancel'),
        isDestructive: true,
      })
    );
  };
}
