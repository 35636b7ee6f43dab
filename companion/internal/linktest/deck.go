package linktest

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/channel"
	"maccontrolpad/companion/internal/deckclient"
	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/protocol"
)

const (
	// Timeout bounds each wait for a message or a condition.
	Timeout = 10 * time.Second
	// PollInterval is how often a test checks a condition that it waits for.
	PollInterval = 5 * time.Millisecond

	pingInterval       = 500 * time.Millisecond
	incomingBufferSize = 4096
)

// Deck is a connected deck that sends heartbeats. One goroutine uses it.
type Deck struct {
	Credentials channel.Credentials

	t          testing.TB
	connection *deckclient.Connection
	incoming   chan link.Message
	// skipped holds the messages that arrived while the test waited for another one.
	skipped []link.Message
}

// Result is a result message with its data still encoded.
type Result struct {
	OK     bool               `json:"ok"`
	Error  protocol.ErrorCode `json:"error"`
	Detail string             `json:"detail"`
	Data   json.RawMessage    `json:"data"`
}

// Connect opens a session as "Test deck" and returns after all OnConnect listeners have run.
func Connect(t testing.TB, address string, credentials channel.Credentials) *Deck {
	t.Helper()
	connection, err := deckclient.Connect(address, credentials)
	require.NoError(t, err)
	return startDeck(t, connection, credentials)
}

func startDeck(t testing.TB, connection *deckclient.Connection, credentials channel.Credentials) *Deck {
	t.Helper()
	deck := &Deck{Credentials: credentials, t: t, connection: connection, incoming: make(chan link.Message, incomingBufferSize)}
	t.Cleanup(deck.Close)
	deck.Send(`{"t":"hello","deviceName":"Test deck"}`)
	go deck.receiveMessages()
	go deck.sendHeartbeats(t.Context())
	deck.WaitForMessage("pong")
	return deck
}

// Close drops the connection.
func (d *Deck) Close() {
	d.connection.Socket.Close()
}

// Send writes one JSON message.
func (d *Deck) Send(message string) {
	d.t.Helper()
	require.NoError(d.t, d.connection.Send([]byte(message)))
}

// StartRequest adds a new id to a JSON message, sends it and returns the id.
func (d *Deck) StartRequest(message string) string {
	d.t.Helper()
	id := uuid.NewString()
	d.Send(fmt.Sprintf(`{"id":%q,%s`, id, message[1:]))
	return id
}

// Request sends a JSON message with a new id and returns its result.
func (d *Deck) Request(message string) Result {
	d.t.Helper()
	return d.WaitForResult(d.StartRequest(message))
}

// RunAction sends an action of the given kind and JSON payload, and returns its result.
func (d *Deck) RunAction(kind, payload string) Result {
	d.t.Helper()
	return d.Request(fmt.Sprintf(`{"t":"action","action":{"kind":%q,"payload":%s}}`, kind, payload))
}

// TryAction is RunAction with the JSON fields of a control's input, such as `"delta":2`.
func (d *Deck) TryAction(kind, payload, input string) Result {
	d.t.Helper()
	return d.Request(fmt.Sprintf(`{"t":"action","action":{"kind":%q,"payload":%s},%s}`, kind, payload, input))
}

// WaitForResult returns the result of the request id.
func (d *Deck) WaitForResult(id string) Result {
	d.t.Helper()
	result, err := protocol.Decode[Result](d.waitForMatch("result "+id, func(message link.Message) bool {
		return message.Type == "result" && message.ID == id
	}))
	require.NoError(d.t, err)
	return result
}

// WaitForMessage returns the JSON of the oldest unread message of messageType.
func (d *Deck) WaitForMessage(messageType string) string {
	d.t.Helper()
	return string(d.waitForMatch(messageType, func(message link.Message) bool { return message.Type == messageType }))
}

// WaitUntilClosed fails the test unless the server ends the connection within Timeout.
func (d *Deck) WaitUntilClosed() {
	d.t.Helper()
	deadline := time.After(Timeout)
	for isOpen := true; isOpen; {
		select {
		case _, isOpen = <-d.incoming:
		case <-deadline:
			d.t.Fatalf("connection still open after %v", Timeout)
		}
	}
}

func (d *Deck) waitForMatch(description string, isMatch func(link.Message) bool) []byte {
	d.t.Helper()
	if index := slices.IndexFunc(d.skipped, isMatch); index >= 0 {
		message := d.skipped[index]
		d.skipped = slices.Delete(d.skipped, index, index+1)
		return message.Encoded
	}
	deadline := time.After(Timeout)
	for {
		select {
		case message, isOpen := <-d.incoming:
			require.True(d.t, isOpen, "connection closed before %s arrived", description)
			if isMatch(message) {
				return message.Encoded
			}
			d.skipped = append(d.skipped, message)
		case <-deadline:
			d.t.Fatalf("no %s within %v", description, Timeout)
		}
	}
}

func (d *Deck) receiveMessages() {
	defer close(d.incoming)
	for {
		encoded, err := d.connection.Receive()
		if err != nil {
			return
		}
		message := link.Message{Encoded: encoded}
		if json.Unmarshal(encoded, &message) != nil {
			return
		}
		d.incoming <- message
	}
}

func (d *Deck) sendHeartbeats(ctx context.Context) {
	for d.connection.Send([]byte(`{"t":"ping"}`)) == nil {
		select {
		case <-time.After(pingInterval):
		case <-ctx.Done():
			return
		}
	}
}
