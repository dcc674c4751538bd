package places

import (
	"unicode"

	"gorm.io/gorm"

	"timepoint/server/internal/database"
)

const (
	// maxScannedRows caps the matches that one statement reads before sorting by rank.
	maxScannedRows = 500
	// maxCandidates caps the rows that one statement returns. A place may take several, one for each name.
	maxCandidates = 80

	candidateColumns = "source_id, name, locality, lat, lng, rank, search_name, name_words, locality_words"
)

// rankTier is one of the partial GIN indexes.
type rankTier struct {
	// predicate is literal SQL, so that a prepared statement's generic plan can use the index.
	predicate string
	// scanLimit is the LIMIT for matches before sorting.
	scanLimit int
}

// rankTiers lists the most prominent places first. The first tier is small enough to sort nearly whole.
var rankTiers = []rankTier{
	{"rank >= 5", 10 * maxScannedRows},
	{"rank >= 4 AND rank < 5", maxScannedRows},
	{"rank < 4", maxScannedRows},
}

// candidate is a row of the places table.
type candidate struct {
	SourceID      string
	Name          string
	Locality      string
	Lat, Lng      float64
	Rank          float64
	SearchName    string
	NameWords     string
	LocalityWords string
}

type repository struct {
	db *gorm.DB
}

// findByName returns the first rows whose whole name starts with text: exact names first, by rank.
func (r repository) findByName(text string) ([]candidate, error) {
	var candidates []candidate
	err := r.db.Raw(`
		SELECT `+candidateColumns+` FROM places WHERE search_name >= ? AND search_name < ?
		ORDER BY search_name, rank DESC LIMIT ?`, text, text+string(unicode.MaxRune), maxCandidates).Scan(&candidates).Error
	return candidates, err
}

// findByLexemes returns the highest-ranked rows of tier that match tsquery.
func (r repository) findByLexemes(tier rankTier, tsquery string) ([]candidate, error) {
	var candidates []candidate
	// MATERIALIZED hides the LIMIT from the planner, and the subquery hides tsquery. Given either, it expects
	// frequent words to match early in a table scan, which takes seconds when they rarely occur together.
	err := r.db.Raw(`
		WITH matches AS MATERIALIZED (
			SELECT `+candidateColumns+` FROM places WHERE `+tier.predicate+` AND lexemes @@ (SELECT ?::tsquery)
		)
		SELECT * FROM (SELECT * FROM matches LIMIT ?) AS scanned ORDER BY rank DESC LIMIT ?`,
		tsquery, tier.scanLimit, maxCandidates).Scan(&candidates).Error
	return candidates, err
}

// findKnownWords returns those of words that are in the vocabulary.
func (r repository) findKnownWords(words []string) ([]string, error) {
	if len(words) == 0 {
		return nil, nil
	}
	var known []string
	err := r.db.Raw("SELECT word FROM place_words WHERE word = ANY (?::text[])", database.NewArray(words)).Scan(&known).Error
	return known, err
}
