package receipt

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"larderly/server/internal/api"
	"larderly/server/internal/calendar"
	"larderly/server/internal/database"
	"larderly/server/internal/ingredient"
	"larderly/server/internal/pantry"
	"larderly/server/internal/problem"
	"larderly/server/internal/receiptparser"
	"larderly/server/internal/usertext"
)

// buildParsedLines adds the household's remembered corrections, a location and an expiry date to each line.
func (s *Service) buildParsedLines(ctx context.Context, receipt database.Receipt, parsedLines []receiptparser.Line) ([]database.ReceiptLine, error) {
	lines := make([]database.ReceiptLine, len(parsedLines))
	for index, parsed := range parsedLines {
		lines[index] = newParsedLine(parsed)
		lines[index].ReceiptID, lines[index].LineIndex = receipt.ID, index
	}
	if err := applyCorrections(ctx, s.DB.Queries, receipt.HouseholdID, lines); err != nil {
		return nil, err
	}
	for index := range lines {
		if line := &lines[index]; line.IsExpiryEstimated {
			line.ExpiryDate = receipt.PurchasedOn.AddDays(s.Foods.FindFood(line.CanonicalName).GetShelfLifeDays(line.Location))
		}
	}
	return lines, nil
}

func newParsedLine(parsed receiptparser.Line) database.ReceiptLine {
	match := parsed.Match
	line := database.ReceiptLine{
		ID:                  uuid.New(),
		RawText:             parsed.RawText,
		CorrectionKey:       computeCorrectionKey(parsed.Description),
		Name:                match.Name,
		CanonicalName:       ingredient.NormalizeName(match.Name),
		PackCount:           parsed.Count,
		Quantity:            parsed.Quantity.Amount,
		IsQuantityEstimated: parsed.IsQuantityEstimated,
		Unit:                parsed.Quantity.Unit,
		Price:               parsed.Price,
		Location:            ingredient.Fridge,
		IsExpiryEstimated:   parsed.PrintedExpiry == nil,
		IsFood:              match.IsFood,
		NeedsReview:         parsed.NeedsReview,
		Alternatives:        make([]string, len(match.Alternatives)),
	}
	if match.Food != nil {
		line.CanonicalName, line.Location = match.Food.Name, match.Food.Location
	}
	if match.IsFrozen {
		line.Location = ingredient.Freezer
	}
	if parsed.PrintedExpiry != nil {
		line.ExpiryDate = calendar.DateOf(*parsed.PrintedExpiry)
	}
	for index, alternative := range match.Alternatives {
		line.Alternatives[index] = alternative.Name
	}
	return line
}

// mergeReviewedLines returns the stored lines as the user reviewed them, followed by the added lines.
// A stored line that inputs omit is kept as skipped.
func (s *Service) mergeReviewedLines(
	receiptID uuid.UUID, stored []database.ReceiptLine, inputs []api.ReceiptLineInput,
) (lines []database.ReceiptLine, corrections []database.LineCorrection, err error) {
	lines = slices.Clone(stored)
	for index := range lines {
		lines[index].IsFood = false
	}
	isReviewed := make(map[uuid.UUID]bool)
	for inputIndex, input := range inputs {
		id := uuid.New()
		if input.ID != nil {
			id = *input.ID
		}
		if isReviewed[id] {
			return nil, nil, problem.New(problem.InvalidRequest, "lines[%d].id %s is repeated", inputIndex, id)
		}
		isReviewed[id] = true

		lineIndex := slices.IndexFunc(stored, func(line database.ReceiptLine) bool { return line.ID == id })
		if lineIndex < 0 {
			lineIndex = len(lines)
			lines = append(lines, database.ReceiptLine{
				ID: uuid.New(), ReceiptID: receiptID, LineIndex: lineIndex, PackCount: decimal.NewFromInt(1), Alternatives: []string{},
			})
		}
		if err := s.applyLineInput(&lines[lineIndex], input, fmt.Sprintf("lines[%d]", inputIndex)); err != nil {
			return nil, nil, err
		}
		if lineIndex < len(stored) && isCorrection(stored[lineIndex], lines[lineIndex]) {
			corrections = append(corrections, newCorrection(stored[lineIndex], lines[lineIndex]))
		}
	}
	return lines, corrections, nil
}

func (s *Service) applyLineInput(line *database.ReceiptLine, input api.ReceiptLineInput, fieldPath string) error {
	name, err := usertext.ParseLine(fieldPath+".name", input.Name)
	if err != nil {
		return err
	}
	amount := input.Quantity.Round(pantry.DecimalPlaces)
	if !amount.IsPositive() {
		return problem.New(problem.InvalidRequest, "%s.quantity must be greater than 0", fieldPath)
	}
	if name != line.Name {
		line.Name, line.CanonicalName = name, s.Foods.CanonicalizeName(name)
		line.Location = s.Foods.FindFood(line.CanonicalName).Location
	}
	if input.Location != nil {
		line.Location = *input.Location
	}
	line.IsQuantityEstimated = line.IsQuantityEstimated && amount.Equal(line.Quantity) && input.Unit == line.Unit
	line.Quantity, line.Unit, line.Price = amount, input.Unit, nil
	if input.Price != nil {
		line.Price = new(input.Price.Round(pantry.DecimalPlaces))
	}
	line.IsExpiryEstimated = line.IsExpiryEstimated && input.ExpiryDate == line.ExpiryDate
	if input.IsExpiryEstimated != nil {
		line.IsExpiryEstimated = *input.IsExpiryEstimated
	}
	line.ExpiryDate = input.ExpiryDate
	line.IsFood = input.IsFood == nil || *input.IsFood
	if input.NeedsReview != nil {
		line.NeedsReview = *input.NeedsReview
	}
	return nil
}

func countFoodLines(lines []database.ReceiptLine) (foodLineCount int) {
	for _, line := range lines {
		if line.IsFood {
			foodLineCount++
		}
	}
	return foodLineCount
}

func saveLines(ctx context.Context, tx database.Tx, lines []database.ReceiptLine) error {
	for _, line := range lines {
		if _, err := tx.SaveReceiptLine(ctx, database.SaveReceiptLineParams(line)); err != nil {
			return err
		}
	}
	return nil
}
