// Package weather answers weather requests from a cache in front of a source.
package weather

import (
	"context"
	"fmt"
	"math"
	"slices"
	"time"

	"golang.org/x/text/language"

	"maccontrolpad/server/internal/api"
	"maccontrolpad/server/internal/failure"
)

const (
	weatherLifetime    = 10 * time.Minute
	citySearchLifetime = 24 * time.Hour
)

// Coordinates is a position in degrees.
type Coordinates struct {
	Latitude  float64
	Longitude float64
}

// Source is a provider of weather data. Its errors must not contain the location.
type Source interface {
	FetchWeather(ctx context.Context, coordinates Coordinates) (api.Weather, error)
	// SearchCities returns the cities with a name, most relevant first. languageCode is ISO 639.
	SearchCities(ctx context.Context, name, languageCode string) ([]City, error)
}

// Service caches a Source.
type Service struct {
	source       Source
	weatherCache *cache[api.Weather]
	// cityCache holds nil for a query that matches no city.
	cityCache *cache[*City]
}

// NewService returns a Service with empty caches.
func NewService(source Source) *Service {
	return &Service{
		source:       source,
		weatherCache: newCache[api.Weather](weatherLifetime),
		cityCache:    newCache[*City](citySearchLifetime),
	}
}

// GetByCoordinates rounds the position to about 1 km before it reaches the cache or the source.
func (s *Service) GetByCoordinates(ctx context.Context, exact Coordinates) (api.Weather, error) {
	rounded := Coordinates{roundDegrees(exact.Latitude), roundDegrees(exact.Longitude)}
	weather, err := s.weatherCache.getValue(ctx, fmt.Sprint(rounded), func(ctx context.Context) (api.Weather, error) {
		return s.source.FetchWeather(ctx, rounded)
	})
	if err != nil {
		return api.Weather{}, fmt.Errorf("%w: %w", failure.ErrWeatherUnavailable, err)
	}
	return weather, nil
}

// GetByCity returns the weather in the most relevant city for a query such as "Paris, France".
func (s *Service) GetByCity(ctx context.Context, query, languageTag string) (api.Weather, error) {
	city, err := s.findCity(ctx, query, languageTag)
	if err != nil {
		return api.Weather{}, err
	}
	weather, err := s.GetByCoordinates(ctx, city.Coordinates)
	if err != nil {
		return api.Weather{}, err
	}
	weather.Location.Name, weather.Location.Country = city.Name, city.Country
	return weather, nil
}

func (s *Service) findCity(ctx context.Context, query, languageTag string) (*City, error) {
	name, qualifiers := parseCityQuery(query)
	if name == "" {
		return nil, failure.ErrCityNotFound
	}
	baseLanguage, _ := language.Make(languageTag).Base() // An empty or invalid tag gives English.
	key := fmt.Sprintf("%s %q %q", baseLanguage, name, qualifiers)
	city, err := s.cityCache.getValue(ctx, key, func(ctx context.Context) (*City, error) {
		cities, err := s.source.SearchCities(ctx, name, baseLanguage.String())
		if err != nil {
			return nil, err
		}
		index := slices.IndexFunc(cities, func(city City) bool { return city.matchesQualifiers(qualifiers) })
		if index < 0 {
			return nil, nil
		}
		return new(cities[index]), nil
	})
	if err != nil {
		return nil, fmt.Errorf("%w: %w", failure.ErrWeatherUnavailable, err)
	}
	if city == nil {
		return nil, failure.ErrCityNotFound
	}
	return city, nil
}

func roundDegrees(degrees float64) float64 {
	hundredths := int(math.Round(degrees * 100)) // An integer has no negative zero.
	return float64(hundredths) / 100
}
