DROP TABLE camps;
