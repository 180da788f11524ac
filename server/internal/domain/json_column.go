package domain

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
)

// JSONList is a slice whose column is a JSON array. NULL scans to an empty list.
type JSONList[T any] []T

// Scan implements sql.Scanner.
func (l *JSONList[T]) Scan(source any) error {
	*l = JSONList[T]{}
	if source == nil {
		return nil
	}
	return decodeJSONColumn(source, l)
}

// Value implements driver.Valuer.
func (l JSONList[T]) Value() (driver.Value, error) { return encodeJSONColumn(append([]T{}, l...)) }

func decodeJSONColumn(source, destination any) error {
	encoded, ok := source.([]byte)
	if !ok {
		return fmt.Errorf("source must be []byte, got %T", source)
	}
	return json.Unmarshal(encoded, destination)
}

func encodeJSONColumn(value any) (driver.Value, error) {
	encoded, err := json.Marshal(value)
	return string(encoded), err
}
