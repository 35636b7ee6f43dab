package pairing

import (
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"golang.org/x/time/rate"

	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/spake2"
)

const (
	// CodeLifetime is how long a displayed code is accepted.
	CodeLifetime = 120 * time.Second

	attemptsPerCode = 3
	codeSpace       = 1_000_000
	saltLength      = 16
	promptBurst     = 5
	promptInterval  = 10 * time.Second
)

// Prompt displays the pairing code to the computer's user. Neither method may block.
type Prompt interface {
	ShowCode(code string)
	HideCode()
}

// Manager admits one pairing at a time and limits how often the prompt appears.
type Manager struct {
	registry      *Registry
	prompt        Prompt
	promptLimiter *rate.Limiter
	isBusy        atomic.Bool
}

// NewManager returns a manager that stores confirmed pairings in registry.
func NewManager(registry *Registry, prompt Prompt) *Manager {
	return &Manager{
		registry:      registry,
		prompt:        prompt,
		promptLimiter: rate.NewLimiter(rate.Every(promptInterval), promptBurst),
	}
}

// Challenge is one displayed code. One goroutine uses it and must call Close.
type Challenge struct {
	ExpiresAt time.Time

	manager      *Manager
	parameters   spake2.Parameters
	attemptCount int
	pendingKeys  *spake2.Keys
}

// StartChallenge displays a new code. It returns ErrPairingLocked or ErrPairingBusy when it cannot.
func (m *Manager) StartChallenge(pairingID string) (*Challenge, error) {
	if parsed, err := uuid.Parse(pairingID); err != nil || parsed.String() != pairingID {
		return nil, fmt.Errorf("pairingId %q is not a lower-case UUID", pairingID)
	}
	if _, exists := m.registry.FindDevice(pairingID); exists {
		return nil, fmt.Errorf("pairingId %q is already paired", pairingID)
	}
	if m.registry.IsLocked() {
		return nil, protocol.ErrPairingLocked
	}
	number, err := rand.Int(rand.Reader, big.NewInt(codeSpace))
	if err != nil {
		return nil, err
	}
	if !m.isBusy.CompareAndSwap(false, true) {
		return nil, protocol.ErrPairingBusy
	}
	if !m.promptLimiter.Allow() {
		m.isBusy.Store(false)
		return nil, protocol.ErrPairingBusy
	}
	parameters := spake2.Parameters{
		Code:       fmt.Sprintf("%06d", number),
		Salt:       make([]byte, saltLength),
		PairingID:  pairingID,
		ComputerID: m.registry.ComputerID(),
	}
	rand.Read(parameters.Salt)
	m.prompt.ShowCode(parameters.Code)
	return &Challenge{ExpiresAt: time.Now().Add(CodeLifetime), manager: m, parameters: parameters}, nil
}

// Salt returns the public salt of the code.
func (c *Challenge) Salt() []byte {
	return c.parameters.Salt
}

// AnswerShare starts an attempt and returns the computer's share. The attempt is saved first, so
// that a peer cannot avoid the count by disconnecting.
func (c *Challenge) AnswerShare(deckShare []byte) ([]byte, error) {
	if err := c.checkAttemptAllowed(); err != nil {
		return nil, err
	}
	c.attemptCount++
	c.pendingKeys = nil
	if err := c.manager.registry.recordAttempt(); err != nil {
		return nil, err
	}
	exchange, err := spake2.Start(spake2.RoleComputer, c.parameters, rand.Reader)
	if err != nil {
		return nil, err
	}
	keys, err := exchange.Finish(deckShare)
	if err != nil {
		return nil, err
	}
	c.pendingKeys = &keys
	return exchange.Share, nil
}

// AnswerConfirmation stores the pairing and returns the computer's confirmation if the deck used the
// displayed code. After ErrWrongCode the deck may try again; any other error ends the challenge.
func (c *Challenge) AnswerConfirmation(deckConfirmation []byte) ([]byte, error) {
	keys := c.pendingKeys
	c.pendingKeys = nil
	if keys == nil {
		return nil, errors.New("pairConfirm arrived before pairShare")
	}
	if !hmac.Equal(deckConfirmation, keys.DeckConfirmation) {
		if err := c.checkAttemptAllowed(); err != nil {
			return nil, err
		}
		return nil, protocol.ErrWrongCode
	}
	device := Device{PairingID: c.parameters.PairingID, PairToken: keys.PairToken, PairedAt: time.Now()}
	if err := c.manager.registry.confirmAttempt(device); err != nil {
		return nil, err
	}
	c.attemptCount = attemptsPerCode
	return keys.ComputerConfirmation, nil
}

// Close hides the code and admits the next pairing.
func (c *Challenge) Close() {
	c.manager.prompt.HideCode()
	c.manager.isBusy.Store(false)
}

func (c *Challenge) checkAttemptAllowed() error {
	if c.manager.registry.IsLocked() {
		return protocol.ErrPairingLocked
	}
	if c.attemptCount >= attemptsPerCode || !time.Now().Before(c.ExpiresAt) {
		return protocol.ErrCodeExpired
	}
	return nil
}
