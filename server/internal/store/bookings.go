package store

import (
	"context"
	"slices"
	"time"

	"github.com/jmoiron/sqlx"

	"roundbook/server/internal/domain"
)

// lastStartExpression is the last start of the booking b, to within a clock change. It is NULL without an end.
const lastStartExpression = `b.start_at + INTERVAL (b.week_count - 1) WEEK`

// ListBookings returns the gym's bookings that have a start after since.
func (s *Store) ListBookings(ctx context.Context, gymID string, since time.Time) ([]domain.Booking, error) {
	return selectBookings(ctx, s.db, gymID, `(b.week_count IS NULL OR `+lastStartExpression+` > ?)`, since)
}

// FindBooking returns the zero Booking when none exists.
func (s *Store) FindBooking(ctx context.Context, gymID, bookingID string) (domain.Booking, error) {
	return findBooking(ctx, s.db, gymID, bookingID)
}

// SaveBooking applies last write wins, schedules the e-mails of the change and returns the stored booking.
func (s *Store) SaveBooking(ctx context.Context, booking domain.Booking) (stored domain.Booking, err error) {
	err = s.runGymTransaction(ctx, booking.GymID, func(tx *sqlx.Tx) error {
		previous, err := findBooking(ctx, tx, booking.GymID, booking.ID)
		if err != nil || booking.UpdatedAt <= previous.UpdatedAt {
			stored = previous
			return err
		}
		if err := upsertBooking(ctx, tx, booking); err != nil {
			return err
		}
		if stored, err = findBooking(ctx, tx, booking.GymID, booking.ID); err != nil {
			return err
		}
		emails, affectedFighterIDs := domain.PlanBookingEmails(previous, stored, s.now())
		if err := deleteScheduledEmails(ctx, tx, domain.EmailBookingReminder, booking.GymID, booking.ID, affectedFighterIDs); err != nil {
			return err
		}
		if err := insertScheduledEmails(ctx, tx, emails); err != nil {
			return err
		}
		return notifyStaffAndFighters(ctx, tx, booking.GymID, slices.Concat(previous.FighterIDs, stored.FighterIDs)...)
	})
	return stored, err
}

func upsertBooking(ctx context.Context, tx *sqlx.Tx, booking domain.Booking) error {
	err := executeStatements(ctx, tx, booking, `
		INSERT INTO bookings (gym_id, id, coach_id, type, start_at, duration_min, venue, round_setup,
			reminder_min, week_count, skipped_weeks, status, updated_at)
		VALUES (:gym_id, :id, :coach_id, :type, :start_at, :duration_min, :venue, :round_setup,
			:reminder_min, :week_count, :skipped_weeks, :status, :updated_at)
		ON DUPLICATE KEY UPDATE type = VALUES(type), start_at = VALUES(start_at), duration_min = VALUES(duration_min),
			venue = VALUES(venue), round_setup = VALUES(round_setup), reminder_min = VALUES(reminder_min),
			week_count = VALUES(week_count), skipped_weeks = VALUES(skipped_weeks), status = VALUES(status),
			updated_at = VALUES(updated_at), revision = revision + 1`,
		`DELETE FROM booking_fighters WHERE gym_id = :gym_id AND booking_id = :id`)
	if err != nil {
		return err
	}
	return executeForIDs(ctx, tx, `
		INSERT INTO booking_fighters (gym_id, booking_id, fighter_id)
		SELECT b.gym_id, b.id, m.user_id FROM bookings b JOIN memberships m ON m.gym_id = b.gym_id
		WHERE m.user_id IN (?) AND m.role = 'fighter' AND m.status = 'active' AND b.gym_id = ? AND b.id = ?`,
		booking.FighterIDs, booking.GymID, booking.ID)
}

func findBooking(ctx context.Context, queryer sqlx.QueryerContext, gymID, bookingID string) (domain.Booking, error) {
	return getFirstRow(selectBookings(ctx, queryer, gymID, `b.id = ?`, bookingID))
}

func selectBookings(ctx context.Context, queryer sqlx.QueryerContext, gymID, condition string, arg any) ([]domain.Booking, error) {
	var timeZone string
	if err := sqlx.GetContext(ctx, queryer, &timeZone, `SELECT time_zone FROM gyms WHERE id = ?`, gymID); err != nil {
		return nil, wrapError(err, "select time zone gym_id=%s", gymID)
	}
	location, err := domain.ParseTimeZone(timeZone)
	if err != nil {
		return nil, err
	}
	var bookings []domain.Booking
	err = sqlx.SelectContext(ctx, queryer, &bookings, `
		SELECT b.gym_id, b.id, b.coach_id, b.type, b.start_at, b.duration_min, b.venue, b.round_setup,
			b.reminder_min, b.week_count, b.skipped_weeks, b.status, b.updated_at, b.revision,
			(SELECT JSON_ARRAYAGG(f.fighter_id) FROM booking_fighters f WHERE f.gym_id = b.gym_id AND f.booking_id = b.id) AS fighter_ids
		FROM bookings b WHERE b.gym_id = ? AND `+condition, gymID, arg)
	for index := range bookings {
		bookings[index].Location = location
	}
	return bookings, wrapError(err, "select bookings gym_id=%s", gymID)
}
