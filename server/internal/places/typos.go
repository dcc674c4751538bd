package places

import (
	"slices"
	"strings"
	"unicode/utf8"
)

// A typo is tolerated in words of these lengths, in runes.
const (
	minCorrectableLength = 4
	maxCorrectableLength = 30
)

// alphabets hold the normalised letters that an insertion or substitution tries.
var alphabets = []string{
	"abcdefghijklmnopqrstuvwxyz",
	"абвгдежзиклмнопрстуфхцчшщъыьэюяєіјљњћђџґ",
	"αβγδεζηθικλμνξοπρστυφχψω",
	"ابتثجحخدذرزسشصضطظعغفقكلمنهويةىءپچژکگی",
	"אבגדהוזחטיךכלםמןנסעףפץצקרשת",
}

func isCorrectable(word string) bool {
	length := utf8.RuneCountInString(word)
	return length >= minCorrectableLength && length <= maxCorrectableLength
}

// listSingleEdits returns the correctable words that are one deletion, transposition, substitution or
// insertion away from word. In a script outside alphabets, it lists only the first two.
func listSingleEdits(word string) []string {
	runes := []rune(word)
	if len(runes) > maxCorrectableLength+1 {
		return nil
	}
	var letters []string
	for _, alphabet := range alphabets {
		if strings.ContainsAny(word, alphabet) {
			letters = strings.Split(alphabet, "")
			break
		}
	}
	var edits []string
	for index := range len(runes) + 1 {
		head, tail := string(runes[:index]), runes[index:]
		for _, letter := range letters {
			edits = append(edits, head+letter+string(tail))
		}
		if len(tail) >= 1 {
			rest := string(tail[1:])
			edits = append(edits, head+rest)
			for _, letter := range letters {
				edits = append(edits, head+letter+rest)
			}
		}
		if len(tail) >= 2 {
			edits = append(edits, head+string(tail[1])+string(tail[0])+string(tail[2:]))
		}
	}
	edits = slices.DeleteFunc(edits, func(edit string) bool { return edit == word || !isCorrectable(edit) })
	slices.Sort(edits)
	return slices.Compact(edits)
}
