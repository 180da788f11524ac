package domain

import (
	"context"
	"time"
)

// Tier is a level of access. A paid tier is also the name of its product.
type Tier string

// The tiers.
const (
	TierFree       Tier = "free"
	TierPro        Tier = "pro"
	TierUndisputed Tier = "undisputed"
)

// SubscriptionStatus is the billing state of a Subscription.
type SubscriptionStatus string

// The subscription statuses.
const (
	SubscriptionActive  SubscriptionStatus = "active"
	SubscriptionGrace   SubscriptionStatus = "grace"
	SubscriptionExpired SubscriptionStatus = "expired"
)

// Billing failures.
var (
	ErrBillingUnavailable = NewError(KindUnavailable, "billing_unavailable", "no receipt verifier is configured")
	ErrReceiptInvalid     = NewError(KindUnprocessable, "receipt_invalid", "receipt failed verification")
)

// Subscription is a user's paid product. In grace, ExpiresAt is the end of the grace period.
type Subscription struct {
	Product   Tier               `json:"product" db:"product"`
	Status    SubscriptionStatus `json:"status" db:"status"`
	ExpiresAt time.Time          `json:"expiresAt" db:"expires_at"`
}

// IsPaid reports whether the subscription grants its product at now.
func (s Subscription) IsPaid(now time.Time) bool {
	return s.Status != SubscriptionExpired && now.Before(s.ExpiresAt)
}

// ReceiptVerifier asks an app store what a receipt grants.
type ReceiptVerifier interface {
	// VerifyReceipt returns ErrReceiptInvalid unless the store issued receipt to userID.
	VerifyReceipt(ctx context.Context, userID, receipt string) (Subscription, error)
}
