package seed

import (
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"roundbook/server/internal/record"
)

const (
	recordedDays         = 14 // Older roadwork has no route or heart rate, which keeps the first sync small.
	warmUpSec            = 600
	coolDownSec          = 300
	fightPaceEffortCount = 6
)

type plannedRoadwork struct {
	mode         string
	durationMin  int
	speedMps     float64
	hasIntervals bool
}

var roadworkPlan = map[time.Weekday]plannedRoadwork{
	time.Monday:    {mode: "run", durationMin: 38, speedMps: 3.1},
	time.Wednesday: {mode: "run", durationMin: 38, speedMps: 3.3, hasIntervals: true},
	time.Friday:    {mode: "run", durationMin: 24, speedMps: 3.4},
	time.Sunday:    {mode: "ride", durationMin: 45, speedMps: 7},
}

// roadworkStep is a stretch at one intensity, as a share of the maximum heart rate.
type roadworkStep struct {
	kind        string
	durationSec int
	intensity   float64
}

func (h *history) addRoadwork() {
	if h.product != "" {
		h.addIntervalPlan("Fight pace", fightPaceEffortCount, fields{"unit": "sec", "amount": roundWorkSec})
		h.addIntervalPlan("Track 400s", 8, fields{"unit": "m", "amount": 400})
	}
	for daysAgo := h.historyDays - 1; daysAgo >= h.inactiveDays; daysAgo-- {
		startAt := h.getLocalTime(daysAgo, 6, h.random.IntN(30))
		plan, isPlanned := roadworkPlan[startAt.Weekday()]
		isRecorded := daysAgo < recordedDays
		isSkipped := !isRecorded && h.random.IntN(4) == 0
		if isPlanned && !isSkipped && startAt.Add(time.Hour).Before(h.now) {
			// The fighter gets about 2% faster every 100 days.
			plan.speedMps *= 0.98 + 0.04*h.random.Float64() - 0.0002*float64(daysAgo)
			h.addRoadworkSession(plan, startAt, isRecorded)
		}
	}
}

func (h *history) addIntervalPlan(name string, repeatCount int, effort fields) {
	h.addRecord(record.IntervalPlan, uuid.NewString(), fields{
		"name": name, "warmUpSec": warmUpSec, "coolDownSec": coolDownSec, "repeatCount": repeatCount,
		"effort": effort, "recovery": fields{"unit": "sec", "amount": roundRestSec},
	})
}

func (h *history) addRoadworkSession(plan plannedRoadwork, startAt time.Time, isRecorded bool) {
	id := uuid.NewString()
	durationSec := plan.durationMin*60 + h.random.IntN(180)
	session := fields{
		"type": "roadwork", "mode": plan.mode, "source": "manual", "startAt": startAt, "localDate": formatDate(startAt),
		"durationSec": durationSec, "distanceM": math.Round(plan.speedMps*float64(durationSec)/100) * 100,
		"rpe": 4 + h.random.IntN(3), "notes": "", "rounds": []fields{},
	}
	if isRecorded {
		hasIntervals := plan.hasIntervals && h.product != "" && !h.isExpired
		steps := buildSteadySteps(durationSec)
		if hasIntervals {
			steps = buildIntervalSteps()
		}
		trace := h.simulateRoadwork(steps, plan.speedMps)
		session["source"], session["durationSec"], session["distanceM"] = "gps", len(trace.bpm), slices.Max(trace.distanceM)
		session["avgHr"], session["peakHr"], session["maxHr"] = trace.getAverageBpm(0, len(trace.bpm)), slices.Max(trace.bpm), h.getMaxHr()
		if hasIntervals {
			session["intervals"], session["rpe"] = trace.listIntervalResults(steps), 8
		}
		h.addRecord(record.Route, id, fields{"segments": [][][]float64{h.buildLoop(trace)}})
		h.addRecord(record.HeartRateSeries, id, fields{"bpmBySecond": trace.bpm})
	}
	h.addRecord(record.Session, id, session)
}

// buildSteadySteps starts easy and finishes hard.
func buildSteadySteps(durationSec int) []roadworkStep {
	intensities := []float64{0.68, 0.74, 0.77, 0.79, 0.84, 0.91}
	steps := make([]roadworkStep, len(intensities))
	for index, intensity := range intensities {
		steps[index] = roadworkStep{durationSec: durationSec / len(intensities), intensity: intensity}
	}
	return steps
}

func buildIntervalSteps() []roadworkStep {
	steps := []roadworkStep{{"warm_up", warmUpSec, 0.68}}
	for range fightPaceEffortCount {
		steps = append(steps, roadworkStep{"effort", roundWorkSec, 0.93}, roadworkStep{"recovery", roundRestSec, 0.55})
	}
	steps[len(steps)-1] = roadworkStep{"cool_down", coolDownSec, 0.63}
	return steps
}
