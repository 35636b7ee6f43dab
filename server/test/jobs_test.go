package test

import (
	"context"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"maccontrolpad/server/dev/fakestore"
	"maccontrolpad/server/internal/api"
	"maccontrolpad/server/internal/app"
	"maccontrolpad/server/internal/billing"
)

// listingStore has a refund list, like Google Play, and counts its rechecks.
type listingStore struct {
	fakestore.Store
	refunds      []string
	recheckCount atomic.Int32
}

func (s *listingStore) ListRefunds(context.Context) ([]string, error) { return s.refunds, nil }

func (s *listingStore) RecheckPurchase(context.Context, string) (billing.Status, error) {
	s.recheckCount.Add(1)
	return billing.StatusUnchanged, nil
}

func (s *listingStore) replaceStore(options *app.Options) { options.Stores[fakestore.Name] = s }

func (s *testServer) recheckAllPurchases() error {
	s.executeSQL(`UPDATE purchases SET next_check_at = now()`)
	return s.runJob("recheckPurchases")
}

func TestRecheckWithdrawsARefundedPurchase(t *testing.T) {
	server := startServer(t)
	phone := server.signInWithPro("phone")[0]
	server.store.SetStatus("order-1", billing.StatusRefunded)

	require.NoError(t, server.recheckAllPurchases())

	require.False(t, phone.getEntitlement().Pro)
}

func TestRecheckRestoresAPurchaseWhoseRefundWasReversed(t *testing.T) {
	server := startServer(t)
	phone := server.signInWithPro("phone")[0]
	server.executeSQL(`UPDATE purchases SET is_refunded = true`)

	require.NoError(t, server.recheckAllPurchases())

	require.True(t, phone.getEntitlement().Pro)
}

func TestRecheckDuringAStoreOutageKeepsProAndRepeatsWithinAnHour(t *testing.T) {
	server := startServer(t)
	phone := server.signInWithPro("phone")[0]
	server.store.IsDown.Store(true)

	require.ErrorContains(t, server.recheckAllPurchases(), "store is down")

	require.True(t, phone.getEntitlement().Pro)
	require.True(t, queryValue[bool](server, `SELECT next_check_at <= now() + interval '1 hour' FROM purchases`))
}

func TestConcurrentInstancesRecheckEachPurchaseOnce(t *testing.T) {
	store := &listingStore{}
	first := startServer(t, store.replaceStore)
	instances := []*testServer{first, first.startInstance(), first.startInstance()}
	first.executeSQL(`INSERT INTO purchases (store, store_reference, next_check_at) SELECT 'dev', generate_series(1, 60), now()`)

	var group errgroup.Group
	for _, instance := range instances {
		group.Go(func() error { return instance.runJob("recheckPurchases") })
	}

	require.NoError(t, group.Wait())
	require.EqualValues(t, 60, store.recheckCount.Load())
}

func TestListedRefundOutlastsARecheck(t *testing.T) {
	server := startServer(t, (&listingStore{refunds: []string{"order-1"}}).replaceStore)
	phone := server.signInWithPro("phone")[0]

	require.NoError(t, server.runJob("importRefunds"))
	require.NoError(t, server.recheckAllPurchases())

	require.False(t, phone.getEntitlement().Pro)
}

func TestRefundOutlastsTheAccount(t *testing.T) {
	server := startServer(t, (&listingStore{refunds: []string{"order-1"}}).replaceStore)
	phone := server.signInWithPro("phone")[0]
	require.NoError(t, server.runJob("importRefunds"))
	phone.deleteAccount()
	require.NoError(t, server.runJob("deleteUnboundPurchases"))

	actual := server.signIn(benEmail, "phone").verifyReceipt("dev:order-1")

	require.Equal(t, api.ErrorCodePurchaseRefunded, actual.failure.Code)
}

func TestJobsKeepCurrentData(t *testing.T) {
	server := startServer(t)
	server.signInWithPro("phone")[0].releaseDevice("phone")
	server.signIn(benEmail, "tablet")
	server.receiveCode(benEmail)
	server.executeSQL(`UPDATE accounts SET last_sign_in_at = now() - interval '2 years'`)
	expected := server.countRows()

	server.runAllJobs()

	require.Equal(t, expected, server.countRows())
}

func TestJobsDeleteExpiredData(t *testing.T) {
	server := startServer(t)
	server.signInWithPro("phone")[0].deleteAccount()
	server.signIn(benEmail, "tablet")
	server.receiveCode(benEmail)
	server.expireRateLimits()
	server.executeSQL(`
		UPDATE sign_in_codes SET expires_at = now();
		UPDATE devices SET last_seen_at = now() - interval '366 days';
		UPDATE accounts SET last_sign_in_at = now() - interval '366 days'`)

	server.runAllJobs()

	require.Zero(t, server.countRows())
}

func (s *testServer) runAllJobs() {
	for _, job := range s.jobs {
		require.NoError(s.t, job.Run(s.t.Context()), job.Name)
	}
}

func (s *testServer) countRows() int {
	return queryValue[int](s, `SELECT count(*) FROM (
		SELECT FROM accounts UNION ALL SELECT FROM devices UNION ALL SELECT FROM purchases
		UNION ALL SELECT FROM sign_in_codes UNION ALL SELECT FROM rate_limits) AS all_rows`)
}
