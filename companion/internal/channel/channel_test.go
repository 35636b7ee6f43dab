package channel_test

import (
	"bytes"
	"crypto/rand"
	"io"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"maccontrolpad/companion/internal/channel"
	"maccontrolpad/companion/internal/linktest"
)

// memorySocket is one end of a buffered in-memory WebSocket.
type memorySocket struct {
	incoming, outgoing chan []byte
}

func newMemorySocket(incomingFrames ...[]byte) memorySocket {
	socket := memorySocket{incoming: make(chan []byte, 64), outgoing: make(chan []byte, 64)}
	for _, frame := range incomingFrames {
		socket.incoming <- bytes.Clone(frame)
	}
	return socket
}

func (s memorySocket) ReadMessage() (int, []byte, error) {
	frame, isOpen := <-s.incoming
	if !isOpen {
		return 0, nil, io.EOF
	}
	return websocket.BinaryMessage, frame, nil
}

func (s memorySocket) WriteMessage(_ int, frame []byte) error {
	s.outgoing <- bytes.Clone(frame)
	return nil
}

func getCredentials(vector linktest.PairingVector) channel.Credentials {
	return channel.Credentials{ComputerID: vector.ComputerID, PairingID: vector.PairingID, PairToken: vector.PairToken}
}

// acceptVector completes the vector's handshake on a socket that then delivers transportFrames.
func acceptVector(t *testing.T, vector linktest.PairingVector, transportFrames ...[]byte) (*channel.Channel, memorySocket) {
	t.Helper()
	socket := newMemorySocket(append([][]byte{vector.Noise.Messages[0].Ciphertext}, transportFrames...)...)
	close(socket.incoming)
	computer, err := channel.Accept(socket, getCredentials(vector), bytes.NewReader(vector.Noise.ResponderEphemeral))
	require.NoError(t, err)
	return computer, socket
}

func connectChannels(t *testing.T) (deck, computer *channel.Channel) {
	t.Helper()
	credentials := getCredentials(linktest.LoadPairingVector(t))
	deckSocket := newMemorySocket()
	var group errgroup.Group
	group.Go(func() (err error) {
		computer, err = channel.Accept(memorySocket{incoming: deckSocket.outgoing, outgoing: deckSocket.incoming}, credentials, rand.Reader)
		return err
	})
	deck, err := channel.Initiate(deckSocket, credentials, rand.Reader)
	require.NoError(t, err)
	require.NoError(t, group.Wait())
	return deck, computer
}

func TestComputerReproducesTheVector(t *testing.T) {
	vector := linktest.LoadPairingVector(t)
	messages := vector.Noise.Messages

	computer, socket := acceptVector(t, vector, messages[2].Ciphertext, messages[4].Ciphertext)

	require.EqualValues(t, messages[1].Ciphertext, <-socket.outgoing)
	for _, index := range []int{2, 4} {
		received, err := computer.Receive()
		require.NoError(t, err)
		require.EqualValues(t, messages[index].Payload[1:], received)
		require.NoError(t, computer.Send(messages[index+1].Payload[1:]))
		require.EqualValues(t, messages[index+1].Ciphertext, <-socket.outgoing)
	}
}

func TestHandshakeWithAnotherTokenGetsNoReply(t *testing.T) {
	vector := linktest.LoadPairingVector(t)
	vector.PairToken[0] ^= 1
	socket := newMemorySocket(vector.Noise.Messages[0].Ciphertext)

	_, err := channel.Accept(socket, getCredentials(vector), rand.Reader)

	require.ErrorContains(t, err, "read handshake message 1")
	require.Empty(t, socket.outgoing)
}

func TestReplayedFrameIsRefused(t *testing.T) {
	vector := linktest.LoadPairingVector(t)
	frame := vector.Noise.Messages[2].Ciphertext
	computer, _ := acceptVector(t, vector, frame, frame)
	_, err := computer.Receive()
	require.NoError(t, err)

	_, err = computer.Receive()

	require.ErrorContains(t, err, "decrypt frame")
}

func TestMessagesAroundTheFrameSizeArriveWhole(t *testing.T) {
	deck, computer := connectChannels(t)
	for _, size := range []int{1, 65_517, 65_518, 65_519, 2 * 65_518, channel.MaxMessageSize} {
		expected := bytes.Repeat([]byte("0123456"), size)[:size]
		require.NoError(t, deck.Send(expected))

		actual, err := computer.Receive()

		require.NoError(t, err)
		require.True(t, bytes.Equal(expected, actual), "size %d", size)
	}
}

func TestMessageAboveTheLimitIsNotSent(t *testing.T) {
	deck, _ := connectChannels(t)

	require.ErrorIs(t, deck.Send(make([]byte, channel.MaxMessageSize+1)), channel.ErrMessageTooLarge)
}

func TestReassemblyStopsAtTheLimit(t *testing.T) {
	deck, computer := connectChannels(t)
	continuedFrame := append([]byte{1}, make([]byte, 65_518)...)
	for range 17 {
		require.NoError(t, deck.SendPlaintext(continuedFrame))
	}

	_, err := computer.Receive()

	require.ErrorIs(t, err, channel.ErrMessageTooLarge)
}

func FuzzFrameIsAcceptedOnlyWithAValidFlag(f *testing.F) {
	for _, seed := range []string{"", "\x00", "\x00{}", "\x01{", "\x02{}"} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, plaintext []byte) {
		deck, computer := connectChannels(t)
		require.NoError(t, deck.SendPlaintext(plaintext))
		require.NoError(t, deck.Send(nil))

		actual, err := computer.Receive()

		if len(plaintext) == 0 || plaintext[0] > 1 {
			require.Error(t, err)
			return
		}
		require.NoError(t, err)
		require.Equal(t, string(plaintext[1:]), string(actual))
	})
}
