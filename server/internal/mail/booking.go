package mail

import (
	"fmt"
	"strings"
	"time"

	"roundbook/server/internal/domain"
)

var subjectPrefixes = map[domain.EmailKind]string{
	domain.EmailBookingCreated:   "Booked",
	domain.EmailBookingChanged:   "Changed",
	domain.EmailBookingCancelled: "Cancelled",
	domain.EmailBookingReplaced:  "Updated",
	domain.EmailBookingReminder:  "Reminder",
}

// NewBookingMessage returns a reminder or a notice, with the booking as a calendar attachment.
func NewBookingMessage(email domain.ScheduledEmail, booking domain.Booking, gymName string, now time.Time) Message {
	start := email.ExpiresAt.In(booking.Location)
	_, hasLaterStart := booking.FindNextStart(email.UserID, start)
	_, hasAnyStart := booking.FindNextStart(email.UserID, booking.StartAt.Add(-time.Second))
	session := fmt.Sprintf("%s at %s, %s", formatSessionType(booking.Type), gymName, start.Format("Monday 2 January at 15:04 MST"))
	paragraphs := describeBooking(session, booking, hasLaterStart)
	if email.Kind == domain.EmailBookingCancelled {
		paragraphs = describeCancellation(session, booking, hasLaterStart)
	}
	if email.Kind == domain.EmailBookingReplaced {
		paragraphs = []string{session + ", has been replaced by another booking at the same time.", "The attachment removes the old one from your calendar."}
	}
	return Message{
		Subject:    fmt.Sprintf("%s: %s, %s", subjectPrefixes[email.Kind], formatSessionType(booking.Type), start.Format("Mon 2 Jan at 15:04")),
		Paragraphs: paragraphs,
		Footer:     fmt.Sprintf("You get this because you train at %s.", gymName),
		Attachment: &Attachment{
			FileName:    "booking.ics",
			ContentType: "text/calendar; charset=utf-8; method=PUBLISH",
			Content:     []byte(formatCalendar(booking, gymName, !hasAnyStart, now)),
		},
	}
}

func describeBooking(session string, booking domain.Booking, hasLaterStart bool) []string {
	paragraphs := []string{session + "."}
	if booking.GetVenue() != "" {
		paragraphs = append(paragraphs, "Where: "+booking.GetVenue())
	}
	if hasLaterStart {
		paragraphs = append(paragraphs, "It repeats every week.")
	}
	return paragraphs
}

func describeCancellation(session string, booking domain.Booking, hasLaterStart bool) []string {
	paragraphs := []string{session + ", is cancelled."}
	if hasLaterStart {
		return append(paragraphs, "The other weeks go ahead.")
	}
	if booking.IsWeekly() {
		return append(paragraphs, "So are the weeks after it.")
	}
	return paragraphs
}

func formatSessionType(sessionType string) string {
	if sessionType == "other" {
		return "Training"
	}
	return strings.ToUpper(sessionType[:1]) + sessionType[1:]
}
