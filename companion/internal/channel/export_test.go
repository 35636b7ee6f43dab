package channel

import "github.com/gorilla/websocket"

// SendPlaintext encrypts one frame without adding its flag byte, as a faulty peer could.
func (c *Channel) SendPlaintext(plaintext []byte) error {
	frame, err := c.sendCipher.Encrypt(nil, nil, plaintext)
	if err != nil {
		return err
	}
	return c.socket.WriteMessage(websocket.BinaryMessage, frame)
}
