import { z } from 'zod';
import { limits } from '../../api/generatedLimits';
import { createChoiceRule, createTextRule, type Translate } from './formRules';

export interface ReasonFormValues<Reason> {
  reason: Reason | null;
  note: string;
}

export interface ReasonWithNote<Reason> {
  reason: Reason;
  note: string | null;
}

export const NOTE_LIMITS = limits.ReportInput.note;

/** The reason `other` explains nothing by itself, so it needs a note. */
export function createReasonFormSchema<Reason extends string>(
  t: Translate,
): z.ZodType<ReasonWithNote<Reason>, ReasonFormValues<Reason>> {
  return z
    .object({ reason: createChoiceRule<Reason>(t), note: createTextRule(t, NOTE_LIMITS) })
    .refine(({ reason, note }) => reason !== 'other' || note !== '', {
      path: ['note'],
      message: t('common:validation.required'),
    })
    .transform(({ reason, note }) => ({ reason, note: note || null }));
}
