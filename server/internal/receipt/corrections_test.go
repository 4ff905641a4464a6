package receipt

import (
	"testing"

	"github.com/shopspring/decimal"

	"larderly/server/internal/database"
)

func TestCorrectedLineNeedsReviewOnlyWithoutAPrice(t *testing.T) {
	for price, expected := range map[*decimal.Decimal]bool{nil: true, new(decimal.NewFromInt(2)): false} {
		line := database.ReceiptLine{NeedsReview: true, Price: price}

		applyCorrection(&line, database.LineCorrection{Name: "Halloumi"})

		if line.NeedsReview != expected {
			t.Errorf("NeedsReview with price %v is %t, expected %t", price, line.NeedsReview, expected)
		}
	}
}
