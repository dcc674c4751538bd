package main

import (
	"context"
	"fmt"
	"os"
	"time"

	"github.com/schollz/progressbar/v3"

	"timepoint/server/internal/database"
	"timepoint/server/internal/placefile"
	"timepoint/server/internal/places"
)

func importPlaces(ctx context.Context, db *database.Database, path string) error {
	const unknownTotal = -1
	progress := progressbar.NewOptions(unknownTotal,
		progressbar.OptionSetWriter(os.Stderr),
		progressbar.OptionSetDescription("Reading places"),
		progressbar.OptionShowCount(),
		progressbar.OptionThrottle(time.Second),
		progressbar.OptionSetSpinnerChangeInterval(time.Second),
		progressbar.OptionClearOnFinish(),
	)
	placeCount, err := places.Import(ctx, db, reportProgress(placefile.Read(ctx, path), progress))
	_ = progress.Finish()
	if err != nil {
		return err
	}
	fmt.Printf("Imported %d places from %s\n", placeCount, path)
	return nil
}

// reportProgress ignores progress's errors, since a closed terminal must not fail the import.
func reportProgress(source places.Source, progress *progressbar.ProgressBar) places.Source {
	return func(yield func(places.Entry, error) bool) {
		for entry, err := range source {
			if !yield(entry, err) {
				return
			}
			_ = progress.Add(1)
		}
		progress.Describe("Indexing places")
	}
}
