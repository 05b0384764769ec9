-- Up Migration

-- Photos that a member adds to an approved place in one go. Each photo has its own decision.
CREATE TABLE photo_submission (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  place_id uuid NOT NULL REFERENCES place ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected', 'withdrawn')),
  reviewed_by uuid REFERENCES app_user ON DELETE SET NULL,
  reviewed_at timestamptz(3),
  reject_reason text,
  reject_note text,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON photo_submission (user_id, created_at, id);
CREATE INDEX ON photo_submission (place_id);
CREATE INDEX ON photo_submission (reviewed_by) WHERE reviewed_by IS NOT NULL;

CREATE TABLE photo (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  place_id uuid NOT NULL REFERENCES place ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  media_id uuid NOT NULL REFERENCES media,
  -- Null for the photos that were submitted with the place.
  photo_submission_id uuid REFERENCES photo_submission ON DELETE CASCADE,
  position integer NOT NULL DEFAULT 0,
  taken_year integer NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected', 'hidden')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  approved_at timestamptz(3),
  CHECK ((status IN ('approved', 'hidden')) = (approved_at IS NOT NULL))
);
CREATE INDEX ON photo (place_id, position);
CREATE INDEX ON photo (user_id, created_at);
CREATE INDEX ON photo (media_id);
CREATE INDEX ON photo (photo_submission_id) WHERE photo_submission_id IS NOT NULL;

-- The cover is the first approved photo; a place that awaits review shows its first submitted one.
CREATE FUNCTION update_place_photo_summary() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Locking in a statement of its own lets the recount see the photos of concurrent transactions.
  PERFORM FROM place WHERE id IN (SELECT place_id FROM changed_photo) ORDER BY id FOR NO KEY UPDATE;
  UPDATE place
  SET (photo_count, first_photo_year, last_photo_year, cover_media_id) = (
    SELECT count(*), min(taken_year), max(taken_year), (array_agg(media_id ORDER BY position, id))[1]
    FROM photo
    WHERE photo.place_id = place.id AND (photo.status = 'approved' OR place.status NOT IN ('approved', 'hidden'))
  )
  WHERE id IN (SELECT place_id FROM changed_photo);
  RETURN NULL;
END $$;

CREATE TRIGGER update_place_after_insert AFTER INSERT ON photo REFERENCING NEW TABLE AS changed_photo
FOR EACH STATEMENT EXECUTE FUNCTION update_place_photo_summary();
CREATE TRIGGER update_place_after_update AFTER UPDATE ON photo REFERENCING NEW TABLE AS changed_photo
FOR EACH STATEMENT EXECUTE FUNCTION update_place_photo_summary();
CREATE TRIGGER update_place_after_delete AFTER DELETE ON photo REFERENCING OLD TABLE AS changed_photo
FOR EACH STATEMENT EXECUTE FUNCTION update_place_photo_summary();
