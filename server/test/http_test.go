package test

import (
	"context"
	"net"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"maccontrolpad/server/internal/api"
	"maccontrolpad/server/internal/app"
)

// mailerFunc is a mailer that runs a test's function in the middle of a request.
type mailerFunc func(ctx context.Context) error

func (f mailerFunc) SendCode(ctx context.Context, _, _, _ string) error { return f(ctx) }

func (f mailerFunc) replaceMailer(options *app.Options) { options.Mailer = f }

func TestContractIsValidOpenAPI(t *testing.T) {
	contract, err := loadContract()

	require.NoError(t, err)
	require.NoError(t, contract.Validate(t.Context()))
}

func TestStaticFilesAreServed(t *testing.T) {
	server := startServer(t)
	for urlPath, filePath := range map[string]string{"/openapi.yaml": "../openapi.yaml", "/privacy": "../static/privacy.html"} {
		expected, err := os.ReadFile(filePath)
		require.NoError(t, err)

		actual := server.sendUnchecked(server.createRequest(http.MethodGet, urlPath, nil))

		require.Equal(t, string(expected), string(actual.body))
	}
}

func TestOversizedBodyIsRefused(t *testing.T) {
	actual := startServer(t).requestCode(strings.Repeat("a", 33<<10))

	require.Equal(t, api.ErrorCodeBodyTooLarge, actual.failure.Code)
}

func TestInvalidBodyIsRefusedWithItsCause(t *testing.T) {
	server := startServer(t)
	bodiesByExpectedMessage := map[string]any{
		`"layout" is unsupported`: map[string]any{"email": anaEmail, "layout": "Photoshop"},
		`"email" is missing`:      map[string]any{},
		"must be a string":        map[string]any{"email": 5},
		"not JSON":                nil,
		"Enter an e-mail address": api.CodeRequest{Email: "ana"},
	}

	for expected, body := range bodiesByExpectedMessage {
		require.Contains(t, server.sendPost("/auth/code", body).failure.Message, expected)
	}
}

func TestPanicIsLoggedAndHiddenFromTheClient(t *testing.T) {
	server := startServer(t, mailerFunc(func(context.Context) error { panic("private detail") }).replaceMailer)

	actual := server.requestCode(anaEmail)

	require.Equal(t, api.ErrorCodeInternal, actual.failure.Code)
	require.NotContains(t, string(actual.body), "private detail")
	require.Contains(t, server.readLog(), "private detail")
}

func TestLogHoldsNoCodeTokenReceiptAddressOrLocation(t *testing.T) {
	server := startServer(t)
	phone := server.signInWithPro("phone")[0]
	phone.watchSlots().Close()
	code := server.receiveCode(anaEmail)
	server.submitCode(anaEmail, code, "invalid device id")
	server.sendGet("/weather?city=Lisbon")
	server.weather.Close()
	server.sendGet("/weather?city=Madrid")
	server.sendGet("/weather?lat=-71.23&lon=-171.45")
	server.sendGet("/weather?lat=-71,23&lon=-171,45")
	require.NoError(t, server.stop())

	log := strings.ToLower(server.readLog())

	require.Contains(t, log, `"route":"/weather","status":503`)
	require.NotRegexp(t, `[^\d.]`+code, log) // The fraction of a timestamp can hold the same digits.
	for _, secret := range []string{strings.ToLower(phone.token), "order-1", anaEmail, "lisbon", "madrid", "-71", "-171"} {
		require.NotContains(t, log, secret)
	}
}

func TestShutdownLetsARequestInProgressFinish(t *testing.T) {
	started, resumed := make(chan struct{}), make(chan struct{})
	server := startServer(t, mailerFunc(func(ctx context.Context) error {
		close(started)
		<-resumed
		return ctx.Err()
	}).replaceMailer)
	replies := make(chan reply, 1)
	go func() {
		defer close(replies)
		replies <- server.requestCode(anaEmail)
	}()
	<-started

	go server.stop()
	require.Eventually(t, server.isRefusingConnections, eventTimeout, 10*time.Millisecond)
	close(resumed)

	require.Equal(t, http.StatusNoContent, (<-replies).status)
}

func (s *testServer) isRefusingConnections() bool {
	connection, err := net.Dial("tcp", s.address)
	if err == nil {
		connection.Close()
	}
	return err != nil
}
