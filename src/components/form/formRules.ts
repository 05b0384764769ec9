import type { TFunction } from 'i18next';
import { z } from 'zod';
import { limits } from '../../api/generatedLimits';
import { type DatedPhoto, type FormPhoto, hasTakenYear } from '../../offline/photos/photo';

export type Translate = TFunction<['submit', 'common']>;

export const MAX_PHOTO_COUNT = limits.PlaceInput.photos.maxItems;

function getYearRule(t: Translate, min: number): { isValid(year: number): boolean; message: string } {
  const max = new Date().getFullYear();
  return {
    isValid: year => Number.isInteger(year) && year >= min && year <= max,
    message: t('common:validation.year', { min, max }),
  };
}

export function createTextRule(
  t: Translate,
  { minLength = 0, maxLength }: { minLength?: number; maxLength: number },
): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength, t('common:validation.tooShort', { count: minLength }))
    .max(maxLength, t('common:validation.tooLong', { count: maxLength }));
}

export function createChoiceRule<Value>(t: Translate): z.ZodType<Value, Value | null> {
  return z
    .custom<Value | null>()
    .pipe(z.custom<Value>(value => value !== null, t('common:validation.choose')));
}

/** An empty text becomes `null`. */
export function createYearAbandonedRule(t: Translate): z.ZodType<number | null, string> {
  const { isValid, message } = getYearRule(t, limits.PlaceInput.yearAbandoned.minimum);
  return z
    .string()
    .trim()
    .transform(text => (text ? Number(text) : null))
    .refine(year => year === null || isValid(year), message);
}

export function createPhotosRule(t: Translate): z.ZodType<DatedPhoto[], FormPhoto[]> {
  const { isValid, message } = getYearRule(t, limits.PhotoInput.takenYear.minimum);
  return z
    .custom<FormPhoto[]>()
    .refine(photos => photos.length > 0, t('photos.required'))
    .refine(photos => photos.length <= MAX_PHOTO_COUNT, t('photos.limit', { count: MAX_PHOTO_COUNT }))
    .refine(photos => photos.every(hasTakenYear), t('photos.yearRequired'))
    .transform(photos => photos.filter(hasTakenYear))
    .refine(photos => photos.every(photo => isValid(photo.takenYear)), message);
}
