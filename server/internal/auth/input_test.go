package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/server/internal/failure"
)

func TestNormalizeEmailAcceptsAddressesAsPeopleTypeThem(t *testing.T) {
	for input, expected := range map[string]string{
		" Ana@Example.com ":              "ana@example.com",
		"\u00a0ana@example.com\n":        "ana@example.com",
		"O'Neil+deck@mail.example.co.uk": "o'neil+deck@mail.example.co.uk",
		"JOSE\u0301@bücher.example":      "josé@bücher.example",
	} {
		actual, err := NormalizeEmail(input)

		require.NoError(t, err, input)
		require.Equal(t, expected, actual)
	}
}

func TestNormalizeEmailRefusesAnythingButOneAddress(t *testing.T) {
	for _, input := range []string{
		"", "ana", "ana@", "@example.com", "ana@example", "ana@example..com", "ana@example,com", "a na@example.com",
		"ana\u200b@example.com", "Ana <ana@example.com>", "ana@example.com, ben@example.com", "ben,ana@example.com",
		"ana@example.com\r\nBcc: ben@example.com", strings.Repeat("a", 243) + "@example.com",
	} {
		_, err := NormalizeEmail(input)

		require.ErrorIs(t, err, failure.ErrInvalidEmail, input)
	}
}

func FuzzNormalizeEmailIsIdempotent(f *testing.F) {
	for _, seed := range []string{" Ana@Example.com ", "İ@example.com", "E\u0301@É.example", `"a"@example.com`} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		expected, err := NormalizeEmail(input)
		if err != nil {
			require.ErrorIs(t, err, failure.ErrInvalidEmail)
			return
		}

		actual, err := NormalizeEmail(expected)

		require.NoError(t, err)
		require.Equal(t, expected, actual)
	})
}

func TestNormalizeCodeIgnoresSpacesAndHyphens(t *testing.T) {
	for _, input := range []string{"012345", " 012 345\n", "012-345"} {
		actual, err := normalizeCode(input)

		require.NoError(t, err)
		require.Equal(t, "012345", actual)
	}
}

func TestNormalizeCodeRequiresSixDigits(t *testing.T) {
	for _, input := range []string{"", "12345", "1234567", "12345a"} {
		_, err := normalizeCode(input)

		require.Error(t, err, input)
	}
}

func TestNormalizeDeviceNameRemovesControlCharacters(t *testing.T) {
	require.Equal(t, "Ana's iPad", normalizeDeviceName(" Ana's\x00\n iPad "))
}

func TestNormalizeDeviceNameShortensByCharacters(t *testing.T) {
	require.Equal(t, strings.Repeat("é", 64), normalizeDeviceName(strings.Repeat("é", 100)))
}
