package httpapi

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// ipv6SubscriberBits is the prefix length that one IPv6 subscriber controls.
const ipv6SubscriberBits = 64

// getClientAddress returns the rate-limit subject of the nearest hop that is not a trusted proxy.
func (a *API) getClientAddress(r *http.Request) string {
	peer, err := netip.ParseAddrPort(r.RemoteAddr)
	if err != nil {
		return r.RemoteAddr
	}
	address := peer.Addr().Unmap()
	hops := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, hop := range slices.Backward(hops) {
		isTrusted := slices.ContainsFunc(a.TrustedProxies, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
		forwarded, err := netip.ParseAddr(strings.TrimSpace(hop))
		if !isTrusted || err != nil {
			break
		}
		address = forwarded.Unmap()
	}
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return address.String()
}
