CREATE TABLE bookings (
  gym_id VARCHAR(36) NOT NULL,
  id VARCHAR(64) NOT NULL,
  coach_id VARCHAR(36),
  type VARCHAR(16) NOT NULL,
  start_at DATETIME(3) NOT NULL,
  duration_min INT NOT NULL,
  venue VARCHAR(200),
  round_setup TEXT,
  reminder_min TEXT NOT NULL,
  week_count INT,
  skipped_weeks TEXT NOT NULL,
  status VARCHAR(16) NOT NULL,
  updated_at BIGINT NOT NULL,
  revision INT NOT NULL DEFAULT 0,
  PRIMARY KEY (gym_id, id),
  FOREIGN KEY (gym_id) REFERENCES gyms (id) ON DELETE CASCADE,
  FOREIGN KEY (coach_id) REFERENCES users (id) ON DELETE SET NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
