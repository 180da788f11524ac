package seed

import (
	"math"
	"time"

	"github.com/google/uuid"

	"roundbook/server/internal/record"
)

const (
	loginNutritionDays = 21
	squadNutritionDays = 7
	batchPortionCount  = 5
)

type macros struct{ kcal, proteinG, carbG, fatG float64 }

// seededFood is a row of the app's food table with a quantity. Its macros are per 100 g.
type seededFood struct {
	id, name     string
	macros       macros
	servingLabel string
	servingG     float64
	servingCount float64
}

// plannedMeal is one of its options, at a local time.
type plannedMeal struct {
	hour, minute int
	options      []seededFood
}

var dailyMeals = []plannedMeal{
	{7, 15, []seededFood{
		{"fndds:56203066", "Porridge with milk", macros{116, 5.56, 16.23, 3.25}, "bowl", 240, 1.5},
		{"fndds:32129990", "Scrambled egg", macros{185, 11.58, 0.91, 15}, "egg", 55, 3},
		{"fndds:51180010", "Bagel", macros{264, 10.56, 52.38, 1.32}, "bagel", 105, 1},
	}},
	{7, 20, []seededFood{
		{"fndds:63107010", "Banana", macros{97, 0.74, 22.71, 0.28}, "banana", 126, 1},
		{"fndds:61210000", "Orange juice", macros{47, 0.77, 10.17, 0.34}, "glass", 248, 1},
	}},
	{10, 30, []seededFood{
		{"fndds:11434010", "Greek yogurt with fruit", macros{91, 9.11, 10.78, 1.33}, "pot", 150, 2},
		{"fndds:42101000", "Almonds", macros{626, 21.45, 20.03, 51.09}, "handful", 28.35, 1},
		{"fndds:42301010", "Peanut butter sandwich", macros{382, 13.88, 39.85, 20.21}, "sandwich", 92, 1},
	}},
	{16, 0, []seededFood{
		{"fndds:53720200", "Energy bar", macros{346, 14.71, 65.44, 5.88}, "bar", 68, 1},
		{"fndds:27540030", "Turkey sandwich", macros{187, 13.05, 24.56, 3.88}, "sandwich", 115, 1},
	}},
	{19, 40, []seededFood{
		{"fndds:95230000", "Whey protein powder", macros{352, 78.13, 6.25, 1.56}, "scoop", 26, 1},
		{"fndds:11511000", "Chocolate milk", macros{65, 3.44, 10.98, 0.83}, "glass", 248, 1},
	}},
	{20, 30, []seededFood{
		{"sr:15237", "Salmon, baked", macros{206, 22.1, 0, 12.35}, "fillet", 127.5, 1},
		{"fndds:24123301", "Chicken breast, grilled", macros{176, 29.62, 0, 5.45}, "breast", 120, 1},
		{"fndds:21102150", "Sirloin steak", macros{239, 27.14, 0, 13.98}, "steak", 160, 1},
	}},
	{20, 31, []seededFood{
		{"fndds:56205008", "White rice, cooked", macros{129, 2.67, 27.99, 0.28}, "cup", 158, 2.5},
		{"fndds:56130000", "Pasta, cooked", macros{157, 5.76, 30.68, 0.92}, "cup", 140, 2.5},
		{"fndds:71508001", "Jacket potato", macros{93, 2.49, 21.05, 0.13}, "potato", 285, 2},
	}},
}

// seededRecipes holds the macros of whole batches.
var seededRecipes = []struct {
	name   string
	macros macros
}{
	{"Chicken and rice", macros{2600, 215, 300, 55}},
	{"Turkey chilli", macros{2350, 200, 225, 70}},
	{"Beef and sweet potato", macros{2750, 190, 290, 85}},
}

func (h *history) addNutrition() {
	dayCount := squadNutritionDays
	if h.loginDescription != "" {
		dayCount = loginNutritionDays
	}
	dayCount = min(dayCount, h.historyDays)
	for daysAgo := range dayCount {
		h.addMeals(daysAgo)
		h.addWater(daysAgo)
	}
	for cookedDaysAgo := 1; cookedDaysAgo < dayCount; cookedDaysAgo += batchPortionCount {
		h.addBatch(cookedDaysAgo)
	}
}

func (h *history) addMeals(daysAgo int) {
	for _, meal := range dailyMeals {
		food := pickRandom(h.random, meal.options)
		quantityG := food.servingG * food.servingCount
		entry := buildFoodEntry(food.name, "manual", food.macros, quantityG/100)
		entry["foodId"], entry["quantityG"] = food.id, quantityG
		entry["servingLabel"], entry["servingCount"] = food.servingLabel, food.servingCount
		h.addConsumption(record.FoodEntry, h.getLocalTime(daysAgo, meal.hour, meal.minute), entry)
	}
}

func (h *history) addWater(daysAgo int) {
	for _, hour := range []int{7, 11, 15, 18, 20} {
		entry := fields{"ml": pickRandom(h.random, []int{250, 500, 500, 750, 750})}
		h.addConsumption(record.WaterEntry, h.getLocalTime(daysAgo, hour, h.random.IntN(45)), entry)
	}
}

// addBatch adds a batch and one portion of it at each following lunch.
func (h *history) addBatch(cookedDaysAgo int) {
	recipe := seededRecipes[cookedDaysAgo/batchPortionCount%len(seededRecipes)]
	batchID := uuid.NewString()
	h.addRecord(record.BatchRecipe, batchID, fields{
		"name": recipe.name, "cookedAt": h.getLocalTime(cookedDaysAgo, 11, 0), "portionCount": batchPortionCount,
		"totalKcal": recipe.macros.kcal, "proteinG": recipe.macros.proteinG, "carbG": recipe.macros.carbG,
		"fatG": recipe.macros.fatG, "ingredients": []fields{},
	})
	for index := range batchPortionCount {
		entry := buildFoodEntry(recipe.name, "batch", recipe.macros, 1.0/batchPortionCount)
		entry["portionOfId"] = batchID
		h.addConsumption(record.FoodEntry, h.getLocalTime(cookedDaysAgo-index, 13, 5), entry)
	}
}

// addConsumption skips an entry whose time has not come yet.
func (h *history) addConsumption(recordType string, consumedAt time.Time, entry fields) {
	if consumedAt.Before(h.now) {
		entry["consumedAt"], entry["localDate"] = consumedAt, formatDate(consumedAt)
		h.addRecord(recordType, uuid.NewString(), entry)
	}
}

func buildFoodEntry(name, source string, basis macros, factor float64) fields {
	scaleValue := func(value float64) float64 { return math.Round(value*factor*100) / 100 }
	return fields{
		"name": name, "source": source, "kcal": scaleValue(basis.kcal),
		"proteinG": scaleValue(basis.proteinG), "carbG": scaleValue(basis.carbG), "fatG": scaleValue(basis.fatG),
	}
}
