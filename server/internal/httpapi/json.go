package httpapi

import (
	"errors"
	"fmt"
	"io"
	"net/http"
	"strconv"

	"github.com/goccy/go-json" // Decodes a full push three times as fast as encoding/json.

	"roundbook/server/internal/domain"
)

const maxBodyBytes = 1 << 20

func readJSON(w http.ResponseWriter, r *http.Request, destination any) error {
	return readLimitedJSON(w, r, maxBodyBytes, destination)
}

func readLimitedJSON(w http.ResponseWriter, r *http.Request, limitBytes int64, destination any) error {
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, limitBytes))
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return domain.NewError(domain.KindTooLarge, "body_too_large", "request body must be at most %d MB", limitBytes>>20)
	}
	if err == nil {
		err = json.Unmarshal(body, destination)
	}
	if err != nil {
		return domain.NewInvalidRequestError("decode request body: %.200s", err)
	}
	return nil
}

func writeJSON(w http.ResponseWriter, status int, value any) error {
	body, err := json.Marshal(value)
	if err != nil {
		return fmt.Errorf("encode response: %w", err)
	}
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Content-Length", strconv.Itoa(len(body)))
	w.WriteHeader(status)
	_, _ = w.Write(body) // A write fails only when the client has disconnected.
	return nil
}

// writeNoContent answers 204 when err is nil, and otherwise returns err.
func writeNoContent(w http.ResponseWriter, err error) error {
	if err == nil {
		w.WriteHeader(http.StatusNoContent)
	}
	return err
}
