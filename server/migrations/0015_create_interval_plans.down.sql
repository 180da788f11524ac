DROP TABLE interval_plans;
