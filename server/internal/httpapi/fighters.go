package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"roundbook/server/internal/domain"
)

func (a *API) listSquad(w http.ResponseWriter, r *http.Request, access domain.GymAccess) error {
	members, err := a.Store.ListMembers(r.Context(), access.Caller.GymID)
	if err != nil {
		return err
	}
	fighters, err := a.Store.ListSquad(r.Context(), domain.ListPermittedSubjects(domain.CanReadFighter, access.Caller, members))
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, map[string]any{"fighters": fighters})
}

func (a *API) getFighter(w http.ResponseWriter, r *http.Request, access domain.GymAccess) error {
	fighter := access.Subject
	sessions, hasMoreSessions, err := a.Store.ListSessionsBefore(r.Context(), fighter.UserID, a.Now(), "")
	if err != nil {
		return err
	}
	canReadNutrition := domain.CanReadNutrition(access)
	records, err := a.Store.ListRecentRecords(r.Context(), fighter.UserID, canReadNutrition)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, map[string]any{
		"id": fighter.UserID, "name": fighter.Name, "canReadNutrition": canReadNutrition,
		"hasMoreSessions": hasMoreSessions, "records": append(sessions, records...),
	})
}

func (a *API) listFighterSessions(w http.ResponseWriter, r *http.Request, access domain.GymAccess) error {
	query := r.URL.Query()
	beforeStartAt, err := time.Parse(time.RFC3339, query.Get("beforeStartAt"))
	if err != nil {
		return domain.NewInvalidRequestError("beforeStartAt must be an RFC 3339 instant, got %.64q", query.Get("beforeStartAt"))
	}
	if err := validateInstant("beforeStartAt", beforeStartAt); err != nil {
		return err
	}
	sessions, hasMore, err := a.Store.ListSessionsBefore(r.Context(), access.Subject.UserID, beforeStartAt, query.Get("beforeId"))
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, map[string]any{"records": sessions, "hasMore": hasMore})
}

func (a *API) listNotes(w http.ResponseWriter, r *http.Request, access domain.GymAccess) error {
	notes, err := a.Store.ListNotes(r.Context(), access.Caller.GymID, access.Subject.UserID)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, map[string]any{"notes": notes})
}

func (a *API) saveNote(w http.ResponseWriter, r *http.Request, access domain.GymAccess) error {
	note := domain.Note{ID: r.PathValue("noteId"), GymID: access.Caller.GymID, FighterID: access.Subject.UserID, AuthorID: access.Caller.UserID}
	if err := readValidJSON(w, r, &note); err != nil {
		return err
	}
	if err := validateInstant("writtenAt", note.WrittenAt); err != nil {
		return err
	}
	if !note.Deleted && strings.TrimSpace(note.Text) == "" {
		return domain.NewInvalidRequestError("text is required unless deleted is true")
	}
	return writeNoContent(w, a.Store.SaveNote(r.Context(), note))
}

// notifyStaffAfter makes Squad follow a fighter's uploads. The response is already written,
// so a failure is only logged.
func (a *API) notifyStaffAfter(handler sessionHandlerFunc) sessionHandlerFunc {
	return func(w http.ResponseWriter, r *http.Request, session domain.AuthSession) error {
		if err := handler(w, r, session); err != nil {
			return err
		}
		if err := a.Store.RecordUpload(context.WithoutCancel(r.Context()), session.UserID); err != nil {
			a.Logger.Error("record upload", "error", err)
		}
		return nil
	}
}
