package reminder_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"
)

// unreadEmailTime is 15 minutes after the clock's start.
const unreadEmailTime = "2027-01-12T08:15:00Z"

func (f fixture) sendCoachMessage(text string) { f.Owner.SendMessage(f.fighter.GetThreadPath(0), text) }

func TestUnreadMessagesGetOneEmail(t *testing.T) {
	f := createFixture(t)
	f.sendCoachMessage("First")
	f.sendEmailsAt(unreadEmailTime)

	f.sendCoachMessage("Second")
	f.sendEmailsAt("2027-01-12T09:00:00Z")

	require.Len(t, f.listEmails("sent you a message"), 1)
}

func TestUnreadEmailOmitsTheText(t *testing.T) {
	f := createFixture(t)
	f.sendCoachMessage("You are 4 kg over")

	f.sendEmailsAt(unreadEmailTime)

	require.NotContains(t, fmt.Sprint(f.listEmails("")[0]), "4 kg")
}

func TestReadMessageGetsNoEmail(t *testing.T) {
	f := createFixture(t)
	f.sendCoachMessage("First")

	f.fighter.MarkThreadRead(f.fighter.GetThreadPath(0), 1)
	f.sendEmailsAt(unreadEmailTime)

	require.Empty(t, f.listEmails(""))
}

func TestMessageAfterReadingGetsANewEmail(t *testing.T) {
	f := createFixture(t)
	f.sendCoachMessage("First")
	f.sendEmailsAt(unreadEmailTime)
	f.fighter.MarkThreadRead(f.fighter.GetThreadPath(0), 1)

	f.sendCoachMessage("Second")
	f.sendEmailsAt("2027-01-12T09:00:00Z")

	require.Len(t, f.listEmails(""), 2)
}

func TestFightersMessageGetsAnEmailToTheCoach(t *testing.T) {
	f := createFixture(t)
	f.fighter.SendMessage(f.fighter.GetThreadPath(0), "Running late")

	f.sendEmailsAt(unreadEmailTime)

	emails := f.Server.Mail.ListMessages("")
	require.Len(t, emails, 1)
	require.Equal(t, f.Owner.Email, emails[0].To)
}

func TestUnreadEmailsCanBeTurnedOff(t *testing.T) {
	f := createFixture(t)
	f.sendCoachMessage("First")

	f.fighter.Send("PUT", "/me/message-emails", object{"isEnabled": false})
	f.sendEmailsAt(unreadEmailTime)

	require.Empty(t, f.listEmails(""))
}
