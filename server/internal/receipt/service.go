// Package receipt takes a receipt from its uploaded photos to confirmed pantry items.
package receipt

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/calendar"
	"larderly/server/internal/database"
	"larderly/server/internal/foodlookup"
	"larderly/server/internal/problem"
	"larderly/server/internal/receiptparser"
	"larderly/server/internal/shopping"
	"larderly/server/internal/storage"
)

const pageSize = 20

// Service reads and changes receipts.
type Service struct {
	DB       *database.DB
	Jobs     *river.Client[pgx.Tx]
	Clock    calendar.Clock
	Photos   *storage.PhotoStore
	Foods    *foodlookup.Lookup
	Shopping *shopping.Service
}

// Get returns a receipt with its lines and its duplicate status.
func (s *Service) Get(ctx context.Context, caller auth.Caller, id uuid.UUID) (api.Receipt, error) {
	return s.describeReceipt(ctx, s.DB.Queries, caller.HouseholdID, id)
}

// List returns one page of the household's receipts, newest first. Pages count from 1.
func (s *Service) List(ctx context.Context, caller auth.Caller, page int) (api.ReceiptList, error) {
	rows, err := s.DB.ListReceipts(ctx, caller.HouseholdID, int64(page-1)*pageSize, pageSize)
	if err != nil {
		return api.ReceiptList{}, err
	}
	totalCount, err := s.DB.CountReceipts(ctx, caller.HouseholdID)
	list := api.ReceiptList{Receipts: make([]api.ReceiptSummary, len(rows)), TotalCount: int(totalCount)}
	for index, row := range rows {
		list.Receipts[index] = summarizeReceipt(database.GetReceiptRow(row))
	}
	return list, err
}

// GetPhoto opens the photo at imageIndex.
func (s *Service) GetPhoto(ctx context.Context, caller auth.Caller, id uuid.UUID, imageIndex int) (storage.Photo, error) {
	row, err := getReceipt(ctx, s.DB.Queries, caller.HouseholdID, id)
	if err != nil {
		return storage.Photo{}, err
	}
	if imageIndex >= len(row.Receipt.ImageHashes) || row.Receipt.UploadedBy == nil {
		return storage.Photo{}, problem.New(problem.NotFound, "receipt %s has no image %d", id, imageIndex)
	}
	return s.Photos.GetPhoto(ctx, storage.FormatReceiptPrefix(caller.HouseholdID, id)+row.Receipt.ImageHashes[imageIndex])
}

// Delete removes a receipt that was never confirmed, and its photos.
func (s *Service) Delete(ctx context.Context, caller auth.Caller, id uuid.UUID) error {
	return s.DB.RunHouseholdTx(ctx, caller.HouseholdID, s.Clock, func(tx *database.HouseholdTx) error {
		row, err := getReceipt(ctx, tx.Queries, caller.HouseholdID, id)
		if err != nil {
			return err
		}
		if row.Receipt.ConfirmedAt != nil {
			return problem.New(problem.StateConflict, "receipt %s has been confirmed, and is kept to detect its duplicates", id)
		}
		if err := tx.DeleteReceipt(ctx, caller.HouseholdID, id); err != nil {
			return err
		}
		_, err = s.Jobs.InsertTx(ctx, tx.Driver, storage.DeleteArgs{Prefix: storage.FormatReceiptPrefix(caller.HouseholdID, id)}, nil)
		return err
	})
}

func getReceipt(ctx context.Context, queries *database.Queries, householdID, id uuid.UUID) (database.GetReceiptRow, error) {
	row, err := queries.GetReceipt(ctx, householdID, id)
	return row, database.MapNoRows(err, "receipt", id)
}

// findDuplicate compares a receipt that has never been confirmed with the household's confirmed ones.
func findDuplicate(
	ctx context.Context, queries *database.Queries, receipt database.Receipt,
) (receiptparser.DuplicateStatus, *api.ReceiptSummary, error) {
	isParsed := receipt.Status == api.ReceiptStatusReview || receipt.Status == api.ReceiptStatusFailed
	if !isParsed || receipt.ConfirmedAt != nil {
		return receiptparser.DuplicateNone, nil, nil
	}
	candidates, err := queries.ListDuplicateCandidates(ctx, database.ListDuplicateCandidatesParams{
		HouseholdID: receipt.HouseholdID,
		ReceiptID:   receipt.ID,
		ImageHashes: receipt.ImageHashes,
		Fingerprint: receipt.Fingerprint,
		PurchasedOn: receipt.PurchasedOn,
		CreatedAt:   receipt.CreatedAt,
	})
	if err != nil {
		return receiptparser.DuplicateNone, nil, err
	}
	for _, status := range []receiptparser.DuplicateStatus{receiptparser.DuplicateCertain, receiptparser.DuplicatePossible} {
		for _, candidate := range candidates {
			if compareReceipts(receipt, candidate.Receipt) == status {
				return status, new(summarizeReceipt(database.GetReceiptRow(candidate))), nil
			}
		}
	}
	return receiptparser.DuplicateNone, nil, nil
}

func compareReceipts(a, b database.Receipt) receiptparser.DuplicateStatus {
	if slices.ContainsFunc(a.ImageHashes, func(hash string) bool { return slices.Contains(b.ImageHashes, hash) }) {
		return receiptparser.DuplicateCertain
	}
	return receiptparser.CompareSignatures(a.Signature, b.Signature)
}
