package mail

import (
	"fmt"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"roundbook/server/internal/domain"
)

const (
	calendarTimeLayout   = "20060102T150405"
	maxCalendarLineBytes = 75
	timeZoneYearCount    = 5 // How far ahead an attachment lists clock changes.
)

var calendarTextEscaper = strings.NewReplacer(`\`, `\\`, ";", `\;`, ",", `\,`, "\n", `\n`)

// formatCalendar returns booking as an RFC 5545 event. Its UID is stable, so a later revision replaces it.
func formatCalendar(booking domain.Booking, gymName string, isCancelled bool, now time.Time) string {
	status := "CONFIRMED"
	if isCancelled {
		status = "CANCELLED"
	}
	lines := []string{"BEGIN:VCALENDAR", "VERSION:2.0", "PRODID:-//Roundbook//Bookings//EN", "METHOD:PUBLISH"}
	if booking.IsWeekly() {
		lines = append(lines, formatTimeZone(booking.GetWeekStart(0), now.AddDate(timeZoneYearCount, 0, 0))...)
	}
	lines = append(lines,
		"BEGIN:VEVENT",
		fmt.Sprintf("UID:%s@%s", booking.ID, booking.GymID),
		fmt.Sprintf("SEQUENCE:%d", booking.Revision),
		"DTSTAMP:"+now.UTC().Format(calendarTimeLayout)+"Z",
		"STATUS:"+status,
		"SUMMARY:"+calendarTextEscaper.Replace(formatSessionType(booking.Type)+" at "+gymName),
		"LOCATION:"+calendarTextEscaper.Replace(booking.GetVenue()),
		fmt.Sprintf("DURATION:PT%dM", booking.DurationMin),
	)
	lines = append(lines, formatSchedule(booking)...)
	var calendar strings.Builder
	for _, line := range append(lines, "END:VEVENT", "END:VCALENDAR") {
		writeFoldedLine(&calendar, line)
	}
	return calendar.String()
}

// formatSchedule names the time zone of a weekly booking, so that calendars follow its clock changes.
func formatSchedule(booking domain.Booking) []string {
	if !booking.IsWeekly() {
		return []string{"DTSTART:" + booking.StartAt.UTC().Format(calendarTimeLayout) + "Z"}
	}
	formatWeek := func(property string, weekIndex int) string {
		return fmt.Sprintf("%s;TZID=%s:%s", property, booking.Location, booking.GetWeekStart(weekIndex).Format(calendarTimeLayout))
	}
	rule := "RRULE:FREQ=WEEKLY"
	if booking.WeekCount != nil {
		rule += fmt.Sprintf(";COUNT=%d", *booking.WeekCount)
	}
	lines := []string{formatWeek("DTSTART", 0), rule}
	for _, weekIndex := range booking.SkippedWeeks {
		lines = append(lines, formatWeek("EXDATE", weekIndex))
	}
	return lines
}

// writeFoldedLine omits control characters, and never splits a character between lines.
func writeFoldedLine(calendar *strings.Builder, line string) {
	lineBytes := 0
	for _, character := range line {
		if unicode.IsControl(character) {
			continue
		}
		if lineBytes+utf8.RuneLen(character) > maxCalendarLineBytes {
			calendar.WriteString("\r\n ")
			lineBytes = 1
		}
		calendar.WriteRune(character)
		lineBytes += utf8.RuneLen(character)
	}
	calendar.WriteString("\r\n")
}
