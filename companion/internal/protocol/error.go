package protocol

import (
	"context"
	"errors"
	"fmt"
)

// ErrorCode is the value of "error" in a failed result. The deck has its own text for each code.
type ErrorCode string

// The error codes of docs/protocol.md.
const (
	CodePermission       ErrorCode = "permission"
	CodePluginPermission ErrorCode = "pluginPermission"
	CodeWrongApp         ErrorCode = "wrongApp"
	CodeNotRunning       ErrorCode = "notRunning"
	CodeNotFound         ErrorCode = "notFound"
	CodeAmbiguous        ErrorCode = "ambiguous"
	CodeLocked           ErrorCode = "locked"
	CodeUnsupported      ErrorCode = "unsupported"
	CodeInvalid          ErrorCode = "invalid"
	CodeTimeout          ErrorCode = "timeout"
	CodeCancelled        ErrorCode = "cancelled"
	CodeFailed           ErrorCode = "failed"
)

// Error is a failure that the deck can explain to its user.
type Error struct {
	Code   ErrorCode
	Detail string
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

// Errorf returns an *Error with a formatted detail.
func Errorf(code ErrorCode, format string, arguments ...any) error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// NewPermissionError reports that the operating system has not granted permission.
func NewPermissionError(permission Permission) error {
	return &Error{Code: CodePermission, Detail: string(permission)}
}

// ClassifyError returns the code that a result carries for err, or "" for nil.
func ClassifyError(err error) ErrorCode {
	var protocolError *Error
	switch {
	case err == nil:
		return ""
	case errors.As(err, &protocolError):
		return protocolError.Code
	case errors.Is(err, context.DeadlineExceeded):
		return CodeTimeout
	case errors.Is(err, context.Canceled):
		return CodeCancelled
	default:
		return CodeFailed
	}
}

func describeError(err error) string {
	var protocolError *Error
	if errors.As(err, &protocolError) {
		return protocolError.Detail
	}
	return err.Error()
}
