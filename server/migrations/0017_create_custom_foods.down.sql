DROP TABLE custom_foods;
