package contract_test

import (
	"testing"

	"roundbook/server/test/testserver"
)

func TestMain(m *testing.M) { testserver.RunTests(m) }
