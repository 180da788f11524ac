package httpapi

import (
	"encoding/json"
	"errors"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"roundbook/server/api"
	"roundbook/server/internal/domain"
)

const (
	minInstantYear = 2000
	maxInstantYear = 2200
)

var loadContract = sync.OnceValues(api.LoadContract)

// readValidJSON is readJSON after a check of the path parameters and the body against the route's OpenAPI operation.
func readValidJSON(w http.ResponseWriter, r *http.Request, destination any) error {
	contract, err := loadContract()
	if err != nil {
		return err
	}
	method, path, _ := strings.Cut(r.Pattern, " ")
	pathItem := contract.Paths.Value(path)
	for _, parameter := range pathItem.Parameters {
		name := parameter.Value.Name
		if err := validateValue(name, parameter.Value.Schema.Value, r.PathValue(name)); err != nil {
			return err
		}
	}
	var body map[string]any
	if err := readJSON(w, r, &body); err != nil {
		return err
	}
	schema := pathItem.GetOperation(method).RequestBody.Value.Content.Get("application/json").Schema.Value
	if err := validateValue("body", schema, body); err != nil {
		return err
	}
	return decodeDeclaredFields(body, schema, destination)
}

// decodeDeclaredFields drops unknown fields, which encoding/json would match regardless of letter case.
func decodeDeclaredFields(body map[string]any, schema *openapi3.Schema, destination any) error {
	for name := range body {
		if schema.Properties[name] == nil {
			delete(body, name)
		}
	}
	encoded, err := json.Marshal(body)
	if err == nil {
		err = json.Unmarshal(encoded, destination)
	}
	if err != nil {
		return domain.NewInvalidRequestError("decode request body: %.200s", err)
	}
	return nil
}

func validateValue(name string, schema *openapi3.Schema, value any) error {
	err := schema.VisitJSON(value)
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		path := append([]string{name}, schemaErr.JSONPointer()...)
		return domain.NewInvalidRequestError("%s: %.200s", strings.Join(path, "."), schemaErr.Reason)
	}
	return err
}

func validateInstant(name string, instant time.Time) error {
	if year := instant.Year(); year < minInstantYear || year > maxInstantYear {
		return domain.NewInvalidRequestError("%s must have a year between %d and %d, got %d", name, minInstantYear, maxInstantYear, year)
	}
	return nil
}
