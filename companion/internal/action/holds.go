package action

import (
	"bytes"
	"slices"

	"maccontrolpad/companion/internal/protocol"
)

const maxHoldCount = 32

// hold is an action whose "down" phase has arrived.
type hold struct {
	action protocol.Action
	// started closes after the "down" phase has set release, failed or been dropped.
	started chan struct{}
	release Release
}

// end waits for the "down" phase, and releases what it holds.
func (h *hold) end() error {
	<-h.started
	if h.release == nil {
		return nil
	}
	return h.release()
}

// holdList holds the holds that await their "up" phase. Only the session's read goroutine uses it.
type holdList []*hold

func (l *holdList) addHold(action protocol.Action) (*hold, error) {
	if len(*l) >= maxHoldCount {
		return nil, protocol.Errorf(protocol.CodeFailed, "more than %d actions are held", maxHoldCount)
	}
	added := &hold{action: action, started: make(chan struct{})}
	*l = append(*l, added)
	return added, nil
}

// takeHold removes the oldest hold of action.
func (l *holdList) takeHold(action protocol.Action) (taken *hold, found bool) {
	index := slices.IndexFunc(*l, func(candidate *hold) bool {
		return candidate.action.Kind == action.Kind && bytes.Equal(candidate.action.Payload, action.Payload)
	})
	if index < 0 {
		return nil, false
	}
	taken = (*l)[index]
	*l = slices.Delete(*l, index, index+1)
	return taken, true
}
