DROP TABLE booking_fighters;
