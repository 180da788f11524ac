// Package oidcissuer signs identity tokens in place of Apple and Google.
package oidcissuer

import (
	"crypto"
	"crypto/rand"
	"crypto/rsa"
	"fmt"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/golang-jwt/jwt/v5"

	"roundbook/server/internal/auth"
)

const (
	issuerURL = "https://issuer.roundbook.test"
	clientID  = "roundbook-dev"
	keyBits   = 2048
)

// Issuer holds a signing key that lasts as long as the process.
type Issuer struct {
	key *rsa.PrivateKey
}

// New generates the signing key.
func New() (*Issuer, error) {
	key, err := rsa.GenerateKey(rand.Reader, keyBits)
	if err != nil {
		return nil, fmt.Errorf("generate RSA key: %w", err)
	}
	return &Issuer{key: key}, nil
}

// ListProviders returns Apple and Google providers that trust this issuer.
func (i *Issuer) ListProviders() []auth.IdentityProvider {
	keys := &oidc.StaticKeySet{PublicKeys: []crypto.PublicKey{&i.key.PublicKey}}
	return []auth.IdentityProvider{
		{Name: auth.ProviderApple, Issuer: issuerURL, ClientIDs: []string{clientID}, Keys: keys},
		{Name: auth.ProviderGoogle, Issuer: issuerURL, ClientIDs: []string{clientID}, Keys: keys},
	}
}

// NewClaims returns the claims of a valid identity token.
func NewClaims(email, nonce string, now time.Time) jwt.MapClaims {
	return jwt.MapClaims{
		"iss": issuerURL, "aud": clientID, "sub": "subject-" + email, "nonce": nonce,
		"email": email, "email_verified": true,
		"iat": now.Unix(), "exp": now.Add(10 * time.Minute).Unix(),
	}
}

// SignToken returns an identity token with claims.
func (i *Issuer) SignToken(claims jwt.MapClaims) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodRS256, claims).SignedString(i.key)
}
