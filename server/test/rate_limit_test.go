package test

import (
	"fmt"
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/server/internal/api"
	"maccontrolpad/server/internal/app"
)

func trustOneProxy(options *app.Options) { options.TrustedProxyCount = 1 }

// requestForwardedCodes requests codes for 31 addresses, one more than a client may. The request's
// index fills the verb in clientAddressFormat.
func (s *testServer) requestForwardedCodes(clientAddressFormat string) map[api.ErrorCode]int {
	return sendConcurrently(31, func(index int) reply {
		request := s.createRequest(http.MethodPost, "/auth/code", api.CodeRequest{Email: fmt.Sprintf("user%d@example.com", index)})
		request.Header.Set("X-Forwarded-For", fmt.Sprintf(clientAddressFormat, index))
		return s.sendRequest(request)
	})
}

func TestLimitPerAddressHoldsAcrossInstances(t *testing.T) {
	first := startServer(t)
	instances := []*testServer{first, first.startInstance()}

	actual := sendConcurrently(12, func(index int) reply { return instances[index%2].requestCode(anaEmail) })

	require.Equal(t, map[api.ErrorCode]int{succeeded: 5, api.ErrorCodeRateLimited: 7}, actual)
	require.Len(t, first.inbox.ListMessages(), 5)
}

func TestLimitedReplySaysWhenToRetry(t *testing.T) {
	server := startServer(t)
	for range 5 {
		server.receiveCode(anaEmail)
	}

	actual := server.requestCode(anaEmail)

	require.InDelta(t, 15*60, actual.failure.RetryAfterSeconds, 120)
	require.Equal(t, strconv.Itoa(actual.failure.RetryAfterSeconds), actual.header.Get("Retry-After"))
}

func TestLimitPerClientIgnoresForwardedAddressesByDefault(t *testing.T) {
	actual := startServer(t).requestForwardedCodes("192.0.2.%d")

	require.Equal(t, map[api.ErrorCode]int{succeeded: 30, api.ErrorCodeRateLimited: 1}, actual)
}

func TestLimitPerClientSeparatesTheClientsOfATrustedProxy(t *testing.T) {
	actual := startServer(t, trustOneProxy).requestForwardedCodes("192.0.2.%d")

	require.Equal(t, map[api.ErrorCode]int{succeeded: 31}, actual)
}

func TestLimitPerClientCountsAnIPv6NetworkAsOneClient(t *testing.T) {
	actual := startServer(t, trustOneProxy).requestForwardedCodes("2001:db8::%d")

	require.Equal(t, map[api.ErrorCode]int{succeeded: 30, api.ErrorCodeRateLimited: 1}, actual)
}
