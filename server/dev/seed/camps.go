package seed

import (
	"math"

	"github.com/google/uuid"

	"roundbook/server/internal/record"
)

func (h *history) addCamps() {
	for daysAgo := range h.historyDays {
		measuredAt := h.getLocalTime(daysAgo, 6, 45)
		if measuredAt.Before(h.now) {
			kg := h.weightKg + min(float64(daysAgo)*0.07, 2)
			h.addRecord(record.WeighIn, uuid.NewString(), fields{"measuredAt": measuredAt, "localDate": formatDate(measuredAt), "kg": math.Round(kg*10) / 10})
		}
	}
}
