DROP TABLE sync_counters;
