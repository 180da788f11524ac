DROP TABLE water_entries;
