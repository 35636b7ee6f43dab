package plugin

import (
	"cmp"
	"maps"
	"slices"
	"strings"

	"maccontrolpad/companion/internal/protocol"
)

// installation is a plugin with the user's settings and grants. Its exported fields are its file.
// The registry replaces an installation instead of changing it, so readers need no lock.
type installation struct {
	// Source holds the exact bytes that the user reviewed.
	Source   []byte            `json:"source"`
	Settings map[string]string `json:"settings"`
	Grants   map[string]bool   `json:"grants"`

	manifest *manifest
	// refreshSignals asks the state poller to read this plugin's state now.
	refreshSignals chan struct{}
}

// newInstallation returns the plugin in source with no setting and no grant.
func newInstallation(source []byte) (*installation, error) {
	parsed, err := parseManifest(source)
	if err != nil {
		return nil, err
	}
	return &installation{
		Source:         source,
		Settings:       map[string]string{},
		Grants:         map[string]bool{},
		manifest:       parsed,
		refreshSignals: make(chan struct{}, 1),
	}, nil
}

func (i *installation) clone() *installation {
	cloned := *i
	cloned.Settings, cloned.Grants = maps.Clone(i.Settings), maps.Clone(i.Grants)
	return &cloned
}

// inheritFrom returns a copy with the settings of previous that keep their type and secrecy, and its
// grants for the permissions that keep their reason and do not widen. previous can be nil.
func (i *installation) inheritFrom(previous *installation) *installation {
	updated := i.clone()
	if previous == nil {
		return updated
	}
	for _, current := range i.manifest.Settings {
		old, _ := previous.manifest.findSetting(current.Key)
		value, isSet := previous.Settings[current.Key]
		if isSet && (old.Type == settingTypeURL) == (current.Type == settingTypeURL) && old.IsSecret == current.IsSecret {
			updated.Settings[current.Key] = value
		}
	}
	for _, current := range i.manifest.Permissions {
		key := current.getKey()
		old, _ := previous.manifest.findPermission(key)
		if previous.Grants[key] && old == current && isSubset(updated.collectScope(current), previous.collectScope(old)) {
			updated.Grants[key] = true
		}
	}
	return updated
}

// scopeEntry is a host, the template of a step, or the value of a placeholder in such a template.
type scopeEntry struct {
	placeholder, text string
}

// collectScope returns the set of what the plugin uses a permission for.
func (i *installation) collectScope(granted permission) map[scopeEntry]bool {
	if granted.Kind == kindNetwork {
		return map[scopeEntry]bool{{text: i.resolveHost(granted)}: true}
	}
	scope, values := map[scopeEntry]bool{}, i.createVariables()
	for _, template := range i.manifest.listStepTemplates(granted.Kind) {
		scope[scopeEntry{text: template}] = true
		for _, name := range listPlaceholders(template) {
			scope[scopeEntry{placeholder: name, text: values[name]}] = true
		}
	}
	return scope
}

func isSubset(subset, superset map[scopeEntry]bool) bool {
	for entry := range subset {
		if !superset[entry] {
			return false
		}
	}
	return true
}

// resolveHost returns the host of a network permission. It is "" for any other kind, and while the
// permission's setting is empty.
func (i *installation) resolveHost(requested permission) string {
	if address, isValid := parseWebURL(i.Settings[requested.HostSetting]); isValid {
		return formatHost(address)
	}
	return requested.Host
}

func (i *installation) getSettingValue(item setting) string {
	return cmp.Or(i.Settings[item.Key], item.Default)
}

func (i *installation) createVariables() variables {
	values := variables{}
	for _, item := range i.manifest.Settings {
		values[settingPrefix+item.Key] = i.getSettingValue(item)
	}
	return values
}

// checkGranted returns nil if the user has granted the permission of kind. host is "" unless kind is network.
func (i *installation) checkGranted(kind permissionKind, host string) error {
	var denial error
	for _, candidate := range i.manifest.Permissions {
		if candidate.Kind != kind || i.resolveHost(candidate) != host {
			continue
		}
		if i.Grants[candidate.getKey()] {
			return nil
		}
		denial = protocol.Errorf(protocol.CodePluginPermission, "%s/%s", i.manifest.ID, candidate.getKey())
	}
	// The host is omitted, because a server chooses the host of a redirect and could put a secret in it.
	return cmp.Or(denial, protocol.Errorf(protocol.CodeFailed, "plugin %q declares no matching %s permission", i.manifest.ID, kind))
}

// checkSettingsPresent reports the first empty setting among the named placeholders.
func (i *installation) checkSettingsPresent(placeholders []string) error {
	for _, item := range i.manifest.Settings {
		if i.getSettingValue(item) == "" && slices.Contains(placeholders, settingPrefix+item.Key) {
			return protocol.Errorf(codeSetting, "%s/%s", i.manifest.ID, item.Key)
		}
	}
	return nil
}

// setGrant takes the host that the user saw beside the toggle, so a grant cannot apply to a host that
// another deck set in the meantime.
func (i *installation) setGrant(key, displayedHost string, isGranted bool) error {
	requested, exists := i.manifest.findPermission(key)
	if !exists {
		return newNotFoundError(key)
	}
	if !isGranted {
		delete(i.Grants, key)
		return nil
	}
	if err := i.checkSettingsPresent([]string{settingPrefix + requested.HostSetting}); err != nil {
		return err
	}
	if host := i.resolveHost(requested); host != displayedHost {
		return protocol.Errorf(protocol.CodeInvalid, "host must be %q", host)
	}
	i.Grants[key] = true
	return nil
}

// setSetting stores a typed value, or clears the setting if the value is blank. A permission whose
// host changes with it is revoked.
func (i *installation) setSetting(key, typed string) error {
	item, exists := i.manifest.findSetting(key)
	if !exists {
		return newNotFoundError(key)
	}
	value, err := normalizeSettingValue(item, typed)
	if err != nil {
		return err
	}
	dependent := permission{Kind: kindNetwork, HostSetting: key}
	previousHost := i.resolveHost(dependent)
	i.Settings[key] = value
	if i.resolveHost(dependent) != previousHost {
		delete(i.Grants, dependent.getKey())
	}
	return nil
}

// normalizeSettingValue names the setting's key in an error, and never its value.
func normalizeSettingValue(item setting, typed string) (string, error) {
	value := strings.TrimSpace(typed)
	if err := checkOptionalText(item.Key, value, maxSettingValueLength); err != nil {
		return "", err
	}
	if item.Type != settingTypeURL || value == "" {
		return value, nil
	}
	address, isValid := completeTypedURL(value, item.DefaultPort)
	return address, checkCondition(isValid, item.Key, "must be an HTTP or HTTPS address without a user name")
}
