-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Folds case, accents and compatibility forms, for stored text and search terms
-- alike. The ICU collation makes lower() independent of the database's locale.
CREATE FUNCTION fold_search_text(source text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN translate(
  lower(unaccent('unaccent'::regdictionary,
    -- unaccent keeps Hebrew points, Arabic vowel and hamza marks, and the tatweel.
    regexp_replace(normalize(source, NFKD), '[\u05b0-\u05bd\u05c1\u05c2\u05c7\u0640\u064b-\u065f\u0670]', '', 'g')
  ) COLLATE "und-x-icu"),
  -- Final sigma becomes sigma. Zero-width characters and direction marks are removed.
  U&'\03C2\00AD\200B\200C\200D\200E\200F\202A\202C\FEFF', U&'\03C3'
) COLLATE "default";

CREATE FUNCTION escape_like_pattern(source text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(source, '[\\%_]', '\\\&', 'g');

-- The folded words of query, longest first, without the full stop of an initial or title.
CREATE FUNCTION split_search_terms(query text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
  RETURN ARRAY(
    SELECT term FROM regexp_split_to_table(public.fold_search_text(query),
      '(?<=[^\s.\d])\.([\s,]+|$)|[\s,^·]+') AS term
    WHERE term <> '' ORDER BY char_length(term) DESC, term);
END
$$;

-- One LIKE pattern per word of query.
CREATE FUNCTION build_search_patterns(query text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(SELECT '%' || escape_like_pattern(term) || '%' FROM unnest(split_search_terms(query)) AS term);

-- A LIKE pattern for a part of a record's number, or NULL if query has no trigram.
CREATE FUNCTION build_number_pattern(query text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN fold_search_text(query) ~ '[a-z0-9]{3}'
  THEN '%' || escape_like_pattern(fold_search_text(query)) || '%' END;
