// Package rates downloads public exchange rate tables for the rates widget. It has no default
// source, downloads only when a deck asks, and never learns which currencies the deck displays.
package rates

import (
	"cmp"
	"context"
	"encoding/json"
	"maps"
	"slices"
	"strings"
	"sync"
	"time"

	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/storage"
)

const (
	// SourcesFileName is the file in the data directory that lists the source URLs.
	SourcesFileName = "rate-sources.json"

	maxSourceCount = 4
	cacheLifetime  = 5 * time.Minute
)

type snapshot struct {
	Rates     Table     `json:"rates"`
	FetchedAt time.Time `json:"fetchedAt"`
}

type sourceRequest struct {
	URL string `json:"url"`
}

// Service keeps the list of sources and the latest table of each.
type Service struct {
	directory *storage.Directory
	readClock func() time.Time

	// mutex is held during downloads, so that concurrent queries cause one request to each source.
	mutex     sync.Mutex
	snapshots map[string]snapshot
}

// NewService returns a service that reads its sources from directory on each use.
func NewService(directory *storage.Directory) *Service {
	return &Service{directory: directory, readClock: time.Now, snapshots: map[string]snapshot{}}
}

// Attach sets the session's handlers.
func (s *Service) Attach(session *link.Session) {
	session.HandleQuery("rates", func(ctx context.Context, _ json.RawMessage) (any, error) { return s.readRates(ctx) })
	session.HandleQuery("rateSources", func(context.Context, json.RawMessage) (any, error) { return s.readSources() })
	link.HandleRequest(session, "addRateSource", s.addSource)
	link.HandleRequest(session, "removeRateSource", s.removeSource)
}

func (s *Service) readSources() ([]string, error) {
	var sources []string
	err := s.directory.Read(SourcesFileName, &sources)
	return append([]string{}, sources...), err
}

// addSource stores a source only after its table has been downloaded and parsed.
func (s *Service) addSource(ctx context.Context, request sourceRequest) (any, error) {
	sourceURL := strings.TrimSpace(request.URL)
	return s.updateSources(func(sources []string) ([]string, error) {
		if slices.Contains(sources, sourceURL) {
			return sources, nil
		}
		if len(sources) >= maxSourceCount {
			return nil, protocol.Errorf(protocol.CodeInvalid, "source count must not exceed %d", maxSourceCount)
		}
		table, err := downloadTable(ctx, sourceURL)
		if err != nil {
			return nil, err
		}
		s.snapshots[sourceURL] = s.createSnapshot(table)
		return append(sources, sourceURL), nil
	})
}

func (s *Service) removeSource(_ context.Context, request sourceRequest) (any, error) {
	return s.updateSources(func(sources []string) ([]string, error) {
		delete(s.snapshots, request.URL)
		return slices.DeleteFunc(sources, func(source string) bool { return source == request.URL }), nil
	})
}

func (s *Service) updateSources(applyChange func([]string) ([]string, error)) ([]string, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	sources, err := s.readSources()
	if err != nil {
		return nil, err
	}
	if sources, err = applyChange(sources); err != nil {
		return nil, err
	}
	return sources, s.directory.Write(SourcesFileName, sources)
}

// readRates merges the tables of all sources, with priority to the first, under the time of the
// oldest. It fails only when no source has a table.
func (s *Service) readRates(ctx context.Context) (snapshot, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	sources, err := s.readSources()
	if err != nil {
		return snapshot{}, err
	}
	if len(sources) == 0 {
		return snapshot{}, protocol.Errorf(protocol.CodeNotFound, "rate source")
	}
	downloadError := s.refreshSnapshots(ctx, sources)

	var available []snapshot
	for _, source := range sources {
		if cached := s.snapshots[source]; cached.Rates != nil {
			available = append(available, cached)
		}
	}
	if len(available) == 0 {
		return snapshot{}, downloadError
	}
	return mergeSnapshots(available), nil
}

// refreshSnapshots downloads expired tables concurrently. A source that fails keeps its last table.
func (s *Service) refreshSnapshots(ctx context.Context, sources []string) error {
	tables := make([]Table, len(sources))
	downloadErrors := make([]error, len(sources))
	var downloads sync.WaitGroup
	for index, source := range sources {
		if s.readClock().Sub(s.snapshots[source].FetchedAt) >= cacheLifetime {
			downloads.Go(func() { tables[index], downloadErrors[index] = downloadTable(ctx, source) })
		}
	}
	downloads.Wait()
	for index, table := range tables {
		if table != nil {
			s.snapshots[sources[index]] = s.createSnapshot(table)
		}
	}
	return cmp.Or(downloadErrors...)
}

func (s *Service) createSnapshot(table Table) snapshot {
	// Truncate also removes the monotonic reading, so a table expires while the computer sleeps.
	return snapshot{Rates: table, FetchedAt: s.readClock().Truncate(time.Second)}
}

func mergeSnapshots(snapshots []snapshot) snapshot {
	merged := snapshot{Rates: maps.Clone(snapshots[0].Rates), FetchedAt: snapshots[0].FetchedAt}
	for _, next := range snapshots[1:] {
		merged.Rates.addTable(next.Rates)
		if next.FetchedAt.Before(merged.FetchedAt) {
			merged.FetchedAt = next.FetchedAt
		}
	}
	return merged
}
