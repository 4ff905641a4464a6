package receiptparser_test

import "testing"

func TestParseSubtractsDiscounts(t *testing.T) {
	runLayoutCases(t, []layoutCase{
		{
			name: "trailing minus", currency: "USD",
			rows:     []string{"MILK|3.00 F", "STORE SAVINGS|0.50-F", "BREAD|2.00 F", "COUPON 51000|0.25-0"},
			expected: []string{"MILK 2.50", "BREAD 1.75"},
		},
		{
			name: "loyalty price", currency: "GBP",
			rows:     []string{"Cheddar 350g|£2.50", "Cc £2.00|-£0.50", "Butter|£2.00", "Price Saving|-£0.40"},
			expected: []string{"Cheddar 350g 2.00", "Butter 1.60"},
		},
		{
			name: "by item number", currency: "CAD",
			rows:     []string{"12345 BUTTER|6.00", "67890 MILK|5.00", "55511 TPD/12345|2.00-"},
			expected: []string{"BUTTER 4.00", "MILK 5.00"},
		},
		{
			name: "repeating the name", currency: "NZD",
			rows:     []string{"BLUEBERRIES 125G|$4.00", "MILK 2L|$3.50", "BLUEBERRIES|-$0.60"},
			expected: []string{"BLUEBERRIES 125G 3.40", "MILK 2L 3.50"},
		},
		{
			name: "two on one item", currency: "USD",
			rows:     []string{"CEREAL|5.00", "Store Coupon|-1.00", "Mfr Coupon|-0.50"},
			expected: []string{"CEREAL 3.50"},
		},
		{
			name: "net price restated over a misread saving", currency: "USD",
			rows:     []string{"BACON|5.49 F", "BONUS SAVINGS|7.49-F", "PRICE YOU PAY  4.00"},
			expected: []string{"BACON 4.00"},
		},
		{
			name: "was and now under the name", currency: "USD",
			rows:     []string{"7192100000  PIZZA", "was 6.49  now|5.00 F", "MILK|3.00 F"},
			expected: []string{"PIZZA 5.00", "MILK 3.00"},
		},
		{
			name: "unsigned discount that the total confirms", currency: "GBP",
			rows:     []string{"MILK|1.50", "Discount|0.30", "BREAD|1.00", "TOTAL|2.20"},
			expected: []string{"MILK 1.20", "BREAD 1.00"},
		},
		{
			name: "listed together after the last item", currency: "GBP",
			rows:     []string{"PIZZA|3.00", "HAM|2.00", "MILK|1.20", "PIZZA OFFER|-0.50", "ANY 2 FOR 4|-0.60", "TOTAL|5.10"},
			expected: []string{"PIZZA 2.50", "HAM 2.00", "MILK 1.20"},
		},
		{
			name: "coupon whose minus is not read", currency: "CAD",
			rows:     []string{"12345 BUTTER|6.00", "55511 TPD/BUTTER|2.00", "67890 MILK|5.00"},
			expected: []string{"BUTTER 4.00", "MILK 5.00"},
		},
		{
			name: "one of several is illegible", currency: "GBP",
			rows:     []string{"HAM|2.00", "Cc £1.50|-£0.50", "MILK|1.20", "BREAD|1.00", "Subtotal:|4.20", "Savings:|-0.75", "TOTAL:|3.45"},
			expected: []string{"HAM 1.50", "MILK 1.20", "BREAD 1.00"},
		},
		{
			name: "full price and reduction under the name", currency: "GBP",
			rows:     []string{"MILK|1.20", "CHICKEN", "ORIGINAL PRICE|4.00", "PRICE REDUCTION|-1.00"},
			expected: []string{"MILK 1.20", "CHICKEN 3.00"},
		},
		{
			name: "minus after the flag or before a misread currency sign", currency: "GBP",
			rows:     []string{"HAM|2.00", "HAM OFFER|0.50F-", "MILK|1.20", "MILK OFFER|-t0.20"},
			expected: []string{"HAM 1.50", "MILK 1.00"},
		},
		{
			name: "name repeated on the row above", currency: "GBP",
			rows:     []string{"PIZZA|3.00", "MILK|1.20", "PIZZA", "2 for £5|-0.50"},
			expected: []string{"PIZZA 2.50", "MILK 1.20"},
		},
		{
			name: "after a deposit, and before its item", currency: "CAD",
			rows:     []string{"COLA|6.00", "DEPOSIT|1.20", "Savings|1.00-", "55511 /67890|2.00-", "67890 MILK|5.00"},
			expected: []string{"COLA 5.00", "DEPOSIT 1.20", "MILK 3.00"},
		},
		{
			name: "named multi-buy after the subtotal", currency: "GBP",
			rows: []string{
				"PIZZA|3.00", "PIZZA|3.00", "MILK|1.20",
				"SUB-TOTAL|7.20", "MULTIBUY SAVINGS", "PIZZA 2 FOR £5|-1.00",
				"TOTAL SAVINGS|-1.00", "TOTAL TO PAY|6.20",
			},
			expected: []string{"PIZZA 2.50", "PIZZA 2.50", "MILK 1.20"},
		},
		{
			name: "percentage with no sign", currency: "GBP",
			rows:     []string{"HAM|2.00", "25% OFF|0.50", "MILK|1.20", "TOTAL|2.70"},
			expected: []string{"HAM 1.50", "MILK 1.20"},
		},
		{
			name: "saving with its own count, and the net price of all packs", currency: "USD",
			rows:     []string{"3 @ 2.00", "RICE|6.00", "3 @ .50", "CARD SAVINGS|1.50-", "Price for 3|4.50", "MILK|3.10"},
			expected: []string{"RICE x3 4.50", "MILK 3.10"},
		},
	})
}

func TestParseSpreadsDetachedMultibuys(t *testing.T) {
	runLayoutCases(t, []layoutCase{
		{
			name: "price of a set, with a remainder", currency: "GBP",
			rows:     []string{"LEEKS|0.90", "MILK|1.20", "KALE|0.90", "PEAS|0.90", "SUBTOTAL|3.90", "VEG 3 FOR £2|-0.70", "TOTAL|3.20"},
			expected: []string{"LEEKS 0.67", "MILK 1.20", "KALE 0.67", "PEAS 0.66"},
		},
		{
			name: "price in pence, for two sets", currency: "GBP",
			rows:     []string{"LIME|0.30", "LIME|0.30", "LEMON|0.30", "LEMON|0.30", "SUBTOTAL|1.20", "CITRUS 2 FOR 50p|-0.20", "TOTAL|1.00"},
			expected: []string{"LIME 0.25", "LIME 0.25", "LEMON 0.25", "LEMON 0.25"},
		},
		{
			name: "one pack free, beside a non-food of the same price", currency: "GBP",
			rows:     []string{"HAM|2.40", "BLEACH|2.40", "SALAMI|2.40", "SUBTOTAL|7.20", "DELI 2 FOR 1|-2.40", "TOTAL|4.80"},
			expected: []string{"HAM 1.20", "BLEACH 2.40", "SALAMI 1.20"},
		},
		{
			name: "too many items fit", currency: "GBP",
			rows:     []string{"HAM|2.40", "BRIE|2.40", "SALAMI|2.40", "SUBTOTAL|7.20", "DELI 2 FOR £4|-0.80", "TOTAL|6.40"},
			expected: []string{"HAM 2.40", "BRIE 2.40", "SALAMI 2.40"},
		},
	})
}

func TestParseLeavesIncludedSavings(t *testing.T) {
	runLayoutCases(t, []layoutCase{
		{
			name: "percentage off a former price", currency: "USD",
			rows:     []string{"MILK|2.70", "|App deal 10% off $3.00", "BREAD|2.00"},
			expected: []string{"MILK 2.70", "BREAD 2.00"},
		},
		{
			name: "bracketed discount before the amount", currency: "MYR",
			rows:     []string{"RICE 5KG", "2 x 6.00 (Disc: 1.00)|10.00", "MILK 1L", "1 x 4.00|4.00"},
			expected: []string{"RICE 5KG x2 10.00", "MILK 1L 4.00"},
		},
		{
			name: "notices", currency: "USD",
			rows:     []string{"MILK|3.00", "YOU SAVED|0.50", "BREAD|2.00", "WAS|3.00", "EGGS|4.00", "(Disc: 0.50)"},
			expected: []string{"MILK 3.00", "BREAD 2.00", "EGGS 4.00"},
		},
		{
			name: "signed saving that the total includes", currency: "USD",
			rows:     []string{"MILK|3.00", "Member Savings|0.50-", "BREAD|2.00", "**** BALANCE|5.00"},
			expected: []string{"MILK 3.00", "BREAD 2.00"},
		},
		{
			name: "regular price with no total", currency: "USD",
			rows:     []string{"MILK|3.00", "Regular Price  3.50", "Member Savings|0.50-", "BREAD  2.40|2.00", "Member Savings|-0.40"},
			expected: []string{"MILK 3.00", "BREAD 2.00"},
		},
		{
			name: "recap after the subtotal", currency: "GBP",
			rows: []string{
				"MILK|2.00", "Cc £1.50|-£0.50", "BREAD|1.00",
				"Subtotal:|3.00", "Savings:|-0.50", "Promotions:|-0.50",
				"TOTAL:|2.50", "you missed out on|£2.00",
			},
			expected: []string{"MILK 1.50", "BREAD 1.00"},
		},
	})
}

func TestParseRemovesVoidedItems(t *testing.T) {
	runLayoutCases(t, []layoutCase{
		{
			name: "announced void", currency: "USD",
			rows:     []string{"MILK|3.00", "BREAD|2.00", "** VOIDED ENTRY **", "MILK|3.00-", "TOTAL|2.00"},
			expected: []string{"BREAD 2.00"},
		},
		{
			name: "one of two equal items", currency: "GBP",
			rows:     []string{"MILK|1.20", "MILK|1.20", "THE NEXT ITEM IS CANCELLED", "MILK|-1.20", "BREAD|1.00"},
			expected: []string{"MILK 1.20", "BREAD 1.00"},
		},
		{
			name: "void whose minus is not read", currency: "USD",
			rows:     []string{"MILK|3.00", "BREAD|2.00", "VOID", "BREAD|2.00", "EGGS|4.00"},
			expected: []string{"MILK 3.00", "EGGS 4.00"},
		},
	})
}

// Regression case 4: a coupon row with two item numbers and a trailing minus takes 2.00 off.
func TestParseAppliesCouponByItemNumber(t *testing.T) {
	receipt := parseRows(t, "USD", "662821 CHEDDAR 400G|5.99", "340761 /662821|2.00-", "TOTAL|3.99")

	assertLines(t, receipt, "CHEDDAR 400G 3.99")
	if line := receipt.Lines[0]; line.Match.Food.Name != "cheddar" || line.Quantity.String() != "400 g" || !receipt.IsReconciled {
		t.Errorf("food = %s, quantity = %s, IsReconciled = %t, expected cheddar, 400 g, true", line.Match.Food.Name, line.Quantity, receipt.IsReconciled)
	}
}

func TestParseKeepsSharedDiscountsOnTheBasket(t *testing.T) {
	for name, row := range map[string]string{"meal deal": "Meal Deal|-1.00", "coupon above the item's price": "Coupon|1.00-"} {
		t.Run(name, func(t *testing.T) {
			receipt := parseRows(t, "GBP", "EGG SANDWICH|3.00", "CRISPS|0.90", row, "TOTAL|2.90")

			assertLines(t, receipt, "EGG SANDWICH 3.00", "CRISPS 0.90")
			if actual := formatAmount(receipt.BasketDiscount); actual != "1.00" || !receipt.IsReconciled {
				t.Errorf("BasketDiscount = %s, IsReconciled = %t, expected 1.00, true", actual, receipt.IsReconciled)
			}
		})
	}
}
