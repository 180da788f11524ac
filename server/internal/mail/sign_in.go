package mail

// NewSignInMessage returns the e-mail with a sign-in link and its code.
func NewSignInMessage(email, linkURL, verificationCode string) Message {
	return Message{
		To:          email,
		Subject:     "Sign in to Roundbook",
		Paragraphs:  []string{"Open this link on your phone to sign in. It works once, for 15 minutes."},
		ActionLabel: "Sign in to Roundbook",
		ActionURL:   linkURL,
		CodeLabel:   "Reading this on another device? Enter this code:",
		Code:        verificationCode,
		Footer:      "If you did not ask for this, you can ignore it.",
	}
}
