package plugin

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"math"
	"slices"
	"strconv"
	"strings"
	"sync"
	"time"

	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/state"
)

const (
	pollInterval = 5 * time.Second
	// refreshDelay lets a device apply a change, and limits the reads during a slider's drag.
	refreshDelay = 250 * time.Millisecond
)

var errStateUnreadable = protocol.Errorf(protocol.CodeFailed, "the response has no usable JSON value at state.path")

// pollStates runs one poller for each plugin with state, so that an unreachable device delays no other.
func (s *service) pollStates(ctx context.Context) {
	hasState := func(candidate pluginAction) bool { return candidate.State != nil }
	for ctx.Err() == nil {
		pollerContext, stopPollers := context.WithCancel(ctx)
		var pollers sync.WaitGroup
		for _, installed := range s.registry.listInstallations() {
			if slices.ContainsFunc(installed.manifest.Actions, hasState) {
				pollers.Go(func() { s.pollPlugin(pollerContext, installed) })
			}
		}
		select {
		case <-ctx.Done():
		case <-s.changeSignals:
		}
		stopPollers()
		pollers.Wait()
	}
}

func (s *service) pollPlugin(ctx context.Context, installed *installation) {
	keyPrefix := "plugin." + installed.manifest.ID + "."
	defer s.State.Replace(keyPrefix, nil)
	timer := time.NewTimer(0)
	refreshSignals := installed.refreshSignals
	for {
		select {
		case <-ctx.Done():
			return
		case <-refreshSignals:
			// Further signals wait in the channel, so that a long drag cannot postpone the read.
			refreshSignals = nil
			timer.Reset(refreshDelay)
		case <-timer.C:
			s.State.Replace(keyPrefix, s.newStateReader(installed).readAllStates(ctx, keyPrefix))
			refreshSignals = installed.refreshSignals
			timer.Reset(pollInterval)
		}
	}
}

type stateResponse struct {
	body []byte
	err  error
}

// stateReader reads one plugin's states at one moment. Identical requests are sent once.
type stateReader struct {
	service   *service
	installed *installation
	responses map[string]stateResponse
}

func (s *service) newStateReader(installed *installation) *stateReader {
	return &stateReader{service: s, installed: installed, responses: map[string]stateResponse{}}
}

// readAllStates omits a state that cannot be read, which a deck then displays as unknown.
func (r *stateReader) readAllStates(ctx context.Context, keyPrefix string) state.Values {
	values := state.Values{}
	for _, candidate := range r.installed.manifest.Actions {
		if candidate.State == nil {
			continue
		}
		if value, err := r.readState(ctx, candidate.State); err == nil {
			values[keyPrefix+candidate.ID] = value
		}
	}
	return values
}

func (r *stateReader) readState(ctx context.Context, source *stateSource) (any, error) {
	if err := r.installed.checkSettingsPresent(source.HTTP.listPlaceholders()); err != nil {
		return nil, err
	}
	cacheKey := fmt.Sprintf("%q", source.HTTP)
	response, isCached := r.responses[cacheKey]
	if !isCached {
		response.body, response.err = r.service.sendPluginRequest(ctx, r.installed.manifest.ID, &source.HTTP, r.installed.createVariables())
		r.responses[cacheKey] = response
	}
	if response.err != nil {
		return nil, response.err
	}
	return source.extractValue(response.body)
}

// extractValue returns a bool or a finite float64. It never returns text, which could hold a secret.
func (s *stateSource) extractValue(body []byte) (any, error) {
	var document any
	if json.Unmarshal(body, &document) != nil {
		return nil, errStateUnreadable
	}
	value := findValueAtPath(document, s.Path)
	if value != nil && s.Equals != nil {
		return value == s.Equals, nil
	}
	switch typed := value.(type) {
	case bool:
		return typed, nil
	case float64, string:
		number, err := strconv.ParseFloat(fmt.Sprint(typed), 64)
		if scaled := number * cmp.Or(s.Scale, 1); err == nil && !math.IsInf(scaled, 0) && !math.IsNaN(scaled) {
			return scaled, nil
		}
	}
	return nil, errStateUnreadable
}

// findValueAtPath follows field names and list indexes that are separated by dots. It returns nil for a missing value.
func findValueAtPath(document any, path string) any {
	if path == "" {
		return document
	}
	segment, remainder, _ := strings.Cut(path, ".")
	switch container := document.(type) {
	case map[string]any:
		return findValueAtPath(container[segment], remainder)
	case []any:
		if index, err := strconv.Atoi(segment); err == nil && index >= 0 && index < len(container) {
			return findValueAtPath(container[index], remainder)
		}
	}
	return nil
}
