package plugin

import "cmp"

// summary is all that a deck learns about a plugin. It has no step and no secret value.
type summary struct {
	ID          string              `json:"id"`
	Name        string              `json:"name"`
	Version     string              `json:"version"`
	Description string              `json:"description,omitempty"`
	Icon        string              `json:"icon,omitempty"`
	Permissions []permissionSummary `json:"permissions"`
	Settings    []settingSummary    `json:"settings"`
	Actions     []actionSummary     `json:"actions"`
	Controls    []control           `json:"controls"`
}

type permissionSummary struct {
	permission
	Key       string `json:"key"`
	IsGranted bool   `json:"granted"`
}

type settingSummary struct {
	Key      string `json:"key"`
	Label    string `json:"label"`
	Type     string `json:"type"`
	Hint     string `json:"hint,omitempty"`
	IsSecret bool   `json:"secret"`
	IsSet    bool   `json:"isSet"`
	Value    string `json:"value"`
}

type actionSummary struct {
	ID    string      `json:"id"`
	Name  string      `json:"name"`
	Icon  string      `json:"icon,omitempty"`
	Range *valueRange `json:"range,omitempty"`
}

func (i *installation) createSummary() summary {
	return summary{
		ID:          i.manifest.ID,
		Name:        i.manifest.Name,
		Version:     i.manifest.Version,
		Description: i.manifest.Description,
		Icon:        i.manifest.Icon,
		Permissions: mapItems(i.manifest.Permissions, i.summarizePermission),
		Settings:    mapItems(i.manifest.Settings, i.summarizeSetting),
		Actions:     mapItems(i.manifest.Actions, i.summarizeAction),
		Controls:    append([]control{}, i.manifest.Controls...),
	}
}

func (i *installation) summarizePermission(item permission) permissionSummary {
	key := item.getKey()
	item.Host = i.resolveHost(item)
	return permissionSummary{permission: item, Key: key, IsGranted: i.Grants[key]}
}

func (i *installation) summarizeSetting(item setting) settingSummary {
	value := i.getSettingValue(item)
	summarized := settingSummary{
		Key:      item.Key,
		Label:    item.Label,
		Type:     cmp.Or(item.Type, settingTypeText),
		Hint:     item.Hint,
		IsSecret: item.IsSecret,
		IsSet:    value != "",
	}
	if !item.IsSecret {
		summarized.Value = value
	}
	return summarized
}

func (i *installation) summarizeAction(item pluginAction) actionSummary {
	return actionSummary{ID: item.ID, Name: item.Name, Icon: cmp.Or(item.Icon, i.manifest.Icon), Range: item.Range}
}

// mapItems never returns nil, so its result encodes as a JSON list.
func mapItems[T, R any](items []T, convertItem func(T) R) []R {
	converted := make([]R, len(items))
	for index, item := range items {
		converted[index] = convertItem(item)
	}
	return converted
}
