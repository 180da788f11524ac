package seed

import "math"

const (
	metersPerDegree  = 111_195.0
	pointIntervalSec = 5
)

// roadworkTrace holds one value per second. distanceM is cumulative, and has one more entry than bpm.
type roadworkTrace struct {
	distanceM []float64
	bpm       []int
}

// simulateRoadwork makes speed follow each step's intensity at once, and heart rate with a lag.
func (h *history) simulateRoadwork(steps []roadworkStep, baseSpeedMps float64) roadworkTrace {
	trace := roadworkTrace{distanceM: []float64{0}}
	maxHr := float64(h.getMaxHr())
	distanceM, bpm := 0.0, 0.45*maxHr
	for _, step := range steps {
		speedMps := baseSpeedMps * (0.28 + 0.9*step.intensity + 0.03*h.random.Float64())
		for range step.durationSec {
			distanceM += speedMps
			bpm += (step.intensity*maxHr-bpm)/45 + 0.3*h.random.NormFloat64()
			trace.distanceM = append(trace.distanceM, distanceM)
			trace.bpm = append(trace.bpm, int(math.Round(bpm)))
		}
	}
	return trace
}

func (t roadworkTrace) getAverageBpm(startSec, endSec int) int {
	total := 0
	for _, bpm := range t.bpm[startSec:endSec] {
		total += bpm
	}
	return int(math.Round(float64(total) / float64(endSec-startSec)))
}

func (t roadworkTrace) listIntervalResults(steps []roadworkStep) []fields {
	results := make([]fields, len(steps))
	startSec := 0
	for index, step := range steps {
		endSec := startSec + step.durationSec
		results[index] = fields{
			"kind": step.kind, "durationSec": step.durationSec,
			"distanceM": t.distanceM[endSec] - t.distanceM[startSec], "avgHr": t.getAverageBpm(startSec, endSec),
		}
		startSec = endSec
	}
	return results
}

// buildLoop returns route points whose bearing makes almost one full turn, with random bends.
func (h *history) buildLoop(trace roadworkTrace) [][]float64 {
	durationSec := len(trace.bpm)
	phase := 2 * math.Pi * h.random.Float64()
	lat, lon := 53.38, -1.47
	points := [][]float64{{lat, lon, 0, 5}}
	for startSec := 0; startSec < durationSec; startSec += pointIntervalSec {
		endSec := min(startSec+pointIntervalSec, durationSec)
		angle := 1.9*math.Pi*trace.distanceM[endSec]/trace.distanceM[durationSec] + phase
		bearing := angle + 0.4*math.Sin(2*angle) + 0.65*math.Sin(5*angle+phase) + 0.3*math.Sin(12*angle)
		stepDegrees := (trace.distanceM[endSec] - trace.distanceM[startSec]) / metersPerDegree
		lat += stepDegrees * math.Cos(bearing)
		lon += stepDegrees * math.Sin(bearing) / math.Cos(lat*math.Pi/180)
		points = append(points, []float64{math.Round(lat*1e6) / 1e6, math.Round(lon*1e6) / 1e6, float64(endSec), 5})
	}
	return points
}
