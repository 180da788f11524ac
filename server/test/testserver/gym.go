package testserver

import (
	"maps"
	"net/http"
	"regexp"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundbook/server/internal/domain"
	"roundbook/server/internal/record"
)

var invitationCodePattern = regexp.MustCompile(`invitationCode=(\w+)`)

// Gym builds a gym through the API. Path is the prefix of its routes.
type Gym struct {
	ID       string
	JoinCode string
	Path     string
	Owner    *Client
	Server   *Server
}

// GymOverview is the response of GET /me/gym.
type GymOverview struct {
	Threads []domain.ThreadSummary
	Current *struct {
		Gym            domain.Gym
		Membership     domain.Member
		Members        []domain.Member
		FormerFighters []domain.FormerFighter
		Invitations    []domain.Invitation
		Bookings       []domain.Booking
	}
}

// CreateGym signs up a user who creates a gym in London.
func (s *Server) CreateGym() *Gym {
	owner := s.CreateUser()
	gym := DecodeBody[*Gym](owner.Send("POST", "/gyms", Object{"name": "Canal Street", "timeZone": "Europe/London"}).RequireStatus(http.StatusCreated))
	gym.Path, gym.Owner, gym.Server = "/gyms/"+gym.ID, owner, s
	return gym
}

// AddFighter signs up a user who joins with the code.
func (g *Gym) AddFighter() *Client {
	fighter := g.Server.CreateUser()
	fighter.JoinGym(g.JoinCode).RequireStatus(http.StatusOK)
	return fighter
}

// AddCoach signs up a user who accepts an invitation as an assistant coach.
func (g *Gym) AddCoach() *Client {
	coach := g.Server.CreateUser()
	coach.AcceptInvitation(g.InviteStaff(coach.Email, "coach", nil)).RequireStatus(http.StatusOK)
	return coach
}

// AddSpecialist signs up a user who accepts an invitation, and assigns fighters to them.
func (g *Gym) AddSpecialist(specialty string, fighters ...*Client) *Client {
	specialist := g.Server.CreateUser()
	specialist.AcceptInvitation(g.InviteStaff(specialist.Email, "specialist", specialty)).RequireStatus(http.StatusOK)
	g.AssignFighters(specialist, fighters...)
	return specialist
}

// InviteStaff returns the code in the invitation e-mail. specialty is a string or nil.
func (g *Gym) InviteStaff(email, role string, specialty any) string {
	g.Owner.Send("POST", g.Path+"/invitations", Object{"email": email, "role": role, "specialty": specialty}).RequireStatus(http.StatusAccepted)
	return invitationCodePattern.FindStringSubmatch(g.Server.Mail.ListMessages(email)[0].Parts["text/plain"])[1]
}

// AssignFighters replaces the specialist's fighters.
func (g *Gym) AssignFighters(specialist *Client, fighters ...*Client) {
	g.Owner.Send("PUT", g.Path+"/specialists/"+specialist.UserID+"/fighters", Object{"fighterIds": listUserIDs(fighters)}).RequireStatus(http.StatusNoContent)
}

// RemoveMember makes member leave.
func (g *Gym) RemoveMember(member *Client) {
	member.Send("DELETE", g.Path+"/members/"+member.UserID, nil).RequireStatus(http.StatusNoContent)
}

// SaveBooking stores NewBooking(fields) for fighters, always under the same id.
func (g *Gym) SaveBooking(fields Object, fighters ...*Client) domain.Booking {
	body := NewBooking(fields)
	body["fighterIds"] = listUserIDs(fighters)
	return DecodeBody[domain.Booking](g.Owner.Send("PUT", g.Path+"/bookings/booking-1", body).RequireStatus(http.StatusOK))
}

// SaveNote sends NewNote(fields) about fighter, always under the same id.
func (g *Gym) SaveNote(author, fighter *Client, fields Object) *Response {
	return author.Send("PUT", g.Path+"/fighters/"+fighter.UserID+"/notes/note-1", NewNote(fields))
}

// NewBooking returns sparring at 18:30 on the clock's first day with a 60-minute reminder, overridden by fields.
func NewBooking(fields Object) Object {
	booking := Object{
		"type": "sparring", "startAt": "2027-01-12T18:30:00Z", "durationMin": 60, "venue": nil, "roundSetup": nil, "fighterIds": []string{},
		"reminderMin": []int{60}, "weekCount": 1, "skippedWeeks": []int{}, "status": "scheduled", "updatedAt": 1,
	}
	maps.Copy(booking, fields)
	return booking
}

// NewNote returns the body of a note, overridden by fields.
func NewNote(fields Object) Object {
	note := Object{"text": "Drops the right hand.", "writtenAt": "2027-01-12T08:00:00Z", "updatedAt": 1, "deleted": false}
	maps.Copy(note, fields)
	return note
}

// JoinGym sends joinCode.
func (c *Client) JoinGym(joinCode string) *Response {
	return c.Send("POST", "/gyms/join", Object{"joinCode": joinCode})
}

// AcceptInvitation sends invitationCode.
func (c *Client) AcceptInvitation(invitationCode string) *Response {
	return c.Send("POST", "/invitations/accept", Object{"invitationCode": invitationCode})
}

// GetGymOverview returns the response of GET /me/gym.
func (c *Client) GetGymOverview() GymOverview {
	return DecodeBody[GymOverview](c.Send("GET", "/me/gym", nil).RequireStatus(http.StatusOK))
}

// GetThreadPath returns the route prefix of a thread in the overview. A fighter's first is with the coaches.
func (c *Client) GetThreadPath(index int) string {
	thread := c.GetGymOverview().Threads[index]
	return "/gyms/" + thread.GymID + "/threads/" + thread.ID
}

// SendMessage appends text to a thread.
func (c *Client) SendMessage(threadPath, text string) {
	c.Send("PUT", threadPath+"/messages/"+uuid.NewString(), Object{"text": text}).RequireStatus(http.StatusOK)
}

// MarkThreadRead reads a thread up to seq.
func (c *Client) MarkThreadRead(threadPath string, seq int) {
	c.Send("PUT", threadPath+"/read", Object{"seq": seq}).RequireStatus(http.StatusNoContent)
}

// CreateRecord pushes a new record, and fails the test unless it is applied.
func (c *Client) CreateRecord(recordType, id string, data Object) {
	result := c.PushRecords(record.Change{Type: recordType, ID: id, UpdatedAt: 1, Data: data})[0]
	require.Equal(c.server.t, record.StatusApplied, result.Status, result.Message)
}

func listUserIDs(clients []*Client) []string {
	userIDs := make([]string, len(clients))
	for index, client := range clients {
		userIDs[index] = client.UserID
	}
	return userIDs
}
