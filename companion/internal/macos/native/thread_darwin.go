package native

import (
	"context"
	"fmt"
	"log/slog"
	"runtime"
	"sync"
	"sync/atomic"

	"github.com/ebitengine/purego"
)

var (
	pushPool = DeclareFunction[func() uintptr](objectiveCRuntime, "objc_autoreleasePoolPush")
	popPool  = DeclareFunction[func(pool uintptr)](objectiveCRuntime, "objc_autoreleasePoolPop")

	getMainQueue  = DeclareAddress(System, "_dispatch_main_q")
	dispatchAsync = DeclareFunction[func(queue, taskID, callback uintptr)](System, "dispatch_async_f")

	// pendingTasks maps each task id to a func(), because C code must not keep a Go pointer.
	pendingTasks sync.Map
	lastTaskID   atomic.Uintptr
	taskCallback = purego.NewCallback(func(taskID uintptr) {
		task, _ := pendingTasks.LoadAndDelete(taskID)
		task.(func())()
	})
)

// RunInPool calls operation on one thread inside an autorelease pool. Every declared function must be
// called inside it or inside a function of this package that calls it.
func RunInPool(operation func() error) (err error) {
	runtime.LockOSThread()
	defer runtime.UnlockOSThread()
	defer func() {
		switch recovered := recover().(type) {
		case nil:
		case unresolvedError:
			err = recovered.error
		default:
			panic(recovered)
		}
	}()
	defer popPool(pushPool())
	return operation()
}

// ReadInPool is RunInPool for an operation that has a result and no error of its own.
func ReadInPool[T any](read func() T) (value T, err error) {
	err = RunInPool(func() error {
		value = read()
		return nil
	})
	return value, err
}

// PostToMainThread queues operation behind all earlier ones, and logs its error.
func PostToMainThread(operation func() error) {
	dispatchToMainQueue(func() {
		if err := RunInPool(operation); err != nil {
			slog.Warn("main thread operation failed", "error", err)
		}
	})
}

// RunOnMainThread waits for operation, so it must not be called on the main thread. An operation that
// has not started when ctx ends never runs.
func RunOnMainThread(ctx context.Context, operation func() error) error {
	var isClaimed atomic.Bool
	results := make(chan error, 1)
	dispatchToMainQueue(func() {
		if isClaimed.CompareAndSwap(false, true) {
			results <- RunInPool(operation)
		}
	})
	stopWaiting := context.AfterFunc(ctx, func() {
		if isClaimed.CompareAndSwap(false, true) {
			results <- fmt.Errorf("wait for the main thread: %w", ctx.Err())
		}
	})
	defer stopWaiting()
	return <-results
}

func dispatchToMainQueue(task func()) {
	taskID := lastTaskID.Add(1)
	pendingTasks.Store(taskID, task)
	dispatchAsync(getMainQueue(), taskID, taskCallback)
}
