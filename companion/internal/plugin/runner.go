package plugin

import (
	"context"
	"encoding/json"
	"math"
	"net/url"
	"slices"
	"strconv"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/protocol"
)

// valuePrecision rounds a value to six decimals, which removes the error of binary fractions.
const valuePrecision = 1e6

type payload struct {
	PluginID string `json:"pluginId"`
	ActionID string `json:"actionId"`
}

func (s *service) registerActions() {
	action.Register(s.Engine, "plugin", action.Executor[payload]{
		// Each step has its own timeout.
		Timeout: action.NoTimeout,
		Run: func(ctx context.Context, requested payload) error {
			return s.runAction(ctx, requested, nil)
		},
		SetValue: func(ctx context.Context, requested payload, value float64) error {
			return s.runAction(ctx, requested, &value)
		},
	})
}

// runAction runs the steps in order, and none if one lacks a setting or a permission. value is nil
// for a press.
func (s *service) runAction(ctx context.Context, requested payload, value *float64) error {
	installed, err := s.registry.findInstallation(requested.PluginID)
	if err != nil {
		return err
	}
	selected, exists := installed.manifest.findAction(requested.ActionID)
	if !exists {
		return newNotFoundError(requested.ActionID)
	}
	if (selected.Range == nil) != (value == nil) {
		return protocol.Errorf(protocol.CodeInvalid, "action %q takes a value if and only if it has a range", selected.ID)
	}
	for _, next := range selected.Steps {
		if err := installed.checkRunnable(next); err != nil {
			return err
		}
	}
	values, err := s.resolveVariables(ctx, installed, selected, value)
	if err != nil {
		return err
	}
	defer sendSignal(installed.refreshSignals)
	for _, next := range selected.Steps {
		if err := s.runStep(ctx, requested.PluginID, next, values); err != nil {
			return err
		}
	}
	return nil
}

func (i *installation) checkRunnable(next step) error {
	if err := i.checkSettingsPresent(next.listPlaceholders()); err != nil {
		return err
	}
	kind, template := next.getEffect()
	if kind != kindNetwork {
		return i.checkGranted(kind, "")
	}
	required, err := i.manifest.findURLPermission("url", template)
	if err != nil {
		return err
	}
	return i.checkGranted(kindNetwork, i.resolveHost(required))
}

func (s *service) resolveVariables(ctx context.Context, installed *installation, selected pluginAction, value *float64) (variables, error) {
	values := installed.createVariables()
	if value != nil {
		values[valuePlaceholder] = selected.Range.formatValue(*value)
	}
	usesToggled := func(next step) bool { return slices.Contains(next.listPlaceholders(), toggledPlaceholder) }
	if !slices.ContainsFunc(selected.Steps, usesToggled) {
		return values, nil
	}
	current, err := s.newStateReader(installed).readState(ctx, selected.State)
	values[toggledPlaceholder] = "1"
	if current == true {
		values[toggledPlaceholder] = "0"
	}
	return values, err
}

// formatValue limits value to the range and its steps, because a layout can give a control any range.
func (r *valueRange) formatValue(value float64) string {
	stepped := r.Min + math.Round((value-r.Min)/r.Step)*r.Step
	rounded := math.Round(min(max(stepped, r.Min), r.Max)*valuePrecision) / valuePrecision
	return strconv.FormatFloat(rounded, 'f', -1, 64)
}

func (s *service) runStep(ctx context.Context, pluginID string, next step, values variables) error {
	kind, template := next.getEffect()
	if kind == kindNetwork {
		_, err := s.sendPluginRequest(ctx, pluginID, next.HTTP, values)
		return err
	}
	if err := s.checkCurrentGrant(pluginID, kind, ""); err != nil {
		return err
	}
	switch kind {
	case kindShortcut:
		return s.runBuiltInAction(ctx, "shortcut", "keys", template)
	case kindAutomation:
		return s.runBuiltInAction(ctx, "automation", "name", values.expandText(template))
	case kindOpen:
		address, err := values.expandURL(template)
		if err != nil {
			return err
		}
		return s.runBuiltInAction(ctx, "launch", "url", address.String())
	default:
		if err := s.Engine.GuardInput(ctx); err != nil {
			return err
		}
		return s.TypeText(ctx, values.expandText(template))
	}
}

func (s *service) runBuiltInAction(ctx context.Context, kind, field, value string) error {
	encoded, err := json.Marshal(map[string]string{field: value})
	if err != nil {
		return err
	}
	return s.Engine.Run(ctx, protocol.Action{Kind: kind, Payload: encoded})
}

func (s *service) sendPluginRequest(ctx context.Context, pluginID string, template *requestTemplate, values variables) ([]byte, error) {
	request, err := template.buildRequest(ctx, values)
	if err != nil {
		return nil, err
	}
	return sendRequest(s.Transport, request, func(address *url.URL) error {
		return s.checkCurrentGrant(pluginID, kindNetwork, formatHost(address))
	})
}

// checkCurrentGrant reads the registry again, so that a revocation also stops a running action.
func (s *service) checkCurrentGrant(pluginID string, kind permissionKind, host string) error {
	current, err := s.registry.findInstallation(pluginID)
	if err != nil {
		return err
	}
	return current.checkGranted(kind, host)
}
