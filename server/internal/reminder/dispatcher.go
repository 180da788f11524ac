// Package reminder sends the scheduled e-mail about bookings and unread messages.
package reminder

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"roundbook/server/internal/domain"
	"roundbook/server/internal/mail"
	"roundbook/server/internal/store"
)

const (
	retryDelayStep = 30 * time.Second
	maxRetryDelay  = time.Hour
)

// Dispatcher sends each e-mail at least once. Any number of processes can run one.
type Dispatcher struct {
	Store *store.Store
	Mail  mail.Sender
	Now   func() time.Time
}

// SendDueEmails returns when none is due, or at the first failure, whose e-mail it postpones.
func (d Dispatcher) SendDueEmails(ctx context.Context) error {
	// A shutdown between sending and committing would repeat the e-mail, so the current one finishes.
	emailCtx := context.WithoutCancel(ctx)
	for ctx.Err() == nil {
		var sendErr error
		isFound, err := d.Store.ProcessDueEmail(emailCtx, func(email domain.ScheduledEmail) (next domain.ScheduledEmail, isRescheduled bool) {
			if next, isRescheduled, sendErr = d.processEmail(emailCtx, email); sendErr != nil {
				return d.postponeEmail(email), true
			}
			return next, isRescheduled
		})
		if err := errors.Join(sendErr, err); err != nil || !isFound {
			return err
		}
	}
	return ctx.Err()
}

func (d Dispatcher) postponeEmail(email domain.ScheduledEmail) domain.ScheduledEmail {
	email.AttemptCount++
	email.DueAt = d.Now().Add(min(maxRetryDelay, time.Duration(email.AttemptCount)*retryDelayStep))
	return email
}

// processEmail moves the reminder of a weekly booking on to the following week.
func (d Dispatcher) processEmail(ctx context.Context, email domain.ScheduledEmail) (next domain.ScheduledEmail, isRescheduled bool, err error) {
	if email.Kind == domain.EmailUnreadMessage {
		return email, false, d.sendUnreadEmail(ctx, email)
	}
	booking, err := d.Store.FindBooking(ctx, email.GymID, email.SourceID)
	if err != nil {
		return email, false, err
	}
	err = d.sendBookingEmail(ctx, email, booking)
	nextStart, hasNextStart := booking.FindNextStart(email.UserID, email.ExpiresAt)
	return email.MoveToStart(nextStart), hasNextStart && email.Kind == domain.EmailBookingReminder, err
}

// sendBookingEmail sends nothing when a later change has made the e-mail untrue.
func (d Dispatcher) sendBookingEmail(ctx context.Context, email domain.ScheduledEmail, booking domain.Booking) error {
	isCancellation := email.Kind == domain.EmailBookingCancelled
	if booking.IsBooked(email.UserID, email.ExpiresAt) == isCancellation {
		return nil
	}
	if isCancellation {
		// Editing some weeks of a weekly booking cancels them and adds another booking.
		bookings, err := d.Store.ListBookings(ctx, email.GymID, d.Now())
		if err != nil {
			return err
		}
		if slices.ContainsFunc(bookings, func(other domain.Booking) bool { return other.IsBooked(email.UserID, email.ExpiresAt) }) {
			email.Kind = domain.EmailBookingReplaced
		}
	}
	return d.sendEmail(ctx, email, func(gymName string) mail.Message { return mail.NewBookingMessage(email, booking, gymName, d.Now()) })
}

func (d Dispatcher) sendUnreadEmail(ctx context.Context, email domain.ScheduledEmail) error {
	isEnabled, err := d.Store.HasMessageEmails(ctx, email.UserID)
	if err != nil || !isEnabled {
		return err
	}
	unread, err := d.Store.FindUnreadMessage(ctx, email.SourceID, email.UserID)
	if err != nil || unread.ID == "" {
		return err
	}
	return d.sendEmail(ctx, email, func(gymName string) mail.Message { return mail.NewUnreadMessage(unread.SenderName, gymName) })
}

// sendEmail sends nothing after email.ExpiresAt. Every attempt has the same Message-ID,
// so that a mailbox can discard a duplicate.
func (d Dispatcher) sendEmail(ctx context.Context, email domain.ScheduledEmail, composeMessage func(gymName string) mail.Message) error {
	if !d.Now().Before(email.ExpiresAt) {
		return nil
	}
	gym, err := d.Store.GetGym(ctx, email.GymID)
	if err != nil {
		return err
	}
	recipient, err := d.Store.GetAccount(ctx, email.UserID)
	if err != nil {
		return err
	}
	message := composeMessage(gym.Name)
	message.ID, message.To = fmt.Sprintf("%s.%d", email.ID, email.ExpiresAt.Unix()), recipient.Email
	return d.Mail.Send(ctx, message)
}
