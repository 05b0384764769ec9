-- Up Migration

-- A member's suggested changes to an approved place.
CREATE TABLE place_update (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  place_id uuid NOT NULL REFERENCES place ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  changes jsonb NOT NULL,
  note text,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected', 'withdrawn')),
  reviewed_by uuid REFERENCES app_user ON DELETE SET NULL,
  reviewed_at timestamptz(3),
  reject_reason text,
  reject_note text,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON place_update (user_id, created_at, id);
CREATE INDEX ON place_update (place_id);
CREATE INDEX ON place_update (reviewed_by) WHERE reviewed_by IS NOT NULL;

-- The reports about one target that one decision closes.
CREATE TABLE report_case (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  target_type text NOT NULL CHECK (target_type IN ('place', 'photo', 'comment', 'member')),
  target_id uuid NOT NULL,
  -- The place and the author of the target.
  place_id uuid REFERENCES place ON DELETE CASCADE,
  user_id uuid REFERENCES app_user ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX ON report_case (target_type, target_id) WHERE status = 'open';
CREATE INDEX ON report_case (target_id);
CREATE INDEX ON report_case (place_id);
CREATE INDEX ON report_case (user_id);

CREATE TABLE report (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  report_case_id uuid NOT NULL REFERENCES report_case ON DELETE CASCADE,
  -- Null for an automatic flag, and after the reporter's account is deleted.
  reporter_id uuid REFERENCES app_user ON DELETE SET NULL,
  reason text NOT NULL,
  note text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (report_case_id, reporter_id)
);
CREATE INDEX ON report (reporter_id);

CREATE TABLE audit_entry (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reviewer_id uuid REFERENCES app_user ON DELETE SET NULL,
  action text NOT NULL,
  target_id uuid NOT NULL,
  place_id uuid REFERENCES place ON DELETE SET NULL,
  details jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON audit_entry (created_at, id);
CREATE INDEX ON audit_entry (reviewer_id);
CREATE INDEX ON audit_entry (place_id);

CREATE VIEW submission AS
  SELECT 'place' AS type, id, id AS place_id, submitted_by AS user_id, status, reviewed_by, reviewed_at,
    reject_reason, reject_note, NULL::jsonb AS changes, NULL AS note, created_at FROM place
  UNION ALL
  SELECT 'photos', id, place_id, user_id, status, reviewed_by, reviewed_at,
    reject_reason, reject_note, NULL, NULL, created_at FROM photo_submission
  UNION ALL
  SELECT 'update', id, place_id, user_id, status, reviewed_by, reviewed_at,
    reject_reason, reject_note, changes, note, created_at FROM place_update;

CREATE INDEX ON place (created_at, id) WHERE status = 'pending';
CREATE INDEX ON photo_submission (created_at, id) WHERE status = 'pending';
CREATE INDEX ON place_update (created_at, id) WHERE status = 'pending';
CREATE INDEX ON report_case (created_at, id) WHERE status = 'open';
