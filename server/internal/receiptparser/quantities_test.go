package receiptparser_test

import "testing"

func TestParseComputesQuantities(t *testing.T) {
	cases := []struct {
		currency, expected string
		rows               []string
	}{
		{"USD", "544 g", []string{"1.20 lb @ 0.99 /lb", "WT  PEARS|1.19"}},
		{"USD", "599 g", []string{"PEARS", "1.32 1b @ 1 1b /1.00|1.32"}},
		{"USD", "544 g", []string{"1.20 (1.21) lb @ 0.99 /lb  TARE = .01", "WT  PEARS|1.19"}},
		{"USD", "204 g", []string{"PEARS|1.35", "0.45 @ $3.00 = $1.35"}},
		{"USD", "86 g", []string{"0 19 lb @ 4.00 /lb", "WT  GARLIC|0.76"}},
		{"GBP", "300 g", []string{"PEARS|0.60", "0.300 kg @ £2.00/kg"}},
		{"AUD", "1.5 kg", []string{"PEARS", "1.500 kg NET @ $4.00/kg|6.00"}},
		{"CAD", "530 g", []string{"4409  PEARS", "0.540 kg Gross", "0.010 kg Tare", "0.530 kg Net @ $2.00/kg|1.06"}},
		{"INR", "750 g", []string{"ONIONS  0.750  40.00|30.00", "RICE  1  80.00|80.00"}},
		{"INR", "750 g", []string{"ONIONS  40.00  0.750|30.00"}},
		{"SGD", "388 g", []string{"0.388 CARROTS @3.50|1.36"}},
		{"GBP", "720 g", []string{"BANANAS|0.71", "0.720 kg x 0.99 GBP/kg"}},
		{"GBP", "500 g", []string{"BANANAS|0.40", "0.500 kg @ 80p/kg"}},
		{"GBP", "200 g", []string{"CHEDDAR|3.00", "0.200 kg @ 1.50/100g"}},
		{"AUD", "375 g", []string{"PEARS|1.50", "$4.00/kg x 0.375kg"}},
		{"AED", "900 g", []string{"PEARS|3.60", "Barcode: 2112340009150", "0.900 x 4.00"}},
		{"USD", "1.361 kg", []string{"BANANAS", "3.00 # @ .50 /#|1.50"}},
		{"USD", "590 g", []string{"OATS", "1.30 lb @", "$1.50 / lb|1.95"}},
		{"GBP", "380 g", []string{"PEARS|0.76", "0.330 kg @ 2.00/kg"}},
		{"GBP", "485 g", []string{"CARROTS|0.29", "0.485 kg @ 60.60/kg"}},
		{"GBP", "485 g", []string{"CARROTS|0.29", "485 kg @ 9.99/kg"}},
		{"USD", "585 g", []string{"PEARS|2.00", "129 lb @ 2.99 /lb"}},
		{"USD", "12.02 kg", []string{"TURKEY|26.50", "26.50 lb @ 1.00 /lb"}},
		{"AED", "640 g", []string{"PEARS", "20001234567890.640KG X 5.00|3.20"}},
		{"GBP", "12 pcs", []string{"EGGS 12PK|2.00"}},
		{"GBP", "12 pcs", []string{"12 Eggs|2.00"}},
		{"NZD", "10 pcs", []string{"EGGS 10S|2.00"}},
		{"USD", "12 pcs", []string{"EGGS 1 DOZ|2.00"}},
		{"USD", "54 pcs", []string{"18CT EGGS|9.00", "3 @ 3.00"}},
		{"GBP", "2 pcs", []string{"2 Limes|0.60"}},
		{"GBP", "3 pcs", []string{"LEMONS|0.90", "3 @ 0.30"}},
		{"GBP", "2.27 l", []string{"MILK 4 PINT|1.65"}},
		{"GBP", "2.27 l", []string{"Milk 2.27l/4 Pints|1.65"}},
		{"GBP", "2 l", []string{"Lemonade 21|1.50"}},
		{"USD", "3.79 l", []string{"MILK 1 GAL|3.50"}},
		{"USD", "1.89 l", []string{"ORANGE JUICE 64OZ|3.50"}},
		{"CAD", "4 l", []string{"MILK 1X4L|6.00"}},
		{"GBP", "100 g", []string{"CRISPS 4x25g|1.50"}},
		{"AUD", "500 g", []string{"BUTTER 5O0GRAM|6.00"}},
		{"EUR", "80 g", []string{"HAM 80GR|2.00"}},
		{"USD", "340 g", []string{"BACON 12Z|5.00"}},
		{"USD", "680 g", []string{"TOMATOES 240Z|5.00"}},
		{"USD", "907 g", []string{"CHEDDAR 2#|8.00"}},
		{"USD", "454 g", []string{"Frozen Mango 16o|3.00"}},
		{"GBP", "1 kg", []string{"PENNE 500G|1.90", "2 x 0.95"}},
		{"GBP", "1 pcs", []string{"APPLES LOOSE 18KG|0.40"}},
	}
	for _, testCase := range cases {
		t.Run(testCase.rows[0], func(t *testing.T) {
			lines := parseRows(t, testCase.currency, append(testCase.rows, "BREAD|1.00", "TOTAL|99.00")...).Lines

			if line := lines[0]; line.Quantity.String() != testCase.expected || line.IsQuantityEstimated {
				t.Errorf("Quantity = %s, IsQuantityEstimated = %t, expected %s, false", line.Quantity, line.IsQuantityEstimated, testCase.expected)
			}
		})
	}
}

func TestParseEstimatesTheUsualPackWhenNoSizeIsPrinted(t *testing.T) {
	line := parseRows(t, "GBP", "BUTTER|2.00", "TOTAL|2.00").Lines[0]

	if expected := line.Match.Food.Pack.String(); line.Quantity.String() != expected || !line.IsQuantityEstimated {
		t.Errorf("Quantity = %s, IsQuantityEstimated = %t, expected %s, true", line.Quantity, line.IsQuantityEstimated, expected)
	}
}

// Regression case 8: a weight and prices with decimal commas, on one row.
func TestParseReadsDecimalCommas(t *testing.T) {
	receipt := parseRows(t, "EUR", "BANANAS 0,456 kg x 1,99 0,91", "TOTAL|0,91")

	assertLines(t, receipt, "BANANAS 0.91")
	if actual := receipt.Lines[0].Quantity.String(); actual != "456 g" {
		t.Errorf("Quantity = %s, expected 456 g", actual)
	}
}

func TestParseReplacesAnImplausibleQuantityAndFlagsIt(t *testing.T) {
	cases := []struct{ measure, expected string }{
		{"310.500 kg @ 2.00/kg", "500 g"},
		{"82 @ 0.50", "1 kg"},
	}
	for _, testCase := range cases {
		t.Run(testCase.measure, func(t *testing.T) {
			line := parseRows(t, "GBP", "CARROTS 500G|1.00", testCase.measure, "BREAD|0.95", "TOTAL|1.95").Lines[0]

			if line.Quantity.String() != testCase.expected || !line.NeedsReview {
				t.Errorf("Quantity = %s, NeedsReview = %t, expected %s, true", line.Quantity, line.NeedsReview, testCase.expected)
			}
		})
	}
}
