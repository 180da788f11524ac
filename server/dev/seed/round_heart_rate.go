package seed

import (
	"math"
	"slices"

	"roundbook/server/internal/record"
)

const (
	// Time constants of the exponential approach to the target heart rate.
	roundRiseSec = 32.0
	restFallSec  = 70.0
	// Shares of the maximum heart rate.
	warmedUpShare = 0.6
	restShare     = 0.58
)

// addRoundHeartRate adds the series of a session of rounds, and sets its figures on session and rounds.
func (h *history) addRoundHeartRate(sessionID string, session fields, rounds []fields, rpe int) {
	maxHr := float64(h.getMaxHr())
	workShare := 0.62 + 0.032*float64(rpe) + 0.02*h.random.Float64()
	bpm := maxHr * warmedUpShare
	var series []int
	appendPhase := func(durationSec int, targetBpm, timeConstantSec float64) []int {
		for range durationSec {
			bpm += (targetBpm-bpm)/timeConstantSec + 0.45*h.random.NormFloat64()
			series = append(series, int(math.Round(bpm)))
		}
		return series[len(series)-durationSec:]
	}
	for index, round := range rounds {
		work := appendPhase(roundWorkSec, maxHr*(workShare+0.011*float64(index)), roundRiseSec)
		round["avgHr"], round["peakHr"] = calculateMeanBpm(work), slices.Max(work)
		if index < len(rounds)-1 {
			rest := appendPhase(roundRestSec, maxHr*(restShare+0.02*float64(index)), restFallSec)
			round["recoveryBpm"] = work[len(work)-1] - rest[len(rest)-1]
		}
	}
	session["avgHr"], session["peakHr"], session["maxHr"] = calculateMeanBpm(series), slices.Max(series), h.getMaxHr()
	h.addRecord(record.HeartRateSeries, sessionID, fields{"bpmBySecond": series})
}

func calculateMeanBpm(series []int) int {
	total := 0
	for _, bpm := range series {
		total += bpm
	}
	return int(math.Round(float64(total) / float64(len(series))))
}
