// Package ratelimit counts requests in PostgreSQL, so that a limit holds across instances.
package ratelimit

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"maccontrolpad/server/internal/failure"
)

// Limit allows each subject MaxCount requests in a Window, which starts at its first request.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// Limiter enforces limits.
type Limiter struct {
	Pool *pgxpool.Pool
	// Secret keys the hash that is stored instead of an e-mail address or a network address.
	Secret []byte
}

// CountRequest counts one request by subject, and returns a rateLimited failure if it exceeds a limit.
func (l *Limiter) CountRequest(ctx context.Context, subject string, limits ...Limit) error {
	for _, limit := range limits {
		var requestCount int
		var retryAfter time.Duration
		err := l.Pool.QueryRow(ctx, `
			INSERT INTO rate_limits AS stored (key_hash, request_count, expires_at)
			VALUES ($1, 1, now() + $2::interval)
			ON CONFLICT (key_hash) DO UPDATE SET
				request_count = CASE WHEN stored.expires_at > now() THEN stored.request_count + 1 ELSE 1 END,
				expires_at = CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
			RETURNING request_count, expires_at - now()`,
			l.hashKey(limit, subject), limit.Window,
		).Scan(&requestCount, &retryAfter)
		if err != nil {
			return fmt.Errorf("count request for limit %s: %w", limit.Name, err)
		}
		if requestCount > limit.MaxCount {
			return failure.NewRateLimited(retryAfter)
		}
	}
	return nil
}

// DeleteExpiredCounts deletes the counts whose window has ended.
func (l *Limiter) DeleteExpiredCounts(ctx context.Context) error {
	_, err := l.Pool.Exec(ctx, `DELETE FROM rate_limits WHERE expires_at <= now()`)
	return err
}

func (l *Limiter) hashKey(limit Limit, subject string) []byte {
	hash := hmac.New(sha256.New, l.Secret)
	fmt.Fprintf(hash, "%s:%s", limit.Name, subject)
	return hash.Sum(nil)
}
