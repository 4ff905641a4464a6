// Package datasync serves a household's changes by revision, and decides between concurrent edits.
package datasync

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/calendar"
	"larderly/server/internal/database"
	"larderly/server/internal/household"
)

const (
	maxPageRecords = 1000
	// finishedItemRetention is how long a used or discarded item is part of the current state.
	finishedItemRetention = 30 * 24 * time.Hour
)

// Service reads changes.
type Service struct {
	DB    *database.DB
	Clock calendar.Clock
}

// Query selects records of one household.
type Query struct {
	HouseholdID uuid.UUID
	Since       int64
	// IncludeHistory adds events, tombstones and the items that were finished before FinishedAfter.
	IncludeHistory bool
	FinishedAfter  time.Time
	// RowLimit applies to each record type.
	RowLimit int64
}

// GetChanges returns the page after the cursor since, or the current state when since is nil.
func (s *Service) GetChanges(ctx context.Context, caller auth.Caller, since *int64) (page api.SyncPage, err error) {
	if since != nil && *since == caller.HouseholdRevision {
		page = newEmptyPage()
		page.Cursor = *since
		return page, nil
	}
	query := Query{
		HouseholdID:   caller.HouseholdID,
		FinishedAfter: s.Clock().Add(-finishedItemRetention),
		RowLimit:      maxPageRecords + 1,
	}
	if since != nil {
		query.IncludeHistory = true
		// A cursor ahead of the household comes from before a database restore, so the device starts again.
		if *since < caller.HouseholdRevision {
			query.Since = *since
		}
	}
	err = s.DB.RunSnapshotTx(ctx, func(tx database.Tx) error {
		page, err = readPage(ctx, tx.Queries, query, caller.UserID)
		return err
	})
	return page, err
}

func readPage(ctx context.Context, queries *database.Queries, query Query, viewerID uuid.UUID) (api.SyncPage, error) {
	householdRow, err := queries.GetHousehold(ctx, query.HouseholdID)
	if err != nil {
		return api.SyncPage{}, database.MapNoRows(err, "household", query.HouseholdID)
	}
	page, err := ListRecords(ctx, queries, query)
	if err != nil {
		return page, err
	}
	page.Cursor = householdRow.Revision
	truncatePage(&page)
	if householdRow.SettingsRevision > query.Since {
		description, err := household.Describe(ctx, queries, householdRow, viewerID)
		if err != nil {
			return page, err
		}
		page.Household = &description
	}
	return page, nil
}

// ListRecords returns a page that holds only the records of query, each type in revision order.
func ListRecords(ctx context.Context, queries *database.Queries, query Query) (api.SyncPage, error) {
	page := newEmptyPage()
	pantryItems, err := queries.ListChangedPantryItems(ctx, database.ListChangedPantryItemsParams(query))
	if err != nil {
		return page, err
	}
	page.PantryItems = database.ConvertRows(pantryItems)

	if query.IncludeHistory {
		events, err := queries.ListChangedPantryEvents(ctx, query.HouseholdID, query.Since, query.RowLimit)
		if err != nil {
			return page, err
		}
		page.PantryEvents = database.ConvertRows(events)
	}

	listParams := database.ListChangedShoppingItemsParams{
		HouseholdID: query.HouseholdID, Since: query.Since, IncludeHistory: query.IncludeHistory, RowLimit: query.RowLimit,
	}
	shoppingItems, err := queries.ListChangedShoppingItems(ctx, listParams)
	if err != nil {
		return page, err
	}
	page.ShoppingItems = database.ConvertRows(shoppingItems)

	entries, err := queries.ListChangedMealPlanEntries(ctx, database.ListChangedMealPlanEntriesParams(listParams))
	if err != nil {
		return page, err
	}
	page.MealPlanEntries = database.ConvertRows(entries)

	sessions, err := queries.ListChangedCookSessions(ctx, query.HouseholdID, query.Since, query.RowLimit)
	page.CookSessions = database.ConvertRows(sessions)
	return page, err
}

func newEmptyPage() api.SyncPage {
	return api.SyncPage{
		PantryItems:     []api.PantryItem{},
		PantryEvents:    []api.PantryEvent{},
		ShoppingItems:   []api.ShoppingItem{},
		MealPlanEntries: []api.MealPlanEntry{},
		CookSessions:    []api.CookSession{},
	}
}

// truncatePage keeps the maxPageRecords lowest revisions. No two records share a revision.
func truncatePage(page *api.SyncPage) {
	lists := []recordList{
		newRecordList(&page.PantryItems, func(item api.PantryItem) int64 { return item.Revision }),
		newRecordList(&page.PantryEvents, func(event api.PantryEvent) int64 { return event.Revision }),
		newRecordList(&page.ShoppingItems, func(item api.ShoppingItem) int64 { return item.Revision }),
		newRecordList(&page.MealPlanEntries, func(entry api.MealPlanEntry) int64 { return entry.Revision }),
		newRecordList(&page.CookSessions, func(session api.CookSession) int64 { return session.Revision }),
	}
	var revisions []int64
	for _, list := range lists {
		revisions = append(revisions, list.revisions...)
	}
	if len(revisions) <= maxPageRecords {
		return
	}
	slices.Sort(revisions)
	page.Cursor, page.HasMore = revisions[maxPageRecords-1], true
	for _, list := range lists {
		keptCount, _ := slices.BinarySearch(list.revisions, page.Cursor+1)
		list.truncate(keptCount)
	}
}

// recordList lets truncatePage treat the record types alike.
type recordList struct {
	revisions []int64
	truncate  func(length int)
}

func newRecordList[Record any](records *[]Record, getRevision func(Record) int64) recordList {
	revisions := make([]int64, len(*records))
	for index, record := range *records {
		revisions[index] = getRevision(record)
	}
	return recordList{revisions: revisions, truncate: func(length int) { *records = (*records)[:length] }}
}
