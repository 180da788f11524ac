package fake

import (
	"context"
	"strings"
	"time"

	"roundbook/server/internal/domain"
)

// ReceiptVerifier accepts receipts of the form "fake/PRODUCT/STATUS".
type ReceiptVerifier struct {
	Now func() time.Time
}

// VerifyReceipt implements domain.ReceiptVerifier.
func (v ReceiptVerifier) VerifyReceipt(_ context.Context, _, receipt string) (domain.Subscription, error) {
	daysLeftByStatus := map[domain.SubscriptionStatus]int{
		domain.SubscriptionActive:  30,
		domain.SubscriptionGrace:   3,
		domain.SubscriptionExpired: -1,
	}
	parts := strings.Split(receipt, "/")
	if len(parts) != 3 || parts[0] != "fake" {
		return domain.Subscription{}, domain.ErrReceiptInvalid
	}
	product, status := domain.Tier(parts[1]), domain.SubscriptionStatus(parts[2])
	daysLeft, isKnownStatus := daysLeftByStatus[status]
	if !isKnownStatus || (product != domain.TierPro && product != domain.TierUndisputed) {
		return domain.Subscription{}, domain.ErrReceiptInvalid
	}
	return domain.Subscription{Product: product, Status: status, ExpiresAt: v.Now().AddDate(0, 0, daysLeft)}, nil
}
