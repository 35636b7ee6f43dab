package plugin

import (
	"cmp"
	"regexp"
)

const (
	maxNameLength         = 60
	maxLabelLength        = 40
	maxSentenceLength     = 300
	maxSettingValueLength = 2048

	maxPermissionCount = 16
	maxSettingCount    = 16
	maxActionCount     = 64
	maxControlCount    = 64
	maxStepCount       = 20
)

var (
	// A plugin id is part of file names, state keys and error details, so it has no dot or slash.
	pluginIDPattern = regexp.MustCompile(`^[a-z0-9][a-z0-9-]{0,63}$`)
	iconPattern     = regexp.MustCompile(`^[a-z0-9-]{0,40}$`)
)

// validate returns the first fault of the manifest, in the order of its fields.
func (m *manifest) validate() error {
	return cmp.Or(
		checkCondition(pluginIDPattern.MatchString(m.ID), "id", "must be 1 to 64 lower-case letters, digits or -"),
		checkRequiredText("name", m.Name, maxNameLength),
		checkRequiredText("version", m.Version, maxLabelLength),
		checkOptionalText("description", m.Description, maxSentenceLength),
		checkIcon("icon", m.Icon),
		checkItems("settings", m.Settings, maxSettingCount, checkSetting),
		checkUnique("settings", m.Settings, func(item setting) string { return item.Key }),
		checkItems("permissions", m.Permissions, maxPermissionCount, m.checkPermission),
		checkUnique("permissions", m.Permissions, permission.getKey),
		checkCondition(len(m.Actions) > 0, "actions", "must have at least one item"),
		checkItems("actions", m.Actions, maxActionCount, m.checkAction),
		checkUnique("actions", m.Actions, func(item pluginAction) string { return item.ID }),
		checkItems("controls", m.Controls, maxControlCount, m.checkControl),
	)
}

func checkIcon(field, icon string) error {
	return checkCondition(iconPattern.MatchString(icon), field, `must be an icon name, such as "lightbulb"`)
}

func checkSetting(field string, item setting) error {
	isURL := item.Type == settingTypeURL
	return cmp.Or(
		checkIdentifier(field+".key", item.Key),
		checkRequiredText(field+".label", item.Label, maxNameLength),
		checkChoice(field+".type", cmp.Or(item.Type, settingTypeText), settingTypeText, settingTypeURL),
		checkOptionalText(field+".hint", item.Hint, maxSentenceLength),
		checkOptionalText(field+".default", item.Default, maxSettingValueLength),
		checkCondition(item.Default == "" || (!isURL && !item.IsSecret), field+".default", "is not allowed on a url or secret setting"),
		checkCondition(item.DefaultPort == 0 || isURL, field+".defaultPort", "is allowed only on a url setting"),
	)
}

func (m *manifest) checkPermission(field string, item permission) error {
	return cmp.Or(
		checkChoice(field+".kind", item.Kind, kindNetwork, kindShortcut, kindText, kindOpen, kindAutomation),
		checkRequiredText(field+".reason", item.Reason, maxSentenceLength),
		m.checkPermissionHost(field, item),
	)
}

func (m *manifest) checkPermissionHost(field string, item permission) error {
	switch {
	case item.Kind != kindNetwork:
		return checkCondition(item.Host == "" && item.HostSetting == "", field, "can have a host only if its kind is network")
	case (item.Host == "") == (item.HostSetting == ""):
		return newFieldError(field, "must have either host or hostSetting")
	case item.HostSetting != "":
		hostSetting, _ := m.findSetting(item.HostSetting)
		return checkCondition(hostSetting.Type == settingTypeURL, field+".hostSetting", "must be the key of a url setting")
	default:
		parsed, isValid := parseWebURL("https://" + item.Host)
		return checkCondition(isValid && formatHost(parsed) == item.Host, field+".host",
			`must be a lower-case ASCII host, with its port unless that is 443, such as "api.example.com"`)
	}
}

func (m *manifest) checkControl(field string, item control) error {
	target, exists := m.findAction(item.ActionID)
	return cmp.Or(
		checkChoice(field+".type", item.Type, "key", "knob", "slider"),
		checkRequiredText(field+".label", item.Label, maxLabelLength),
		checkChoice(field+".tint", cmp.Or(item.Tint, "blue"), "blue", "orange", "purple", "green", "red"),
		checkCondition(exists, field+".action", "must be the id of an action, received %.64q", item.ActionID),
		checkCondition((item.Type == "key") == (target.Range == nil), field+".type",
			"must be knob or slider for an action with a range, and key for one without"),
	)
}
