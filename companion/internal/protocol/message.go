// Package protocol defines the link messages and error codes that several packages share.
// A message that one package handles is defined in that package. See docs/protocol.md.
package protocol

import "encoding/json"

const (
	// Version is the link version that the handshake and the mDNS record state.
	Version = 1
	// DefaultPort is the TCP port of the link.
	DefaultPort = 47810
	// ServiceType is the DNS-SD service type that decks browse for.
	ServiceType = "_maccontrolpad._tcp"
)

// Permission names an operating system permission.
type Permission string

// The permissions that a "permission" result can name.
const (
	PermissionAccessibility   Permission = "accessibility"
	PermissionScreenRecording Permission = "screenRecording"
	PermissionAutomation      Permission = "automation"
	PermissionCalendars       Permission = "calendars"
	PermissionReminders       Permission = "reminders"
	PermissionOBSPassword     Permission = "obsPassword"
)

// Action is what a control does. The executor of Kind decodes Payload.
type Action struct {
	Kind    string          `json:"kind"`
	Payload json.RawMessage `json:"payload"`
}

// Target names the app that must be in front when an action runs.
type Target struct {
	BundleIDs []string `json:"bundleIds"`
	// Activate brings the app forward instead of answering wrongApp.
	Activate bool `json:"activate"`
}

// Welcome answers a deck's hello.
type Welcome struct {
	Type        string              `json:"t"`
	Name        string              `json:"name"`
	OS          string              `json:"os"`
	ActionKinds []string            `json:"actionKinds"`
	Permissions map[Permission]bool `json:"permissions"`
}

// Result answers one action or request.
type Result struct {
	Type   string    `json:"t"`
	ID     string    `json:"id"`
	OK     bool      `json:"ok"`
	Error  ErrorCode `json:"error,omitempty"`
	Detail string    `json:"detail,omitempty"`
	Data   any       `json:"data,omitempty"`
}

// NewResult returns a successful result that carries data, or a failed result if err is not nil.
func NewResult(id string, data any, err error) Result {
	if err != nil {
		return Result{Type: "result", ID: id, Error: ClassifyError(err), Detail: describeError(err)}
	}
	return Result{Type: "result", ID: id, OK: true, Data: data}
}

// Decode unmarshals a message or payload. Malformed JSON gives CodeInvalid.
func Decode[T any](encoded []byte) (T, error) {
	var value T
	if err := json.Unmarshal(encoded, &value); err != nil {
		return value, Errorf(CodeInvalid, "decode JSON: %v", err)
	}
	return value, nil
}
