CREATE TABLE booking_fighters (
  gym_id VARCHAR(36) NOT NULL,
  booking_id VARCHAR(64) NOT NULL,
  fighter_id VARCHAR(36) NOT NULL,
  PRIMARY KEY (gym_id, booking_id, fighter_id),
  FOREIGN KEY (gym_id, booking_id) REFERENCES bookings (gym_id, id) ON DELETE CASCADE,
  FOREIGN KEY (fighter_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
