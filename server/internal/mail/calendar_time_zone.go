package mail

import "time"

const calendarOffsetLayout = "-0700"

// formatTimeZone returns the VTIMEZONE that RFC 5545 requires for a TZID:
// the location of firstStart, with its clock changes before end.
func formatTimeZone(firstStart, end time.Time) []string {
	previous := firstStart.Add(-24 * time.Hour)
	lines := append([]string{"BEGIN:VTIMEZONE", "TZID:" + firstStart.Location().String()}, formatObservance(previous, previous)...)
	for current := firstStart; current.Before(end); previous, current = current, current.Add(24*time.Hour) {
		if getOffsetSec(current) != getOffsetSec(previous) {
			onset, _ := current.ZoneBounds()
			lines = append(lines, formatObservance(previous, onset)...)
		}
	}
	return append(lines, "END:VTIMEZONE")
}

// formatObservance describes the change, at onset, from the UTC offset of previous to that of onset.
func formatObservance(previous, onset time.Time) []string {
	// IsDST does not fit: it is true in Irish winters.
	component := "STANDARD"
	if getOffsetSec(onset) > getOffsetSec(previous) {
		component = "DAYLIGHT"
	}
	onsetInPreviousOffset := onset.In(time.FixedZone("", getOffsetSec(previous)))
	return []string{
		"BEGIN:" + component,
		"DTSTART:" + onsetInPreviousOffset.Format(calendarTimeLayout),
		"TZOFFSETFROM:" + previous.Format(calendarOffsetLayout),
		"TZOFFSETTO:" + onset.Format(calendarOffsetLayout),
		"END:" + component,
	}
}

func getOffsetSec(instant time.Time) int {
	_, offsetSec := instant.Zone()
	return offsetSec
}
