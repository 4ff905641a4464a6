-- name: CreateUser :one
INSERT INTO users (id, email, password_hash, display_name, created_at)
VALUES ($1, $2, $3, $4, $5)
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = $1;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = $1;

-- name: SetDisplayName :one
UPDATE users SET display_name = $2 WHERE id = $1 RETURNING *;

-- name: SetPasswordHash :exec
UPDATE users SET password_hash = $2 WHERE id = $1;

-- name: DeleteUserWithoutHousehold :one
DELETE FROM users WHERE id = $1 AND household_id IS NULL RETURNING id;

-- name: CreateSession :exec
INSERT INTO sessions (id, user_id, expires_at) VALUES ($1, $2, $3);

-- name: GetSessionPrincipal :one
-- The household's revision lets an idle poll finish without a second query.
SELECT users.id, users.household_id, users.role, households.revision
FROM sessions
JOIN users ON users.id = sessions.user_id
LEFT JOIN households ON households.id = users.household_id
WHERE sessions.id = $1;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = $1;

-- name: DeleteOtherSessions :exec
DELETE FROM sessions WHERE user_id = @user_id AND id <> @kept_session_id;

-- name: SavePasswordReset :exec
INSERT INTO password_resets (user_id, code_hash, attempt_count, expires_at)
VALUES ($1, $2, 0, $3)
ON CONFLICT (user_id) DO UPDATE SET
    code_hash = excluded.code_hash, attempt_count = 0, expires_at = excluded.expires_at;

-- name: CountPasswordResetAttempt :one
UPDATE password_resets SET attempt_count = attempt_count + 1
WHERE user_id = (SELECT id FROM users WHERE email = $1)
RETURNING *;

-- name: DeletePasswordReset :execrows
DELETE FROM password_resets WHERE user_id = $1;
