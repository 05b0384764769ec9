import type { IconName } from '../../components/common/Icon';
import type { PaywallTrigger } from '../../navigation/routes';

export type Benefit = Exclude<PaywallTrigger, 'general'>;

export const BENEFIT_ICONS: Record<Benefit, IconName> = {
  lockedPlace: 'map-outline',
  satellite: 'earth-outline',
  filters: 'options-outline',
  offlineRegions: 'cloud-download-outline',
  tours: 'trail-sign-outline',
};

const BENEFITS: Benefit[] = ['lockedPlace', 'satellite', 'filters', 'offlineRegions', 'tours'];

/** The benefit that opened the paywall comes first. */
export function listBenefits(trigger: PaywallTrigger): Benefit[] {
  return trigger === 'general' ? BENEFITS : [trigger, ...BENEFITS.filter(benefit => benefit !== trigger)];
}
