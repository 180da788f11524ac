package account_test

import (
	"bytes"
	"context"
	"errors"
	"mime/multipart"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundbook/server/internal/domain"
	"roundbook/server/test/fake"
	"roundbook/server/test/testserver"
)

const (
	jpegSignature = "\xff\xd8\xff"
	scanTimeZone  = "America/Los_Angeles"
)

type scanUsage struct {
	ScanCount   int
	ScanLimit   int
	ResetsAt    string
	IsAvailable bool
}

type mealScannerFunc func() (domain.ScannedMeal, error)

func (f mealScannerFunc) ScanMeal(context.Context, []byte) (domain.ScannedMeal, error) { return f() }

func sendScan(t *testing.T, user *testserver.Client, photo, timeZone, requestID string) *testserver.Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("photo", "meal.jpg")
	require.NoError(t, err)
	_, err = file.Write([]byte(photo))
	require.NoError(t, errors.Join(err, form.WriteField("timeZone", timeZone), form.WriteField("requestId", requestID), form.Close()))
	return user.SendBytes("POST", "/scans", form.FormDataContentType(), body.Bytes())
}

func scanPhoto(t *testing.T, user *testserver.Client, photo string) *testserver.Response {
	t.Helper()
	return sendScan(t, user, photo, scanTimeZone, uuid.NewString())
}

func consumeScans(t *testing.T, user *testserver.Client, scanCount int) {
	t.Helper()
	for range scanCount {
		scanPhoto(t, user, jpegSignature).RequireStatus(http.StatusOK)
	}
}

func getScanUsage(user *testserver.Client) scanUsage {
	return testserver.DecodeBody[scanUsage](user.Send("GET", "/scans/usage?timeZone="+scanTimeZone, nil).RequireStatus(http.StatusOK))
}

func TestScanReturnsMealAndUsage(t *testing.T) {
	user := testserver.Start(t).CreateUser()

	response := scanPhoto(t, user, jpegSignature).RequireStatus(http.StatusOK)

	require.JSONEq(t, `{
		"meal": {"name": "Grilled chicken, rice and broccoli", "kcal": 540, "proteinG": 48, "carbG": 58, "fatG": 12},
		"usage": {"scanCount": 1, "scanLimit": 3, "resetsAt": "2027-01-13T08:00:00Z", "isAvailable": true}
	}`, string(response.Body))
}

func TestAcceptanceCheck5FourthFreeScanIsRefusedAndCountStays3(t *testing.T) {
	user := testserver.Start(t).CreateUser()
	consumeScans(t, user, 3)

	scanPhoto(t, user, jpegSignature).RequireError(http.StatusTooManyRequests, "scan_limit_reached")

	require.Equal(t, 3, getScanUsage(user).ScanCount)
}

func TestScanLimitFollowsTier(t *testing.T) {
	server := testserver.Start(t)
	limitByReceipt := map[string]int{"fake/pro/active": 6, "fake/pro/grace": 6, "fake/undisputed/active": 15, "fake/undisputed/expired": 3}
	for receipt, expected := range limitByReceipt {
		user := server.CreateUser()
		user.Send("PUT", "/subscription", object{"receipt": receipt}).RequireStatus(http.StatusOK)

		consumeScans(t, user, expected)

		scanPhoto(t, user, jpegSignature).RequireError(http.StatusTooManyRequests, "scan_limit_reached")
	}
}

func TestFailedScanDoesNotCount(t *testing.T) {
	user := testserver.Start(t).CreateUser()
	for _, failure := range []struct {
		photo     string
		status    int
		errorCode string
	}{
		{jpegSignature + fake.NoMealMarker, http.StatusUnprocessableEntity, "meal_not_recognized"},
		{jpegSignature + fake.OutageMarker, http.StatusServiceUnavailable, "scan_unavailable"},
		{"%PDF-1.7", http.StatusBadRequest, "photo_invalid"},
		{"", http.StatusBadRequest, "photo_invalid"},
		{jpegSignature + strings.Repeat("x", domain.MaxPhotoBytes-2), http.StatusRequestEntityTooLarge, "photo_too_large"},
		{jpegSignature + strings.Repeat("x", domain.MaxPhotoBytes+32<<10), http.StatusRequestEntityTooLarge, "photo_too_large"},
	} {
		scanPhoto(t, user, failure.photo).RequireError(failure.status, failure.errorCode)

		require.Zero(t, getScanUsage(user).ScanCount, failure.errorCode)
	}
}

func TestScanAcceptsPhotoOfExactly5MB(t *testing.T) {
	user := testserver.Start(t).CreateUser()

	scanPhoto(t, user, jpegSignature+strings.Repeat("x", domain.MaxPhotoBytes-3)).RequireStatus(http.StatusOK)
}

func TestConcurrentScansStopAtLimit(t *testing.T) {
	user := testserver.Start(t).CreateUser()
	statuses := make([]int, 10)

	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = scanPhoto(t, user, jpegSignature).Status })
	}
	group.Wait()

	require.ElementsMatch(t, []int{200, 200, 200, 429, 429, 429, 429, 429, 429, 429}, statuses)
	require.Equal(t, 3, getScanUsage(user).ScanCount)
}

func TestRetryOfLastScanCountsOnce(t *testing.T) {
	user := testserver.Start(t).CreateUser()
	consumeScans(t, user, 2)
	sendScan(t, user, jpegSignature, scanTimeZone, "a")

	sendScan(t, user, jpegSignature, scanTimeZone, "a").RequireStatus(http.StatusOK)

	require.Equal(t, 3, getScanUsage(user).ScanCount)
}

func TestRetryCountsWhenFirstAttemptIsReleasedMeanwhile(t *testing.T) {
	server := testserver.Start(t)
	user, db := server.CreateUser(), server.ConnectDatabase()
	sendScan(t, user, jpegSignature, scanTimeZone, "a")
	server.API.MealScanner = mealScannerFunc(func() (domain.ScannedMeal, error) {
		_, err := db.ExecContext(t.Context(), `DELETE FROM scan_reservations WHERE user_id = ?`, user.UserID)
		return domain.ScannedMeal{}, err
	})

	sendScan(t, user, jpegSignature, scanTimeZone, "a").RequireStatus(http.StatusOK)

	require.Equal(t, 1, getScanUsage(user).ScanCount)
}

func TestReusedRequestIDCountsAnotherPhoto(t *testing.T) {
	user := testserver.Start(t).CreateUser()
	sendScan(t, user, jpegSignature+"lunch", scanTimeZone, "a")

	sendScan(t, user, jpegSignature+"dinner", scanTimeZone, "a")

	require.Equal(t, 2, getScanUsage(user).ScanCount)
}

func TestRepeatedScanCountsAgainAfterTwoDays(t *testing.T) {
	server := testserver.Start(t)
	user := server.CreateUser()
	sendScan(t, user, jpegSignature, scanTimeZone, "a")
	server.Clock.Advance(48 * time.Hour)

	sendScan(t, user, jpegSignature, scanTimeZone, "a")

	require.Equal(t, 1, getScanUsage(user).ScanCount)
}

func TestScanCountResetsAtLocalMidnight(t *testing.T) {
	server := testserver.Start(t)
	user := server.CreateUser()
	consumeScans(t, user, 3)
	localMidnight := time.Date(2027, time.January, 13, 8, 0, 0, 0, time.UTC)

	for offset, expected := range map[time.Duration]int{-time.Second: 3, 0: 0} {
		server.Clock.Set(localMidnight.Add(offset))

		require.Equal(t, expected, getScanUsage(user).ScanCount)
	}
}

func TestScanQuotaDayNeverMovesBackwards(t *testing.T) {
	server := testserver.Start(t)
	user := server.CreateUser()
	server.Clock.Advance(8 * time.Hour) // 13 January in Tokyo, 12 January in scanTimeZone.
	for range 3 {
		sendScan(t, user, jpegSignature, "Asia/Tokyo", "").RequireStatus(http.StatusOK)
	}

	scanPhoto(t, user, jpegSignature).RequireError(http.StatusTooManyRequests, "scan_limit_reached")
}

func TestFailedScansAreRateLimited(t *testing.T) {
	user := testserver.Start(t).CreateUser()
	for range domain.ScanAttemptsPerUser.MaxEvents {
		scanPhoto(t, user, jpegSignature+fake.NoMealMarker).RequireStatus(http.StatusUnprocessableEntity)
	}

	scanPhoto(t, user, jpegSignature).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestScanRejectsUnknownTimeZone(t *testing.T) {
	user := testserver.Start(t).CreateUser()

	sendScan(t, user, jpegSignature, "Europe/Nowhere", "").RequireError(http.StatusBadRequest, "invalid_request")
}

func TestScanIsUnavailableWithoutScanner(t *testing.T) {
	server := testserver.Start(t)
	server.API.MealScanner = nil
	user := server.CreateUser()

	scanPhoto(t, user, jpegSignature).RequireError(http.StatusServiceUnavailable, "scan_unavailable")

	require.False(t, getScanUsage(user).IsAvailable)
}
