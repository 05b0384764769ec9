-- Up Migration

-- When the cleanup job next checks whether anything references the row. Null after it found a reference.
ALTER TABLE media ADD expires_at timestamptz(3) DEFAULT now() + interval '7 days';
CREATE INDEX ON media (expires_at) WHERE expires_at IS NOT NULL;

-- The trigger argument names the column that referenced the media.
CREATE FUNCTION expire_released_media() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE media SET expires_at = now() WHERE id = (to_jsonb(OLD) ->> TG_ARGV[0])::uuid;
  RETURN NULL;
END $$;

CREATE TRIGGER expire_media AFTER DELETE OR UPDATE OF media_id ON photo
FOR EACH ROW EXECUTE FUNCTION expire_released_media('media_id');

CREATE TRIGGER expire_media AFTER DELETE OR UPDATE OF avatar_media_id ON app_user
FOR EACH ROW EXECUTE FUNCTION expire_released_media('avatar_media_id');
