-- name: GetPantryItem :one
SELECT * FROM pantry_items WHERE household_id = $1 AND id = $2;

-- name: SavePantryItem :one
-- Returns no row when the id belongs to another household.
INSERT INTO pantry_items (
    id, household_id, source_line_id, name, canonical_name, quantity, purchased_quantity,
    is_quantity_estimated, unit, location, expiry_date, is_expiry_estimated, opened_on, price,
    unit_price, store_name, purchased_on, state, is_edited, written_at, updated_at, deleted_at,
    revision
) VALUES (
    $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20,
    $21, $22, $23
)
ON CONFLICT (id) DO UPDATE SET
    source_line_id = excluded.source_line_id,
    name = excluded.name,
    canonical_name = excluded.canonical_name,
    quantity = excluded.quantity,
    purchased_quantity = excluded.purchased_quantity,
    is_quantity_estimated = excluded.is_quantity_estimated,
    unit = excluded.unit,
    location = excluded.location,
    expiry_date = excluded.expiry_date,
    is_expiry_estimated = excluded.is_expiry_estimated,
    opened_on = excluded.opened_on,
    price = excluded.price,
    unit_price = excluded.unit_price,
    state = excluded.state,
    is_edited = excluded.is_edited,
    written_at = excluded.written_at,
    updated_at = excluded.updated_at,
    deleted_at = excluded.deleted_at,
    revision = excluded.revision
WHERE pantry_items.household_id = excluded.household_id
RETURNING id;

-- name: CountActivePantryItems :one
SELECT count(*) FROM pantry_items
WHERE household_id = $1 AND state = 'active' AND deleted_at IS NULL;

-- name: ListStock :many
SELECT id, name, canonical_name, quantity, unit, expiry_date, unit_price
FROM pantry_items
WHERE household_id = $1 AND state = 'active' AND deleted_at IS NULL
ORDER BY expiry_date, id;

-- name: ListReceiptPantryItems :many
SELECT * FROM pantry_items
WHERE household_id = $1
  AND source_line_id IN (SELECT id FROM receipt_lines WHERE receipt_id = $2);

-- name: ListCookSessionPantryItems :many
SELECT * FROM pantry_items
WHERE pantry_items.household_id = @household_id
  AND id IN (SELECT pantry_item_id FROM pantry_events WHERE cook_session_id = @cook_session_id::uuid)
ORDER BY revision;

-- name: GetPantryEvent :one
SELECT * FROM pantry_events WHERE household_id = $1 AND id = $2;

-- name: CreatePantryEvent :one
-- Returns no row when the id belongs to another household.
INSERT INTO pantry_events (
    id, household_id, pantry_item_id, kind, quantity_delta, unit, value_rescued,
    value_discarded, is_rescue, at, cook_session_id, reverses_event_id, revision
) VALUES (
    $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13
)
ON CONFLICT (id) DO NOTHING
RETURNING id;

-- name: GetReversalEvent :one
SELECT * FROM pantry_events
WHERE household_id = @household_id AND reverses_event_id = @event_id::uuid;

-- name: ListCookSessionEvents :many
SELECT * FROM pantry_events
WHERE household_id = @household_id AND cook_session_id = @cook_session_id::uuid
ORDER BY revision;

-- name: SumItemValueRescued :one
SELECT coalesce(sum(value_rescued), 0)::numeric FROM pantry_events
WHERE household_id = $1 AND pantry_item_id = $2;

-- name: ScaleItemEventValues :exec
UPDATE pantry_events SET
    value_rescued = trunc(value_rescued * @factor::numeric, 4),
    value_discarded = trunc(value_discarded * @factor::numeric, 4)
WHERE household_id = @household_id AND pantry_item_id = @pantry_item_id
  AND (value_rescued <> 0 OR value_discarded <> 0);

-- name: ListSavingsEvents :many
-- Rescues and discards that have not been undone.
SELECT event.pantry_item_id, item.canonical_name, event.is_rescue, event.value_rescued,
       event.value_discarded, event.at
FROM pantry_events AS event
JOIN pantry_items AS item ON item.id = event.pantry_item_id
WHERE event.household_id = @household_id
  AND (event.is_rescue OR event.kind = 'discard')
  AND event.at >= @period_start AND event.at < @period_end
  AND event.reverses_event_id IS NULL AND event.quantity_delta < 0
  AND NOT EXISTS (SELECT FROM pantry_events AS reversal WHERE reversal.reverses_event_id = event.id);

-- name: HasPricedPantryItem :one
SELECT EXISTS (
    SELECT FROM pantry_items WHERE household_id = $1 AND price IS NOT NULL AND deleted_at IS NULL
);
