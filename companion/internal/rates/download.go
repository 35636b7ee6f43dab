package rates

import (
	"context"
	"errors"
	"io"
	"net/http"
	"time"

	"maccontrolpad/companion/internal/protocol"
)

const (
	downloadTimeout  = 8 * time.Second
	maxResponseBytes = 1 << 20
)

// downloadTable requests sourceURL unchanged, with no cookie and no identifier. An unreachable source
// gives CodeFailed, and a malformed URL or response CodeInvalid. Errors omit the URL, which can hold a key.
func downloadTable(ctx context.Context, sourceURL string) (Table, error) {
	ctx, cancel := context.WithTimeout(ctx, downloadTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, sourceURL, nil)
	if err != nil || request.URL.Host == "" || (request.URL.Scheme != "http" && request.URL.Scheme != "https") {
		return nil, protocol.Errorf(protocol.CodeInvalid, "source must be an HTTP or HTTPS URL")
	}
	request.Header.Set("User-Agent", "MacControlPad")
	request.Close = true // The next request follows after cacheLifetime, so an idle connection is of no use.

	encoded, err := readResponse(request)
	if err != nil {
		return nil, protocol.Errorf(protocol.CodeFailed, "download rates from %s: %v", request.URL.Host, err)
	}
	if len(encoded) > maxResponseBytes {
		return nil, protocol.Errorf(protocol.CodeInvalid, "response of %s exceeds %d bytes", request.URL.Host, maxResponseBytes)
	}
	table, err := ParseTable(encoded)
	if err != nil {
		return nil, protocol.Errorf(protocol.CodeInvalid, "parse rates from %s: %v", request.URL.Host, err)
	}
	return table, nil
}

func readResponse(request *http.Request) ([]byte, error) {
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, errors.Unwrap(err) // The outer *url.Error contains the URL.
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, errors.New("status " + response.Status)
	}
	return io.ReadAll(io.LimitReader(response.Body, maxResponseBytes+1))
}
