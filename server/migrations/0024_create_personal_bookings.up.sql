CREATE TABLE personal_bookings (
  user_id VARCHAR(36) NOT NULL,
  id VARCHAR(64) NOT NULL,
  seq BIGINT NOT NULL,
  updated_at BIGINT NOT NULL,
  deleted BOOLEAN NOT NULL,
  size_bytes INT NOT NULL,
  type VARCHAR(16),
  start_at DATETIME(3),
  local_date DATE,
  reminder_min LONGTEXT,
  venue VARCHAR(200),
  round_setup LONGTEXT,
  PRIMARY KEY (user_id, id),
  KEY by_seq (user_id, seq, size_bytes),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
