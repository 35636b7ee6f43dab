package link_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/linktest"
)

func TestTaskRunsFromTheFirstDeckUntilTheLastLeaves(t *testing.T) {
	hub, runs, closures := linktest.NewHub(), make(chan context.Context, 3), make(chan struct{}, 3)
	hub.RunWhileConnected(func(ctx context.Context) { runs <- ctx })
	hub.OnConnect(func(session *link.Session) { session.OnClose(func() { closures <- struct{}{} }) })
	server := linktest.StartServer(t, hub)
	require.Empty(t, runs)

	first, second := server.ConnectDeck(t), server.ConnectDeck(t)
	ctx := <-runs
	first.Close()
	<-closures
	require.NoError(t, ctx.Err())
	second.Close()
	<-closures
	require.Error(t, ctx.Err())

	server.ConnectDeck(t)
	require.NoError(t, (<-runs).Err())
}
