package main

import (
	"fmt"

	"maccontrolpad/companion/internal/pairing"
)

// printingPrompt also writes each pairing code to standard output.
type printingPrompt struct {
	pairing.Prompt
}

func (p printingPrompt) ShowCode(code string) {
	fmt.Println("Pairing code:", code)
	p.Prompt.ShowCode(code)
}
