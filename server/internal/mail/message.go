package mail

import (
	"cmp"
	_ "embed"
	"fmt"
	"html/template"
	"io"
	"net/mail"
	"strings"

	"github.com/google/uuid"
	"gopkg.in/gomail.v2"
)

//go:embed message.html
var messageHTML string

var messageTemplate = template.Must(template.New("message").Parse(messageHTML))

// Message is one e-mail. Its fields are plain text, and are escaped in the HTML part.
type Message struct {
	ID          string // The local part of the Message-ID header. Random when empty.
	To          string
	Subject     string
	Paragraphs  []string
	ActionLabel string
	ActionURL   string
	CodeLabel   string
	Code        string
	Footer      string
	Attachment  *Attachment
}

// Attachment is a file sent with a Message.
type Attachment struct {
	FileName    string
	ContentType string
	Content     []byte
}

func (m Message) encodeMIME(from *mail.Address) (*gomail.Message, error) {
	var html strings.Builder
	if err := messageTemplate.Execute(&html, m); err != nil {
		return nil, fmt.Errorf("render HTML part: %w", err)
	}
	_, senderDomain, _ := strings.Cut(from.Address, "@")
	encoded := gomail.NewMessage()
	encoded.SetAddressHeader("From", from.Address, from.Name)
	encoded.SetAddressHeader("To", m.To, "")
	encoded.SetHeader("Subject", m.Subject)
	encoded.SetHeader("Message-ID", fmt.Sprintf("<%s@%s>", cmp.Or(m.ID, uuid.NewString()), senderDomain))
	encoded.SetBody("text/plain", m.formatText())
	encoded.AddAlternative("text/html", html.String())
	if attachment := m.Attachment; attachment != nil {
		encoded.Attach(attachment.FileName,
			gomail.SetHeader(map[string][]string{"Content-Type": {attachment.ContentType}}),
			gomail.SetCopyFunc(func(writer io.Writer) error {
				_, err := writer.Write(attachment.Content)
				return err
			}))
	}
	return encoded, nil
}

func (m Message) formatText() string {
	blocks := append([]string{}, m.Paragraphs...)
	if m.ActionURL != "" {
		blocks = append(blocks, m.ActionLabel+":\n"+m.ActionURL)
	}
	if m.Code != "" {
		blocks = append(blocks, m.CodeLabel+" "+m.Code)
	}
	return strings.Join(append(blocks, m.Footer), "\n\n") + "\n"
}
