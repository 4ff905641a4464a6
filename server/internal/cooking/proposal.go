package cooking

import (
	"context"

	"github.com/google/uuid"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/database"
	"larderly/server/internal/suggestion"
)

// ProposeForSession returns what the cook session's recipe takes from the current pantry.
func (s *Service) ProposeForSession(ctx context.Context, caller auth.Caller, id uuid.UUID) (api.DeductionProposal, error) {
	session, err := getSession(ctx, s.DB.Queries, caller.HouseholdID, id)
	if err != nil {
		return api.DeductionProposal{}, err
	}
	return s.ProposeForRecipe(ctx, caller, session.RecipeID, session.Servings)
}

// ProposeForRecipe returns what servings of a recipe take from the current pantry.
func (s *Service) ProposeForRecipe(ctx context.Context, caller auth.Caller, recipeID string, servings int) (api.DeductionProposal, error) {
	household, err := s.DB.GetHousehold(ctx, caller.HouseholdID)
	if err != nil {
		return api.DeductionProposal{}, err
	}
	deductions, err := s.proposeDeductions(ctx, s.DB.Queries, household, recipeID, servings)
	return api.DeductionProposal{Deductions: deductions}, err
}

func (s *Service) proposeDeductions(
	ctx context.Context, queries *database.Queries, household database.Household, recipeID string, servings int,
) ([]api.ProposedDeduction, error) {
	cookedRecipe, err := s.Cookbook.FindRecipe(recipeID)
	if err != nil {
		return nil, err
	}
	stock, err := s.Cookbook.LoadStock(ctx, queries, household)
	if err != nil {
		return nil, err
	}
	rows := []api.ProposedDeduction{}
	for _, deduction := range suggestion.ProposeDeductions(cookedRecipe, servings, stock) {
		item := deduction.Item
		row := api.ProposedDeduction{
			PantryItemID:      item.ID,
			Name:              item.Name,
			CanonicalName:     item.Food.Name,
			Quantity:          deduction.Amount,
			Unit:              item.Quantity.Unit,
			Precision:         api.DeductionPrecision(deduction.Precision),
			AvailableQuantity: item.Quantity.Amount,
			IngredientIndexes: deduction.IngredientIndexes,
		}
		if suggestion.IsExpiring(item.ExpiryDate, stock.Today) {
			row.RescuedUnitPrice = item.UnitPrice
		}
		rows = append(rows, row)
	}
	return rows, nil
}
