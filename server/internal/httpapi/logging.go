package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
)

type requestErrorKey struct{}

// logRequests writes one record for each request. It logs the route's pattern and never the URL,
// the headers or the body, which hold locations, tokens and codes.
func (a *API) logRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startedAt := time.Now()
		recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
		var requestError error
		next.ServeHTTP(recorder, r.WithContext(context.WithValue(r.Context(), requestErrorKey{}, &requestError)))

		attributes := []slog.Attr{
			slog.String("method", r.Method),
			slog.String("route", chi.RouteContext(r.Context()).RoutePattern()),
			slog.Int("status", recorder.Status()),
			slog.Int64("durationMs", time.Since(startedAt).Milliseconds()),
		}
		if requestError != nil {
			attributes = append(attributes, slog.Any("error", requestError))
		}
		level := slog.LevelInfo
		if recorder.Status() >= http.StatusInternalServerError {
			level = slog.LevelError
		}
		a.Logger.LogAttrs(r.Context(), level, "request", attributes...)
	})
}

// addErrorToLog puts err in the record that logRequests writes for r.
func addErrorToLog(r *http.Request, err error) {
	*r.Context().Value(requestErrorKey{}).(*error) = err
}
