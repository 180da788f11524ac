package server

import (
	"context"
	"fmt"

	"github.com/robfig/cron/v3"

	"roundbook/server/internal/httpapi"
	"roundbook/server/internal/reminder"
)

type job struct {
	name     string
	schedule string
	run      func(ctx context.Context) error
}

// NewDispatcher returns the sender of scheduled e-mail, with the dependencies of api.
func NewDispatcher(api *httpapi.API) reminder.Dispatcher {
	return reminder.Dispatcher{Store: api.Store, Mail: api.Mail, Now: api.Now}
}

// startJobs schedules the background jobs. The returned function waits for running jobs.
func startJobs(ctx context.Context, api *httpapi.API) (stopJobs func(), err error) {
	jobs := []job{
		{"delete expired rows", "@hourly", api.Store.DeleteExpiredRows},
		{"send due e-mails", "@every 10s", NewDispatcher(api).SendDueEmails},
	}
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	for _, job := range jobs {
		_, err := scheduler.AddFunc(job.schedule, func() {
			if err := job.run(ctx); err != nil && ctx.Err() == nil {
				api.Logger.Error("job failed", "job", job.name, "error", err)
			}
		})
		if err != nil {
			return nil, fmt.Errorf("schedule job %q: %w", job.name, err)
		}
	}
	scheduler.Start()
	return func() { <-scheduler.Stop().Done() }, nil
}
