// Package subprocess runs other programs without a shell, so that each argument stays text.
package subprocess

import (
	"context"
	"errors"
	"fmt"
	"os/exec"
	"path/filepath"
	"strings"
	"time"
)

// pipeTimeout bounds the wait for output that a program's own children keep open.
const pipeTimeout = time.Second

// Run returns a program's standard output without surrounding white space. The program has no
// standard input and is killed when ctx ends. The error of a failed program ends with its standard error.
func Run(ctx context.Context, path string, arguments ...string) (string, error) {
	command := exec.CommandContext(ctx, path, arguments...)
	command.WaitDelay = pipeTimeout
	output, err := command.Output()
	if ctx.Err() != nil {
		return "", fmt.Errorf("run %s: %w", filepath.Base(path), ctx.Err())
	}
	if exitError, isExitError := errors.AsType[*exec.ExitError](err); isExitError {
		return "", fmt.Errorf("run %s: %w: %s", filepath.Base(path), err, strings.TrimSpace(string(exitError.Stderr)))
	}
	if err != nil && !errors.Is(err, exec.ErrWaitDelay) {
		return "", err
	}
	return strings.TrimSpace(string(output)), nil
}
