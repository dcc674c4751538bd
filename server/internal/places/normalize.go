package places

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// apostrophes includes the ʻokina and the marks that transliterations use for Arabic.
const apostrophes = "'`‘’ʹʻʼʾʿ"

// letterFolder maps the letters that have no Unicode decomposition.
var letterFolder = strings.NewReplacer(
	"ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ð", "d",
	"þ", "th", "ħ", "h", "ı", "i", "ə", "a", "ς", "σ",
)

// accents are the combining marks of Latin, Greek, Cyrillic, Hebrew and Arabic. In Thai, Japanese and Indic
// scripts a mark distinguishes words, so those stay.
var accents = &unicode.RangeTable{R16: []unicode.Range16{
	{Lo: 0x0300, Hi: 0x06ff, Stride: 1},
	{Lo: 0x1ab0, Hi: 0x1aff, Stride: 1},
	{Lo: 0x1dc0, Hi: 0x1dff, Stride: 1},
	{Lo: 0xfe00, Hi: 0xfe2f, Stride: 1},
}}

// splitWords returns the words of text without case, accents or punctuation. An apostrophe joins its
// neighbours: "St. John's" gives "st", "johns".
func splitWords(text string) []string {
	folded := strings.Map(func(r rune) rune {
		switch {
		case strings.ContainsRune(apostrophes, r), unicode.IsMark(r) && unicode.Is(accents, r), unicode.Is(unicode.Cf, r):
			return -1
		case unicode.IsLetter(r), unicode.IsNumber(r), unicode.IsMark(r):
			return unicode.ToLower(r)
		default:
			return ' '
		}
	}, norm.NFKD.String(text))
	return strings.Fields(letterFolder.Replace(folded))
}

// listSearchableWords returns the distinct words by which text is found. These include the parts around an
// apostrophe, so that "eglise" finds "Rue de l'Église".
func listSearchableWords(text string) []string {
	words := splitWords(text)
	if strings.ContainsAny(text, apostrophes) {
		parts := strings.FieldsFunc(text, func(r rune) bool { return strings.ContainsRune(apostrophes, r) })
		words = append(words, splitWords(strings.Join(parts, " "))...)
	}
	slices.Sort(words)
	return slices.Compact(words)
}

// NormalizeName returns the form in which whole names are compared.
func NormalizeName(name string) string {
	return strings.Join(splitWords(name), " ")
}
