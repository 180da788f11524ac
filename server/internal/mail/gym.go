package mail

import (
	"fmt"

	"roundbook/server/internal/domain"
)

// NewInvitationMessage returns the e-mail that invites a coach or specialist.
func NewInvitationMessage(invitation domain.Invitation, ownerName, gymName, linkURL, code string) Message {
	roleText := "an assistant coach"
	if invitation.Specialty != nil {
		roleText = "a " + *invitation.Specialty + " specialist"
	}
	return Message{
		To:      invitation.Email,
		Subject: fmt.Sprintf("Join %s on Roundbook", gymName),
		Paragraphs: []string{
			fmt.Sprintf("%s has invited you to %s as %s.", ownerName, gymName, roleText),
			"Open this link on your phone. It works once, for 7 days.",
		},
		ActionLabel: "Accept the invitation",
		ActionURL:   linkURL,
		CodeLabel:   "Or sign in to Roundbook, open Settings, choose Join a gym and enter this code:",
		Code:        code,
		Footer:      "If you don’t know this gym, you can ignore this.",
	}
}

// NewUnreadMessage returns the e-mail about an unread message. It omits the text, which can hold health details.
func NewUnreadMessage(senderName, gymName string) Message {
	return Message{
		Subject:    senderName + " sent you a message",
		Paragraphs: []string{fmt.Sprintf("You have an unread message from %s at %s. Open Roundbook to read it.", senderName, gymName)},
		Footer:     "You can turn these e-mails off in Roundbook, under Settings.",
	}
}
