// Package plugin installs and runs declarative plugins. A plugin holds no code, so each of its effects
// passes a permission check here. docs/plugins.md describes the format.
package plugin

import (
	"encoding/json"
	"slices"
)

// permissionKind names an effect that a step can have.
type permissionKind string

const (
	kindNetwork    permissionKind = "network"
	kindShortcut   permissionKind = "shortcut"
	kindText       permissionKind = "text"
	kindOpen       permissionKind = "open"
	kindAutomation permissionKind = "automation"
)

const (
	settingTypeText = "text"
	settingTypeURL  = "url"
)

type manifest struct {
	ID          string         `json:"id"`
	Name        string         `json:"name"`
	Version     string         `json:"version"`
	Description string         `json:"description"`
	Icon        string         `json:"icon"`
	Permissions []permission   `json:"permissions"`
	Settings    []setting      `json:"settings"`
	Actions     []pluginAction `json:"actions"`
	Controls    []control      `json:"controls"`
}

type permission struct {
	Kind permissionKind `json:"kind"`
	// A network permission has either Host, or HostSetting, the key of the URL setting that gives its host.
	Host        string `json:"host,omitempty"`
	HostSetting string `json:"hostSetting,omitempty"`
	Reason      string `json:"reason"`
}

type setting struct {
	Key         string `json:"key"`
	Label       string `json:"label"`
	Type        string `json:"type"`
	Hint        string `json:"hint"`
	IsSecret    bool   `json:"secret"`
	Default     string `json:"default"`
	DefaultPort uint16 `json:"defaultPort"`
}

type pluginAction struct {
	ID    string       `json:"id"`
	Name  string       `json:"name"`
	Icon  string       `json:"icon"`
	Range *valueRange  `json:"range"`
	State *stateSource `json:"state"`
	Steps []step       `json:"steps"`
}

type valueRange struct {
	Min  float64 `json:"min"`
	Max  float64 `json:"max"`
	Step float64 `json:"step"`
}

// stateSource reads the state that an action's control displays from a JSON response.
type stateSource struct {
	HTTP requestTemplate `json:"http"`
	Path string          `json:"path"`
	// Equals makes the state a boolean: whether the value at Path equals it.
	Equals any     `json:"equals"`
	Scale  float64 `json:"scale"`
}

// step has exactly one field set.
type step struct {
	HTTP       *requestTemplate `json:"http"`
	Shortcut   string           `json:"shortcut"`
	Text       string           `json:"text"`
	Open       string           `json:"open"`
	Automation string           `json:"automation"`
}

type requestTemplate struct {
	Method  string            `json:"method"`
	URL     string            `json:"url"`
	Headers map[string]string `json:"headers"`
	JSON    json.RawMessage   `json:"json"`
	Form    map[string]string `json:"form"`
}

type control struct {
	Type     string `json:"type"`
	Label    string `json:"label"`
	ActionID string `json:"action"`
	Tint     string `json:"tint,omitempty"`
}

// getKey returns the name that grants and link messages use for the permission.
func (p permission) getKey() string {
	switch {
	case p.HostSetting != "":
		return string(p.Kind) + ":setting:" + p.HostSetting
	case p.Host != "":
		return string(p.Kind) + ":" + p.Host
	default:
		return string(p.Kind)
	}
}

// getEffect returns the permission kind that the step needs, and its main template.
func (s step) getEffect() (kind permissionKind, template string) {
	switch {
	case s.HTTP != nil:
		return kindNetwork, s.HTTP.URL
	case s.Shortcut != "":
		return kindShortcut, s.Shortcut
	case s.Text != "":
		return kindText, s.Text
	case s.Open != "":
		return kindOpen, s.Open
	default:
		return kindAutomation, s.Automation
	}
}

// listStepTemplates returns the main template of each step that needs a permission of kind.
func (m *manifest) listStepTemplates(kind permissionKind) []string {
	var templates []string
	for _, action := range m.Actions {
		for _, actionStep := range action.Steps {
			if stepKind, template := actionStep.getEffect(); stepKind == kind {
				templates = append(templates, template)
			}
		}
	}
	return templates
}

func (m *manifest) findSetting(key string) (setting, bool) {
	return findItem(m.Settings, func(candidate setting) bool { return candidate.Key == key })
}

func (m *manifest) findAction(id string) (pluginAction, bool) {
	return findItem(m.Actions, func(candidate pluginAction) bool { return candidate.ID == id })
}

func (m *manifest) findPermission(key string) (permission, bool) {
	return findItem(m.Permissions, func(candidate permission) bool { return candidate.getKey() == key })
}

func findItem[T any](items []T, isMatch func(T) bool) (item T, found bool) {
	if index := slices.IndexFunc(items, isMatch); index >= 0 {
		return items[index], true
	}
	return item, false
}
