package entitlement

import (
	"context"
	"log/slog"
	"slices"
	"strconv"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"

	"maccontrolpad/server/internal/failure"
)

const (
	reconnectDelay           = time.Second
	maxSubscribersPerAccount = 8
)

// ChangeFeed reports changes to an account's devices and purchases. Database triggers send the
// notifications, so a change on any instance reaches the subscribers of all.
type ChangeFeed struct {
	mutex       sync.Mutex
	subscribers map[int64][]chan struct{}
}

// NewChangeFeed returns a feed that is silent until Run is called.
func NewChangeFeed() *ChangeFeed {
	return &ChangeFeed{subscribers: map[int64][]chan struct{}{}}
}

// Subscribe returns a channel that receives a value after one or more changes to the account.
func (f *ChangeFeed) Subscribe(accountID int64) (changes <-chan struct{}, unsubscribe func(), err error) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	if len(f.subscribers[accountID]) >= maxSubscribersPerAccount {
		return nil, nil, failure.NewRateLimited(time.Minute)
	}
	subscriber := make(chan struct{}, 1)
	f.subscribers[accountID] = append(f.subscribers[accountID], subscriber)
	return subscriber, func() { f.removeSubscriber(accountID, subscriber) }, nil
}

// Run listens on a connection of its own until ctx ends, and reconnects after a failure.
func (f *ChangeFeed) Run(ctx context.Context, config *pgx.ConnConfig, logger *slog.Logger) {
	for {
		err := f.forwardNotifications(ctx, config)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			logger.Warn("change feed is reconnecting", "error", err)
		}
	}
}

func (f *ChangeFeed) forwardNotifications(ctx context.Context, config *pgx.ConnConfig) error {
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, `LISTEN account_changed`); err != nil {
		return err
	}
	f.notifyAllAccounts() // Any account can have changed while nothing listened.
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		accountID, err := strconv.ParseInt(notification.Payload, 10, 64)
		if err != nil {
			return err
		}
		f.notifyAccount(accountID)
	}
}

func (f *ChangeFeed) notifyAccount(accountID int64) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	signalSubscribers(f.subscribers[accountID])
}

func (f *ChangeFeed) notifyAllAccounts() {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	for _, subscribers := range f.subscribers {
		signalSubscribers(subscribers)
	}
}

func (f *ChangeFeed) removeSubscriber(accountID int64, subscriber chan struct{}) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.subscribers[accountID] = slices.DeleteFunc(f.subscribers[accountID], func(other chan struct{}) bool { return other == subscriber })
	if len(f.subscribers[accountID]) == 0 {
		delete(f.subscribers, accountID)
	}
}

func signalSubscribers(subscribers []chan struct{}) {
	for _, subscriber := range subscribers {
		select {
		case subscriber <- struct{}{}:
		default: // An unread signal already covers this change.
		}
	}
}
