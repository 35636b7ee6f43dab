package rates

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/protocol"
)

const (
	currencyTable = `{"base":"EUR","rates":{"USD":2}}`
	cryptoTable   = `{"data":{"currency":"USD","rates":{"BTC":"0.25"}}}`
	ratesQuery    = `{"t":"query","kind":"rates"}`
)

var startTime = time.Date(2027, time.January, 9, 12, 0, 0, 0, time.UTC)

type testSource struct {
	*httptest.Server
	requests chan *http.Request
}

func startSource(t *testing.T, response string) testSource {
	requests := make(chan *http.Request, 16)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		requests <- request
		io.WriteString(writer, response)
	}))
	t.Cleanup(server.Close)
	return testSource{Server: server, requests: requests}
}

type fixture struct {
	*linktest.Deck
	elapsedMinutes atomic.Int64
}

func connectDeck(t *testing.T, sourceURLs ...string) *fixture {
	directory := linktest.OpenDirectory(t)
	require.NoError(t, directory.Write(SourcesFileName, sourceURLs))
	f := &fixture{}
	service := NewService(directory)
	service.readClock = func() time.Time { return startTime.Add(time.Duration(f.elapsedMinutes.Load()) * time.Minute) }
	hub := linktest.NewHub()
	hub.OnConnect(service.Attach)
	f.Deck = linktest.StartServer(t, hub).ConnectDeck(t)
	return f
}

func (f *fixture) addSource(sourceURL string) linktest.Result {
	return f.Request(fmt.Sprintf(`{"t":"addRateSource","url":%q}`, sourceURL))
}

func (f *fixture) listSources(t *testing.T) []string {
	sources, err := protocol.Decode[[]string](f.Request(`{"t":"query","kind":"rateSources"}`).Data)
	require.NoError(t, err)
	return sources
}

func TestRatesWithoutASourceAreNotFound(t *testing.T) {
	require.Equal(t, protocol.CodeNotFound, connectDeck(t).Request(ratesQuery).Error)
}

func TestRatesMergeAllSources(t *testing.T) {
	deck := connectDeck(t, startSource(t, currencyTable).URL, startSource(t, cryptoTable).URL)

	expected := `{"rates":{"EUR":1,"USD":2,"BTC":0.5},"fetchedAt":"2027-01-09T12:00:00Z"}`
	require.JSONEq(t, expected, string(deck.Request(ratesQuery).Data))
}

func TestNothingIsDownloadedUntilADeckAsksForRates(t *testing.T) {
	source := startSource(t, currencyTable)

	connectDeck(t, source.URL).listSources(t)

	require.Empty(t, source.requests)
}

func TestRequestHoldsNothingAboutTheUser(t *testing.T) {
	source := startSource(t, currencyTable)

	connectDeck(t, source.URL+"/latest").Request(`{"t":"query","kind":"rates","parameters":{"currencies":["USD"]}}`)

	request := <-source.requests
	require.Equal(t, "/latest", request.RequestURI)
	require.Equal(t, http.Header{"User-Agent": {"MacControlPad"}, "Accept-Encoding": {"gzip"}, "Connection": {"close"}}, request.Header)
}

func TestTableIsDownloadedAtMostOnceInFiveMinutes(t *testing.T) {
	source := startSource(t, currencyTable)
	deck := connectDeck(t, source.URL)

	for _, minute := range []int64{0, 1, 4, 5, 9} {
		deck.elapsedMinutes.Store(minute)
		deck.Request(ratesQuery)
	}

	require.Len(t, source.requests, 2)
}

func TestUnreachableSourceKeepsItsLastTableAndTime(t *testing.T) {
	source := startSource(t, currencyTable)
	deck := connectDeck(t, source.URL, startSource(t, cryptoTable).URL)
	expected := deck.Request(ratesQuery)

	source.Close()
	deck.elapsedMinutes.Store(21)

	require.Equal(t, expected, deck.Request(ratesQuery))
}

func TestOneFailingSourceDoesNotHideTheOthers(t *testing.T) {
	deck := connectDeck(t, startSource(t, "<html></html>").URL, startSource(t, currencyTable).URL)

	require.Contains(t, string(deck.Request(ratesQuery).Data), `"USD":2`)
}

func TestFailureOmitsTheKeyInASourceURL(t *testing.T) {
	source := startSource(t, currencyTable)
	source.Close()

	result := connectDeck(t, source.URL+"?key=secret").Request(ratesQuery)

	require.Equal(t, protocol.CodeFailed, result.Error)
	require.NotContains(t, result.Detail, "secret")
}

func TestAddedSourceIsTrimmedAndStoredOnce(t *testing.T) {
	source := startSource(t, currencyTable)
	deck := connectDeck(t)

	deck.addSource(" " + source.URL + " ")
	deck.addSource(source.URL)

	require.Equal(t, []string{source.URL}, deck.listSources(t))
}

func TestUnusableSourceIsNotStored(t *testing.T) {
	for name, sourceURL := range map[string]string{
		"empty":              "",
		"file URL":           "file://" + t.TempDir(),
		"web page":           startSource(t, "<html></html>").URL,
		"oversized response": startSource(t, currencyTable+strings.Repeat(" ", maxResponseBytes)).URL,
	} {
		t.Run(name, func(t *testing.T) {
			deck := connectDeck(t)

			require.Equal(t, protocol.CodeInvalid, deck.addSource(sourceURL).Error)
			require.Empty(t, deck.listSources(t))
		})
	}
}

func TestFifthSourceIsRefused(t *testing.T) {
	baseURL := startSource(t, currencyTable).URL
	deck := connectDeck(t, baseURL+"/1", baseURL+"/2", baseURL+"/3", baseURL+"/4")

	require.Equal(t, protocol.CodeInvalid, deck.addSource(baseURL+"/5").Error)
}

func TestRemovedSourceSuppliesNoRates(t *testing.T) {
	source := startSource(t, currencyTable)
	deck := connectDeck(t, source.URL)
	deck.Request(ratesQuery)

	result := deck.Request(fmt.Sprintf(`{"t":"removeRateSource","url":%q}`, source.URL))

	require.JSONEq(t, `[]`, string(result.Data))
	require.Equal(t, protocol.CodeNotFound, deck.Request(ratesQuery).Error)
}
