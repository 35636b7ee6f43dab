package entitlement

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestSubscriberReceivesNoChangesOfOtherAccounts(t *testing.T) {
	feed := NewChangeFeed()
	changes, _, err := feed.Subscribe(1)
	require.NoError(t, err)

	feed.notifyAccount(2)

	require.Empty(t, changes)
}

func TestSlowSubscriberReceivesOneSignalForManyChanges(t *testing.T) {
	feed := NewChangeFeed()
	changes, _, err := feed.Subscribe(1)
	require.NoError(t, err)

	feed.notifyAccount(1)
	feed.notifyAccount(1)

	require.Len(t, changes, 1)
}

func TestUnsubscribingLeavesNoEntry(t *testing.T) {
	feed := NewChangeFeed()
	_, unsubscribe, err := feed.Subscribe(1)
	require.NoError(t, err)

	unsubscribe()

	require.Empty(t, feed.subscribers)
}
