package obs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strconv"
	"sync"
	"sync/atomic"
	"time"

	"github.com/gorilla/websocket"
)

const (
	opcodeIdentify   = 1
	opcodeIdentified = 2
	opcodeEvent      = 5
	opcodeRequest    = 6
	opcodeResponse   = 7

	statusSuccess  = 100
	statusNotReady = 207
	statusNotFound = 600

	requestTimeout  = 5 * time.Second
	eventBufferSize = 1024
)

var errCollectionChanging = errors.New("OBS is changing its scene collection")

type fields map[string]any

type frame[T any] struct {
	Opcode int `json:"op"`
	Data   T   `json:"d"`
}

type event struct {
	Type string          `json:"eventType"`
	Data json.RawMessage `json:"eventData"`
}

type response struct {
	RequestID string          `json:"requestId"`
	Status    requestStatus   `json:"requestStatus"`
	Result    json.RawMessage `json:"responseData"`
}

// requestStatus is returned as the error of a request that OBS refused.
type requestStatus struct {
	Code    int    `json:"code"`
	Comment string `json:"comment"`
}

func (s requestStatus) Error() string {
	return fmt.Sprintf("OBS answered status %d: %s", s.Code, s.Comment)
}

// connection is an identified obs-websocket session. Any goroutine may send requests.
type connection struct {
	socket *websocket.Conn
	events chan event
	// ctx ends with the socket. Its cause is the read error.
	ctx context.Context
	// isCollectionChanging blocks requests, because one at that time can crash OBS.
	isCollectionChanging atomic.Bool

	// mutex also serializes writes to socket.
	mutex            sync.Mutex
	requestCount     int
	pendingResponses map[string]chan response
}

func newConnection(socket *websocket.Conn) *connection {
	ctx, cancel := context.WithCancelCause(context.Background())
	c := &connection{socket: socket, ctx: ctx, events: make(chan event, eventBufferSize), pendingResponses: map[string]chan response{}}
	go func() {
		defer socket.Close()
		cancel(c.readFrames())
	}()
	return c
}

func (c *connection) readFrames() error {
	for {
		var incoming frame[struct {
			event
			response
		}]
		if err := c.socket.ReadJSON(&incoming); err != nil {
			return err
		}
		switch incoming.Opcode {
		case opcodeResponse:
			if pending, exists := c.takePendingResponse(incoming.Data.RequestID); exists {
				pending <- incoming.Data.response
			}
		case opcodeEvent:
			if err := c.queueEvent(incoming.Data.event); err != nil {
				return err
			}
		}
	}
}

func (c *connection) queueEvent(incoming event) error {
	switch incoming.Type {
	case "ExitStarted":
		return errNotRunning
	case "CurrentSceneCollectionChanging":
		c.isCollectionChanging.Store(true)
	case "CurrentSceneCollectionChanged":
		c.isCollectionChanging.Store(false)
	}
	select {
	case c.events <- incoming:
		return nil
	default:
		return fmt.Errorf("more than %d events are unprocessed", eventBufferSize)
	}
}

// sendCommand sends a request whose response data is not needed.
func (c *connection) sendCommand(ctx context.Context, requestType string, data fields) error {
	_, err := sendRequest[struct{}](ctx, c, requestType, data)
	return err
}

// sendRequest returns the response data decoded as T.
func sendRequest[T any](ctx context.Context, c *connection, requestType string, data fields) (result T, err error) {
	if err := ctx.Err(); err != nil {
		return result, err
	}
	if c.isCollectionChanging.Load() {
		return result, errCollectionChanging
	}
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	pending := make(chan response, 1)
	requestID, err := c.writeRequest(requestType, data, pending)
	defer c.takePendingResponse(requestID)
	if err != nil {
		return result, errNotRunning
	}
	select {
	case answer := <-pending:
		if answer.Status.Code == statusNotReady {
			return result, errNotRunning // OBS is still starting, or is quitting.
		}
		if answer.Status.Code != statusSuccess {
			return result, answer.Status
		}
		if answer.Result != nil {
			err = json.Unmarshal(answer.Result, &result)
		}
		return result, err
	case <-c.ctx.Done():
		return result, errNotRunning
	case <-ctx.Done():
		return result, ctx.Err()
	}
}

func (c *connection) writeRequest(requestType string, data fields, pending chan response) (requestID string, err error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.requestCount++
	requestID = strconv.Itoa(c.requestCount)
	c.pendingResponses[requestID] = pending
	request := frame[fields]{Opcode: opcodeRequest, Data: fields{"requestType": requestType, "requestId": requestID, "requestData": data}}
	return requestID, errors.Join(c.socket.SetWriteDeadline(time.Now().Add(requestTimeout)), c.socket.WriteJSON(request))
}

func (c *connection) takePendingResponse(requestID string) (pending chan response, exists bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	pending, exists = c.pendingResponses[requestID]
	delete(c.pendingResponses, requestID)
	return pending, exists
}
