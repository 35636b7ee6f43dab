package main

import (
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestReleaseBinaryLinksNoStandIn(t *testing.T) {
	dependencies, err := exec.Command("go", "list", "-buildvcs=false", "-deps", ".").Output()

	require.NoError(t, err)
	require.Contains(t, string(dependencies), "maccontrolpad/server/internal/app")
	require.NotContains(t, string(dependencies), "maccontrolpad/server/dev")
}
