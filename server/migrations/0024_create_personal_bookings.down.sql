DROP TABLE personal_bookings;
