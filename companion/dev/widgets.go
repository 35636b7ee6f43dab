package main

import (
	"context"
	"io"
	"log/slog"
	"math"
	"net/http"
	"net/http/httptest"

	"maccontrolpad/companion/internal/rates"
	"maccontrolpad/companion/internal/stats"
)

const fakeRateTable = `{"base":"USD","rates":{
	"AED":3.6725,"AUD":1.5243,"BRL":5.4312,"CAD":1.3718,"CHF":0.8642,"CNY":7.1835,"EGP":48.62,"EUR":0.9174,
	"GBP":0.7862,"IDR":16240,"INR":85.71,"JPY":151.38,"MXN":18.934,"SAR":3.75,"SEK":10.412,"TRY":41.27,
	"BTC":0.000010265887,"ETH":0.00029291,"SOL":0.0053177,"XRP":0.43215,"DOGE":5.2138}}`

func (s *standIn) addWidgetFakes() {
	s.platform.ReadStats = createFakeSampler()
	s.addCalendar()
	s.addRateSource()
}

// createFakeSampler returns a sampler whose load varies in the same way on each run.
func createFakeSampler() stats.Sampler {
	sampleIndex := -1.0
	return func(context.Context) (stats.Sample, error) {
		sampleIndex++
		return stats.Sample{
			CPU: 33 - 10*math.Cos(sampleIndex/2) + 12*math.Sin(sampleIndex*1.7),
			RAM: 61 + 2*math.Sin(sampleIndex/6),
		}, nil
	}
}

// addRateSource serves fakeRateTable on loopback and makes it the companion's only source.
func (s *standIn) addRateSource() {
	source := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		s.events.record("rateRequest", request.RequestURI)
		io.WriteString(writer, fakeRateTable)
	}))
	context.AfterFunc(s.ctx, source.Close)
	sourceURL := source.URL + "/rates"
	s.controls.addReading("rate-source", func() any { return sourceURL })
	if err := s.dataDirectory.Write(rates.SourcesFileName, []string{sourceURL}); err != nil {
		slog.Warn("rate source not configured", "error", err)
	}
}
