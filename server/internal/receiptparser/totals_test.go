package receiptparser_test

import "testing"

func TestParseFindsTheTotal(t *testing.T) {
	cases := map[string]struct {
		summary  []string
		expected string
	}{
		"balance":                       {[]string{"**** BALANCE|5.00", "CASH|10.00", "CHANGE|5.00"}, "5.00"},
		"item count before the label":   {[]string{"2 BALANCE DUE|5.00"}, "5.00"},
		"item count in the label":       {[]string{"Total for 2 items:|$5.00"}, "5.00"},
		"spaced letters":                {[]string{"SUBTOTAL|5.00", "TAX|0.40", "T O T A L|5.40"}, "5.40"},
		"misread letter":                {[]string{"TAX|0.40", "EALANCE|5.40"}, "5.40"},
		"tax and balance on one row":    {[]string{"**** TAX  .50 BAL|5.50"}, "5.50"},
		"only a subtotal":               {[]string{"2 SUBTOTAL|5.00"}, "5.00"},
		"order total before tax":        {[]string{"Order Total|5.00", "Sales Tax|0.40", "Grand Total|5.40"}, "5.40"},
		"cash rounding":                 {[]string{"Total|5.00", "Discount|-0.02", "Rounding|0.02", "Total|5.00", "Cash|20.00", "Change|15.00"}, "5.00"},
		"included tax":                  {[]string{"TOTAL|5.00", "GST INCLUDED IN TOTAL|0.45"}, "5.00"},
		"gift card balance":             {[]string{"TOTAL|5.00", "Gift Card|5.00", "Gift Card Balance:|45.00", "Total spent|80.00"}, "5.00"},
		"illegible total":               {[]string{"SUBTOTAL|5.00", "TAX|0.40", "TOTAL|5.K", "VISA|5.40"}, "5.40"},
		"misread total":                 {[]string{"TOTAL|6.00", "VISA|5.00"}, "5.00"},
		"label in an unknown language":  {[]string{"YHTEENSA|5.00", "KORTTI|5.00"}, "5.00"},
		"payment above the total":       {[]string{"Debit|5.15", "SUBTOTAL|5.00", "B-Taxable @3.000%|0.15", "AMOUNT DUE|5.15"}, "5.15"},
		"coupon as a payment":           {[]string{"TOTAL TO PAY|5.00", "COUPON|1.00", "VISA|4.00"}, "5.00"},
		"saving before the tax":         {[]string{"SUBTOTAL|5.00", "Card Savings|0.25-", "TAX|0.40", "TOTAL|5.15"}, "5.15"},
		"tax with a region and a base":  {[]string{"A = OH TAX 8.00% on $5.00|$0.40", "TOTAL|5.40"}, "5.40"},
		"misread letters in the label":  {[]string{"TAX|0.40", "BALANCEDUF|5.40"}, "5.40"},
		"total that includes tax":       {[]string{"Total incl. GST|5.00", "GST|0.45"}, "5.00"},
		"label with unknown words":      {[]string{"Total qzx vrtk|5.40"}, "5.40"},
		"counts as the only label":      {[]string{"Items: 2  Qty: 2|5.00"}, "5.00"},
		"second column on the left":     {[]string{"Total|5.00", "Qty: 2  Rounding|0.05", "Total Saving: 1.00  Total|5.05"}, "5.05"},
		"rounding after the total":      {[]string{"TOTAL|5.00", "Rounding|0.05", "Cash|5.05"}, "5.00"},
		"sum of savings before it":      {[]string{"Total|5.00", "Total Discount|0.50", "Amount Payable|4.50"}, "4.50"},
		"fees after the subtotal":       {[]string{"Subtotal|5.00", "Delivery Fee|3.00", "Tip|1.00", "Total paid|9.00"}, "9.00"},
		"rest after a part payment":     {[]string{"TOTAL|25.00", "Gift Card|10.00", "BALANCE DUE|15.00", "VISA|15.00"}, "25.00"},
		"no decimal point":              {[]string{"SUBTOTAL|5.00", "TAX|0.40", "TOTAL|540"}, "5.40"},
		"two unknown labels around tax": {[]string{"QZX|5.00", "TAX|0.40", "VRTK|5.40"}, "5.40"},
		"missing letter":                {[]string{"TAX|0.40", "BALNCE|5.45"}, "5.45"},
		"none":                          {nil, "none"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			receipt := parseRows(t, "USD", append([]string{"MILK|3.00", "BREAD|2.00"}, testCase.summary...)...)

			assertLines(t, receipt, "MILK 3.00", "BREAD 2.00")
			if actual := formatAmount(receipt.Total); actual != testCase.expected {
				t.Errorf("Total = %s, expected %s", actual, testCase.expected)
			}
		})
	}
}

func TestParseCorrectsOnePriceFromTheTotal(t *testing.T) {
	runLayoutCases(t, []layoutCase{
		{
			name: "missing price", currency: "GBP",
			rows:     []string{"MILK|1.20", "BUTTER", "BREAD|1.00", "TOTAL|4.35"},
			expected: []string{"MILK 1.20", "BUTTER 2.15", "BREAD 1.00"},
		},
		{
			name: "confusable digit", currency: "GBP",
			rows:     []string{"MILK|1.26", "BREAD|1.45", "TOTAL|2.73"},
			expected: []string{"MILK 1.28", "BREAD 1.45"},
		},
		{
			name: "currency sign read as a digit", currency: "GBP",
			rows:     []string{"MILK|21.20", "BREAD|1.45", "TOTAL|2.65"},
			expected: []string{"MILK 1.20", "BREAD 1.45"},
		},
		{
			name: "price that disagrees with its weight", currency: "GBP",
			rows:     []string{"PEARS", "0.500 kg @ 2.00/kg|4.00", "BREAD|1.45", "TOTAL|2.45"},
			expected: []string{"PEARS 1.00", "BREAD 1.45"},
		},
		{
			name: "notice with an unknown label", currency: "GBP",
			rows:     []string{"MILK|1.20", "QZX VRTK|1.75", "BREAD|1.45", "TOTAL|2.65"},
			expected: []string{"MILK 1.20", "BREAD 1.45"},
		},
		{
			name: "no change when two prices could be the misread one", currency: "GBP",
			rows:     []string{"MILK|1.26", "BREAD|1.46", "TOTAL|2.74"},
			expected: []string{"MILK 1.26", "BREAD 1.46"},
		},
	})
}

func TestParseFlagsACorrectedPriceForReview(t *testing.T) {
	lines := parseRows(t, "GBP", "MILK|1.26", "BREAD|1.45", "TOTAL|2.73").Lines

	if !lines[0].NeedsReview || lines[1].NeedsReview {
		t.Errorf("NeedsReview = %t and %t, expected true and false", lines[0].NeedsReview, lines[1].NeedsReview)
	}
}

func TestParseKeepsFoodsWhosePricesAreIllegible(t *testing.T) {
	receipt := parseRows(t, "GBP", "MILK|1.20", "BUTTER", "EGGS", "BREAD|1.00", "TOTAL|6.15")

	assertLines(t, receipt, "MILK 1.20", "BUTTER none", "EGGS none", "BREAD 1.00")
	if receipt.IsReconciled {
		t.Error("IsReconciled = true, expected false")
	}
}
