package statusmenu

import (
	"net"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/protocol"
)

var (
	wildcardAddress = &net.TCPAddr{IP: net.IPv6unspecified, Port: protocol.DefaultPort}
	unreachableIPs  = []net.IP{net.ParseIP("127.0.0.1"), net.ParseIP("169.254.3.4"), net.ParseIP("fe80::1")}
)

func TestOnlyAddressesThatADeckCanReachAreListed(t *testing.T) {
	actual := describeAddresses(wildcardAddress, append(unreachableIPs, net.ParseIP("192.168.1.20")))

	require.Equal(t, []string{"IP Address: 192.168.1.20"}, actual)
}

func TestChosenListenAddressIsShownWithItsPort(t *testing.T) {
	actual := describeAddresses(&net.TCPAddr{IP: net.ParseIP("10.0.0.5"), Port: 5000}, []net.IP{net.ParseIP("192.168.1.20")})

	require.Equal(t, []string{"IP Address: 10.0.0.5:5000"}, actual)
}

func TestMissingNetworkIsStated(t *testing.T) {
	require.Equal(t, []string{"This Mac Is Not on a Network"}, describeAddresses(wildcardAddress, unreachableIPs))
}
