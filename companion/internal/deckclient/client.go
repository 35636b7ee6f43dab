// Package deckclient is the deck's side of the link, for tests and benchmarks.
package deckclient

import (
	"crypto/hmac"
	"crypto/rand"
	"errors"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"maccontrolpad/companion/internal/channel"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/spake2"
)

// Pairing is a pairing for which the computer is displaying a code.
type Pairing struct {
	Socket *websocket.Conn

	parameters spake2.Parameters
}

// Connection is an encrypted connection on which no message has been sent yet.
type Connection struct {
	*channel.Channel
	Socket *websocket.Conn
}

// Dial opens a WebSocket to the companion at address, given as host:port.
func Dial(address string) (*websocket.Conn, error) {
	socket, _, err := new(websocket.Dialer).Dial("ws://"+address+"/", nil)
	return socket, err
}

// StartPairing asks the companion at address to display a code.
func StartPairing(address string) (*Pairing, error) {
	socket, err := Dial(address)
	if err != nil {
		return nil, err
	}
	return StartPairingOnSocket(socket)
}

// StartPairingOnSocket is StartPairing on an open socket, which it closes after an error.
func StartPairingOnSocket(socket *websocket.Conn) (*Pairing, error) {
	pairingID := uuid.NewString()
	challenge, err := ExchangeHandshake(socket, protocol.Handshake{Type: "pairStart", Version: protocol.Version, PairingID: pairingID})
	if err != nil {
		socket.Close()
		return nil, err
	}
	parameters := spake2.Parameters{Salt: challenge.Salt, PairingID: pairingID, ComputerID: challenge.ComputerID}
	return &Pairing{Socket: socket, parameters: parameters}, nil
}

// SubmitCode makes one attempt. A refusal is returned as a protocol.Refusal.
func (p *Pairing) SubmitCode(code string) (channel.Credentials, error) {
	p.parameters.Code = code
	exchange, err := spake2.Start(spake2.RoleDeck, p.parameters, rand.Reader)
	if err != nil {
		return channel.Credentials{}, err
	}
	reply, err := ExchangeHandshake(p.Socket, protocol.Handshake{Type: "pairShare", Share: exchange.Share})
	if err != nil {
		return channel.Credentials{}, err
	}
	keys, err := exchange.Finish(reply.Share)
	if err != nil {
		return channel.Credentials{}, err
	}
	reply, err = ExchangeHandshake(p.Socket, protocol.Handshake{Type: "pairConfirm", Confirmation: keys.DeckConfirmation})
	if err != nil {
		return channel.Credentials{}, err
	}
	if !hmac.Equal(reply.Confirmation, keys.ComputerConfirmation) {
		return channel.Credentials{}, errors.New("the computer's confirmation does not match")
	}
	return channel.Credentials{ComputerID: p.parameters.ComputerID, PairingID: p.parameters.PairingID, PairToken: keys.PairToken}, nil
}

// Connect completes the Noise handshake with the companion at address.
func Connect(address string, credentials channel.Credentials) (*Connection, error) {
	socket, err := Dial(address)
	if err != nil {
		return nil, err
	}
	return ConnectOnSocket(socket, credentials)
}

// ConnectOnSocket is Connect on an open socket, which it closes after an error.
func ConnectOnSocket(socket *websocket.Conn, credentials channel.Credentials) (*Connection, error) {
	opening := protocol.Handshake{Type: "connect", Version: protocol.Version, PairingID: credentials.PairingID}
	if err := socket.WriteJSON(opening); err != nil {
		socket.Close()
		return nil, err
	}
	secureChannel, err := channel.Initiate(socket, credentials, rand.Reader)
	if err != nil {
		socket.Close()
		return nil, err
	}
	return &Connection{Channel: secureChannel, Socket: socket}, nil
}

// ExchangeHandshake sends a cleartext message and returns the reply, or its protocol.Refusal.
func ExchangeHandshake(socket *websocket.Conn, message protocol.Handshake) (protocol.Handshake, error) {
	var reply protocol.Handshake
	if err := socket.WriteJSON(message); err != nil {
		return reply, err
	}
	if err := socket.ReadJSON(&reply); err != nil {
		return reply, err
	}
	if reply.Type == "error" {
		return reply, reply.Error
	}
	return reply, nil
}
