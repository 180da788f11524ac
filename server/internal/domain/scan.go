package domain

import (
	"context"
	"time"
)

// MaxPhotoBytes is the size limit of a meal photo.
const MaxPhotoBytes = 5 << 20

// DailyScanLimits holds the meal scans that each tier gets per local day.
var DailyScanLimits = map[Tier]int{TierFree: 3, TierPro: 6, TierUndisputed: 15}

// ScanAttemptsPerUser bounds the scanner's work, because failed and retried scans use no quota.
var ScanAttemptsPerUser = RateLimit{Scope: "scan_attempts_per_user", MaxEvents: 40, Window: time.Hour}

// Meal scan failures.
var (
	ErrScanUnavailable   = NewError(KindUnavailable, "scan_unavailable", "no meal scanner is available")
	ErrScanLimitReached  = NewError(KindRateLimited, "scan_limit_reached", "scanCount has reached the tier's daily limit")
	ErrMealNotRecognized = NewError(KindUnprocessable, "meal_not_recognized", "photo contains no recognizable meal")
	ErrPhotoInvalid      = NewError(KindInvalid, "photo_invalid", "photo must be a JPEG, PNG or WebP image")
	ErrPhotoTooLarge     = NewError(KindTooLarge, "photo_too_large", "photo must be at most 5 MB")
)

// ScannedMeal is a scanner's estimate of one meal.
type ScannedMeal struct {
	Name     string  `json:"name"`
	Kcal     float64 `json:"kcal"`
	ProteinG float64 `json:"proteinG"`
	CarbG    float64 `json:"carbG"`
	FatG     float64 `json:"fatG"`
}

// MealScanner estimates the macros in a photo.
type MealScanner interface {
	// ScanMeal returns ErrMealNotRecognized when photo shows no meal. It must not retain photo.
	ScanMeal(ctx context.Context, photo []byte) (ScannedMeal, error)
}

// ScanUsage is the number of scans on one quota day. QuotaDate is midnight UTC of that date.
type ScanUsage struct {
	QuotaDate time.Time `db:"quota_date"`
	ScanCount int       `db:"scan_count"`
}
