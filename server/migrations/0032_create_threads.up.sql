CREATE TABLE threads (
  id VARCHAR(36) NOT NULL,
  gym_id VARCHAR(36) NOT NULL,
  fighter_id VARCHAR(36) NOT NULL,
  -- NULL for the fighter's thread with the coaches.
  specialist_id VARCHAR(36),
  last_seq BIGINT NOT NULL DEFAULT 0,
  PRIMARY KEY (id),
  FOREIGN KEY (gym_id) REFERENCES gyms (id) ON DELETE CASCADE,
  FOREIGN KEY (fighter_id) REFERENCES users (id) ON DELETE CASCADE,
  FOREIGN KEY (specialist_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
