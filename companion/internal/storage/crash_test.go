package storage_test

import (
	"fmt"
	"math/rand/v2"
	"os"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/storage"
)

const (
	writerDirectoryVariable = "STORAGE_TEST_WRITER_DIRECTORY"
	maxWriteCount           = 1000
	killCount               = 15
)

var largeValue = strings.Repeat("layout ", 50_000)

// TestMain turns the test binary into the writer process when the test below starts it.
func TestMain(m *testing.M) {
	if path := os.Getenv(writerDirectoryVariable); path != "" {
		writeRepeatedly(path)
		return
	}
	m.Run()
}

func writeRepeatedly(path string) {
	directory, err := storage.Open(path)
	for writeIndex := 0; err == nil && writeIndex < maxWriteCount; writeIndex++ {
		err = directory.Write("value.json", largeValue)
		fmt.Println()
	}
}

func TestProcessKilledDuringASaveLeavesAWholeFile(t *testing.T) {
	directory := openDirectory(t)
	random := rand.New(rand.NewPCG(1, 2))
	for range killCount {
		writer := exec.Command(os.Args[0])
		writer.Env = append(os.Environ(), writerDirectoryVariable+"="+directory.Path())
		output, err := writer.StdoutPipe()
		require.NoError(t, err)
		require.NoError(t, writer.Start())
		_, err = output.Read(make([]byte, 1))
		require.NoError(t, err)
		time.Sleep(time.Duration(random.IntN(20_000)) * time.Microsecond)
		require.NoError(t, writer.Process.Kill())
		require.ErrorContains(t, writer.Wait(), "killed")

		var actual string
		require.NoError(t, directory.Read("value.json", &actual))
		require.Equal(t, len(largeValue), len(actual))
	}
}
