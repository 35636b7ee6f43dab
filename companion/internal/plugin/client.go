package plugin

import (
	"errors"
	"io"
	"net/http"
	"net/url"
	"time"

	"maccontrolpad/companion/internal/protocol"
)

const (
	httpTimeout      = 10 * time.Second
	maxRedirectCount = 5
	maxResponseSize  = maxManifestSize
)

// sendRequest returns up to maxResponseSize+1 bytes of a successful response. checkURL runs before
// the request and before each redirect. No error holds a URL, a header or a body, which can contain
// a secret.
func sendRequest(transport http.RoundTripper, request *http.Request, checkURL func(*url.URL) error) ([]byte, error) {
	if err := checkURL(request.URL); err != nil {
		return nil, err
	}
	client := &http.Client{
		Transport: transport,
		Timeout:   httpTimeout,
		CheckRedirect: func(next *http.Request, previous []*http.Request) error {
			next.Header.Del("Referer")
			if err := checkRedirect(next, previous); err != nil {
				return err
			}
			return checkURL(next.URL)
		},
	}
	response, err := client.Do(request)
	if err != nil {
		return nil, redactTransportError(request, err)
	}
	defer response.Body.Close()
	if response.StatusCode >= http.StatusMultipleChoices {
		return nil, protocol.Errorf(codeRefused, "HTTP %d", response.StatusCode)
	}
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseSize+1))
	if err != nil {
		return nil, redactTransportError(request, err)
	}
	return body, nil
}

func checkRedirect(next *http.Request, previous []*http.Request) error {
	if len(previous) > maxRedirectCount {
		return protocol.Errorf(protocol.CodeFailed, "more than %d redirects", maxRedirectCount)
	}
	if previous[len(previous)-1].URL.Scheme == "https" && next.URL.Scheme != "https" {
		return protocol.Errorf(protocol.CodeFailed, "redirect from HTTPS to another scheme")
	}
	return nil
}

func redactTransportError(request *http.Request, err error) error {
	if refusal, isRefusal := errors.AsType[*protocol.Error](err); isRefusal {
		return refusal
	}
	if contextError := request.Context().Err(); contextError != nil {
		return contextError
	}
	return protocol.Errorf(codeUnreachable, "%s", formatHost(request.URL))
}
