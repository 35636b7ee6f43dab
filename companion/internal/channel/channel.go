package channel

import (
	"errors"
	"fmt"
	"sync"

	"github.com/flynn/noise"
	"github.com/gorilla/websocket"
)

const (
	// MaxFrameSize is the size limit of one Noise message.
	MaxFrameSize = noise.MaxMsgLen
	// MaxMessageSize is the size limit of one reassembled JSON message.
	MaxMessageSize = 1 << 20

	authenticationTagSize = 16
	maxFragmentSize       = MaxFrameSize - authenticationTagSize - 1

	flagFinal     = 0
	flagContinued = 1
)

// ErrMessageTooLarge reports a message above MaxMessageSize. Send returns it before it writes anything.
var ErrMessageTooLarge = fmt.Errorf("message exceeds %d bytes", MaxMessageSize)

// Channel is an established encrypted connection. Any goroutine may call Send; one may call Receive.
type Channel struct {
	socket        Socket
	receiveCipher *noise.CipherState

	// sendMutex keeps the order of frames on the wire equal to the order of their implicit nonces.
	sendMutex  sync.Mutex
	sendCipher *noise.CipherState
}

// Send encrypts and writes one message.
func (c *Channel) Send(message []byte) error {
	if len(message) > MaxMessageSize {
		return ErrMessageTooLarge
	}
	c.sendMutex.Lock()
	defer c.sendMutex.Unlock()
	for len(message) > maxFragmentSize {
		if err := c.sendFragment(flagContinued, message[:maxFragmentSize]); err != nil {
			return err
		}
		message = message[maxFragmentSize:]
	}
	return c.sendFragment(flagFinal, message)
}

func (c *Channel) sendFragment(flag byte, fragment []byte) error {
	plaintext := make([]byte, 0, 1+len(fragment)+authenticationTagSize)
	plaintext = append(append(plaintext, flag), fragment...)
	frame, err := c.sendCipher.Encrypt(plaintext[:0], nil, plaintext)
	if err != nil {
		return fmt.Errorf("encrypt frame: %w", err)
	}
	return c.socket.WriteMessage(websocket.BinaryMessage, frame)
}

// Receive reads and decrypts one message. After an error the caller must close the socket.
func (c *Channel) Receive() ([]byte, error) {
	var message []byte
	for {
		frame, err := readBinaryFrame(c.socket)
		if err != nil {
			return nil, err
		}
		plaintext, err := c.receiveCipher.Decrypt(frame[:0], nil, frame)
		if err != nil {
			return nil, fmt.Errorf("decrypt frame: %w", err)
		}
		if len(plaintext) == 0 || plaintext[0] > flagContinued {
			return nil, errors.New("frame does not start with flag 0 or 1")
		}
		message = append(message, plaintext[1:]...)
		if len(message) > MaxMessageSize {
			return nil, ErrMessageTooLarge
		}
		if plaintext[0] == flagFinal {
			return message, nil
		}
	}
}
