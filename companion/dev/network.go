package main

import (
	"context"
	"fmt"
	"net"
	"slices"
	"sync"
)

// The connectivity modes. A frozen computer keeps its sockets open but neither reads nor writes, as
// a sleeping one does.
const (
	modeOnline  = "online"
	modeOffline = "offline"
	modeFrozen  = "frozen"
)

var connectivityModes = []string{modeOnline, modeOffline, modeFrozen}

// faultyNetwork is a listener whose connections follow the selected connectivity mode.
type faultyNetwork struct {
	net.Listener

	mutex       sync.Mutex
	modeChanged *sync.Cond
	mode        string
	connections map[net.Conn]bool
}

type faultyConnection struct {
	net.Conn
	network *faultyNetwork
}

func (s *standIn) addNetwork(listener net.Listener) net.Listener {
	network := &faultyNetwork{Listener: listener, mode: modeOnline, connections: map[net.Conn]bool{}}
	network.modeChanged = sync.NewCond(&network.mutex)
	context.AfterFunc(s.ctx, func() { network.setMode(modeOffline) })
	addControl(s.controls, "connectivity", network.setMode)
	for _, mode := range connectivityModes {
		s.controls.addButton("Connectivity", mode, "connectivity", mode)
	}
	return network
}

func (n *faultyNetwork) setMode(mode string) error {
	if !slices.Contains(connectivityModes, mode) {
		return fmt.Errorf("mode must be one of %v, received %q", connectivityModes, mode)
	}
	n.mutex.Lock()
	defer n.mutex.Unlock()
	n.mode = mode
	if mode == modeOffline {
		for connection := range n.connections {
			connection.Close()
		}
	}
	n.modeChanged.Broadcast()
	return nil
}

func (n *faultyNetwork) Accept() (net.Conn, error) {
	connection, err := n.Listener.Accept()
	if err != nil {
		return nil, err
	}
	n.mutex.Lock()
	defer n.mutex.Unlock()
	if n.mode == modeOffline {
		connection.Close()
	}
	n.connections[connection] = true
	return &faultyConnection{Conn: connection, network: n}, nil
}

func (n *faultyNetwork) waitWhileFrozen() {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	for n.mode == modeFrozen {
		n.modeChanged.Wait()
	}
}

func (c *faultyConnection) Read(buffer []byte) (int, error) {
	byteCount, err := c.Conn.Read(buffer)
	c.network.waitWhileFrozen()
	return byteCount, err
}

func (c *faultyConnection) Write(buffer []byte) (int, error) {
	c.network.waitWhileFrozen()
	return c.Conn.Write(buffer)
}

func (c *faultyConnection) Close() error {
	c.network.mutex.Lock()
	defer c.network.mutex.Unlock()
	delete(c.network.connections, c.Conn)
	return c.Conn.Close()
}
