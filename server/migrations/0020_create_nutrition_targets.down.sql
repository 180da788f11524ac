DROP TABLE nutrition_targets;
