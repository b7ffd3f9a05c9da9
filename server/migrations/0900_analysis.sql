-- Up Migration

-- Such an image is never sent to the image analyzer.
ALTER TABLE instances ADD COLUMN may_show_identifiers boolean NOT NULL DEFAULT true;
