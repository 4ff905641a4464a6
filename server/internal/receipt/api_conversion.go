package receipt

import (
	"context"

	"github.com/google/uuid"

	"larderly/server/internal/api"
	"larderly/server/internal/database"
)

func summarizeReceipt(row database.GetReceiptRow) api.ReceiptSummary {
	receipt := row.Receipt
	summary := api.ReceiptSummary{
		ID:              receipt.ID,
		ImageURL:        "/receipts/" + receipt.ID.String() + "/images/0",
		Status:          receipt.Status,
		StoreName:       receipt.StoreName,
		Total:           receipt.Total,
		PurchasedAt:     receipt.PurchasedOn,
		FoodLineCount:   receipt.FoodLineCount,
		CreatedAt:       receipt.CreatedAt,
		ConfirmedAt:     receipt.ConfirmedAt,
		ConfirmedByName: row.ConfirmedByName,
	}
	// Deleting an account deletes its photos. Their hashes stay, to detect duplicates.
	if receipt.UploadedBy != nil {
		summary.ImageCount = len(receipt.ImageHashes)
	}
	return summary
}

func (s *Service) describeReceipt(ctx context.Context, queries *database.Queries, householdID, id uuid.UUID) (api.Receipt, error) {
	row, err := getReceipt(ctx, queries, householdID, id)
	if err != nil {
		return api.Receipt{}, err
	}
	lines, err := queries.ListReceiptLines(ctx, id)
	if err != nil {
		return api.Receipt{}, err
	}
	duplicateStatus, duplicateOf, err := findDuplicate(ctx, queries, row.Receipt)
	if err != nil {
		return api.Receipt{}, err
	}
	summary := summarizeReceipt(row)
	result := api.Receipt{
		ID:                    summary.ID,
		ImageURL:              summary.ImageURL,
		ImageCount:            summary.ImageCount,
		Status:                summary.Status,
		StoreName:             summary.StoreName,
		Total:                 summary.Total,
		PurchasedAt:           summary.PurchasedAt,
		FoodLineCount:         summary.FoodLineCount,
		CreatedAt:             summary.CreatedAt,
		ConfirmedAt:           summary.ConfirmedAt,
		ConfirmedByName:       summary.ConfirmedByName,
		Failure:               row.Receipt.Failure,
		Adjustment:            row.Receipt.Adjustment,
		IsPurchaseDatePrinted: row.Receipt.IsPurchaseDatePrinted,
		DuplicateStatus:       duplicateStatus,
		DuplicateOf:           duplicateOf,
		Lines:                 make([]api.ReceiptLine, len(lines)),
	}
	for index, line := range lines {
		result.Lines[index] = s.describeLine(line)
	}
	return result, nil
}

func (s *Service) describeLine(line database.ReceiptLine) api.ReceiptLine {
	return api.ReceiptLine{
		ID:                  line.ID,
		ReceiptID:           line.ReceiptID,
		RawText:             line.RawText,
		Name:                line.Name,
		CanonicalName:       line.CanonicalName,
		Category:            s.Foods.FindFood(line.CanonicalName).Category,
		Quantity:            line.Quantity,
		IsQuantityEstimated: line.IsQuantityEstimated,
		Unit:                line.Unit,
		Price:               line.Price,
		Location:            line.Location,
		ExpiryDate:          line.ExpiryDate,
		IsExpiryEstimated:   line.IsExpiryEstimated,
		IsFood:              line.IsFood,
		NeedsReview:         line.NeedsReview,
		Alternatives:        line.Alternatives,
	}
}
