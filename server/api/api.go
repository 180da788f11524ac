// Package api embeds the OpenAPI contract.
package api

import (
	"embed"
	"fmt"
	"net/url"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed *.yaml */*.yaml
var files embed.FS

// LoadContract parses openapi.yaml and the files that it references.
func LoadContract() (*openapi3.T, error) {
	loader := openapi3.NewLoader()
	loader.IsExternalRefsAllowed = true
	loader.ReadFromURIFunc = func(_ *openapi3.Loader, location *url.URL) ([]byte, error) {
		return files.ReadFile(location.Path)
	}
	contract, err := loader.LoadFromFile("openapi.yaml")
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	return contract, nil
}
