import { test } from '@playwright/test';
import type { Coordinates } from '../../src/services/geo';

const RETRY_OFFSET_DEGREES = 2.5;

/** Moves `position` south on a retry, away from the places that the earlier attempt left in the database. */
export function getUnusedPosition({ lat, lng }: Coordinates): Coordinates {
  return { lat: lat - test.info().retry * RETRY_OFFSET_DEGREES, lng };
}
