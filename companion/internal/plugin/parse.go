package plugin

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"reflect"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const (
	maxManifestSize = 1 << 20
	// rootField stands for the whole manifest in an error.
	rootField = "file"
)

// parseManifest decodes and validates a plugin file. Its errors name the field or line at fault.
func parseManifest(source []byte) (*manifest, error) {
	if len(source) > maxManifestSize {
		return nil, newFieldError(rootField, "is larger than 1 MiB")
	}
	text, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), source)
	if err != nil || !utf8.Valid(text) {
		return nil, newFieldError(rootField, "must be saved as UTF-8")
	}
	parsed := &manifest{}
	err = json.Unmarshal(text, parsed)
	if syntaxError, isSyntaxError := errors.AsType[*json.SyntaxError](err); isSyntaxError {
		lineNumber := 1 + bytes.Count(text[:max(syntaxError.Offset-1, 0)], []byte("\n"))
		return nil, newFieldError(fmt.Sprintf("line %d", lineNumber), "is not valid JSON (%v)", err)
	}
	// encoding/json ignores unknown and repeated fields, and its type errors omit list indexes.
	if err := cmp.Or(checkShape(text, reflect.TypeFor[manifest](), ""), err); err != nil {
		return nil, err
	}
	if err := parsed.validate(); err != nil {
		return nil, err
	}
	return parsed, nil
}

var expectedTypeNames = map[reflect.Kind]string{
	reflect.String:    "a string",
	reflect.Bool:      "true or false",
	reflect.Float64:   "a number",
	reflect.Uint16:    "a whole number up to 65535",
	reflect.Interface: "a string, a number, true or false",
}

// checkShape verifies that the valid JSON in encoded has only the fields and types of expected.
func checkShape(encoded json.RawMessage, expected reflect.Type, field string) error {
	switch {
	case expected == reflect.TypeFor[json.RawMessage]():
		return nil
	case expected.Kind() == reflect.Pointer:
		return checkShape(encoded, expected.Elem(), field)
	case expected.Kind() == reflect.Slice:
		return checkListShape(encoded, expected.Elem(), field)
	case expected.Kind() == reflect.Struct || expected.Kind() == reflect.Map:
		return checkObjectShape(encoded, expected, field)
	case string(encoded) == "null" || json.Unmarshal(encoded, reflect.New(expected).Interface()) != nil:
		return newFieldError(field, "must be %s", expectedTypeNames[expected.Kind()])
	default:
		return nil
	}
}

func checkListShape(encoded json.RawMessage, itemType reflect.Type, field string) error {
	var items []json.RawMessage
	if json.Unmarshal(encoded, &items) != nil {
		return newFieldError(field, "must be a list")
	}
	return checkItems(field, items, len(items), func(itemField string, item json.RawMessage) error {
		return checkShape(item, itemType, itemField)
	})
}

func checkObjectShape(encoded json.RawMessage, expected reflect.Type, field string) error {
	decoder := json.NewDecoder(bytes.NewReader(encoded))
	if token, _ := decoder.Token(); token != json.Delim('{') {
		return newFieldError(cmp.Or(field, rootField), "must be an object")
	}
	isSeen := map[string]bool{}
	for decoder.More() {
		token, err := decoder.Token()
		var member json.RawMessage
		if err := cmp.Or(err, decoder.Decode(&member)); err != nil {
			return err
		}
		name := fmt.Sprint(token)
		memberField := strings.TrimPrefix(fmt.Sprintf("%s.%.64s", field, name), ".")
		memberType := findMemberType(expected, name)
		if memberType == nil {
			return newFieldError(memberField, "is not a known field")
		}
		if isSeen[name] {
			return newFieldError(memberField, "appears twice")
		}
		isSeen[name] = true
		if err := checkShape(member, memberType, memberField); err != nil {
			return err
		}
	}
	return nil
}

// findMemberType returns the type of the JSON member name in a struct or map, or nil.
func findMemberType(container reflect.Type, name string) reflect.Type {
	if container.Kind() == reflect.Map {
		return container.Elem()
	}
	for structField := range container.Fields() {
		if tagName, _, _ := strings.Cut(structField.Tag.Get("json"), ","); tagName == name {
			return structField.Type
		}
	}
	return nil
}
