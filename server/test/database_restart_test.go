package test

import (
	"context"
	"io"
	"net"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"maccontrolpad/server/internal/api"
	"maccontrolpad/server/internal/app"
)

// databaseProxy sits between the server and PostgreSQL, and drops connections as a restart does.
type databaseProxy struct {
	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

func startServerBehindProxy(t *testing.T) (*testServer, *databaseProxy) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	proxy := &databaseProxy{}
	return startServer(t, func(options *app.Options) {
		config := options.Pool.Config()
		direct, err := pgconn.ConnectConfig(t.Context(), &config.ConnConfig.Config)
		require.NoError(t, err)
		defer direct.Close(t.Context())
		go proxy.acceptConnections(listener, direct.Conn().RemoteAddr())

		config.ConnConfig.DialFunc = func(ctx context.Context, _, _ string) (net.Conn, error) {
			return new(net.Dialer).DialContext(ctx, "tcp", listener.Addr().String())
		}
		options.Pool = openPool(t, config)
	}), proxy
}

func (p *databaseProxy) acceptConnections(listener net.Listener, target net.Addr) {
	for {
		client, err := listener.Accept()
		if err != nil {
			return
		}
		go p.forwardConnection(client, target)
	}
}

func (p *databaseProxy) forwardConnection(client net.Conn, target net.Addr) {
	defer client.Close()
	if !p.trackConnection(client) {
		return
	}
	database, err := net.Dial(target.Network(), target.String())
	if err != nil {
		return
	}
	go func() {
		defer database.Close()
		io.Copy(database, client)
	}()
	io.Copy(client, database)
}

func (p *databaseProxy) trackConnection(client net.Conn) (isAccepted bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, client)
	return !p.isDown
}

// setIsDown also closes every open connection.
func (p *databaseProxy) setIsDown(isDown bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = isDown
	for _, connection := range p.connections {
		connection.Close()
	}
}

func TestHealthFollowsTheDatabase(t *testing.T) {
	server, proxy := startServerBehindProxy(t)
	require.Equal(t, http.StatusNoContent, server.sendGet("/healthz").status)

	proxy.setIsDown(true)

	require.Equal(t, api.ErrorCodeDatabaseUnavailable, server.sendGet("/healthz").failure.Code)
}

func TestDatabaseRestartNeedsNoServerRestart(t *testing.T) {
	server, proxy := startServerBehindProxy(t)
	phone := server.signInWithPro("phone")[0]
	proxy.setIsDown(true)
	require.Equal(t, api.ErrorCodeInternal, phone.verifyEntitlement().failure.Code)

	proxy.setIsDown(false)

	require.Eventually(t, func() bool { return phone.verifyEntitlement().status == http.StatusOK }, eventTimeout, 50*time.Millisecond)
}

func TestOpenSocketIsToldToRefreshAfterADatabaseRestart(t *testing.T) {
	server, proxy := startServerBehindProxy(t)
	server.waitForChangeFeeds(1)
	socket := server.signIn(anaEmail, "phone").watchSlots()

	proxy.setIsDown(true)
	proxy.setIsDown(false)

	requireSlotsChanged(t, socket)
}
