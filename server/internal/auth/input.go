package auth

import (
	"net/mail"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"maccontrolpad/server/internal/failure"
)

const (
	maxEmailBytes       = 254 // RFC 5321
	maxDeviceNameLength = 64
)

var (
	// net/mail also accepts invisible characters, domain literals and domains without a dot.
	emailPattern = regexp.MustCompile(`^[^\pZ\pC@]+@[\pL\pM\pN-]+(\.[\pL\pM\pN-]+)+$`)
	codePattern  = regexp.MustCompile(`^\d{6}$`)
)

// NormalizeEmail returns the form of an address that identifies its account, or failure.ErrInvalidEmail.
func NormalizeEmail(input string) (string, error) {
	email := norm.NFC.String(strings.ToLower(strings.TrimSpace(input)))
	if len(email) > maxEmailBytes || !emailPattern.MatchString(email) {
		return "", failure.ErrInvalidEmail
	}
	if parsed, err := mail.ParseAddress(email); err != nil || parsed.Address != email {
		return "", failure.ErrInvalidEmail
	}
	return email, nil
}

func normalizeCode(input string) (string, error) {
	groups := strings.FieldsFunc(input, func(r rune) bool { return unicode.IsSpace(r) || r == '-' })
	code := strings.Join(groups, "")
	if !codePattern.MatchString(code) {
		return "", failure.NewInvalidRequest("code must have 6 digits")
	}
	return code, nil
}

// normalizeDeviceName shortens a long name instead of refusing it, because the user did not type it here.
func normalizeDeviceName(input string) string {
	words := strings.FieldsFunc(input, func(r rune) bool { return unicode.IsSpace(r) || unicode.IsControl(r) })
	name := []rune(strings.Join(words, " "))
	return string(name[:min(len(name), maxDeviceNameLength)])
}
