-- name: RecordMutation :execrows
INSERT INTO applied_mutations (household_id, id, applied_at) VALUES ($1, $2, $3)
ON CONFLICT DO NOTHING;

-- name: ListChangedPantryItems :many
SELECT * FROM pantry_items
WHERE household_id = @household_id AND revision > @since
  AND (
    @include_history::boolean
    OR (deleted_at IS NULL AND (state = 'active' OR written_at > @finished_after))
  )
ORDER BY revision
LIMIT @row_limit::bigint;

-- name: ListChangedPantryEvents :many
SELECT * FROM pantry_events
WHERE household_id = @household_id AND revision > @since
ORDER BY revision
LIMIT @row_limit::bigint;

-- name: ListChangedShoppingItems :many
SELECT * FROM shopping_items
WHERE household_id = @household_id AND revision > @since
  AND (@include_history::boolean OR deleted_at IS NULL)
ORDER BY revision
LIMIT @row_limit::bigint;

-- name: ListChangedMealPlanEntries :many
SELECT * FROM meal_plan_entries
WHERE household_id = @household_id AND revision > @since
  AND (@include_history::boolean OR deleted_at IS NULL)
ORDER BY revision
LIMIT @row_limit::bigint;

-- name: ListChangedCookSessions :many
SELECT * FROM cook_sessions
WHERE household_id = @household_id AND revision > @since
ORDER BY revision
LIMIT @row_limit::bigint;
