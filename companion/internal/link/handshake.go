package link

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net"
	"time"

	"github.com/gorilla/websocket"

	"maccontrolpad/companion/internal/channel"
	"maccontrolpad/companion/internal/pairing"
	"maccontrolpad/companion/internal/protocol"
)

const maxDeviceNameLength = 64

type helloMessage struct {
	Type       string `json:"t"`
	DeviceName string `json:"deviceName"`
}

// servePairing displays a code and answers attempts until one succeeds or the code expires.
func (s *Server) servePairing(socket *websocket.Conn, pairingID string) error {
	challenge, err := s.Pairing.StartChallenge(pairingID)
	if err != nil {
		return err
	}
	defer challenge.Close()

	reply := protocol.Handshake{Type: "pairChallenge", ComputerID: s.Registry.ComputerID(), Salt: challenge.Salt()}
	for {
		if err := writeHandshake(socket, reply); err != nil || reply.Type == "pairConfirm" {
			return err
		}
		message, err := readHandshake(socket, challenge.ExpiresAt)
		if networkError, isNetworkError := errors.AsType[net.Error](err); isNetworkError && networkError.Timeout() {
			return protocol.ErrCodeExpired
		}
		if err != nil {
			return err
		}
		if reply, err = answerPairingMessage(challenge, message); err != nil {
			return err
		}
	}
}

func answerPairingMessage(challenge *pairing.Challenge, message protocol.Handshake) (protocol.Handshake, error) {
	switch message.Type {
	case "pairShare":
		share, err := challenge.AnswerShare(message.Share)
		return protocol.Handshake{Type: "pairShare", Share: share}, err
	case "pairConfirm":
		confirmation, err := challenge.AnswerConfirmation(message.Confirmation)
		if errors.Is(err, protocol.ErrWrongCode) {
			return protocol.Handshake{Type: "error", Error: protocol.ErrWrongCode}, nil
		}
		return protocol.Handshake{Type: "pairConfirm", Confirmation: confirmation}, err
	default:
		return protocol.Handshake{}, fmt.Errorf("message type is %q, expected pairShare or pairConfirm", message.Type)
	}
}

// serveSession authenticates a paired deck and routes its messages until the connection ends.
// The read deadline of the opening message also bounds the Noise handshake and the hello.
func (s *Server) serveSession(ctx context.Context, socket *websocket.Conn, pairingID string) error {
	device, isPaired := s.Registry.FindDevice(pairingID)
	if !isPaired {
		return protocol.ErrUnknownPairing
	}
	credentials := channel.Credentials{ComputerID: s.Registry.ComputerID(), PairingID: pairingID, PairToken: device.PairToken}
	secureChannel, err := channel.Accept(socket, credentials, rand.Reader)
	if err != nil {
		return err
	}
	deviceName, err := readDeviceName(secureChannel)
	if err != nil {
		return err
	}
	if deviceName != device.Name {
		if err := s.Registry.RenameDevice(pairingID, deviceName); err != nil {
			return err
		}
	}
	socket.SetReadLimit(channel.MaxFrameSize)

	session := newSession(ctx, socket, secureChannel, pairingID, deviceName)
	s.Hub.addSession(session)
	defer s.Hub.removeSession(session)
	s.closeRevokedSessions() // The user may have removed the device during its handshake.
	return session.routeMessages()
}

func readDeviceName(secureChannel *channel.Channel) (string, error) {
	encoded, err := secureChannel.Receive()
	if err != nil {
		return "", err
	}
	hello, err := protocol.Decode[helloMessage](encoded)
	if err != nil {
		return "", err
	}
	if hello.Type != "hello" {
		return "", fmt.Errorf("first message type is %q, expected hello", hello.Type)
	}
	name := []rune(hello.DeviceName)
	return string(name[:min(len(name), maxDeviceNameLength)]), nil
}

func readHandshake(socket *websocket.Conn, deadline time.Time) (protocol.Handshake, error) {
	var message protocol.Handshake
	if err := socket.SetReadDeadline(deadline); err != nil {
		return message, err
	}
	err := socket.ReadJSON(&message)
	return message, err
}

func writeHandshake(socket *websocket.Conn, message protocol.Handshake) error {
	if err := socket.SetWriteDeadline(time.Now().Add(handshakeTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(message)
}
