package protocol

import "encoding/hex"

// Handshake is any cleartext message that precedes the encrypted channel.
type Handshake struct {
	Type         string   `json:"t"`
	Version      int      `json:"version,omitempty"`
	PairingID    string   `json:"pairingId,omitempty"`
	ComputerID   string   `json:"computerId,omitempty"`
	Salt         HexBytes `json:"salt,omitempty"`
	Share        HexBytes `json:"share,omitempty"`
	Confirmation HexBytes `json:"confirmation,omitempty"`
	Error        Refusal  `json:"error,omitempty"`
}

// Refusal is the reason that the computer gives an unauthenticated peer.
type Refusal string

// The refusals of docs/protocol.md.
const (
	ErrWrongCode          Refusal = "wrongCode"
	ErrCodeExpired        Refusal = "codeExpired"
	ErrPairingBusy        Refusal = "pairingBusy"
	ErrPairingLocked      Refusal = "pairingLocked"
	ErrUnknownPairing     Refusal = "unknownPairing"
	ErrUnsupportedVersion Refusal = "unsupportedVersion"
)

func (r Refusal) Error() string {
	return "handshake refused: " + string(r)
}

// HexBytes is a byte string that JSON carries as lower-case hexadecimal.
type HexBytes []byte

// MarshalText implements encoding.TextMarshaler.
func (h HexBytes) MarshalText() ([]byte, error) {
	return hex.AppendEncode(nil, h), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (h *HexBytes) UnmarshalText(text []byte) (err error) {
	*h, err = hex.AppendDecode(nil, text)
	return err
}
