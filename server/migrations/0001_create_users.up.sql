CREATE TABLE users (
  id VARCHAR(36) NOT NULL,
  email VARCHAR(254) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (id),
  UNIQUE KEY by_email (email)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
