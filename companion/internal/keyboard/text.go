package keyboard

import (
	"context"
	"strings"
	"unicode/utf16"
)

// maxChunkUnitCount is the number of UTF-16 units that one macOS keyboard event can carry.
const maxChunkUnitCount = 20

var lineBreakNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// TypeText types text exactly, with one Return for each line break. It stops when ctx ends.
func (k *Keyboard) TypeText(ctx context.Context, text string) error {
	text = lineBreakNormalizer.Replace(text)
	for text != "" {
		if err := ctx.Err(); err != nil {
			return err
		}
		chunk := text[:measureChunk(text)]
		if err := k.typeChunk(chunk); err != nil {
			return err
		}
		text = text[len(chunk):]
	}
	return nil
}

// measureChunk returns the byte length of the first chunk of text. A line feed or a tab is a chunk by
// itself, because macOS drops a text event that starts with one.
func measureChunk(text string) int {
	unitCount := 0
	for offset, character := range text {
		if character == '\n' || character == '\t' {
			return max(offset, 1)
		}
		unitCount += utf16.RuneLen(character)
		if unitCount > maxChunkUnitCount {
			return offset
		}
	}
	return len(text)
}

func (k *Keyboard) typeChunk(chunk string) error {
	switch chunk {
	case "\n":
		return k.TapShortcut("return")
	case "\t":
		return k.TapShortcut("tab")
	default:
		k.mutex.Lock()
		defer k.mutex.Unlock()
		return k.driver.PostText(chunk)
	}
}
