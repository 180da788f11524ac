package record

import (
	"fmt"
	"strconv"
	"strings"

	"roundbook/server/internal/domain"
)

// ErrSyncReset tells a device to upload all of its records and pull from the start.
var ErrSyncReset = domain.NewError(domain.KindConflict, "sync_reset", "cursor is from before a database restore")

// Cursor is a position in one user's change sequence.
type Cursor struct {
	Epoch int64 `db:"epoch"`
	Seq   int64 `db:"seq"`
}

func (c Cursor) String() string { return fmt.Sprintf("%d-%d", c.Epoch, c.Seq) }

// ParseCursor decodes since and checks it against head, the user's latest position.
// An empty since is the start of the sequence.
func ParseCursor(since string, head Cursor) (Cursor, error) {
	if since == "" {
		return Cursor{Epoch: head.Epoch}, nil
	}
	epochText, seqText, _ := strings.Cut(since, "-")
	epoch, epochErr := strconv.ParseInt(epochText, 10, 64)
	seq, seqErr := strconv.ParseInt(seqText, 10, 64)
	if epochErr != nil || seqErr != nil || seq < 0 {
		return Cursor{}, domain.NewInvalidRequestError("since must be a cursor from an earlier pull, got %.64q", since)
	}
	if epoch != head.Epoch || seq > head.Seq {
		return Cursor{}, ErrSyncReset
	}
	return Cursor{Epoch: epoch, Seq: seq}, nil
}
