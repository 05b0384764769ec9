import type { CategoryId } from '../../api/generatedApi';
import type { Theme } from '../../styles';
import type { IconName } from '../common/Icon';

export type { CategoryId };

export const CATEGORY_IDS = [
  'industrial',
  'medical',
  'military',
  'transport',
  'religious',
  'residential',
  'leisure',
  'civic',
  'other',
] as const satisfies CategoryId[];

export const CATEGORY_ICONS = {
  industrial: 'construct',
  medical: 'medkit',
  military: 'shield',
  transport: 'train',
  religious: 'flame',
  residential: 'home',
  leisure: 'ticket',
  civic: 'business',
  other: 'ellipsis-horizontal',
} as const satisfies Record<CategoryId, IconName>;

/** Returns the category colour at 14% opacity, as a background for its icon. */
export function getCategoryContainerColor(theme: Theme, categoryId: CategoryId): string {
  return `${theme.categoryColors[categoryId]}24`;
}
