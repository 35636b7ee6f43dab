// Package openmeteo reads weather and cities from servers that implement the Open-Meteo APIs.
package openmeteo

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"net/url"

	"maccontrolpad/server/internal/api"
	"maccontrolpad/server/internal/outbound"
	"maccontrolpad/server/internal/weather"
)

// Config locates the two endpoints. A query in either URL, such as ?apikey=…, is sent with each request.
type Config struct {
	ForecastURL     string `env:"WEATHER_FORECAST_URL,notEmpty"`
	GeocodingURL    string `env:"WEATHER_GEOCODING_URL,notEmpty"`
	AttributionText string `env:"WEATHER_ATTRIBUTION_TEXT"`
	AttributionURL  string `env:"WEATHER_ATTRIBUTION_URL"`
}

// Source implements weather.Source.
type Source struct {
	forecastURL  url.URL
	geocodingURL url.URL
	attribution  *api.Attribution
}

// New validates config.
func New(config Config) (*Source, error) {
	forecastURL, forecastErr := parseEndpoint("WEATHER_FORECAST_URL", config.ForecastURL)
	geocodingURL, geocodingErr := parseEndpoint("WEATHER_GEOCODING_URL", config.GeocodingURL)
	if err := errors.Join(forecastErr, geocodingErr); err != nil {
		return nil, err
	}
	if (config.AttributionText == "") != (config.AttributionURL == "") {
		return nil, errors.New("WEATHER_ATTRIBUTION_TEXT and WEATHER_ATTRIBUTION_URL must be set together")
	}
	source := &Source{forecastURL: forecastURL, geocodingURL: geocodingURL}
	if config.AttributionText != "" {
		source.attribution = &api.Attribution{Text: config.AttributionText, URL: config.AttributionURL}
	}
	return source, nil
}

// SearchCities calls the geocoding endpoint, which omits "results" when nothing matches.
func (s *Source) SearchCities(ctx context.Context, name, languageCode string) ([]weather.City, error) {
	var reply struct {
		Results []struct {
			Name        string  `json:"name"`
			Admin1      string  `json:"admin1"`
			Country     string  `json:"country"`
			CountryCode string  `json:"country_code"`
			Latitude    float64 `json:"latitude"`
			Longitude   float64 `json:"longitude"`
		} `json:"results"`
	}
	parameters := url.Values{"name": {name}, "language": {languageCode}, "count": {"100"}}
	if err := callEndpoint(ctx, s.geocodingURL, parameters, &reply); err != nil {
		return nil, fmt.Errorf("search cities: %w", err)
	}
	var cities []weather.City
	for _, result := range reply.Results {
		cities = append(cities, weather.City{
			Name:        result.Name,
			Region:      result.Admin1,
			Country:     result.Country,
			CountryCode: result.CountryCode,
			Coordinates: weather.Coordinates{Latitude: result.Latitude, Longitude: result.Longitude},
		})
	}
	return cities, nil
}

func parseEndpoint(settingName, rawURL string) (url.URL, error) {
	endpoint, err := url.Parse(rawURL)
	if err != nil || endpoint.Host == "" || (endpoint.Scheme != "http" && endpoint.Scheme != "https") {
		return url.URL{}, fmt.Errorf("%s must be an http or https URL", settingName)
	}
	return *endpoint, nil
}

func callEndpoint(ctx context.Context, endpoint url.URL, parameters url.Values, reply any) error {
	query := endpoint.Query()
	maps.Copy(query, parameters)
	endpoint.RawQuery = query.Encode()
	return outbound.SendRequest(ctx, http.DefaultClient, outbound.Request{URL: endpoint.String()}, reply)
}
