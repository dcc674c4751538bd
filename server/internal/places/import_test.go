package places_test

import (
	"errors"
	"math"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"timepoint/server/internal/places"
	"timepoint/server/internal/testkit"
)

func TestImportReplacesOnlyItsOwnPlaces(t *testing.T) {
	harbour := newEntry("Harbour", "Oslo", 2, "Docks")
	server := startWithPlaces(t, harbour, newEntry("Library", "Oslo", 2))
	harbour.Name, harbour.AlternateNames = "Marina", nil

	importEntries(t, server, harbour)

	assert.Equal(t, []string{"Marina (Oslo)", "Library (Oslo)"}, searchLabels(server, "oslo"))
	assert.EqualValues(t, 2, server.CountRows("places"))
}

func TestImportStoresNothingOfAFailingSource(t *testing.T) {
	server := testkit.StartServer(t)
	sourceErr := errors.New("truncated file")

	_, err := places.Import(t.Context(), server.Pool, func(yield func(places.Entry, error) bool) {
		if yield(newEntry("Harbour", "Oslo", 2), nil) {
			yield(places.Entry{}, sourceErr)
		}
	})

	require.ErrorIs(t, err, sourceErr)
	assert.Zero(t, server.CountRows("places"))
}

func TestImportRefusesAnEmptySource(t *testing.T) {
	_, err := places.Import(t.Context(), testkit.CreateDatabase(t).Open(), places.NewSource())

	assert.ErrorContains(t, err, "no named places")
}

func TestImportSkipsUnusableEntries(t *testing.T) {
	unlocated := newEntry("Nowhere", "", 2)
	unlocated.Lat = math.NaN()

	placeCount := importEntries(t, testkit.StartServer(t),
		newEntry("Harbour", "Oslo", 2), unlocated, newEntry("***", "", 2), newEntry("a\x00b", "", 2), newEntry("\xff", "", 2),
		newEntry(strings.Repeat("a", 3000), "", 2), newEntry("Library", strings.Repeat("a", 3000), 2),
	)

	assert.Equal(t, 1, placeCount)
}
