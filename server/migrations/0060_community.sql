-- Up Migration

CREATE INDEX ON comment (place_id, created_at, id) WHERE parent_id IS NULL;

CREATE FUNCTION update_place_comment_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- NEW is null in a delete, and OLD in an insert.
  UPDATE place
  SET comment_count = comment_count
    + ((NOT NEW.hidden AND NEW.deleted_at IS NULL) IS TRUE)::integer
    - ((NOT OLD.hidden AND OLD.deleted_at IS NULL) IS TRUE)::integer
  WHERE id = coalesce(NEW.place_id, OLD.place_id);
  RETURN NULL;
END $$;

CREATE TRIGGER update_place AFTER INSERT OR UPDATE OF hidden, deleted_at OR DELETE ON comment
FOR EACH ROW EXECUTE FUNCTION update_place_comment_count();

CREATE TABLE translation (
  -- A comment or a place.
  source_id uuid NOT NULL,
  field text NOT NULL CHECK (field IN ('body', 'description', 'history')),
  content_hash text NOT NULL,
  target_lang text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'translated', 'failed')),
  text text CHECK ((text IS NOT NULL) = (status = 'translated')),
  -- Until then, no other request calls the translator for this row.
  lease_expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (source_id, field, content_hash, target_lang)
);

CREATE TABLE feed_item (
  -- The id of the comment, place or photo submission that the item announces.
  id uuid PRIMARY KEY,
  type text NOT NULL CHECK (type IN ('comment', 'question', 'place', 'photos')),
  place_id uuid NOT NULL REFERENCES place ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  -- A copy of place.pro_only, so that a free member's page never scans Pro-only items.
  pro_only boolean NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON feed_item (created_at, id);
CREATE INDEX ON feed_item (type, created_at, id);
CREATE INDEX ON feed_item (created_at, id) WHERE NOT pro_only;
CREATE INDEX ON feed_item (type, created_at, id) WHERE NOT pro_only;
CREATE INDEX ON feed_item (place_id);
CREATE INDEX ON feed_item (user_id);

CREATE FUNCTION update_feed_item_tier() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE feed_item SET pro_only = NEW.pro_only WHERE place_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER update_feed_items AFTER UPDATE OF pro_only ON place
FOR EACH ROW WHEN (OLD.pro_only <> NEW.pro_only) EXECUTE FUNCTION update_feed_item_tier();
