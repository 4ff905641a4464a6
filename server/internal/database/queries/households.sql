-- name: CreateHousehold :one
INSERT INTO households (
    id, name, currency, time_zone, invite_code, allergens, custom_flags, diets, staples,
    reminder_hour
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
RETURNING *;

-- name: GetHousehold :one
SELECT * FROM households WHERE id = $1;

-- name: GetHouseholdIDByInviteCode :one
SELECT id FROM households WHERE invite_code = $1;

-- name: LockHousehold :one
SELECT * FROM households WHERE id = $1 FOR NO KEY UPDATE;

-- name: SetHouseholdRevision :exec
UPDATE households SET revision = $2 WHERE id = $1;

-- name: UpdateHouseholdSettings :exec
UPDATE households SET
    name = $2, currency = $3, time_zone = $4, invite_code = $5, allergens = $6, custom_flags = $7,
    diets = $8, staples = $9, reminder_hour = $10, version = $11, settings_revision = $12
WHERE id = $1;

-- name: DeleteHousehold :exec
DELETE FROM households WHERE id = $1;

-- name: ListMembers :many
SELECT id, display_name, (role = 'owner')::boolean AS is_owner
FROM users
WHERE household_id = @household_id::uuid
ORDER BY is_owner DESC, created_at, id;

-- name: AddMember :execrows
UPDATE users SET household_id = @household_id::uuid, role = @role
WHERE id = @user_id AND household_id IS NULL;

-- name: SetMemberRole :execrows
UPDATE users SET role = @role WHERE household_id = @household_id::uuid AND id = @user_id;

-- name: RemoveMember :execrows
UPDATE users SET household_id = NULL, role = NULL
WHERE household_id = @household_id::uuid AND id = @user_id;
