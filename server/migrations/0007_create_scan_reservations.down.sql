DROP TABLE scan_reservations;
