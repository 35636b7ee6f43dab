package httpapi

import (
	"encoding/json"
	"errors"
	"net/http"
	"strconv"

	"maccontrolpad/server/internal/failure"
)

// writeError answers with the failure that err wraps. The rest of err goes only to the log.
func writeError(w http.ResponseWriter, r *http.Request, err error) {
	addErrorToLog(r, err)
	reply, isFailure := errors.AsType[*failure.Error](err)
	if !isFailure {
		reply = failure.ErrInternal
	}
	if reply.Body.RetryAfterSeconds > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(reply.Body.RetryAfterSeconds))
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(reply.Status)
	_ = json.NewEncoder(w).Encode(reply.Body) // Fails only when the client has disconnected.
}
