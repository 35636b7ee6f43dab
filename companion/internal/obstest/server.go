// Package obstest is a fake OBS that speaks obs-websocket 5 on loopback, for tests and the stand-in computer.
package obstest

import (
	"crypto/sha256"
	"encoding/base64"
	"encoding/json"
	"errors"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"sync"
	"time"

	"github.com/google/renameio/v2"
	"github.com/gorilla/websocket"
)

// Mode is how the server answers connections.
type Mode string

// The modes of a Server.
const (
	ModeRunning       Mode = "running"
	ModeStarting      Mode = "starting"
	ModeStopped       Mode = "stopped"
	ModeWrongPassword Mode = "wrongPassword"
)

const (
	password, salt, challenge = "test-password", "salt", "challenge"

	opcodeHello, opcodeIdentified, opcodeEvent, opcodeResponse = 0, 2, 5, 7
	closeAuthenticationFailed, closeSessionInvalidated         = 4009, 4011
)

type fields = map[string]any

// Server starts in ModeRunning with the scenes Camera (live), Screen, Starting and Be right back.
type Server struct {
	httpServer *httptest.Server
	onCommand  func(requestType string, data map[string]any)

	// mutex also serializes writes to the sockets.
	mutex   sync.Mutex
	mode    Mode
	sockets map[*websocket.Conn]bool
	studio
}

// Start writes the server's settings into settingsDirectory, as OBS does. onCommand receives each
// request that is not a read.
func Start(settingsDirectory string, onCommand func(requestType string, data map[string]any)) (*Server, error) {
	s := &Server{onCommand: onCommand, mode: ModeRunning, sockets: map[*websocket.Conn]bool{}, studio: newStudio()}
	s.httpServer = httptest.NewServer(http.HandlerFunc(s.serveSocket))
	port := s.httpServer.Listener.Addr().(*net.TCPAddr).Port
	encoded, err := json.Marshal(fields{"server_enabled": true, "server_port": port, "server_password": password})
	directory := filepath.Join(settingsDirectory, "plugin_config", "obs-websocket")
	return s, errors.Join(err, os.MkdirAll(directory, 0o700), renameio.WriteFile(filepath.Join(directory, "config.json"), encoded, 0o600))
}

// Close stops the server.
func (s *Server) Close() {
	s.SetMode(ModeStopped)
	s.httpServer.Close()
}

// SetMode also drops every connection, as a restart does.
func (s *Server) SetMode(mode Mode) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.mode = mode
	s.closeSockets(websocket.CloseGoingAway)
}

// KickClients does what the Kick button of OBS's WebSocket settings does.
func (s *Server) KickClients() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.closeSockets(closeSessionInvalidated)
}

// SendEvent sends an event without changing the server's state.
func (s *Server) SendEvent(eventType string, data map[string]any) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.broadcastEvent(eventType, data)
}

func (s *Server) closeSockets(code int) {
	for socket := range s.sockets {
		closeSocket(socket, code)
	}
	clear(s.sockets)
}

func closeSocket(socket *websocket.Conn, code int) {
	socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(time.Second))
	socket.Close()
}

func (s *Server) broadcastEvent(eventType string, data fields) {
	for socket := range s.sockets {
		if writeFrame(socket, opcodeEvent, fields{"eventType": eventType, "eventData": data}) != nil {
			delete(s.sockets, socket)
		}
	}
}

func writeFrame(socket *websocket.Conn, opcode int, data fields) error {
	return socket.WriteJSON(fields{"op": opcode, "d": data})
}

func (s *Server) serveSocket(writer http.ResponseWriter, httpRequest *http.Request) {
	if s.isStopped() {
		http.Error(writer, "OBS is stopped", http.StatusServiceUnavailable)
		return
	}
	socket, err := new(websocket.Upgrader).Upgrade(writer, httpRequest, nil)
	if err != nil {
		return
	}
	defer socket.Close()
	writeFrame(socket, opcodeHello, fields{"rpcVersion": 1, "authentication": fields{"salt": salt, "challenge": challenge}})
	var identity struct {
		D struct{ Authentication string }
	}
	if socket.ReadJSON(&identity) != nil || !s.admitSocket(socket, identity.D.Authentication) {
		return
	}
	for {
		var frame struct{ D request }
		if socket.ReadJSON(&frame) != nil {
			return
		}
		s.answerRequest(socket, frame.D)
	}
}

func (s *Server) isStopped() bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.mode == ModeStopped
}

func (s *Server) admitSocket(socket *websocket.Conn, authentication string) (isAdmitted bool) {
	expected := password
	for _, suffix := range []string{salt, challenge} {
		digest := sha256.Sum256([]byte(expected + suffix))
		expected = base64.StdEncoding.EncodeToString(digest[:])
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.mode == ModeStopped || s.mode == ModeWrongPassword || authentication != expected {
		closeSocket(socket, closeAuthenticationFailed)
		return false
	}
	s.sockets[socket] = true
	return writeFrame(socket, opcodeIdentified, fields{"negotiatedRpcVersion": 1}) == nil
}
