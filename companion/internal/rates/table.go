package rates

import (
	"bytes"
	"cmp"
	"encoding/json"
	"encoding/xml"
	"errors"
	"maps"
	"math"
	"regexp"
	"slices"
	"strings"
)

var currencyCodePattern = regexp.MustCompile(`^[A-Z0-9]{2,10}$`)

// Table maps each currency code to the amount that equals one unit of a common base currency.
type Table map[string]float64

// quoteList is a source's response before validation. A json.Number also accepts a decimal string.
type quoteList struct {
	base  string
	rates map[string]json.Number
}

// ParseTable decodes a rate table in the format of Frankfurter (v1 or v2), Coinbase or the ECB. It
// skips entries whose code is malformed or whose rate is not a positive number.
func ParseTable(encoded []byte) (Table, error) {
	decodeQuotes := decodeJSONObject
	switch trimmed := bytes.TrimSpace(encoded); {
	case bytes.HasPrefix(trimmed, []byte("[")):
		decodeQuotes = decodeJSONRows
	case bytes.HasPrefix(trimmed, []byte("<")):
		decodeQuotes = decodeXMLCubes
	}
	quotes, err := decodeQuotes(encoded)
	if err != nil {
		return nil, err
	}
	table := Table{}
	for code, rate := range quotes.rates {
		table.addRate(code, rate)
	}
	table.addRate(quotes.base, cmp.Or(quotes.rates[quotes.base], "1"))
	if len(table) < 2 {
		return nil, errors.New("response has no exchange rates")
	}
	return table, nil
}

func (t Table) addRate(code string, encodedRate json.Number) {
	code = strings.ToUpper(code)
	rate, err := encodedRate.Float64()
	if err == nil && isValidRate(rate) && currencyCodePattern.MatchString(code) {
		t[code] = rate
	}
}

// addTable adds the currencies that only other has, converted through a currency that both tables
// have. Without such a currency, t is unchanged.
func (t Table) addTable(other Table) {
	candidates := append([]string{"USD", "EUR"}, slices.Sorted(maps.Keys(other))...)
	index := slices.IndexFunc(candidates, func(code string) bool { return t[code] > 0 && other[code] > 0 })
	if index < 0 {
		return
	}
	factor := t[candidates[index]] / other[candidates[index]]
	for code, rate := range other {
		if t[code] == 0 && isValidRate(rate*factor) {
			t[code] = rate * factor
		}
	}
}

func isValidRate(rate float64) bool {
	return rate > 0 && !math.IsInf(rate, 0)
}

func decodeJSONObject(encoded []byte) (quoteList, error) {
	var response struct {
		Amount json.Number
		Base   string
		Rates  map[string]json.Number
		Data   struct {
			Currency string
			Rates    map[string]json.Number
		}
	}
	if err := json.Unmarshal(encoded, &response); err != nil {
		return quoteList{}, err
	}
	if response.Rates == nil {
		return quoteList{base: response.Data.Currency, rates: response.Data.Rates}, nil
	}
	response.Rates[response.Base] = cmp.Or(response.Amount, "1")
	return quoteList{base: response.Base, rates: response.Rates}, nil
}

func decodeJSONRows(encoded []byte) (quoteList, error) {
	var rows []struct {
		Base  string
		Quote string
		Rate  json.Number
	}
	if err := json.Unmarshal(encoded, &rows); err != nil || len(rows) == 0 {
		return quoteList{}, err
	}
	quotes := quoteList{base: rows[0].Base, rates: map[string]json.Number{}}
	for _, row := range rows {
		if row.Base == quotes.base {
			quotes.rates[row.Quote] = row.Rate
		}
	}
	return quotes, nil
}

func decodeXMLCubes(encoded []byte) (quoteList, error) {
	var envelope struct {
		// Days are ordered from the newest to the oldest.
		Days []struct {
			Rows []struct {
				Currency string      `xml:"currency,attr"`
				Rate     json.Number `xml:"rate,attr"`
			} `xml:"Cube"`
		} `xml:"Cube>Cube"`
	}
	if err := xml.Unmarshal(encoded, &envelope); err != nil || len(envelope.Days) == 0 {
		return quoteList{}, err
	}
	quotes := quoteList{base: "EUR", rates: map[string]json.Number{}}
	for _, row := range envelope.Days[0].Rows {
		quotes.rates[row.Currency] = row.Rate
	}
	return quotes, nil
}
