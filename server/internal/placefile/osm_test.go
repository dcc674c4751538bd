package placefile_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"timepoint/server/internal/places"
)

// newExtract has two towns, and the corners of a square (nodes 11 to 14) in the first.
func newExtract() *extract {
	e := &extract{}
	e.addNode(1, 50, 10, "name=Alderwick", "place=town")
	e.addNode(2, 50.1, 10.1, "name=Birchley", "place=village", "population=100000")
	e.addNode(11, 50.001, 10.001)
	e.addNode(12, 50.001, 10.003)
	e.addNode(13, 50.003, 10.003)
	e.addNode(14, 50.003, 10.001)
	return e
}

func readExtract(t *testing.T, e *extract) (towns, others []places.Entry) {
	entries, err := readEntries(t, "extract.osm.pbf", e.encode())
	require.NoError(t, err)
	return entries[:2], entries[2:]
}

func TestOSMTownIsRankedByPopulationOrElseByType(t *testing.T) {
	towns, _ := readExtract(t, newExtract())

	assert.Equal(t, []places.Entry{
		{SourceID: "osm/node/1", Name: "Alderwick", Lat: 50, Lng: 10, Rank: 4},
		{SourceID: "osm/node/2", Name: "Birchley", Lat: 50.1, Lng: 10.1, Rank: 5},
	}, towns)
}

// readMuseum reads a node near Birchley that has extraTags.
func readMuseum(t *testing.T, extraTags ...string) places.Entry {
	e := newExtract()
	e.addNode(20, 50.09, 10.09, append(extraTags, "name=Museum", "tourism=museum")...)
	_, entries := readExtract(t, e)
	require.Len(t, entries, 1)
	return entries[0]
}

func TestOSMNodeHasItsNearestTownAsLocality(t *testing.T) {
	expected := places.Entry{SourceID: "osm/node/20", Name: "Museum", Locality: "Birchley", Lat: 50.09, Lng: 10.09, Rank: 2}

	assert.Equal(t, expected, readMuseum(t))
}

func TestOSMAlternateNamesAreTranslationsAndNameTags(t *testing.T) {
	entry := readMuseum(t, "name:fr=Musée", "name:etymology=Muse", "alt_name=A;B")

	assert.Equal(t, []string{"Musée", "A", "B"}, entry.AlternateNames)
}

func TestOSMWikipediaTagRaisesTheRank(t *testing.T) {
	assert.InDelta(t, 4, readMuseum(t, "wikipedia=en:Museum").Rank, 0)
}

func TestOSMOutlineIsLocatedAtItsCentre(t *testing.T) {
	e := newExtract()
	e.addWay(30, []int64{11, 12, 13, 14, 11}, "name=School", "amenity=school")

	_, entries := readExtract(t, e)

	assert.Equal(t, []places.Entry{{SourceID: "osm/way/30", Name: "School", Locality: "Alderwick", Lat: 50.002, Lng: 10.002, Rank: 2}}, entries)
}

func TestOSMRelationIsLocatedByItsOuterWay(t *testing.T) {
	e := newExtract()
	e.addWay(30, []int64{11, 12, 13, 14, 11})
	e.addRelation(40, 30, "name=Palace", "type=multipolygon", "building=yes")

	_, entries := readExtract(t, e)

	assert.Equal(t, []places.Entry{{SourceID: "osm/relation/40", Name: "Palace", Locality: "Alderwick", Lat: 50.002, Lng: 10.002, Rank: 2}}, entries)
}

func TestOSMStreetIsOneEntryForEachTown(t *testing.T) {
	e := newExtract()
	e.addWay(30, []int64{11, 12}, "name=High Street", "highway=residential")
	e.addWay(31, []int64{12, 13}, "name=High street", "highway=primary")
	e.addWay(32, []int64{13, 2}, "name=High Street", "highway=primary")

	_, entries := readExtract(t, e)

	require.Len(t, entries, 2)
	assert.Equal(t, "Alderwick", entries[0].Locality)
	assert.Equal(t, "Birchley", entries[1].Locality)
}

func TestOSMStationsAndAirportsAreKept(t *testing.T) {
	e := newExtract()
	e.addNode(20, 50, 10, "name=Central", "railway=station", "public_transport=stop_position")
	e.addNode(21, 50, 10, "name=Airfield", "aeroway=aerodrome")

	_, entries := readExtract(t, e)

	require.Len(t, entries, 2)
	assert.Equal(t, "Central", entries[0].Name)
	assert.Equal(t, "Airfield", entries[1].Name)
}

func TestOSMBusStopsAndRoutesAreSkipped(t *testing.T) {
	e := newExtract()
	e.addNode(20, 50, 10, "name=Bus stop", "highway=bus_stop", "amenity=shelter")
	e.addWay(30, []int64{11, 12}, "name=Platform", "highway=platform")
	e.addRelation(40, 30, "name=Line 1", "type=route", "route=bus")

	_, entries := readExtract(t, e)

	assert.Empty(t, entries)
}

func TestOSMElementWithoutANameOrLocationIsSkipped(t *testing.T) {
	e := newExtract()
	e.addNode(20, 50, 10, "amenity=bench")
	e.addWay(30, []int64{98, 99}, "name=Border Road", "highway=primary")
	e.addRelation(40, 97, "name=Border Park", "leisure=park")

	_, entries := readExtract(t, e)

	assert.Empty(t, entries)
}

func TestTruncatedOSMFileIsAnError(t *testing.T) {
	content := newExtract().encode()

	_, err := readEntries(t, "extract.osm.pbf", content[:len(content)-5])

	assert.ErrorContains(t, err, "unexpected EOF")
}
