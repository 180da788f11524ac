package httpapi

import (
	"context"
	"math"
	"net/http"
	"slices"
	"strconv"
	"strings"

	"roundbook/server/internal/domain"
)

func (a *API) listMessages(w http.ResponseWriter, r *http.Request, access domain.GymAccess) (err error) {
	beforeSeq := int64(math.MaxInt64)
	if text := r.URL.Query().Get("beforeSeq"); text != "" {
		if beforeSeq, err = strconv.ParseInt(text, 10, 64); err != nil {
			return domain.NewInvalidRequestError("beforeSeq must be an integer, got %.64q", text)
		}
	}
	messages, hasMore, err := a.Store.ListMessages(r.Context(), access.Thread.ID, beforeSeq)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, map[string]any{"messages": messages, "hasMore": hasMore})
}

func (a *API) sendMessage(w http.ResponseWriter, r *http.Request, access domain.GymAccess) error {
	message := domain.Message{ID: r.PathValue("messageId"), SentAt: a.Now()}
	if err := readValidJSON(w, r, &message); err != nil {
		return err
	}
	message.Text = strings.TrimSpace(message.Text)
	stored, err := a.Store.SaveMessage(r.Context(), access, message)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, stored)
}

func (a *API) markThreadRead(w http.ResponseWriter, r *http.Request, access domain.GymAccess) error {
	var body struct {
		Seq int64 `json:"seq"`
	}
	if err := readValidJSON(w, r, &body); err != nil {
		return err
	}
	return writeNoContent(w, a.Store.MarkThreadRead(r.Context(), access, body.Seq))
}

func (a *API) updateMessageEmails(w http.ResponseWriter, r *http.Request, session domain.AuthSession) error {
	var body struct {
		IsEnabled bool `json:"isEnabled"`
	}
	if err := readValidJSON(w, r, &body); err != nil {
		return err
	}
	return writeNoContent(w, a.Store.SetMessageEmails(r.Context(), session.UserID, body.IsEnabled))
}

// listReadableThreads omits a thread that is both empty and read-only. members are those of the caller's gym.
func (a *API) listReadableThreads(ctx context.Context, caller domain.Member, members []domain.Member) ([]domain.ThreadSummary, error) {
	staffGymID := ""
	if domain.IsStaff(domain.GymAccess{Caller: caller}) {
		staffGymID = caller.GymID
	}
	threads, err := a.Store.ListThreads(ctx, caller.UserID, staffGymID)
	readable := []domain.ThreadSummary{}
	for _, thread := range threads {
		access := buildThreadAccess(caller, members, thread.Thread)
		thread.CanWrite = domain.CanWriteThread(access)
		if !domain.CanReadThread(access) || (!thread.CanWrite && thread.LastMessage == nil) {
			continue
		}
		thread.ReaderNames = []string{}
		for _, reader := range domain.ListPermittedMembers(domain.CanReadThread, access, members) {
			if reader.UserID != caller.UserID {
				thread.ReaderNames = append(thread.ReaderNames, reader.Name)
			}
		}
		readable = append(readable, thread)
	}
	return readable, err
}

// buildThreadAccess treats a fighter who is not among members as having left.
func buildThreadAccess(caller domain.Member, members []domain.Member, thread domain.Thread) domain.GymAccess {
	access := domain.GymAccess{Caller: caller, Subject: domain.Member{UserID: thread.FighterID}, Thread: thread}
	index := slices.IndexFunc(members, func(member domain.Member) bool {
		return member.UserID == thread.FighterID && member.GymID == thread.GymID
	})
	if index >= 0 {
		access.Subject = members[index]
	}
	return access
}
