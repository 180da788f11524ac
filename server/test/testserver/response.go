package testserver

import (
	"encoding/json"
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"roundbook/server/api"
	"roundbook/server/internal/domain"
)

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// RequireStatus fails the test unless the status is expected.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %s", r.Body)
	return r
}

// RequireError fails the test unless the response has the expected status and errorCode.
func (r *Response) RequireError(expectedStatus int, expectedCode string) {
	r.t.Helper()
	require.Equal(r.t, expectedCode, DecodeBody[domain.Error](r.RequireStatus(expectedStatus)).Code)
}

// DecodeBody parses the JSON body of response.
func DecodeBody[T any](response *Response) T {
	response.t.Helper()
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value), "body: %s", response.Body)
	return value
}

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

func validateResponse(request *http.Request, response *Response) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		return fmt.Errorf("find %s %s in openapi.yaml: %w", request.Method, request.URL.Path, err)
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
