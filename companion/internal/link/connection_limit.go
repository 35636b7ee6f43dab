package link

import (
	"net"
	"sync"
)

const (
	maxConnectionCount = 64
	// maxConnectionsPerHost keeps one peer from using every connection.
	maxConnectionsPerHost = 16
)

// limitedListener closes a connection above a limit at once instead of queueing it.
type limitedListener struct {
	net.Listener

	mutex       sync.Mutex
	totalCount  int
	countByHost map[string]int
}

type limitedConnection struct {
	net.Conn
	releaseSlot func()
}

func limitConnections(listener net.Listener) net.Listener {
	return &limitedListener{Listener: listener, countByHost: map[string]int{}}
}

func (l *limitedListener) Accept() (net.Conn, error) {
	for {
		connection, err := l.Listener.Accept()
		if err != nil {
			return nil, err
		}
		host, _, _ := net.SplitHostPort(connection.RemoteAddr().String())
		if l.acquireSlot(host) {
			return &limitedConnection{Conn: connection, releaseSlot: sync.OnceFunc(func() { l.releaseSlot(host) })}, nil
		}
		connection.Close()
	}
}

func (l *limitedListener) acquireSlot(host string) (isAcquired bool) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.totalCount >= maxConnectionCount || l.countByHost[host] >= maxConnectionsPerHost {
		return false
	}
	l.totalCount++
	l.countByHost[host]++
	return true
}

func (l *limitedListener) releaseSlot(host string) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.totalCount--
	l.countByHost[host]--
	if l.countByHost[host] == 0 {
		delete(l.countByHost, host)
	}
}

func (c *limitedConnection) Close() error {
	c.releaseSlot()
	return c.Conn.Close()
}
