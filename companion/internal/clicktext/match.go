package clicktext

import (
	"slices"
	"strings"
	"unicode"

	"maccontrolpad/companion/internal/label"
	"maccontrolpad/companion/internal/protocol"
)

type match struct {
	point Point
	// isWholePhrase is true for the button "Save", and false for "Save" in "Don't Save".
	isWholePhrase bool
}

// locateText returns the point to click. It prefers matches in frontWindow, then whole phrases, and
// returns CodeAmbiguous if more than one match remains.
func locateText(lines []Line, text string, frontWindow Rect) (Point, error) {
	terms := splitTerms(text)
	var matches []match
	for _, line := range lines {
		for _, phrase := range splitPhrases(line) {
			matches = append(matches, findMatches(normalizeWords(phrase), terms)...)
		}
	}
	matches = preferMatches(matches, func(m match) bool { return frontWindow.containsPoint(m.point) })
	matches = preferMatches(matches, func(m match) bool { return m.isWholePhrase })
	switch len(matches) {
	case 0:
		return Point{}, protocol.Errorf(protocol.CodeNotFound, "%s", text)
	case 1:
		return matches[0].point, nil
	default:
		return Point{}, protocol.Errorf(protocol.CodeAmbiguous, "%s", text)
	}
}

// preferMatches returns the preferred matches, or all matches if none is preferred.
func preferMatches(matches []match, isPreferred func(match) bool) []match {
	if !slices.ContainsFunc(matches, isPreferred) {
		return matches
	}
	return slices.DeleteFunc(matches, func(m match) bool { return !isPreferred(m) })
}

func findMatches(phrase Line, terms []string) []match {
	var matches []match
	for start := 0; start+len(terms) <= len(phrase); start++ {
		words := phrase[start : start+len(terms)]
		if slices.EqualFunc(words, terms, func(word Word, term string) bool { return word.Text == term }) {
			first, last := words[0].Bounds.calculateCenter(), words[len(words)-1].Bounds.calculateCenter()
			midpoint := Point{X: (first.X + last.X) / 2, Y: (first.Y + last.Y) / 2}
			matches = append(matches, match{point: midpoint, isWholePhrase: len(words) == len(phrase)})
		}
	}
	return matches
}

// splitPhrases splits line at each gap that is wider than the text is high, because a recognizer
// reports a row of buttons as one line.
func splitPhrases(line Line) []Line {
	var phrases []Line
	start := 0
	for index := 1; index < len(line); index++ {
		previous, current := line[index-1].Bounds, line[index].Bounds
		if measureHorizontalGap(previous, current) > max(previous.Height, current.Height) {
			phrases = append(phrases, line[start:index])
			start = index
		}
	}
	return append(phrases, line[start:])
}

// normalizeWords returns one word for each term of phrase.
func normalizeWords(phrase Line) Line {
	var words Line
	for _, word := range phrase {
		for _, term := range splitTerms(word.Text) {
			words = append(words, Word{Text: term, Bounds: word.Bounds})
		}
	}
	return words
}

// splitTerms returns the words of text in lower case, without the punctuation around them.
func splitTerms(text string) []string {
	var terms []string
	for _, word := range SplitWords(label.Normalize(text)) {
		if term := strings.TrimFunc(word.Text, unicode.IsPunct); term != "" {
			terms = append(terms, term)
		}
	}
	return terms
}
