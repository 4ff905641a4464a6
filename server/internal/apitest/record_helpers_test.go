package apitest

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"larderly/server/internal/api"
)

var (
	defaultPantryItem   = fields{"name": "Milk", "unit": "l", "location": "fridge", "expiryDate": today.AddDays(10)}
	defaultShoppingItem = fields{"name": "Milk", "checked": false, "source": "manual"}
	defaultMeal         = fields{"recipeId": "cheese-omelette", "date": today, "slot": "dinner"}
	defaultCookSession  = fields{"recipeId": "cheese-omelette", "servings": 2, "state": "cooking", "startedAt": startTime}
)

// putRecord stamps the record with the server's time, unless it has an updatedAt.
func (c *client) putRecord(recordType string, id uuid.UUID, record fields) response {
	c.t.Helper()
	return c.send("PUT", fmt.Sprintf("/records/%s/%s", recordType, id), fields{"updatedAt": c.server.clock.read()}.with(record))
}

func (c *client) putPantryItem(id uuid.UUID, overrides ...fields) api.PantryItem {
	c.t.Helper()
	return decodeBody[api.PantryItem](c.putRecord("pantry_item", id, defaultPantryItem.with(overrides...)))
}

func (c *client) addPantryItem(overrides ...fields) api.PantryItem {
	c.t.Helper()
	return c.putPantryItem(uuid.New(), fields{"quantity": 1}.with(overrides...))
}

func (c *client) putShoppingItem(id uuid.UUID, overrides ...fields) api.ShoppingItem {
	c.t.Helper()
	return decodeBody[api.ShoppingItem](c.putRecord("shopping_item", id, defaultShoppingItem.with(overrides...)))
}

func (c *client) planMeal(overrides ...fields) api.MealPlanEntry {
	c.t.Helper()
	return decodeBody[api.MealPlanEntry](c.putRecord("meal_plan_entry", uuid.New(), defaultMeal.with(overrides...)))
}

func (c *client) sendEvent(eventID, itemID uuid.UUID, quantityDelta float64, overrides ...fields) response {
	c.t.Helper()
	event := fields{"pantryItemId": itemID, "kind": "used", "quantityDelta": quantityDelta, "at": c.server.clock.read()}
	return c.putRecord("pantry_event", eventID, event.with(overrides...))
}

func (c *client) consume(itemID uuid.UUID, amount float64, overrides ...fields) api.PantryEvent {
	c.t.Helper()
	return decodeBody[api.PantryEvent](c.sendEvent(uuid.New(), itemID, -amount, overrides...))
}

func (c *client) undoEvent(event api.PantryEvent) response {
	c.t.Helper()
	return c.sendEvent(uuid.New(), event.PantryItemID, 0, fields{"reversesEventId": event.ID})
}

// startCooking returns the path of a new cook session.
func (c *client) startCooking(overrides ...fields) string {
	c.t.Helper()
	id := uuid.New()
	c.putRecord("cook_session", id, defaultCookSession.with(overrides...)).requireSuccess()
	return "/cook-sessions/" + id.String()
}

func (c *client) getState() api.SyncPage {
	c.t.Helper()
	return decodeBody[api.SyncPage](c.get("/sync"))
}

func (c *client) getChanges(since int64) api.SyncPage {
	c.t.Helper()
	return decodeBody[api.SyncPage](c.get(fmt.Sprint("/sync?since=", since)))
}

func (c *client) getPantryItem(id uuid.UUID) api.PantryItem {
	c.t.Helper()
	items := c.getChanges(0).PantryItems
	index := slices.IndexFunc(items, func(item api.PantryItem) bool { return item.ID == id })
	if index < 0 {
		c.t.Fatalf("pantry item %s is not in the sync page", id)
	}
	return items[index]
}

func (c *client) getSavings() api.Savings {
	c.t.Helper()
	return decodeBody[api.Savings](c.get("/savings"))
}

func mapValues[Input, Output any](inputs []Input, convert func(Input) Output) []Output {
	outputs := make([]Output, len(inputs))
	for index, input := range inputs {
		outputs[index] = convert(input)
	}
	return outputs
}
