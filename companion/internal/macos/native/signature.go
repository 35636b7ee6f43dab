// Package native calls C and Objective-C on macOS through purego, with no SDK and no cgo.
//
// The Declare functions are the only way to reach a symbol, class or selector. Each returns a typed Go
// function that resolves on first use, and records the declaration for CheckBindings.
package native

import (
	"fmt"
	"reflect"
	"regexp"
	"strings"
)

// encodingsByKind lists the Objective-C type encodings that are passed like each Go kind. BOOL is "c"
// on amd64 and "B" on arm64.
var encodingsByKind = map[reflect.Kind]string{
	reflect.Uintptr: "@#:^*",
	reflect.Pointer: "^*",
	reflect.String:  "*",
	reflect.Bool:    "Bc",
	reflect.Int16:   "sS",
	reflect.Int32:   "iI",
	reflect.Uint32:  "iI",
	reflect.Int:     "qQ",
	reflect.Uint64:  "qQ",
	reflect.Float64: "d",
}

// structSyntax matches everything but the fields in an encoding such as "{CGPoint=dd}".
var structSyntax = regexp.MustCompile(`\{[^=]*=|\}`)

// compareSignature returns an error unless signature is passed as the Objective-C encodings state.
func compareSignature(signature reflect.Type, resultEncoding string, argumentEncodings []string) error {
	if signature.NumIn() != len(argumentEncodings) {
		return fmt.Errorf("declared with %d arguments, expected %d", signature.NumIn(), len(argumentEncodings))
	}
	for index, encoding := range argumentEncodings {
		if !matchesEncoding(signature.In(index), encoding) {
			return fmt.Errorf("argument %d is declared as %v, expected encoding %q", index, signature.In(index), encoding)
		}
	}
	isVoid := trimQualifiers(resultEncoding) == "v"
	if hasResult := signature.NumOut() > 0; hasResult == isVoid || hasResult && !matchesEncoding(signature.Out(0), resultEncoding) {
		return fmt.Errorf("declared as %v, expected result encoding %q", signature, resultEncoding)
	}
	return nil
}

func matchesEncoding(goType reflect.Type, encoding string) bool {
	encoding = trimQualifiers(encoding)
	if goType.Kind() != reflect.Struct {
		return encoding != "" && strings.Contains(encodingsByKind[goType.Kind()], encoding[:1])
	}
	fieldEncodings := structSyntax.ReplaceAllString(encoding, "")
	if len(fieldEncodings) != goType.NumField() {
		return false
	}
	for index, fieldEncoding := range fieldEncodings {
		if !matchesEncoding(goType.Field(index).Type, string(fieldEncoding)) {
			return false
		}
	}
	return true
}

// trimQualifiers removes the prefixes for const, in, inout, out, bycopy, byref and oneway.
func trimQualifiers(encoding string) string {
	return strings.TrimLeft(encoding, "rnNoORV")
}
