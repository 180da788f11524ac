// Package smtpsink is an SMTP server on loopback that keeps messages in memory.
package smtpsink

import (
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"slices"
	"sync"
	"sync/atomic"

	"github.com/emersion/go-smtp"
)

// Sink receives e-mail.
type Sink struct {
	// Addr is the host and port to send to.
	Addr string
	// IsFailing makes the sink refuse every message, as in an outage.
	IsFailing atomic.Bool

	listener net.Listener
	mutex    sync.Mutex
	messages []Message
}

// Start listens on a free loopback port.
func Start() (*Sink, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	sink := &Sink{Addr: listener.Addr().String(), listener: listener}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{sink: sink}, nil
	}))
	go func() {
		if err := server.Serve(listener); !errors.Is(err, net.ErrClosed) {
			slog.Error("serve SMTP", "error", err)
		}
	}()
	return sink, nil
}

// Close stops listening.
func (s *Sink) Close() error { return s.listener.Close() }

// ListMessages returns the messages to recipient, newest first. An empty recipient matches all.
func (s *Sink) ListMessages(recipient string) []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	messages := []Message{}
	for _, message := range slices.Backward(s.messages) {
		if recipient == "" || message.To == recipient {
			messages = append(messages, message)
		}
	}
	return messages
}

type session struct {
	sink      *Sink
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if s.sink.IsFailing.Load() {
		return &smtp.SMTPError{Code: 451, Message: "simulated outage"}
	}
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := parseMessage(s.recipient, reader)
	if err != nil {
		return err
	}
	s.sink.mutex.Lock()
	defer s.sink.mutex.Unlock()
	s.sink.messages = append(s.sink.messages, message)
	return nil
}

func (s *session) Reset() {}

func (s *session) Logout() error { return nil }
