package datasync

import (
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
)

func TestMergeVersions(t *testing.T) {
	atMinute := func(minute int) time.Time { return time.Date(2027, time.January, 12, 12, minute, 0, 0, time.UTC) }
	now := atMinute(30)
	live := Version{UpdatedAt: atMinute(10)}
	deleted := Version{UpdatedAt: atMinute(10), DeletedAt: new(atMinute(5))}

	for _, testCase := range []struct {
		name   string
		stored Version
		edit   Edit
		// expected is nil when the edit loses.
		expected *Version
	}{
		{"a later edit wins", live, Edit{UpdatedAt: atMinute(11)}, &Version{UpdatedAt: atMinute(11)}},
		{"an earlier edit loses", live, Edit{UpdatedAt: atMinute(9)}, nil},
		{"an edit at the stored time is a replay", live, Edit{UpdatedAt: atMinute(10)}, nil},
		{"a future time is clamped", live, Edit{UpdatedAt: atMinute(59)}, &Version{UpdatedAt: now}},
		{"an earlier deletion wins", live, Edit{UpdatedAt: atMinute(5), DeletedAt: new(atMinute(5))}, &deleted},
		{"a later edit does not clear a deletion", deleted, Edit{UpdatedAt: atMinute(20)}, nil},
		{"a restore after the deletion clears it", deleted, Edit{UpdatedAt: atMinute(6), IsRestore: new(true)}, &live},
		{"a restore before the deletion loses", deleted, Edit{UpdatedAt: atMinute(4), IsRestore: new(true)}, nil},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			var actual *Version
			if version, isAccepted := mergeVersions(testCase.stored, testCase.edit, now); isAccepted {
				actual = &version
			}
			if difference := cmp.Diff(testCase.expected, actual); difference != "" {
				t.Errorf("mismatch (-expected +actual):\n%s", difference)
			}
		})
	}
}
