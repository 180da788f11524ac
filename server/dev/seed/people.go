package seed

import "roundbook/server/internal/domain"

// person describes a seeded account. Each area derives its history from these figures.
type person struct {
	email            string
	name             string
	loginDescription string // When set, the account is listed as a test login.
	role             string // The profile's starting view: fighter or coach.
	sex              string
	ageYears         int
	heightCm         float64
	weightKg         float64 // Today's weight.
	targetKg         float64 // 0 without a camp.
	daysToFight      int
	historyDays      int // Days of history before today.
	inactiveDays     int // Days since the last session.
	product          domain.Tier
	isExpired        bool
}

func (p person) getMaxHr() int { return 220 - p.ageYears }

var fighters = []person{
	{email: "sam@roundbook.test", name: "Sam Reyes", loginDescription: "Fighter, Undisputed, in camp", role: "fighter", sex: "male", ageYears: 25, heightCm: 177, weightKg: 68.9, targetKg: 66.678, daysToFight: 32, historyDays: 300, product: domain.TierUndisputed},
	{email: "mia@roundbook.test", name: "Mia Novak", loginDescription: "Fighter, Pro", role: "fighter", sex: "female", ageYears: 27, heightCm: 168, weightKg: 59.6, targetKg: 57, daysToFight: 46, historyDays: 150, inactiveDays: 1, product: domain.TierPro},
	{email: "kai@roundbook.test", name: "Kai Brennan", loginDescription: "Fighter, Free", role: "fighter", sex: "male", ageYears: 22, heightCm: 181, weightKg: 77.8, targetKg: 75, daysToFight: 21, historyDays: 90, inactiveDays: 3},
	{email: "ade@roundbook.test", name: "Ade Cole", loginDescription: "Fighter, Pro expired", role: "fighter", sex: "male", ageYears: 30, heightCm: 185, weightKg: 81.1, targetKg: 80, daysToFight: 18, historyDays: 120, product: domain.TierPro, isExpired: true},
	{email: "noor@roundbook.test", name: "Noor Haddad", loginDescription: "Fighter, empty account", role: "fighter", sex: "female", ageYears: 24, heightCm: 165},
}

func listPeople() []person {
	return append(append([]person{}, fighters...), gymPeople...)
}

// TestLogin is an account that the dev entry's account chooser offers.
type TestLogin struct {
	Email       string `json:"email"`
	Name        string `json:"name"`
	Description string `json:"description"`
}

// ListTestLogins returns the accounts to offer at sign-in.
func ListTestLogins() []TestLogin {
	var logins []TestLogin
	for _, person := range listPeople() {
		if person.loginDescription != "" {
			logins = append(logins, TestLogin{Email: person.email, Name: person.name, Description: person.loginDescription})
		}
	}
	return logins
}
