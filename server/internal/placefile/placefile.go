// Package placefile reads GeoNames dumps and OpenStreetMap extracts.
package placefile

import (
	"context"
	"errors"
	"fmt"
	"math"
	"strings"

	"timepoint/server/internal/places"
)

// unpopulatedRank is the rank of a street, a point of interest, or a town without a known population.
const unpopulatedRank = 2

// errStopped ends a reader whose consumer needs no more entries.
var errStopped = errors.New("consumer stopped")

type emitFunc func(places.Entry) error

// Read streams the places of the file at path. The extension selects the format.
func Read(ctx context.Context, path string) places.Source {
	return func(yield func(places.Entry, error) bool) {
		err := readFile(ctx, path, func(entry places.Entry) error {
			if !yield(entry, nil) {
				return errStopped
			}
			return nil
		})
		if err != nil && !errors.Is(err, errStopped) {
			yield(places.Entry{}, fmt.Errorf("read %s: %w", path, err))
		}
	}
}

func readFile(ctx context.Context, path string, emit emitFunc) error {
	switch name := strings.ToLower(path); {
	case strings.HasSuffix(name, ".zip"):
		return readGeoNamesArchive(path, emit)
	case strings.HasSuffix(name, ".txt"):
		return readGeoNamesFile(path, emit)
	case strings.HasSuffix(name, ".pbf"):
		return readOSMFile(ctx, path, emit)
	default:
		return errors.New("the extension must be .zip or .txt (GeoNames), or .osm.pbf (OpenStreetMap)")
	}
}

func getPopulationRank(population int64) float64 {
	return max(math.Log10(float64(max(population, 1))), unpopulatedRank)
}
