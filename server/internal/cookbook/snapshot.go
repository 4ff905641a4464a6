package cookbook

import (
	"context"
	"slices"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/calendar"
	"larderly/server/internal/database"
	"larderly/server/internal/ingredient"
	"larderly/server/internal/quantity"
	"larderly/server/internal/recipe"
	"larderly/server/internal/suggestion"
)

// Snapshot is the state of one caller's household against which recipes are compared.
type Snapshot struct {
	Stock        *suggestion.Stock
	Profile      suggestion.Profile
	favouriteIDs []string
	timeZone     string
}

// LoadSnapshot reads the caller's stock, dietary profile and favourites.
func (s *Service) LoadSnapshot(ctx context.Context, caller auth.Caller) (*Snapshot, error) {
	household, err := s.DB.GetHousehold(ctx, caller.HouseholdID)
	if err != nil {
		return nil, err
	}
	stock, err := s.LoadStock(ctx, s.DB.Queries, household)
	if err != nil {
		return nil, err
	}
	favouriteIDs, err := s.DB.ListFavouriteRecipeIDs(ctx, caller.UserID)
	if err != nil {
		return nil, err
	}
	return &Snapshot{Stock: stock, Profile: s.newProfile(household), favouriteIDs: favouriteIDs, timeZone: household.TimeZone}, nil
}

// LoadStock reads the household's active items through queries, which may belong to a transaction.
func (s *Service) LoadStock(ctx context.Context, queries *database.Queries, household database.Household) (*suggestion.Stock, error) {
	today, err := calendar.DateIn(s.Clock(), household.TimeZone)
	if err != nil {
		return nil, err
	}
	rows, err := queries.ListStock(ctx, household.ID)
	if err != nil {
		return nil, err
	}
	items := make([]*suggestion.StockItem, len(rows))
	for index, row := range rows {
		items[index] = &suggestion.StockItem{
			ID:         row.ID,
			Name:       row.Name,
			Food:       s.Foods.FindFood(row.CanonicalName),
			Quantity:   quantity.Quantity{Amount: row.Quantity, Unit: row.Unit},
			ExpiryDate: row.ExpiryDate,
		}
		if row.UnitPrice != nil {
			items[index].UnitPrice = *row.UnitPrice
		}
	}
	staples := make([]*ingredient.Food, len(household.Staples))
	for index, canonicalName := range household.Staples {
		staples[index] = s.Foods.FindFood(canonicalName)
	}
	return s.Engine.NewStock(items, staples, s.newProfile(household), today), nil
}

func (s *Service) newProfile(household database.Household) suggestion.Profile {
	return s.Engine.NewProfile(suggestion.Restrictions{
		Allergens: household.Allergens, CustomFlags: household.CustomFlags, Diets: household.Diets,
	})
}

// MatchRecipe compares candidate with the snapshot.
func (s *Snapshot) MatchRecipe(candidate *recipe.Recipe) *suggestion.Match {
	return suggestion.MatchRecipe(candidate, s.Stock, s.Profile)
}

// SummarizeMatches returns the API form of each match.
func (s *Snapshot) SummarizeMatches(matches []*suggestion.Match) []api.RecipeSummary {
	summaries := make([]api.RecipeSummary, len(matches))
	for index, match := range matches {
		summaries[index] = s.summarizeMatch(match)
	}
	return summaries
}

func (s *Snapshot) isFavourite(candidate *recipe.Recipe) bool {
	return slices.Contains(s.favouriteIDs, candidate.ID)
}
