-- Up Migration

-- expires_at ends the entitlement. period_ends_at is the store's date, which the member sees.
-- checked_at is when the request that returned this state started. A manual grant has only expires_at.
ALTER TABLE subscription
  ADD plan_id text,
  ADD status text NOT NULL DEFAULT 'ending'
    CHECK (status IN ('renewing', 'ending', 'grace', 'onHold', 'ended')),
  ADD period_ends_at timestamptz(3),
  ADD replaced_subscription_id text,
  ADD checked_at timestamptz(3) NOT NULL DEFAULT now();

CREATE INDEX ON subscription (store, replaced_subscription_id) WHERE replaced_subscription_id IS NOT NULL;
CREATE INDEX ON subscription (period_ends_at) WHERE status IN ('renewing', 'grace');
