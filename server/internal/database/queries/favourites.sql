-- name: ListFavouriteRecipeIDs :many
SELECT recipe_id FROM favourite_recipes WHERE user_id = $1 ORDER BY recipe_id;

-- name: AddFavouriteRecipe :exec
INSERT INTO favourite_recipes (user_id, recipe_id) VALUES ($1, $2) ON CONFLICT DO NOTHING;

-- name: RemoveFavouriteRecipe :exec
DELETE FROM favourite_recipes WHERE user_id = $1 AND recipe_id = $2;
