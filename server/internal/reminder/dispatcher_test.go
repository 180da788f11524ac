package reminder_test

import (
	"context"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundbook/server/dev/smtpsink"
	"roundbook/server/internal/domain"
	"roundbook/server/test/testserver"
)

type object = testserver.Object

// reminderTime is an hour before the start of testserver.NewBooking.
const reminderTime = "2027-01-12T17:30:00Z"

func TestMain(m *testing.M) { testserver.RunTests(m) }

type fixture struct {
	*testserver.Gym
	t       *testing.T
	fighter *testserver.Client
}

// createFixture removes the e-mails of earlier tests, because a dispatcher sends every due row.
func createFixture(t *testing.T) fixture {
	gym := testserver.Start(t).CreateGym()
	gym.Server.ConnectDatabase().MustExec(`DELETE FROM scheduled_emails`)
	return fixture{Gym: gym, t: t, fighter: gym.AddFighter()}
}

// saveBooking also sends the notice of the change.
func (f fixture) saveBooking(fields object) {
	f.SaveBooking(fields, f.fighter)
	require.NoError(f.t, f.Server.SendDueEmails())
}

func (f fixture) setClock(instant string) {
	parsed, err := time.Parse(time.RFC3339, instant)
	require.NoError(f.t, err)
	f.Server.Clock.Set(parsed)
}

func (f fixture) sendEmailsAt(instants ...string) {
	for _, instant := range instants {
		f.setClock(instant)
		require.NoError(f.t, f.Server.SendDueEmails())
	}
}

// listEmails returns the fighter's e-mails whose subject contains text, newest first.
func (f fixture) listEmails(text string) []smtpsink.Message {
	return slices.DeleteFunc(f.Server.Mail.ListMessages(f.fighter.Email), func(message smtpsink.Message) bool {
		return !strings.Contains(message.Subject, text)
	})
}

func TestReminderIsSentBetweenItsTimeAndTheStart(t *testing.T) {
	for instant, expected := range map[string]int{"2027-01-12T17:29:59Z": 0, reminderTime: 1, "2027-01-12T18:29:59Z": 1, "2027-01-12T18:30:00Z": 0} {
		f := createFixture(t)
		f.saveBooking(nil)

		f.sendEmailsAt(instant, instant)

		require.Len(t, f.listEmails("Reminder: Sparring, Tue 12 Jan at 18:30"), expected, instant)
	}
}

func TestTwoProcessesSendEachEmailOnce(t *testing.T) {
	f := createFixture(t)
	fighters := make([]*testserver.Client, 10)
	for index := range fighters {
		fighters[index] = f.AddFighter()
	}
	f.SaveBooking(nil, fighters...)
	f.setClock(reminderTime)

	var group sync.WaitGroup
	for _, server := range []*testserver.Server{f.Server, f.Server.StartReplica()} {
		group.Go(func() { assert.NoError(t, server.SendDueEmails()) })
	}
	group.Wait()

	for _, fighter := range fighters {
		require.Len(t, f.Server.Mail.ListMessages(fighter.Email), 2, "one notice and one reminder")
	}
}

func TestReminderIsRetriedAfterAnSMTPOutage(t *testing.T) {
	f := createFixture(t)
	f.saveBooking(nil)
	f.setClock(reminderTime)
	f.Server.Mail.IsFailing.Store(true)
	require.Error(t, f.Server.SendDueEmails())

	f.Server.Mail.IsFailing.Store(false)
	f.sendEmailsAt("2027-01-12T17:31:00Z")

	require.Len(t, f.listEmails("Reminder"), 1)
}

func TestReminderIsRetriedAfterACrash(t *testing.T) {
	f := createFixture(t)
	f.saveBooking(nil)
	f.setClock(reminderTime)
	ctx, abortTransaction := context.WithCancel(t.Context())
	_, err := f.Server.API.Store.ProcessDueEmail(ctx, func(email domain.ScheduledEmail) (domain.ScheduledEmail, bool) {
		abortTransaction()
		return email, false
	})
	require.Error(t, err)
	replica := f.Server.StartReplica()

	require.Eventually(t, func() bool {
		return replica.SendDueEmails() == nil && len(f.listEmails("Reminder")) == 1
	}, time.Minute, 20*time.Millisecond)
}

func TestRepeatedReminderKeepsItsMessageID(t *testing.T) {
	f := createFixture(t)
	f.saveBooking(nil)
	f.setClock(reminderTime)
	// This foreign key makes the transaction fail after the e-mail is sent.
	db := f.Server.ConnectDatabase()
	db.MustExec(`CREATE TABLE delete_blockers (id VARCHAR(36) COLLATE utf8mb4_bin, FOREIGN KEY (id) REFERENCES scheduled_emails (id))`)
	db.MustExec(`INSERT INTO delete_blockers SELECT id FROM scheduled_emails`)
	require.Error(t, f.Server.SendDueEmails())
	db.MustExec(`DROP TABLE delete_blockers`)

	f.sendEmailsAt("2027-01-12T17:31:00Z")

	reminders := f.listEmails("Reminder")
	require.Equal(t, reminders[0].MessageID, reminders[1].MessageID)
}

func TestReminderIsNotSentAfterCancellation(t *testing.T) {
	f := createFixture(t)
	f.saveBooking(nil)

	f.saveBooking(object{"status": "cancelled", "updatedAt": 2})
	f.sendEmailsAt(reminderTime)

	require.Empty(t, f.listEmails("Reminder"))
}

func TestReminderIsNotSentAfterLeaving(t *testing.T) {
	f := createFixture(t)
	f.saveBooking(nil)

	f.RemoveMember(f.fighter)
	f.sendEmailsAt(reminderTime)

	require.Empty(t, f.listEmails("Reminder"))
}

func TestMovingABookingMovesItsReminder(t *testing.T) {
	f := createFixture(t)
	f.saveBooking(nil)

	f.saveBooking(object{"startAt": "2027-01-12T20:00:00Z", "updatedAt": 2})

	f.sendEmailsAt(reminderTime)
	require.Empty(t, f.listEmails("Reminder"))
	f.sendEmailsAt("2027-01-12T19:00:00Z")
	require.Len(t, f.listEmails("Reminder"), 1)
}

func TestWeeklyReminderKeepsItsLocalTimeAcrossAClockChange(t *testing.T) {
	f := createFixture(t)
	f.saveBooking(object{"startAt": "2027-03-23T18:30:00Z", "weekCount": nil})

	f.sendEmailsAt("2027-03-23T17:30:00Z", "2027-03-30T16:30:00Z")

	require.Equal(t, "Reminder: Sparring, Tue 30 Mar at 18:30", f.listEmails("Reminder")[0].Subject)
}

func TestWeeklyReminderSkipsACancelledWeek(t *testing.T) {
	f := createFixture(t)
	f.saveBooking(object{"weekCount": nil, "skippedWeeks": []int{1}})

	f.sendEmailsAt(reminderTime, "2027-01-19T17:30:00Z", "2027-01-26T17:30:00Z")

	require.Len(t, f.listEmails("Reminder"), 2)
	require.Empty(t, f.listEmails("19 Jan"))
}

func TestWeeklyReminderResumesAfterAMissedWeek(t *testing.T) {
	f := createFixture(t)
	f.saveBooking(object{"weekCount": nil})

	f.sendEmailsAt("2027-01-19T17:30:00Z")

	require.Len(t, f.listEmails("Reminder"), 1)
	require.Len(t, f.listEmails("19 Jan"), 1)
}
