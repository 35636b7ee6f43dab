// Command dev is the stand-in computer: the real companion with a fake desktop that records what it
// receives. Its control page shows the pairing code and the events, and changes the desktop's state.
package main

import (
	"context"
	"flag"
	"fmt"
	"net"
	"os"
	"os/signal"
	"syscall"

	"golang.org/x/sync/errgroup"

	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/storage"
)

func main() {
	if err := runStandIn(); err != nil {
		fmt.Fprintln(os.Stderr, "stand-in computer:", err)
		os.Exit(1)
	}
}

func runStandIn() error {
	linkAddress := flag.String("listen", fmt.Sprintf("127.0.0.1:%d", protocol.DefaultPort), "`HOST:PORT` that decks connect to")
	controlPort := flag.Int("control-port", protocol.DefaultPort+1, "loopback `port` of the control page")
	dataPath := flag.String("data-directory", "../.dev/companion", "`directory` of the companion's files")
	computerName := flag.String("name", "Studio Mac", "computer name that decks display")
	flag.Parse()

	dataDirectory, err := storage.Open(*dataPath)
	if err != nil {
		return err
	}
	linkListener, err := net.Listen("tcp", *linkAddress)
	if err != nil {
		return err
	}
	controlListener, err := net.Listen("tcp", fmt.Sprintf("127.0.0.1:%d", *controlPort))
	if err != nil {
		return err
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	computer, err := newStandIn(ctx, *computerName, dataDirectory)
	if err != nil {
		return err
	}
	program, err := computer.createCompanion(linkListener.Addr().(*net.TCPAddr))
	if err != nil {
		return err
	}
	network := computer.addNetwork(linkListener)
	fmt.Printf("Stand-in computer: link %s, control page http://%s\n", linkListener.Addr(), controlListener.Addr())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return program.Run(ctx, network) })
	group.Go(func() error { return computer.controls.serve(ctx, controlListener) })
	return group.Wait()
}
