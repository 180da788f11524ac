CREATE TABLE scan_reservations (
  user_id VARCHAR(36) NOT NULL,
  quota_date DATE NOT NULL,
  request_hash BINARY(32) NOT NULL,
  PRIMARY KEY (user_id, quota_date, request_hash),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
