// Package label compares the names that people type with the names that apps display.
package label

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Normalize returns text in lower case with single spaces, straight quotes, "..." for an ellipsis,
// and no invisible formatting characters.
func Normalize(text string) string {
	text = strings.Map(normalizeCharacter, norm.NFKC.String(text))
	return strings.Join(strings.Fields(text), " ")
}

// IsEqual reports whether two labels are the same after Normalize.
func IsEqual(first, second string) bool {
	return Normalize(first) == Normalize(second)
}

func normalizeCharacter(character rune) rune {
	switch {
	case unicode.Is(unicode.Cf, character):
		return -1
	case character == '‘' || character == '’':
		return '\''
	case character == '“' || character == '”':
		return '"'
	default:
		return unicode.ToLower(character)
	}
}
