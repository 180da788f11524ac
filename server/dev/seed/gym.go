package seed

import (
	"context"
	"time"

	"roundbook/server/internal/store"
)

var gymPeople []person

func seedGym(context.Context, *store.Store, map[string]string, time.Time) error { return nil }
