package seed

import (
	"github.com/google/uuid"

	"roundbook/server/internal/record"
)

var savedTemplates = []fields{
	{"name": "Tuesday sparring", "type": "sparring", "roundCount": 6, "workSec": 180, "restSec": 60},
	{"name": "Bag burnout", "type": "bag", "roundCount": 10, "workSec": 120, "restSec": 30},
	{"name": "Fight-pace pads", "type": "pads", "roundCount": 8, "workSec": 180, "restSec": 45},
	{"name": "Engine room", "type": "circuit", "roundCount": 3, "workSec": 180, "restSec": 60, "stations": []fields{
		{"name": "Skipping", "workSec": 60, "restSec": 15},
		{"name": "Med ball slams", "workSec": 45, "restSec": 15},
		{"name": "Air bike", "workSec": 30, "restSec": 15},
		{"name": "Burpees", "workSec": 45, "restSec": 15},
		{"name": "Battle ropes", "workSec": 30, "restSec": 60},
	}},
}

func (h *history) addTemplates() {
	for _, template := range savedTemplates {
		h.addRecord(record.Template, uuid.NewString(), template)
	}
}
