package httpapi

import (
	"maps"
	"slices"
)

func (a *API) buildRoutes() map[string]handlerFunc {
	return map[string]handlerFunc{
		"GET /healthz": a.checkLiveness,
		"GET /readyz":  a.checkReadiness,

		"POST /auth/link":      a.requestSignInLink,
		"GET /auth/open":       a.showSignInPage,
		"POST /auth/verify":    a.verifySignIn,
		"POST /auth/platform":  a.signInWithPlatform,
		"POST /auth/refresh":   a.requireSession(a.refreshAuthSession),
		"DELETE /auth/session": a.requireSession(a.revokeAuthSession),

		"GET /me":           a.requireSession(a.getAccount),
		"DELETE /me":        a.requireSession(a.deleteAccount),
		"PUT /subscription": a.requireSession(a.updateSubscription),

		"POST /sync/push": a.requireSession(a.pushRecords),
		"GET /sync/pull":  a.requireSession(a.pullRecords),

		"POST /scans":      a.requireSession(a.scanMeal),
		"GET /scans/usage": a.requireSession(a.getScanUsage),
	}
}

// ListRoutePatterns returns the ServeMux pattern of every route, sorted.
func ListRoutePatterns() []string {
	return slices.Sorted(maps.Keys(new(API).buildRoutes()))
}
