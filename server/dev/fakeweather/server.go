// Package fakeweather serves invented weather for a few cities in the format of the Open-Meteo APIs.
package fakeweather

import (
	"cmp"
	"encoding/json"
	"math"
	"net/http"
	"net/http/httptest"
	"slices"
	"strconv"
	"sync/atomic"
	"time"
	_ "time/tzdata" // A minimal system has no time zone files.

	"golang.org/x/text/language"
	"golang.org/x/text/search"

	"maccontrolpad/server/internal/weather/openmeteo"
)

type object = map[string]any

// Server is an HTTP server on loopback.
type Server struct {
	*httptest.Server
	IsDown atomic.Bool
}

// Start listens on a free port.
func Start() *Server {
	routes := http.NewServeMux()
	routes.HandleFunc("GET /v1/forecast", serveForecast)
	routes.HandleFunc("GET /v1/search", serveSearch)
	server := &Server{}
	server.Server = httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if server.IsDown.Load() {
			writeJSON(w, http.StatusServiceUnavailable, object{"error": true, "reason": "The service is unavailable"})
			return
		}
		routes.ServeHTTP(w, r)
	}))
	return server
}

// CreateSource returns the real adapter, configured to call this server.
func (s *Server) CreateSource() (*openmeteo.Source, error) {
	return openmeteo.New(openmeteo.Config{
		ForecastURL:     s.URL + "/v1/forecast",
		GeocodingURL:    s.URL + "/v1/search",
		AttributionText: "Sample weather",
		AttributionURL:  s.URL + "/v1/search?name=Lisbon",
	})
}

// serveSearch matches a prefix of the name, ignoring case and accents.
func serveSearch(w http.ResponseWriter, r *http.Request) {
	name := r.URL.Query().Get("name")
	matcher := search.New(language.Und, search.Loose)
	var results []city
	for _, candidate := range cities {
		if startIndex, _ := matcher.IndexString(candidate.Name, name, search.Anchor); startIndex == 0 && len(name) >= 3 {
			results = append(results, candidate)
		}
	}
	reply := object{"generationtime_ms": 0.5}
	if len(results) > 0 {
		reply["results"] = results
	}
	writeJSON(w, http.StatusOK, reply)
}

// serveForecast answers with the weather and the time zone of the nearest city.
func serveForecast(w http.ResponseWriter, r *http.Request) {
	latitude, latitudeErr := strconv.ParseFloat(r.URL.Query().Get("latitude"), 64)
	longitude, longitudeErr := strconv.ParseFloat(r.URL.Query().Get("longitude"), 64)
	nearest := findNearestCity(latitude, longitude)
	timeZone, timeZoneErr := time.LoadLocation(nearest.TimeZone)
	if err := cmp.Or(latitudeErr, longitudeErr, timeZoneErr); err != nil {
		writeJSON(w, http.StatusBadRequest, object{"error": true, "reason": err.Error()})
		return
	}
	now := time.Now().In(timeZone)
	abbreviation, offsetSeconds := now.Zone()
	writeJSON(w, http.StatusOK, object{
		"latitude":              latitude,
		"longitude":             longitude,
		"utc_offset_seconds":    offsetSeconds,
		"timezone":              nearest.TimeZone,
		"timezone_abbreviation": abbreviation,
		"current_units":         object{"time": "iso8601", "temperature_2m": "°C", "weather_code": "wmo code"},
		"current":               createCurrentWeather(nearest, now),
		"daily":                 createDailySeries(nearest, now),
	})
}

func findNearestCity(latitude, longitude float64) city {
	calculateDistance := func(c city) float64 { return math.Hypot(c.Latitude-latitude, c.Longitude-longitude) }
	return slices.MinFunc(cities, func(a, b city) int { return cmp.Compare(calculateDistance(a), calculateDistance(b)) })
}

func createCurrentWeather(location city, now time.Time) object {
	isDay := 0
	if now.Hour() >= 7 && now.Hour() < 19 {
		isDay = 1
	}
	return object{
		"time":           now.Format("2006-01-02T15:04"),
		"interval":       900,
		"temperature_2m": location.temperature,
		"weather_code":   location.weatherCode,
		"is_day":         isDay,
	}
}

func createDailySeries(location city, now time.Time) object {
	var dates []string
	var minimums, maximums []float64
	for dayIndex, temperatureOffset := range []float64{0, 1, -1, -2, 2} {
		temperature := math.Round(location.temperature) + temperatureOffset
		dates = append(dates, now.AddDate(0, 0, dayIndex).Format(time.DateOnly))
		minimums = append(minimums, temperature-5)
		maximums = append(maximums, temperature+2)
	}
	return object{
		"time":               dates,
		"weather_code":       []int{location.weatherCode, 1, 3, 61, 0},
		"temperature_2m_min": minimums,
		"temperature_2m_max": maximums,
	}
}

func writeJSON(w http.ResponseWriter, status int, body object) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	json.NewEncoder(w).Encode(body)
}
