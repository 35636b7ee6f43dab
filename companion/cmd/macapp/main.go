// Command macapp builds "Mac Control Pad.app" for Apple silicon and Intel. It runs on any system, from
// the companion module's directory.
package main

import (
	"errors"
	"flag"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"runtime"

	"maccontrolpad/companion/internal/macos"
)

const executableName = "companion"

func main() {
	if err := buildApp(); err != nil {
		fmt.Fprintln(os.Stderr, "macapp:", err)
		os.Exit(1)
	}
}

func buildApp() error {
	version := flag.String("version", "", "the app's `version`, such as 1.0.0 (required)")
	iconPath := flag.String("icon", "../assets/icon/app-icon.png", "square, full-bleed PNG `file`")
	outputDirectory := flag.String("output-directory", "../build", "`directory` that receives the app")
	identity := flag.String("sign", "-", "codesign `identity`, used on a Mac; the default is ad hoc")
	flag.Parse()

	info, infoError := encodeInfo(*version)
	icon, iconError := convertIconFile(*iconPath)
	if err := errors.Join(infoError, iconError); err != nil {
		return err
	}
	executable, err := compileUniversalBinary()
	if err != nil {
		return err
	}
	appPath, err := filepath.Abs(filepath.Join(*outputDirectory, macos.AppName+".app"))
	if err != nil {
		return err
	}
	if err := writeBundle(appPath, info, icon, executable); err != nil {
		return err
	}
	fmt.Println("Built", appPath)
	if runtime.GOOS != "darwin" {
		fmt.Printf("Sign it on a Mac before you open it: codesign --force --sign - %q\n", filepath.Base(appPath))
		return nil
	}
	return runTool(nil, "/usr/bin/codesign", "--force", "--sign", *identity, "--identifier", macos.BundleID, appPath)
}

func compileUniversalBinary() ([]byte, error) {
	temporaryDirectory, err := os.MkdirTemp("", "macapp-")
	if err != nil {
		return nil, err
	}
	defer os.RemoveAll(temporaryDirectory)

	var binaries [][]byte
	for _, architecture := range []string{"amd64", "arm64"} {
		path := filepath.Join(temporaryDirectory, architecture)
		environment := []string{"CGO_ENABLED=0", "GOOS=darwin", "GOARCH=" + architecture}
		// Adding -buildid= would remove LC_UUID, which macOS 26 and the Local Network permission require.
		if err := runTool(environment, "go", "build", "-trimpath", "-ldflags=-s -w", "-o", path, "./cmd/companion"); err != nil {
			return nil, err
		}
		binary, err := os.ReadFile(path)
		if err != nil {
			return nil, err
		}
		binaries = append(binaries, binary)
	}
	return combineBinaries(binaries)
}

func writeBundle(appPath string, info, icon, executable []byte) error {
	contentsPath := filepath.Join(appPath, "Contents")
	return errors.Join(
		os.RemoveAll(appPath),
		os.MkdirAll(filepath.Join(contentsPath, "MacOS"), 0o755),
		os.MkdirAll(filepath.Join(contentsPath, "Resources"), 0o755),
		os.WriteFile(filepath.Join(contentsPath, "Info.plist"), info, 0o644),
		os.WriteFile(filepath.Join(contentsPath, "Resources", iconFileName), icon, 0o644),
		os.WriteFile(filepath.Join(contentsPath, "MacOS", executableName), executable, 0o755),
	)
}

func runTool(environment []string, name string, arguments ...string) error {
	command := exec.Command(name, arguments...)
	command.Env = append(os.Environ(), environment...)
	command.Stdout, command.Stderr = os.Stdout, os.Stderr
	if err := command.Run(); err != nil {
		return fmt.Errorf("run %s: %w", name, err)
	}
	return nil
}
