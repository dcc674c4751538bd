package places

import (
	"strings"
	"unicode/utf8"
)

// PostgreSQL's prefix queries (:*) are slow for short prefixes, so the index holds those as lexemes of their
// own. The marks cannot collide with words, which hold no punctuation.
const (
	wholeWordMark = "="
	localityMark  = "@"
	// maxNamePrefixLength is in runes. Longer prefixes are rare enough for :*, and would double the import time.
	maxNamePrefixLength = 6
)

// buildLexemes indexes the name "central" as c, ce, … centra and =central, and the locality "oslo" as @o … @oslo.
func buildLexemes(nameWords, localityWords []string) []string {
	var lexemes []string
	for _, word := range nameWords {
		prefixes := listPrefixes(word)
		lexemes = append(lexemes, prefixes[:min(len(prefixes), maxNamePrefixLength)]...)
		lexemes = append(lexemes, wholeWordMark+word)
	}
	for _, word := range localityWords {
		lexemes = append(lexemes, listPrefixes(localityMark + word)[1:]...)
	}
	return lexemes
}

// listPrefixes returns the non-empty prefixes of word, shortest first.
func listPrefixes(word string) []string {
	var prefixes []string
	for offset, r := range word {
		prefixes = append(prefixes, word[:offset+utf8.RuneLen(r)])
	}
	return prefixes
}

// buildNameQuery returns a tsquery in which each word starts a word of the name or locality, and at least one
// starts a word of the name.
func buildNameQuery(words []string) string {
	terms := make([]string, len(words))
	for index, word := range words {
		terms[index] = buildNamePrefixTerm(word)
	}
	if len(words) == 1 {
		return terms[0]
	}
	return buildRelaxedQuery(words, nil) + " & " + joinAlternatives(terms)
}

// buildRelaxedQuery returns a tsquery in which each word starts a word of the name or locality, or has one of
// its corrections there.
func buildRelaxedQuery(words []string, corrections map[string][]string) string {
	groups := make([]string, len(words))
	for index, word := range words {
		terms := []string{buildNamePrefixTerm(word), quoteLexeme(localityMark + word)}
		for _, correction := range corrections[word] {
			terms = append(terms, quoteLexeme(wholeWordMark+correction), quoteLexeme(localityMark+correction))
		}
		groups[index] = joinAlternatives(terms)
	}
	return strings.Join(groups, " & ")
}

func buildNamePrefixTerm(word string) string {
	if utf8.RuneCountInString(word) <= maxNamePrefixLength {
		return quoteLexeme(word)
	}
	return quoteLexeme(wholeWordMark+word) + ":*"
}

// quoteLexeme needs no escaping: splitWords removes quotes and backslashes.
func quoteLexeme(lexeme string) string {
	return "'" + lexeme + "'"
}

func joinAlternatives(terms []string) string {
	return "(" + strings.Join(terms, " | ") + ")"
}
