package domain

import "time"

// Thread is a fighter's conversation with the coaches, or with the specialist SpecialistID.
type Thread struct {
	ID           string  `json:"id" db:"id"`
	GymID        string  `json:"gymId" db:"gym_id"`
	FighterID    string  `json:"fighterId" db:"fighter_id"`
	SpecialistID *string `json:"specialistId" db:"specialist_id"`
}

// ThreadSummary is a thread as one user sees it.
type ThreadSummary struct {
	Thread
	GymName        string   `json:"gymName" db:"gym_name"`
	FighterName    string   `json:"fighterName" db:"fighter_name"`
	SpecialistName *string  `json:"specialistName" db:"specialist_name"`
	UnreadCount    int      `json:"unreadCount" db:"unread_count"`
	LastMessage    *Message `json:"lastMessage,omitempty" db:"-"`
	ReaderNames    []string `json:"readerNames" db:"-"`
	CanWrite       bool     `json:"canWrite" db:"-"`
}

// Message is one entry of a thread. ReadAt is when the other side, fighter or staff, first read it.
type Message struct {
	ID         string     `json:"id" db:"id"`
	ThreadID   string     `json:"threadId" db:"thread_id"`
	Seq        int64      `json:"seq" db:"seq"`
	SenderID   string     `json:"senderId" db:"sender_id"`
	SenderName string     `json:"senderName" db:"sender_name"`
	Text       string     `json:"text" db:"text"`
	SentAt     time.Time  `json:"sentAt" db:"sent_at"`
	ReadAt     *time.Time `json:"readAt" db:"read_at"`
}
