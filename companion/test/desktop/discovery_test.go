//go:build desktop && linux

package desktop

import (
	_ "embed"
	"fmt"
	"os"
	"strconv"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

//go:embed testdata/browse.py
var browseScript string

// phoneScript waits for the other end of the cable, and browses as a phone on the network would.
const phoneScript = `
	until ip address add 192.0.2.2/24 dev phone; do sleep 0.1; done
	ip link set phone up
	exec /usr/bin/python3 -c "$0"`

func TestIndependentClientFindsTheCompanionOnANetworkThatAppearsLater(t *testing.T) {
	t.Parallel()
	d := startDesktop(t)
	program := d.startCompanion(":47810")
	program.address = "127.0.0.1:47810"
	computerID := program.pairDeck(t).ComputerID

	command := d.createCommand("sh", "-c", phoneScript, browseScript)
	command.SysProcAttr = &syscall.SysProcAttr{Cloneflags: syscall.CLONE_NEWNET}
	phone := startProcess(t, command)
	d.runProgram("ip", "link", "add", "computer", "up", "type", "veth", "peer", "name", "phone", "netns", strconv.Itoa(phone.id))
	d.runProgram("ip", "address", "add", "192.0.2.1/24", "dev", "computer")

	computerName, err := os.Hostname()
	require.NoError(t, err)
	expected := fmt.Sprintf(`{"addresses":["192.0.2.1"],"port":47810,"id":%q,"name":%q,"os":"Linux","version":"1"}`, computerID, computerName)
	require.JSONEq(t, expected, phone.waitForLine(t, ""))
}
