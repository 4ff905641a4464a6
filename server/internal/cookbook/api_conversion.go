package cookbook

import (
	"larderly/server/internal/api"
	"larderly/server/internal/ingredient"
	"larderly/server/internal/recipe"
	"larderly/server/internal/suggestion"
)

const availableAmountDecimalPlaces = 2

func (s *Snapshot) summarizeMatch(match *suggestion.Match) api.RecipeSummary {
	matched := match.Recipe
	summary := api.RecipeSummary{
		ID:              matched.ID,
		Title:           matched.Title,
		Description:     matched.Description,
		ImageURL:        "/recipes/" + matched.ID + "/image",
		Cuisine:         api.Cuisine(matched.Cuisine),
		Course:          api.Course(matched.Course),
		ReadyMinutes:    matched.ReadyMinutes,
		Servings:        matched.Servings,
		Tags:            make([]api.RecipeTag, len(matched.Tags)),
		Diets:           replaceNil(matched.Diets),
		Allergens:       replaceNil(matched.Allergens),
		IngredientCount: len(matched.Ingredients),
		Coverage:        match.Coverage,
		MissingCount:    len(match.MissingFoods),
		Conflicts:       convertConflicts(match.Conflicts),
		ExpiringFoods:   make([]api.ExpiringFood, len(match.ExpiringItems)),
		IsFavourite:     s.isFavourite(matched),
	}
	for index, tag := range matched.Tags {
		summary.Tags[index] = api.RecipeTag(tag)
	}
	for index, item := range match.ExpiringItems {
		summary.ExpiringFoods[index] = api.ExpiringFood{CanonicalName: item.Food.Name, ExpiryDate: item.ExpiryDate}
	}
	return summary
}

func (s *Snapshot) describeRecipe(described *recipe.Recipe) api.Recipe {
	summary := s.summarizeMatch(s.MatchRecipe(described))
	result := api.Recipe{
		ID:              summary.ID,
		Title:           summary.Title,
		Description:     summary.Description,
		ImageURL:        summary.ImageURL,
		Cuisine:         summary.Cuisine,
		Course:          summary.Course,
		ReadyMinutes:    summary.ReadyMinutes,
		Servings:        summary.Servings,
		Tags:            summary.Tags,
		Diets:           summary.Diets,
		Allergens:       summary.Allergens,
		IngredientCount: summary.IngredientCount,
		Coverage:        summary.Coverage,
		MissingCount:    summary.MissingCount,
		Conflicts:       summary.Conflicts,
		ExpiringFoods:   summary.ExpiringFoods,
		IsFavourite:     summary.IsFavourite,
	}
	for _, required := range described.Ingredients {
		result.Ingredients = append(result.Ingredients, s.describeIngredient(required))
	}
	for index, step := range described.Steps {
		result.Steps = append(result.Steps, api.RecipeStep{
			N:                 index + 1,
			Text:              step.Text,
			TimerSeconds:      omitZero(step.TimerSeconds),
			IngredientIndexes: replaceNil(step.IngredientIndexes),
		})
	}
	return result
}

func (s *Snapshot) describeIngredient(required recipe.Ingredient) api.RecipeIngredient {
	result := api.RecipeIngredient{
		Name:           required.Food.DisplayName,
		CanonicalName:  required.Food.Name,
		Amount:         required.Quantity.Amount,
		Unit:           required.Quantity.Unit,
		Note:           required.Note,
		Availability:   api.AvailabilityMissing,
		StockFoodNames: replaceNil(s.Stock.ListFoodNames(required.Food)),
	}
	if required.Measure != nil {
		result.Measure = &api.Measure{Amount: required.Measure.Amount, Label: required.Measure.Label}
	}
	if s.Stock.IsStaple(required.Food) {
		result.Availability = api.AvailabilityStaple
		return result
	}
	if s.Stock.Has(required.Food) {
		result.Availability = api.AvailabilityHave
	}
	if available, isKnown := s.Stock.SumAvailable(required); isKnown {
		result.AvailableAmount = new(available.Round(availableAmountDecimalPlaces))
	}
	return result
}

func convertConflicts(conflicts []suggestion.Conflict) []api.Conflict {
	results := make([]api.Conflict, len(conflicts))
	for index, conflict := range conflicts {
		results[index] = api.Conflict{Kind: api.ConflictKind(conflict.Kind), Value: conflict.Value}
	}
	return results
}

func convertFood(food *ingredient.Food) api.Ingredient {
	result := api.Ingredient{
		CanonicalName: food.Name,
		DisplayName:   food.DisplayName,
		Synonyms:      replaceNil(food.Synonyms),
		Category:      food.Category,
		Aisle:         food.Aisle,
		Icon:          food.Icon,
		Location:      food.Location,
		ShelfLife:     convertShelfLife(food.ShelfLife),
		PackQuantity:  food.Pack.Amount,
		PackUnit:      food.Pack.Unit,
		IsStaple:      food.IsStaple,
		IsPerishable:  food.IsPerishable,
	}
	if food.Parent != nil {
		result.Parent = &food.Parent.Name
	}
	if food.PieceGrams.IsPositive() {
		result.PieceGrams = &food.PieceGrams
	}
	if food.GramsPerMillilitre.IsPositive() {
		result.GramsPerMillilitre = &food.GramsPerMillilitre
	}
	return result
}

func convertShelfLife(shelfLife ingredient.ShelfLife) api.ShelfLife {
	return api.ShelfLife{
		FridgeDays:   shelfLife.FridgeDays,
		FreezerDays:  shelfLife.FreezerDays,
		CupboardDays: shelfLife.CupboardDays,
		OpenedDays:   omitZero(shelfLife.OpenedDays),
		ThawedDays:   omitZero(shelfLife.ThawedDays),
	}
}

// replaceNil makes an empty list encode as [] and not as null.
func replaceNil[Element any](elements []Element) []Element {
	if elements == nil {
		return []Element{}
	}
	return elements
}

func omitZero(value int) *int {
	if value == 0 {
		return nil
	}
	return &value
}
