DROP TABLE specialist_assignments;
