package record

import (
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// ResolveChange applies last write wins to change and stored, which is nil for a new record.
// When the result is StatusApplied, columnValues holds one value per field.
func (t *Type) ResolveChange(userID string, change Change, stored *Record) (result Result, columnValues []any) {
	if err := validateEnvelope(change); err != nil {
		return RejectChange(change, StatusInvalid, err.Error()), nil
	}
	if t.Name == Profile && change.ID != userID {
		return RejectChange(change, StatusForbidden, "profile id must be the signed-in user's id"), nil
	}
	if stored != nil && change.UpdatedAt <= stored.UpdatedAt {
		return Result{Type: change.Type, ID: change.ID, Status: StatusStale, Record: stored}, nil
	}
	columnValues, err := t.mergeChange(change, stored)
	if err != nil {
		return RejectChange(change, StatusInvalid, err.Error()), nil
	}
	return Result{Type: change.Type, ID: change.ID, Status: StatusApplied}, columnValues
}

// RejectChange returns the result of a change that is not stored.
func RejectChange(change Change, status Status, message string) Result {
	return Result{Type: change.Type, ID: change.ID, Status: status, Message: message}
}

func (t *Type) mergeChange(change Change, stored *Record) ([]any, error) {
	if change.Deleted {
		return make([]any, len(t.Fields)), nil
	}
	data := change.Data
	if stored != nil && !stored.Deleted {
		data = map[string]any{}
		if err := json.Unmarshal(stored.Data, &data); err != nil {
			return nil, fmt.Errorf("decode stored record: %w", err)
		}
		maps.Copy(data, change.Data)
	}
	if err := t.validateData(data); err != nil {
		return nil, err
	}
	return t.encodeColumns(data)
}

func (t *Type) validateData(data map[string]any) error {
	err := t.schema.VisitJSON(data)
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		path := append([]string{"data"}, schemaErr.JSONPointer()...)
		return fmt.Errorf("%s: %s", strings.Join(path, "."), schemaErr.Reason)
	}
	return err
}
