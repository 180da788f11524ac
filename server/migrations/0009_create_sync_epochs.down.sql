DROP TABLE sync_epochs;
