CREATE TABLE specialist_assignments (
  gym_id VARCHAR(36) NOT NULL,
  fighter_id VARCHAR(36) NOT NULL,
  specialist_id VARCHAR(36) NOT NULL,
  PRIMARY KEY (gym_id, fighter_id, specialist_id),
  FOREIGN KEY (gym_id) REFERENCES gyms (id) ON DELETE CASCADE,
  FOREIGN KEY (fighter_id) REFERENCES users (id) ON DELETE CASCADE,
  FOREIGN KEY (specialist_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
