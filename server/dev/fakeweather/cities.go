package fakeweather

// city is a geocoding result. Its unexported fields are invented weather.
type city struct {
	Name        string  `json:"name"`
	Admin1      string  `json:"admin1"`
	Country     string  `json:"country"`
	CountryCode string  `json:"country_code"`
	Latitude    float64 `json:"latitude"`
	Longitude   float64 `json:"longitude"`
	TimeZone    string  `json:"timezone"`

	temperature float64
	weatherCode int
}

// Of two cities with one name, the larger comes first, as in the real source.
var cities = []city{
	{"Lisbon", "Lisbon", "Portugal", "PT", 38.71667, -9.13333, "Europe/Lisbon", 16.2, 2},
	{"São Paulo", "São Paulo", "Brazil", "BR", -23.5475, -46.63611, "America/Sao_Paulo", 27.4, 80},
	{"Paris", "Île-de-France", "France", "FR", 48.85341, 2.3488, "Europe/Paris", 7.1, 61},
	{"Paris", "Texas", "United States", "US", 33.66094, -95.55551, "America/Chicago", 12.3, 0},
	{"London", "England", "United Kingdom", "GB", 51.50853, -0.12574, "Europe/London", 8.4, 51},
	{"Berlin", "Berlin", "Germany", "DE", 52.52437, 13.41053, "Europe/Berlin", 2.2, 3},
	{"Madrid", "Madrid", "Spain", "ES", 40.4165, -3.70256, "Europe/Madrid", 11.3, 0},
	{"Istanbul", "Istanbul", "Türkiye", "TR", 41.01384, 28.94966, "Europe/Istanbul", 9.2, 45},
	{"Tromsø", "Troms", "Norway", "NO", 69.6489, 18.95508, "Europe/Oslo", -6.3, 73},
	{"Cairo", "Cairo", "Egypt", "EG", 30.06263, 31.24967, "Africa/Cairo", 20.1, 1},
	{"Makkah", "Mecca Region", "Saudi Arabia", "SA", 21.42664, 39.82563, "Asia/Riyadh", 30.4, 0},
	{"Dubai", "Dubai", "United Arab Emirates", "AE", 25.07725, 55.30927, "Asia/Dubai", 25.2, 0},
	{"Jakarta", "Jakarta", "Indonesia", "ID", -6.21462, 106.84513, "Asia/Jakarta", 29.3, 95},
	{"Tokyo", "Tokyo", "Japan", "JP", 35.6895, 139.69171, "Asia/Tokyo", 6.4, 1},
	{"Sydney", "New South Wales", "Australia", "AU", -33.86785, 151.20732, "Australia/Sydney", 24.1, 2},
	{"New York", "New York", "United States", "US", 40.71427, -74.00597, "America/New_York", -1.2, 71},
}
