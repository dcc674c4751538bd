package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"timepoint/server/internal/jobs"
)

func TestRunRepeatsAFailingJobOnItsSchedule(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), 35*time.Minute)
		defer cancel()
		var runCount atomic.Int64
		job := jobs.Job{Name: "count", Schedule: "*/10 * * * *", Run: func(context.Context) error {
			runCount.Add(1)
			return errors.New("database is down")
		}}

		require.NoError(t, jobs.Run(ctx, slog.New(slog.DiscardHandler), job))

		assert.EqualValues(t, 3, runCount.Load())
	})
}

func TestRunRefusesAMalformedSchedule(t *testing.T) {
	err := jobs.Run(t.Context(), slog.New(slog.DiscardHandler), jobs.Job{Name: "purge", Schedule: "daily"})

	assert.ErrorContains(t, err, `schedule job "purge"`)
}
