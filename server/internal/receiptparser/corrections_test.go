package receiptparser_test

import "testing"

func TestParseCorrectsDiscountsFromTheTotal(t *testing.T) {
	runLayoutCases(t, []layoutCase{
		{
			name: "unknown label with no minus", currency: "GBP",
			rows:     []string{"MILK|1.20", "HAM|3.00", "QZX VRTK|0.45", "TOTAL|3.75"},
			expected: []string{"MILK 1.20", "HAM 2.55"},
		},
		{
			name: "unknown label under several items", currency: "GBP",
			rows:     []string{"MILK|1.20", "QZX VRTK|0.15", "HAM|3.00", "QZX VRTK|0.45", "TOTAL|3.60"},
			expected: []string{"MILK 1.05", "HAM 2.55"},
		},
		{
			name: "unknown label of savings that are included", currency: "GBP",
			rows:     []string{"MILK|1.20", "QZX VRTK|0.15", "HAM|3.00", "QZX VRTK|0.45", "TOTAL|4.20"},
			expected: []string{"MILK 1.20", "HAM 3.00"},
		},
		{
			name: "repeated name with no minus", currency: "NZD",
			rows:     []string{"BLUEBERRIES 125G|4.00", "MILK|3.50", "BLUEBERRIES|0.60", "TOTAL|6.90"},
			expected: []string{"BLUEBERRIES 125G 3.40", "MILK 3.50"},
		},
		{
			name: "only one of two savings is subtracted", currency: "USD",
			rows:     []string{"MILK|3.00", "CARD SAVINGS|0.50", "HAM|4.00", "CARD SAVINGS|1.25", "TOTAL|5.75"},
			expected: []string{"MILK 3.00", "HAM 2.75"},
		},
		{
			name: "illegible amount", currency: "GBP",
			rows:     []string{"HAM|3.00", "Coupon", "MILK|1.20", "TOTAL|3.77"},
			expected: []string{"HAM 2.57", "MILK 1.20"},
		},
		{
			name: "currency sign read as a digit", currency: "GBP",
			rows:     []string{"HAM|3.00", "Coupon|-20.45", "MILK|1.20", "TOTAL|3.75"},
			expected: []string{"HAM 2.55", "MILK 1.20"},
		},
		{
			name: "no minus and a misread price together", currency: "GBP",
			rows:     []string{"HAM 200G|4.00", "HAM|1.00", "MILK|1.26", "TOTAL|4.28"},
			expected: []string{"HAM 200G 3.00", "MILK 1.28"},
		},
	})
}

func TestParseRepairsMisreadAmounts(t *testing.T) {
	runLayoutCases(t, []layoutCase{
		{
			name: "letter B for an eight", currency: "GBP",
			rows:     []string{"MILK|1.B2", "HAM|3.00"},
			expected: []string{"MILK 1.82", "HAM 3.00"},
		},
		{
			name: "flag read as a digit", currency: "USD",
			rows:     []string{"MILK|3.00", "BUTTER|4.671", "HAM|2.00"},
			expected: []string{"MILK 3.00", "BUTTER 4.67", "HAM 2.00"},
		},
		{
			name: "no decimal point", currency: "GBP",
			rows:     []string{"MILK|1.20", "BUTTER|215 A", "HAM|3.00"},
			expected: []string{"MILK 1.20", "BUTTER 2.15", "HAM 3.00"},
		},
		{
			name: "no decimal point in a deduction", currency: "USD",
			rows:     []string{"MILK|3.00", "COUPON|125-F"},
			expected: []string{"MILK 1.75"},
		},
		{
			name: "joined columns", currency: "GBP",
			rows:     []string{"MILK|1.20", "BEANS  3  0.501.50"},
			expected: []string{"MILK 1.20", "BEANS x3 1.50"},
		},
		{
			name: "illegible price of a repeat purchase", currency: "GBP",
			rows:     []string{"MILK|1.20", "HAM|3.00", "HAM", "RICE|1.00"},
			expected: []string{"MILK 1.20", "HAM 3.00", "HAM 3.00", "RICE 1.00"},
		},
	})
}

func TestParseFlagsAWeightThatDoesNotGiveItsPrice(t *testing.T) {
	line := parseRows(t, "GBP", "PEARS|1.00", "0.742 kg @ 2.00/kg", "TOTAL|1.00").Lines[0]

	if !line.NeedsReview {
		t.Error("NeedsReview = false, expected true")
	}
}

func TestParseDoesNotCorrectOneShareOfAMultibuy(t *testing.T) {
	receipt := parseRows(t, "GBP", "HAM|2.25", "BRIE|2.25", "2 for £3.50|-1.00", "BEEF|4.62", "TOTAL|8.02")

	assertLines(t, receipt, "HAM 1.75", "BRIE 1.75", "BEEF 4.52")
}
