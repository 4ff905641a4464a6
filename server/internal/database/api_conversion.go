package database

import "larderly/server/internal/api"

// ConvertRows returns the API form of each row.
func ConvertRows[Result any, Row interface{ ToAPI() Result }](rows []Row) []Result {
	results := make([]Result, len(rows))
	for index, row := range rows {
		results[index] = row.ToAPI()
	}
	return results
}

// ToAPI returns the user as the API reports it.
func (u User) ToAPI() api.User {
	return api.User{ID: u.ID, Email: u.Email, DisplayName: u.DisplayName, HouseholdID: u.HouseholdID, Role: u.Role}
}

// ToAPI returns the member as the API reports it.
func (m ListMembersRow) ToAPI() api.Member {
	role := api.RoleMember
	if m.IsOwner {
		role = api.RoleOwner
	}
	return api.Member{ID: m.ID, DisplayName: m.DisplayName, Role: role}
}

// ToAPI returns the item as the API reports it.
func (i PantryItem) ToAPI() api.PantryItem {
	state := i.State
	if i.DeletedAt != nil {
		state = api.PantryItemStateDeleted
	}
	return api.PantryItem{
		ID:                  i.ID,
		HouseholdID:         i.HouseholdID,
		SourceLineID:        i.SourceLineID,
		Name:                i.Name,
		CanonicalName:       i.CanonicalName,
		Quantity:            i.Quantity,
		PurchasedQuantity:   i.PurchasedQuantity,
		IsQuantityEstimated: i.IsQuantityEstimated,
		Unit:                i.Unit,
		Location:            i.Location,
		ExpiryDate:          i.ExpiryDate,
		IsExpiryEstimated:   i.IsExpiryEstimated,
		OpenedOn:            i.OpenedOn,
		Price:               i.Price,
		UnitPrice:           i.UnitPrice,
		StoreName:           i.StoreName,
		PurchasedOn:         i.PurchasedOn,
		State:               state,
		UpdatedAt:           i.UpdatedAt,
		DeletedAt:           i.DeletedAt,
		Revision:            i.Revision,
	}
}

// ToAPI returns the event as the API reports it.
func (e PantryEvent) ToAPI() api.PantryEvent {
	return api.PantryEvent{
		ID:              e.ID,
		PantryItemID:    e.PantryItemID,
		Kind:            e.Kind,
		QuantityDelta:   e.QuantityDelta,
		Unit:            e.Unit,
		ValueRescued:    e.ValueRescued,
		ValueDiscarded:  e.ValueDiscarded,
		At:              e.At,
		CookSessionID:   e.CookSessionID,
		ReversesEventID: e.ReversesEventID,
		Revision:        e.Revision,
	}
}

// ToAPI returns the item as the API reports it.
func (i ShoppingItem) ToAPI() api.ShoppingItem {
	return api.ShoppingItem{
		ID:            i.ID,
		HouseholdID:   i.HouseholdID,
		Name:          i.Name,
		CanonicalName: i.CanonicalName,
		Quantity:      i.Quantity,
		Unit:          i.Unit,
		Note:          i.Note,
		Checked:       i.Checked,
		Source:        i.Source,
		UpdatedAt:     i.UpdatedAt,
		DeletedAt:     i.DeletedAt,
		Revision:      i.Revision,
	}
}

// ToAPI returns the entry as the API reports it.
func (e MealPlanEntry) ToAPI() api.MealPlanEntry {
	return api.MealPlanEntry{
		ID:          e.ID,
		HouseholdID: e.HouseholdID,
		RecipeID:    e.RecipeID,
		Date:        e.Date,
		Slot:        e.Slot,
		Servings:    e.Servings,
		UpdatedAt:   e.UpdatedAt,
		DeletedAt:   e.DeletedAt,
		Revision:    e.Revision,
	}
}

// ToAPI returns the session as the API reports it.
func (s CookSession) ToAPI() api.CookSession {
	return api.CookSession{
		ID:              s.ID,
		HouseholdID:     s.HouseholdID,
		UserID:          s.UserID,
		RecipeID:        s.RecipeID,
		MealPlanEntryID: s.MealPlanEntryID,
		Servings:        s.Servings,
		State:           s.State,
		StartedAt:       s.StartedAt,
		FinishedAt:      s.FinishedAt,
		UpdatedAt:       s.UpdatedAt,
		Revision:        s.Revision,
	}
}

// ToAPI returns the message as the API reports it, without its recipe summaries.
func (m ChatMessage) ToAPI() api.ChatMessage {
	return api.ChatMessage{
		ID:        m.ID,
		Role:      m.Role,
		Text:      m.Text,
		RecipeIds: m.RecipeIds,
		Reasons:   m.Reasons,
		Recipes:   []api.RecipeSummary{},
		Params:    m.Params,
		At:        m.At,
	}
}
