CREATE TABLE memberships (
  gym_id VARCHAR(36) NOT NULL,
  user_id VARCHAR(36) NOT NULL,
  id VARCHAR(36) NOT NULL,
  role VARCHAR(16) NOT NULL,
  specialty VARCHAR(16),
  status VARCHAR(16) NOT NULL,
  joined_at DATETIME(3) NOT NULL,
  synced_at DATETIME(3) NOT NULL,
  version BIGINT NOT NULL DEFAULT 0,
  PRIMARY KEY (gym_id, user_id),
  KEY by_user (user_id),
  FOREIGN KEY (gym_id) REFERENCES gyms (id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
