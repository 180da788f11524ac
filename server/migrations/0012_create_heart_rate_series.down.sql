DROP TABLE heart_rate_series;
