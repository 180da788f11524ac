package record

import (
	"fmt"
	"strconv"
	"time"

	"github.com/goccy/go-json"
)

const (
	// instantLayout equals JavaScript's toISOString, so that devices can sort instants as text.
	instantLayout = "2006-01-02T15:04:05.000Z"
	minYear       = 1900
	maxYear       = 9998
)

// encodeColumns converts schema-valid data to one driver value per field.
func (t *Type) encodeColumns(data map[string]any) ([]any, error) {
	columnValues := make([]any, len(t.Fields))
	for index, field := range t.Fields {
		value := data[field.Name]
		if value == nil {
			continue
		}
		var err error
		switch field.Encoding {
		case EncodingInstant:
			value, err = parseTime(time.RFC3339, value.(string))
		case EncodingDate:
			value, err = parseTime(time.DateOnly, value.(string))
		case EncodingJSON:
			value, err = encodeJSONText(value)
		case EncodingScalar, EncodingBoolean:
		}
		if err != nil {
			return nil, fmt.Errorf("data.%s: %w", field.Name, err)
		}
		columnValues[index] = value
	}
	return columnValues, nil
}

func parseTime(layout, text string) (time.Time, error) {
	parsed, err := time.Parse(layout, text)
	if err == nil && (parsed.Year() < minYear || parsed.Year() > maxYear) {
		err = fmt.Errorf("year must be between %d and %d, got %d", minYear, maxYear, parsed.Year())
	}
	return parsed.UTC().Truncate(time.Millisecond), err
}

func encodeJSONText(value any) (string, error) {
	encoded, err := json.Marshal(value)
	return string(encoded), err
}

// DecodeColumns converts one driver value per field to the record's JSON data.
func (t *Type) DecodeColumns(columnValues []any) (json.RawMessage, error) {
	data := append(make([]byte, 0, 32*len(t.Fields)), '{')
	for index, field := range t.Fields {
		if index > 0 {
			data = append(data, ',')
		}
		data = append(append(append(data, '"'), field.Name...), `":`...)
		var err error
		if data, err = appendColumnJSON(data, field.Encoding, columnValues[index]); err != nil {
			return nil, fmt.Errorf("decode %s.%s: %w", t.Table, field.Column, err)
		}
	}
	return append(data, '}'), nil
}

func appendColumnJSON(data []byte, encoding Encoding, columnValue any) ([]byte, error) {
	switch value := columnValue.(type) {
	case nil:
		return append(data, "null"...), nil
	case []byte:
		return appendColumnJSON(data, encoding, string(value))
	case time.Time:
		if encoding == EncodingDate {
			return value.AppendFormat(data, `"`+time.DateOnly+`"`), nil
		}
		return value.AppendFormat(data, `"`+instantLayout+`"`), nil
	case int64:
		if encoding == EncodingBoolean {
			return strconv.AppendBool(data, value != 0), nil
		}
		return strconv.AppendInt(data, value, 10), nil
	case string:
		if encoding == EncodingJSON {
			return append(data, value...), nil
		}
	}
	encoded, err := json.Marshal(columnValue)
	return append(data, encoded...), err
}
