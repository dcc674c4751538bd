-- +goose Up
-- One row for each name or alternate name of a place. The importer normalises the search columns.
CREATE TABLE places (
    source_id      text COLLATE "C" NOT NULL,
    name           text NOT NULL,
    locality       text NOT NULL,
    lat            double precision NOT NULL,
    lng            double precision NOT NULL,
    rank           double precision NOT NULL,
    search_name    text COLLATE "C" NOT NULL,
    name_words     text NOT NULL,
    locality_words text NOT NULL,
    lexemes        tsvector NOT NULL
);
CREATE INDEX places_source_id ON places (source_id);
CREATE INDEX places_search_name ON places (search_name, rank DESC);

-- The predicates equal rankTiers in internal/places/repository.go.
CREATE INDEX places_high_rank ON places USING gin (lexemes) WHERE rank >= 5;
CREATE INDEX places_medium_rank ON places USING gin (lexemes) WHERE rank >= 4 AND rank < 5;
CREATE INDEX places_low_rank ON places USING gin (lexemes) WHERE rank < 4;

-- The vocabulary for typo correction.
CREATE TABLE place_words (
    word text COLLATE "C" PRIMARY KEY
);

-- +goose Down
DROP TABLE place_words, places;
