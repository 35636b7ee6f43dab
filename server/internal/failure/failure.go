// Package failure lists the errors that a client may see. Any other error is reported as ErrInternal.
package failure

import (
	"math"
	"net/http"
	"time"

	"maccontrolpad/server/internal/api"
)

// Error is an HTTP status and the body that goes with it.
type Error struct {
	Status int
	Body   api.Error
}

func (e *Error) Error() string { return string(e.Body.Code) }

// The failures that have no details.
var (
	ErrInvalidEmail        = newError(http.StatusBadRequest, api.ErrorCodeInvalidEmail, "Enter an e-mail address, such as name@example.com")
	ErrWrongCode           = newError(http.StatusUnauthorized, api.ErrorCodeWrongCode, "That code is not right")
	ErrCodeExpired         = newError(http.StatusUnauthorized, api.ErrorCodeCodeExpired, "That code no longer works. Ask for a new one")
	ErrSessionEnded        = newError(http.StatusUnauthorized, api.ErrorCodeSessionEnded, "Sign in again")
	ErrSessionMismatch     = newError(http.StatusForbidden, api.ErrorCodeSessionMismatch, "email and deviceId must be those of the session")
	ErrPurchaseBound       = newError(http.StatusForbidden, api.ErrorCodePurchaseBound, "This purchase belongs to another e-mail address")
	ErrNotFound            = newError(http.StatusNotFound, api.ErrorCodeNotFound, "No operation has this path; see /openapi.yaml")
	ErrCityNotFound        = newError(http.StatusNotFound, api.ErrorCodeCityNotFound, "No city has that name")
	ErrBodyTooLarge        = newError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge, "The request body is too large")
	ErrReceiptInvalid      = newError(http.StatusUnprocessableEntity, api.ErrorCodeReceiptInvalid, "The store does not recognise this purchase")
	ErrPurchaseRefunded    = newError(http.StatusUnprocessableEntity, api.ErrorCodePurchaseRefunded, "This purchase was refunded")
	ErrPurchasePending     = newError(http.StatusUnprocessableEntity, api.ErrorCodePurchasePending, "The store is still waiting for the payment")
	ErrInternal            = newError(http.StatusInternalServerError, api.ErrorCodeInternal, "The server failed. Try again later")
	ErrDatabaseUnavailable = newError(http.StatusServiceUnavailable, api.ErrorCodeDatabaseUnavailable, "The database is unreachable")
	ErrMailUnavailable     = newError(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable, "The code could not be sent. Check the address and try again")
	ErrStoreUnavailable    = newError(http.StatusServiceUnavailable, api.ErrorCodeStoreUnavailable, "The store is not answering. Try again later")
	ErrWeatherUnavailable  = newError(http.StatusServiceUnavailable, api.ErrorCodeWeatherUnavailable, "The weather source is not answering")
)

// NewInvalidRequest reports a request that violates openapi.yaml. The message names the parameter.
func NewInvalidRequest(message string) *Error {
	return newError(http.StatusBadRequest, api.ErrorCodeInvalidRequest, message)
}

// NewDeviceLimit reports that other devices hold all of an account's slots.
func NewDeviceLimit(slots []api.Slot) *Error {
	err := newError(http.StatusConflict, api.ErrorCodeDeviceLimit, "Release a device")
	err.Body.Slots = slots
	return err
}

// NewRateLimited reports a limit that resets after retryAfter.
func NewRateLimited(retryAfter time.Duration) *Error {
	err := newError(http.StatusTooManyRequests, api.ErrorCodeRateLimited, "Too many requests. Try again later")
	err.Body.RetryAfterSeconds = int(math.Ceil(retryAfter.Seconds()))
	return err
}

func newError(status int, code api.ErrorCode, message string) *Error {
	return &Error{Status: status, Body: api.Error{Code: code, Message: message}}
}
