package macos

import "sync/atomic"

var pairingPanel = &messagePanel{headlineFontSize: 52}

// PairingPrompt implements pairing.Prompt.
type PairingPrompt struct {
	code atomic.Value
}

// ShowCode implements pairing.Prompt.
func (p *PairingPrompt) ShowCode(code string) {
	groupedCode := code[:len(code)/2] + " " + code[len(code)/2:]
	p.code.Store(groupedCode)
	pairingPanel.showMessage(groupedCode,
		"Enter this code on your phone or tablet to let it control this Mac.\nIf you didn’t ask to pair, close this window.")
}

// HideCode implements pairing.Prompt.
func (p *PairingPrompt) HideCode() {
	p.code.Store("")
	pairingPanel.hideMessage()
}

// GetCode returns the code as it is displayed, or "" if there is none.
func (p *PairingPrompt) GetCode() string {
	code, _ := p.code.Load().(string)
	return code
}
