package action

import (
	"slices"
	"sync"
	"time"
)

// maxInputDelay is how long input may wait before it is dropped, so that none runs after the finger lifts.
const maxInputDelay = 250 * time.Millisecond

type job struct {
	run func()
	// movement is nil for a key. While the job waits, the queue merges later movement into it.
	movement *movement
}

// queue runs jobs one at a time, in order. It has a goroutine only while it has jobs.
type queue struct {
	worker sync.WaitGroup

	mutex     sync.Mutex
	jobs      []job
	isRunning bool
}

func (q *queue) addJob(next job) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if next.movement != nil && q.mergeMovement(next.movement) {
		return
	}
	q.jobs = append(q.jobs, next)
	if !q.isRunning {
		q.isRunning = true
		q.worker.Go(q.runJobs)
	}
}

// mergeMovement never merges across a key, so that steps stay on their side of a Shift or a click.
func (q *queue) mergeMovement(next *movement) (isMerged bool) {
	for _, waiting := range slices.Backward(q.jobs) {
		if waiting.movement == nil {
			return false
		}
		if waiting.movement.merge(next) {
			return true
		}
	}
	return false
}

func (q *queue) runJobs() {
	for next, found := q.takeJob(); found; next, found = q.takeJob() {
		next.run()
	}
}

func (q *queue) takeJob() (next job, found bool) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if len(q.jobs) == 0 {
		q.isRunning = false
		return job{}, false
	}
	next = q.jobs[0]
	q.jobs = slices.Delete(q.jobs, 0, 1)
	return next, true
}

func (q *queue) waitUntilIdle() {
	q.worker.Wait()
}
