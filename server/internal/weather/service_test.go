package weather

import (
	"context"
	"errors"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"maccontrolpad/server/internal/api"
	"maccontrolpad/server/internal/failure"
)

var lisbon = Coordinates{38.72, -9.14}

type fakeSource struct {
	delay       time.Duration
	err         error
	fetches     []Coordinates
	searchCount int
}

func (s *fakeSource) FetchWeather(ctx context.Context, coordinates Coordinates) (api.Weather, error) {
	s.fetches = append(s.fetches, coordinates)
	select {
	case <-ctx.Done():
		return api.Weather{}, ctx.Err()
	case <-time.After(s.delay):
		return api.Weather{FetchedAt: time.Now()}, s.err
	}
}

func (s *fakeSource) SearchCities(context.Context, string, string) ([]City, error) {
	s.searchCount++
	return []City{
		{Name: "Paris", Region: "Île-de-France", Country: "France", CountryCode: "FR"},
		{Name: "Paris", Region: "Texas", Country: "United States", CountryCode: "US"},
	}, s.err
}

// runWithFakeTime runs a test on a new service.
func runWithFakeTime(t *testing.T, test func(*testing.T, *Service, *fakeSource)) {
	synctest.Test(t, func(t *testing.T) {
		source := &fakeSource{}
		test(t, NewService(source), source)
	})
}

func getWeather(t *testing.T, service *Service, coordinates Coordinates) api.Weather {
	t.Helper()
	weather, err := service.GetByCoordinates(t.Context(), coordinates)
	require.NoError(t, err)
	return weather
}

func TestNearbyPositionsShareOneRoundedFetch(t *testing.T) {
	runWithFakeTime(t, func(t *testing.T, service *Service, source *fakeSource) {
		getWeather(t, service, Coordinates{51.4779, -0.0015})
		getWeather(t, service, Coordinates{51.4821, 0.0031})

		require.Equal(t, []Coordinates{{51.48, 0}}, source.fetches)
	})
}

func TestConcurrentRequestsShareOneFetch(t *testing.T) {
	runWithFakeTime(t, func(t *testing.T, service *Service, source *fakeSource) {
		source.delay = time.Second
		var group sync.WaitGroup
		for range 50 {
			group.Go(func() { getWeather(t, service, lisbon) })
		}
		group.Wait()

		require.Len(t, source.fetches, 1)
	})
}

func TestCanceledRequestDoesNotCancelTheSharedFetch(t *testing.T) {
	runWithFakeTime(t, func(t *testing.T, service *Service, source *fakeSource) {
		source.delay = time.Second
		ctx, cancel := context.WithCancel(t.Context())
		cancel()

		_, err := service.GetByCoordinates(ctx, lisbon)

		require.NoError(t, err)
	})
}

func TestWeatherIsRefreshedAfterTenMinutes(t *testing.T) {
	runWithFakeTime(t, func(t *testing.T, service *Service, _ *fakeSource) {
		first := getWeather(t, service, lisbon)

		time.Sleep(10*time.Minute - time.Second)
		require.Equal(t, first, getWeather(t, service, lisbon))
		time.Sleep(time.Second)
		require.Equal(t, time.Now(), getWeather(t, service, lisbon).FetchedAt)
	})
}

func TestLastValueKeepsItsTimeWhileTheSourceIsDown(t *testing.T) {
	runWithFakeTime(t, func(t *testing.T, service *Service, source *fakeSource) {
		expected := getWeather(t, service, lisbon)
		source.err = errors.New("down")
		time.Sleep(time.Hour)

		require.Equal(t, expected, getWeather(t, service, lisbon))
	})
}

func TestFailedRefreshIsNotRepeatedAtOnce(t *testing.T) {
	runWithFakeTime(t, func(t *testing.T, service *Service, source *fakeSource) {
		getWeather(t, service, lisbon)
		source.err = errors.New("down")
		time.Sleep(time.Hour)

		for range 5 {
			getWeather(t, service, lisbon)
		}

		require.Len(t, source.fetches, 2)
	})
}

func TestSlowSourceTimesOut(t *testing.T) {
	runWithFakeTime(t, func(t *testing.T, service *Service, source *fakeSource) {
		source.delay = 6 * time.Second

		_, err := service.GetByCoordinates(t.Context(), lisbon)

		require.ErrorIs(t, err, failure.ErrWeatherUnavailable)
	})
}

func TestCacheIsBounded(t *testing.T) {
	runWithFakeTime(t, func(t *testing.T, service *Service, _ *fakeSource) {
		for index := range cacheCapacity + 10 {
			getWeather(t, service, Coordinates{0, float64(index) / 100})
		}

		require.Equal(t, cacheCapacity, service.weatherCache.entries.Len())
	})
}

func TestQualifiersSelectAmongCitiesOfOneName(t *testing.T) {
	service := NewService(&fakeSource{})
	for query, expected := range map[string]string{
		"Paris":                "France",
		"Paris,":               "France",
		"paris, ile-de-france": "France",
		"Paris, TEXAS":         "United States",
		"Paris، us":            "United States",
		"Paris, Texas, USA":    "United States",
	} {
		actual, err := service.GetByCity(t.Context(), query, "en")

		require.NoError(t, err, query)
		require.Equal(t, expected, actual.Location.Country, query)
	}
}

func TestUnmatchedQueryFindsNoCityInsteadOfAWrongOne(t *testing.T) {
	service := NewService(&fakeSource{})
	for _, query := range []string{"Paris, Japan", "Paris, Texas, France", " , "} {
		_, err := service.GetByCity(t.Context(), query, "en")

		require.ErrorIs(t, err, failure.ErrCityNotFound, query)
	}
}

func TestSpellingsOfOneQueryShareOneSearch(t *testing.T) {
	source := &fakeSource{}
	service := NewService(source)
	for _, query := range []string{"Paris, France", " PARIS ,france "} {
		_, err := service.GetByCity(t.Context(), query, "en-GB")
		require.NoError(t, err)
	}

	require.Equal(t, 1, source.searchCount)
}
