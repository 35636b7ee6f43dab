package test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/server/internal/api"
)

func TestWeatherByCoordinatesHasAForecastAndTheRoundedLocation(t *testing.T) {
	server := startServer(t)

	actual := decodeBody[api.Weather](server, server.sendGet("/weather?lat=38.72345&lon=-9.13876"))

	require.Equal(t, 16.2, actual.Temp)
	require.Equal(t, 2, actual.Code)
	require.Len(t, actual.Forecast, 5)
	require.Equal(t, api.Location{Lat: 38.72, Lon: -9.14, TimeZone: "Europe/Lisbon"}, actual.Location)
}

func TestWeatherByCityAcceptsANameAsPeopleTypeIt(t *testing.T) {
	server := startServer(t)
	expected := api.Location{Name: "São Paulo", Country: "Brazil", Lat: -23.55, Lon: -46.64, TimeZone: "America/Sao_Paulo"}

	for _, city := range []string{"São Paulo", "sao paulo", "  SÃO   PAULO ", "Sao Paulo,brazil"} {
		actual := decodeBody[api.Weather](server, server.sendGet("/weather?city="+url.QueryEscape(city)))

		require.Equal(t, expected, actual.Location, city)
	}
}

func TestWeatherReportsAnUnknownCity(t *testing.T) {
	require.Equal(t, api.ErrorCodeCityNotFound, startServer(t).sendGet("/weather?city=Atlantis").failure.Code)
}

func TestWeatherSourceOutageIsNotAnUnknownCity(t *testing.T) {
	server := startServer(t)
	server.weather.IsDown.Store(true)

	require.Equal(t, api.ErrorCodeWeatherUnavailable, server.sendGet("/weather?city=Lisbon").failure.Code)
}

func TestWeatherNamesWhatIsWrongWithAQuery(t *testing.T) {
	server := startServer(t)
	expectedMessages := map[string]string{
		"":                      "either lat and lon, or city",
		"lat=1":                 "either lat and lon, or city",
		"lat=1&lon=2&city=Oslo": "either lat and lon, or city",
		"lat=91&lon=0":          "parameter lat: number must be at most 90",
		"lat=0&lon=NaN":         "parameter lon",
		"lat=38,72&lon=0":       "a number is written like 38.72",
	}

	for query, expected := range expectedMessages {
		require.Contains(t, server.sendGet("/weather?"+query).failure.Message, expected, query)
	}
}
