-- Up Migration

CREATE TABLE place (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  category_id text NOT NULL CHECK (category_id IN (
    'industrial', 'medical', 'military', 'transport', 'religious', 'residential', 'leisure', 'civic', 'other'
  )),
  condition text NOT NULL CHECK (condition IN ('intact', 'decaying', 'ruined', 'demolished')),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  location geography(Point) GENERATED ALWAYS AS (ST_Point(lng, lat, 4326)::geography) STORED,
  -- Set by obfuscate_place_location.
  obfuscated_lat double precision NOT NULL,
  obfuscated_lng double precision NOT NULL,
  country_code text,
  description text NOT NULL,
  description_lang text NOT NULL DEFAULT 'en',
  history text,
  history_lang text,
  year_abandoned integer,
  source_credit text,
  pro_only boolean NOT NULL DEFAULT false,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'approved', 'rejected', 'withdrawn', 'hidden', 'removed')),
  version integer NOT NULL DEFAULT 1,
  submitted_by uuid REFERENCES app_user ON DELETE SET NULL,
  reviewed_by uuid REFERENCES app_user ON DELETE SET NULL,
  reviewed_at timestamptz(3),
  reject_reason text,
  reject_note text,
  -- Set by triggers on rating, photo and comment.
  rating_count integer NOT NULL DEFAULT 0,
  rating_sum integer NOT NULL DEFAULT 0,
  rating_avg numeric(2, 1) GENERATED ALWAYS AS (round(rating_sum::numeric / nullif(rating_count, 0), 1)) STORED,
  photo_count integer NOT NULL DEFAULT 0,
  first_photo_year integer,
  last_photo_year integer,
  cover_media_id uuid,
  comment_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON place USING gist (location);
CREATE INDEX ON place (submitted_by, created_at, id) WHERE submitted_by IS NOT NULL;
CREATE INDEX ON place (reviewed_by) WHERE reviewed_by IS NOT NULL;

-- Web Mercator coordinates from 0 to just under 1, measured from the north-west corner.
CREATE FUNCTION get_mercator_x(lng double precision) RETURNS double precision
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN least((lng + 180) / 360, 1 - 1e-12);

CREATE FUNCTION get_mercator_y(lat double precision) RETURNS double precision
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 0.5 - asinh(tan(radians(greatest(-85.0511, least(85.0511, lat))))) / (2 * pi());

-- A Pro-only place gets one random point in its zoom-13 tile, redrawn only when the tile changes.
-- The point depends on the tile alone, so repeated queries reveal nothing finer.
CREATE FUNCTION obfuscate_place_location() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  tile_count CONSTANT integer := 8192;
  tile_x integer := floor(get_mercator_x(NEW.lng) * tile_count);
  tile_y integer := floor(get_mercator_y(NEW.lat) * tile_count);
BEGIN
  IF NOT NEW.pro_only THEN
    NEW.obfuscated_lat := NEW.lat;
    NEW.obfuscated_lng := NEW.lng;
  ELSIF TG_OP = 'INSERT' OR NOT OLD.pro_only
    OR tile_x <> floor(get_mercator_x(OLD.lng) * tile_count)
    OR tile_y <> floor(get_mercator_y(OLD.lat) * tile_count) THEN
    -- The 2% margin keeps the point inside the tile after rounding.
    NEW.obfuscated_lng := (tile_x + 0.02 + 0.96 * random()) / tile_count * 360 - 180;
    NEW.obfuscated_lat := degrees(atan(sinh(pi() * (1 - 2 * (tile_y + 0.02 + 0.96 * random()) / tile_count))));
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER obfuscate_location BEFORE INSERT OR UPDATE OF lat, lng, pro_only ON place
FOR EACH ROW EXECUTE FUNCTION obfuscate_place_location();

CREATE TABLE condition_record (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  place_id uuid NOT NULL REFERENCES place ON DELETE CASCADE,
  condition text NOT NULL,
  recorded_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON condition_record (place_id);

CREATE TABLE rating (
  place_id uuid NOT NULL REFERENCES place ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (place_id, user_id)
);
CREATE INDEX ON rating (user_id);

CREATE FUNCTION update_place_rating() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE place
  SET rating_count = rating_count + (NEW.stars IS NOT NULL)::integer - (OLD.stars IS NOT NULL)::integer,
      rating_sum = rating_sum + coalesce(NEW.stars, 0) - coalesce(OLD.stars, 0)
  WHERE id = coalesce(NEW.place_id, OLD.place_id);
  RETURN NULL;
END $$;

CREATE TRIGGER update_place AFTER INSERT OR UPDATE OF stars OR DELETE ON rating
FOR EACH ROW EXECUTE FUNCTION update_place_rating();

CREATE TABLE place_mark (
  user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('saved', 'visited')),
  place_id uuid NOT NULL REFERENCES place ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, type, place_id)
);
CREATE INDEX ON place_mark (user_id, type, created_at, place_id);
CREATE INDEX ON place_mark (place_id);
