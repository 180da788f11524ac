// Package fake replaces the outside services that have no vendor yet.
package fake

import (
	"bytes"
	"context"
	"errors"

	"roundbook/server/internal/domain"
)

// Markers that select MealScanner's outcome when a photo contains them.
const (
	NoMealMarker = "no-meal"
	OutageMarker = "scanner-outage"
)

// MealScanner recognizes the same meal in every photo.
type MealScanner struct{}

// ScanMeal implements domain.MealScanner.
func (MealScanner) ScanMeal(_ context.Context, photo []byte) (domain.ScannedMeal, error) {
	if bytes.Contains(photo, []byte(NoMealMarker)) {
		return domain.ScannedMeal{}, domain.ErrMealNotRecognized
	}
	if bytes.Contains(photo, []byte(OutageMarker)) {
		return domain.ScannedMeal{}, errors.New("simulated scanner outage")
	}
	return domain.ScannedMeal{Name: "Grilled chicken, rice and broccoli", Kcal: 540, ProteinG: 48, CarbG: 58, FatG: 12}, nil
}
