// Command companion receives the actions of paired decks and performs them on this computer.
//
// Each operating system supplies runApplication, openDesktop and runDoctor.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"golang.org/x/sync/errgroup"

	"maccontrolpad/companion/internal/companion"
	"maccontrolpad/companion/internal/discovery"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/storage"
)

const usage = `Usage:
  companion [flags]   serve decks
  companion doctor    check what the companion needs on this computer

Flags:
`

func main() {
	runApplication(runCommand)
}

func exitProcess(err error) {
	if err != nil {
		fmt.Fprintln(os.Stderr, "companion:", err)
		os.Exit(1)
	}
	os.Exit(0)
}

func runCommand() error {
	configDirectory, err := os.UserConfigDir()
	if err != nil {
		return err
	}
	listenAddress := flag.String("listen", fmt.Sprintf(":%d", protocol.DefaultPort), "`HOST:PORT` that decks connect to; a loopback address advertises nothing")
	dataPath := flag.String("data-directory", filepath.Join(configDirectory, "Mac Control Pad"), "`directory` of the companion's files")
	flag.Usage = func() {
		fmt.Fprint(flag.CommandLine.Output(), usage)
		flag.PrintDefaults()
	}
	flag.Parse()

	switch {
	case flag.NArg() == 0:
		return serveDecks(*listenAddress, *dataPath)
	case flag.NArg() == 1 && flag.Arg(0) == "doctor":
		return runDoctor(os.Stdout)
	default:
		return fmt.Errorf("unknown arguments %q, expected doctor or none", flag.Args())
	}
}

func serveDecks(listenAddress, dataPath string) error {
	ctx, quit := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM, syscall.SIGHUP)
	defer quit()
	listener, err := net.Listen("tcp", listenAddress)
	if err != nil {
		return err
	}
	defer listener.Close()
	dataDirectory, err := storage.Open(dataPath)
	if err != nil {
		return err
	}
	host, err := openDesktop(dataDirectory)
	if err != nil {
		return err
	}
	if host.disconnect != nil {
		defer host.disconnect()
	}
	host.platform.PairingPrompt = printingPrompt{host.platform.PairingPrompt}
	program, err := companion.New(dataDirectory, host.platform)
	if err != nil {
		return err
	}
	address := listener.Addr().(*net.TCPAddr)
	fmt.Println("Listening on", address)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return program.Run(ctx, listener) })
	if host.runStatusItem != nil {
		group.Go(func() error { return host.runStatusItem(ctx, program, address, quit) })
	}
	if !address.IP.IsLoopback() {
		group.Go(func() error {
			advertiseComputer(ctx, host, program.Registry.ComputerID(), address)
			return nil
		})
	}
	return group.Wait()
}

func advertiseComputer(ctx context.Context, host desktop, computerID string, address *net.TCPAddr) {
	service := discovery.Service{
		ComputerID:   computerID,
		ComputerName: host.platform.ComputerName,
		OSVersion:    host.platform.OSVersion,
		Address:      address,
	}
	if err := host.advertiseService(ctx, service); err != nil {
		slog.Warn("service not advertised, so decks need this computer's address", "error", err)
	}
}
