package linux

import (
	"context"
	"log/slog"
	"net"
	"reflect"
	"time"

	"github.com/hashicorp/mdns"

	"maccontrolpad/companion/internal/discovery"
	"maccontrolpad/companion/internal/protocol"
)

const interfacePollInterval = 5 * time.Second

// network holds the multicast interfaces on which the link is reachable, and their IPv4 addresses.
type network struct {
	interfaces []net.Interface
	addresses  []net.IP
}

// AdvertiseService answers mDNS queries for service until ctx ends, and follows address changes.
func AdvertiseService(ctx context.Context, service discovery.Service) error {
	for ctx.Err() == nil {
		if err := advertiseUntilNetworkChanges(ctx, service); err != nil {
			return err
		}
	}
	return nil
}

func advertiseUntilNetworkChanges(ctx context.Context, service discovery.Service) error {
	advertised, err := readNetwork(service.Address.IP)
	if err != nil {
		return err
	}
	for _, networkInterface := range advertised.interfaces {
		server, err := startResponder(service, networkInterface, advertised.addresses)
		if err != nil {
			slog.Warn("service not advertised", "interface", networkInterface.Name, "error", err)
			continue
		}
		defer server.Shutdown()
	}
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(interfacePollInterval):
		}
		if current, err := readNetwork(service.Address.IP); err != nil || !reflect.DeepEqual(current, advertised) {
			return nil
		}
	}
}

func startResponder(service discovery.Service, networkInterface net.Interface, addresses []net.IP) (*mdns.Server, error) {
	// A host name of its own avoids a conflict with the one that Avahi publishes.
	hostName := service.ComputerID + ".local."
	zone, err := mdns.NewMDNSService(service.FormatInstanceName(), protocol.ServiceType, "", hostName, service.Address.Port, addresses, service.ListTXTRecords())
	if err != nil {
		return nil, err
	}
	logger := slog.NewLogLogger(slog.Default().Handler(), slog.LevelDebug)
	return mdns.NewServer(&mdns.Config{Zone: zone, Iface: &networkInterface, Logger: logger})
}

func readNetwork(listenAddress net.IP) (network, error) {
	var found network
	interfaces, err := net.Interfaces()
	for _, networkInterface := range interfaces {
		if addresses := listReachableAddresses(networkInterface, listenAddress); len(addresses) > 0 {
			found.interfaces = append(found.interfaces, networkInterface)
			found.addresses = append(found.addresses, addresses...)
		}
	}
	return found, err
}

func listReachableAddresses(networkInterface net.Interface, listenAddress net.IP) (reachable []net.IP) {
	addresses, err := networkInterface.Addrs()
	if err != nil || networkInterface.Flags&(net.FlagUp|net.FlagMulticast|net.FlagLoopback) != net.FlagUp|net.FlagMulticast {
		return nil
	}
	for _, address := range addresses {
		subnet, isIP := address.(*net.IPNet)
		if isIP && subnet.IP.To4() != nil && (listenAddress.IsUnspecified() || listenAddress.Equal(subnet.IP)) {
			reachable = append(reachable, subnet.IP)
		}
	}
	return reachable
}
