-- name: GetMealPlanEntry :one
SELECT * FROM meal_plan_entries WHERE household_id = $1 AND id = $2;

-- name: SaveMealPlanEntry :one
-- Returns no row when the id belongs to another household.
INSERT INTO meal_plan_entries (
    id, household_id, recipe_id, date, slot, servings, updated_at, deleted_at, revision
) VALUES (
    $1, $2, $3, $4, $5, $6, $7, $8, $9
)
ON CONFLICT (id) DO UPDATE SET
    recipe_id = excluded.recipe_id,
    date = excluded.date,
    slot = excluded.slot,
    servings = excluded.servings,
    updated_at = excluded.updated_at,
    deleted_at = excluded.deleted_at,
    revision = excluded.revision
WHERE meal_plan_entries.household_id = excluded.household_id
RETURNING id;

-- name: ListPlannedMeals :many
SELECT entry.recipe_id, entry.date, entry.slot, entry.servings, EXISTS (
    SELECT FROM cook_sessions AS session
    WHERE session.household_id = entry.household_id
      AND session.meal_plan_entry_id = entry.id AND session.state = 'done'
) AS is_cooked
FROM meal_plan_entries AS entry
WHERE entry.household_id = @household_id AND entry.deleted_at IS NULL
  AND entry.date >= @first_date AND entry.date <= @last_date;
