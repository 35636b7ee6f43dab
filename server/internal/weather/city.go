package weather

import (
	"cmp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/collate"
	"golang.org/x/text/language"
	"golang.org/x/text/unicode/norm"
)

// City is one result of a search by name.
type City struct {
	Name        string
	Region      string
	Country     string
	CountryCode string
	Coordinates Coordinates
}

// Common abbreviations that are not ISO 3166 codes.
var countryCodesByAbbreviation = map[string]string{"uk": "gb", "usa": "us", "uae": "ae"}

// parseCityQuery splits "Paris, Texas, US" into a lower-case name and its qualifiers.
func parseCityQuery(query string) (name string, qualifiers []string) {
	isComma := func(r rune) bool { return r == ',' || r == '،' }
	isSeparator := func(r rune) bool { return unicode.IsSpace(r) || unicode.IsControl(r) }
	var parts []string
	for part := range strings.FieldsFuncSeq(norm.NFC.String(strings.ToLower(query)), isComma) {
		if words := strings.FieldsFunc(part, isSeparator); len(words) > 0 {
			parts = append(parts, strings.Join(words, " "))
		}
	}
	if len(parts) == 0 {
		return "", nil
	}
	return parts[0], parts[1:]
}

// matchesQualifiers reports whether each qualifier is the city's region or country, ignoring case and accents.
func (c City) matchesQualifiers(qualifiers []string) bool {
	collator := collate.New(language.Und, collate.Loose)
	for _, qualifier := range qualifiers {
		qualifier = cmp.Or(countryCodesByAbbreviation[qualifier], qualifier)
		isEqual := func(field string) bool { return collator.CompareString(field, qualifier) == 0 }
		if !slices.ContainsFunc([]string{c.Region, c.Country, c.CountryCode}, isEqual) {
			return false
		}
	}
	return true
}
