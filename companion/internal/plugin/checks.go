package plugin

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

var identifierPattern = regexp.MustCompile(`^[A-Za-z][\w-]{0,63}$`)

// checkCondition returns a field error unless isValid.
func checkCondition(isValid bool, field, format string, arguments ...any) error {
	if isValid {
		return nil
	}
	return newFieldError(field, format, arguments...)
}

func checkIdentifier(field, value string) error {
	return checkCondition(identifierPattern.MatchString(value), field, "must be a letter, then up to 63 letters, digits, - or _")
}

// checkOptionalText refuses the characters that would break a line or reorder the text around it.
func checkOptionalText(field, value string, maxLength int) error {
	if utf8.RuneCountInString(value) > maxLength {
		return newFieldError(field, "must have at most %d characters", maxLength)
	}
	hasControlCharacter := strings.ContainsFunc(value, unicode.IsControl) || strings.ContainsAny(value, "\u202d\u202e")
	return checkCondition(!hasControlCharacter, field, "must be one line without control characters")
}

func checkRequiredText(field, value string, maxLength int) error {
	if strings.TrimSpace(value) == "" {
		return newFieldError(field, "is required")
	}
	return checkOptionalText(field, value, maxLength)
}

func checkChoice[T ~string](field string, value T, choices ...T) error {
	return checkCondition(slices.Contains(choices, value), field, "must be one of %q, received %.40q", choices, value)
}

// checkItems applies checkItem to each item of a list that may have up to maxCount.
func checkItems[T any](field string, items []T, maxCount int, checkItem func(itemField string, item T) error) error {
	if len(items) > maxCount {
		return newFieldError(field, "must have at most %d items, received %d", maxCount, len(items))
	}
	for index, item := range items {
		if err := checkItem(fmt.Sprintf("%s[%d]", field, index), item); err != nil {
			return err
		}
	}
	return nil
}

func checkUnique[T any](field string, items []T, getKey func(T) string) error {
	isSeen := map[string]bool{}
	return checkItems(field, items, len(items), func(itemField string, item T) error {
		key := getKey(item)
		wasSeen := isSeen[key]
		isSeen[key] = true
		return checkCondition(!wasSeen, itemField, "repeats %.80q", key)
	})
}
