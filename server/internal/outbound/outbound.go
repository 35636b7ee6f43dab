// Package outbound calls the JSON APIs of the stores and the weather source.
package outbound

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
)

const maxReplyBytes = 4 << 20

// StatusError is an HTTP status outside 200 to 299.
type StatusError int

func (e StatusError) Error() string { return fmt.Sprintf("HTTP status %d", int(e)) }

// Request is one call. Method defaults to GET; BearerToken and JSONBody are optional.
type Request struct {
	Method      string
	URL         string
	BearerToken string
	JSONBody    string
}

// SendRequest decodes the response into reply, unless reply is nil. Its errors omit the URL, which
// can hold a location, a purchase token or an API key.
func SendRequest(ctx context.Context, client *http.Client, request Request, reply any) error {
	response, err := fetchResponse(ctx, client, request)
	if urlError, hasURL := errors.AsType[*url.Error](err); hasURL {
		return urlError.Err
	}
	if err != nil {
		return err
	}
	defer response.Body.Close()

	if response.StatusCode < 200 || response.StatusCode > 299 {
		return StatusError(response.StatusCode)
	}
	if reply == nil {
		return nil
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxReplyBytes)).Decode(reply); err != nil {
		return fmt.Errorf("decode reply: %w", err)
	}
	return nil
}

func fetchResponse(ctx context.Context, client *http.Client, request Request) (*http.Response, error) {
	httpRequest, err := http.NewRequestWithContext(ctx, request.Method, request.URL, strings.NewReader(request.JSONBody))
	if err != nil {
		return nil, err
	}
	if request.BearerToken != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+request.BearerToken)
	}
	if request.JSONBody != "" {
		httpRequest.Header.Set("Content-Type", "application/json")
	}
	return client.Do(httpRequest)
}
