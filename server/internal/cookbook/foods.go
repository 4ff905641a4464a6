package cookbook

import (
	"context"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/foodlookup"
	"larderly/server/internal/ingredient"
	"larderly/server/internal/suggestion"
	"larderly/server/internal/usertext"
)

// ListIngredients returns the catalogue, which devices cache for offline entry.
func (s *Service) ListIngredients() api.IngredientList {
	foods := s.Foods.Catalogue.Foods()
	list := api.IngredientList{
		Ingredients:       make([]api.Ingredient, len(foods)),
		Aisles:            ingredient.Aisles,
		FallbackShelfLife: convertShelfLife(foodlookup.UnknownFoodShelfLife),
	}
	for index, food := range foods {
		list.Ingredients[index] = convertFood(food)
	}
	return list
}

// ListFoodConflicts returns the foods that break the dietary profile of the caller's household.
func (s *Service) ListFoodConflicts(ctx context.Context, caller auth.Caller) (api.FoodConflictList, error) {
	household, err := s.DB.GetHousehold(ctx, caller.HouseholdID)
	if err != nil {
		return api.FoodConflictList{}, err
	}
	return api.FoodConflictList{Foods: s.findConflictingFoods(s.newProfile(household))}, nil
}

// MatchCustomFlag reports what a flag would exclude.
func (s *Service) MatchCustomFlag(typedFlag string) (api.CustomFlagMatches, error) {
	flag, err := usertext.ParseLine("flag", typedFlag)
	if err != nil {
		return api.CustomFlagMatches{}, err
	}
	profile := s.Engine.NewProfile(suggestion.Restrictions{CustomFlags: []string{flag}})
	matches := api.CustomFlagMatches{CanonicalNames: []string{}}
	for _, food := range s.findConflictingFoods(profile) {
		matches.CanonicalNames = append(matches.CanonicalNames, food.CanonicalName)
	}
	for _, candidate := range s.Library.Recipes() {
		if len(profile.FindRecipeConflicts(candidate)) > 0 {
			matches.RecipeCount++
		}
	}
	return matches, nil
}

func (s *Service) findConflictingFoods(profile suggestion.Profile) []api.FoodConflict {
	foods := []api.FoodConflict{}
	for _, food := range s.Foods.Catalogue.Foods() {
		if conflicts := profile.FindFoodConflicts(food); len(conflicts) > 0 {
			foods = append(foods, api.FoodConflict{CanonicalName: food.Name, Conflicts: convertConflicts(conflicts)})
		}
	}
	return foods
}
