package seed

import (
	"time"

	"github.com/google/uuid"

	"roundbook/server/internal/record"
)

const (
	roundWorkSec = 180
	roundRestSec = 60
	// Paid logins have a strap recording for this many recent days.
	strapHistoryDays = 42
)

type plannedSession struct {
	sessionType string
	roundCount  int // 0 for a session without rounds.
	durationMin int
	rpe         int
	notes       []string
}

var (
	sparring = plannedSession{"sparring", 6, 0, 8, []string{"Kept getting caught with the left hook on the way out.", "Jab was landing. Faded in the last two.", "Good rounds against a southpaw.", ""}}
	pads     = plannedSession{"pads", 8, 0, 7, []string{"Slip, right hand, roll out.", "Worked the double jab and the pivot.", "", ""}}
	bag      = plannedSession{"bag", 9, 0, 6, []string{"Body shots, last 30 seconds flat out.", "Long range only.", "", ""}}
	strength = plannedSession{"strength", 0, 50, 7, []string{"Trap bar 4 x 4, landmine press, neck.", "Split squats, pull-ups, med ball throws.", ""}}
	recovery = plannedSession{"recovery", 0, 30, 2, []string{"Mobility and a long stretch.", "Easy swim.", ""}}

	weeklyPlan = map[time.Weekday]plannedSession{
		time.Monday: pads, time.Tuesday: sparring, time.Wednesday: strength, time.Thursday: bag,
		time.Friday: sparring, time.Saturday: strength, time.Sunday: recovery,
	}
	sparringPartners = []string{"Leon", "Marco", "Big Dan", "Yusuf", "Shay"}
)

func (h *history) addTraining() {
	if h.product != "" && h.historyDays > 0 {
		h.addTemplates()
	}
	for daysAgo := h.historyDays - 1; daysAgo >= h.inactiveDays; daysAgo-- {
		startAt := h.getLocalTime(daysAgo, 18, h.random.IntN(40))
		isSkipped := daysAgo > h.inactiveDays+3 && h.random.IntN(8) == 0
		if !isSkipped && startAt.Add(time.Hour).Before(h.now) {
			h.addSession(weeklyPlan[startAt.Weekday()], startAt)
		}
	}
}

func (h *history) addSession(plan plannedSession, startAt time.Time) {
	sessionID := uuid.NewString()
	session := fields{
		"type": plan.sessionType, "startAt": startAt, "localDate": formatDate(startAt),
		"durationSec": plan.durationMin * 60, "rpe": plan.rpe - 1 + h.random.IntN(3),
		"notes": pickRandom(h.random, plan.notes), "source": "manual", "rounds": []fields{},
	}
	if plan.roundCount > 0 {
		roundCount := plan.roundCount - 1 + h.random.IntN(3)
		session["source"] = "timer"
		rounds := buildRounds(roundCount)
		session["rounds"] = rounds
		session["durationSec"] = roundCount*(roundWorkSec+roundRestSec) - roundRestSec
		if h.product != "" && startAt.After(h.now.AddDate(0, 0, -strapHistoryDays)) {
			h.addRoundHeartRate(sessionID, session, rounds, plan.rpe)
		}
	}
	if plan.sessionType == sparring.sessionType {
		session["sparringPartner"] = pickRandom(h.random, sparringPartners)
	}
	h.addRecord(record.Session, sessionID, session)
}

func buildRounds(roundCount int) []fields {
	rounds := make([]fields, roundCount)
	for index := range rounds {
		rounds[index] = fields{"index": index, "workSec": roundWorkSec, "restSec": roundRestSec}
	}
	rounds[roundCount-1]["restSec"] = 0
	return rounds
}
