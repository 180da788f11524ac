CREATE TABLE sync_epochs (
  started_at_ms BIGINT NOT NULL,
  PRIMARY KEY (started_at_ms)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
