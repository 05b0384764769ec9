-- Up Migration

-- Timestamps have millisecond precision, so that a JavaScript date is an exact cursor value.

CREATE EXTENSION IF NOT EXISTS postgis;

CREATE TABLE app_user (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  avatar_media_id uuid,
  language text NOT NULL DEFAULT 'en',
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'reviewer')),
  xp integer NOT NULL DEFAULT 0,
  invite_code text NOT NULL UNIQUE,
  terms_accepted_at timestamptz(3),
  suspended_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE session (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON session (user_id);

CREATE TABLE sign_in_code (
  email text NOT NULL,
  code_hash text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sign_in_code (email);

CREATE TABLE subscription (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  store text NOT NULL CHECK (store IN ('apple', 'google', 'manual')),
  store_subscription_id text NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (store, store_subscription_id)
);
CREATE INDEX ON subscription (user_id, expires_at);

CREATE TABLE user_block (
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  blocked_user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, blocked_user_id)
);
CREATE INDEX ON user_block (blocked_user_id);

-- The id is random and names the stored files, which makes their URLs unguessable.
CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid REFERENCES app_user ON DELETE SET NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  blurhash text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON media (user_id);

ALTER TABLE app_user ADD FOREIGN KEY (avatar_media_id) REFERENCES media;
CREATE INDEX ON app_user (avatar_media_id) WHERE avatar_media_id IS NOT NULL;

CREATE TABLE idempotency_record (
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  key text NOT NULL,
  operation text NOT NULL,
  result json,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, key)
);
CREATE INDEX ON idempotency_record (created_at);

-- rate-limiter-flexible defines the columns.
CREATE TABLE rate_limit (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- @socket.io/postgres-adapter defines the columns.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
