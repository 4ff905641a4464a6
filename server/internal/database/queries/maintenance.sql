-- name: CountRequest :one
INSERT INTO rate_limit_counters AS counter (key_hash, request_count, expires_at)
VALUES (@key_hash, 1, @window_end)
ON CONFLICT (key_hash) DO UPDATE SET
    request_count = CASE WHEN counter.expires_at > @now THEN counter.request_count + 1 ELSE 1 END,
    expires_at = CASE WHEN counter.expires_at > @now THEN counter.expires_at ELSE @window_end END
RETURNING request_count;

-- name: DeleteExpiredRows :exec
WITH
    deleted_sessions AS (DELETE FROM sessions WHERE sessions.expires_at < @now),
    deleted_resets AS (DELETE FROM password_resets WHERE password_resets.expires_at < @now),
    deleted_counters AS (DELETE FROM rate_limit_counters WHERE rate_limit_counters.expires_at < @now)
DELETE FROM applied_mutations WHERE applied_at < sqlc.arg(now)::timestamptz - interval '1 year';

-- name: FailStalledReceipts :exec
-- River discards a job that crashed on its last attempt without running the worker again.
UPDATE receipts SET status = 'failed', failure = 'processing_error'
WHERE (status = 'parsing' AND parsing_started_at < sqlc.arg(now)::timestamptz - interval '10 minutes')
   OR (status = 'queued' AND created_at < sqlc.arg(now)::timestamptz - interval '1 hour');
