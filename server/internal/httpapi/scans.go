package httpapi

import (
	"cmp"
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"

	"roundbook/server/internal/auth"
	"roundbook/server/internal/domain"
	"roundbook/server/internal/store"
)

// scannerTimeout is shorter than the app's timeout, so that the app receives the failure.
const scannerTimeout = 30 * time.Second

type scanUsageResponse struct {
	ScanCount   int       `json:"scanCount"`
	ScanLimit   int       `json:"scanLimit"`
	ResetsAt    time.Time `json:"resetsAt"`
	IsAvailable bool      `json:"isAvailable"`
}

func (a *API) getScanUsage(w http.ResponseWriter, r *http.Request, session domain.AuthSession) error {
	location, err := domain.ParseTimeZone(r.URL.Query().Get("timeZone"))
	if err != nil {
		return err
	}
	usage, err := a.readScanUsage(r.Context(), session.UserID, location)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, usage)
}

func (a *API) scanMeal(w http.ResponseWriter, r *http.Request, session domain.AuthSession) error {
	if a.MealScanner == nil {
		return domain.ErrScanUnavailable
	}
	upload, err := readScanUpload(w, r)
	if err != nil {
		return err
	}
	if err := a.Store.ConsumeRateLimit(r.Context(), domain.ScanAttemptsPerUser, session.UserID); err != nil {
		return err
	}
	usage, err := a.readScanUsage(r.Context(), session.UserID, upload.location)
	if err != nil {
		return err
	}
	meal, err := a.scanWithinQuota(r.Context(), upload.photo, store.ScanRequest{
		UserID: session.UserID,
		// The hash covers the photo, so one requestId cannot scan different photos.
		RequestHash: auth.HashSecret(cmp.Or(upload.requestID, uuid.NewString()) + string(upload.photo)),
		Location:    upload.location,
		ScanLimit:   usage.ScanLimit,
	})
	if err != nil {
		return err
	}
	if usage, err = a.readScanUsage(r.Context(), session.UserID, upload.location); err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, map[string]any{"meal": meal, "usage": usage})
}

func (a *API) scanWithinQuota(ctx context.Context, photo []byte, request store.ScanRequest) (domain.ScannedMeal, error) {
	isNew, err := a.Store.ReserveScan(ctx, request)
	if err != nil {
		return domain.ScannedMeal{}, err
	}
	scannerCtx, cancel := context.WithTimeout(ctx, scannerTimeout)
	defer cancel()
	meal, err := a.MealScanner.ScanMeal(scannerCtx, photo)
	if err != nil && !errors.Is(err, domain.ErrMealNotRecognized) {
		err = errors.Join(domain.ErrScanUnavailable, err)
	}
	if err != nil && isNew {
		err = errors.Join(err, a.Store.ReleaseScan(context.WithoutCancel(ctx), request))
	}
	if err == nil && !isNew {
		// The first attempt may have failed and released its reservation during this retry.
		_, err = a.Store.ReserveScan(ctx, request)
	}
	return meal, err
}

func (a *API) readScanUsage(ctx context.Context, userID string, location *time.Location) (scanUsageResponse, error) {
	account, err := a.Store.GetAccount(ctx, userID)
	if err != nil {
		return scanUsageResponse{}, err
	}
	usage, err := a.Store.GetScanUsage(ctx, userID, location)
	year, month, day := usage.QuotaDate.Date()
	return scanUsageResponse{
		ScanCount:   usage.ScanCount,
		ScanLimit:   domain.DailyScanLimits[account.Tier],
		ResetsAt:    time.Date(year, month, day+1, 0, 0, 0, 0, location).UTC(),
		IsAvailable: a.MealScanner != nil,
	}, err
}
