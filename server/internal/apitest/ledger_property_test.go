package apitest

import (
	"flag"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"pgregory.net/rapid"

	"larderly/server/internal/api"
)

func init() {
	// A fixed seed and few checks keep the run repeatable and quick. Command-line flags override both.
	_ = flag.Set("rapid.seed", "1")
	_ = flag.Set("rapid.checks", "15")
}

// ledgerModel sends random requests about one item.
type ledgerModel struct {
	owner     *client
	itemID    uuid.UUID
	events    []api.PantryEvent
	cookPaths []string
}

func drawAmount(t *rapid.T) float64 {
	return float64(rapid.IntRange(1, 4000).Draw(t, "amountInTenths")) / 10
}

func (m *ledgerModel) editItem(t *rapid.T) {
	unit := rapid.SampledFrom([]string{"g", "g", "kg"}).Draw(t, "unit")
	edit := fields{"unit": unit, "quantity": nil}
	if rapid.Bool().Draw(t, "hasQuantity") {
		edit["quantity"] = drawAmount(t)
	}
	if rapid.Bool().Draw(t, "hasNewPrice") {
		edit["unitPrice"] = 1 / drawAmount(t)
	}
	m.owner.putPantryItem(m.itemID, expiringButter, edit)
}

func (m *ledgerModel) consume(t *rapid.T) {
	kind := rapid.SampledFrom([]string{"used", "discard"}).Draw(t, "kind")
	m.events = append(m.events, m.owner.consume(m.itemID, drawAmount(t), fields{"kind": kind, "unit": "g"}))
}

func (m *ledgerModel) retryOrUndoEvent(t *rapid.T) {
	if len(m.events) == 0 {
		return
	}
	event := rapid.SampledFrom(m.events).Draw(t, "event")
	if rapid.Bool().Draw(t, "isUndo") {
		m.owner.undoEvent(event).requireSuccess()
	} else {
		m.owner.sendEvent(event.ID, m.itemID, -1).requireSuccess()
	}
}

func (m *ledgerModel) confirmCook(t *rapid.T, cookPath string) {
	deductions := []fields{{"pantryItemId": m.itemID, "quantity": drawAmount(t), "unit": "g"}}
	m.owner.send("POST", cookPath+"/confirm", fields{"deductions": deductions}).requireSuccess()
}

func (m *ledgerModel) cook(t *rapid.T) {
	cookPath := m.owner.startCooking()
	m.cookPaths = append(m.cookPaths, cookPath)
	m.confirmCook(t, cookPath)
}

func (m *ledgerModel) retryOrUndoCook(t *rapid.T) {
	if len(m.cookPaths) == 0 {
		return
	}
	cookPath := rapid.SampledFrom(m.cookPaths).Draw(t, "cookPath")
	if rapid.Bool().Draw(t, "isUndo") {
		m.owner.send("POST", cookPath+"/undo", nil).requireSuccess()
	} else {
		m.confirmCook(t, cookPath)
	}
}

func (m *ledgerModel) checkInvariants(t *rapid.T) {
	page := m.owner.getChanges(0)
	item := page.PantryItems[0]
	var deltaSum, rescuedSum decimal.Decimal
	for _, event := range page.PantryEvents {
		deltaSum, rescuedSum = deltaSum.Add(event.QuantityDelta), rescuedSum.Add(event.ValueRescued)
	}
	requireEqual(t, item.Quantity, deltaSum)
	requireEqual(t, item.Quantity.IsPositive(), item.State == api.PantryItemStateActive)
	requireEqual(t, rescuedSum, m.owner.getSavings().Rescued)
	if rescuedSum.IsNegative() || rescuedSum.GreaterThan(*item.Price) {
		t.Fatalf("rescued value %s is outside the range from 0 to the price %s", rescuedSum, item.Price)
	}
}

func TestQuantityIsTheSumOfEventsAndRescuedValueStaysWithinThePrice(t *testing.T) {
	server := startServer(t)
	rapid.Check(t, func(t *rapid.T) {
		owner := server.createOwner()
		owner.t = t
		model := &ledgerModel{owner: owner, itemID: owner.addPantryItem(expiringButter).ID}
		t.Repeat(map[string]func(*rapid.T){
			"editItem":         model.editItem,
			"consume":          model.consume,
			"retryOrUndoEvent": model.retryOrUndoEvent,
			"cook":             model.cook,
			"retryOrUndoCook":  model.retryOrUndoCook,
			"":                 model.checkInvariants,
		})
	})
}
