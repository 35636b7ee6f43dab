package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/jackc/pgx/v5"

	"maccontrolpad/server/internal/api"
	"maccontrolpad/server/internal/failure"
)

const (
	tokenIssuer = "mac-control-pad"
	// A token has no expiry of its own. It names a row of devices, which every request looks up, so
	// a session ends at once on release and never while its device keeps verifying.
	sessionIdleTimeout = 365 * 24 * time.Hour
)

// Session is one device that is signed in to one account.
type Session struct {
	ID        string
	AccountID int64
	Email     string
	DeviceID  string
}

// SignIn exchanges a code for a session, and creates the account if the address has none.
// A device that signs in again keeps its slot, and its earlier session ends.
func (s *Service) SignIn(ctx context.Context, request api.SignInRequest) (api.Session, error) {
	email, err := NormalizeEmail(request.Email)
	if err != nil {
		return api.Session{}, err
	}
	code, err := normalizeCode(request.Code)
	if err != nil {
		return api.Session{}, err
	}
	if err := s.consumeCode(ctx, email, code); err != nil {
		return api.Session{}, err
	}

	var sessionID string
	err = s.Pool.QueryRow(ctx, `
		WITH account AS (
			INSERT INTO accounts (email) VALUES ($1)
			ON CONFLICT (email) DO UPDATE SET last_sign_in_at = now()
			RETURNING id
		)
		INSERT INTO devices (account_id, device_id, name) SELECT id, $2, $3 FROM account
		ON CONFLICT (account_id, device_id) DO UPDATE
		SET session_id = excluded.session_id, name = excluded.name, last_seen_at = now()
		RETURNING session_id`,
		email, request.DeviceID, normalizeDeviceName(request.DeviceName),
	).Scan(&sessionID)
	if err != nil {
		return api.Session{}, fmt.Errorf("create session: %w", err)
	}
	token, err := SignToken(s.SessionSecret, sessionID)
	return api.Session{Token: token, Email: email}, err
}

// SignToken returns the JWT for a session.
func SignToken(secret []byte, sessionID string) (string, error) {
	claims := jwt.RegisteredClaims{Issuer: tokenIssuer, ID: sessionID, IssuedAt: jwt.NewNumericDate(time.Now())}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(secret)
}

// FindSession returns the session of token, or failure.ErrSessionEnded.
func (s *Service) FindSession(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.SessionSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithIssuer(tokenIssuer))
	if err != nil {
		return Session{}, failure.ErrSessionEnded
	}

	session := Session{ID: claims.ID}
	err = s.Pool.QueryRow(ctx, `
		SELECT account_id, email, device_id
		FROM devices JOIN accounts ON accounts.id = devices.account_id
		WHERE session_id = $1 AND last_seen_at > now() - $2::interval`,
		session.ID, sessionIdleTimeout,
	).Scan(&session.AccountID, &session.Email, &session.DeviceID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Session{}, failure.ErrSessionEnded
	}
	if err != nil {
		return Session{}, fmt.Errorf("find session: %w", err)
	}
	return session, nil
}

// DeleteIdleSessions deletes the devices whose session has timed out, which frees their slots.
func (s *Service) DeleteIdleSessions(ctx context.Context) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM devices WHERE last_seen_at <= now() - $1::interval`, sessionIdleTimeout)
	return err
}
