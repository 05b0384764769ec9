import { z } from 'zod';
import type { CategoryId, Condition, Place } from '../../api/generatedApi';
import { limits } from '../../api/generatedLimits';
import {
  createChoiceRule,
  createPhotosRule,
  createTextRule,
  createYearAbandonedRule,
  type Translate,
} from '../../components/form/formRules';
import type { FormPhoto } from '../../offline/photos/photo';
import type { PlaceFields, SubmissionWrite } from '../../offline/queue/writes/submission';
import type { SubmissionEditWrite } from '../../offline/queue/writes/submissionEdit';
import type { Coordinates } from '../../services/geo';

/** The submission that a form edits, in the version that the member saw. */
export type EditTarget = Pick<SubmissionEditWrite, 'placeId' | 'version'>;

export interface PlaceFormValues {
  target: EditTarget | null;
  location: Coordinates | null;
  name: string;
  categoryId: CategoryId | null;
  condition: Condition | null;
  yearAbandoned: string;
  description: string;
  history: string;
  photos: FormPhoto[];
}

export type PlaceWrite = SubmissionWrite | SubmissionEditWrite;

export const EMPTY_PLACE_FORM: PlaceFormValues = {
  target: null,
  location: null,
  name: '',
  categoryId: null,
  condition: null,
  yearAbandoned: '',
  description: '',
  history: '',
  photos: [],
};

/** Validates the form and converts it to the write that the queue sends. */
export function createPlaceFormSchema(t: Translate): z.ZodType<PlaceWrite, PlaceFormValues> {
  return z
    .object({
      target: z.custom<EditTarget | null>(),
      location: createChoiceRule<Coordinates>(t),
      name: createTextRule(t, limits.PlaceInput.name),
      categoryId: createChoiceRule<CategoryId>(t),
      condition: createChoiceRule<Condition>(t),
      yearAbandoned: createYearAbandonedRule(t),
      description: createTextRule(t, limits.PlaceInput.description),
      history: createTextRule(t, limits.PlaceInput.history),
      photos: createPhotosRule(t),
    })
    .transform(({ target, location, history, photos, ...fields }): PlaceWrite => {
      const place = { ...fields, ...location, history: history || null };
      return target
        ? { type: 'submissionEdit', ...target, place, photos }
        : { type: 'submission', place, photos };
    });
}

export function toPlaceFormValues(
  place: PlaceFields,
  photos: FormPhoto[],
  target: EditTarget | null,
): PlaceFormValues {
  return {
    target,
    location: { lat: place.lat, lng: place.lng },
    name: place.name,
    categoryId: place.categoryId,
    condition: place.condition,
    yearAbandoned: String(place.yearAbandoned ?? ''),
    description: place.description,
    history: place.history ?? '',
    photos,
  };
}

export function getEditValues(place: Place): PlaceFormValues {
  const photos = place.photos.map(({ mediaId, thumbnailUrl, takenYear }) => ({
    mediaId,
    thumbnailUrl,
    takenYear,
  }));
  return toPlaceFormValues(place, photos, { placeId: place.id, version: place.version });
}
