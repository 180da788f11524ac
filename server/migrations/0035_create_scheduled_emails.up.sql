CREATE TABLE scheduled_emails (
  id VARCHAR(36) NOT NULL,
  kind VARCHAR(32) NOT NULL,
  gym_id VARCHAR(36) NOT NULL,
  source_id VARCHAR(64) NOT NULL,
  user_id VARCHAR(36) NOT NULL,
  reminder_min INT NOT NULL,
  due_at DATETIME(3) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  attempt_count INT NOT NULL DEFAULT 0,
  PRIMARY KEY (id),
  KEY by_due_time (due_at),
  KEY by_source (gym_id, source_id, user_id),
  FOREIGN KEY (gym_id) REFERENCES gyms (id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
