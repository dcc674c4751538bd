// Package places indexes and searches place names.
package places

import (
	"context"
	"net/http"
	"slices"
	"strings"
	"unicode/utf8"

	"gorm.io/gorm"

	"timepoint/server/api"
	"timepoint/server/internal/apierror"
)

const (
	minQueryLength = 2
	maxQueryLength = 100
	maxResults     = 20
	// maxQueryWords bounds the statements of one search. Scoring still checks the further words.
	maxQueryWords = 8
	// minSpecificWords is the word count from which a match is unlikely to be a typo of something else.
	// Corrections multiply with the words, so skipping them then avoids the slowest searches.
	minSpecificWords = 3
)

var errInvalidQuery = apierror.New(http.StatusBadRequest, api.ErrorCodeInvalidQuery, "q must be %d to %d characters of UTF-8, without NUL", minQueryLength, maxQueryLength)

// Service searches the places table.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Search returns the best matches of text first. It widens the search in steps, and stops at a full result.
func (s *Service) Search(ctx context.Context, text string) ([]api.Place, error) {
	length := utf8.RuneCountInString(text)
	if length < minQueryLength || length > maxQueryLength || !isStorable(text) {
		return nil, errInvalidQuery
	}
	words := splitWords(text)
	if len(words) == 0 {
		return []api.Place{}, nil
	}
	repo := repository{db: s.db.WithContext(ctx)}
	q := query{text: strings.Join(words, " "), words: words}
	indexedWords := words[:min(len(words), maxQueryWords)]

	named, err := repo.findByName(q.text)
	if err != nil {
		return nil, err
	}
	prefixed, err := findInTiers(repo, buildNameQuery(indexedWords))
	if err != nil {
		return nil, err
	}
	candidates := slices.Concat(named, prefixed)
	results := rankCandidates(q, candidates)
	if len(results) == maxResults || (len(results) > 0 && len(words) >= minSpecificWords) {
		return results, nil
	}

	if q.corrections, err = findCorrections(repo, indexedWords); err != nil {
		return nil, err
	}
	relaxed, err := findInTiers(repo, buildRelaxedQuery(indexedWords, q.corrections))
	return rankCandidates(q, append(candidates, relaxed...)), err
}

// findInTiers searches each tier in turn, until it has maxResults different places.
func findInTiers(repo repository, tsquery string) ([]candidate, error) {
	var candidates []candidate
	sourceIDs := map[string]bool{}
	for _, tier := range rankTiers {
		found, err := repo.findByLexemes(tier, tsquery)
		if err != nil {
			return nil, err
		}
		candidates = append(candidates, found...)
		for _, c := range found {
			sourceIDs[c.SourceID] = true
		}
		if len(sourceIDs) >= maxResults {
			break
		}
	}
	return candidates, nil
}

// findCorrections maps each of words to the indexed words that are one typo away.
func findCorrections(repo repository, words []string) (map[string][]string, error) {
	corrections := make(map[string][]string, len(words))
	for _, word := range words {
		known, err := repo.findKnownWords(listSingleEdits(word))
		if err != nil {
			return nil, err
		}
		corrections[word] = known
	}
	return corrections, nil
}
