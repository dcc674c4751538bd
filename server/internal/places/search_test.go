package places_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"timepoint/server/api"
	"timepoint/server/internal/app"
	"timepoint/server/internal/places"
	"timepoint/server/internal/testkit"
	"timepoint/server/internal/testkit/property"
)

func newEntry(name, locality string, rank float64, alternateNames ...string) places.Entry {
	return places.Entry{SourceID: name + "/" + locality, Name: name, Locality: locality, Rank: rank, AlternateNames: alternateNames, Lat: 1.5, Lng: -2.5}
}

func newNumberedEntries(format string, count int, rank float64) (entries []places.Entry) {
	for number := range count {
		entries = append(entries, newEntry(fmt.Sprintf(format, number), "Alderwick", rank))
	}
	return entries
}

func importEntries(t *testing.T, server *testkit.Server, entries ...places.Entry) int {
	placeCount, err := places.Import(t.Context(), server.Pool, places.NewSource(entries...))
	require.NoError(t, err)
	return placeCount
}

func startWithPlaces(t *testing.T, entries ...places.Entry) *testkit.Server {
	server := testkit.StartServer(t)
	importEntries(t, server, entries...)
	return server
}

// searchLabels returns each result as "name (locality)".
func searchLabels(server *testkit.Server, text string) (labels []string) {
	for _, place := range server.SearchPlaces(text) {
		labels = append(labels, fmt.Sprintf("%s (%s)", place.Name, place.Locality))
	}
	return labels
}

func TestSearchMatchesAndRanks(t *testing.T) {
	server := startWithPlaces(t,
		newEntry("Zürich", "Switzerland", 5.6),
		newEntry("Munich", "Germany", 6.1, "München", "Munchen City", "Мюнхен"),
		newEntry("Münchenstein", "Switzerland", 4.1),
		newEntry("São Paulo", "Brazil", 7.1),
		newEntry("Helsinki", "Finland", 5.8),
		newEntry("Casino de Monte Carlo", "Monaco", 2),
		newEntry("Rue de l'Église", "Monaco", 2),
		newEntry("Paris", "France", 6.3),
		newEntry("Paris", "TX, United States", 4.4),
		newEntry("York", "United Kingdom", 5.2),
		newEntry("New York", "NY, United States", 6.9),
		newEntry("Bern", "Switzerland", 5.1),
		newEntry("Born", "Netherlands", 3.8),
	)
	for _, test := range []struct {
		name, text string
		expected   []string
	}{
		{"ignores case and accents", "ZURICH", []string{"Zürich (Switzerland)"}},
		{"matches an alternate name once", "münchen", []string{"Munich (Germany)", "Münchenstein (Switzerland)"}},
		{"matches word prefixes", "sao pau", []string{"São Paulo (Brazil)"}},
		{"matches a long prefix in any position", "switz münchenst", []string{"Münchenstein (Switzerland)"}},
		{"matches words in any order", "monte casino", []string{"Casino de Monte Carlo (Monaco)"}},
		{"matches after an apostrophe", "eglise", []string{"Rue de l'Église (Monaco)"}},
		{"matches without an apostrophe", "leglise", []string{"Rue de l'Église (Monaco)"}},
		{"narrows by locality", "paris tx", []string{"Paris (TX, United States)"}},
		{"matches a locality alone", "finland", []string{"Helsinki (Finland)"}},
		{"ranks by prominence", "paris", []string{"Paris (France)", "Paris (TX, United States)"}},
		{"ranks an exact name first", "york", []string{"York (United Kingdom)", "New York (NY, United States)"}},
		{"ranks a correct spelling first", "born", []string{"Born (Netherlands)", "Bern (Switzerland)"}},
		{"tolerates a typo", "helsnki", []string{"Helsinki (Finland)"}},
		{"tolerates a typo in Cyrillic", "мюнхан", []string{"Munich (Germany)"}},
		{"tolerates a typo in a locality", "paris frnace", []string{"Paris (France)"}},
		{"refuses two typos in a word", "hlsnki", nil},
		{"refuses a typo in a short word", "sau paulo", nil},
		{"needs every word", "zurich brazil", nil},
		{"treats wildcards as text", "%_", nil},
		{"treats quotes and operators as text", `'zurich' | !"\:*`, []string{"Zürich (Switzerland)"}},
	} {
		t.Run(test.name, func(t *testing.T) { assert.Equal(t, test.expected, searchLabels(server, test.text)) })
	}
}

func TestSearchRanksPartOfAnAlternateNameBelowOwnNames(t *testing.T) {
	server := startWithPlaces(t,
		newEntry("Jakarta", "Indonesia", 6.9, "New York Van Java"),
		newEntry("West New York", "NJ, United States", 4.7),
		newEntry("Old New York Diner", "Oslo", 2),
	)

	expected := []string{"West New York (NJ, United States)", "Old New York Diner (Oslo)", "Jakarta (Indonesia)"}
	assert.Equal(t, expected, searchLabels(server, "new york"))
}

func TestSearchRanksPartsOfAlternateNamesByProminence(t *testing.T) {
	server := startWithPlaces(t,
		newEntry("Jakarta", "Indonesia", 6.9, "Big Durian"),
		newEntry("Spring", "TX, United States", 4.4, "Big Spring"),
	)

	assert.Equal(t, []string{"Jakarta (Indonesia)", "Spring (TX, United States)"}, searchLabels(server, "big"))
}

func TestSearchRanksAnIncompleteWordOfAnAlternateNameByProminence(t *testing.T) {
	server := startWithPlaces(t, newEntry("Moscow", "Russia", 7, "Moskva"), newEntry("Moskvich Garage", "Oslo", 2))

	assert.Equal(t, []string{"Moscow (Russia)", "Moskvich Garage (Oslo)"}, searchLabels(server, "moskv"))
}

func TestSearchOmitsAnEmptyLocality(t *testing.T) {
	response := startWithPlaces(t, newEntry("Alderwick", "", 4)).Get("/places?q=alder")

	assert.JSONEq(t, `[{"name":"Alderwick","lat":1.5,"lng":-2.5}]`, string(response.Body))
}

func TestSearchReturnsTwentyResultsWithTheExactNameFirst(t *testing.T) {
	server := startWithPlaces(t, append(newNumberedEntries("Old Station %d", 600, 2), newEntry("Station", "Oslo", 2))...)

	labels := searchLabels(server, "station")

	require.Len(t, labels, 20)
	assert.Equal(t, "Station (Oslo)", labels[0])
}

func TestSearchMergesNearbyDuplicatesOnly(t *testing.T) {
	node, outline, otherBranch := newEntry("Bakery", "Oslo", 2), newEntry("Bakery", "Oslo", 2), newEntry("Bakery", "Oslo", 2)
	outline.SourceID, outline.Lat = "outline", node.Lat+0.0001
	otherBranch.SourceID, otherBranch.Lat = "other branch", node.Lat+0.05

	assert.Len(t, startWithPlaces(t, node, outline, otherBranch).SearchPlaces("bakery"), 2)
}

func TestSearchAcceptsAnyText(t *testing.T) {
	server := startWithPlaces(t, newEntry("Zürich", "Switzerland", 5.6))
	property.Check(t, func(t *rapid.T) {
		text := strings.ReplaceAll(rapid.StringN(2, 100, -1).Draw(t, "text"), "\x00", " ")

		assert.Equal(t, http.StatusOK, server.Get("/places?q="+url.QueryEscape(text)).Status)
	})
}

func TestSearchRefusesAnInvalidQuery(t *testing.T) {
	server := testkit.StartServer(t)
	for _, text := range []string{"", "é", strings.Repeat("a", 101), "os\x00lo", "os\xfflo"} {
		testkit.AssertError(t, server.Get("/places?q="+url.QueryEscape(text)), http.StatusBadRequest, api.ErrorCodeInvalidQuery)
	}
}

func TestSearchIsRateLimited(t *testing.T) {
	server := testkit.StartServer(t, func(options *app.Options) { options.Settings.PlacesRateLimit = 1 })
	server.SearchPlaces("oslo")

	testkit.AssertError(t, server.Get("/places?q=oslo"), http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestSearchTextIsNeverLogged(t *testing.T) {
	server := testkit.StartServer(t)
	server.SearchPlaces("alderwick")
	server.Database.StartOutage()
	server.Get("/places?q=alderwick")

	assert.Contains(t, server.Log.String(), "route=/places status=503")
	assert.NotContains(t, server.Log.String(), "alderwick")
}
