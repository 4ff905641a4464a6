-- name: CreateChatMessage :one
INSERT INTO chat_messages (id, user_id, role, text, recipe_ids, reasons, params, at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
RETURNING *;

-- name: ListChatMessages :many
-- The latest messages, oldest first.
SELECT * FROM chat_messages
WHERE chat_messages.id IN (
    SELECT latest.id FROM chat_messages AS latest
    WHERE latest.user_id = @user_id
    ORDER BY latest.sequence_number DESC
    LIMIT @row_limit::bigint
)
ORDER BY sequence_number;

-- name: DeleteChatMessages :exec
DELETE FROM chat_messages WHERE user_id = $1;
