// Package link accepts decks: it pairs them, authenticates them and routes their messages.
package link

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/url"
	"strings"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"maccontrolpad/companion/internal/pairing"
	"maccontrolpad/companion/internal/protocol"
)

const (
	handshakeTimeout      = 5 * time.Second
	maxHandshakeFrameSize = 1024
	maxHeaderSize         = 8 << 10
)

// Server is the WebSocket endpoint that decks connect to.
type Server struct {
	Registry *pairing.Registry
	Pairing  *pairing.Manager
	Hub      *Hub

	// connections is read-locked by each open socket, so that Serve can wait for all of them.
	connections sync.RWMutex
}

// Serve accepts connections until ctx ends, and returns after every session has been cleaned up.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	ctx, cancel := context.WithCancel(ctx)
	httpServer := &http.Server{
		Handler:           http.HandlerFunc(s.handleUpgrade),
		ReadHeaderTimeout: handshakeTimeout,
		ReadTimeout:       handshakeTimeout,
		MaxHeaderBytes:    maxHeaderSize,
		BaseContext:       func(net.Listener) context.Context { return ctx },
	}
	httpServer.SetKeepAlivesEnabled(false)
	context.AfterFunc(ctx, func() { httpServer.Close() })
	s.Registry.OnChange(s.closeRevokedSessions)

	err := httpServer.Serve(limitConnections(listener))
	cancel()
	s.connections.Lock()
	defer s.connections.Unlock()
	if errors.Is(err, http.ErrServerClosed) {
		return nil
	}
	return err
}

func (s *Server) closeRevokedSessions() {
	for _, session := range s.Hub.ListSessions() {
		if _, isPaired := s.Registry.FindDevice(session.PairingID); !isPaired {
			session.Close()
		}
	}
}

func (s *Server) handleUpgrade(writer http.ResponseWriter, request *http.Request) {
	s.connections.RLock()
	defer s.connections.RUnlock()
	upgrader := websocket.Upgrader{HandshakeTimeout: handshakeTimeout, CheckOrigin: isAllowedOrigin}
	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the HTTP error.
	}
	defer socket.Close()
	stopClosing := context.AfterFunc(request.Context(), func() { socket.Close() })
	defer stopClosing()

	err = s.serveSocket(request.Context(), socket)
	if refusal, isRefusal := errors.AsType[protocol.Refusal](err); isRefusal {
		err = errors.Join(err, writeHandshake(socket, protocol.Handshake{Type: "error", Error: refusal}))
	}
	slog.Debug("connection ended", "address", request.RemoteAddr, "error", err)
}

func (s *Server) serveSocket(ctx context.Context, socket *websocket.Conn) error {
	socket.SetReadLimit(maxHandshakeFrameSize)
	opening, err := readHandshake(socket, time.Now().Add(handshakeTimeout))
	if err != nil {
		return err
	}
	if opening.Type != "pairStart" && opening.Type != "connect" {
		return fmt.Errorf("opening message type is %q, expected pairStart or connect", opening.Type)
	}
	if opening.Version != protocol.Version {
		return protocol.ErrUnsupportedVersion
	}
	if opening.Type == "pairStart" {
		return s.servePairing(socket, opening.PairingID)
	}
	return s.serveSession(ctx, socket, opening.PairingID)
}

// isAllowedOrigin keeps web sites from raising the pairing prompt through the user's browser.
// React Native sends an Origin with the target's own host; the app's preview is served on loopback.
func isAllowedOrigin(request *http.Request) bool {
	header := request.Header.Get("Origin")
	if header == "" {
		return true
	}
	origin, err := url.Parse(header)
	if err != nil {
		return false
	}
	target := url.URL{Host: request.Host}
	hostname := origin.Hostname()
	return strings.EqualFold(hostname, target.Hostname()) || hostname == "localhost" || net.ParseIP(hostname).IsLoopback()
}
