package testserver

import (
	"sync/atomic"
	"time"
)

// Clock moves only when a test moves it.
type Clock struct {
	unixMs atomic.Int64
}

// Now returns the current test time.
func (c *Clock) Now() time.Time { return time.UnixMilli(c.unixMs.Load()).UTC() }

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) { c.unixMs.Store(instant.UnixMilli()) }

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) { c.unixMs.Add(duration.Milliseconds()) }
