package pairing_test

import (
	"crypto/rand"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/pairing"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/spake2"
	"maccontrolpad/companion/internal/storage"
)

const wrongCode = "not a code"

type testComputer struct {
	t        *testing.T
	registry *pairing.Registry
	manager  *pairing.Manager
	prompt   *linktest.Prompt
}

type testChallenge struct {
	*pairing.Challenge
	computer  testComputer
	pairingID string
}

func startComputer(t *testing.T, directory *storage.Directory) testComputer {
	t.Helper()
	registry, err := pairing.OpenRegistry(directory)
	require.NoError(t, err)
	prompt := &linktest.Prompt{}
	return testComputer{t: t, registry: registry, manager: pairing.NewManager(registry, prompt), prompt: prompt}
}

func (c testComputer) startChallenge() testChallenge {
	c.t.Helper()
	pairingID := uuid.NewString()
	challenge, err := c.manager.StartChallenge(pairingID)
	require.NoError(c.t, err)
	return testChallenge{Challenge: challenge, computer: c, pairingID: pairingID}
}

// abandonAttempts starts attemptCount attempts, on as few codes as possible, and confirms none.
func (c testComputer) abandonAttempts(attemptCount int) {
	c.t.Helper()
	for ; attemptCount > 0; attemptCount -= 3 {
		challenge := c.startChallenge()
		for range min(attemptCount, 3) {
			_, err := challenge.exchangeShares(wrongCode)
			require.NoError(c.t, err)
		}
		challenge.Close()
	}
}

func (c testChallenge) exchangeShares(code string) (spake2.Keys, error) {
	parameters := spake2.Parameters{Code: code, Salt: c.Salt(), PairingID: c.pairingID, ComputerID: c.computer.registry.ComputerID()}
	exchange, err := spake2.Start(spake2.RoleDeck, parameters, rand.Reader)
	require.NoError(c.computer.t, err)
	share, err := c.AnswerShare(exchange.Share)
	if err != nil {
		return spake2.Keys{}, err
	}
	return exchange.Finish(share)
}

func (c testChallenge) submitCode(code string) error {
	keys, err := c.exchangeShares(code)
	if err == nil {
		_, err = c.AnswerConfirmation(keys.DeckConfirmation)
	}
	return err
}

func TestCodeHasSixDigits(t *testing.T) {
	computer := startComputer(t, linktest.OpenDirectory(t))

	computer.startChallenge()

	require.Regexp(t, `^\d{6}$`, computer.prompt.Code())
}

func TestPairingSurvivesARestart(t *testing.T) {
	directory := linktest.OpenDirectory(t)
	computer := startComputer(t, directory)
	challenge := computer.startChallenge()
	require.NoError(t, challenge.submitCode(computer.prompt.Code()))

	restarted := startComputer(t, directory)

	device, _ := restarted.registry.FindDevice(challenge.pairingID)
	require.Len(t, device.PairToken, 32)
	require.Equal(t, computer.registry.ComputerID(), restarted.registry.ComputerID())
}

func TestWrongCodeStoresNoDevice(t *testing.T) {
	computer := startComputer(t, linktest.OpenDirectory(t))

	require.ErrorIs(t, computer.startChallenge().submitCode(wrongCode), protocol.ErrWrongCode)

	require.Empty(t, computer.registry.ListDevices())
}

func TestCodeExpiresAfterThreeAttempts(t *testing.T) {
	computer := startComputer(t, linktest.OpenDirectory(t))
	challenge := computer.startChallenge()
	for range 3 {
		require.Error(t, challenge.submitCode(wrongCode))
	}

	require.ErrorIs(t, challenge.submitCode(computer.prompt.Code()), protocol.ErrCodeExpired)
}

func TestCodeExpiresAfterItsLifetime(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		computer := startComputer(t, linktest.OpenDirectory(t))
		challenge := computer.startChallenge()

		time.Sleep(pairing.CodeLifetime)

		require.ErrorIs(t, challenge.submitCode(computer.prompt.Code()), protocol.ErrCodeExpired)
	})
}

func TestCodeIsInvalidAfterSuccess(t *testing.T) {
	computer := startComputer(t, linktest.OpenDirectory(t))
	challenge := computer.startChallenge()
	require.NoError(t, challenge.submitCode(computer.prompt.Code()))

	require.ErrorIs(t, challenge.submitCode(computer.prompt.Code()), protocol.ErrCodeExpired)
}

func TestStoredPairingIDCannotPairAgain(t *testing.T) {
	computer := startComputer(t, linktest.OpenDirectory(t))
	challenge := computer.startChallenge()
	require.NoError(t, challenge.submitCode(computer.prompt.Code()))
	challenge.Close()

	_, err := computer.manager.StartChallenge(challenge.pairingID)

	require.ErrorContains(t, err, "already paired")
}

func TestOnePairingRunsAtATime(t *testing.T) {
	computer := startComputer(t, linktest.OpenDirectory(t))
	computer.startChallenge()

	_, err := computer.manager.StartChallenge(uuid.NewString())

	require.ErrorIs(t, err, protocol.ErrPairingBusy)
}

func TestSixthPromptInABurstIsRefused(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		computer := startComputer(t, linktest.OpenDirectory(t))
		for range 5 {
			computer.startChallenge().Close()
		}

		_, err := computer.manager.StartChallenge(uuid.NewString())

		require.ErrorIs(t, err, protocol.ErrPairingBusy)
	})
}

func TestTenUnconfirmedAttemptsLockPairingAcrossRestarts(t *testing.T) {
	directory := linktest.OpenDirectory(t)
	startComputer(t, directory).abandonAttempts(6)
	startComputer(t, directory).abandonAttempts(4)

	_, err := startComputer(t, directory).manager.StartChallenge(uuid.NewString())

	require.ErrorIs(t, err, protocol.ErrPairingLocked)
}

func TestUnlockingAllowsPairingAgain(t *testing.T) {
	computer := startComputer(t, linktest.OpenDirectory(t))
	computer.abandonAttempts(10)

	require.NoError(t, computer.registry.UnlockPairing())

	require.NoError(t, computer.startChallenge().submitCode(computer.prompt.Code()))
}
