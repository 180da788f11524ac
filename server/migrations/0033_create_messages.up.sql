CREATE TABLE messages (
  thread_id VARCHAR(36) NOT NULL,
  seq BIGINT NOT NULL,
  id VARCHAR(64) NOT NULL,
  sender_id VARCHAR(36) NOT NULL,
  text TEXT NOT NULL,
  sent_at DATETIME(3) NOT NULL,
  read_at DATETIME(3),
  PRIMARY KEY (thread_id, seq),
  UNIQUE KEY by_id (id, thread_id),
  FOREIGN KEY (thread_id) REFERENCES threads (id) ON DELETE CASCADE,
  FOREIGN KEY (sender_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
