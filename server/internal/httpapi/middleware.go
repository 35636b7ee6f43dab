package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"net/netip"
	"runtime/debug"

	"github.com/go-chi/chi/v5/middleware"
	jwtrequest "github.com/golang-jwt/jwt/v5/request"
)

// One IPv6 subscriber controls a whole /64.
const ipv6ClientPrefixBits = 64

type bearerTokenKey struct{}

// identifyClient ignores X-Forwarded-For unless proxies are configured, since any client can send it.
func identifyClient(trustedProxyCount int) func(http.Handler) http.Handler {
	if trustedProxyCount == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFFTrustedProxies(trustedProxyCount)
}

// getClientNetwork returns the subject of the per-client rate limits.
func getClientNetwork(ctx context.Context) string {
	address := middleware.GetClientIPAddr(ctx)
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String()
	}
	return address.String()
}

// storeBearerToken passes the token to the operations, which receive a context but no request.
func storeBearerToken(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		token, _ := jwtrequest.BearerExtractor{}.ExtractToken(r) // A missing token is empty, and matches no session.
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), bearerTokenKey{}, token)))
	})
}

func getBearerToken(ctx context.Context) string {
	token, _ := ctx.Value(bearerTokenKey{}).(string)
	return token
}

func limitDuration(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
		defer cancel()
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

func recoverFromPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
