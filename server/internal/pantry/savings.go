package pantry

import (
	"cmp"
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/calendar"
	"larderly/server/internal/database"
)

const (
	savingsMonthCount  = 6
	mostDiscardedCount = 5
	monthLayout        = "2006-01"
)

// GetSavings sums the value rescued and discarded by month, in the household's time zone.
func (s *Service) GetSavings(ctx context.Context, caller auth.Caller) (api.Savings, error) {
	household, err := s.DB.GetHousehold(ctx, caller.HouseholdID)
	if err != nil {
		return api.Savings{}, err
	}
	location, err := calendar.LoadTimeZone(household.TimeZone)
	if err != nil {
		return api.Savings{}, err
	}
	year, month, _ := s.Clock().In(location).Date()
	periodStart := time.Date(year, month+1-savingsMonthCount, 1, 0, 0, 0, 0, location)
	periodEnd := time.Date(year, month+1, 1, 0, 0, 0, 0, location)
	events, err := s.DB.ListSavingsEvents(ctx, household.ID, periodStart, periodEnd)
	if err != nil {
		return api.Savings{}, err
	}
	hasPrices, err := s.DB.HasPricedPantryItem(ctx, household.ID)
	if err != nil {
		return api.Savings{}, err
	}

	savings := api.Savings{Currency: household.Currency, MostDiscarded: rankDiscardedFoods(events)}
	eventsByMonth := make(map[string][]database.ListSavingsEventsRow)
	for _, event := range events {
		monthName := event.At.In(location).Format(monthLayout)
		eventsByMonth[monthName] = append(eventsByMonth[monthName], event)
	}
	for offset := range time.Month(savingsMonthCount) {
		monthName := time.Date(year, month+1-savingsMonthCount+offset, 1, 0, 0, 0, 0, time.UTC).Format(monthLayout)
		savings.Months = append(savings.Months, sumMonth(monthName, eventsByMonth[monthName]))
	}
	currentMonth := savings.Months[savingsMonthCount-1]
	savings.Rescued, savings.Discarded = currentMonth.Rescued, currentMonth.Discarded
	savings.RescuedItemCount = countRescuedItems(eventsByMonth[currentMonth.Month])
	savings.HasPrices = hasPrices || savings.Rescued.IsPositive()
	return savings, nil
}

func sumMonth(monthName string, events []database.ListSavingsEventsRow) api.MonthlySavings {
	sums := api.MonthlySavings{Month: monthName}
	for _, event := range events {
		sums.Rescued = sums.Rescued.Add(event.ValueRescued)
		sums.Discarded = sums.Discarded.Add(event.ValueDiscarded)
	}
	return sums
}

func countRescuedItems(events []database.ListSavingsEventsRow) int {
	itemIDs := make(map[uuid.UUID]bool)
	for _, event := range events {
		if event.IsRescue {
			itemIDs[event.PantryItemID] = true
		}
	}
	return len(itemIDs)
}

func rankDiscardedFoods(events []database.ListSavingsEventsRow) []api.DiscardedFood {
	foodsByName := make(map[string]api.DiscardedFood)
	for _, event := range events {
		if event.IsRescue {
			continue
		}
		food := foodsByName[event.CanonicalName]
		foodsByName[event.CanonicalName] = api.DiscardedFood{
			CanonicalName: event.CanonicalName,
			DiscardCount:  food.DiscardCount + 1,
			Value:         food.Value.Add(event.ValueDiscarded),
		}
	}
	foods := slices.AppendSeq([]api.DiscardedFood{}, maps.Values(foodsByName))
	slices.SortFunc(foods, func(a, b api.DiscardedFood) int {
		return cmp.Or(cmp.Compare(b.DiscardCount, a.DiscardCount), b.Value.Cmp(a.Value), cmp.Compare(a.CanonicalName, b.CanonicalName))
	})
	return foods[:min(len(foods), mostDiscardedCount)]
}
