package companion_test

import (
	"fmt"
	"math/rand/v2"
	"net"
	"runtime"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const bindMessage = `{"t":"bind","controls":[
	{"id":"pad","action":{"kind":"pointer","payload":{"command":"move"}}},
	{"id":"knob","action":{"kind":"shortcut","payload":{"decrease":"shift+left","increase":"shift+right"}}}]}`

var holdableActions = []string{
	`{"kind":"shortcut","payload":{"keys":"shift"}}`,
	`{"kind":"shortcut","payload":{"keys":"shift+cmd+space"}}`,
	`{"kind":"pointer","payload":{"command":"click","button":"left"}}`,
}

// createRandomMessage returns a hold phase, a drag, a turn, or a macro that types texts that start with id.
func createRandomMessage(random *rand.Rand, id string) string {
	switch random.IntN(5) {
	case 0:
		return fmt.Sprintf(`{"t":"pad","controlId":"pad","dx":%d,"dy":1}`, random.IntN(50))
	case 1:
		return fmt.Sprintf(`{"t":"knob","controlId":"knob","delta":%d}`, random.IntN(41)-20)
	case 2:
		return fmt.Sprintf(`{"t":"action","id":%q,"action":{"kind":"macro","payload":{"macroId":%[1]q,"steps":[
			{"type":"text","value":"%[1]s/a"},{"type":"key","value":"shift+cmd+t"},
			{"type":"pause","ms":%d},{"type":"text","value":"%[1]s/b"}]}}}`, id, random.IntN(4))
	default:
		phase := []string{"down", "down", "up"}[random.IntN(3)]
		return fmt.Sprintf(`{"t":"action","id":%q,"phase":%q,"action":%s}`, id, phase, holdableActions[random.IntN(len(holdableActions))])
	}
}

// createRandomScript returns up to 12 messages, and repeats some of them with the same id.
func createRandomScript(random *rand.Rand, sessionIndex int) []string {
	script := []string{bindMessage}
	for index := range 1 + random.IntN(12) {
		script = append(script, createRandomMessage(random, fmt.Sprintf("%d/%d", sessionIndex, index)))
		if random.IntN(4) == 0 {
			script = append(script, script[random.IntN(len(script))])
		}
	}
	return script
}

func TestRandomDisconnectsLeaveNoKeyDownAndRunNothingTwiceOrLate(t *testing.T) {
	c, random := startComputer(t), rand.New(rand.NewPCG(1, 2))
	isTyped := map[string]bool{}
	for sessionIndex := range 1000 {
		socket := c.sendInNewSession(t, createRandomScript(random, sessionIndex)...).Socket.NetConn().(*net.TCPConn)
		time.Sleep(time.Duration(random.IntN(2000)) * time.Microsecond)
		if isReset := random.IntN(2) == 0; isReset {
			require.NoError(t, socket.SetLinger(0))
		}
		socket.Close()
		c.waitUntilSessionEnds(t)

		events := c.TakeEvents()
		requireBalancedTransitions(t, events)
		for _, event := range events {
			if text, isText := strings.CutPrefix(event, "text "); isText {
				require.True(t, strings.HasPrefix(text, fmt.Sprint(sessionIndex, "/")), "%s was typed in session %d", text, sessionIndex)
				require.False(t, isTyped[text], "%s was typed twice", text)
				isTyped[text] = true
			}
		}
	}
	require.NotEmpty(t, isTyped)
}

func measureLiveMemory() uint64 {
	var statistics runtime.MemStats
	runtime.GC()
	runtime.ReadMemStats(&statistics)
	return statistics.HeapAlloc + statistics.StackInuse
}

func TestHundredThousandPressesLeaveMemoryFlat(t *testing.T) {
	const batchSize, maxBytesPerPress = 50, 8
	c := startComputer(t)
	deck := c.connectDeck(t)
	sendPresses := func(pressCount int) {
		for range pressCount / batchSize {
			var ids [batchSize]string
			for index := range ids {
				ids[index] = deck.StartRequest(`{"t":"action","action":{"kind":"shortcut","payload":{"keys":"a"}}}`)
			}
			for _, id := range ids {
				deck.WaitForResult(id)
			}
			requireBalancedTransitions(t, c.TakeEvents())
		}
	}
	sendPresses(2000)
	initialSize := measureLiveMemory()
	sendPresses(100_000)
	finalSize := measureLiveMemory()
	t.Logf("live memory: %d bytes before, %d bytes after", initialSize, finalSize)
	require.Less(t, finalSize, initialSize+100_000*maxBytesPerPress)
}

// The fuzzer chooses the fields of a message, and one of the engine's message types.
func FuzzMessageLeavesNoKeyDownAndKeepsTheSession(f *testing.F) {
	messageTypes := []string{"action", "bind", "knob", "value", "pad", "cancel"}
	f.Add(uint8(0), `"id":"1","phase":"down","action":`+holdableActions[1])
	f.Add(uint8(0), `"id":"1","target":{"bundleIds":["*"],"activate":true},"action":`+holdableActions[2])
	f.Add(uint8(0), `"id":"1","delta":-9223372036854775808,"action":{"kind":"scroll","payload":{"axis":"both"}}`)
	f.Add(uint8(0), `"id":"1","action":{"kind":"macro","payload":{"steps":[{"type":"text","value":"a\r\n"}]}}`)
	f.Add(uint8(1), `"controls":[null,{"id":"knob","action":{"kind":"volume","payload":null}}]`)
	f.Add(uint8(2), `"controlId":"knob","delta":1000`)
	f.Add(uint8(3), `"controlId":"knob","value":1e308`)
	f.Add(uint8(4), `"controlId":"pad","dx":-0.5,"dy":1e4`)
	c := startComputer(f)
	f.Fuzz(func(t *testing.T, typeIndex uint8, fields string) {
		message := fmt.Sprintf(`{%s,"t":%q}`, fields, messageTypes[int(typeIndex)%len(messageTypes)])
		connection := c.sendInNewSession(t, bindMessage, message, `{"t":"knob","controlId":"knob","delta":1}`, `{"t":"ping"}`)
		for answer := []byte{}; string(answer) != `{"t":"pong"}`; {
			var err error
			answer, err = connection.Receive()
			require.NoError(t, err)
		}
		connection.Socket.Close()
		c.waitUntilSessionEnds(t)
		requireBalancedTransitions(t, c.TakeEvents())
	})
}
