import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../../http/schemas.js';
import { languageSchema } from '../../i18n/language.js';
import { listedPlaceSchema } from '../places/places.schemas.js';

const titleSchema = z.partialRecord(languageSchema, createTextSchema(3, 60));

export const challengeInputSchema = z.object({
  title: titleSchema.refine(title => title.en, 'needs an English text'),
  targetPlaceIds: z
    .array(idSchema)
    .min(1)
    .max(20)
    .transform(placeIds => [...new Set(placeIds)]),
  xpReward: z.int().min(1).max(10_000),
  endsAt: z.string().refine(endsAt => Date.parse(endsAt) > Date.now(), 'must be in the future'),
});

export const challengeSchema = z
  .object({
    id: idSchema,
    title: z.record(z.string(), z.string()).describe('By language code; en is always present'),
    xpReward: z.int(),
    endsAt: timestampSchema,
    targets: z.array(z.object({ place: listedPlaceSchema, isCompleted: z.boolean() })),
  })
  .meta({ id: 'Challenge' });

export type ChallengeInput = z.infer<typeof challengeInputSchema>;
export type Challenge = z.infer<typeof challengeSchema>;
