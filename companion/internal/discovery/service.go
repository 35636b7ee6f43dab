// Package discovery describes the DNS-SD service by which decks find the computer.
package discovery

import (
	"net"
	"strconv"
	"strings"

	"maccontrolpad/companion/internal/protocol"
)

const (
	// maxNameSize leaves room for the id suffix in a DNS label of 63 bytes.
	maxNameSize    = 52
	idSuffixLength = 8
)

// Service is one instance of protocol.ServiceType.
type Service struct {
	ComputerID   string
	ComputerName string
	OSVersion    string
	Address      *net.TCPAddr
}

// FormatInstanceName returns one DNS label that differs between computers of the same name.
func (s Service) FormatInstanceName() string {
	name := strings.NewReplacer(".", "-", `\`, "-").Replace(truncateName(s.ComputerName))
	return name + "-" + s.ComputerID[:idSuffixLength]
}

// ListTXTRecords returns the key=value pairs of docs/protocol.md.
func (s Service) ListTXTRecords() []string {
	return []string{
		"id=" + s.ComputerID,
		"name=" + truncateName(s.ComputerName),
		"os=" + truncateName(s.OSVersion),
		"version=" + strconv.Itoa(protocol.Version),
	}
}

func truncateName(name string) string {
	return strings.ToValidUTF8(name[:min(len(name), maxNameSize)], "")
}
