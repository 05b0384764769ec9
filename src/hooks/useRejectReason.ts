import { useTranslation } from 'react-i18next';
import type { RejectPreset, Submission } from '../api/generatedApi';
import submissionTexts from '../i18n/locales/en/submissions.json';

function isRejectPreset(reason: string): reason is RejectPreset {
  return Object.keys(submissionTexts.rejectPresets).includes(reason);
}

/** Returns a function that joins a rejection's reason, translated if it is a preset, and its note. */
export function useRejectReason(): (rejection: Pick<Submission, 'rejectReason' | 'rejectNote'>) => string {
  const { t } = useTranslation('submissions');
  return ({ rejectReason, rejectNote }) => {
    const reason =
      rejectReason && isRejectPreset(rejectReason) ? t(`rejectPresets.${rejectReason}`) : rejectReason;
    return [reason, rejectNote].filter(Boolean).join('\n');
  };
}
