package macos

import (
	"context"
	"time"

	"golang.org/x/sync/semaphore"
)

// worker gives a timeout to system calls that cannot be interrupted. It runs one call at a time, so a
// call that never returns occupies one thread and no more.
type worker struct {
	timeout time.Duration
	slot    *semaphore.Weighted
}

func newWorker(timeout time.Duration) worker {
	return worker{timeout: timeout, slot: semaphore.NewWeighted(1)}
}

// runOnWorker returns when call does, when ctx ends or at the worker's timeout.
func runOnWorker[T any](ctx context.Context, w worker, call func() (T, error)) (value T, err error) {
	ctx, cancel := context.WithTimeout(ctx, w.timeout)
	defer cancel()
	if err := w.slot.Acquire(ctx, 1); err != nil {
		return value, err
	}
	type callResult struct {
		value T
		err   error
	}
	results := make(chan callResult, 1)
	go func() {
		defer w.slot.Release(1)
		value, err := call()
		results <- callResult{value, err}
	}()
	select {
	case result := <-results:
		return result.value, result.err
	case <-ctx.Done():
		return value, ctx.Err()
	}
}
