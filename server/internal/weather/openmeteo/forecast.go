package openmeteo

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strconv"
	"time"

	"maccontrolpad/server/internal/api"
	"maccontrolpad/server/internal/weather"
)

// forecastReply uses pointers because any value can be null, which must not read as 0 °C or a clear sky.
type forecastReply struct {
	TimeZone string `json:"timezone"`
	Current  struct {
		Temperature *float64 `json:"temperature_2m"`
		WeatherCode *int     `json:"weather_code"`
		IsDay       int      `json:"is_day"`
	} `json:"current"`
	Daily dailySeries `json:"daily"`
}

type dailySeries struct {
	Dates           []string   `json:"time"`
	WeatherCodes    []*int     `json:"weather_code"`
	MinTemperatures []*float64 `json:"temperature_2m_min"`
	MaxTemperatures []*float64 `json:"temperature_2m_max"`
}

// FetchWeather calls the forecast endpoint.
func (s *Source) FetchWeather(ctx context.Context, coordinates weather.Coordinates) (api.Weather, error) {
	var reply forecastReply
	err := callEndpoint(ctx, s.forecastURL, url.Values{
		"latitude":      {strconv.FormatFloat(coordinates.Latitude, 'f', -1, 64)},
		"longitude":     {strconv.FormatFloat(coordinates.Longitude, 'f', -1, 64)},
		"current":       {"temperature_2m,weather_code,is_day"},
		"daily":         {"weather_code,temperature_2m_max,temperature_2m_min"},
		"forecast_days": {"5"},
		"timezone":      {"auto"},
	}, &reply)
	if err != nil {
		return api.Weather{}, fmt.Errorf("fetch forecast: %w", err)
	}
	if reply.Current.Temperature == nil || reply.Current.WeatherCode == nil || reply.TimeZone == "" {
		return api.Weather{}, errors.New("fetch forecast: temperature_2m, weather_code or timezone is missing")
	}
	return api.Weather{
		Temp:        *reply.Current.Temperature,
		Code:        *reply.Current.WeatherCode,
		IsDay:       reply.Current.IsDay == 1,
		FetchedAt:   time.Now().UTC().Truncate(time.Second),
		Forecast:    reply.Daily.listCompleteDays(),
		Location:    api.Location{Lat: coordinates.Latitude, Lon: coordinates.Longitude, TimeZone: reply.TimeZone},
		Attribution: s.attribution,
	}, nil
}

func (d dailySeries) listCompleteDays() []api.ForecastDay {
	days := []api.ForecastDay{}
	for index := range min(len(d.Dates), len(d.WeatherCodes), len(d.MinTemperatures), len(d.MaxTemperatures)) {
		code, minimum, maximum := d.WeatherCodes[index], d.MinTemperatures[index], d.MaxTemperatures[index]
		if code != nil && minimum != nil && maximum != nil {
			days = append(days, api.ForecastDay{Date: d.Dates[index], Code: *code, TempMin: *minimum, TempMax: *maximum})
		}
	}
	return days
}
