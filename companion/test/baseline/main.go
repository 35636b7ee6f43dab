// Command baseline serves the WebSocket endpoints that the companion is benchmarked against. Each echoes
// every message. "/xdotool" first starts xdotool to press a key. "/xtest" presses it in process, with no
// encryption or parsing, which is the least work that any server could do.
package main

import (
	"fmt"
	"log"
	"net"
	"net/http"
	"os/exec"

	"github.com/gorilla/websocket"
	"github.com/jezek/xgb"
	"github.com/jezek/xgb/xproto"
	"github.com/jezek/xgb/xtest"
)

func main() {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		log.Fatal(err)
	}
	http.Handle("/echo", createEchoHandler(func() error { return nil }))
	http.Handle("/xdotool", createEchoHandler(func() error { return exec.Command("xdotool", "key", "--delay", "0", "a").Run() }))
	http.Handle("/xtest", createEchoHandler(connectKeyboard()))
	fmt.Println("Listening on", listener.Addr())
	log.Fatal(http.Serve(listener, nil))
}

func connectKeyboard() (tapKey func() error) {
	const keycodeA = 38
	connection, err := xgb.NewConn()
	if err == nil {
		err = xtest.Init(connection)
	}
	if err != nil {
		log.Fatal(err)
	}
	return func() error {
		xtest.FakeInput(connection, xproto.KeyPress, keycodeA, 0, 0, 0, 0, 0)
		xtest.FakeInput(connection, xproto.KeyRelease, keycodeA, 0, 0, 0, 0, 0)
		return nil
	}
}

func createEchoHandler(handlePress func() error) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		socket, err := new(websocket.Upgrader).Upgrade(writer, request, nil)
		if err != nil {
			return
		}
		defer socket.Close()
		for {
			messageType, message, err := socket.ReadMessage()
			if err != nil || handlePress() != nil || socket.WriteMessage(messageType, message) != nil {
				return
			}
		}
	}
}
