package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"maccontrolpad/server/internal/failure"
)

const (
	sessionSubprotocol = "session"
	pingInterval       = 25 * time.Second
	pongTimeout        = 60 * time.Second
	socketWriteTimeout = 10 * time.Second
)

var slotsChangedMessage = []byte(`{"type":"slotsChanged"}`)

var upgrader = websocket.Upgrader{
	Subprotocols: []string{sessionSubprotocol},
	// The credential is a token and not a cookie, so a page from another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
	Error: func(w http.ResponseWriter, r *http.Request, _ int, reason error) {
		writeError(w, r, failure.NewInvalidRequest(reason.Error()))
	},
}

// watchSlots implements GET /devices/events.
func (a *API) watchSlots(w http.ResponseWriter, r *http.Request) {
	token := getSubprotocolToken(r)
	session, err := a.Auth.FindSession(r.Context(), token)
	if err != nil {
		writeError(w, r, err)
		return
	}
	changes, unsubscribe, err := a.ChangeFeed.Subscribe(session.AccountID)
	if err != nil {
		writeError(w, r, err)
		return
	}
	defer unsubscribe()

	socket, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		return // upgrader.Error has answered.
	}
	defer socket.Close()
	addErrorToLog(r, a.forwardChanges(r.Context(), socket, changes, token))
}

// forwardChanges returns when the client disconnects, its session ends or the server shuts down.
func (a *API) forwardChanges(ctx context.Context, socket *websocket.Conn, changes <-chan struct{}, token string) error {
	disconnected := watchForDisconnect(socket)
	pings := time.Tick(pingInterval)
	for {
		select {
		case <-disconnected:
			return nil
		case <-a.Shutdown:
			return writeMessage(socket, websocket.CloseMessage, websocket.FormatCloseMessage(websocket.CloseGoingAway, ""))
		case <-pings:
			if err := writeMessage(socket, websocket.PingMessage, nil); err != nil {
				return err
			}
		case <-changes:
			if err := writeMessage(socket, websocket.TextMessage, slotsChangedMessage); err != nil {
				return err
			}
			if _, err := a.Auth.FindSession(ctx, token); err != nil {
				return err
			}
		}
	}
}

// watchForDisconnect processes control frames. A client has nothing to send, so a message also ends the connection.
func watchForDisconnect(socket *websocket.Conn) <-chan struct{} {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		if extendDeadline("") == nil {
			_, _, _ = socket.NextReader()
		}
	}()
	return disconnected
}

func writeMessage(socket *websocket.Conn, messageType int, data []byte) error {
	if err := socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return socket.WriteMessage(messageType, data)
}

func getSubprotocolToken(r *http.Request) string {
	if offered := websocket.Subprotocols(r); len(offered) == 2 && offered[0] == sessionSubprotocol {
		return offered[1]
	}
	return ""
}
