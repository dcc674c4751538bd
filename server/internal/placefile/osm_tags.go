package placefile

import (
	"slices"
	"strconv"
	"strings"

	"github.com/paulmach/osm"
)

const (
	wikipediaRank = 4
	// A town without a population tag takes the rank of a typical one.
	cityRank    = 5
	townRank    = 4
	villageRank = 3
)

type category int

const (
	categoryNone category = iota
	categoryTown
	categoryStreet
	categoryPointOfInterest
)

var (
	townRanks = map[string]float64{"city": cityRank, "town": townRank, "village": villageRank}

	pointOfInterestKeys = []string{
		"amenity", "building", "craft", "healthcare", "historic", "landuse", "leisure", "man_made", "natural",
		"office", "place", "shop", "tourism",
	}
	alternateNameKeys = []string{"alt_name", "iata", "int_name", "loc_name", "official_name", "old_name", "short_name"}
)

// classifyTags returns categoryNone for anything unnamed, and for stops: users create their own.
func classifyTags(tags osm.Tags, elementType osm.Type) category {
	switch {
	case tags.Find("name") == "":
		return categoryNone
	case townRanks[tags.Find("place")] > 0:
		return categoryTown
	case hasTagValue(tags, "railway", "station", "halt"), hasTagValue(tags, "aeroway", "aerodrome", "heliport", "terminal"),
		hasTagValue(tags, "amenity", "bus_station", "ferry_terminal"), hasTagValue(tags, "public_transport", "station"):
		return categoryPointOfInterest
	case hasTagValue(tags, "highway", "bus_stop", "platform"), hasTagValue(tags, "public_transport", "platform", "stop_position", "stop_area"):
		return categoryNone
	case tags.HasTag("highway") && elementType != osm.TypeNode:
		return categoryStreet
	case slices.ContainsFunc(pointOfInterestKeys, tags.HasTag):
		return categoryPointOfInterest
	default:
		return categoryNone
	}
}

func hasTagValue(tags osm.Tags, key string, values ...string) bool {
	return slices.Contains(values, tags.Find(key))
}

func getRank(tags osm.Tags) float64 {
	if population, err := strconv.ParseInt(tags.Find("population"), 10, 64); err == nil && tags.HasTag("place") {
		return getPopulationRank(population)
	}
	if rank, isTown := townRanks[tags.Find("place")]; isTown {
		return rank
	}
	if tags.HasTag("wikipedia") {
		return wikipediaRank
	}
	return unpopulatedRank
}

func listAlternateNames(tags osm.Tags) []string {
	var names []string
	for _, tag := range tags {
		// Longer suffixes, such as name:etymology, are not translations.
		suffix, hasSuffix := strings.CutPrefix(tag.Key, "name:")
		languageCode, _, _ := strings.Cut(suffix, "-")
		if (hasSuffix && len(languageCode) <= 3) || slices.Contains(alternateNameKeys, tag.Key) {
			names = append(names, strings.Split(tag.Value, ";")...)
		}
	}
	return names
}
