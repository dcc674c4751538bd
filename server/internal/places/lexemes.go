package places

import (
	"slices"
	"strings"
)

// The index holds every prefix of every word as its own lexeme, since PostgreSQL's prefix queries (:*) are
// slow for short prefixes. Marks cannot collide with words, which hold no punctuation.
const (
	localityPrefixMark = "@"
	wholeWordMark      = "="
	// maxPrefixLength is in runes. A longer query word is looked up by this prefix, then checked when scoring.
	maxPrefixLength = 12
)

func buildLexemes(nameWords, localityWords []string) []string {
	var lexemes []string
	for _, word := range nameWords {
		lexemes = appendPrefixes(lexemes, "", word)
	}
	for _, word := range localityWords {
		lexemes = appendPrefixes(lexemes, localityPrefixMark, word)
	}
	for _, word := range slices.Concat(nameWords, localityWords) {
		if isCorrectable(word) {
			lexemes = append(lexemes, wholeWordMark+word)
		}
	}
	return lexemes
}

func appendPrefixes(lexemes []string, mark, word string) []string {
	word = truncatePrefix(word)
	for offset := range word {
		if offset > 0 {
			lexemes = append(lexemes, mark+word[:offset])
		}
	}
	return append(lexemes, mark+word)
}

func truncatePrefix(word string) string {
	runes := []rune(word)
	return string(runes[:min(len(runes), maxPrefixLength)])
}

// buildNameQuery returns a tsquery in which each word starts a word of the name or locality, and at least one
// starts a word of the name.
func buildNameQuery(words []string) string {
	prefixes := make([]string, len(words))
	for index, word := range words {
		prefixes[index] = truncatePrefix(word)
	}
	if len(words) == 1 {
		return joinAlternatives(prefixes)
	}
	return buildRelaxedQuery(words, nil) + " & " + joinAlternatives(prefixes)
}

// buildRelaxedQuery returns a tsquery in which each word starts a word of the name or locality, or has one of
// its corrections there.
func buildRelaxedQuery(words []string, corrections map[string][]string) string {
	terms := make([]string, len(words))
	for index, word := range words {
		prefix := truncatePrefix(word)
		lexemes := []string{prefix, localityPrefixMark + prefix}
		for _, correction := range corrections[word] {
			lexemes = append(lexemes, wholeWordMark+correction)
		}
		terms[index] = joinAlternatives(lexemes)
	}
	return strings.Join(terms, " & ")
}

// joinAlternatives needs no escaping: splitWords removes quotes and backslashes.
func joinAlternatives(lexemes []string) string {
	return "('" + strings.Join(lexemes, "' | '") + "')"
}
