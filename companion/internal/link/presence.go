package link

import (
	"context"
	"sync"
)

// presenceTask runs a task from the first deck's connection to the last deck's disconnection.
type presenceTask struct {
	task func(context.Context)
	// runMutex keeps a new run from overlapping one that has not returned yet.
	runMutex sync.Mutex

	mutex        sync.Mutex
	sessionCount int
	cancel       context.CancelFunc
}

// RunWhileConnected starts task in a goroutine when the first deck connects, and cancels its context
// when the last one disconnects. It must be called before the server starts.
func (h *Hub) RunWhileConnected(task func(ctx context.Context)) {
	h.OnConnect((&presenceTask{task: task}).addSession)
}

func (p *presenceTask) addSession(session *Session) {
	session.OnClose(p.removeSession)
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.sessionCount++
	if p.sessionCount > 1 {
		return
	}
	ctx, cancel := context.WithCancel(context.Background())
	p.cancel = cancel
	go func() {
		p.runMutex.Lock()
		defer p.runMutex.Unlock()
		p.task(ctx)
	}()
}

func (p *presenceTask) removeSession() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.sessionCount--
	if p.sessionCount == 0 {
		p.cancel()
	}
}
