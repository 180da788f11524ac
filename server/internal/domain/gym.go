package domain

import "time"

// Lengths and lifetime of the codes that admit a user to a gym.
const (
	JoinCodeLength       = 6
	InvitationCodeLength = 10
	GymCodeLifetime      = 7 * 24 * time.Hour
)

// Limits per user. Join codes and invitation codes share one attempt limit.
var (
	FailedGymCodes      = RateLimit{Scope: "failed_gym_codes", MaxEvents: 10, Window: time.Hour}
	InvitationsPerOwner = RateLimit{Scope: "invitations_per_owner", MaxEvents: 20, Window: 24 * time.Hour}
)

// Gym failures.
var (
	ErrGymAccessDenied    = NewError(KindForbidden, "gym_access_denied", "user has no access to this gym resource")
	ErrJoinCodeUnknown    = NewError(KindNotFound, "join_code_unknown", "joinCode is unknown")
	ErrJoinCodeExpired    = NewError(KindNotFound, "join_code_expired", "joinCode is older than %s", GymCodeLifetime)
	ErrInvitationNotFound = NewError(KindNotFound, "invitation_not_found", "invitationCode is unknown, used or expired")
	ErrAlreadyMember      = NewError(KindConflict, "already_member", "user already has an active membership")
	ErrGymOwner           = NewError(KindConflict, "gym_owner", "user must first transfer or close their gym")
	ErrOwnerNotCoach      = NewError(KindUnprocessable, "owner_not_coach", "userId must be an active coach of the gym")
)

// Gym is a club. JoinCode and CodeExpiresAt are nil for a user who may not see them.
type Gym struct {
	ID            string     `json:"id" db:"id"`
	Name          string     `json:"name" db:"name"`
	TimeZone      string     `json:"timeZone" db:"time_zone"`
	JoinCode      *string    `json:"joinCode" db:"join_code"`
	CodeExpiresAt *time.Time `json:"codeExpiresAt" db:"code_expires_at"`
}

// Role is a member's function in one gym.
type Role string

// The roles. The owner is a coach.
const (
	RoleFighter    Role = "fighter"
	RoleCoach      Role = "coach"
	RoleSpecialist Role = "specialist"
)

// Member is a membership with the facts that access depends on. The zero value has no access.
type Member struct {
	ID            string           `json:"id" db:"id"`
	GymID         string           `json:"gymId" db:"gym_id"`
	UserID        string           `json:"userId" db:"user_id"`
	Name          string           `json:"name" db:"name"`
	Role          Role             `json:"role" db:"role"`
	Specialty     *string          `json:"specialty" db:"specialty"`
	Status        string           `json:"status" db:"status"`
	JoinedAt      time.Time        `json:"joinedAt" db:"joined_at"`
	SyncedAt      time.Time        `json:"-" db:"synced_at"`
	IsOwner       bool             `json:"isOwner" db:"is_owner"`
	IsMinor       bool             `json:"-" db:"is_minor"`
	SpecialistIDs JSONList[string] `json:"specialistIds" db:"specialist_ids"`
}

// IsActive reports whether the member is still in the gym.
func (m Member) IsActive() bool { return m.Status == "active" }

// HasRole reports whether the member is active in role.
func (m Member) HasRole(role Role) bool { return m.IsActive() && m.Role == role }

// FormerFighter is all that a gym keeps of a fighter beside its own notes.
type FormerFighter struct {
	ID   string `json:"id" db:"id"`
	Name string `json:"name" db:"name"`
}

// Invitation admits one coach or specialist. Only the hash of its code is stored.
type Invitation struct {
	ID        string    `json:"id" db:"id"`
	GymID     string    `json:"-" db:"gym_id"`
	Email     string    `json:"email" db:"email"`
	Role      Role      `json:"role" db:"role"`
	Specialty *string   `json:"specialty" db:"specialty"`
	CodeHash  []byte    `json:"-" db:"code_hash"`
	ExpiresAt time.Time `json:"expiresAt" db:"expires_at"`
}
