package plugin

import (
	"encoding/json"
	"net/url"
	"regexp"
	"slices"
	"strings"

	"maccontrolpad/companion/internal/protocol"
)

const (
	settingPrefix      = "settings."
	valuePlaceholder   = "value"
	toggledPlaceholder = "toggled"
)

var (
	placeholderPattern     = regexp.MustCompile(`\{\{ *([\w.-]+) *\}\}`)
	jsonStringPattern      = regexp.MustCompile(`"(?:[^"\\]|\\.)*"`)
	urlBasePattern         = regexp.MustCompile(`^(\w+://)?[^/?#]*`)
	nonURLCharacterPattern = regexp.MustCompile(`[^\w.~:/?#\[\]@!$&'()*+,;=%-]`)
)

// variables maps the names of placeholders to their values. A value is inserted once, so a
// placeholder inside it stays text.
type variables map[string]string

func listPlaceholders(template string) []string {
	var names []string
	for _, match := range placeholderPattern.FindAllStringSubmatch(template, -1) {
		names = append(names, match[1])
	}
	return names
}

// parseLonePlaceholder returns the name of the placeholder that is all of template, or "".
func parseLonePlaceholder(template string) string {
	if match := placeholderPattern.FindStringSubmatch(template); match != nil && match[0] == template {
		return match[1]
	}
	return ""
}

// splitURLTemplate separates the scheme and host, or the URL setting that replaces them, from the rest.
func splitURLTemplate(template string) (base, suffix string) {
	base = urlBasePattern.FindString(template)
	return base, template[len(base):]
}

func (v variables) expandEncoded(template string, encodeValue func(string) string) string {
	return placeholderPattern.ReplaceAllStringFunc(template, func(placeholder string) string {
		return encodeValue(v[parseLonePlaceholder(placeholder)])
	})
}

func (v variables) expandText(template string) string {
	return v.expandEncoded(template, func(value string) string { return value })
}

// expandJSON escapes each value inside its string. A string that is only {{value}} or {{toggled}}
// becomes a number.
func (v variables) expandJSON(template json.RawMessage) string {
	return jsonStringPattern.ReplaceAllStringFunc(string(template), func(literal string) string {
		if name := parseLonePlaceholder(literal[1 : len(literal)-1]); name == valuePlaceholder || name == toggledPlaceholder {
			return v[name]
		}
		return v.expandEncoded(literal, escapeJSONString)
	})
}

func escapeJSONString(value string) string {
	quoted, _ := json.Marshal(value) // Marshaling a string cannot fail.
	return string(quoted[1 : len(quoted)-1])
}

func (v variables) expandForm(templates map[string]string) string {
	form := url.Values{}
	for name, template := range templates {
		form.Set(name, v.expandText(template))
	}
	return form.Encode()
}

// expandURL percent-encodes each value after the base, so no value can change the host, add a path
// segment or add a query parameter. Its errors omit the URL, which can hold a secret.
func (v variables) expandURL(template string) (*url.URL, error) {
	base, suffix := splitURLTemplate(template)
	// net/url decodes the %2F of a value if the path has any unencoded character, such as a space.
	suffix = nonURLCharacterPattern.ReplaceAllStringFunc(v.expandEncoded(suffix, escapeURLComponent), escapeURLComponent)
	address, isValid := parseWebURL(joinURL(v.expandText(base), suffix))
	if !isValid || slices.ContainsFunc(strings.Split(address.EscapedPath(), "/"), isDotSegment) {
		return nil, protocol.Errorf(protocol.CodeInvalid, "url is not valid after its placeholders are replaced")
	}
	return address, nil
}

// joinURL appends the path and the query of suffix to those of base.
func joinURL(base, suffix string) string {
	basePath, baseQuery, _ := strings.Cut(base, "?")
	suffixPath, suffixQuery, _ := strings.Cut(suffix, "?")
	if strings.HasPrefix(suffixPath, "/") {
		basePath = strings.TrimRight(basePath, "/")
	}
	query := strings.Trim(baseQuery+"&"+suffixQuery, "&")
	return strings.TrimSuffix(basePath+suffixPath+"?"+query, "?")
}

// escapeURLComponent gives an encoding that is valid in a path and in a query.
func escapeURLComponent(value string) string {
	return strings.ReplaceAll(url.QueryEscape(value), "+", "%20")
}

func isDotSegment(segment string) bool {
	return segment == "." || segment == ".."
}
