package macos

import (
	"context"

	"maccontrolpad/companion/internal/automation"
	"maccontrolpad/companion/internal/subprocess"
)

const shortcutsPath = "/usr/bin/shortcuts"

// Shortcuts implements automation.Runner with the Shortcuts app.
type Shortcuts struct{}

// ListAutomations implements automation.Runner.
func (Shortcuts) ListAutomations(ctx context.Context) ([]automation.Automation, error) {
	output, err := subprocess.Run(ctx, shortcutsPath, "list", "--show-identifiers")
	return parseShortcutList(output), err
}

// RunAutomation implements automation.Runner.
func (Shortcuts) RunAutomation(ctx context.Context, id string) error {
	_, err := subprocess.Run(ctx, shortcutsPath, "run", id)
	return err
}
