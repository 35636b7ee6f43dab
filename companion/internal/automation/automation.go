// Package automation lists and runs the user's automations: Shortcuts on macOS, executables on Linux.
package automation

import (
	"context"
	"encoding/json"
	"slices"
	"strings"
	"time"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/label"
	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/protocol"
)

const (
	listTimeout = 10 * time.Second
	// runTimeout leaves time to answer an automation's own dialog.
	runTimeout = 5 * time.Minute
)

// Automation is also the payload of an "automation" action, in which ID is optional.
type Automation struct {
	ID   string `json:"id"`
	Name string `json:"name"`
}

// Runner is the operating system's automation service. Both methods must return when ctx ends.
type Runner interface {
	ListAutomations(ctx context.Context) ([]Automation, error)
	// RunAutomation waits for the automation to finish. id always comes from ListAutomations.
	RunAutomation(ctx context.Context, id string) error
}

// Register adds the "automation" action kind and the "automations" query.
func Register(engine *action.Engine, hub *link.Hub, runner Runner) {
	action.Register(engine, "automation", action.Executor[Automation]{
		Class:   action.ClassBackground,
		Timeout: runTimeout,
		Run:     func(ctx context.Context, request Automation) error { return runAutomation(ctx, runner, request) },
	})
	hub.OnConnect(func(session *link.Session) {
		session.HandleQuery("automations", func(ctx context.Context, _ json.RawMessage) (any, error) {
			return listAutomations(ctx, runner)
		})
	})
}

func listAutomations(ctx context.Context, runner Runner) ([]Automation, error) {
	ctx, cancel := context.WithTimeout(ctx, listTimeout)
	defer cancel()
	automations, err := runner.ListAutomations(ctx)
	sorted := append([]Automation{}, automations...)
	slices.SortStableFunc(sorted, func(first, second Automation) int {
		return strings.Compare(strings.ToLower(first.Name), strings.ToLower(second.Name))
	})
	return sorted, err
}

func runAutomation(ctx context.Context, runner Runner, request Automation) error {
	if request.ID == "" && label.Normalize(request.Name) == "" {
		return protocol.Errorf(protocol.CodeInvalid, "automation payload needs a name or an id")
	}
	automations, err := listAutomations(ctx, runner)
	if err != nil {
		return err
	}
	automation, err := findAutomation(automations, request)
	if err != nil {
		return err
	}
	return runner.RunAutomation(ctx, automation.ID)
}

// findAutomation prefers the id, which survives a rename. The name finds the automation on another
// computer, where its id differs.
func findAutomation(automations []Automation, request Automation) (Automation, error) {
	for _, isMatch := range []func(Automation) bool{
		func(candidate Automation) bool { return candidate.ID == request.ID },
		func(candidate Automation) bool { return candidate.Name == request.Name },
		func(candidate Automation) bool { return label.IsEqual(candidate.Name, request.Name) },
	} {
		index := slices.IndexFunc(automations, isMatch)
		if index < 0 {
			continue
		}
		if slices.ContainsFunc(automations[index+1:], isMatch) {
			return Automation{}, protocol.Errorf(protocol.CodeAmbiguous, "%s", request.Name)
		}
		return automations[index], nil
	}
	return Automation{}, protocol.Errorf(protocol.CodeNotFound, "%s", request.Name)
}
