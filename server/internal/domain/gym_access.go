package domain

import "slices"

// GymAccess holds what a Permission decides on. Both members belong to the same gym.
type GymAccess struct {
	Caller Member
	// Subject is the member whom the request is about. For a thread, it is the thread's fighter.
	Subject Member
	Thread  Thread
}

// Permission is one access rule. This file holds all of them.
type Permission func(GymAccess) bool

// IsOwner allows the gym's owner.
func IsOwner(access GymAccess) bool { return access.Caller.IsOwner }

// IsCoach allows the owner and the assistant coaches.
func IsCoach(access GymAccess) bool { return access.Caller.HasRole(RoleCoach) }

// IsStaff allows coaches and specialists.
func IsStaff(access GymAccess) bool { return IsCoach(access) || access.Caller.HasRole(RoleSpecialist) }

// CanSeeMember allows members to list the coaches and the people whom they work with.
func CanSeeMember(access GymAccess) bool {
	return access.Caller.IsActive() && access.Subject.IsActive() &&
		(isSelf(access) || IsCoach(access) || access.Subject.Role == RoleCoach ||
			isAssigned(access.Caller, access.Subject) || isAssigned(access.Subject, access.Caller))
}

// CanRemoveMember allows leaving, a coach to remove a fighter, and the owner to remove staff.
func CanRemoveMember(access GymAccess) bool {
	return isSelf(access) || (IsOwner(access) && access.Subject.UserID != "") ||
		(IsCoach(access) && access.Subject.Role == RoleFighter)
}

// CanAssignFighters allows a coach to choose the fighters of a specialist.
func CanAssignFighters(access GymAccess) bool {
	return IsCoach(access) && access.Subject.HasRole(RoleSpecialist)
}

// CanReadFighter allows coaches and assigned specialists, while the fighter is a member.
func CanReadFighter(access GymAccess) bool {
	return access.Subject.HasRole(RoleFighter) && (IsCoach(access) || isAssigned(access.Caller, access.Subject))
}

// CanReadNutrition narrows CanReadFighter to coaches and nutrition specialists.
func CanReadNutrition(access GymAccess) bool {
	specialty := access.Caller.Specialty
	return CanReadFighter(access) && (IsCoach(access) || (specialty != nil && *specialty == "nutrition"))
}

// CanReadNotes extends CanReadFighter to coaches after the fighter has left.
func CanReadNotes(access GymAccess) bool {
	return CanReadFighter(access) || (IsCoach(access) && access.Subject.Role == RoleFighter)
}

// CanReadBooking allows coaches and the booking's fighters.
func CanReadBooking(caller Member, booking Booking) bool {
	return caller.HasRole(RoleCoach) || (caller.HasRole(RoleFighter) && slices.Contains(booking.FighterIDs, caller.UserID))
}

// CanWriteThread allows the fighter, and either the coaches or the thread's assigned specialist.
func CanWriteThread(access GymAccess) bool {
	if !access.Subject.HasRole(RoleFighter) {
		return false
	}
	specialistID := access.Thread.SpecialistID
	if specialistID == nil {
		return isSelf(access) || IsCoach(access)
	}
	return slices.Contains(access.Subject.SpecialistIDs, *specialistID) && (isSelf(access) || access.Caller.UserID == *specialistID)
}

// CanReadThread extends CanWriteThread to the fighter after leaving, and to the coaches of a minor.
func CanReadThread(access GymAccess) bool {
	return CanWriteThread(access) || isSelf(access) ||
		(IsCoach(access) && access.Subject.HasRole(RoleFighter) && access.Subject.IsMinor)
}

// ListPermittedMembers returns the members who would have permission in place of access.Caller.
func ListPermittedMembers(permission Permission, access GymAccess, members []Member) []Member {
	var permitted []Member
	for _, member := range members {
		access.Caller = member
		if permission(access) {
			permitted = append(permitted, member)
		}
	}
	return permitted
}

// ListPermittedSubjects returns the members about whom caller has permission.
func ListPermittedSubjects(permission Permission, caller Member, members []Member) []Member {
	subjects := []Member{}
	for _, member := range members {
		if permission(GymAccess{Caller: caller, Subject: member}) {
			subjects = append(subjects, member)
		}
	}
	return subjects
}

func isSelf(access GymAccess) bool {
	return access.Subject.UserID != "" && access.Subject.UserID == access.Caller.UserID
}

func isAssigned(specialist, fighter Member) bool {
	return specialist.HasRole(RoleSpecialist) && slices.Contains(fighter.SpecialistIDs, specialist.UserID)
}
