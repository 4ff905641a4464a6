-- name: GetCookSession :one
SELECT * FROM cook_sessions WHERE household_id = $1 AND id = $2;

-- name: SaveCookSession :one
-- Returns no row when the id belongs to another household.
INSERT INTO cook_sessions (
    id, household_id, user_id, recipe_id, meal_plan_entry_id, servings, state, started_at,
    finished_at, updated_at, revision
) VALUES (
    $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11
)
ON CONFLICT (id) DO UPDATE SET
    recipe_id = excluded.recipe_id,
    meal_plan_entry_id = excluded.meal_plan_entry_id,
    servings = excluded.servings,
    state = excluded.state,
    started_at = excluded.started_at,
    finished_at = excluded.finished_at,
    updated_at = excluded.updated_at,
    revision = excluded.revision
WHERE cook_sessions.household_id = excluded.household_id
RETURNING id;

-- name: CreateCookDeduction :execrows
INSERT INTO cook_deductions (cook_session_id) VALUES ($1) ON CONFLICT DO NOTHING;

-- name: HasCookDeduction :one
SELECT EXISTS (SELECT FROM cook_deductions WHERE cook_session_id = $1);

-- name: ListRecipeIDsCookedForDinner :many
-- A cook session that has no planned meal counts as a dinner.
SELECT session.recipe_id
FROM cook_sessions AS session
LEFT JOIN meal_plan_entries AS entry
  ON entry.household_id = session.household_id AND entry.id = session.meal_plan_entry_id
WHERE session.household_id = @household_id AND session.state = 'done'
  AND session.finished_at >= @period_start::timestamptz AND session.finished_at < @period_end::timestamptz
  AND (entry.slot IS NULL OR entry.slot = 'dinner');
