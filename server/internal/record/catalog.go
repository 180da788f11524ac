// Package record defines the synced record types and the last-write-wins rule.
package record

import (
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"roundbook/server/api"
)

// The names of the record types.
const (
	Profile         = "profile"
	Session         = "session"
	HeartRateSeries = "heart_rate_series"
	Template        = "template"
	Route           = "route"
	IntervalPlan    = "interval_plan"
	FoodEntry       = "food_entry"
	CustomFood      = "custom_food"
	BatchRecipe     = "batch_recipe"
	WaterEntry      = "water_entry"
	NutritionTarget = "nutrition_target"
	WeighIn         = "weigh_in"
	Camp            = "camp"
	Readiness       = "readiness"
	PersonalBooking = "personal_booking"
)

// SessionDependents are the types whose record has the id of a session and is deleted with it.
var SessionDependents = []string{HeartRateSeries, Route}

var definitions = []struct{ name, table, schemaName string }{
	{Profile, "profiles", "ProfileData"},
	{Session, "sessions", "SessionData"},
	{HeartRateSeries, "heart_rate_series", "HeartRateSeriesData"},
	{Template, "templates", "TemplateData"},
	{Route, "routes", "RouteData"},
	{IntervalPlan, "interval_plans", "IntervalPlanData"},
	{FoodEntry, "food_entries", "FoodEntryData"},
	{CustomFood, "custom_foods", "CustomFoodData"},
	{BatchRecipe, "batch_recipes", "BatchRecipeData"},
	{WaterEntry, "water_entries", "WaterEntryData"},
	{NutritionTarget, "nutrition_targets", "NutritionTargetData"},
	{WeighIn, "weigh_ins", "WeighInData"},
	{Camp, "camps", "CampData"},
	{Readiness, "readiness_days", "ReadinessData"},
	{PersonalBooking, "personal_bookings", "PersonalBookingData"},
}

// Encoding says how a field's JSON value maps to its column.
type Encoding int

// The encodings.
const (
	EncodingScalar  Encoding = iota // string or number
	EncodingBoolean                 // BOOLEAN
	EncodingInstant                 // DATETIME(3) in UTC
	EncodingDate                    // DATE
	EncodingJSON                    // array or object, as JSON text
)

// Field is one property of a record. Column is Name in snake case.
type Field struct {
	Name     string
	Column   string
	Encoding Encoding
}

// Type is a record type. Its OpenAPI schema is both its validator and its field list.
type Type struct {
	Name   string
	Table  string
	Fields []Field
	schema *openapi3.Schema
}

// Catalog holds the record types by name.
type Catalog map[string]*Type

// LoadCatalog builds the record types from the embedded OpenAPI contract.
func LoadCatalog() (Catalog, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	catalog := Catalog{}
	for _, definition := range definitions {
		schema, ok := contract.Components.Schemas[definition.schemaName]
		if !ok {
			return nil, fmt.Errorf("openapi.yaml has no schema %s", definition.schemaName)
		}
		catalog[definition.name] = &Type{
			Name:   definition.name,
			Table:  definition.table,
			Fields: listFields(schema.Value),
			schema: schema.Value,
		}
	}
	return catalog, nil
}

var uppercasePattern = regexp.MustCompile(`[A-Z]`)

func listFields(schema *openapi3.Schema) []Field {
	var fields []Field
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		fields = append(fields, Field{
			Name:     name,
			Column:   strings.ToLower(uppercasePattern.ReplaceAllString(name, "_$0")),
			Encoding: selectEncoding(schema.Properties[name].Value),
		})
	}
	return fields
}

func selectEncoding(schema *openapi3.Schema) Encoding {
	switch {
	case schema.Format == "date-time":
		return EncodingInstant
	case schema.Format == "date":
		return EncodingDate
	case schema.Type.Is(openapi3.TypeBoolean):
		return EncodingBoolean
	case schema.Type.Is(openapi3.TypeArray), schema.Type.Is(openapi3.TypeObject):
		return EncodingJSON
	default:
		return EncodingScalar
	}
}
