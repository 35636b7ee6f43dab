package plugin

import (
	"encoding/json"
	"net/url"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func addSpecialCharacterSeeds(f *testing.F) {
	for _, value := range []string{`a b+c`, `"}, "admin": true`, `../x?y=1&z#w`, `@other.example`, `{{settings.token}}`, `100% ñ 日本 \`} {
		f.Add(value)
	}
}

func FuzzSettingStaysOneURLComponent(f *testing.F) {
	addSpecialCharacterSeeds(f)
	f.Fuzz(func(t *testing.T, value string) {
		address, err := variables{"settings.note": value}.expandURL("https://api.example/items/{{settings.note}}?q={{settings.note}}")
		if isDotSegment(value) {
			require.Error(t, err)
			return
		}
		require.NoError(t, err)
		require.Equal(t, "api.example", address.Host)
		require.Equal(t, "/items/"+value, address.Path)
		require.Regexp(t, `^/items/[^/]*$`, address.EscapedPath())
		require.Equal(t, url.Values{"q": {value}}, address.Query())
	})
}

func FuzzSettingStaysOneJSONString(f *testing.F) {
	addSpecialCharacterSeeds(f)
	f.Fuzz(func(t *testing.T, value string) {
		if !utf8.ValidString(value) {
			t.Skip("a link message holds only valid UTF-8")
		}
		values := variables{"settings.note": value, "settings.token": secretValue}

		body := values.expandJSON(json.RawMessage(`{"text": "Say \"{{ settings.note }}\""}`))

		require.Equal(t, map[string]any{"text": `Say "` + value + `"`}, decodeJSON[any](t, []byte(body)))
	})
}

func TestLoneValueBecomesAJSONNumber(t *testing.T) {
	body := variables{"value": "42", "settings.note": "7"}.expandJSON(json.RawMessage(`["{{value}}", "{{value}}%", "{{settings.note}}"]`))

	require.JSONEq(t, `[42, "42%", "7"]`, body)
}

func TestDotSegmentInASettingIsRefused(t *testing.T) {
	_, err := variables{"settings.note": ".."}.expandURL("https://api.example/items/{{settings.note}}")

	require.Error(t, err)
}

func TestPathAndQueryAreAppendedToAURLSetting(t *testing.T) {
	address, err := variables{"settings.address": "https://api.example/hook/?key=1"}.expandURL("{{settings.address}}/run?mode=fast")

	require.NoError(t, err)
	require.Equal(t, "https://api.example/hook/run?key=1&mode=fast", address.String())
}

func TestUnencodedTemplateTextKeepsASettingInOneSegment(t *testing.T) {
	address, err := variables{"settings.note": "a/b"}.expandURL("https://api.example/my büro/{{settings.note}}")

	require.NoError(t, err)
	require.Equal(t, "https://api.example/my%20b%C3%BCro/a%2Fb", address.String())
}
