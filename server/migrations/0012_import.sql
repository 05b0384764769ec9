-- Up Migration

-- A hash of the name and position in the imported file. It survives edits and rejection, so a repeated
-- import never brings a place back.
ALTER TABLE place ADD import_key text COLLATE "C";
CREATE UNIQUE INDEX ON place (import_key) WHERE import_key IS NOT NULL;
