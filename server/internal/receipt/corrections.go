package receipt

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"larderly/server/internal/database"
	"larderly/server/internal/ingredient"
	"larderly/server/internal/pantry"
)

// ocrConfusions maps the digits that OCR confuses with letters to those letters.
var ocrConfusions = strings.NewReplacer("0", "o", "1", "i", "5", "s")

// computeCorrectionKey ignores the spaces, case and confusions that differ between two scans of one text.
func computeCorrectionKey(description string) string {
	return ocrConfusions.Replace(strings.Join(ingredient.SplitWords(description), ""))
}

// isCorrection reports whether the user changed or confirmed something that the next receipt should repeat.
func isCorrection(parsed, reviewed database.ReceiptLine) bool {
	return parsed.CorrectionKey != "" && (parsed.Name != reviewed.Name ||
		parsed.IsFood != reviewed.IsFood ||
		parsed.Location != reviewed.Location ||
		parsed.NeedsReview != reviewed.NeedsReview ||
		parsed.IsQuantityEstimated != reviewed.IsQuantityEstimated)
}

func newCorrection(parsed, reviewed database.ReceiptLine) database.LineCorrection {
	correction := database.LineCorrection{
		CorrectionKey: parsed.CorrectionKey,
		Name:          reviewed.Name,
		CanonicalName: reviewed.CanonicalName,
		IsFood:        reviewed.IsFood,
		Location:      reviewed.Location,
	}
	// A printed size or weight varies between purchases, so only an estimated one is replaced.
	if parsed.IsQuantityEstimated {
		correction.PackQuantity, correction.PackUnit = new(reviewed.Quantity.Div(parsed.PackCount)), &reviewed.Unit
	}
	return correction
}

func saveCorrections(ctx context.Context, tx *database.HouseholdTx, corrections []database.LineCorrection) error {
	for _, correction := range corrections {
		correction.HouseholdID = tx.Household.ID
		if err := tx.SaveLineCorrection(ctx, database.SaveLineCorrectionParams(correction)); err != nil {
			return err
		}
	}
	return nil
}

// applyCorrections replaces the parser's reading of each line that the household has corrected before.
func applyCorrections(ctx context.Context, queries *database.Queries, householdID uuid.UUID, lines []database.ReceiptLine) error {
	keys := make([]string, len(lines))
	for index, line := range lines {
		keys[index] = line.CorrectionKey
	}
	corrections, err := queries.ListLineCorrections(ctx, householdID, keys)
	for _, correction := range corrections {
		for index := range lines {
			if lines[index].CorrectionKey == correction.CorrectionKey {
				applyCorrection(&lines[index], correction)
			}
		}
	}
	return err
}

func applyCorrection(line *database.ReceiptLine, correction database.LineCorrection) {
	line.Name, line.CanonicalName = correction.Name, correction.CanonicalName
	line.IsFood, line.Location = correction.IsFood, correction.Location
	// A correction identifies the food. An illegible price still needs review.
	line.NeedsReview, line.Alternatives = line.NeedsReview && line.Price == nil, []string{}
	if line.IsQuantityEstimated && correction.PackQuantity != nil {
		line.Quantity, line.Unit = correction.PackQuantity.Mul(line.PackCount).Round(pantry.DecimalPlaces), *correction.PackUnit
	}
}
