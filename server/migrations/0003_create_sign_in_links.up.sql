CREATE TABLE sign_in_links (
  token_hash BINARY(32) NOT NULL,
  code_hash BINARY(32) NOT NULL,
  email VARCHAR(254) NOT NULL,
  attempt_count INT NOT NULL DEFAULT 0,
  is_used BOOLEAN NOT NULL DEFAULT FALSE,
  expires_at DATETIME(3) NOT NULL,
  PRIMARY KEY (token_hash),
  KEY by_email (email),
  KEY by_expiry (expires_at)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
