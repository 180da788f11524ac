package seed

import (
	"math"

	"roundbook/server/internal/record"
)

const (
	maxReadinessDays = 130
	baselineDays     = 14
	minBaselineCount = 2
	unsafeWeeklyRate = 0.015
)

type morningReading struct{ sleepMin, restingHr, hrvMs float64 }

func (h *history) addReadiness() {
	usual := morningReading{
		sleepMin:  float64(415 + h.random.IntN(50)),
		restingHr: float64(47 + h.random.IntN(11)),
		hrvMs:     float64(55 + h.random.IntN(30)),
	}
	var readings []morningReading
	for daysAgo := min(h.historyDays, maxReadinessDays) - 1; daysAgo >= 0; daysAgo-- {
		fatigue := h.getFatigue(daysAgo)
		reading := morningReading{
			sleepMin:  math.Round(usual.sleepMin - 26*fatigue + 12*h.random.NormFloat64()),
			restingHr: math.Round(usual.restingHr + 1.8*fatigue),
			hrvMs:     math.Round(usual.hrvMs * math.Exp(-0.09*fatigue+0.03*h.random.NormFloat64())),
		}
		localDate := formatDate(h.getLocalTime(daysAgo, 12, 0))
		day := fields{
			"localDate": localDate, "sleepMin": int(reading.sleepMin), "sleepSource": "health",
			"restingHr": int(reading.restingHr), "restingHrSource": "health",
			"hrvMs": reading.hrvMs, "hrvMetric": "rmssd", "hrvSource": "health",
		}
		if len(readings) >= minBaselineCount {
			day["score"] = calculateReadinessScore(reading, readings[max(0, len(readings)-baselineDays):])
		}
		readings = append(readings, reading)
		h.addRecord(record.Readiness, localDate, day)
	}
}

// getFatigue is in standard deviations. In the last days it follows the rate of the weight cut.
func (h *history) getFatigue(daysAgo int) float64 {
	if daysAgo > 2 || h.targetKg == 0 {
		return h.random.NormFloat64()
	}
	weeklyRate := (h.weightKg - h.targetKg) / h.weightKg * 7 / float64(h.daysToFight)
	severity := max(0, weeklyRate/unsafeWeeklyRate)
	return min(2*severity*severity, 3.2) - 0.5*float64(daysAgo)
}

// calculateReadinessScore matches lib/domain/readiness/score.ts for a day with all three values.
func calculateReadinessScore(reading morningReading, baseline []morningReading) int {
	var restingHrSum, logHrvSum float64
	for _, earlier := range baseline {
		restingHrSum += earlier.restingHr
		logHrvSum += math.Log(earlier.hrvMs)
	}
	count := float64(len(baseline))
	clampScore := func(score float64) float64 { return min(100, max(0, score)) }
	sleep := clampScore(reading.sleepMin / 480 * 100)
	restingHr := clampScore(100 - 10*(reading.restingHr-restingHrSum/count))
	hrv := clampScore(100 + 200*(math.Log(reading.hrvMs)-logHrvSum/count))
	return int(math.Round((40*sleep + 30*restingHr + 30*hrv) / 100))
}
