package places

import (
	"context"
	"errors"
	"fmt"
	"iter"
	"math"
	"strings"
	"unicode/utf8"

	"github.com/jackc/pgx/v5"

	"timepoint/server/internal/database"
)

const (
	alternateNamePenalty = 2.5
	// maxNameBytes keeps index entries within PostgreSQL's limits. It applies after normalisation.
	maxNameBytes = 400
)

// Entry is a place to import.
type Entry struct {
	// SourceID identifies the place across imports.
	SourceID       string
	Name           string
	AlternateNames []string
	Locality       string
	// LocalityAlias is searchable like Locality, but not shown.
	LocalityAlias string
	Lat, Lng      float64
	// Rank is the prominence, on the scale of log10 of a population.
	Rank float64
}

// Source yields entries. An error ends it.
type Source = iter.Seq2[Entry, error]

// NewSource returns a Source of entries.
func NewSource(entries ...Entry) Source {
	return func(yield func(Entry, error) bool) {
		for _, entry := range entries {
			if !yield(entry, nil) {
				return
			}
		}
	}
}

const createStagingTable = `
	CREATE TEMPORARY TABLE staged_places (LIKE places) ON COMMIT DROP;
	ALTER TABLE staged_places ALTER COLUMN lexemes TYPE text`

// The lock serialises imports and allows searches.
const replaceStagedPlaces = `
	SET LOCAL gin_pending_list_limit = '32MB';
	SET LOCAL work_mem = '64MB';
	ANALYZE staged_places (source_id);
	LOCK TABLE places IN SHARE ROW EXCLUSIVE MODE;
	DELETE FROM places WHERE source_id IN (SELECT source_id FROM staged_places);
	INSERT INTO places (` + candidateColumns + `, lexemes)
		SELECT ` + candidateColumns + `, array_to_tsvector(string_to_array(lexemes, ' ')) FROM staged_places
		ORDER BY search_name`

const addStagedWords = `
	INSERT INTO place_words
	SELECT DISTINCT word COLLATE "C"
	FROM (SELECT name_words FROM staged_places UNION SELECT locality_words FROM staged_places) AS texts (words),
		unnest(string_to_array(words, ' ')) AS word
	ORDER BY 1
	ON CONFLICT DO NOTHING`

// Import stores the entries of source in one transaction, replacing earlier ones with the same SourceID.
// It returns the number of places stored.
func Import(ctx context.Context, db *database.Database, source Source) (placeCount int, err error) {
	conn, err := db.Connect(ctx)
	if err != nil {
		return 0, err
	}
	defer conn.Close(ctx)

	err = pgx.BeginFunc(ctx, conn, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, createStagingTable); err != nil {
			return err
		}
		if placeCount, err = stageEntries(ctx, tx, source); err != nil {
			return err
		}
		if placeCount == 0 {
			return errors.New("the source holds no named places")
		}
		_, err := tx.Exec(ctx, replaceStagedPlaces+";"+addStagedWords)
		return err
	})
	if err != nil {
		return 0, err
	}
	// VACUUM also merges the GIN indexes' pending lists, which every search would otherwise scan.
	if _, err := conn.Exec(ctx, "VACUUM (ANALYZE) places, place_words"); err != nil {
		return placeCount, fmt.Errorf("vacuum: %w", err)
	}
	return placeCount, nil
}

func stageEntries(ctx context.Context, tx pgx.Tx, source Source) (placeCount int, err error) {
	nextEntry, stop := iter.Pull2(source)
	defer stop()
	var pendingRows [][]any
	var sourceErr error
	nextRow := func() ([]any, error) {
		for len(pendingRows) == 0 {
			entry, err, ok := nextEntry()
			if sourceErr = err; !ok || err != nil {
				return nil, err
			}
			if pendingRows = buildRows(entry); len(pendingRows) > 0 {
				placeCount++
			}
		}
		row := pendingRows[0]
		pendingRows = pendingRows[1:]
		return row, nil
	}
	columns := append(strings.Split(candidateColumns, ", "), "lexemes")
	_, err = tx.CopyFrom(ctx, pgx.Identifier{"staged_places"}, columns, pgx.CopyFromFunc(nextRow))
	if sourceErr != nil {
		return 0, sourceErr
	}
	return placeCount, err
}

// buildRows returns one row for each distinct name of entry, or none if the entry is unusable.
func buildRows(entry Entry) [][]any {
	hasCoordinates := math.Abs(entry.Lat) <= 90 && math.Abs(entry.Lng) <= 180
	localityWords := listSearchableWords(entry.Locality + " " + entry.LocalityAlias)
	localityText := strings.Join(localityWords, " ")
	if !hasCoordinates || entry.Name == "" || !isStorable(entry.Name) || !isStorable(entry.Locality) || len(localityText) > maxNameBytes {
		return nil
	}
	var rows [][]any
	isAdded := map[string]bool{}
	for index, name := range append([]string{entry.Name}, entry.AlternateNames...) {
		searchName := NormalizeName(name)
		if searchName == "" || len(searchName) > maxNameBytes || isAdded[searchName] {
			continue
		}
		isAdded[searchName] = true
		rank := entry.Rank
		if index > 0 {
			rank -= alternateNamePenalty
		}
		nameWords := listSearchableWords(name)
		rows = append(rows, []any{
			entry.SourceID, entry.Name, entry.Locality, entry.Lat, entry.Lng, rank, searchName,
			strings.Join(nameWords, " "), localityText, strings.Join(buildLexemes(nameWords, localityWords), " "),
		})
	}
	return rows
}

func isStorable(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}
