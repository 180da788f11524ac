package httpapi

import (
	"context"
	"net/http"

	"roundbook/server/internal/domain"
)

const pastBookingDays = 90

func (a *API) saveBooking(w http.ResponseWriter, r *http.Request, access domain.GymAccess) error {
	booking := domain.Booking{ID: r.PathValue("bookingId"), GymID: access.Caller.GymID, CoachID: &access.Caller.UserID}
	if err := readValidJSON(w, r, &booking); err != nil {
		return err
	}
	if err := validateInstant("startAt", booking.StartAt); err != nil {
		return err
	}
	stored, err := a.Store.SaveBooking(r.Context(), booking)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, stored)
}

func (a *API) listReadableBookings(ctx context.Context, caller domain.Member) ([]domain.Booking, error) {
	bookings, err := a.Store.ListBookings(ctx, caller.GymID, a.Now().AddDate(0, 0, -pastBookingDays))
	readable := []domain.Booking{}
	for _, booking := range bookings {
		if !domain.CanReadBooking(caller, booking) {
			continue
		}
		if caller.Role == domain.RoleFighter {
			booking.FighterIDs = []string{caller.UserID}
		}
		readable = append(readable, booking)
	}
	return readable, err
}
