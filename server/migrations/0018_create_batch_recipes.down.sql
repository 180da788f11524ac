DROP TABLE batch_recipes;
