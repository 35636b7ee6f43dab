// Package auth signs devices in with an e-mailed code, and manages their sessions and accounts.
package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/crypto/bcrypt"

	"maccontrolpad/server/internal/api"
	"maccontrolpad/server/internal/failure"
	"maccontrolpad/server/internal/ratelimit"
)

const (
	codeLifetime      = 10 * time.Minute
	maxCodeAttempts   = 5
	possibleCodeCount = 1_000_000
)

// With maxCodeAttempts, these allow at most 100 guesses a day at one address.
var codeLimitsPerAddress = []ratelimit.Limit{
	{Name: "codesPerAddress", MaxCount: 5, Window: 15 * time.Minute},
	{Name: "dailyCodesPerAddress", MaxCount: 20, Window: 24 * time.Hour},
}

// Mailer delivers sign-in codes.
type Mailer interface {
	SendCode(ctx context.Context, email, code, languageTag string) error
}

// Service signs devices in.
type Service struct {
	Pool          *pgxpool.Pool
	Limiter       *ratelimit.Limiter
	Mailer        Mailer
	SessionSecret []byte
	// CodeHashCost is the bcrypt cost. Zero selects bcrypt.DefaultCost.
	CodeHashCost int
}

// RequestCode e-mails a new code. It never reads accounts, so neither its result nor its duration
// reveals whether the address has one.
func (s *Service) RequestCode(ctx context.Context, request api.CodeRequest) error {
	email, err := NormalizeEmail(request.Email)
	if err != nil {
		return err
	}
	if err := s.Limiter.CountRequest(ctx, email, codeLimitsPerAddress...); err != nil {
		return err
	}
	code, err := s.createCode(ctx, email)
	if err != nil {
		return fmt.Errorf("create sign-in code: %w", err)
	}
	if err := s.Mailer.SendCode(ctx, email, code, request.Language); err != nil {
		return fmt.Errorf("%w: %w", failure.ErrMailUnavailable, err)
	}
	return nil
}

// DeleteExpiredCodes deletes the codes that can no longer be used.
func (s *Service) DeleteExpiredCodes(ctx context.Context) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM sign_in_codes WHERE expires_at <= now()`)
	return err
}

func (s *Service) createCode(ctx context.Context, email string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(possibleCodeCount))
	if err != nil {
		return "", err
	}
	code := fmt.Sprintf("%06d", number)
	codeHash, err := bcrypt.GenerateFromPassword([]byte(code), s.CodeHashCost)
	if err != nil {
		return "", err
	}
	_, err = s.Pool.Exec(ctx, `
		INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, now() + $3::interval)
		ON CONFLICT (email) DO UPDATE
		SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
		email, codeHash, codeLifetime)
	return code, err
}

// consumeCode counts the attempt before it compares, so that concurrent attempts cannot exceed the limit.
func (s *Service) consumeCode(ctx context.Context, email, code string) error {
	var codeHash []byte
	err := s.Pool.QueryRow(ctx, `
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1
		WHERE email = $1 AND attempt_count < $2 AND expires_at > now()
		RETURNING code_hash`,
		email, maxCodeAttempts,
	).Scan(&codeHash)
	if errors.Is(err, pgx.ErrNoRows) {
		return failure.ErrCodeExpired
	}
	if err != nil {
		return fmt.Errorf("count sign-in attempt: %w", err)
	}
	if bcrypt.CompareHashAndPassword(codeHash, []byte(code)) != nil {
		return failure.ErrWrongCode
	}

	deletion, err := s.Pool.Exec(ctx, `DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2`, email, codeHash)
	if err != nil {
		return fmt.Errorf("delete sign-in code: %w", err)
	}
	if deletion.RowsAffected() == 0 { // A concurrent request used or replaced the code.
		return failure.ErrCodeExpired
	}
	return nil
}
