CREATE TABLE invitations (
  id VARCHAR(36) NOT NULL,
  gym_id VARCHAR(36) NOT NULL,
  email VARCHAR(254) NOT NULL,
  role VARCHAR(16) NOT NULL,
  specialty VARCHAR(16),
  code_hash BINARY(32) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  PRIMARY KEY (id),
  UNIQUE KEY by_code (code_hash),
  UNIQUE KEY by_email (email, gym_id),
  FOREIGN KEY (gym_id) REFERENCES gyms (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
