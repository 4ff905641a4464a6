package datasync

import (
	"context"
	"time"

	"github.com/google/uuid"

	"larderly/server/internal/database"
)

// Version is the part of a record that decides between two edits. A new record has the zero Version.
type Version struct {
	UpdatedAt time.Time
	DeletedAt *time.Time
}

// Edit describes a device's write of a record.
type Edit struct {
	UpdatedAt  time.Time
	DeletedAt  *time.Time
	IsRestore  *bool
	MutationID *uuid.UUID
}

// ResolveEdit reports whether edit replaces the stored record, and returns the record's new version if so.
// It records the mutation id, so a retry of the edit never wins a second time.
func ResolveEdit(ctx context.Context, tx *database.HouseholdTx, stored Version, edit Edit) (Version, bool, error) {
	if edit.MutationID != nil {
		insertedCount, err := tx.RecordMutation(ctx, tx.Household.ID, *edit.MutationID, tx.Now)
		if err != nil || insertedCount == 0 {
			return stored, false, err
		}
	}
	version, isAccepted := mergeVersions(stored, edit, tx.Now)
	return version, isAccepted, nil
}

func mergeVersions(stored Version, edit Edit, now time.Time) (version Version, isAccepted bool) {
	// A device whose clock runs ahead must not lock out the others.
	editedAt := edit.UpdatedAt.Truncate(time.Microsecond)
	if editedAt.After(now) {
		editedAt = now
	}
	version.UpdatedAt = editedAt
	if stored.UpdatedAt.After(editedAt) {
		version.UpdatedAt = stored.UpdatedAt
	}

	switch {
	case stored.DeletedAt != nil:
		isRestore := edit.IsRestore != nil && *edit.IsRestore && edit.DeletedAt == nil
		return version, isRestore && !editedAt.Before(*stored.DeletedAt)
	case edit.DeletedAt != nil:
		version.DeletedAt = &editedAt
		return version, true
	default:
		return version, editedAt.After(stored.UpdatedAt)
	}
}
