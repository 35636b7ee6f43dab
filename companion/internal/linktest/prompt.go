package linktest

import "sync/atomic"

// Prompt is a pairing.Prompt that lets a test read the displayed code.
type Prompt struct {
	code atomic.Value
}

// ShowCode implements pairing.Prompt.
func (p *Prompt) ShowCode(code string) {
	p.code.Store(code)
}

// HideCode implements pairing.Prompt.
func (p *Prompt) HideCode() {
	p.code.Store("")
}

// Code returns the displayed code, or "" if none is displayed.
func (p *Prompt) Code() string {
	code, _ := p.code.Load().(string)
	return code
}
