package domain

import "time"

// RateLimit allows MaxEvents per subject in a Window that starts at the first event.
type RateLimit struct {
	Scope     string
	MaxEvents int
	Window    time.Duration
}

// Limits on sign-in links. The IP limit is high because a whole gym shares one network.
var (
	LinksPerEmail = RateLimit{Scope: "links_per_email", MaxEvents: 5, Window: 15 * time.Minute}
	LinksPerIP    = RateLimit{Scope: "links_per_ip", MaxEvents: 200, Window: 15 * time.Minute}
)
