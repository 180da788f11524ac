// Package mail composes e-mail and sends it over SMTP.
package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/smtp"
	"net/textproto"
	"time"
)

const (
	sendTimeout     = 10 * time.Second
	implicitTLSPort = "465"
)

// Sender delivers messages to one SMTP server. It uses STARTTLS when the server offers it.
type Sender struct {
	Addr     string
	Username string
	Password string
	From     *mail.Address
}

// Send returns nil once the SMTP server has accepted message.
func (s Sender) Send(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	err := s.deliverMessage(ctx, message)
	// A reply's text can repeat the recipient's address, which must stay out of the logs.
	if reply, ok := errors.AsType[*textproto.Error](err); ok {
		return fmt.Errorf("send mail addr=%s: SMTP status %d", s.Addr, reply.Code)
	}
	if err != nil {
		return fmt.Errorf("send mail addr=%s: %w", s.Addr, err)
	}
	return nil
}

func (s Sender) deliverMessage(ctx context.Context, message Message) error {
	encoded, err := message.encodeMIME(s.From)
	if err != nil {
		return err
	}
	client, err := s.openClient(ctx)
	if err != nil {
		return err
	}
	if err := client.Mail(s.From.Address); err != nil {
		return err
	}
	if err := client.Rcpt(message.To); err != nil {
		return err
	}
	writer, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := encoded.WriteTo(writer); err != nil {
		return err
	}
	if err := writer.Close(); err != nil {
		return err
	}
	_ = client.Quit() // The message is accepted; reporting a failed QUIT would send it twice.
	return nil
}

// openClient returns an authenticated client whose connection closes when ctx ends.
func (s Sender) openClient(ctx context.Context) (*smtp.Client, error) {
	host, port, err := net.SplitHostPort(s.Addr)
	if err != nil {
		return nil, err
	}
	tcpConnection, err := new(net.Dialer).DialContext(ctx, "tcp", s.Addr)
	if err != nil {
		return nil, err
	}
	context.AfterFunc(ctx, func() { _ = tcpConnection.Close() })
	tlsConfig := &tls.Config{ServerName: host, MinVersion: tls.VersionTLS12}
	connection := tcpConnection
	if port == implicitTLSPort {
		connection = tls.Client(tcpConnection, tlsConfig)
	}
	client, err := smtp.NewClient(connection, host)
	if err != nil {
		return nil, err
	}
	if hasStartTLS, _ := client.Extension("STARTTLS"); hasStartTLS {
		if err := client.StartTLS(tlsConfig); err != nil {
			return nil, err
		}
	}
	if s.Username == "" {
		return client, nil
	}
	return client, client.Auth(smtp.PlainAuth("", s.Username, s.Password, host))
}
