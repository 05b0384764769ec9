import { useEffect, useState } from 'react';
import type { BillingStatus } from '../../../services/billing';
import { useServices } from '../../../services/ServicesContext';

/** Returns `undefined` while it loads, and `null` if the device has no usable store. */
export function useBillingStatus(): BillingStatus | null | undefined {
  const { billing } = useServices();
  const [status, setStatus] = useState<BillingStatus | null>();

  useEffect(() => {
    billing.getStatus().then(setStatus, () => setStatus(null));
  }, [billing]);

  return status;
}
