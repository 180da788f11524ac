package seed

import (
	"context"
	"errors"
	"os"
	"time"

	"roundbook/server/internal/auth"
	"roundbook/server/internal/domain"
	"roundbook/server/internal/store"
)

const ownerLogin = "frank"

var gymPeople = []person{
	{email: "frank@roundbook.test", name: "Frank Doyle", loginDescription: "Coach, owns the gym", role: "coach", sex: "male", ageYears: 54, heightCm: 175, weightKg: 82},
	{email: "tess@roundbook.test", name: "Tess Okoro", loginDescription: "Assistant coach, also trains", role: "coach", sex: "female", ageYears: 34, heightCm: 170, weightKg: 64, historyDays: 21},
	{email: "priya@roundbook.test", name: "Priya Nair", loginDescription: "Nutrition specialist", role: "coach", sex: "female", ageYears: 38, heightCm: 163, weightKg: 58},
	{email: "owen@roundbook.test", name: "Owen Price", loginDescription: "Strength specialist", role: "coach", sex: "male", ageYears: 41, heightCm: 183, weightKg: 90},
	{email: "ray@roundbook.test", name: "Ray Collins", loginDescription: "Coach, no gym yet", role: "coach", sex: "male", ageYears: 47, heightCm: 178, weightKg: 85},
	{email: "jo@roundbook.test", name: "Jo Marsh", loginDescription: "Fighter, unsafe cut", role: "fighter", sex: "female", ageYears: 26, heightCm: 174, weightKg: 70, targetKg: 66, daysToFight: 10, historyDays: 70, inactiveDays: 1},
	{email: "ellie@roundbook.test", name: "Ellie Shaw", loginDescription: "Fighter, under 18", role: "fighter", sex: "female", ageYears: 16, heightCm: 164, weightKg: 54.2, historyDays: 45, inactiveDays: 2},
	{email: "tom@roundbook.test", name: "Tom Walsh", role: "fighter", sex: "male", ageYears: 23, heightCm: 172, weightKg: 59.8, targetKg: 60, daysToFight: 4, historyDays: 60},
	{email: "leon@roundbook.test", name: "Leon Baptiste", role: "fighter", sex: "male", ageYears: 31, heightCm: 190, weightKg: 93.4, historyDays: 60, inactiveDays: 12},
}

var squadLogins = []string{"sam", "mia", "kai", "ade", "jo", "ellie", "tom", "leon"}

var gymStaff = []struct {
	login         string
	role          domain.Role
	specialty     *string
	fighterLogins []string
}{
	{"tess", domain.RoleCoach, nil, nil},
	{"priya", domain.RoleSpecialist, new("nutrition"), []string{"sam", "jo", "kai"}},
	{"owen", domain.RoleSpecialist, new("strength"), []string{"mia", "ellie"}},
}

// gymSeeder refers to people by login, the local part of their e-mail address.
type gymSeeder struct {
	store         *store.Store
	userIDByEmail map[string]string
	now           time.Time
	storeTime     time.Time // The store's clock, which a step can set back.
	gym           domain.Gym
}

func seedGym(ctx context.Context, dsn string, userIDByEmail map[string]string, now time.Time) (err error) {
	seeder := &gymSeeder{userIDByEmail: userIDByEmail, now: now, storeTime: now}
	if seeder.store, err = store.Open(ctx, dsn, func() time.Time { return seeder.storeTime }); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, seeder.store.Close()) }()
	if seeder.gym, err = seeder.store.CreateGym(ctx, seeder.getUserID(ownerLogin), "Canal Street Boxing Club", getGymTimeZone()); err != nil {
		return err
	}
	for _, runStep := range []func(context.Context) error{
		seeder.addFighters, seeder.addStaff, seeder.addBookings, seeder.addNotes, seeder.addMessages, seeder.discardDueEmails,
	} {
		seeder.storeTime = now
		if err := runStep(ctx); err != nil {
			return err
		}
	}
	return nil
}

// getGymTimeZone reads TZ, because Go does not expose the IANA name of the local time zone.
func getGymTimeZone() string {
	if location, err := domain.ParseTimeZone(os.Getenv("TZ")); err == nil {
		return location.String()
	}
	return "Europe/London"
}

func (s *gymSeeder) getUserID(login string) string { return s.userIDByEmail[login+"@roundbook.test"] }

func (s *gymSeeder) listUserIDs(logins []string) []string {
	userIDs := make([]string, len(logins))
	for index, login := range logins {
		userIDs[index] = s.getUserID(login)
	}
	return userIDs
}

func (s *gymSeeder) addFighters(ctx context.Context) error {
	for index, userID := range s.listUserIDs(squadLogins) {
		s.storeTime = s.now.AddDate(0, 0, -200+index*19)
		if err := s.store.JoinGym(ctx, userID, *s.gym.JoinCode); err != nil {
			return err
		}
		s.storeTime = s.now.Add(-time.Duration(4+index*17) * time.Minute)
		if err := s.store.RecordUpload(ctx, userID); err != nil {
			return err
		}
	}
	return nil
}

func (s *gymSeeder) addStaff(ctx context.Context) error {
	for _, staff := range gymStaff {
		userID := s.getUserID(staff.login)
		invitation := domain.Invitation{GymID: s.gym.ID, Role: staff.role, Specialty: staff.specialty, CodeHash: auth.HashSecret(userID)}
		if err := s.store.CreateInvitation(ctx, invitation); err != nil {
			return err
		}
		if err := s.store.AcceptInvitation(ctx, userID, invitation.CodeHash); err != nil {
			return err
		}
		if err := s.store.AssignFighters(ctx, s.gym.ID, userID, s.listUserIDs(staff.fighterLogins)); err != nil {
			return err
		}
	}
	return nil
}

// discardDueEmails keeps the notices about seeded bookings and messages out of the dev inbox.
func (s *gymSeeder) discardDueEmails(ctx context.Context) error {
	for {
		isFound, err := s.store.ProcessDueEmail(ctx, func(email domain.ScheduledEmail) (domain.ScheduledEmail, bool) { return email, false })
		if err != nil || !isFound {
			return err
		}
	}
}
