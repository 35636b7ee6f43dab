package subprocess

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func TestArgumentsStayText(t *testing.T) {
	const expected = `"$(id)"; *`

	actual, err := Run(t.Context(), "echo", expected)

	require.NoError(t, err)
	require.Equal(t, expected, actual)
}

func TestFailureEndsWithStandardError(t *testing.T) {
	_, err := Run(t.Context(), "/bin/sh", "-c", "echo no such shortcut >&2; exit 3")

	require.EqualError(t, err, "run sh: exit status 3: no such shortcut")
}

func TestDeadlineKillsTheProgram(t *testing.T) {
	ctx, cancel := context.WithTimeout(t.Context(), 20*time.Millisecond)
	defer cancel()

	_, err := Run(ctx, "sleep", "3600")

	require.ErrorIs(t, err, context.DeadlineExceeded)
}
