// Package domain holds the server's entities and rules. It performs no I/O.
package domain

import "fmt"

// ErrorKind classifies an Error. The HTTP layer maps each kind to one status.
type ErrorKind int

// The error kinds.
const (
	KindInvalid ErrorKind = iota
	KindUnauthorized
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindUnprocessable
	KindRateLimited
	KindUnavailable
)

// Error is a failure that is safe to send to the client.
type Error struct {
	Kind    ErrorKind `json:"-"`
	Code    string    `json:"errorCode"`
	Message string    `json:"message"`
}

func (e *Error) Error() string { return e.Message }

// NewError returns an Error with a formatted message.
func NewError(kind ErrorKind, code, format string, args ...any) error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewInvalidRequestError returns the Error for a malformed parameter.
func NewInvalidRequestError(format string, args ...any) error {
	return NewError(KindInvalid, "invalid_request", format, args...)
}
