package clicktext

import (
	"unicode"
	"unicode/utf16"
)

// WordRange is a word and its range in its line, in UTF-16 units.
type WordRange struct {
	Text           string
	Offset, Length int
}

// SplitWords splits a line for a recognizer that reports whole lines. In a script that is written
// without spaces, each character is a word.
func SplitWords(line string) []WordRange {
	var words []WordRange
	offset, isInWord := 0, false
	for _, character := range line {
		isSpace := unicode.IsSpace(character)
		isUnspaced := unicode.In(character, unicode.Han, unicode.Hiragana, unicode.Katakana)
		if !isSpace {
			if !isInWord || isUnspaced {
				words = append(words, WordRange{Offset: offset})
			}
			word := &words[len(words)-1]
			word.Text += string(character)
			word.Length += utf16.RuneLen(character)
		}
		isInWord = !isSpace && !isUnspaced
		offset += utf16.RuneLen(character)
	}
	return words
}
