package plugin

import (
	"fmt"

	"maccontrolpad/companion/internal/protocol"
)

// The error codes that only plugins report.
const (
	// codeSetting has the detail "<pluginId>/<setting key>".
	codeSetting protocol.ErrorCode = "pluginSetting"
	// codeUnreachable has the host as its detail.
	codeUnreachable protocol.ErrorCode = "unreachable"
	// codeRefused has the HTTP status as its detail.
	codeRefused protocol.ErrorCode = "refused"
)

// newFieldError reports the manifest field at fault, such as "actions[0].steps[1].http.url".
func newFieldError(field, format string, arguments ...any) error {
	return protocol.Errorf(protocol.CodeInvalid, "%s: %s", field, fmt.Sprintf(format, arguments...))
}

func newNotFoundError(name string) error {
	return protocol.Errorf(protocol.CodeNotFound, "%.128s", name)
}
