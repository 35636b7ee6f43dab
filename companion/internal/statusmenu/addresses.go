package statusmenu

import (
	"net"
	"strconv"

	"maccontrolpad/companion/internal/protocol"
)

// describeAddresses returns one title for each address that a user can type into a deck.
func describeAddresses(listenAddress *net.TCPAddr, networkIPs []net.IP) (titles []string) {
	if !listenAddress.IP.IsUnspecified() {
		return []string{describeAddress(listenAddress.IP, listenAddress.Port)}
	}
	for _, ip := range networkIPs {
		if ip.To4() != nil && ip.IsGlobalUnicast() {
			titles = append(titles, describeAddress(ip, listenAddress.Port))
		}
	}
	if len(titles) == 0 {
		return []string{"This Mac Is Not on a Network"}
	}
	return titles
}

func describeAddress(ip net.IP, port int) string {
	if port == protocol.DefaultPort {
		return "IP Address: " + ip.String()
	}
	return "IP Address: " + net.JoinHostPort(ip.String(), strconv.Itoa(port))
}

// listNetworkIPs skips VPN tunnels, and any interface that cannot be read.
func listNetworkIPs() (ips []net.IP) {
	interfaces, _ := net.Interfaces()
	for _, networkInterface := range interfaces {
		if networkInterface.Flags&net.FlagUp == 0 || networkInterface.Flags&net.FlagPointToPoint != 0 {
			continue
		}
		addresses, _ := networkInterface.Addrs()
		for _, address := range addresses {
			if network, isIP := address.(*net.IPNet); isIP {
				ips = append(ips, network.IP)
			}
		}
	}
	return ips
}
