-- Up Migration

CREATE TABLE accepted_invite (
  user_id uuid PRIMARY KEY REFERENCES app_user ON DELETE CASCADE,
  -- Null after the inviter's account is deleted. The row still prevents a second invite.
  inviter_id uuid REFERENCES app_user ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON accepted_invite (inviter_id);

CREATE INDEX ON photo (user_id, approved_at, id) WHERE status = 'approved';
