package placefile_test

import (
	"archive/zip"
	"bytes"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"timepoint/server/internal/placefile"
	"timepoint/server/internal/places"
	"timepoint/server/internal/testkit/property"
)

const geoNamesLine = "7\tÄlder\tAelder\tAldera,ALD\t47.5\t-8.25\tP\tPPL\tCH\t\tZH\t\t\t\t100000\t\t400\tEurope/Zurich\t2027-01-01\n"

func readEntries(t *testing.T, fileName string, content []byte) (entries []places.Entry, err error) {
	path := filepath.Join(t.TempDir(), fileName)
	require.NoError(t, os.WriteFile(path, content, 0o600))
	for entry, err := range placefile.Read(t.Context(), path) {
		if err != nil {
			return nil, err
		}
		entries = append(entries, entry)
	}
	return entries, nil
}

// readEditedLine reads geoNamesLine with original replaced.
func readEditedLine(t *testing.T, original, replacement string) places.Entry {
	entries, err := readEntries(t, "dump.txt", []byte(strings.Replace(geoNamesLine, original, replacement, 1)))
	require.NoError(t, err)
	require.Len(t, entries, 1)
	return entries[0]
}

func TestGeoNamesArchiveIsReadWithoutItsReadme(t *testing.T) {
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	require.NoError(t, writer.AddFS(fstest.MapFS{"readme.txt": {Data: []byte("About")}, "zz.txt": {Data: []byte(geoNamesLine)}}))
	require.NoError(t, writer.Close())

	entries, err := readEntries(t, "dump.zip", archive.Bytes())

	require.NoError(t, err)
	assert.Equal(t, []places.Entry{{
		SourceID: "geonames/7", Name: "Älder", AlternateNames: []string{"Aldera", "ALD", "Aelder"},
		Locality: "ZH, Switzerland", LocalityAlias: "CH", Lat: 47.5, Lng: -8.25, Rank: 5,
	}}, entries)
}

func TestGeoNamesLocalityOmitsANumericRegion(t *testing.T) {
	assert.Equal(t, "Switzerland", readEditedLine(t, "ZH", "02").Locality)
}

func TestGeoNamesRegionIsNotRankedByPopulation(t *testing.T) {
	assert.InDelta(t, 2, readEditedLine(t, "P\tPPL", "A\tADM1").Rank, 0)
}

func TestGeoNamesNameIsReadVerbatim(t *testing.T) {
	property.Check(t, func(rapidT *rapid.T) {
		name := rapid.StringMatching(`["', \\#]?[^\t\n]{1,20}`).Draw(rapidT, "name")

		assert.Equal(rapidT, name, readEditedLine(t, "Älder", name).Name)
	})
}

func TestUnreadableFileIsReportedWithItsCause(t *testing.T) {
	for _, test := range []struct{ fileName, content, expected string }{
		{"dump.txt", geoNamesLine + "8\tShort\n", "line 2: expected 19 tab-separated columns, got 2"},
		{"dump.txt", strings.Replace(geoNamesLine, "47.5", "north", 1), "line 1: latitude, longitude and population must be numbers"},
		{"dump.zip", "not an archive", "not a valid zip file"},
		{"extract.osm.pbf", "not an extract", "extract.osm.pbf"},
		{"places.csv", "", "the extension must be"},
	} {
		_, err := readEntries(t, test.fileName, []byte(test.content))

		assert.ErrorContains(t, err, test.expected)
	}
}
