package main

import (
	"errors"
	"fmt"
	"io"

	"maccontrolpad/companion/internal/doctor"
	"maccontrolpad/companion/internal/macos"
)

// runDoctor prints the bindings before it calls any, because a wrong one can abort the process.
func runDoctor(output io.Writer) error {
	bindingError := doctor.WriteReport(output, macos.CheckBindings())
	fmt.Fprintln(output)
	return errors.Join(bindingError, doctor.WriteReport(output, macos.CheckSystem()))
}
