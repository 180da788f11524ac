package domain

import (
	"database/sql/driver"
	"slices"
	"time"
)

const weekDuration = 7 * 24 * time.Hour

// BookingScheduled is the status of a booking that is not cancelled.
const BookingScheduled = "scheduled"

// Booking is a session that a coach arranges, once or weekly. The zero value has no starts.
type Booking struct {
	ID           string           `json:"id" db:"id"`
	GymID        string           `json:"-" db:"gym_id"`
	CoachID      *string          `json:"coachId" db:"coach_id"`
	Type         string           `json:"type" db:"type"`
	StartAt      time.Time        `json:"startAt" db:"start_at"`
	DurationMin  int              `json:"durationMin" db:"duration_min"`
	Venue        *string          `json:"venue" db:"venue"`
	RoundSetup   *RoundSetup      `json:"roundSetup" db:"round_setup"`
	FighterIDs   JSONList[string] `json:"fighterIds" db:"fighter_ids"`
	ReminderMin  JSONList[int]    `json:"reminderMin" db:"reminder_min"`
	WeekCount    *int             `json:"weekCount" db:"week_count"` // Nil repeats without an end.
	SkippedWeeks JSONList[int]    `json:"skippedWeeks" db:"skipped_weeks"`
	Status       string           `json:"status" db:"status"`
	UpdatedAt    int64            `json:"updatedAt" db:"updated_at"`
	Revision     int              `json:"-" db:"revision"`
	Location     *time.Location   `json:"-" db:"-"` // The gym's time zone.
}

// GetWeekStart returns the start in week weekIndex, at the wall-clock time of week 0.
func (b Booking) GetWeekStart(weekIndex int) time.Time {
	firstStart := b.StartAt.In(b.Location)
	if weekIndex == 0 {
		return firstStart // AddDate can move a time in the hour that a clock change repeats.
	}
	return firstStart.AddDate(0, 0, 7*weekIndex)
}

// ListStarts returns the first maxCount starts later than after at which fighterID is booked.
func (b Booking) ListStarts(fighterID string, after time.Time, maxCount int) []time.Time {
	if b.Status != BookingScheduled || !slices.Contains(b.FighterIDs, fighterID) {
		return nil
	}
	var starts []time.Time
	weekIndex := max(0, int(after.Sub(b.StartAt)/weekDuration))
	for ; len(starts) < maxCount && (b.WeekCount == nil || weekIndex < *b.WeekCount); weekIndex++ {
		if start := b.GetWeekStart(weekIndex); start.After(after) && !slices.Contains(b.SkippedWeeks, weekIndex) {
			starts = append(starts, start)
		}
	}
	return starts
}

// FindNextStart returns the first result of ListStarts.
func (b Booking) FindNextStart(fighterID string, after time.Time) (start time.Time, isFound bool) {
	starts := b.ListStarts(fighterID, after, 1)
	if len(starts) == 0 {
		return time.Time{}, false
	}
	return starts[0], true
}

// IsBooked reports whether fighterID is booked at exactly start.
func (b Booking) IsBooked(fighterID string, start time.Time) bool {
	nextStart, isFound := b.FindNextStart(fighterID, start.Add(-time.Millisecond))
	return isFound && nextStart.Equal(start)
}

// IsWeekly reports whether the booking has more than one week.
func (b Booking) IsWeekly() bool { return b.WeekCount == nil || *b.WeekCount > 1 }

// GetVenue returns "" for a booking without a venue.
func (b Booking) GetVenue() string {
	if b.Venue == nil {
		return ""
	}
	return *b.Venue
}

// RoundSetup is the timer configuration of a booking.
type RoundSetup struct {
	RoundCount int `json:"roundCount"`
	WorkSec    int `json:"workSec"`
	RestSec    int `json:"restSec"`
}

// Scan implements sql.Scanner.
func (s *RoundSetup) Scan(source any) error { return decodeJSONColumn(source, s) }

// Value implements driver.Valuer.
func (s RoundSetup) Value() (driver.Value, error) { return encodeJSONColumn(s) }
