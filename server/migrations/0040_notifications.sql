-- Up Migration

CREATE TABLE notification (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  -- Null for a badge, and after the actor's account is deleted.
  actor_id uuid REFERENCES app_user ON DELETE SET NULL,
  type text NOT NULL CHECK (type IN ('reply', 'approved', 'rejected', 'badge', 'tourJoin')),
  -- A comment, submission, user_badge or tour. Not a foreign key: a notification outlasts its target.
  target_id uuid NOT NULL,
  place_id uuid REFERENCES place ON DELETE SET NULL,
  -- Facts of the event that later changes must not alter, such as the reason of a rejection.
  details jsonb NOT NULL DEFAULT '{}',
  is_read boolean NOT NULL DEFAULT false,
  dismissed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON notification (user_id, dismissed, created_at, id);
CREATE INDEX ON notification (user_id, created_at, id) WHERE NOT is_read AND NOT dismissed;
CREATE INDEX ON notification (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX ON notification (place_id) WHERE place_id IS NOT NULL;
-- Leaving a tour and joining it again does not notify its owner twice.
CREATE UNIQUE INDEX ON notification (target_id, user_id, actor_id) WHERE type = 'tourJoin';

CREATE TABLE disabled_notification_type (
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  type text NOT NULL,
  PRIMARY KEY (user_id, type)
);

-- Ending the session also ends push to its device.
CREATE TABLE push_device (
  apns_token text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES session ON DELETE CASCADE
);
CREATE INDEX ON push_device (session_id);
