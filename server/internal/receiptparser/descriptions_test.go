package receiptparser_test

import "testing"

func TestParseSeparatesNamesFromTheirNeighbours(t *testing.T) {
	runLayoutCases(t, []layoutCase{
		{
			name: "code joined to the name", currency: "GBP",
			rows:     []string{"123456BUTTER|2.10", "654321 MILK|1.20"},
			expected: []string{"BUTTER 2.10", "MILK 1.20"},
		},
		{
			name: "names that start like a mark", currency: "USD",
			rows:     []string{"SWT CORN|1.50", "T-BONE STEAK|9.00", "00 FLOUR|3.00", "WT. PEARS|2.00"},
			expected: []string{"SWT CORN 1.50", "T-BONE STEAK 9.00", "00 FLOUR 3.00", "PEARS 2.00"},
		},
		{
			name: "size joined to the name or misread", currency: "GBP",
			rows:     []string{"RICE1KG|1.50", "EGGS10PK|2.00", "SUGAR IKG|1.10", "BAC0N|2.40"},
			expected: []string{"RICE 1KG 1.50", "EGGS 10PK 2.00", "SUGAR 1KG 1.10", "BACON 2.40"},
		},
		{
			name: "count in brackets", currency: "CAD",
			rows:     []string{"(3) TOMATO SOUP|4.50", "MILK|5.00"},
			expected: []string{"TOMATO SOUP x3 4.50", "MILK 5.00"},
		},
		{
			name: "loyalty rows among the items", currency: "USD",
			rows:     []string{"ORGANIC WHOLE MILK|3.00", "Orchard rewards customer", "SLICED WHITE BREAD|2.00", "Orchard friend ****1234", "HAM|4.00"},
			expected: []string{"ORGANIC WHOLE MILK 3.00", "SLICED WHITE BREAD 2.00", "HAM 4.00"},
		},
		{
			name: "sales tax of a state", currency: "USD",
			rows:     []string{"MILK|3.00", "SHAMPOO|4.00", "OH 7% Sales Tax|0.28", "TOTAL|7.28"},
			expected: []string{"MILK 3.00", "SHAMPOO 4.00"},
		},
		{
			name: "product named like a total with a rate", currency: "GBP",
			rows:     []string{"MILK|1.20", "TOTAL 2%|1.00", "BREAD|0.95", "TOTAL|3.15"},
			expected: []string{"MILK 1.20", "TOTAL 2% 1.00", "BREAD 0.95"},
		},
	})
}

func TestParseResolvesAFinalLetter(t *testing.T) {
	runLayoutCases(t, []layoutCase{
		{
			name: "end of a truncated name", currency: "USD",
			rows:     []string{"TOMATO S 1.99 F", "CHEDDAR C 4.49 F", "ORANGE J 3.29 F"},
			expected: []string{"TOMATO S 1.99", "CHEDDAR C 4.49", "ORANGE J 3.29"},
		},
		{
			name: "flag that another row sets apart", currency: "USD",
			rows:     []string{"MILK  W|3.00", "SLICED WHITE BREAD W|2.00"},
			expected: []string{"MILK 3.00", "SLICED WHITE BREAD 2.00"},
		},
		{
			name: "flag after many names", currency: "USD",
			rows:     []string{"BUTTER F 3.00", "CHEESE F 2.00", "APPLES F 4.00"},
			expected: []string{"BUTTER 3.00", "CHEESE 2.00", "APPLES 4.00"},
		},
	})
}

func TestParseJoinsNamesPricedOnTheirLastRow(t *testing.T) {
	runLayoutCases(t, []layoutCase{
		{
			name: "count on the first row", currency: "GBP",
			rows:     []string{"1 Orchard Farm Porridge Oats|1.00", "2 Meadow Gold Unsalted", "Butter 250g|4.00", "1 Milk|1.20"},
			expected: []string{"Orchard Farm Porridge Oats 1.00", "Meadow Gold Unsalted Butter 250g x2 4.00", "Milk 1.20"},
		},
		{
			name: "indented last row of the first product", currency: "GBP",
			rows:     []string{"Meadow Gold Unsalted", "  Butter 250g|2.00", "Milk|1.20", "Bread|0.95"},
			expected: []string{"Meadow Gold Unsalted Butter 250g 2.00", "Milk 1.20", "Bread 0.95"},
		},
		{
			name: "direction shown by another product", currency: "GBP",
			rows: []string{
				"Milk|1.20", "Meadow Gold Lightly Salted", "Butter|2.00",
				"Orchard Farm Porridge Oats|1.00", "Harbour Catch Oak Smoked", "Salmon|4.50",
			},
			expected: []string{"Milk 1.20", "Meadow Gold Lightly Salted Butter 2.00", "Orchard Farm Porridge Oats 1.00", "Harbour Catch Oak Smoked Salmon 4.50"},
		},
		{
			name: "only the size on the last row", currency: "GBP",
			rows:     []string{"Milk|1.20", "Orchard Farm Apple Juice", "3x200ml|1.50"},
			expected: []string{"Milk 1.20", "Orchard Farm Apple Juice 3x200ml 1.50"},
		},
	})
}
