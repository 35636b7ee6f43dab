package plugin

import (
	"encoding/json"
	"io/fs"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"maccontrolpad/companion/internal/protocol"
)

func TestManifestParsesHoweverAnEditorSavedIt(t *testing.T) {
	original := strings.Replace(saveManifest, "Sample", "Lámpara", 1)
	expected, err := parseManifest([]byte(original))
	require.NoError(t, err)
	utf16Text, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(original)
	require.NoError(t, err)

	for name, source := range map[string]string{
		"UTF-8 BOM": "\ufeff" + original,
		"CRLF":      strings.ReplaceAll(original, "\n", "\r\n"),
		"UTF-16":    utf16Text,
	} {
		actual, err := parseManifest([]byte(source))
		require.NoError(t, err, name)
		require.Equal(t, expected, actual, name)
	}
}

func TestInvalidManifestNamesTheFieldAtFault(t *testing.T) {
	replaceText := func(old, replacement string) string { return strings.Replace(saveManifest, old, replacement, 1) }
	withRequest := func(members string) string {
		return buildManifest(networkPermission, `"steps": [{"http": {`+members+`}}]`)
	}
	withText := func(text string) string { return buildManifest(textPermission, `"steps": [{"text": "`+text+`"}]`) }
	withControl := func(members string) string {
		return replaceText(`"actions"`, `"controls": [{"label": "Run", `+members+`}], "actions"`)
	}

	for expectedPrefix, source := range map[string]string{
		"line 1: is not valid JSON":                      "",
		"line 2: is not valid JSON":                      replaceText(`"sample",`, `"sample"`),
		"file: must be an object":                        "[]",
		"file: must be saved as UTF-8":                   replaceText("Sample", "L\xe1mpara"),
		"id: must be":                                    replaceText(`"sample"`, `"../sample"`),
		"name: is required":                              replaceText("Sample", " "),
		"name: appears twice":                            replaceText(`"version"`, `"name"`),
		"version: must be a string":                      replaceText(`"1.0.0"`, "1"),
		"permisions: is not a known field":               replaceText("permissions", "permisions"),
		"permissions[0].reason: is required":             replaceText("Saves.", ""),
		"permissions[0].kind: must be one of":            replaceText(`"kind": "shortcut"`, `"kind": "shell"`),
		"permissions[0]: must have either host":          replaceText(`"kind": "shortcut"`, `"kind": "network"`),
		"permissions[0].host: must be":                   replaceText(`"kind": "shortcut"`, `"kind": "network", "host": "*.example"`),
		"permissions[0].hostSetting: must be":            replaceText(`"kind": "shortcut"`, `"kind": "network", "hostSetting": "note"`),
		"permissions[1]: repeats":                        buildManifest(shortcutPermission+","+shortcutPermission, saveSteps),
		"settings[1].default: is not allowed":            replaceText(`"secret": true`, `"secret": true, "default": "x"`),
		"actions[0].range.max: must be greater":          buildManifest(shortcutPermission, `"range": {"min": 5, "max": 5, "step": 1}, `+saveSteps),
		"actions[0].range.step: must be":                 buildManifest(shortcutPermission, `"range": {"max": 5}, `+saveSteps),
		"actions[0].range.min: must be a number":         buildManifest(shortcutPermission, `"range": {"min": null, "max": 5, "step": 1}, `+saveSteps),
		"actions[0].steps: must have at least one":       buildManifest("", `"steps": []`),
		"actions[0].steps: must be a list":               buildManifest("", `"steps": {}`),
		"actions[0].steps: must have at most 20":         buildManifest(textPermission, `"steps": [`+strings.Repeat(`{"text": "x"},`, 20)+`{"text": "x"}]`),
		"actions[0].steps[0]: must have exactly one":     replaceText(`"cmd+s"`, `"cmd+s", "text": "x"`),
		"actions[0].steps[0].shortcut: parse shortcut":   replaceText("cmd+s", "cmd+banana"),
		"actions[0].steps[0].shortcut: needs the":        buildManifest(textPermission, saveSteps),
		"actions[0].steps[0].text: {{settings.x}} is":    withText("{{settings.x}}"),
		"actions[0].steps[0].text: {{value}} is":         withText("{{value}}"),
		"actions[0].steps[0].text: {{toggled}} is":       withText("{{toggled}}"),
		"actions[0].steps[0].text: must have at most 64": withText(strings.Repeat("{{settings.note}}", 65)),
		"actions[0].steps[0].text: the secret":           withText("{{settings.token}}"),
		"actions[0].steps[0].open: must start":           buildManifest(`{"kind": "open", "reason": "Opens."}`, `"steps": [{"open": "file:///notes.txt"}]`),
		"actions[0].steps[0].http.url: needs the":        withRequest(`"url": "https://other.example/"`),
		"actions[0].steps[0].http.url: must start with":  withRequest(`"url": "https://{{settings.note}}.example/"`),
		"actions[0].steps[0].http.url: must start":       withRequest(`"url": "{{settings.address}}.other.example/"`),
		"actions[0].steps[0].http.url: starts with":      withRequest(`"url": "{{settings.note}}/"`),
		"actions[0].steps[0].http.method: must not be":   withRequest(`"url": "{{settings.address}}", "json": {}`),
		"actions[0].steps[0].http.headers: has the":      withRequest(`"url": "{{settings.address}}", "headers": {"a b": "c"}`),
		"actions[0].steps[0].http.json: {{settings.x}}":  withRequest(`"method": "PUT", "url": "{{settings.address}}", "json": ["{{settings.x}}"]`),
		"actions[0].state.http.url: needs the":           buildManifest(shortcutPermission, `"state": {"http": {"url": "{{settings.address}}"}}, `+saveSteps),
		"actions[0].state.equals: must be":               buildManifest(networkPermission, `"state": {"http": {"url": "{{settings.address}}"}, "equals": []}, `+pingSteps),
		"controls[0].action: must be the id":             withControl(`"type": "key", "action": "other"`),
		"controls[0].type: must be knob or slider for a": withControl(`"type": "slider", "action": "run"`),
	} {
		t.Run(expectedPrefix, func(t *testing.T) {
			_, err := parseManifest([]byte(source))
			require.ErrorContains(t, err, "invalid: "+expectedPrefix)
		})
	}
}

func BenchmarkParseManifest(b *testing.B) {
	example, err := exampleFiles.ReadFile("examples/home-assistant.json")
	require.NoError(b, err)
	largest := buildManifest(textPermission, `"steps": [{"text": "`+strings.Repeat("x", maxManifestSize-1024)+`"}]`)

	for name, source := range map[string][]byte{"example": example, "1MiB": []byte(largest)} {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				_, err := parseManifest(source)
				require.NoError(b, err)
			}
		})
	}
}

// FuzzParseManifest checks that a file is either refused as invalid, or is a plugin whose summary
// encodes and none of whose steps can run before a grant.
func FuzzParseManifest(f *testing.F) {
	filePaths, err := fs.Glob(exampleFiles, "examples/*")
	require.NoError(f, err)
	for _, filePath := range filePaths {
		example, err := exampleFiles.ReadFile(filePath)
		require.NoError(f, err)
		f.Add(example)
	}
	f.Add([]byte(saveManifest))
	f.Add([]byte("\ufeff" + secretManifest))

	f.Fuzz(func(t *testing.T, source []byte) {
		installed, err := newInstallation(source)
		if err != nil {
			require.Equal(t, protocol.CodeInvalid, protocol.ClassifyError(err), err)
			return
		}
		_, err = json.Marshal(installed.createSummary())
		require.NoError(t, err)
		for _, parsedAction := range installed.manifest.Actions {
			for _, parsedStep := range parsedAction.Steps {
				require.Contains(t, []protocol.ErrorCode{codeSetting, protocol.CodePluginPermission}, protocol.ClassifyError(installed.checkRunnable(parsedStep)))
			}
		}
	})
}
