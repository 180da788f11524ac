package httpapi

import (
	"maps"
	"slices"

	"roundbook/server/internal/domain"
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

		"POST /sync/push": a.requireSession(a.notifyStaffAfter(a.pushRecords)),
		"GET /sync/pull":  a.requireSession(a.pullRecords),

		"POST /scans":      a.requireSession(a.scanMeal),
		"GET /scans/usage": a.requireSession(a.getScanUsage),

		"GET /me/gym":              a.requireSession(a.getGymOverview),
		"GET /me/events":           a.requireSession(a.streamEvents),
		"PUT /me/message-emails":   a.requireSession(a.updateMessageEmails),
		"POST /gyms":               a.requireSession(a.createGym),
		"POST /gyms/join":          a.requireSession(a.joinGym),
		"POST /invitations/accept": a.requireSession(a.acceptInvitation),
		"GET /invitations/open":    a.showInvitationPage,

		"PATCH /gyms/{gymId}":                             a.requirePermission(domain.IsOwner, a.renameGym),
		"DELETE /gyms/{gymId}":                            a.requirePermission(domain.IsOwner, a.closeGym),
		"PUT /gyms/{gymId}/owner":                         a.requirePermission(domain.IsOwner, a.transferGym),
		"POST /gyms/{gymId}/invitations":                  a.requirePermission(domain.IsOwner, a.inviteStaff),
		"DELETE /gyms/{gymId}/invitations/{invitationId}": a.requirePermission(domain.IsOwner, a.revokeInvitation),
		"POST /gyms/{gymId}/join-code":                    a.requirePermission(domain.IsCoach, a.regenerateJoinCode),
		"DELETE /gyms/{gymId}/members/{userId}":           a.requirePermission(domain.CanRemoveMember, a.removeMember),
		"PUT /gyms/{gymId}/specialists/{userId}/fighters": a.requirePermission(domain.CanAssignFighters, a.assignFighters),
		"PUT /gyms/{gymId}/bookings/{bookingId}":          a.requirePermission(domain.IsCoach, a.saveBooking),

		"GET /gyms/{gymId}/squad":                               a.requirePermission(domain.IsStaff, a.listSquad),
		"GET /gyms/{gymId}/fighters/{fighterId}":                a.requirePermission(domain.CanReadFighter, a.getFighter),
		"GET /gyms/{gymId}/fighters/{fighterId}/sessions":       a.requirePermission(domain.CanReadFighter, a.listFighterSessions),
		"GET /gyms/{gymId}/fighters/{fighterId}/notes":          a.requirePermission(domain.CanReadNotes, a.listNotes),
		"PUT /gyms/{gymId}/fighters/{fighterId}/notes/{noteId}": a.requirePermission(domain.CanReadFighter, a.saveNote),

		"GET /gyms/{gymId}/threads/{threadId}/messages":             a.requirePermission(domain.CanReadThread, a.listMessages),
		"PUT /gyms/{gymId}/threads/{threadId}/messages/{messageId}": a.requirePermission(domain.CanWriteThread, a.sendMessage),
		"PUT /gyms/{gymId}/threads/{threadId}/read":                 a.requirePermission(domain.CanReadThread, a.markThreadRead),
	}
}

// ListRoutePatterns returns the ServeMux pattern of every route, sorted.
func ListRoutePatterns() []string {
	return slices.Sorted(maps.Keys(new(API).buildRoutes()))
}
