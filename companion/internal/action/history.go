package action

import (
	"context"
	"sync"

	"maccontrolpad/companion/internal/protocol"
)

const (
	maxIDLength       = 128
	maxRunningCount   = 256
	maxCompletedCount = 1024
)

// history holds a session's running actions and the ids of its latest completed ones.
type history struct {
	mutex       sync.Mutex
	cancelByID  map[string]context.CancelFunc
	isCompleted map[string]bool
	// completedIDs lists the keys of isCompleted, oldest first.
	completedIDs []string
}

func newHistory() *history {
	return &history{cancelByID: map[string]context.CancelFunc{}, isCompleted: map[string]bool{}}
}

func validateID(id string) error {
	if id == "" || len(id) > maxIDLength {
		return protocol.Errorf(protocol.CodeInvalid, "id must have 1 to %d bytes, received %d", maxIDLength, len(id))
	}
	return nil
}

// startAction records id as running, unless it is running or has completed.
func (h *history) startAction(id string, cancel context.CancelFunc) (isNew bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.cancelByID[id] != nil || h.isCompleted[id] {
		return false
	}
	h.cancelByID[id] = cancel
	return true
}

func (h *history) checkRunningCount() error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if len(h.cancelByID) > maxRunningCount {
		return protocol.Errorf(protocol.CodeFailed, "more than %d actions are running", maxRunningCount)
	}
	return nil
}

func (h *history) cancelAction(id string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if cancel, isRunning := h.cancelByID[id]; isRunning {
		cancel()
	}
}

func (h *history) completeAction(id string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.cancelByID[id]()
	delete(h.cancelByID, id)
	h.isCompleted[id] = true
	h.completedIDs = append(h.completedIDs, id)
	if len(h.completedIDs) > maxCompletedCount {
		delete(h.isCompleted, h.completedIDs[0])
		h.completedIDs = h.completedIDs[1:]
	}
}
