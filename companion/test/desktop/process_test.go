//go:build desktop && linux

// Package desktop tests and measures the real companion binary on an X server of each test's own.
// scripts/test-desktop.sh and scripts/bench-companion.sh run it.
package desktop

import (
	"bufio"
	"fmt"
	"io"
	"log"
	"os"
	"os/exec"
	"strings"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/jezek/xgb"
	"github.com/stretchr/testify/require"
)

const (
	timeout      = time.Minute
	pollInterval = 20 * time.Millisecond
	exitTimeout  = 10 * time.Second
)

// binaryDirectory holds the executables "companion" and "baseline".
var binaryDirectory string

func TestMain(m *testing.M) {
	if os.Getenv("ISOLATED_DESKTOP") == "" {
		log.Fatal("these tests start OBS and mDNS, so they must run through scripts/run-isolated.sh")
	}
	xgb.Logger.SetOutput(io.Discard)
	var err error
	if binaryDirectory, err = os.MkdirTemp("", "mac-control-pad-"); err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(binaryDirectory)
	build := exec.Command("go", "build", "-buildvcs=false", "-o", binaryDirectory, "../../cmd/companion", "../baseline")
	build.Env = append(os.Environ(), "CGO_ENABLED=0")
	if output, err := build.CombinedOutput(); err != nil {
		panic(fmt.Sprintf("build: %v\n%s", err, output))
	}
	m.Run()
}

// process is a program that is stopped when its test ends.
type process struct {
	id    int
	lines chan string
	stop  func()
}

func startProcess(t testing.TB, command *exec.Cmd) *process {
	t.Helper()
	output, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	started := &process{id: command.Process.Pid, lines: make(chan string, 10_000)}
	go func() {
		defer close(started.lines)
		for scanner := bufio.NewScanner(output); scanner.Scan(); {
			started.lines <- scanner.Text()
		}
	}()
	started.stop = sync.OnceFunc(func() {
		command.Process.Signal(syscall.SIGINT)
		defer time.AfterFunc(exitTimeout, func() { command.Process.Kill() }).Stop()
		command.Wait()
	})
	t.Cleanup(started.stop)
	return started
}

// waitForLine returns the rest of the next output line that starts with prefix.
func (p *process) waitForLine(t testing.TB, prefix string) string {
	t.Helper()
	for {
		if remainder, found := strings.CutPrefix(receiveValue(t, p.lines), prefix); found {
			return remainder
		}
	}
}

func receiveValue[T any](t testing.TB, values <-chan T) (value T) {
	select {
	case value, isOpen := <-values:
		if !isOpen {
			require.FailNow(t, "the channel closed before a value arrived")
		}
		return value
	case <-time.After(timeout):
		require.FailNow(t, "no value within "+timeout.String())
		return value
	}
}
