package seed

import (
	"math"

	"github.com/google/uuid"

	"roundbook/server/internal/record"
)

const (
	campDays           = 56
	daysBetweenFights  = 98
	maxSameDayWeighIn  = 10 // A fight at most this many days away weighs in on the day.
	offSeasonGainRatio = 1.06
	earlierGainKg      = 0.9 // Each earlier camp starts this much heavier.
	regainDays         = 14
	scaleNoiseKg       = 0.17
)

var (
	opponentsBySex = map[string][]string{
		"male":   {"Dani Okafor", "Luis Ferreira", "Callum Reid", "Marek Nowak", "Idris Bello", "Sean Duffy"},
		"female": {"Carla Mendes", "Aoife Byrne", "Hana Sato", "Nia Roberts"},
	}
	weightClassByTargetKg = map[float64]string{66.678: "pro_147", 57: "women_57", 60: "men_60", 75: "men_75", 80: "men_80"}
	earlierResults        = []string{"win", "win", "loss", "draw"}

	// Each phase starts and ends this many days before the fight.
	campPhases = []struct {
		name                     string
		startDaysOut, endDaysOut int
	}{{"Base", campDays, 38}, {"Build", 37, 19}, {"Peak", 18, 7}, {"Taper", 6, 0}}
)

func (h *history) addCamps() {
	if h.historyDays == 0 {
		return
	}
	h.addWeighIns()
	h.addReadiness()
	if h.targetKg == 0 {
		return
	}
	for index := 0; h.getFightDaysAgo(index)+campDays/2 < h.historyDays; index++ {
		h.addCamp(index)
	}
}

// getFightDaysAgo is negative for index 0, the current camp. Higher indexes are earlier camps.
func (h *history) getFightDaysAgo(index int) int { return index*daysBetweenFights - h.daysToFight }

func (h *history) addCamp(index int) {
	fightDaysAgo := h.getFightDaysAgo(index)
	getDate := func(daysOut int) string { return formatDate(h.getLocalTime(fightDaysAgo+daysOut, 12, 0)) }
	opponents := opponentsBySex[h.sex]
	phases := []fields{}
	if h.product != "" {
		for _, phase := range campPhases {
			phases = append(phases, fields{"name": phase.name, "startDate": getDate(phase.startDaysOut), "endDate": getDate(phase.endDaysOut)})
		}
	}

	camp := fields{
		"opponent": opponents[(h.historyDays/30+h.daysToFight+index)%len(opponents)], "phases": phases,
		"startDate": getDate(campDays), "weighInDate": getDate(1), "fightDate": getDate(0),
		"targetKg": h.targetKg, "startKg": roundToTenth(h.getTrendKg(fightDaysAgo + campDays)),
	}
	if weightClassID, ok := weightClassByTargetKg[h.targetKg]; ok {
		camp["weightClassId"] = weightClassID
	}
	if index > 0 {
		camp["officialKg"], camp["result"] = h.getOfficialKg(), earlierResults[(index-1)%len(earlierResults)]
	} else if h.daysToFight <= maxSameDayWeighIn {
		camp["weighInDate"] = getDate(0)
	}
	h.addRecord(record.Camp, uuid.NewString(), camp)
}

// addWeighIns adds most mornings. The latest is exactly weightKg.
func (h *history) addWeighIns() {
	isLatest := true
	for daysAgo := range h.historyDays {
		measuredAt := h.getLocalTime(daysAgo, 6, 30+h.random.IntN(25))
		if measuredAt.After(h.now) || (!isLatest && h.random.IntN(6) == 0) {
			continue
		}
		kg := roundToTenth(h.getTrendKg(daysAgo) + h.random.NormFloat64()*scaleNoiseKg)
		if isLatest {
			kg, isLatest = h.weightKg, false
		}
		h.addRecord(record.WeighIn, uuid.NewString(), fields{"measuredAt": measuredAt, "localDate": formatDate(measuredAt), "kg": kg})
	}
}

// getTrendKg falls through each camp and rises again after its fight.
func (h *history) getTrendKg(daysAgo int) float64 {
	if h.targetKg == 0 {
		return h.weightKg + 0.5*math.Sin(float64(daysAgo)/11)
	}
	offSeasonKg := max(h.targetKg*offSeasonGainRatio, h.weightKg+0.05*float64(campDays-h.daysToFight))
	offSeasonKg += earlierGainKg * float64((daysAgo+h.daysToFight)/daysBetweenFights)
	daysOut := (daysAgo + h.daysToFight) % daysBetweenFights
	switch {
	case daysOut > campDays:
		return interpolateKg(h.getOfficialKg(), offSeasonKg, min(daysBetweenFights-daysOut, regainDays), regainDays)
	case daysOut == daysAgo+h.daysToFight:
		return interpolateKg(h.weightKg, offSeasonKg, daysAgo, campDays-h.daysToFight)
	default:
		return interpolateKg(h.getOfficialKg(), offSeasonKg, daysOut, campDays)
	}
}

func (h *history) getOfficialKg() float64 { return roundToTenth(h.targetKg - 0.3) }

func interpolateKg(fromKg, toKg float64, step, stepCount int) float64 {
	return fromKg + (toKg-fromKg)*float64(step)/float64(stepCount)
}

func roundToTenth(value float64) float64 { return math.Round(value*10) / 10 }
