import { z } from 'zod';
import type { CategoryId, Condition, FactChanges, UpdateInput } from '../../api/generatedApi';
import { limits } from '../../api/generatedLimits';
import type { PlaceFields } from '../../offline/queue/writes/submission';
import { createTextRule, createYearAbandonedRule, type Translate } from './formRules';

export type Facts = Pick<PlaceFields, keyof FactChanges>;

interface FactValues {
  name: string;
  categoryId: CategoryId;
  condition: Condition;
  yearAbandoned: string;
  description: string;
  history: string;
}

export interface UpdateFormValues extends FactValues {
  note: string;
  /** The facts when the member began. A restored draft must not undo what others changed since. */
  original: FactValues;
}

export const FACT_NAMES = [
  'name',
  'categoryId',
  'condition',
  'yearAbandoned',
  'description',
  'history',
] as const;

export type FactName = (typeof FACT_NAMES)[number];

function toFactValues({
  name,
  categoryId,
  condition,
  yearAbandoned,
  description,
  history,
}: Facts): FactValues {
  return {
    name,
    categoryId,
    condition,
    description,
    history: history ?? '',
    yearAbandoned: String(yearAbandoned ?? ''),
  };
}

export function toUpdateFormValues(place: Facts, update?: UpdateInput): UpdateFormValues {
  return {
    ...toFactValues({ ...place, ...update?.changes }),
    note: update?.note ?? '',
    original: toFactValues(place),
  };
}

export function getChangedFacts(values: UpdateFormValues): Partial<FactValues> {
  const changedNames = FACT_NAMES.filter(name => values[name].trim() !== values.original[name].trim());
  return Object.fromEntries(changedNames.map(name => [name, values[name]]));
}

/** Validates only the changed facts, because an imported place may break the limits in the others. */
export function createUpdateFormSchema(t: Translate): z.ZodType<UpdateInput, UpdateFormValues> {
  const changedValuesSchema = z
    .object({
      name: createTextRule(t, limits.FactChanges.name),
      categoryId: z.custom<CategoryId>(),
      condition: z.custom<Condition>(),
      yearAbandoned: createYearAbandonedRule(t),
      description: createTextRule(t, limits.FactChanges.description),
      history: createTextRule(t, limits.FactChanges.history).transform(history => history || null),
      note: createTextRule(t, limits.UpdateInput.note),
    })
    .partial();
  return z
    .custom<UpdateFormValues>()
    .transform((values): z.input<typeof changedValuesSchema> => ({
      ...getChangedFacts(values),
      note: values.note,
    }))
    .pipe(changedValuesSchema)
    .transform(({ note, ...changes }) => ({ changes, note: note || null }));
}
