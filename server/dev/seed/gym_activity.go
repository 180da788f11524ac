package seed

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"roundbook/server/internal/domain"
)

// dayOffset is relative to today, so that today always has sparring.
var gymBookings = []struct {
	sessionType, venue      string
	dayOffset, hour, minute int
	roundCount              int
	weekCount               *int
	fighterLogins           []string
}{
	{"sparring", "Main ring", -70, 18, 30, 6, nil, []string{"sam", "kai", "ade", "jo", "mia"}},
	{"roadwork", "Canal towpath", -69, 6, 30, 0, nil, squadLogins},
	{"pads", "Back room", -68, 17, 30, 8, nil, []string{"sam", "mia", "tom", "ellie"}},
	{"strength", "Weights room", -66, 12, 0, 0, nil, []string{"mia", "ellie", "leon", "ade"}},
	{"pads", "Main ring", 0, 20, 30, 4, new(1), []string{"tom"}},
	{"sparring", "Away at Lock Lane ABC", 5, 19, 0, 8, new(1), []string{"sam", "ade"}},
}

var gymNotes = []struct {
	fighterLogin, authorLogin string
	daysAgo                   int
	text                      string
}{
	{"jo", "frank", 0, "Four kilos with ten days left. Ringing the promoter about a catchweight."},
	{"jo", "priya", 3, "Skipping breakfast, then hungry at night. Agreed three proper meals."},
	{"sam", "frank", 2, "Drops the right hand after the jab. Pads on that all week."},
	{"sam", "tess", 24, "Much better off the back foot against the southpaw."},
	{"kai", "frank", 6, "On nights until the end of the month. Keep sparring light."},
	{"mia", "owen", 40, "Trap bar up to 95 kg. Left shoulder is fine overhead again."},
}

// An empty specialistLogin selects the coaching thread. Each message is read when the other side replies.
var gymMessages = []struct {
	fighterLogin, specialistLogin, senderLogin string
	minutesAgo                                 int
	text                                       string
}{
	{"leon", "", "frank", 4400, "Haven’t seen you for a bit. Everything all right?"},
	{"ellie", "owen", "owen", 3100, "Bodyweight only this week. Good form first."},
	{"ellie", "owen", "ellie", 3020, "Okay, see you at the weights room."},
	{"sam", "priya", "priya", 2950, "Protein looks good. Add some rice on sparring days."},
	{"sam", "priya", "sam", 2900, "Will do. Cooked a batch last night."},
	{"sam", "", "frank", 1560, "Good rounds tonight. How’s the left hand?"},
	{"sam", "", "sam", 1545, "Bit sore on the knuckle. Iced it, should be fine."},
	{"sam", "", "tess", 1500, "Double wrap it and stay off the heavy bag for a day."},
	{"sam", "", "sam", 190, "Feels fine today. Still on for sparring?"},
	{"jo", "", "frank", 150, "Saw this morning’s weight. No sweat suits. We’ll talk tonight."},
	{"sam", "", "frank", 95, "Yes. Six threes, bring the 16s."},
	{"jo", "", "jo", 40, "Understood. Slept badly and I’m feeling flat."},
}

func (s *gymSeeder) addBookings(ctx context.Context) error {
	year, month, day := s.now.Date()
	for _, plan := range gymBookings {
		booking := domain.Booking{
			ID: uuid.NewString(), GymID: s.gym.ID, CoachID: new(s.getUserID(ownerLogin)), Type: plan.sessionType, Venue: &plan.venue,
			StartAt: time.Date(year, month, day+plan.dayOffset, plan.hour, plan.minute, 0, 0, s.now.Location()), DurationMin: 60,
			FighterIDs: s.listUserIDs(plan.fighterLogins), ReminderMin: []int{60}, WeekCount: plan.weekCount,
			Status: domain.BookingScheduled, UpdatedAt: s.now.UnixMilli(),
		}
		if plan.roundCount > 0 {
			booking.RoundSetup = &domain.RoundSetup{RoundCount: plan.roundCount, WorkSec: 180, RestSec: 60}
		}
		if _, err := s.store.SaveBooking(ctx, booking); err != nil {
			return err
		}
	}
	return nil
}

func (s *gymSeeder) addNotes(ctx context.Context) error {
	for _, note := range gymNotes {
		err := s.store.SaveNote(ctx, domain.Note{
			ID: uuid.NewString(), GymID: s.gym.ID, FighterID: s.getUserID(note.fighterLogin), AuthorID: s.getUserID(note.authorLogin),
			Text: note.text, WrittenAt: s.now.AddDate(0, 0, -note.daysAgo).Add(-2 * time.Hour), UpdatedAt: s.now.UnixMilli(),
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *gymSeeder) addMessages(ctx context.Context) error {
	threads, err := s.store.ListThreads(ctx, s.getUserID(ownerLogin), s.gym.ID)
	if err != nil {
		return err
	}
	for _, plan := range gymMessages {
		access := domain.GymAccess{Thread: findThread(threads, s.getUserID(plan.fighterLogin), s.getUserID(plan.specialistLogin))}
		if access.Caller, err = s.store.FindMember(ctx, s.gym.ID, s.getUserID(plan.senderLogin)); err != nil {
			return err
		}
		if access.Subject, err = s.store.FindMember(ctx, s.gym.ID, access.Thread.FighterID); err != nil {
			return err
		}
		s.storeTime = s.now.Add(-time.Duration(plan.minutesAgo) * time.Minute)
		message, err := s.store.SaveMessage(ctx, access, domain.Message{ID: uuid.NewString(), Text: plan.text, SentAt: s.storeTime})
		if err != nil {
			return err
		}
		if err := s.store.MarkThreadRead(ctx, access, message.Seq); err != nil {
			return err
		}
	}
	return nil
}

func findThread(threads []domain.ThreadSummary, fighterID, specialistID string) domain.Thread {
	index := slices.IndexFunc(threads, func(thread domain.ThreadSummary) bool {
		return thread.FighterID == fighterID && *cmp.Or(thread.SpecialistID, new("")) == specialistID
	})
	return threads[index].Thread
}
