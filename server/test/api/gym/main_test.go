package gym_test

import (
	"testing"

	"roundbook/server/test/testserver"
)

type object = testserver.Object

func TestMain(m *testing.M) { testserver.RunTests(m) }
