package plugin

import (
	"cmp"
	"maps"
	"net/http"
	"regexp"
	"slices"
	"strings"

	"maccontrolpad/companion/internal/keyboard"
)

const (
	maxRangeMagnitude = 1e9
	// These two bound the size of a step once its settings are inserted.
	maxPlaceholderCount  = 64
	maxRequestFieldCount = 64
)

var headerNamePattern = regexp.MustCompile(`^[\w-]{1,64}$`)

// templateRules states which placeholders are available in one part of an action.
type templateRules struct {
	allowsValue   bool
	allowsToggled bool
	allowsSecrets bool
}

func (m *manifest) checkAction(field string, item pluginAction) error {
	rules := templateRules{allowsValue: item.Range != nil, allowsToggled: item.State != nil && item.State.Equals != nil}
	return cmp.Or(
		checkIdentifier(field+".id", item.ID),
		checkRequiredText(field+".name", item.Name, maxNameLength),
		checkIcon(field+".icon", item.Icon),
		checkRange(field+".range", item.Range),
		m.checkStateSource(field+".state", item.State),
		checkCondition(len(item.Steps) > 0, field+".steps", "must have at least one item"),
		checkItems(field+".steps", item.Steps, maxStepCount, func(stepField string, item step) error {
			return m.checkStep(stepField, item, rules)
		}),
	)
}

func checkRange(field string, bounds *valueRange) error {
	if bounds == nil {
		return nil
	}
	return cmp.Or(
		checkCondition(bounds.Min < bounds.Max, field+".max", "must be greater than min"),
		checkCondition(bounds.Min >= -maxRangeMagnitude && bounds.Max <= maxRangeMagnitude, field, "must lie within ±%g", maxRangeMagnitude),
		checkCondition(bounds.Step >= 1/valuePrecision && bounds.Step <= bounds.Max-bounds.Min, field+".step",
			"must be between %g and max - min", 1/valuePrecision),
	)
}

func (m *manifest) checkStateSource(field string, source *stateSource) error {
	if source == nil {
		return nil
	}
	return cmp.Or(
		m.checkRequest(field+".http", &source.HTTP, templateRules{}),
		checkOptionalText(field+".path", source.Path, maxSentenceLength),
		checkCondition(isScalar(source.Equals), field+".equals", "must be a string, a number, true or false"),
		checkCondition(source.Equals == nil || source.Scale == 0, field+".scale", "is not allowed with equals"),
	)
}

func isScalar(value any) bool {
	switch value.(type) {
	case []any, map[string]any:
		return false
	default:
		return true
	}
}

func (m *manifest) checkStep(field string, item step, rules templateRules) error {
	setFields := slices.DeleteFunc(
		[]bool{item.HTTP != nil, item.Shortcut != "", item.Text != "", item.Open != "", item.Automation != ""},
		func(isSet bool) bool { return !isSet },
	)
	if len(setFields) != 1 {
		return newFieldError(field, "must have exactly one of http, shortcut, text, open and automation")
	}
	if item.HTTP != nil {
		return m.checkRequest(field+".http", item.HTTP, rules)
	}
	kind, template := item.getEffect()
	field += "." + string(kind)
	var err error
	switch kind {
	case kindShortcut:
		_, parseError := keyboard.ParseShortcut(template)
		err = checkCondition(parseError == nil, field, "%.200v", parseError)
	case kindOpen:
		_, err = m.findURLPermission(field, template)
	}
	return cmp.Or(err, m.checkTemplate(field, template, rules), m.checkDeclared(field, permission{Kind: kind}))
}

func (m *manifest) checkRequest(field string, request *requestTemplate, rules templateRules) error {
	if len(request.Headers)+len(request.Form) > maxRequestFieldCount {
		return newFieldError(field, "must have at most %d headers and form fields", maxRequestFieldCount)
	}
	method := request.getMethod()
	hasBody := request.JSON != nil || request.Form != nil
	required, err := m.findURLPermission(field+".url", request.URL)
	err = cmp.Or(
		checkChoice(field+".method", method, http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete),
		err,
		m.checkDeclared(field+".url", required),
		checkCondition(request.JSON == nil || request.Form == nil, field, "can have either json or form"),
		checkCondition(!hasBody || method != http.MethodGet, field+".method", "must not be GET in a request with a body"),
	)
	for _, name := range slices.Sorted(maps.Keys(request.Headers)) {
		err = cmp.Or(err, checkCondition(headerNamePattern.MatchString(name), field+".headers", "has the invalid name %.64q", name))
		err = cmp.Or(err, checkOptionalText(field+".headers."+name, request.Headers[name], maxSettingValueLength))
	}
	rules.allowsSecrets = true
	templates := request.listTemplates()
	for _, part := range slices.Sorted(maps.Keys(templates)) {
		err = cmp.Or(err, m.checkTemplate(field+"."+part, templates[part], rules))
	}
	return err
}

// findURLPermission returns the network permission that a request to template needs.
func (m *manifest) findURLPermission(field, template string) (permission, error) {
	base, _ := splitURLTemplate(template)
	if key, isSetting := strings.CutPrefix(parseLonePlaceholder(base), settingPrefix); isSetting {
		baseSetting, _ := m.findSetting(key)
		return permission{Kind: kindNetwork, HostSetting: key},
			checkCondition(baseSetting.Type == settingTypeURL, field, "starts with %.64q, which is not a url setting", key)
	}
	parsed, isValid := parseWebURL(base)
	if _, isWholeValid := parseWebURL(placeholderPattern.ReplaceAllString(template, "0")); !isValid || !isWholeValid {
		return permission{}, newFieldError(field, "must start with a url setting, or be an HTTP or HTTPS address with no placeholder in its host")
	}
	return permission{Kind: kindNetwork, Host: formatHost(parsed)}, nil
}

func (m *manifest) checkDeclared(field string, required permission) error {
	_, isDeclared := m.findPermission(required.getKey())
	return checkCondition(isDeclared, field, "needs the permission %q, which is not in permissions", required.getKey())
}

func (m *manifest) checkTemplate(field, template string, rules templateRules) error {
	names := listPlaceholders(template)
	if len(names) > maxPlaceholderCount {
		return newFieldError(field, "must have at most %d placeholders", maxPlaceholderCount)
	}
	for _, name := range names {
		key, isSetting := strings.CutPrefix(name, settingPrefix)
		used, exists := m.findSetting(key)
		switch {
		case name == valuePlaceholder && !rules.allowsValue:
			return newFieldError(field, "{{value}} is available only in the steps of an action with a range")
		case name == toggledPlaceholder && !rules.allowsToggled:
			return newFieldError(field, "{{toggled}} is available only in the steps of an action whose state has equals")
		case name == valuePlaceholder || name == toggledPlaceholder:
		case !isSetting || !exists:
			return newFieldError(field, "{{%.80s}} is not a known placeholder", name)
		case used.IsSecret && !rules.allowsSecrets:
			return newFieldError(field, "the secret {{%s}} can be used only in an HTTP request", name)
		}
	}
	return nil
}
