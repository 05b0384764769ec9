import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { useAnnouncement } from '../../../components/common/useAnnouncement';
import type { PurchaseOutcome } from '../purchaseOutcome';

const TONES = {
  purchased: 'success',
  restored: 'success',
  pending: 'info',
  unconfirmed: 'info',
  refused: 'error',
  restoreFailed: 'error',
  storeUnavailable: 'error',
} as const;

function hasBanner(outcome: PurchaseOutcome | null): outcome is keyof typeof TONES {
  return outcome !== null && outcome in TONES;
}

/** A cancelled purchase shows nothing, and `OutcomeSheet` shows the remaining outcomes. */
export function OutcomeBanner({ outcome }: { outcome: PurchaseOutcome | null }): React.JSX.Element | null {
  const { t } = useTranslation('paywall');
  const banner = hasBanner(outcome) ? { tone: TONES[outcome], message: t(`outcomes.${outcome}`) } : null;
  // Banner announces only errors.
  useAnnouncement(banner?.tone === 'error' ? undefined : banner?.message);
  return banner && <Banner {...banner} />;
}
