package openmeteo_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/server/internal/api"
	"maccontrolpad/server/internal/weather"
	"maccontrolpad/server/internal/weather/openmeteo"
)

// startSource returns a source whose server answers one request with body, and that request's query.
func startSource(t *testing.T, body string) (*openmeteo.Source, <-chan url.Values) {
	queries := make(chan url.Values, 1)
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		queries <- r.URL.Query()
		io.WriteString(w, body)
	}))
	t.Cleanup(server.Close)
	endpoint := server.URL + "?apikey=key"
	source, err := openmeteo.New(openmeteo.Config{ForecastURL: endpoint, GeocodingURL: endpoint})
	require.NoError(t, err)
	return source, queries
}

func TestNullTemperatureIsAnErrorAndNotZeroDegrees(t *testing.T) {
	source, _ := startSource(t, `{"timezone": "GMT", "current": {"temperature_2m": null, "weather_code": 3}}`)

	_, err := source.FetchWeather(t.Context(), weather.Coordinates{})

	require.ErrorContains(t, err, "temperature_2m")
}

func TestForecastOmitsIncompleteDays(t *testing.T) {
	source, _ := startSource(t, `{"timezone": "GMT", "current": {"temperature_2m": 0, "weather_code": 0}, "daily": {
		"time": ["2027-01-09", "2027-01-10", "2027-01-11"], "weather_code": [null, 61, 3],
		"temperature_2m_min": [1, -2, 3], "temperature_2m_max": [4, 5]}}`)

	actual, err := source.FetchWeather(t.Context(), weather.Coordinates{})

	require.NoError(t, err)
	require.Equal(t, []api.ForecastDay{{Date: "2027-01-10", Code: 61, TempMin: -2, TempMax: 5}}, actual.Forecast)
}

func TestCityNameStaysOneParameterBesideTheConfiguredOnes(t *testing.T) {
	source, queries := startSource(t, `{"generationtime_ms": 0.4}`)

	_, err := source.SearchCities(t.Context(), "a&apikey=b #c", "de")

	require.NoError(t, err)
	require.Equal(t, url.Values{"name": {"a&apikey=b #c"}, "language": {"de"}, "count": {"100"}, "apikey": {"key"}}, <-queries)
}

func TestNewNamesAnInvalidURL(t *testing.T) {
	_, err := openmeteo.New(openmeteo.Config{ForecastURL: "weather.example/v1/forecast", GeocodingURL: "https://weather.example"})

	require.EqualError(t, err, "WEATHER_FORECAST_URL must be an http or https URL")
}
