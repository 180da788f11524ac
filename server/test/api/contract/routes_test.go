package contract_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"roundbook/server/api"
	"roundbook/server/internal/httpapi"
	"roundbook/server/test/testserver"
)

func TestRoutesEqualContractOperations(t *testing.T) {
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var expected []string
	for path, item := range contract.Paths.Map() {
		for method := range item.Operations() {
			expected = append(expected, method+" "+path)
		}
	}

	require.ElementsMatch(t, expected, httpapi.ListRoutePatterns())
}

func TestContractIsValidOpenAPI(t *testing.T) {
	contract, err := api.LoadContract()
	require.NoError(t, err)

	require.NoError(t, contract.Validate(t.Context()))
}

func TestReadinessCheckFailsWithoutDatabase(t *testing.T) {
	server := testserver.Start(t)
	require.NoError(t, server.API.Store.Close())

	server.NewAnonymousClient().Send("GET", "/readyz", nil).RequireError(http.StatusServiceUnavailable, "database_unavailable")
}
