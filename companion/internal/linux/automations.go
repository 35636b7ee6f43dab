package linux

import (
	"cmp"
	"context"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"

	"maccontrolpad/companion/internal/automation"
)

const executableBits = 0o111

// Automations is an automation.Runner for the executables in a directory.
type Automations struct {
	Directory string
}

// ListAutomations implements automation.Runner. The id is the file name, and the name lacks its extension.
func (a Automations) ListAutomations(context.Context) (automations []automation.Automation, err error) {
	files, err := os.ReadDir(a.Directory)
	for _, file := range files {
		fileName := file.Name()
		info, err := os.Stat(filepath.Join(a.Directory, fileName))
		if err == nil && info.Mode().IsRegular() && info.Mode()&executableBits != 0 && !strings.HasPrefix(fileName, ".") {
			automations = append(automations, automation.Automation{ID: fileName, Name: strings.TrimSuffix(fileName, filepath.Ext(fileName))})
		}
	}
	return automations, err
}

// RunAutomation implements automation.Runner. When ctx ends, it also kills the processes that the
// executable has started.
func (a Automations) RunAutomation(ctx context.Context, id string) error {
	command := exec.CommandContext(ctx, "./"+id)
	command.Dir = a.Directory
	command.Stderr = os.Stderr
	command.SysProcAttr = &syscall.SysProcAttr{Setpgid: true}
	command.Cancel = func() error { return syscall.Kill(-command.Process.Pid, syscall.SIGKILL) }
	if err := command.Run(); err != nil {
		return fmt.Errorf("run automation %q: %w", id, cmp.Or(ctx.Err(), err))
	}
	return nil
}
