CREATE TABLE rate_limits (
  subject VARCHAR(254) NOT NULL,
  scope VARCHAR(32) NOT NULL,
  event_count INT NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  PRIMARY KEY (subject, scope)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
