package plugin

import (
	"cmp"
	"net"
	"net/netip"
	"net/url"
	"regexp"
	"strconv"
	"strings"
)

const maxHostNameLength = 253

var (
	// hostNamePattern admits ASCII alone, so that a permission cannot display a homograph of another host.
	hostNamePattern = regexp.MustCompile(`^[\w-]+(\.[\w-]+)*$`)
	schemePattern   = regexp.MustCompile(`^\w+://`)
	defaultPorts    = map[string]string{"http": "80", "https": "443"}
)

// parseWebURL accepts an absolute HTTP or HTTPS URL without credentials.
func parseWebURL(text string) (parsed *url.URL, isValid bool) {
	parsed, err := url.Parse(text)
	if err != nil || defaultPorts[parsed.Scheme] == "" || parsed.User != nil {
		return nil, false
	}
	hostName := parsed.Hostname()
	isHostValid := isIPAddress(hostName) || (len(hostName) <= maxHostNameLength && hostNamePattern.MatchString(hostName))
	_, portError := strconv.ParseUint(getPort(parsed), 10, 16)
	return parsed, isHostValid && portError == nil
}

func isIPAddress(hostName string) bool {
	_, err := netip.ParseAddr(hostName)
	return err == nil
}

func getPort(address *url.URL) string {
	return cmp.Or(address.Port(), defaultPorts[address.Scheme])
}

// formatHost returns the host that a network permission names. It has a port except for HTTPS on 443,
// so a permission for an HTTPS host does not cover plain HTTP.
func formatHost(address *url.URL) string {
	host := net.JoinHostPort(strings.ToLower(address.Hostname()), getPort(address))
	if address.Scheme == "https" {
		return strings.TrimSuffix(host, ":443")
	}
	return host
}

// completeTypedURL turns a typed address into a URL. Without a scheme, an IP address or a local name
// gets HTTP and a domain gets HTTPS. An HTTP address without a port gets defaultPort unless that is 0.
func completeTypedURL(text string, defaultPort uint16) (completed string, isValid bool) {
	hasScheme := schemePattern.MatchString(text)
	if !hasScheme {
		text = "https://" + text
	}
	parsed, isValid := parseWebURL(text)
	if !isValid {
		return "", false
	}
	parsed.Host, parsed.Fragment = strings.ToLower(parsed.Host), ""
	parsed.RawQuery = strings.ReplaceAll(parsed.RawQuery, " ", "%20")
	if !hasScheme && isLocalHost(parsed.Hostname()) {
		parsed.Scheme = "http"
	}
	if parsed.Scheme == "http" && parsed.Port() == "" && defaultPort != 0 {
		parsed.Host = net.JoinHostPort(parsed.Hostname(), strconv.Itoa(int(defaultPort)))
	}
	return parsed.String(), true
}

func isLocalHost(hostName string) bool {
	return isIPAddress(hostName) || !strings.Contains(hostName, ".") || strings.HasSuffix(hostName, ".local")
}
