package smtpsink

import (
	"errors"
	"fmt"
	"io"
	"mime"
	"mime/multipart"
	"net/mail"
	"strings"
)

// Message is a received e-mail.
type Message struct {
	To        string `json:"to"`
	Subject   string `json:"subject"`
	MessageID string `json:"messageId"`
	// Parts holds each body by media type. Quoted-printable is decoded; base64 is not.
	Parts map[string]string `json:"parts"`
}

func parseMessage(recipient string, reader io.Reader) (Message, error) {
	parsed, err := mail.ReadMessage(reader)
	if err != nil {
		return Message{}, fmt.Errorf("parse message: %w", err)
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return Message{}, fmt.Errorf("decode subject: %w", err)
	}
	message := Message{To: recipient, Subject: subject, MessageID: parsed.Header.Get("Message-ID"), Parts: map[string]string{}}
	return message, collectParts(message.Parts, parsed.Header.Get("Content-Type"), parsed.Body)
}

func collectParts(parts map[string]string, contentType string, body io.Reader) error {
	mediaType, parameters, err := mime.ParseMediaType(contentType)
	if err != nil {
		return fmt.Errorf("parse content type %q: %w", contentType, err)
	}
	if !strings.HasPrefix(mediaType, "multipart/") {
		content, err := io.ReadAll(body)
		parts[mediaType] = string(content)
		return err
	}
	reader := multipart.NewReader(body, parameters["boundary"])
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("read MIME part: %w", err)
		}
		if err := collectParts(parts, part.Header.Get("Content-Type"), part); err != nil {
			return err
		}
	}
}
