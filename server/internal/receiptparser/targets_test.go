package receiptparser_test

import "testing"

func TestParseFindsTheDiscountedItem(t *testing.T) {
	runLayoutCases(t, []layoutCase{
		{
			name: "by its rate", currency: "GBP",
			rows:     []string{"HAM|4.00", "MILK|1.20", "25% off|-1.00"},
			expected: []string{"HAM 3.00", "MILK 1.20"},
		},
		{
			name: "by one word of a listed discount", currency: "GBP",
			rows:     []string{"RUSTIC LOAF|2.00", "MILK|1.20", "HAM|3.00", "Member offers", "Rustic Orchard Points Deal|-0.40"},
			expected: []string{"RUSTIC LOAF 1.60", "MILK 1.20", "HAM 3.00"},
		},
		{
			name: "not by the name of the loyalty scheme", currency: "GBP",
			rows:     []string{"ORCHARD APPLES|2.00", "MILK|1.20", "Orchard Saving|-0.20", "HAM|3.00", "Orchard Saving|-0.50"},
			expected: []string{"ORCHARD APPLES 2.00", "MILK 1.00", "HAM 2.50"},
		},
		{
			name: "not by the name of the shop", currency: "USD",
			rows:     []string{"CORNER MILK|3.00", "HAM|4.00", "CORNER SAVINGS|1.00-"},
			expected: []string{"CORNER MILK 3.00", "HAM 3.00"},
		},
		{
			name: "all the items that a listed discount names", currency: "GBP",
			rows:     []string{"PIZZA|3.00", "MILK|1.20", "PIZZA|3.50", "SUBTOTAL|7.70", "PIZZA OFFER|-1.00", "TOTAL|6.70"},
			expected: []string{"PIZZA 2.50", "MILK 1.20", "PIZZA 3.00"},
		},
		{
			name: "a multi-buy of different prices", currency: "EUR",
			rows:     []string{"HAM|4.00", "MILK|1.20", "BRIE|3.50", "SUBTOTAL|8.70", "Any 2 for EUR6|-1.50", "TOTAL|7.20"},
			expected: []string{"HAM 3.25", "MILK 1.20", "BRIE 2.75"},
		},
		{
			name: "none for a bag refund", currency: "USD",
			rows:     []string{"MILK|3.00", "BAG REFUND", "2 @ .05|-.10", "TOTAL|2.90"},
			expected: []string{"MILK 3.00"},
		},
		{
			name: "none for a minimum spend", currency: "USD",
			rows:     []string{"MILK|3.00", "SALMON|24.00", "COUPON $5 OFF $25|5.00-", "TOTAL|22.00"},
			expected: []string{"MILK 3.00", "SALMON 24.00"},
		},
		{
			name: "none for a recap under the last item", currency: "USD",
			rows:     []string{"MILK|3.00", "Card Savings|-0.50", "HAM|4.00", "Card Savings|-1.00", "RICE|2.00", "Card Savings|1.50"},
			expected: []string{"MILK 2.50", "HAM 3.00", "RICE 2.00"},
		},
	})
}

func TestParseReadsUnsignedDiscounts(t *testing.T) {
	runLayoutCases(t, []layoutCase{
		{
			name: "coupon with no total", currency: "USD",
			rows:     []string{"MILK|3.00", "COUPON|0.50", "HAM|4.00"},
			expected: []string{"MILK 2.50", "HAM 4.00"},
		},
		{
			name: "saving with no total", currency: "USD",
			rows:     []string{"MILK|3.00", "CARD SAVINGS|0.50", "HAM|4.00"},
			expected: []string{"MILK 3.00", "HAM 4.00"},
		},
		{
			name: "coupon beside an included saving", currency: "USD",
			rows:     []string{"MILK|3.00", "CARD SAVINGS|0.50", "HAM|4.00", "COUPON|1.00", "TOTAL|6.00"},
			expected: []string{"MILK 3.00", "HAM 3.00"},
		},
		{
			name: "label that another item shows to be included", currency: "USD",
			rows:     []string{"MILK  3.50|3.00", "Card Savings|-0.50", "HAM|4.00", "Card Savings|-1.00"},
			expected: []string{"MILK 3.00", "HAM 4.00"},
		},
		{
			name: "in a list before the total", currency: "GBP",
			rows:     []string{"HAM|3.00", "RICE|2.00", "SUBTOTAL|5.00", "HAM DEAL|-0.50", "RICE|0.40", "TOTAL SAVINGS|-0.90", "TOTAL|4.10"},
			expected: []string{"HAM 2.50", "RICE 1.60"},
		},
		{
			name: "reduced price as the only price", currency: "GBP",
			rows:     []string{"MILK|1.20", "BREAD", "REDUCED PRICE|0.45"},
			expected: []string{"MILK 1.20", "BREAD 0.45"},
		},
		{
			name: "signed amount after a sale price", currency: "USD",
			rows:     []string{"HAM|4.50", "Sale price 3.00|1.50-"},
			expected: []string{"HAM 3.00"},
		},
	})
}
