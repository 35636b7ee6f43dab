package discovery

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestInstanceNameIsOneDNSLabel(t *testing.T) {
	for computerName, expected := range map[string]string{
		"studio.example":        "studio-example-12345678",
		strings.Repeat("日", 40): strings.Repeat("日", 17) + "-12345678",
	} {
		require.Equal(t, expected, Service{ComputerID: "12345678-abcd", ComputerName: computerName}.FormatInstanceName())
	}
}
