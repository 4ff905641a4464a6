package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"larderly/server/internal/api"
	"larderly/server/internal/problem"
)

func TestIdlePollReturnsNoRecords(t *testing.T) {
	owner := startServer(t).createOwner()
	owner.addPantryItem()
	cursor := owner.getState().Cursor

	page := owner.getChanges(cursor)

	requireEqual(t, cursor, page.Cursor)
	requireEqual(t, 0, len(page.PantryItems))
	requireEqual(t, nil, page.Household)
}

func TestPollReturnsOnlyLaterChanges(t *testing.T) {
	owner := startServer(t).createOwner()
	member := owner.addMember()
	owner.putShoppingItem(uuid.New(), fields{"name": "Bread"})
	cursor := member.getState().Cursor

	added := owner.putShoppingItem(uuid.New())

	requireEqual(t, []api.ShoppingItem{added}, member.getChanges(cursor).ShoppingItems)
}

func TestDeletionIsATombstoneInChangesAndAbsentFromTheState(t *testing.T) {
	owner := startServer(t).createOwner()
	item := owner.addPantryItem()

	owner.putPantryItem(item.ID, fields{"deletedAt": startTime})

	requireEqual(t, api.PantryItemStateDeleted, owner.getChanges(item.Revision).PantryItems[0].State)
	requireEqual(t, 0, len(owner.getState().PantryItems))
}

func TestStateOmitsItemsFinishedLongAgo(t *testing.T) {
	server := startServer(t)
	owner := server.createOwner()
	owner.consume(owner.addPantryItem().ID, 1)
	requireEqual(t, 1, len(owner.getState().PantryItems))

	server.clock.set(startTime.AddDate(0, 0, 31))

	requireEqual(t, 0, len(owner.getState().PantryItems))
}

func TestCursorAheadOfTheHouseholdRestartsTheSync(t *testing.T) {
	owner := startServer(t).createOwner()
	item := owner.addPantryItem()

	page := owner.getChanges(item.Revision + 100)

	requireEqual(t, item.Revision, page.Cursor)
	requireEqual(t, 1, len(page.PantryItems))
}

// insertShoppingItems writes itemCount rows directly, which is faster than as many requests.
func (c *client) insertShoppingItems(itemCount int) {
	executeSQL(c.server.t, c.server.databaseURL, `
		WITH household AS (UPDATE households SET revision = revision + $2 WHERE id = $1 RETURNING id, revision)
		INSERT INTO shopping_items (id, household_id, name, canonical_name, checked, source, updated_at, revision)
		SELECT gen_random_uuid(), id, 'Milk', 'milk', false, 'manual', now(), revision - item_index
		FROM household, generate_series(0, $2 - 1) AS item_index`, c.household.ID, itemCount)
}

func TestPagesHoldAThousandRecordsAndSkipNone(t *testing.T) {
	owner := startServer(t).createOwner()
	owner.insertShoppingItems(999)
	owner.planMeal()
	owner.planMeal()
	owner.insertShoppingItems(5)

	first := owner.getState()
	second := owner.getChanges(first.Cursor)

	requireEqual(t, []bool{true, false}, []bool{first.HasMore, second.HasMore})
	requireEqual(t, []int{999, 1, 5, 1}, []int{len(first.ShoppingItems), len(first.MealPlanEntries), len(second.ShoppingItems), len(second.MealPlanEntries)})
}

func TestPollingDuringConcurrentWritesSkipsNoRecord(t *testing.T) {
	owner := startServer(t).createOwner()
	const writeCount = 40
	seenIDs := map[uuid.UUID]bool{}

	runConcurrently(writeCount+1, func(index int) {
		if index > 0 {
			owner.putShoppingItem(uuid.New())
			return
		}
		var cursor int64
		waitUntil(t, "every write is polled", func() bool {
			page := owner.getChanges(cursor)
			cursor = page.Cursor
			for _, item := range page.ShoppingItems {
				seenIDs[item.ID] = true
			}
			return len(seenIDs) == writeCount
		})
	})

	requireEqual(t, writeCount, len(seenIDs))
}

func TestOlderEditLoses(t *testing.T) {
	owner := startServer(t).createOwner()
	stored := owner.putShoppingItem(uuid.New(), fields{"checked": true})

	requireEqual(t, stored, owner.putShoppingItem(stored.ID, fields{"updatedAt": startTime.Add(-time.Hour)}))
}

func TestRetryFromAFastClockDoesNotWinTwice(t *testing.T) {
	owner := startServer(t).createOwner()
	id := uuid.New()
	fastClockEdit := fields{"name": "First", "updatedAt": startTime.Add(time.Hour), "mutationId": uuid.New()}
	owner.putShoppingItem(id, fastClockEdit)
	owner.putShoppingItem(id, fields{"name": "Second"})

	requireEqual(t, "Second", owner.putShoppingItem(id, fastClockEdit).Name)
}

// Regression case 17: a deleted item does not come back.
func TestOnlyARestoreClearsADeletion(t *testing.T) {
	owner := startServer(t).createOwner()
	id := owner.putShoppingItem(uuid.New()).ID
	deleted := owner.putShoppingItem(id, fields{"deletedAt": startTime})

	requireEqual(t, deleted, owner.putShoppingItem(id, fields{"checked": true}))
	requireEqual(t, nil, owner.putShoppingItem(id, fields{"isRestore": true}).DeletedAt)
}

// Regression case 1: a planned date is the same in every time zone.
func TestPlannedDateIgnoresTheTimeZone(t *testing.T) {
	server := startServer(t)
	for _, timeZone := range []string{"Europe/London", "America/Los_Angeles", "Pacific/Kiritimati"} {
		owner := server.createOwner(fields{"timeZone": timeZone})
		owner.planMeal(fields{"date": "2027-03-29"})

		requireEqual(t, "2027-03-29", owner.getState().MealPlanEntries[0].Date.String())
	}
}

func TestPlanningAnUnknownRecipeIsRefused(t *testing.T) {
	owner := startServer(t).createOwner()

	owner.putRecord("meal_plan_entry", uuid.New(), defaultMeal.with(fields{"recipeId": "stone-soup"})).requireProblem(404, problem.NotFound)
}

func TestEmptyCursorReturnsTheCurrentState(t *testing.T) {
	owner := startServer(t).createOwner()
	owner.addPantryItem()

	requireEqual(t, owner.getState(), decodeBody[api.SyncPage](owner.get("/sync?since=")))
}

func TestHouseholdHeaderIgnoresLetterCase(t *testing.T) {
	owner := startServer(t).createOwner()
	owner.header.Set("Larderly-Household", strings.ToUpper(owner.household.ID.String()))

	owner.get("/sync").requireSuccess()
}

func TestTimestampWithoutAFourDigitYearInUTCIsRefused(t *testing.T) {
	owner := startServer(t).createOwner()
	id := owner.addPantryItem().ID

	for _, timestamp := range []string{"9999-12-31T23:59:59-10:00", "0000-01-01T00:00:00+10:00"} {
		owner.sendEvent(uuid.New(), id, -0.1, fields{"at": timestamp}).requireProblem(400, problem.InvalidRequest)
	}
}

func TestDeletionBeatsALaterChangeOfUnitFamily(t *testing.T) {
	owner := startServer(t).createOwner()
	id := owner.addPantryItem().ID
	owner.putPantryItem(id, fields{"quantity": 2, "unit": "pcs"})

	deleted := owner.putPantryItem(id, fields{"updatedAt": startTime, "deletedAt": startTime})

	requireEqual(t, api.PantryItemStateDeleted, deleted.State)
	requireEqual(t, "pcs", deleted.Unit)
}
