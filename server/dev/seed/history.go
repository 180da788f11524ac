package seed

import (
	"crypto/sha256"
	"math/rand/v2"
	"time"

	"roundbook/server/internal/record"
)

// fields is the data of one record.
type fields = map[string]any

// history collects one person's records. Its random values depend only on the e-mail address.
type history struct {
	person
	userID  string
	now     time.Time
	random  *rand.Rand
	changes []record.Change
}

func newHistory(userID string, person person, now time.Time) *history {
	random := rand.New(rand.NewChaCha8(sha256.Sum256([]byte(person.email))))
	return &history{person: person, userID: userID, now: now, random: random}
}

func (h *history) addRecord(recordType, id string, data fields) {
	h.changes = append(h.changes, record.Change{Type: recordType, ID: id, UpdatedAt: h.now.UnixMilli(), Data: data})
}

// getLocalTime returns a wall-clock time daysAgo days before today.
func (h *history) getLocalTime(daysAgo, hour, minute int) time.Time {
	year, month, day := h.now.Date()
	return time.Date(year, month, day-daysAgo, hour, minute, 0, 0, h.now.Location())
}

func formatDate(instant time.Time) string { return instant.Format(time.DateOnly) }

func pickRandom[T any](random *rand.Rand, options []T) T { return options[random.IntN(len(options))] }

func (h *history) addProfile() {
	h.addRecord(record.Profile, h.userID, fields{
		"name": h.name, "role": h.role, "sex": h.sex, "heightCm": h.heightCm,
		"dob": formatDate(h.now.AddDate(-h.ageYears, -3, 0)), "maxHr": h.getMaxHr(),
		"weightUnit": "kg", "distanceUnit": "km",
	})
}
