package apitest

import (
	"path"
	"testing"

	"github.com/google/uuid"

	"larderly/server/internal/api"
	"larderly/server/internal/problem"
)

// sixEggs cost 3.00. The default cook session uses 4 eggs for 2 servings.
var sixEggs = fields{"name": "Eggs", "quantity": 6, "unit": "pcs", "unitPrice": 0.5, "expiryDate": today.AddDays(1)}

func newDeductions(itemID uuid.UUID, amount float64, unit string) fields {
	return fields{"deductions": []fields{{"pantryItemId": itemID, "quantity": amount, "unit": unit}}}
}

func TestProposalScalesWithServings(t *testing.T) {
	owner := startServer(t).createOwner()
	eggs := owner.addPantryItem(sixEggs)

	proposal := decodeBody[api.DeductionProposal](owner.get(owner.startCooking(fields{"servings": 1}) + "/deductions"))

	requireEqual(t, eggs.ID, proposal.Deductions[0].PantryItemID)
	requireDecimal(t, "2", proposal.Deductions[0].Quantity)
}

// Regression case 12: a double tap and a replay deduct once.
func TestConcurrentConfirmsOfOneSessionDeductOnce(t *testing.T) {
	owner := startServer(t).createOwner()
	eggs := owner.addPantryItem(sixEggs)
	cookPath := owner.startCooking()

	runConcurrently(8, func(int) {
		requireDecimal(t, "2", decodeBody[api.CookResult](owner.send("POST", cookPath+"/confirm", fields{})).ValueRescued)
	})

	requireDecimal(t, "2", owner.getPantryItem(eggs.ID).Quantity)
	requireEqual(t, 1, len(owner.getChanges(eggs.Revision).PantryEvents))
}

// Regression case 12: an undo restores the quantity and the value, and a late replay changes nothing.
func TestUndoRestoresThePantryAndSurvivesAReplay(t *testing.T) {
	owner := startServer(t).createOwner()
	eggs := owner.addPantryItem(sixEggs)
	cookPath := owner.startCooking()
	owner.send("POST", cookPath+"/confirm", nil).requireSuccess()

	owner.send("POST", cookPath+"/undo", nil).requireSuccess()
	owner.send("POST", cookPath+"/confirm", nil).requireSuccess()

	requireDecimal(t, "6", owner.getPantryItem(eggs.ID).Quantity)
	requireDecimal(t, "0", owner.getSavings().Rescued)
}

func TestConcurrentConfirmsOfDifferentSessionsAllDeduct(t *testing.T) {
	owner := startServer(t).createOwner()
	eggs := owner.addPantryItem(sixEggs, fields{"quantity": 36})

	runConcurrently(8, func(int) { owner.send("POST", owner.startCooking()+"/confirm", nil).requireSuccess() })

	requireDecimal(t, "4", owner.getPantryItem(eggs.ID).Quantity)
}

// Regression case 11: the price per gram is not rounded.
func TestTwoHalvesRescueTheWholePrice(t *testing.T) {
	owner := startServer(t).createOwner()
	butter := owner.addPantryItem(expiringButter)

	for range 2 {
		result := decodeBody[api.CookResult](owner.send("POST", owner.startCooking()+"/confirm", newDeductions(butter.ID, 250, "g")))
		requireDecimal(t, "3", result.ValueRescued)
	}

	requireDecimal(t, "6", owner.getSavings().Rescued)
}

func TestEmptyDeductionListDeductsNothing(t *testing.T) {
	owner := startServer(t).createOwner()
	eggs := owner.addPantryItem(sixEggs)

	owner.send("POST", owner.startCooking()+"/confirm", fields{"deductions": []fields{}}).requireSuccess()

	requireDecimal(t, "6", owner.getPantryItem(eggs.ID).Quantity)
}

func TestNegativeDeductionIsRefused(t *testing.T) {
	owner := startServer(t).createOwner()

	owner.send("POST", owner.startCooking()+"/confirm", newDeductions(owner.addPantryItem(sixEggs).ID, -1, "pcs")).requireProblem(400, problem.InvalidRequest)
}

func TestAnotherHouseholdsItemRefusesTheWholeConfirmation(t *testing.T) {
	server := startServer(t)
	owner := server.createOwner()
	eggs := owner.addPantryItem(sixEggs)
	cookPath := owner.startCooking()

	owner.send("POST", cookPath+"/confirm", fields{"deductions": []fields{
		{"pantryItemId": eggs.ID, "quantity": 4, "unit": "pcs"},
		{"pantryItemId": server.createOwner().addPantryItem(sixEggs).ID, "quantity": 4, "unit": "pcs"},
	}}).requireProblem(404, problem.NotFound)

	requireDecimal(t, "6", owner.getPantryItem(eggs.ID).Quantity)
	requireDecimal(t, "2", decodeBody[api.CookResult](owner.send("POST", cookPath+"/confirm", nil)).PantryItems[0].Quantity)
}

func TestItemThatShrankSinceTheReviewIsClampedAtZero(t *testing.T) {
	owner := startServer(t).createOwner()
	eggs := owner.addPantryItem(sixEggs)
	owner.consume(eggs.ID, 5)

	result := decodeBody[api.CookResult](owner.send("POST", owner.startCooking()+"/confirm", newDeductions(eggs.ID, 4, "pcs")))

	requireDecimal(t, "0", result.PantryItems[0].Quantity)
	requireDecimal(t, "0.5", result.ValueRescued)
}

func TestOfflineConfirmIsValuedAtItsOwnTime(t *testing.T) {
	server := startServer(t)
	owner := server.createOwner()
	owner.addPantryItem(sixEggs)
	cookPath := owner.startCooking()
	deductions := decodeBody[api.DeductionProposal](owner.get(cookPath + "/deductions")).Deductions
	server.clock.set(startTime.AddDate(0, 0, 5))

	result := decodeBody[api.CookResult](owner.send("POST", cookPath+"/confirm", fields{"deductions": deductions, "at": startTime}))

	requireDecimal(t, "2", result.ValueRescued)
}

func TestOnlyConfirmSetsDone(t *testing.T) {
	owner := startServer(t).createOwner()

	owner.putRecord("cook_session", uuid.New(), defaultCookSession.with(fields{"state": "done"})).requireProblem(400, problem.InvalidRequest)
}

func TestConfirmedSessionIgnoresLaterEdits(t *testing.T) {
	owner := startServer(t).createOwner()
	cookPath := owner.startCooking()
	owner.send("POST", cookPath+"/confirm", nil).requireSuccess()

	session := decodeBody[api.CookSession](owner.putRecord("cook_session", uuid.MustParse(path.Base(cookPath)), defaultCookSession))

	requireEqual(t, api.CookStateDone, session.State)
}

func TestAbandonedSessionCannotBeConfirmed(t *testing.T) {
	owner := startServer(t).createOwner()

	owner.send("POST", owner.startCooking(fields{"state": "abandoned"})+"/confirm", nil).requireProblem(409, problem.StateConflict)
}

func TestNullDeductionListAppliesTheProposal(t *testing.T) {
	owner := startServer(t).createOwner()
	eggs := owner.addPantryItem(sixEggs)

	owner.send("POST", owner.startCooking()+"/confirm", fields{"deductions": nil}).requireSuccess()

	requireDecimal(t, "2", owner.getPantryItem(eggs.ID).Quantity)
}

func TestFlaggedFoodIsNotDeductedAsASubstitute(t *testing.T) {
	owner := startServer(t).createOwner(fields{"customFlags": []string{"red leicester"}})
	owner.addPantryItem(fields{"name": "Red Leicester", "quantity": 300, "unit": "g", "expiryDate": today})
	cheddar := owner.addPantryItem(fields{"name": "Cheddar", "quantity": 300, "unit": "g"})

	proposal := decodeBody[api.DeductionProposal](owner.get(owner.startCooking() + "/deductions"))

	requireEqual(t, []uuid.UUID{cheddar.ID}, mapValues(proposal.Deductions, func(row api.ProposedDeduction) uuid.UUID { return row.PantryItemID }))
}

var eggsByWeight = fields{"quantity": 300, "unit": "g", "unitPrice": 0.01}

func newEggAndButterDeductions(eggsID, butterID uuid.UUID) fields {
	return fields{"deductions": []fields{
		{"pantryItemId": eggsID, "quantity": 4, "unit": "pcs"},
		{"pantryItemId": butterID, "quantity": 250, "unit": "g"},
	}}
}

func TestConfirmSkipsOnlyTheItemWhoseUnitFamilyChanged(t *testing.T) {
	owner := startServer(t).createOwner()
	eggs, butter := owner.addPantryItem(sixEggs), owner.addPantryItem(expiringButter)
	owner.putPantryItem(eggs.ID, sixEggs, eggsByWeight)

	result := decodeBody[api.CookResult](owner.send("POST", owner.startCooking()+"/confirm", newEggAndButterDeductions(eggs.ID, butter.ID)))

	requireEqual(t, api.CookStateDone, result.CookSession.State)
	requireDecimal(t, "3", result.ValueRescued)
	requireDecimal(t, "250", owner.getPantryItem(butter.ID).Quantity)
	requireDecimal(t, "300", owner.getPantryItem(eggs.ID).Quantity)
}

func TestUndoSkipsOnlyTheItemWhoseUnitFamilyChanged(t *testing.T) {
	owner := startServer(t).createOwner()
	eggs, butter := owner.addPantryItem(sixEggs), owner.addPantryItem(expiringButter)
	cookPath := owner.startCooking()
	owner.send("POST", cookPath+"/confirm", newEggAndButterDeductions(eggs.ID, butter.ID)).requireSuccess()
	owner.putPantryItem(eggs.ID, sixEggs, eggsByWeight)

	owner.send("POST", cookPath+"/undo", nil).requireSuccess()

	requireDecimal(t, "500", owner.getPantryItem(butter.ID).Quantity)
	requireDecimal(t, "300", owner.getPantryItem(eggs.ID).Quantity)
}
