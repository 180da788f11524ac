package reminder_test

import (
	"encoding/base64"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"roundbook/server/test/testserver"
)

func (f fixture) getLatestCalendar() string {
	calendar, err := base64.StdEncoding.DecodeString(f.listEmails("")[0].Parts["text/calendar"])
	require.NoError(f.t, err)
	return string(calendar)
}

func TestNoticeDescribesTheChange(t *testing.T) {
	for expected, change := range map[string]object{
		"Changed: Sparring, Tue 12 Jan at 20:00":   {"weekCount": nil, "startAt": "2027-01-12T20:00:00Z"},
		"Changed: Sparring, Tue 12 Jan at 18:30":   {"weekCount": nil, "venue": "Back ring"},
		"Cancelled: Sparring, Tue 12 Jan at 18:30": {"weekCount": nil, "status": "cancelled"},
		"Cancelled: Sparring, Tue 19 Jan at 18:30": {"weekCount": nil, "skippedWeeks": []int{1}},
		"Cancelled: Sparring, Tue 26 Jan at 18:30": {"weekCount": 2},
	} {
		f := createFixture(t)
		f.saveBooking(object{"weekCount": nil})
		change["updatedAt"] = 2

		f.saveBooking(change)

		require.Equal(t, expected, f.listEmails("")[0].Subject)
	}
}

func TestAddingAFighterNotifiesOnlyThatFighter(t *testing.T) {
	f := createFixture(t)
	f.saveBooking(nil)
	addedFighter := f.AddFighter()

	f.SaveBooking(object{"updatedAt": 2}, f.fighter, addedFighter)
	require.NoError(t, f.Server.SendDueEmails())

	require.Len(t, f.listEmails(""), 1)
	require.Len(t, f.Server.Mail.ListMessages(addedFighter.Email), 1)
}

func TestReplacedWeekIsNotAnnouncedAsCancelled(t *testing.T) {
	f := createFixture(t)
	f.saveBooking(object{"weekCount": nil})
	f.Owner.Send("PUT", f.Path+"/bookings/replacement", testserver.NewBooking(object{"fighterIds": []string{f.fighter.UserID}}))

	f.saveBooking(object{"weekCount": nil, "skippedWeeks": []int{0}, "updatedAt": 2})

	require.Empty(t, f.listEmails("Cancelled"))
	require.Len(t, f.listEmails("Updated"), 1)
}

func TestUndoneCancellationIsNotSent(t *testing.T) {
	f := createFixture(t)
	f.saveBooking(nil)
	f.SaveBooking(object{"status": "cancelled", "updatedAt": 2}, f.fighter)

	f.saveBooking(object{"updatedAt": 3})

	require.Empty(t, f.listEmails("Cancelled"))
}

func TestBackdatedBookingSendsNoEmail(t *testing.T) {
	f := createFixture(t)

	f.saveBooking(object{"startAt": "2027-01-11T18:30:00Z"})

	require.Empty(t, f.listEmails(""))
}

func TestCalendarRepeatsInTheGymsTimeZone(t *testing.T) {
	f := createFixture(t)

	f.saveBooking(object{"weekCount": 20, "skippedWeeks": []int{12}})

	require.Contains(t, f.getLatestCalendar(),
		"DTSTART;TZID=Europe/London:20270112T183000\r\nRRULE:FREQ=WEEKLY;COUNT=20\r\nEXDATE;TZID=Europe/London:20270406T183000")
}

func TestWeeklyCalendarDefinesItsTimeZone(t *testing.T) {
	f := createFixture(t)

	f.saveBooking(object{"weekCount": nil})

	require.Contains(t, f.getLatestCalendar(), "BEGIN:VTIMEZONE\r\nTZID:Europe/London\r\n"+
		"BEGIN:STANDARD\r\nDTSTART:20270111T183000\r\nTZOFFSETFROM:+0000\r\nTZOFFSETTO:+0000\r\nEND:STANDARD\r\n"+
		"BEGIN:DAYLIGHT\r\nDTSTART:20270328T010000\r\nTZOFFSETFROM:+0000\r\nTZOFFSETTO:+0100\r\nEND:DAYLIGHT\r\n"+
		"BEGIN:STANDARD\r\nDTSTART:20271031T020000\r\nTZOFFSETFROM:+0100\r\nTZOFFSETTO:+0000\r\nEND:STANDARD\r\n")
}

func TestCalendarCancelsWithAHigherSequence(t *testing.T) {
	f := createFixture(t)
	f.saveBooking(nil)

	f.saveBooking(object{"status": "cancelled", "updatedAt": 2})

	require.Regexp(t, `(?s)SEQUENCE:1.*STATUS:CANCELLED`, f.getLatestCalendar())
}

func TestCalendarEscapesUserText(t *testing.T) {
	f := createFixture(t)

	f.saveBooking(object{"venue": "Ring 2; upstairs, left\r\nEND:VEVENT"})

	require.Contains(t, f.getLatestCalendar(), `LOCATION:Ring 2\; upstairs\, left\nEND:VEVENT`)
}

func TestCalendarFoldsLongLinesBetweenCharacters(t *testing.T) {
	f := createFixture(t)

	f.saveBooking(object{"venue": strings.Repeat("🥊", 200)})

	for line := range strings.SplitSeq(f.getLatestCalendar(), "\r\n") {
		require.True(t, len(line) <= 75 && utf8.ValidString(line), line)
	}
}

func TestBookingEmailEscapesHTML(t *testing.T) {
	f := createFixture(t)

	f.saveBooking(object{"venue": "<b>Ring</b>"})

	require.Contains(t, f.listEmails("")[0].Parts["text/html"], "&lt;b&gt;Ring")
}
