package record

import "encoding/json"

// Limits of one push.
const (
	MaxPushRecords = 500
	MaxPushBytes   = 8 << 20
)

// Record is a stored record. Data has every field, and is nil for a tombstone.
type Record struct {
	Type      string          `json:"type"`
	ID        string          `json:"id"`
	UpdatedAt int64           `json:"updatedAt"`
	Deleted   bool            `json:"deleted"`
	Data      json.RawMessage `json:"data"`
}

// Status is the outcome of one Change.
type Status string

// The outcomes of a Change.
const (
	StatusApplied   Status = "applied"
	StatusStale     Status = "stale"
	StatusInvalid   Status = "invalid"
	StatusForbidden Status = "forbidden"
)

// Result answers one Change. Record is set when Status is StatusStale.
type Result struct {
	Type    string  `json:"type"`
	ID      string  `json:"id"`
	Status  Status  `json:"status"`
	Message string  `json:"message,omitempty"`
	Record  *Record `json:"record,omitempty"`
}

// Page is one response of a pull.
type Page struct {
	Records []Record `json:"records"`
	Cursor  string   `json:"cursor"`
	HasMore bool     `json:"hasMore"`
}
