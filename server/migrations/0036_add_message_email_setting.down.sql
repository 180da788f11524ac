ALTER TABLE users DROP COLUMN has_message_emails;
