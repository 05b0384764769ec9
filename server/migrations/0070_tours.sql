-- Up Migration

CREATE TABLE tour (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  title text NOT NULL,
  theme text NOT NULL,
  invite_code text NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON tour (owner_id, created_at, id);

CREATE TABLE tour_place (
  tour_id uuid NOT NULL REFERENCES tour ON DELETE CASCADE,
  place_id uuid NOT NULL REFERENCES place ON DELETE CASCADE,
  position integer NOT NULL,
  PRIMARY KEY (tour_id, place_id)
);
CREATE INDEX ON tour_place (place_id);

-- The owner has no row here.
CREATE TABLE tour_member (
  tour_id uuid NOT NULL REFERENCES tour ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  joined_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (tour_id, user_id)
);
CREATE INDEX ON tour_member (user_id);
