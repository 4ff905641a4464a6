-- name: CreateReceipt :execrows
INSERT INTO receipts (id, household_id, uploaded_by, status, image_hashes, purchased_on, created_at)
VALUES ($1, $2, $3, 'queued', $4, $5, $6)
ON CONFLICT (id) DO NOTHING;

-- name: GetReceipt :one
SELECT sqlc.embed(receipts), users.display_name AS confirmed_by_name
FROM receipts
LEFT JOIN users ON users.id = receipts.confirmed_by
WHERE receipts.household_id = $1 AND receipts.id = $2;

-- name: ListReceipts :many
SELECT sqlc.embed(receipts), users.display_name AS confirmed_by_name
FROM receipts
LEFT JOIN users ON users.id = receipts.confirmed_by
WHERE receipts.household_id = @household_id
ORDER BY receipts.created_at DESC, receipts.id
LIMIT @row_limit::bigint OFFSET @row_offset::bigint;

-- name: CountReceipts :one
SELECT count(*) FROM receipts WHERE household_id = $1;

-- name: ListDuplicateCandidates :many
-- The confirmed receipts that share a photo, a fingerprint or a date, and those of the last 90 days.
SELECT sqlc.embed(receipts), users.display_name AS confirmed_by_name
FROM receipts
LEFT JOIN users ON users.id = receipts.confirmed_by
WHERE receipts.household_id = @household_id AND receipts.id <> @receipt_id
  AND receipts.confirmed_at IS NOT NULL
  AND (
    receipts.image_hashes && @image_hashes::text[]
    OR receipts.fingerprint = sqlc.narg(fingerprint)
    OR receipts.purchased_on = @purchased_on
    OR receipts.created_at > sqlc.arg(created_at)::timestamptz - interval '90 days'
  )
ORDER BY receipts.confirmed_at DESC;

-- name: StartReceiptParsing :one
UPDATE receipts SET status = 'parsing', parsing_started_at = @now::timestamptz
WHERE id = @id AND status IN ('queued', 'parsing')
RETURNING *;

-- name: FinishReceiptParsing :execrows
UPDATE receipts SET
    status = 'review', store_name = $2, total = $3, adjustment = $4, purchased_on = $5,
    is_purchase_date_printed = $6, fingerprint = $7, signature = $8, food_line_count = $9
WHERE id = $1 AND status = 'parsing';

-- name: FailReceiptParsing :exec
UPDATE receipts SET status = 'failed', failure = $2
WHERE id = $1 AND status IN ('queued', 'parsing');

-- name: ConfirmReceipt :exec
UPDATE receipts SET
    status = 'confirmed', failure = NULL, purchased_on = @purchased_on,
    food_line_count = @food_line_count, confirmed_by = @confirmed_by::uuid,
    confirmed_at = coalesce(confirmed_at, @now::timestamptz)
WHERE household_id = @household_id AND id = @id;

-- name: ReturnReceiptToReview :exec
UPDATE receipts SET status = 'review' WHERE household_id = $1 AND id = $2;

-- name: DeleteReceipt :exec
DELETE FROM receipts WHERE household_id = $1 AND id = $2;

-- name: ListUploadedReceipts :many
SELECT household_id, id FROM receipts WHERE uploaded_by = @user_id::uuid;

-- name: ListReceiptLines :many
SELECT * FROM receipt_lines WHERE receipt_id = $1 ORDER BY line_index;

-- name: SaveReceiptLine :one
-- Returns no row when the id belongs to another receipt.
INSERT INTO receipt_lines (
    id, receipt_id, line_index, raw_text, correction_key, name, canonical_name, pack_count,
    quantity, is_quantity_estimated, unit, price, location, expiry_date, is_expiry_estimated,
    is_food, needs_review, alternatives
) VALUES (
    $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18
)
ON CONFLICT (id) DO UPDATE SET
    name = excluded.name,
    canonical_name = excluded.canonical_name,
    quantity = excluded.quantity,
    is_quantity_estimated = excluded.is_quantity_estimated,
    unit = excluded.unit,
    price = excluded.price,
    location = excluded.location,
    expiry_date = excluded.expiry_date,
    is_expiry_estimated = excluded.is_expiry_estimated,
    is_food = excluded.is_food,
    needs_review = excluded.needs_review,
    alternatives = excluded.alternatives
WHERE receipt_lines.receipt_id = excluded.receipt_id
RETURNING id;

-- name: ListLineCorrections :many
SELECT * FROM line_corrections
WHERE household_id = @household_id AND correction_key = ANY(@correction_keys::text[]);

-- name: SaveLineCorrection :exec
INSERT INTO line_corrections (
    household_id, correction_key, name, canonical_name, is_food, location, pack_quantity,
    pack_unit
) VALUES (
    $1, $2, $3, $4, $5, $6, $7, $8
)
ON CONFLICT (household_id, correction_key) DO UPDATE SET
    name = excluded.name,
    canonical_name = excluded.canonical_name,
    is_food = excluded.is_food,
    location = excluded.location,
    pack_quantity = excluded.pack_quantity,
    pack_unit = excluded.pack_unit;
