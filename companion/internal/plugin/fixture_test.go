package plugin

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"reflect"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/state"
)

const (
	testPluginID      = "sample"
	addressPermission = "network:setting:address"
)

// recorder is a list that several goroutines append to.
type recorder[T any] struct {
	mutex sync.Mutex
	items []T
}

func (r *recorder[T]) recordItem(item T) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.items = append(r.items, item)
}

func (r *recorder[T]) listItems() []T {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.items)
}

type receivedRequest struct {
	Method, URI, Body string
	Header            http.Header
}

// testServer is a loopback HTTP server that records its requests.
type testServer struct {
	*httptest.Server
	recorder[receivedRequest]
	host string
}

func startTestServer(t *testing.T, handler http.Handler) *testServer {
	server := &testServer{}
	server.Server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		server.recordItem(receivedRequest{request.Method, request.RequestURI, string(body), request.Header})
		handler.ServeHTTP(writer, request)
	}))
	t.Cleanup(server.Close)
	server.host = server.Listener.Addr().String()
	return server
}

// findRequest returns the first request with the given method.
func (s *testServer) findRequest(t *testing.T, method string) receivedRequest {
	t.Helper()
	request, found := findItem(s.listItems(), func(request receivedRequest) bool { return request.Method == method })
	require.True(t, found, "no %s request", method)
	return request
}

func respondWith(body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { fmt.Fprint(writer, body) }
}

// testComputer is the plugin service behind a real link, with a fake desktop.
type testComputer struct {
	*linktest.Deck
	t            *testing.T
	dependencies Dependencies
	desktop      recorder[string]
	// pluginID is the plugin that the helper methods address.
	pluginID string
}

func startComputer(t *testing.T, options ...func(*Dependencies)) *testComputer {
	hub, engine := linktest.NewHub(), action.NewEngine()
	computer := &testComputer{t: t, pluginID: testPluginID}
	for kind, field := range map[string]string{"shortcut": "keys", "launch": "url", "automation": "name"} {
		action.Register(engine, kind, action.Executor[map[string]string]{Run: func(_ context.Context, payload map[string]string) error {
			computer.desktop.recordItem(kind + " " + payload[field])
			return nil
		}})
	}
	computer.dependencies = Dependencies{
		Hub:    hub,
		Engine: engine,
		State:  state.NewStore(hub),
		TypeText: func(_ context.Context, text string) error {
			computer.desktop.recordItem("text " + text)
			return nil
		},
		DataDirectory:   linktest.OpenDirectory(t),
		ImportDirectory: t.TempDir(),
		Transport:       &http.Transport{},
	}
	for _, applyOption := range options {
		applyOption(&computer.dependencies)
	}
	Register(computer.dependencies)
	hub.OnConnect(engine.Attach)
	computer.Deck = linktest.StartServer(t, hub).ConnectDeck(t)
	return computer
}

// buildManifest returns a plugin with one action, "run", that has the given JSON members.
func buildManifest(permissions, actionMembers string) string {
	return fmt.Sprintf(`{
		"id": "sample", "name": "Sample", "version": "1.0.0",
		"permissions": [%s],
		"settings": [
			{"key": "address", "label": "Address", "type": "url"},
			{"key": "token", "label": "Token", "secret": true},
			{"key": "note", "label": "Note", "default": "hello"}
		],
		"actions": [{"id": "run", "name": "Run", %s}]
	}`, permissions, actionMembers)
}

const (
	networkPermission  = `{"kind": "network", "hostSetting": "address", "reason": "Calls your server."}`
	shortcutPermission = `{"kind": "shortcut", "reason": "Saves."}`
	textPermission     = `{"kind": "text", "reason": "Types."}`
	pingSteps          = `"steps": [{"http": {"url": "{{settings.address}}/ping"}}]`
	saveSteps          = `"steps": [{"shortcut": "cmd+s"}]`
)

func decodeJSON[T any](t *testing.T, encoded []byte) T {
	t.Helper()
	value, err := protocol.Decode[T](encoded)
	require.NoError(t, err)
	return value
}

func requireSuccess(t *testing.T, result linktest.Result) {
	t.Helper()
	require.True(t, result.OK, "%s: %s", result.Error, result.Detail)
}

func requireFailure(t *testing.T, result linktest.Result, expectedCode protocol.ErrorCode, expectedDetail string) {
	t.Helper()
	require.Equal(t, linktest.Result{Error: expectedCode, Detail: expectedDetail}, result)
}

func (c *testComputer) writeImportFile(fileName, content string) {
	require.NoError(c.t, os.WriteFile(filepath.Join(c.dependencies.ImportDirectory, fileName), []byte(content), 0o600))
}

func (c *testComputer) reviewSource(field, value string) linktest.Result {
	return c.Request(fmt.Sprintf(`{"t":"pluginReview","source":{%q:%q}}`, field, value))
}

func (c *testComputer) installReviewed(result linktest.Result) linktest.Result {
	c.t.Helper()
	requireSuccess(c.t, result)
	reviewed := decodeJSON[review](c.t, result.Data)
	c.pluginID = reviewed.Plugin.ID
	return c.Request(fmt.Sprintf(`{"t":"pluginInstall","digest":%q}`, reviewed.Digest))
}

func (c *testComputer) reviewManifest(content string) linktest.Result {
	c.writeImportFile("plugin.json", content)
	return c.reviewSource("file", "plugin.json")
}

func (c *testComputer) installManifest(content string) {
	c.t.Helper()
	requireSuccess(c.t, c.installReviewed(c.reviewManifest(content)))
}

func (c *testComputer) saveSettings(values map[string]string) linktest.Result {
	encoded, err := json.Marshal(values)
	require.NoError(c.t, err)
	return c.Request(fmt.Sprintf(`{"t":"pluginSettings","pluginId":%q,"values":%s}`, c.pluginID, encoded))
}

func (c *testComputer) saveSetting(key, value string) {
	c.t.Helper()
	requireSuccess(c.t, c.saveSettings(map[string]string{key: value}))
}

func (c *testComputer) setGrant(key, host string, isGranted bool) linktest.Result {
	return c.Request(fmt.Sprintf(`{"t":"pluginGrant","pluginId":%q,"permissionKey":%q,"host":%q,"granted":%t}`, c.pluginID, key, host, isGranted))
}

func (c *testComputer) grantPermissions(keys ...string) {
	c.t.Helper()
	for _, key := range keys {
		requireSuccess(c.t, c.setGrant(key, "", true))
	}
}

// allowServer makes server the plugin's address and grants its host.
func (c *testComputer) allowServer(server *testServer) {
	c.t.Helper()
	c.saveSetting("address", server.host)
	requireSuccess(c.t, c.setGrant(addressPermission, server.host, true))
}

func (c *testComputer) formatAction(actionID string) string {
	return fmt.Sprintf(`{"kind":"plugin","payload":{"pluginId":%q,"actionId":%q}}`, c.pluginID, actionID)
}

func (c *testComputer) pressAction(actionID string) linktest.Result {
	return c.Request(fmt.Sprintf(`{"t":"action","action":%s}`, c.formatAction(actionID)))
}

func (c *testComputer) sendValue(actionID string, value float64) linktest.Result {
	return c.Request(fmt.Sprintf(`{"t":"action","action":%s,"value":%v}`, c.formatAction(actionID), value))
}

// restart returns a new service on the same data directory.
func (c *testComputer) restart() *testComputer {
	return startComputer(c.t, func(dependencies *Dependencies) { dependencies.DataDirectory = c.dependencies.DataDirectory })
}

// readStoredList returns the "plugins" message that a deck receives after a restart.
func (c *testComputer) readStoredList() string {
	return c.restart().WaitForMessage("plugins")
}

func (c *testComputer) waitForState(expected state.Values) {
	c.t.Helper()
	for {
		actual := decodeJSON[struct{ Values state.Values }](c.t, []byte(c.WaitForMessage("state")))
		if reflect.DeepEqual(expected, actual.Values) {
			return
		}
	}
}
