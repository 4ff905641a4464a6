package receiptparser_test

import "testing"

func TestParseSpreadsSavingsOverAdjacentItems(t *testing.T) {
	runLayoutCases(t, []layoutCase{
		{
			name: "under the last item of its set", currency: "GBP",
			rows:     []string{"HAM|3.00", "BRIE|2.50", "Any 2 for £4.50|-1.00", "MILK|1.20"},
			expected: []string{"HAM 2.50", "BRIE 2.00", "MILK 1.20"},
		},
		{
			name: "under a line of several packs", currency: "GBP",
			rows:     []string{"HAM|2.50", "BRIE|5.00", "2 @ 2.50", "Any 2 for £4|-1.00", "MILK|1.20"},
			expected: []string{"HAM 2.50", "BRIE x2 4.00", "MILK 1.20"},
		},
		{
			name: "share printed under each item", currency: "GBP",
			rows:     []string{"HAM|2.50", "Any 2 for £4|-0.50", "BRIE|2.50", "Any 2 for £4|-0.50", "MILK|1.20"},
			expected: []string{"HAM 2.00", "BRIE 2.00", "MILK 1.20"},
		},
		{
			name: "under an unrelated last item", currency: "GBP",
			rows:     []string{"HAM|3.00", "BRIE|3.50", "MILK|1.20", "BACON|3.00", "LEMON|0.30", "2 for £5|-1.50"},
			expected: []string{"HAM 2.25", "BRIE 2.75", "MILK 1.20", "BACON 3.00", "LEMON 0.30"},
		},
		{
			name: "cheapest item free", currency: "GBP",
			rows:     []string{"MILK|1.20", "HAM|3.00", "BRIE|3.50", "OLIVES|4.00", "SUBTOTAL|11.70", "Deli 3 for 2|-3.00", "TOTAL|8.70"},
			expected: []string{"MILK 1.20", "HAM 2.00", "BRIE 2.50", "OLIVES 3.00"},
		},
		{
			name: "meal deal with a price", currency: "GBP",
			rows:     []string{"EGG SANDWICH|2.80", "CRISPS|1.00", "COLA|1.70", "£4.00 Meal Deal|-1.50", "MILK|1.20"},
			expected: []string{"EGG SANDWICH 2.30", "CRISPS 0.50", "COLA 1.20", "MILK 1.20"},
		},
		{
			name: "offer named with the word food", currency: "GBP",
			rows:     []string{"HAM|3.00", "BRIE|3.00", "DOG FOOD|5.00", "SUBTOTAL|11.00", "Picnic food 2 for £5|-1.00", "TOTAL|10.00"},
			expected: []string{"HAM 2.50", "BRIE 2.50", "DOG FOOD 5.00"},
		},
	})
}
