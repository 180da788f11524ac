package domain

import (
	"time"
	_ "time/tzdata" // The binary must resolve IANA names on hosts without a zoneinfo directory.
)

// ParseTimeZone resolves an IANA name. It rejects "" and "Local", which time.LoadLocation accepts.
func ParseTimeZone(name string) (*time.Location, error) {
	location, err := time.LoadLocation(name)
	if err != nil || name == "" || name == "Local" {
		return nil, NewInvalidRequestError("timeZone must be an IANA name, got %.64q", name)
	}
	return location, nil
}
