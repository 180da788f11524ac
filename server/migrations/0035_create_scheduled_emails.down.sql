DROP TABLE scheduled_emails;
