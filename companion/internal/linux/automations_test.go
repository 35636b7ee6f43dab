package linux

import (
	"context"
	"os"
	"testing"
	"testing/fstest"
	"time"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/automation"
)

func createAutomations(t *testing.T) Automations {
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, fstest.MapFS{
		"-f $(id).sh": {Data: []byte("#!/bin/sh\nexit 3\n"), Mode: 0o700},
		"endless":     {Data: []byte("#!/bin/sh\nsleep 3600\n"), Mode: 0o700},
		".hidden":     {Mode: 0o700},
		"notes.txt":   {},
		"lib/helper":  {Mode: 0o700},
	}))
	return Automations{Directory: directory}
}

func TestOnlyVisibleExecutablesAreListed(t *testing.T) {
	actual, err := createAutomations(t).ListAutomations(t.Context())
	require.NoError(t, err)
	require.Equal(t, []automation.Automation{{ID: "-f $(id).sh", Name: "-f $(id)"}, {ID: "endless", Name: "endless"}}, actual)
}

func TestFailedAutomationReportsItsExitStatus(t *testing.T) {
	require.ErrorContains(t, createAutomations(t).RunAutomation(t.Context(), "-f $(id).sh"), "exit status 3")
}

func TestAutomationEndsWithItsContext(t *testing.T) {
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()
	require.ErrorIs(t, createAutomations(t).RunAutomation(ctx, "endless"), context.DeadlineExceeded)
}
