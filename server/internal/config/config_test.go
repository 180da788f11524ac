package config_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/require"

	"roundbook/server/internal/config"
)

var requiredVariables = map[string]string{
	"DATABASE_DSN": "user@tcp(127.0.0.1:3306)/roundbook",
	"HTTP_ADDR":    ":8080",
	"PUBLIC_URL":   "https://api.example.com/",
	"JWT_SECRET":   "0123456789abcdef0123456789abcdef",
	"SMTP_ADDR":    "smtp.example.com:587",
	"MAIL_FROM":    "Roundbook <hello@example.com>",
}

func loadWithVariable(name, value string) (config.Config, error) {
	variables := maps.Clone(requiredVariables)
	variables[name] = value
	return config.Load(func(name string) string { return variables[name] })
}

func TestLoadSplitsClientIDs(t *testing.T) {
	settings, err := loadWithVariable("GOOGLE_CLIENT_IDS", "web, ios")

	require.NoError(t, err)
	require.Equal(t, []string{"web", "ios"}, settings.GoogleClientIDs)
}

func TestLoadNamesMissingVariable(t *testing.T) {
	for name := range requiredVariables {
		_, err := loadWithVariable(name, "")

		require.EqualError(t, err, name+" is required")
	}
}

func TestLoadNamesInvalidVariable(t *testing.T) {
	invalidValues := map[string]string{
		"DATABASE_DSN":        "user@tcp(127.0.0.1:3306)/",
		"HTTP_ADDR":           "8080",
		"PUBLIC_URL":          "api.example.com",
		"JWT_SECRET":          "0123456789abcdef0123456789abcde",
		"SMTP_ADDR":           "smtp.example.com",
		"MAIL_FROM":           "Roundbook",
		"TRUSTED_PROXY_CIDRS": "127.0.0.1",
	}
	for name, value := range invalidValues {
		_, err := loadWithVariable(name, value)

		require.ErrorContains(t, err, name+" is invalid")
	}
}
