// Package channel carries JSON messages over a WebSocket inside Noise_NNpsk0_25519_ChaChaPoly_SHA256.
// docs/pairing.md defines the handshake and the framing.
package channel

import (
	"fmt"
	"io"

	"github.com/flynn/noise"
	"github.com/gorilla/websocket"
)

// Socket is the part of *websocket.Conn that a channel uses.
type Socket interface {
	ReadMessage() (messageType int, data []byte, err error)
	WriteMessage(messageType int, data []byte) error
}

// Credentials identify one pairing.
type Credentials struct {
	ComputerID string
	PairingID  string
	PairToken  []byte
}

// Accept runs the computer's side of the handshake. The first handshake message can be replayed, so
// the peer is authenticated only after the channel's first Receive succeeds.
func Accept(socket Socket, credentials Credentials, random io.Reader) (*Channel, error) {
	handshake, err := newHandshakeState(credentials, random, false)
	if err != nil {
		return nil, err
	}
	request, err := readBinaryFrame(socket)
	if err != nil {
		return nil, err
	}
	if _, _, _, err := handshake.ReadMessage(nil, request); err != nil {
		return nil, fmt.Errorf("read handshake message 1: %w", err)
	}
	response, deckCipher, computerCipher, err := handshake.WriteMessage(nil, nil)
	if err != nil {
		return nil, fmt.Errorf("write handshake message 2: %w", err)
	}
	if err := socket.WriteMessage(websocket.BinaryMessage, response); err != nil {
		return nil, err
	}
	return &Channel{socket: socket, sendCipher: computerCipher, receiveCipher: deckCipher}, nil
}

// Initiate runs the deck's side of the handshake.
func Initiate(socket Socket, credentials Credentials, random io.Reader) (*Channel, error) {
	handshake, err := newHandshakeState(credentials, random, true)
	if err != nil {
		return nil, err
	}
	request, _, _, err := handshake.WriteMessage(nil, nil)
	if err != nil {
		return nil, fmt.Errorf("write handshake message 1: %w", err)
	}
	if err := socket.WriteMessage(websocket.BinaryMessage, request); err != nil {
		return nil, err
	}
	response, err := readBinaryFrame(socket)
	if err != nil {
		return nil, err
	}
	_, deckCipher, computerCipher, err := handshake.ReadMessage(nil, response)
	if err != nil {
		return nil, fmt.Errorf("read handshake message 2: %w", err)
	}
	return &Channel{socket: socket, sendCipher: deckCipher, receiveCipher: computerCipher}, nil
}

func newHandshakeState(credentials Credentials, random io.Reader, isInitiator bool) (*noise.HandshakeState, error) {
	return noise.NewHandshakeState(noise.Config{
		CipherSuite:           noise.NewCipherSuite(noise.DH25519, noise.CipherChaChaPoly, noise.HashSHA256),
		Random:                random,
		Pattern:               noise.HandshakeNN,
		Initiator:             isInitiator,
		Prologue:              []byte("MacControlPad v1 link|" + credentials.ComputerID + "|" + credentials.PairingID),
		PresharedKey:          credentials.PairToken,
		PresharedKeyPlacement: 0,
	})
}

func readBinaryFrame(socket Socket) ([]byte, error) {
	messageType, frame, err := socket.ReadMessage()
	if err != nil {
		return nil, err
	}
	if messageType != websocket.BinaryMessage {
		return nil, fmt.Errorf("WebSocket message type is %d, expected binary", messageType)
	}
	return frame, nil
}
