package cookbook

import (
	"context"
	"slices"
	"time"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/calendar"
	"larderly/server/internal/database"
	"larderly/server/internal/recipe"
	"larderly/server/internal/suggestion"
)

const (
	daysPerWeek = 7
	// saturdayOffset is the number of days from Monday to Saturday.
	saturdayOffset = 5
	// eveningStartHour is the local hour from which a cooked main counts as dinner.
	eveningStartHour = 16
)

// GetSmartPlan plans the open dinners of this week or, on Saturday and Sunday, of next week.
func (s *Service) GetSmartPlan(ctx context.Context, caller auth.Caller) (api.SmartPlan, error) {
	snapshot, err := s.LoadSnapshot(ctx, caller)
	if err != nil {
		return api.SmartPlan{}, err
	}
	today := snapshot.Stock.Today
	firstDate, lastDate := getPlanningPeriod(today)
	entries, err := s.DB.ListPlannedMeals(ctx, caller.HouseholdID, today.StartOfWeek(), lastDate)
	if err != nil {
		return api.SmartPlan{}, err
	}
	var plannedMeals []suggestion.PlannedMeal
	for _, entry := range entries {
		if plannedRecipe, isFound := s.Library.Find(entry.RecipeID); isFound {
			isUpcoming := !entry.IsCooked && !entry.Date.Before(today)
			plannedMeals = append(plannedMeals, suggestion.PlannedMeal{
				Recipe: plannedRecipe, Servings: entry.Servings, Date: entry.Date, IsUpcoming: isUpcoming,
			})
		}
	}
	isDinnerCooked, err := s.isDinnerCookedOn(ctx, caller, firstDate, snapshot.timeZone)
	if err != nil {
		return api.SmartPlan{}, err
	}
	if isDinnerCooked {
		firstDate = firstDate.AddDays(1)
	}
	openDates := listOpenDinnerDates(firstDate, lastDate, entries)

	plan := s.Engine.FindSmartPlan(snapshot.Stock, snapshot.Profile, plannedMeals, openDates)
	result := api.SmartPlan{
		Ingredients: make([]api.SmartPlanIngredient, len(plan.Purchases)),
		Recipes:     snapshot.SummarizeMatches(plan.Dinners),
		OpenDates:   openDates,
	}
	for index, purchase := range plan.Purchases {
		result.Ingredients[index] = api.SmartPlanIngredient{
			CanonicalName: purchase.Food.Name,
			Name:          purchase.Food.DisplayName,
			Quantity:      purchase.Quantity.Amount,
			Unit:          purchase.Quantity.Unit,
		}
	}
	return result, nil
}

// isDinnerCookedOn reports whether a main was confirmed on the evening of date, other than for a planned
// breakfast or lunch.
func (s *Service) isDinnerCookedOn(ctx context.Context, caller auth.Caller, date calendar.Date, timeZone string) (bool, error) {
	location, err := calendar.LoadTimeZone(timeZone)
	if err != nil {
		return false, err
	}
	year, month, day := date.Time().Date()
	eveningStart := time.Date(year, month, day, eveningStartHour, 0, 0, 0, location)
	dayEnd := time.Date(year, month, day+1, 0, 0, 0, 0, location)
	recipeIDs, err := s.DB.ListRecipeIDsCookedForDinner(ctx, caller.HouseholdID, eveningStart, dayEnd)
	return slices.ContainsFunc(recipeIDs, func(recipeID string) bool {
		cookedRecipe, isFound := s.Library.Find(recipeID)
		return isFound && cookedRecipe.Course == recipe.CourseMain
	}), err
}

func getPlanningPeriod(today calendar.Date) (firstDate, lastDate calendar.Date) {
	monday := today.StartOfWeek()
	if monday.DaysUntil(today) >= saturdayOffset {
		return monday.AddDays(daysPerWeek), monday.AddDays(2*daysPerWeek - 1)
	}
	return today, monday.AddDays(daysPerWeek - 1)
}

func listOpenDinnerDates(firstDate, lastDate calendar.Date, entries []database.ListPlannedMealsRow) []calendar.Date {
	openDates := []calendar.Date{}
	for date := firstDate; !lastDate.Before(date); date = date.AddDays(1) {
		hasDinner := slices.ContainsFunc(entries, func(entry database.ListPlannedMealsRow) bool {
			return entry.Date == date && entry.Slot == api.MealSlotDinner
		})
		if !hasDinner {
			openDates = append(openDates, date)
		}
	}
	return openDates
}
