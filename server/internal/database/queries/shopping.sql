-- name: GetShoppingItem :one
SELECT * FROM shopping_items WHERE household_id = $1 AND id = $2;

-- name: SaveShoppingItem :one
-- Returns no row when the id belongs to another household.
INSERT INTO shopping_items (
    id, household_id, name, canonical_name, quantity, unit, note, checked, source, updated_at,
    deleted_at, revision
) VALUES (
    $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12
)
ON CONFLICT (id) DO UPDATE SET
    name = excluded.name,
    canonical_name = excluded.canonical_name,
    quantity = excluded.quantity,
    unit = excluded.unit,
    note = excluded.note,
    checked = excluded.checked,
    source = excluded.source,
    updated_at = excluded.updated_at,
    deleted_at = excluded.deleted_at,
    revision = excluded.revision
WHERE shopping_items.household_id = excluded.household_id
RETURNING id;

-- name: CountShoppingItems :one
SELECT count(*) FROM shopping_items WHERE household_id = $1 AND deleted_at IS NULL;

-- name: ListUncheckedShoppingItems :many
SELECT * FROM shopping_items WHERE household_id = $1 AND deleted_at IS NULL AND NOT checked;
