package domain

import "time"

// Note is what a coach or specialist writes about a fighter, who cannot read it.
type Note struct {
	ID         string    `json:"id" db:"id"`
	GymID      string    `json:"-" db:"gym_id"`
	FighterID  string    `json:"fighterId" db:"fighter_id"`
	AuthorID   string    `json:"authorId" db:"author_id"`
	AuthorName string    `json:"authorName" db:"author_name"`
	Text       string    `json:"text" db:"text"`
	WrittenAt  time.Time `json:"writtenAt" db:"written_at"`
	UpdatedAt  int64     `json:"updatedAt" db:"updated_at"`
	Deleted    bool      `json:"deleted" db:"deleted"`
}
