package placefile

import (
	"archive/zip"
	"bufio"
	"cmp"
	"errors"
	"fmt"
	"io"
	"os"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"timepoint/server/internal/places"
)

// Column indexes of a GeoNames dump.
const (
	idColumn             = 0
	nameColumn           = 1
	asciiNameColumn      = 2
	alternateNamesColumn = 3
	latitudeColumn       = 4
	longitudeColumn      = 5
	featureClassColumn   = 6
	countryColumn        = 8
	regionColumn         = 10
	populationColumn     = 14
	columnCount          = 19
)

const (
	maxLineBytes        = 1 << 20
	populatedPlaceClass = "P"
)

func readGeoNamesArchive(path string, emit emitFunc) error {
	archive, err := zip.OpenReader(path)
	if err != nil {
		return err
	}
	defer archive.Close()
	for _, member := range archive.File {
		if name := strings.ToLower(member.Name); strings.HasSuffix(name, ".txt") && name != "readme.txt" {
			dump, err := member.Open()
			if err != nil {
				return err
			}
			defer dump.Close()
			return readGeoNames(dump, emit)
		}
	}
	return errors.New("the archive holds no GeoNames .txt file")
}

func readGeoNamesFile(path string, emit emitFunc) error {
	dump, err := os.Open(path)
	if err != nil {
		return err
	}
	defer dump.Close()
	return readGeoNames(dump, emit)
}

// readGeoNames splits on tabs. The format has no quoting, so encoding/csv would merge rows at a quote.
func readGeoNames(dump io.Reader, emit emitFunc) error {
	lines := bufio.NewScanner(dump)
	lines.Buffer(nil, maxLineBytes)
	for lineNumber := 1; lines.Scan(); lineNumber++ {
		if len(lines.Bytes()) == 0 {
			continue
		}
		entry, err := parseGeoNamesLine(lines.Text())
		if err != nil {
			return fmt.Errorf("line %d: %w", lineNumber, err)
		}
		if err := emit(entry); err != nil {
			return err
		}
	}
	return lines.Err()
}

func parseGeoNamesLine(line string) (places.Entry, error) {
	columns := strings.Split(line, "\t")
	if len(columns) != columnCount {
		return places.Entry{}, fmt.Errorf("expected %d tab-separated columns, got %d", columnCount, len(columns))
	}
	lat, latErr := strconv.ParseFloat(columns[latitudeColumn], 64)
	lng, lngErr := strconv.ParseFloat(columns[longitudeColumn], 64)
	population, populationErr := strconv.ParseInt(cmp.Or(columns[populationColumn], "0"), 10, 64)
	if err := cmp.Or(latErr, lngErr, populationErr); err != nil {
		return places.Entry{}, fmt.Errorf("latitude, longitude and population must be numbers: %w", err)
	}
	// A region's population would rank it above the city of the same name.
	if columns[featureClassColumn] != populatedPlaceClass {
		population = 0
	}
	return places.Entry{
		SourceID:       "geonames/" + columns[idColumn],
		Name:           columns[nameColumn],
		AlternateNames: append(strings.Split(columns[alternateNamesColumn], ","), columns[asciiNameColumn]),
		Locality:       formatLocality(columns[countryColumn], columns[regionColumn]),
		LocalityAlias:  columns[countryColumn],
		Lat:            lat,
		Lng:            lng,
		Rank:           getPopulationRank(population),
	}, nil
}

// formatLocality returns "ZH, Switzerland", or only the country where its region codes are numeric.
func formatLocality(countryCode, regionCode string) string {
	country := countryCode
	if region, err := language.ParseRegion(countryCode); err == nil {
		country = cmp.Or(display.English.Regions().Name(region), countryCode)
	}
	if regionCode == "" || strings.ContainsFunc(regionCode, unicode.IsDigit) {
		return country
	}
	return regionCode + ", " + country
}
