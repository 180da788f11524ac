CREATE TABLE gyms (
  id VARCHAR(36) NOT NULL,
  name VARCHAR(200) NOT NULL,
  time_zone VARCHAR(64) NOT NULL,
  -- A closed gym has no owner and no join code.
  owner_id VARCHAR(36),
  join_code VARCHAR(6),
  code_expires_at DATETIME(3),
  PRIMARY KEY (id),
  UNIQUE KEY by_join_code (join_code),
  FOREIGN KEY (owner_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
