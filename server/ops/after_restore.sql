-- Run once on a restored database, before the servers start.
-- Devices hold cursors and record revisions from after the backup. Raising every revision above
-- them makes each device download the restored records again and prefer them to its own copies.
BEGIN;
SELECT (extract(epoch FROM now()) * 100)::bigint AS revision_offset \gset
UPDATE households SET
    revision = revision + :revision_offset,
    settings_revision = settings_revision + :revision_offset;
UPDATE pantry_items SET revision = revision + :revision_offset;
UPDATE pantry_events SET revision = revision + :revision_offset;
UPDATE shopping_items SET revision = revision + :revision_offset;
UPDATE meal_plan_entries SET revision = revision + :revision_offset;
UPDATE cook_sessions SET revision = revision + :revision_offset;
COMMIT;
