package rates

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"
)

var tableCases = map[string]struct {
	response string
	expected Table
}{
	"Frankfurter v1": {
		`{"amount":1.0,"base":"USD","date":"2027-01-08","rates":{"EUR":0.9}}`,
		Table{"USD": 1, "EUR": 0.9},
	},
	"Frankfurter v1 with an amount": {
		`{"amount":10,"base":"USD","rates":{"EUR":9}}`,
		Table{"USD": 10, "EUR": 9},
	},
	"Frankfurter v2": {
		` [{"date":"2027-01-08","base":"EUR","quote":"USD","rate":1.1},{"base":"EUR","quote":"GBP","rate":0.85}]`,
		Table{"EUR": 1, "USD": 1.1, "GBP": 0.85},
	},
	"Coinbase": {
		`{"data":{"currency":"USD","rates":{"BTC":"0.00001","1INCH":"4.5"}}}`,
		Table{"USD": 1, "BTC": 0.00001, "1INCH": 4.5},
	},
	"ECB": {
		`<?xml version="1.0" encoding="UTF-8"?><gesmes:Envelope xmlns:gesmes="urn:gesmes"><Cube>
			<Cube time="2027-01-08"><Cube currency="USD" rate="1.1"/></Cube>
			<Cube time="2027-01-07"><Cube currency="USD" rate="1.2"/></Cube>
		</Cube></gesmes:Envelope>`,
		Table{"EUR": 1, "USD": 1.1},
	},
	"lower-case codes": {
		`{"base":"usd","rates":{"eur":0.9}}`,
		Table{"USD": 1, "EUR": 0.9},
	},
	"unusable entries": {
		`{"base":"USD","rates":{"EUR":0.9,"AAA":0,"BBB":-1,"CCC":null,"DDD":1e999,"<b>":2}}`,
		Table{"USD": 1, "EUR": 0.9},
	},
}

func TestParseTableReadsEachFormat(t *testing.T) {
	for name, testCase := range tableCases {
		t.Run(name, func(t *testing.T) {
			actual, err := ParseTable([]byte(testCase.response))

			require.NoError(t, err)
			require.Equal(t, testCase.expected, actual)
		})
	}
}

func TestParseTableRejectsOtherDocuments(t *testing.T) {
	for _, response := range []string{"", "null", "[]", "{}", `{"message":"not found"}`, "<html></html>", `{"base":"USD","rates":{}}`} {
		_, err := ParseTable([]byte(response))

		require.Error(t, err, response)
	}
}

func TestAddTableConvertsThroughASharedCurrency(t *testing.T) {
	table := Table{"EUR": 1, "USD": 2}

	table.addTable(Table{"USD": 1, "EUR": 0.6, "BTC": 0.25})

	require.Equal(t, Table{"EUR": 1, "USD": 2, "BTC": 0.5}, table)
}

func TestAddTableIgnoresATableWithoutASharedCurrency(t *testing.T) {
	table := Table{"EUR": 1, "USD": 2}

	table.addTable(Table{"BTC": 1, "ETH": 30})

	require.Equal(t, Table{"EUR": 1, "USD": 2}, table)
}

func FuzzParseTableReturnsEncodablePositiveRates(f *testing.F) {
	for _, testCase := range tableCases {
		f.Add([]byte(testCase.response))
	}
	f.Fuzz(func(t *testing.T, response []byte) {
		table, _ := ParseTable(response)

		_, err := json.Marshal(table)
		require.NoError(t, err)
		for _, rate := range table {
			require.Positive(t, rate)
		}
	})
}
