-- Up Migration

CREATE TABLE xp_entry (
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  source_type text NOT NULL CHECK (source_type IN ('place', 'photo', 'comment', 'challenge')),
  source_id uuid NOT NULL,
  amount integer NOT NULL CHECK (amount > 0),
  is_reversed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (source_id, user_id)
);
CREATE INDEX ON xp_entry (user_id, source_type, created_at);

-- One row per member and week, and one with the period_start -infinity for all time.
CREATE TABLE xp_total (
  period_start timestamptz NOT NULL,
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  xp integer NOT NULL,
  reached_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, period_start)
);
-- Negated, so that one row comparison selects the members ranked above another.
CREATE INDEX ON xp_total (period_start, (-xp), reached_at, user_id) INCLUDE (xp) WHERE xp > 0;

-- A reversal changes the week in which the XP was gained.
CREATE FUNCTION update_xp_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  xp_change integer := CASE WHEN NEW.is_reversed THEN -NEW.amount ELSE NEW.amount END;
BEGIN
  UPDATE app_user SET xp = xp + xp_change WHERE id = NEW.user_id;
  INSERT INTO xp_total (period_start, user_id, xp, reached_at)
  VALUES ('-infinity', NEW.user_id, xp_change, NEW.created_at),
    (date_trunc('week', NEW.created_at, 'UTC'), NEW.user_id, xp_change, NEW.created_at)
  ON CONFLICT (user_id, period_start) DO UPDATE
  SET xp = xp_total.xp + excluded.xp, reached_at = greatest(xp_total.reached_at, excluded.reached_at);
  RETURN NULL;
END $$;

CREATE TRIGGER update_totals_after_insert AFTER INSERT ON xp_entry
FOR EACH ROW EXECUTE FUNCTION update_xp_totals();
CREATE TRIGGER update_totals_after_reversal AFTER UPDATE OF is_reversed ON xp_entry
FOR EACH ROW WHEN (OLD.is_reversed <> NEW.is_reversed) EXECUTE FUNCTION update_xp_totals();

CREATE TABLE user_badge (
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  badge_id text NOT NULL,
  is_seen boolean NOT NULL DEFAULT false,
  earned_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, badge_id)
);

CREATE TABLE challenge (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- By language code; en is always present.
  title jsonb NOT NULL,
  target_place_ids uuid[] NOT NULL,
  xp_reward integer NOT NULL CHECK (xp_reward > 0),
  starts_at timestamptz(3) NOT NULL DEFAULT now(),
  ends_at timestamptz(3) NOT NULL
);
CREATE INDEX ON challenge (ends_at);
CREATE INDEX ON challenge USING gin (target_place_ids);
