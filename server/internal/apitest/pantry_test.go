package apitest

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"larderly/server/internal/api"
	"larderly/server/internal/problem"
)

// expiringButter costs 6.00.
var expiringButter = fields{"name": "Butter", "quantity": 500, "unit": "g", "unitPrice": 0.012, "expiryDate": today.AddDays(1)}

func TestServerFillsTheCanonicalName(t *testing.T) {
	owner := startServer(t).createOwner()
	for name, expected := range map[string]string{"Tomatoes": "tomato", "ZUCCHINI": "courgette", "Hummus": "hummus", "Zorbles": "zorble"} {
		requireEqual(t, expected, owner.addPantryItem(fields{"name": name}).CanonicalName)
	}
}

// Regression case 10: no floating-point residue.
func TestTenDeductionsOfATenthFinishAnItem(t *testing.T) {
	owner := startServer(t).createOwner()
	id := owner.addPantryItem().ID

	for range 10 {
		owner.consume(id, 100, fields{"unit": "ml"})
	}

	requireDecimal(t, "0", owner.getPantryItem(id).Quantity)
	requireEqual(t, api.PantryItemStateUsed, owner.getPantryItem(id).State)
}

func TestEventIsAppliedOnce(t *testing.T) {
	owner := startServer(t).createOwner()
	itemID, eventID := owner.addPantryItem().ID, uuid.New()

	runConcurrently(5, func(int) { owner.sendEvent(eventID, itemID, -0.25).requireSuccess() })

	requireDecimal(t, "0.75", owner.getPantryItem(itemID).Quantity)
}

func TestConsumptionIsClampedAtZero(t *testing.T) {
	owner := startServer(t).createOwner()

	requireDecimal(t, "-1", owner.consume(owner.addPantryItem().ID, 3).QuantityDelta)
}

func TestInvalidEventsAreRefused(t *testing.T) {
	owner := startServer(t).createOwner()
	id := owner.addPantryItem().ID

	owner.sendEvent(uuid.New(), id, 1).requireProblem(400, problem.InvalidRequest)
	owner.sendEvent(uuid.New(), id, -1, fields{"kind": "cook_deduct"}).requireProblem(400, problem.InvalidRequest)
	owner.sendEvent(uuid.New(), id, -1, fields{"unit": "kg"}).requireProblem(400, problem.UnitMismatch)
}

func TestEditWithoutAQuantityKeepsAnotherDevicesConsumption(t *testing.T) {
	owner := startServer(t).createOwner()
	id := owner.addPantryItem().ID
	owner.consume(id, 0.4)

	requireDecimal(t, "0.6", owner.putPantryItem(id, fields{"location": "freezer"}).Quantity)
}

func TestReplayedCreationDoesNotResetTheQuantity(t *testing.T) {
	owner := startServer(t).createOwner()
	creation := fields{"quantity": 1, "updatedAt": startTime}
	id := owner.addPantryItem(creation).ID
	owner.consume(id, 0.4)

	requireDecimal(t, "0.6", owner.putPantryItem(id, creation).Quantity)
}

func TestTypedQuantityIsAnEditEvent(t *testing.T) {
	owner := startServer(t).createOwner()
	item := owner.addPantryItem()

	owner.putPantryItem(item.ID, fields{"quantity": 2.5})

	event := owner.getChanges(item.Revision).PantryEvents[0]
	requireEqual(t, api.PantryEventKindEdit, event.Kind)
	requireDecimal(t, "1.5", event.QuantityDelta)
}

func TestUndoConvertsToTheItemsNewUnit(t *testing.T) {
	owner := startServer(t).createOwner()
	id := owner.addPantryItem().ID
	event := owner.consume(id, 0.25)
	requireDecimal(t, "750", owner.putPantryItem(id, fields{"unit": "ml"}).Quantity)

	owner.undoEvent(event).requireSuccess()

	requireDecimal(t, "1000", owner.getPantryItem(id).Quantity)
}

func TestEventIsUndoneOnce(t *testing.T) {
	owner := startServer(t).createOwner()
	id := owner.addPantryItem(expiringButter).ID
	event := owner.consume(id, 500)

	runConcurrently(3, func(int) { owner.undoEvent(event).requireSuccess() })

	requireDecimal(t, "500", owner.getPantryItem(id).Quantity)
	requireEqual(t, api.PantryItemStateActive, owner.getPantryItem(id).State)
	requireDecimal(t, "0", owner.getSavings().Rescued)
}

func TestOnlyFoodDueWithinThreeDaysIsRescued(t *testing.T) {
	owner := startServer(t).createOwner()
	for daysLeft, expected := range map[int]string{-1: "0", 0: "6", 3: "6", 4: "0"} {
		id := owner.addPantryItem(expiringButter, fields{"expiryDate": today.AddDays(daysLeft)}).ID

		requireDecimal(t, expected, owner.consume(id, 500).ValueRescued)
	}
}

func TestRefilledItemRescuesNoMoreThanItCost(t *testing.T) {
	owner := startServer(t).createOwner()
	id := owner.addPantryItem(expiringButter).ID
	owner.consume(id, 400)
	owner.putPantryItem(id, expiringButter)

	owner.consume(id, 500)

	requireDecimal(t, "6", owner.getSavings().Rescued)
}

func TestCorrectedPriceRevaluesWhatWasRescued(t *testing.T) {
	owner := startServer(t).createOwner()
	id := owner.addPantryItem(expiringButter, fields{"unitPrice": 0.12}).ID
	owner.consume(id, 250)

	owner.putPantryItem(id, expiringButter, fields{"quantity": nil})

	requireDecimal(t, "3", owner.getSavings().Rescued)
}

func TestSavingsWithoutPrices(t *testing.T) {
	owner := startServer(t).createOwner()
	owner.consume(owner.addPantryItem(fields{"expiryDate": today}).ID, 1)

	savings := owner.getSavings()

	requireEqual(t, false, savings.HasPrices)
	requireEqual(t, 1, savings.RescuedItemCount)
}

func TestSavingsRankTheFoodsMostOftenDiscarded(t *testing.T) {
	owner := startServer(t).createOwner()
	discard := fields{"kind": "discard"}
	owner.consume(owner.addPantryItem(expiringButter).ID, 500, discard)
	owner.consume(owner.addPantryItem().ID, 1, discard)
	owner.consume(owner.addPantryItem().ID, 1, discard)

	savings := owner.getSavings()

	requireEqual(t, []string{"milk", "butter"}, mapValues(savings.MostDiscarded, func(food api.DiscardedFood) string { return food.CanonicalName }))
	requireDecimal(t, "6", savings.Discarded)
	requireDecimal(t, "0", savings.Rescued)
}

// Regression case 2: "today" and the month change at local midnight.
func TestRescueCountsInTheLocalMonth(t *testing.T) {
	for _, testCase := range []struct{ timeZone, instant, localDate string }{
		{"Australia/Adelaide", "2027-01-31T21:30:00Z", "2027-02-01"},
		{"America/Los_Angeles", "2027-02-01T07:30:00Z", "2027-01-31"},
		{"Europe/London", "2027-03-31T23:30:00Z", "2027-04-01"}, // After the change to summer time.
	} {
		t.Run(testCase.timeZone, func(t *testing.T) {
			server := startServer(t)
			instant, err := time.Parse(time.RFC3339, testCase.instant)
			requireNoError(t, err)
			server.clock.set(instant)
			owner := server.createOwner(fields{"timeZone": testCase.timeZone})

			owner.consume(owner.addPantryItem(fields{"unitPrice": 2, "expiryDate": testCase.localDate}).ID, 1)

			savings := owner.getSavings()
			requireEqual(t, testCase.localDate[:7], savings.Months[5].Month)
			requireDecimal(t, "2", savings.Rescued)
		})
	}
}

func TestEarlierMonthsAreNotPartOfTheCurrentFigure(t *testing.T) {
	server := startServer(t)
	owner := server.createOwner()
	owner.consume(owner.addPantryItem(expiringButter).ID, 500)

	server.clock.set(startTime.AddDate(0, 1, 0))

	savings := owner.getSavings()
	requireDecimal(t, "0", savings.Rescued)
	requireDecimal(t, "6", savings.Months[4].Rescued)
}

func TestPriceAndQuantityEditedInProportionAreBothStored(t *testing.T) {
	owner := startServer(t).createOwner()
	id := owner.addPantryItem(expiringButter).ID

	item := owner.putPantryItem(id, expiringButter, fields{"quantity": 1000, "price": 12})

	requireDecimal(t, "12", *item.Price)
}

func TestRemovingAndRestoringAPriceKeepsWhatWasRescued(t *testing.T) {
	owner := startServer(t).createOwner()
	id := owner.addPantryItem(expiringButter).ID
	owner.consume(id, 250)

	owner.putPantryItem(id, expiringButter, fields{"quantity": nil, "unitPrice": nil})
	owner.putPantryItem(id, expiringButter, fields{"quantity": nil})

	requireDecimal(t, "3", owner.getSavings().Rescued)
}

func TestPriceEnteredAfterARemovalLimitsWhatWasRescued(t *testing.T) {
	owner := startServer(t).createOwner()
	id := owner.addPantryItem(expiringButter).ID
	owner.consume(id, 250)

	owner.putPantryItem(id, expiringButter, fields{"quantity": nil, "unitPrice": nil})
	owner.putPantryItem(id, expiringButter, fields{"quantity": nil, "unitPrice": 0.003})

	requireDecimal(t, "1.5", owner.getSavings().Rescued)
}
