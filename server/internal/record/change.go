package record

import (
	"errors"
	"fmt"
	"math"
	"regexp"
)

const (
	maxIDBytes = 64
	// maxUpdatedAt is the latest instant that a JavaScript Date can hold.
	maxUpdatedAt = 8_640_000_000_000_000
)

var idPattern = regexp.MustCompile(`^[A-Za-z0-9_-]+$`)

// Change is a write that a device pushes. Data can omit fields, and is nil for a delete.
type Change struct {
	Type      string         `json:"type"`
	ID        string         `json:"id"`
	UpdatedAt int64          `json:"updatedAt"`
	Deleted   bool           `json:"deleted"`
	Data      map[string]any `json:"data"`

	isDeletedMistyped bool
}

// ParseChange converts a decoded JSON value. It never fails, so that each record of a push gets
// its own result: a mistyped field keeps its zero value, and ResolveChange rejects the change.
func ParseChange(value any) (change Change) {
	fields, _ := value.(map[string]any)
	change.Type, _ = fields["type"].(string)
	change.ID, _ = fields["id"].(string)
	change.Data, _ = fields["data"].(map[string]any)
	if updatedAt, _ := fields["updatedAt"].(float64); updatedAt == math.Trunc(updatedAt) && math.Abs(updatedAt) <= maxUpdatedAt {
		change.UpdatedAt = int64(updatedAt)
	}
	deleted, isBoolean := fields["deleted"].(bool)
	change.Deleted, change.isDeletedMistyped = deleted, !isBoolean && fields["deleted"] != nil
	return change
}

func validateEnvelope(change Change) error {
	if len(change.ID) > maxIDBytes || !idPattern.MatchString(change.ID) {
		return fmt.Errorf("id must be a string of 1 to %d letters, digits, hyphens or underscores", maxIDBytes)
	}
	if change.UpdatedAt < 1 {
		return fmt.Errorf("updatedAt must be an integer between 1 and %d", maxUpdatedAt)
	}
	if change.isDeletedMistyped {
		return errors.New("deleted must be a boolean")
	}
	if !change.Deleted && change.Data == nil {
		return errors.New("data must be an object unless deleted is true")
	}
	return nil
}
