package httpapi

import (
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"
	"time"

	"roundbook/server/internal/domain"
)

const maxScanBodyBytes = domain.MaxPhotoBytes + 16<<10

var photoContentTypes = []string{"image/jpeg", "image/png", "image/webp"}

type scanUpload struct {
	photo     []byte
	requestID string
	location  *time.Location
}

func readScanUpload(w http.ResponseWriter, r *http.Request) (scanUpload, error) {
	// The memory limit equals the body limit, so no part is written to a temporary file.
	r.Body = http.MaxBytesReader(w, r.Body, maxScanBodyBytes)
	err := r.ParseMultipartForm(maxScanBodyBytes)
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return scanUpload{}, domain.ErrPhotoTooLarge
	}
	if err != nil {
		return scanUpload{}, domain.NewInvalidRequestError("decode multipart body: %.200s", err)
	}
	photo, err := readPhoto(r)
	if err != nil {
		return scanUpload{}, err
	}
	location, err := domain.ParseTimeZone(r.FormValue("timeZone"))
	return scanUpload{photo: photo, requestID: r.FormValue("requestId"), location: location}, err
}

func readPhoto(r *http.Request) ([]byte, error) {
	file, header, err := r.FormFile("photo")
	if err != nil {
		return nil, domain.ErrPhotoInvalid
	}
	photo, err := io.ReadAll(file)
	if err := errors.Join(err, file.Close()); err != nil {
		return nil, fmt.Errorf("read photo: %w", err)
	}
	if header.Size > domain.MaxPhotoBytes {
		return nil, domain.ErrPhotoTooLarge
	}
	if !slices.Contains(photoContentTypes, http.DetectContentType(photo)) {
		return nil, domain.ErrPhotoInvalid
	}
	return photo, nil
}
