package obs

import (
	"context"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"
	"io/fs"

	"github.com/gorilla/websocket"

	"maccontrolpad/companion/internal/protocol"
)

const (
	rpcVersion = 1
	// eventSubscriptions selects the General, Config, Scenes, Inputs, Outputs and Ui categories.
	eventSubscriptions = 1 | 2 | 4 | 8 | 64 | 1024

	closeAuthenticationFailed = 4009
	closeSessionInvalidated   = 4011
)

var (
	errNotRunning     = protocol.Errorf(protocol.CodeNotRunning, "OBS Studio")
	errServerDisabled = protocol.Errorf(protocol.CodeNotRunning, "OBS WebSocket Server")
	errWrongPassword  = protocol.NewPermissionError(protocol.PermissionOBSPassword)
)

type hello struct {
	Authentication *struct {
		Challenge string `json:"challenge"`
		Salt      string `json:"salt"`
	} `json:"authentication"`
}

// dialServer returns an identified socket to the OBS whose settings are in settingsDirectory.
func dialServer(ctx context.Context, settingsDirectory string) (*websocket.Conn, error) {
	server, err := readSettings(settingsDirectory)
	switch {
	case errors.Is(err, fs.ErrNotExist):
		return nil, errNotRunning
	case err != nil:
		return nil, err
	case !server.IsEnabled:
		return nil, errServerDisabled
	}
	socket, _, err := new(websocket.Dialer).DialContext(ctx, fmt.Sprintf("ws://127.0.0.1:%d", server.Port), nil)
	if err != nil {
		return nil, errNotRunning
	}
	stopClosing := context.AfterFunc(ctx, func() { socket.Close() })
	defer stopClosing()
	if err := identifyClient(socket, server.Password); err != nil {
		socket.Close()
		if websocket.IsCloseError(err, closeAuthenticationFailed) {
			return nil, errWrongPassword
		}
		return nil, errors.Join(ctx.Err(), fmt.Errorf("identify with OBS: %w", err))
	}
	return socket, nil
}

func identifyClient(socket *websocket.Conn, password string) error {
	var greeting frame[hello]
	if err := socket.ReadJSON(&greeting); err != nil {
		return err
	}
	identity := fields{"rpcVersion": rpcVersion, "eventSubscriptions": eventSubscriptions}
	if challenge := greeting.Data.Authentication; challenge != nil {
		identity["authentication"] = calculateAuthentication(password, challenge.Salt, challenge.Challenge)
	}
	if err := socket.WriteJSON(frame[fields]{Opcode: opcodeIdentify, Data: identity}); err != nil {
		return err
	}
	var answer frame[struct{}]
	if err := socket.ReadJSON(&answer); err != nil {
		return err
	}
	if answer.Opcode != opcodeIdentified {
		return fmt.Errorf("opcode is %d, expected %d", answer.Opcode, opcodeIdentified)
	}
	return nil
}

func calculateAuthentication(password, salt, challenge string) string {
	return hashToBase64(hashToBase64(password+salt) + challenge)
}

func hashToBase64(text string) string {
	digest := sha256.Sum256([]byte(text))
	return base64.StdEncoding.EncodeToString(digest[:])
}
