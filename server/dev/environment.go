package main

import (
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"path/filepath"

	"github.com/joho/godotenv"
)

// mergeEnvironment returns environment over .env over .env.example, both read from directory.
func mergeEnvironment(environment map[string]string, directory string) (map[string]string, error) {
	merged := map[string]string{}
	for _, name := range []string{".env.example", ".env"} {
		values, err := godotenv.Read(filepath.Join(directory, name))
		if err != nil && !errors.Is(err, fs.ErrNotExist) {
			return nil, fmt.Errorf("read %s: %w", name, err)
		}
		maps.Copy(merged, values)
	}
	maps.Copy(merged, environment)
	return merged, nil
}
