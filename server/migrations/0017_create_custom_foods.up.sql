CREATE TABLE custom_foods (
  user_id VARCHAR(36) NOT NULL,
  id VARCHAR(64) NOT NULL,
  seq BIGINT NOT NULL,
  updated_at BIGINT NOT NULL,
  deleted BOOLEAN NOT NULL,
  size_bytes INT NOT NULL,
  name VARCHAR(200),
  kcal DOUBLE,
  protein_g DOUBLE,
  carb_g DOUBLE,
  fat_g DOUBLE,
  serving_g DOUBLE,
  barcode VARCHAR(13),
  PRIMARY KEY (user_id, id),
  KEY by_seq (user_id, seq, size_bytes),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
