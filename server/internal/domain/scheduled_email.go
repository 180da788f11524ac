package domain

import (
	"slices"
	"time"
)

// EmailKind selects the text of a ScheduledEmail.
type EmailKind string

// The kinds of scheduled e-mail.
const (
	EmailBookingCreated   EmailKind = "booking_created"
	EmailBookingChanged   EmailKind = "booking_changed"
	EmailBookingCancelled EmailKind = "booking_cancelled"
	EmailBookingReplaced  EmailKind = "booking_replaced" // A cancellation whose start another booking covers.
	EmailBookingReminder  EmailKind = "booking_reminder"
	EmailUnreadMessage    EmailKind = "unread_message"
)

// Timing of the e-mail about an unread message, from the time it was sent.
const (
	UnreadEmailDelay    = 15 * time.Minute
	UnreadEmailLifetime = 24 * time.Hour
)

// comparedStartCount bounds the comparison of two bookings that repeat without an end.
const comparedStartCount = 104

// ScheduledEmail is an e-mail that is composed from current data when it is due.
type ScheduledEmail struct {
	ID          string    `db:"id"`
	Kind        EmailKind `db:"kind"`
	GymID       string    `db:"gym_id"`
	SourceID    string    `db:"source_id"` // The id of the booking or thread.
	UserID      string    `db:"user_id"`
	ReminderMin int       `db:"reminder_min"`
	DueAt       time.Time `db:"due_at"`
	// ExpiresAt is the deadline for sending. For a booking, it is the start that the e-mail is about.
	ExpiresAt    time.Time `db:"expires_at"`
	AttemptCount int       `db:"attempt_count"`
}

// MoveToStart returns the same reminder for the session at start.
func (e ScheduledEmail) MoveToStart(start time.Time) ScheduledEmail {
	e.DueAt = start.Add(-time.Duration(e.ReminderMin) * time.Minute)
	e.ExpiresAt = start
	e.AttemptCount = 0
	return e
}

// PlanBookingEmails returns the e-mails that a change from previous to current causes,
// and the fighters whose existing reminders those replace.
func PlanBookingEmails(previous, current Booking, now time.Time) (emails []ScheduledEmail, affectedFighterIDs []string) {
	fighterIDs := slices.Concat(previous.FighterIDs, current.FighterIDs)
	slices.Sort(fighterIDs)
	for _, fighterID := range slices.Compact(fighterIDs) {
		kind, start := classifyChange(previous, current, fighterID, now)
		if kind != "" {
			emails = append(emails, ScheduledEmail{Kind: kind, GymID: current.GymID, SourceID: current.ID, UserID: fighterID, DueAt: now, ExpiresAt: start})
		}
		if kind != "" || !slices.Equal(previous.ReminderMin, current.ReminderMin) {
			affectedFighterIDs = append(affectedFighterIDs, fighterID)
			emails = append(emails, planReminders(current, fighterID, now)...)
		}
	}
	return emails, affectedFighterIDs
}

// classifyChange returns the notice for fighterID and the start that it is about, or "" for no notice.
func classifyChange(previous, current Booking, fighterID string, now time.Time) (EmailKind, time.Time) {
	previousStarts := previous.ListStarts(fighterID, now, comparedStartCount)
	currentStarts := current.ListStarts(fighterID, now, comparedStartCount)
	removedIndex := slices.IndexFunc(previousStarts, func(start time.Time) bool { return !current.IsBooked(fighterID, start) })
	hasSameDetails := previous.StartAt.Equal(current.StartAt) && previous.Type == current.Type &&
		previous.DurationMin == current.DurationMin && previous.GetVenue() == current.GetVenue()
	switch {
	case removedIndex >= 0 && (hasSameDetails || len(currentStarts) == 0):
		return EmailBookingCancelled, previousStarts[removedIndex]
	case len(currentStarts) == 0, hasSameDetails && slices.EqualFunc(previousStarts, currentStarts, time.Time.Equal):
		return "", time.Time{}
	case len(previousStarts) == 0:
		return EmailBookingCreated, currentStarts[0]
	default:
		return EmailBookingChanged, currentStarts[0]
	}
}

// planReminders omits a reminder whose time has already passed.
func planReminders(booking Booking, fighterID string, now time.Time) []ScheduledEmail {
	var reminders []ScheduledEmail
	for _, reminderMin := range booking.ReminderMin {
		if start, isFound := booking.FindNextStart(fighterID, now.Add(time.Duration(reminderMin)*time.Minute)); isFound {
			reminder := ScheduledEmail{Kind: EmailBookingReminder, GymID: booking.GymID, SourceID: booking.ID, UserID: fighterID, ReminderMin: reminderMin}
			reminders = append(reminders, reminder.MoveToStart(start))
		}
	}
	return reminders
}
