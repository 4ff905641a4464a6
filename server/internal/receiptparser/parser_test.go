package receiptparser_test

import (
	"strings"
	"testing"
)

func TestParseReturnsNoLinesForOtherDocuments(t *testing.T) {
	for name, rows := range map[string][]string{
		"no text":         nil,
		"shopping list":   {"milk", "eggs", "bread"},
		"hardware shop":   {"BOLT & BRACKET LTD", "M8 HEX BOLT|2.40", "MASKING TAPE|3.10", "WALL PLUGS|1.99", "TOTAL|7.49"},
		"nutrition label": {"Wholemeal bread", "Fat|2.50 g", "Sugar|3.10 g", "Salt|0.90 g", "Total|6.50 g"},
		"restaurant bill": {"THE OLD MILL", "Server: Jo  Table 4", "CAESAR SALAD|9.50", "COFFEE|3.00", "TOTAL|12.50"},
		"menu":            {"LUNCH MENU", "Tomato Soup|4.50", "Apple Pie|3.95"},
		"recipe":          {"Pancakes", "Flour|1.50 cups", "Milk|1.25 cups", "Sugar|2.00 tbsp"},
		"pharmacy":        {"HILL PHARMACY", "HONEY|2.99", "SHAMPOO|4.00", "TOOTHPASTE|2.00", "TOTAL|8.99"},
		"grid of prices":  {"Carrots  Parsnips|Broccoli", "0.29  0.39|0.49", "Lemons  Pears|Leeks", "0.59  0.79|0.69"},
		"flyer": {
			"FRESH FOOD MARKET", "$1.99  Grape Tomatoes|Baby Spinach", "per pack", "$2.29  Chicken Thighs|Pork Belly",
			"while stocks last", "Apple Donuts|$3.29", "New this week", "Prices valid in September",
		},
	} {
		t.Run(name, func(t *testing.T) {
			assertLines(t, parsePages(t, createOptions("USD"), layOutPage(rows...)))
		})
	}
}

func TestParseMarksFeesAsNonFood(t *testing.T) {
	receipt := parseRows(t, "USD", "COLA|2.00", "CRV|0.05", "+Deposit|0.10", "BAG FEE|0.10", "TOTAL|2.25")

	assertLines(t, receipt, "COLA 2.00", "CRV 0.05", "Deposit 0.10", "BAG FEE 0.10")
	for _, line := range receipt.Lines[1:] {
		if line.Match.IsFood {
			t.Errorf("%s: IsFood = true, expected false", line.Description)
		}
	}
}

func TestParseDecidesUnknownNamesByTheirContext(t *testing.T) {
	cases := map[string]struct {
		rows   []string
		isFood bool
	}{
		"tax flag of a food":     {[]string{"MILK|3.00 N", "SHAMPOO|4.00 X", "QZX VRTK|2.00 N"}, true},
		"tax flag of a non-food": {[]string{"MILK|3.00 N", "SHAMPOO|4.00 X", "QZX VRTK|2.00 X"}, false},
		"non-food department":    {[]string{"DAIRY", "MILK|3.00", "BUTTER|4.00", "HOUSEHOLD", "QZX VRTK|2.00"}, false},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			line := parseRows(t, "USD", testCase.rows...).Lines[2]

			if line.Match.IsFood != testCase.isFood || !line.NeedsReview {
				t.Errorf("IsFood = %t, NeedsReview = %t, expected %t, true", line.Match.IsFood, line.NeedsReview, testCase.isFood)
			}
		})
	}
}

func TestParseDecidesDoubtfulFoodsByTheirContext(t *testing.T) {
	cases := map[string]struct {
		rows   []string
		isFood bool
	}{
		"tax flag of two non-foods":  {[]string{"MILK|3.00 N", "SHAMPOO|4.00 X", "BLEACH|1.00 X", "PARS|2.00 X"}, false},
		"tax flag of one non-food":   {[]string{"MILK|3.00 N", "BUTTER|4.00 N", "BLEACH|1.00 X", "PARS|2.00 X"}, true},
		"food that is usually taxed": {[]string{"MILK|3.00 N", "SHAMPOO|4.00 X", "BLEACH|1.00 X", "SCHWEPPES|2.00 X"}, true},
		"non-food department":        {[]string{"MILK|3.00", "BUTTER|4.00", "BEAUTY & COSMETICS", "SHAMPOO|1.00", "PARS|2.00"}, false},
		"food since the last header": {[]string{"MILK|3.00", "HOUSEHOLD", "BLEACH|1.00", "BUTTER|4.00", "PARS|2.00"}, true},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			line := parseRows(t, "USD", testCase.rows...).Lines[3]

			if line.Match.IsFood != testCase.isFood || !line.NeedsReview {
				t.Errorf("IsFood = %t, NeedsReview = %t, expected %t, true", line.Match.IsFood, line.NeedsReview, testCase.isFood)
			}
		})
	}
}

func TestParseSkipsTheOnlyFoodLikeNameOfAnotherShop(t *testing.T) {
	page := layOutPage("FERNWICK", "SHAMPOO|4.00", "BATTERIES|3.00", "ALMOND QZXVRTK|6.00", "TOTAL|13.00")

	line := parsePages(t, createOptions("GBP"), page).Lines[2]

	if line.Match.IsFood || !line.NeedsReview {
		t.Errorf("IsFood = %t, NeedsReview = %t, expected false, true", line.Match.IsFood, line.NeedsReview)
	}
}

func TestParseIdentifiesProduceByItsCode(t *testing.T) {
	line := parseRows(t, "USD", "XQ YLW  000000004011KF|1.20", "TOTAL|1.20").Lines[0]

	if line.Match.Food == nil || line.Match.Food.Name != "banana" {
		t.Errorf("Match = %+v, expected banana", line.Match)
	}
}

func TestParseFindsTheStoreName(t *testing.T) {
	receipt := parsePages(t, createOptions("GBP"), layOutPage("Welcome to Fernwick's", "14 Orchard Row", "MILK|1.20", "TOTAL|1.20"))

	if receipt.StoreName != "Fernwick's" {
		t.Errorf("StoreName = %q, expected Fernwick's", receipt.StoreName)
	}
}

func TestParseSpellsTheNameOfAKnownChain(t *testing.T) {
	for name, testCase := range map[string]struct{ header, footer, expected string }{
		"in capitals":              {"SAINSBURYS", "Thank you", "Sainsbury's"},
		"with a letter lost":       {"ORRISONS", "Thank you", "Morrisons"},
		"only in a web address":    {"Vclth", "Tell us at www.waitrose.com", "Waitrose"},
		"within another shop's":    {"Giant Panda Foods", "Thank you", "Giant Panda Foods"},
		"as a competitor in prose": {"Fernwick's", "Aldi price match", "Fernwick's"},
	} {
		t.Run(name, func(t *testing.T) {
			receipt := parsePages(t, createOptions("GBP"), layOutPage(testCase.header, "MILK|1.20", "TOTAL|1.20", testCase.footer))

			if receipt.StoreName != testCase.expected {
				t.Errorf("StoreName = %q, expected %q", receipt.StoreName, testCase.expected)
			}
		})
	}
}

func TestParseDoesNotTakeAnAddressForTheStoreName(t *testing.T) {
	receipt := parsePages(t, createOptions("GBP"), layOutPage("14 Orchard Row", "Fernwick's", "MILK|1.20", "TOTAL|1.20"))

	if receipt.StoreName != "Fernwick's" {
		t.Errorf("StoreName = %q, expected Fernwick's", receipt.StoreName)
	}
}

func TestParseFollowsAmountsThatAFoldHasShifted(t *testing.T) {
	page := layOutPage("MILK|1.20", "BREAD|0.95", "BUTTER|2.15", "EGGS|1.80", "RICE|1.10", "PASTA|0.70", "HAM|2.30", "TOTAL|10.20")
	for index, box := range page {
		if strings.Contains(box.Text, ".") {
			page[index].CenterY += min(0.15*(box.CenterY-rowHeight), 0.7*rowHeight)
		}
	}

	assertLines(t, parsePages(t, createOptions("GBP"), page),
		"MILK 1.20", "BREAD 0.95", "BUTTER 2.15", "EGGS 1.80", "RICE 1.10", "PASTA 0.70", "HAM 2.30")
}

func TestParseMergesPages(t *testing.T) {
	cases := map[string]struct{ upper, lower, expected []string }{
		"overlap with cut and misread rows": {
			upper:    []string{"MILK|1.20", "BREAD|0.95", "SALTED BUTTER|2.15", "EGGS|1.80", "RlC"},
			lower:    []string{"RFAD", "SALTED BUTTFR|2.15", "EGGS|1.80", "RICE|1.10"},
			expected: []string{"MILK 1.20", "BREAD 0.95", "SALTED BUTTER 2.15", "EGGS 1.80", "RICE 1.10"},
		},
		"no overlap": {
			upper:    []string{"MILK|1.20", "BREAD|0.95"},
			lower:    []string{"EGGS|1.80", "RICE|1.10"},
			expected: []string{"MILK 1.20", "BREAD 0.95", "EGGS 1.80", "RICE 1.10"},
		},
		"repeat purchase across the join": {
			upper:    []string{"BREAD|0.95", "MILK|1.20"},
			lower:    []string{"MILK|1.20", "RICE|1.10", "TOTAL|4.45"},
			expected: []string{"BREAD 0.95", "MILK 1.20", "MILK 1.20", "RICE 1.10"},
		},
		"second photo inside the first": {
			upper:    []string{"MILK|1.20", "BREAD|0.95", "EGGS|1.80", "RICE|1.10"},
			lower:    []string{"BREAD|0.95", "EGGS|1.80"},
			expected: []string{"MILK 1.20", "BREAD 0.95", "EGGS 1.80", "RICE 1.10"},
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assertLines(t, parsePages(t, createOptions("GBP"), layOutPage(testCase.upper...), layOutPage(testCase.lower...)), testCase.expected...)
		})
	}
}

func TestParseReadsAShopThatListsItsPharmacy(t *testing.T) {
	page := layOutPage("ORCHARD", "Pharmacy 555-0100", "MILK|3.00", "SHAMPOO|4.00", "BATTERIES|5.00", "TOTAL|12.00")

	assertLines(t, parsePages(t, createOptions("USD"), page), "MILK 3.00", "SHAMPOO 4.00", "BATTERIES 5.00")
}
