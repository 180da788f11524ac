// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"strings"

	"github.com/go-sql-driver/mysql"
)

const minJWTSecretBytes = 32

// Config holds the validated settings. server/README.md describes each variable.
type Config struct {
	DatabaseDSN     string
	HTTPAddr        string
	PublicURL       string
	JWTSecret       []byte
	SMTPAddr        string
	SMTPUsername    string
	SMTPPassword    string
	MailFrom        *mail.Address
	AppleClientIDs  []string
	GoogleClientIDs []string
	TrustedProxies  []netip.Prefix
}

// Load reads every setting through getenv. The error names each missing or invalid variable.
func Load(getenv func(string) string) (Config, error) {
	var errs []error
	readRequired := func(name string, validate func(string) error) string {
		value, err := readVariable(getenv, name, validate)
		errs = append(errs, err)
		return value
	}
	config := Config{
		DatabaseDSN:     readRequired("DATABASE_DSN", validateDSN),
		HTTPAddr:        readRequired("HTTP_ADDR", validateHostPort),
		PublicURL:       strings.TrimRight(readRequired("PUBLIC_URL", validateURL), "/"),
		JWTSecret:       []byte(readRequired("JWT_SECRET", validateSecret)),
		SMTPAddr:        readRequired("SMTP_ADDR", validateHostPort),
		SMTPUsername:    getenv("SMTP_USERNAME"),
		SMTPPassword:    getenv("SMTP_PASSWORD"),
		AppleClientIDs:  splitList(getenv("APPLE_CLIENT_IDS")),
		GoogleClientIDs: splitList(getenv("GOOGLE_CLIENT_IDS")),
	}
	readRequired("MAIL_FROM", func(value string) (err error) {
		config.MailFrom, err = mail.ParseAddress(value)
		return err
	})
	for _, cidr := range splitList(getenv("TRUSTED_PROXY_CIDRS")) {
		prefix, err := netip.ParsePrefix(cidr)
		if err != nil {
			errs = append(errs, fmt.Errorf("TRUSTED_PROXY_CIDRS is invalid: %w", err))
		}
		config.TrustedProxies = append(config.TrustedProxies, prefix)
	}
	return config, errors.Join(errs...)
}

// LoadDatabaseDSN reads DATABASE_DSN, the only setting that the maintenance commands need.
func LoadDatabaseDSN(getenv func(string) string) (string, error) {
	return readVariable(getenv, "DATABASE_DSN", validateDSN)
}

func readVariable(getenv func(string) string, name string, validate func(string) error) (string, error) {
	value := getenv(name)
	if value == "" {
		return "", fmt.Errorf("%s is required", name)
	}
	if err := validate(value); err != nil {
		return "", fmt.Errorf("%s is invalid: %w", name, err)
	}
	return value, nil
}

func splitList(value string) []string {
	return strings.Fields(strings.ReplaceAll(value, ",", " "))
}

func validateDSN(value string) error {
	parsed, err := mysql.ParseDSN(value)
	if err == nil && parsed.DBName == "" {
		return errors.New("database name is empty")
	}
	return err
}

func validateHostPort(value string) error {
	_, _, err := net.SplitHostPort(value)
	return err
}

func validateURL(value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("expected an absolute http or https URL, got %q", value)
	}
	return nil
}

func validateSecret(value string) error {
	if len(value) < minJWTSecretBytes {
		return fmt.Errorf("expected at least %d bytes, got %d", minJWTSecretBytes, len(value))
	}
	return nil
}
