// Package obs controls OBS Studio through obs-websocket 5, and reports its real state to the decks.
package obs

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/gorilla/websocket"
	"golang.org/x/sync/semaphore"

	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/state"
)

const (
	reconnectInterval = time.Second
	connectTimeout    = 5 * time.Second
)

// Client keeps a connection to the OBS on this computer.
type Client struct {
	settingsDirectory string
	state             *state.Store
	scenes            *scenePublisher

	// connectLock guards connection. Unlike a mutex, it lets a waiting action time out.
	connectLock *semaphore.Weighted
	connection  *connection
	// isKicked is set when the user disconnects the companion in OBS. Only a deck's request reconnects then.
	isKicked atomic.Bool
}

// NewClient returns a disconnected client. settingsDirectory is OBS's "obs-studio" directory.
func NewClient(settingsDirectory string, hub *link.Hub, store *state.Store) *Client {
	return &Client{
		settingsDirectory: settingsDirectory,
		state:             store,
		scenes:            &scenePublisher{hub: hub},
		connectLock:       semaphore.NewWeighted(1),
	}
}

// Attach sends a new session the scenes, and answers its "scenes" and "audioInputs" queries.
func (c *Client) Attach(session *link.Session) {
	c.scenes.sendScenes(session)
	session.HandleQuery("scenes", createQueryHandler(c, func(ctx context.Context, server *connection) ([]string, error) {
		list, err := readSceneList(ctx, server)
		return list.listNames(), err
	}))
	session.HandleQuery("audioInputs", createQueryHandler(c, listDistinctInputs))
}

func createQueryHandler[T any](c *Client, readData func(context.Context, *connection) (T, error)) link.QueryHandler {
	return func(ctx context.Context, _ json.RawMessage) (any, error) {
		server, err := c.ensureConnection(ctx)
		if err != nil {
			return nil, err
		}
		return readData(ctx, server)
	}
}

// MaintainConnection connects whenever OBS is reachable, until ctx ends. An open connection outlives
// ctx, so that a deck that returns learns of the scenes that were renamed in the meantime.
func (c *Client) MaintainConnection(ctx context.Context) {
	for {
		if !c.isKicked.Load() {
			if _, err := c.ensureConnection(ctx); err != nil {
				slog.Debug("OBS not connected", "error", err)
			}
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectInterval):
		}
	}
}

func (c *Client) ensureConnection(ctx context.Context) (*connection, error) {
	if err := c.connectLock.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer c.connectLock.Release(1)
	if c.connection != nil {
		return c.connection, nil
	}
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	socket, err := dialServer(ctx, c.settingsDirectory)
	if err != nil {
		return nil, err
	}
	server := newConnection(socket)
	c.isKicked.Store(false)
	c.connection = server
	go c.followConnection(server)
	return server, nil
}

func (c *Client) followConnection(server *connection) {
	err := (&tracker{server: server, state: c.state, publisher: c.scenes}).followEvents()
	slog.Debug("OBS disconnected", "error", err)
	server.socket.Close()
	c.isKicked.Store(websocket.IsCloseError(context.Cause(server.ctx), closeSessionInvalidated))

	c.connectLock.Acquire(context.Background(), 1)
	defer c.connectLock.Release(1)
	c.connection = nil
	c.scenes.publishScenes("", nil)
	c.state.Replace(statePrefix, nil)
}
