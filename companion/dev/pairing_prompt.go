package main

import (
	"fmt"
	"sync/atomic"
)

// pagePrompt displays the pairing code on the control page and on standard output.
type pagePrompt struct {
	code atomic.Pointer[string]
}

func (s *standIn) addPairingPrompt() {
	prompt := &pagePrompt{}
	s.platform.PairingPrompt = prompt
	s.controls.addReading("pairing-code", func() any { return prompt.code.Load() })
}

func (p *pagePrompt) ShowCode(code string) {
	p.code.Store(&code)
	fmt.Println("Pairing code:", code)
}

func (p *pagePrompt) HideCode() {
	p.code.Store(nil)
}
