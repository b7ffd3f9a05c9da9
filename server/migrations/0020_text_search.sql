-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Folds case, accents and compatibility forms, for stored text and search terms
-- alike. The ICU collation makes lower() independent of the database's locale.
CREATE FUNCTION fold_search_text(source text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(
  unaccent('unaccent'::regdictionary, normalize(source, NFKD)) COLLATE "und-x-icu"
) COLLATE "default";

-- One LIKE pattern per word of query, with the wildcards escaped.
CREATE FUNCTION build_search_patterns(query text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(
  SELECT '%' || regexp_replace(term, '[\\%_]', '\\\&', 'g') || '%'
  FROM regexp_split_to_table(fold_search_text(query), '[\s,^]+') AS term
  WHERE term <> ''
);
