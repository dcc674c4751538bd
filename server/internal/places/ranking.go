package places

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"timepoint/server/api"
)

// A score starts from the row's rank, so one point equals a tenfold population.
const (
	exactNameBonus      = 3.0
	allNameWordsBonus   = 2.5
	namePrefixBonus     = 1.0
	partialWordPenalty  = 0.3
	localityWordPenalty = 0.5
	typoPenalty         = 2.5
	localityOnlyPenalty = 4.0
	// maxPartialAlternateScore caps a match that omits words of an alternate name, as "new york" does of Jakarta's
	// "New York Van Java". It is below 2, the lowest rank of a place's own name.
	maxPartialAlternateScore = 1.0

	// duplicateDegrees is about 500 m. OpenStreetMap often has a node and an outline for one place.
	duplicateDegrees = 0.005
)

// query is a normalised search text.
type query struct {
	text        string
	words       []string
	corrections map[string][]string
}

// rankCandidates returns the best matches of q first, each place once.
func rankCandidates(q query, candidates []candidate) []api.Place {
	type match struct {
		*candidate
		score float64
	}
	var matches []match
	for index := range candidates {
		if score, isMatch := q.scoreCandidate(candidates[index]); isMatch {
			matches = append(matches, match{&candidates[index], score})
		}
	}
	slices.SortFunc(matches, func(a, b match) int {
		return cmp.Or(
			cmp.Compare(b.score, a.score), cmp.Compare(b.Rank, a.Rank),
			cmp.Compare(len(a.Name), len(b.Name)), cmp.Compare(a.SourceID, b.SourceID),
		)
	})

	results := []api.Place{}
	for _, m := range matches {
		if len(results) < maxResults && !slices.ContainsFunc(results, m.isSamePlace) {
			results = append(results, api.Place{Name: m.Name, Lat: m.Lat, Lng: m.Lng, Locality: m.Locality})
		}
	}
	return results
}

func (c candidate) isSamePlace(place api.Place) bool {
	return c.Name == place.Name && c.Locality == place.Locality &&
		math.Abs(c.Lat-place.Lat) < duplicateDegrees && math.Abs(c.Lng-place.Lng) < duplicateDegrees
}

func (c candidate) isAlternateName() bool {
	return c.SearchName != NormalizeName(c.Name)
}

// scoreCandidate returns false unless every word of q matches c's name or locality.
func (q query) scoreCandidate(c candidate) (score float64, isMatch bool) {
	if c.SearchName == q.text {
		return c.Rank + exactNameBonus, true
	}
	nameWords, localityWords := strings.Fields(c.NameWords), strings.Fields(c.LocalityWords)
	score = c.Rank
	var wholeNameWords []string
	isLocalityOnly := true
	for _, word := range q.words {
		isCompletion := func(other string) bool { return strings.HasPrefix(other, word) }
		isCorrection := func(other string) bool { return slices.Contains(q.corrections[word], other) }
		switch correctionIndex := slices.IndexFunc(nameWords, isCorrection); {
		case slices.Contains(nameWords, word):
			wholeNameWords, isLocalityOnly = append(wholeNameWords, word), false
		case slices.ContainsFunc(nameWords, isCompletion):
			score, isLocalityOnly = score-partialWordPenalty, false
		case slices.ContainsFunc(localityWords, isCompletion):
			score -= localityWordPenalty
		case correctionIndex >= 0:
			wholeNameWords, isLocalityOnly = append(wholeNameWords, nameWords[correctionIndex]), false
			score -= typoPenalty
		case slices.ContainsFunc(localityWords, isCorrection):
			score -= localityWordPenalty + typoPenalty
		default:
			return 0, false
		}
	}

	searchWords := strings.Fields(c.SearchName)
	isIncomplete := func(word string) bool { return !slices.Contains(wholeNameWords, word) }
	isOmitted := func(word string) bool { return isIncomplete(word) && !q.hasPrefixOf(word) }
	switch {
	case isLocalityOnly:
		score -= localityOnlyPenalty
	case !slices.ContainsFunc(searchWords, isIncomplete):
		score += allNameWordsBonus
	case strings.HasPrefix(c.SearchName, q.text):
		score += namePrefixBonus
	}
	if score > maxPartialAlternateScore && slices.ContainsFunc(searchWords, isOmitted) && c.isAlternateName() {
		score = maxPartialAlternateScore
	}
	return score, true
}

// hasPrefixOf reports whether a word of q is a prefix of nameWord.
func (q query) hasPrefixOf(nameWord string) bool {
	return slices.ContainsFunc(q.words, func(word string) bool { return strings.HasPrefix(nameWord, word) })
}
