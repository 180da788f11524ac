package httpapi

import (
	"net/http/httptest"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestGetClientAddress(t *testing.T) {
	api := API{TrustedProxies: []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}}
	cases := []struct{ name, remoteAddr, forwardedFor, expected string }{
		{"ignores the header of an untrusted peer", "192.0.2.1:1", "192.0.2.9", "192.0.2.1"},
		{"takes the hop that a trusted proxy added", "127.0.0.1:1", "192.0.2.9, 192.0.2.2", "192.0.2.2"},
		{"groups IPv6 addresses by /64", "[2001:db8::1:2]:1", "", "2001:db8::/64"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			request := httptest.NewRequest("POST", "/auth/link", nil)
			request.RemoteAddr = testCase.remoteAddr
			request.Header.Set("X-Forwarded-For", testCase.forwardedFor)

			require.Equal(t, testCase.expected, api.getClientAddress(request))
		})
	}
}
