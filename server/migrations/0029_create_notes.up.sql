CREATE TABLE notes (
  gym_id VARCHAR(36) NOT NULL,
  fighter_id VARCHAR(36) NOT NULL,
  id VARCHAR(64) NOT NULL,
  author_id VARCHAR(36) NOT NULL,
  text TEXT NOT NULL,
  written_at DATETIME(3) NOT NULL,
  updated_at BIGINT NOT NULL,
  deleted BOOLEAN NOT NULL,
  PRIMARY KEY (gym_id, fighter_id, id),
  FOREIGN KEY (gym_id) REFERENCES gyms (id) ON DELETE CASCADE,
  FOREIGN KEY (fighter_id) REFERENCES users (id) ON DELETE CASCADE,
  FOREIGN KEY (author_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
