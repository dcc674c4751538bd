// Package jobs runs periodic maintenance.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

const jobTimeout = 30 * time.Minute

// Job is a periodic task. Every replica runs it, so Run must be idempotent.
type Job struct {
	Name string
	// Schedule is a cron expression, in UTC.
	Schedule string
	Run      func(context.Context) error
}

// Run runs jobs on their schedules until ctx is cancelled, then waits for the running ones to stop.
func Run(ctx context.Context, log *slog.Logger, jobs ...Job) error {
	cronLog := cron.PrintfLogger(slog.NewLogLogger(log.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(cronLog), cron.Recover(cronLog)))
	for _, job := range jobs {
		if _, err := scheduler.AddFunc(job.Schedule, func() { runJob(ctx, log, job) }); err != nil {
			return fmt.Errorf("schedule job %q: %w", job.Name, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}

func runJob(ctx context.Context, log *slog.Logger, job Job) {
	ctx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()
	if err := job.Run(ctx); err != nil {
		log.Error("job failed", "job", job.Name, "error", err)
	}
}
