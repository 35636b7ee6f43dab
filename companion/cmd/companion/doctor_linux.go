package main

import (
	"cmp"
	"context"
	"errors"
	"io"
	"os/exec"

	"maccontrolpad/companion/internal/doctor"
	"maccontrolpad/companion/internal/linux"
	"maccontrolpad/companion/internal/x11"
)

func runDoctor(output io.Writer) error {
	ctx, cancel := context.WithCancel(context.Background())
	defer cancel()
	displayError, windowManagerError := checkDisplay()
	_, volumeError := new(linux.Volume).ReadVolume(ctx)
	_, gioError := exec.LookPath("gio")
	_, tesseractError := exec.LookPath("tesseract")
	return doctor.WriteReport(output, []doctor.Check{
		{Name: "X11 with XTEST (keys, text, pointer)", Err: cmp.Or(requireX11Session(), displayError)},
		{Name: "window manager (front app)", Err: windowManagerError},
		{Name: "logind session (locked screen)", Err: new(linux.SessionLock).Connect(ctx)},
		{Name: "sound server (volume)", Err: volumeError},
		{Name: "gio (launch)", Err: gioError},
		{Name: "tesseract (click text)", Err: tesseractError},
	})
}

func checkDisplay() (displayError, windowManagerError error) {
	display, err := x11.Open()
	if err != nil {
		return err, errors.New("not checked without an X server")
	}
	defer display.Close()
	if !display.ReportsActiveWindow() {
		return nil, errors.New("no window manager publishes _NET_ACTIVE_WINDOW")
	}
	return nil, nil
}
