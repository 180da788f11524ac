// Package auth creates and verifies credentials.
package auth

import (
	"crypto/rand"
	"crypto/sha256"
	"strings"
)

// ambiguousCharacters are the letters of rand.Text's base32 alphabet that people misread.
const ambiguousCharacters = "OIL"

// GenerateToken returns a URL-safe secret of at least 128 bits.
func GenerateToken() string { return rand.Text() }

// GenerateCode returns length random characters for people to type, without 0, O, 1, I or L.
func GenerateCode(length int) string {
	var code []rune
	for len(code) < length {
		for _, character := range rand.Text() {
			if !strings.ContainsRune(ambiguousCharacters, character) {
				code = append(code, character)
			}
		}
	}
	return string(code[:length])
}

// NormalizeCode uppercases a typed code and removes white space and hyphens.
func NormalizeCode(input string) string {
	return strings.ToUpper(strings.Join(strings.Fields(strings.ReplaceAll(input, "-", " ")), ""))
}

// HashSecret returns the SHA-256 hash under which a token or code is stored.
func HashSecret(secret string) []byte {
	hash := sha256.Sum256([]byte(secret))
	return hash[:]
}
