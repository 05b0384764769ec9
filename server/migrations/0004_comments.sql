-- Up Migration

CREATE TABLE comment (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  place_id uuid NOT NULL REFERENCES place ON DELETE CASCADE,
  parent_id uuid REFERENCES comment ON DELETE CASCADE,
  -- Null in the placeholder that a deleted parent leaves.
  user_id uuid REFERENCES app_user ON DELETE SET NULL,
  kind text NOT NULL DEFAULT 'comment' CHECK (kind IN ('comment', 'question')),
  body text NOT NULL,
  lang text NOT NULL DEFAULT 'en',
  hidden boolean NOT NULL DEFAULT false,
  deleted_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON comment (place_id, created_at, id);
CREATE INDEX ON comment (parent_id, created_at, id) WHERE parent_id IS NOT NULL;
CREATE INDEX ON comment (user_id);
