package receiptparser_test

import "testing"

func TestParseReadsAmounts(t *testing.T) {
	runLayoutCases(t, []layoutCase{
		{
			name: "flags on either side of the price", currency: "GBP",
			rows:     []string{"MILK|£1.20D", "BREAD|* 0.95", "BUTTER|£2.10 V", "EGGS|W $1.80"},
			expected: []string{"MILK 1.20", "BREAD 0.95", "BUTTER 2.10", "EGGS 1.80"},
		},
		{
			name: "flag read as a zero", currency: "USD",
			rows:     []string{"MILK|1.580", "BREAD|2.49 0"},
			expected: []string{"MILK 1.58", "BREAD 2.49"},
		},
		{
			name: "no leading zero", currency: "USD",
			rows:     []string{"LIMES|.88 FS", "BREAD|2.49 FS"},
			expected: []string{"LIMES 0.88", "BREAD 2.49"},
		},
		{
			name: "decimal comma and tax class", currency: "EUR",
			rows:     []string{"MILK|1,09 A", "BREAD|2,49 € 1", "SUMME|3,58"},
			expected: []string{"MILK 1.09", "BREAD 2.49"},
		},
		{
			name: "currency sign read as a letter", currency: "GBP",
			rows:     []string{"MILK|E1.20", "BREAD|f0.95", "BUTTER|CO.66"},
			expected: []string{"MILK 1.20", "BREAD 0.95", "BUTTER 0.66"},
		},
		{
			name: "one read as a letter", currency: "USD",
			rows:     []string{"MILK|I.49", "BREAD|T.75 F", "BUTTER|4.10"},
			expected: []string{"MILK 1.49", "BREAD 1.75", "BUTTER 4.10"},
		},
		{
			name: "two-letter flag and a name of two characters", currency: "USD",
			rows:     []string{"MILK  FT|3.49", "1234567  A1  FT|4.29", "BUTTER  FT|4.10"},
			expected: []string{"MILK 3.49", "A1 4.29", "BUTTER 4.10"},
		},
		{
			name: "prize in an advertisement", currency: "USD",
			rows:     []string{"Your chance to win|$500.00", "MILK|3.49", "BUTTER|4.10"},
			expected: []string{"MILK 3.49", "BUTTER 4.10"},
		},
		{
			name: "faint decimal point", currency: "USD",
			rows:     []string{"MILK|3 49", "BREAD|2:49", "BUTTER|4. 10", "EGGS|2.00", "RICE|1.00"},
			expected: []string{"MILK 3.49", "BREAD 2.49", "BUTTER 4.10", "EGGS 2.00", "RICE 1.00"},
		},
		{
			name: "currency with no minor unit", currency: "JPY",
			rows:     []string{"MILK|￥238", "BEEF STEAK|￥1,280", "TOFU|￥196", "2 x 98", "TOTAL|￥1,714"},
			expected: []string{"MILK 238", "BEEF STEAK 1280", "TOFU x2 196"},
		},
		{
			name: "point as thousands separator", currency: "IDR",
			rows:     []string{"RICE 5KG|68.500", "EGGS  2  12.000|24.000", "TOTAL|92.500"},
			expected: []string{"RICE 5KG 68500", "EGGS x2 24000"},
		},
		{
			name: "decimals in a currency with no coins for them", currency: "SEK",
			rows:     []string{"MILK|14,90", "BREAD|32,50", "TOTALT|47,40"},
			expected: []string{"MILK 14.90", "BREAD 32.50"},
		},
		{
			name: "three decimals", currency: "KWD",
			rows:     []string{"MILK|0.450", "RICE|1.275", "TOTAL|1.725"},
			expected: []string{"MILK 0.450", "RICE 1.275"},
		},
	})
}

func TestParseReadsCounts(t *testing.T) {
	runLayoutCases(t, []layoutCase{
		{
			name: "count below", currency: "GBP",
			rows:     []string{"LIMES|0.80", "2 x £0.40", "BREAD|0.80"},
			expected: []string{"LIMES x2 0.80", "BREAD 0.80"},
		},
		{
			name: "count above", currency: "USD",
			rows:     []string{"MILK|2.00", "2 @ 1.50", "BREAD|3.00"},
			expected: []string{"MILK 2.00", "BREAD x2 3.00"},
		},
		{
			name: "price on the count row", currency: "AUD",
			rows:     []string{"Tuna 95g", "Qty 2 @ $1.50 each|3.00", "Bread|3.00"},
			expected: []string{"Tuna 95g x2 3.00", "Bread 3.00"},
		},
		{
			name: "count row with no at sign", currency: "NZD",
			rows:     []string{"PASTA 500G", "2  $1.50|$3.00", "RICE 1KG", "39  $2.10|$6.30"},
			expected: []string{"PASTA 500G x2 3.00", "RICE 1KG x3 6.30"},
		},
		{
			name: "at sign read as a digit", currency: "USD",
			rows:     []string{"MILK|2.00", "200.35", "LEMONS|0.70"},
			expected: []string{"MILK 2.00", "LEMONS x2 0.70"},
		},
		{
			name: "one of a bundle", currency: "USD",
			rows:     []string{"YOGURT", "1 @ 2/5.00|2.50 F", "BEANS", "4 AT 1 FOR 0.44|1.76 N", "LIMES|0.90", "3EA @ 0.30/EA"},
			expected: []string{"YOGURT 2.50", "BEANS x4 1.76", "LIMES x3 0.90"},
		},
		{
			name: "count in brackets before a code", currency: "CAD",
			rows:     []string{"(2)0612345  CRISPS  HMRJ|5.00", "0698765  MILK  RQ|4.00"},
			expected: []string{"CRISPS x2 5.00", "MILK 4.00"},
		},
		{
			name: "packs beyond the limit of an offer", currency: "CAD",
			rows:     []string{"0612345  BUTTER MRJ", "$3.99 lmt 2, $5.49 ea", "2 @ $3.99 ea|7.98", "1 @ $5.49 ea|5.49", "MILK|4.00"},
			expected: []string{"BUTTER x3 13.47", "MILK 4.00"},
		},
		{
			name: "quantity, unit price and amount columns", currency: "GBP",
			rows: []string{
				"QTY DESCRIPTION  PRICE|TOTAL", "1 M PEAS  £0.80|£0.80 F", "3 M BEANS  £0.50|£1.50 F",
				"1 M RICE 1KG  £1.10|£1.10 F",
			},
			expected: []string{"M PEAS 0.80", "M BEANS x3 1.50", "M RICE 1KG 1.10"},
		},
		{
			name: "count after the unit price", currency: "EUR",
			rows:     []string{"Milk  1,09 x 2|2,18 A", "Bread|1,50 A"},
			expected: []string{"Milk x2 2.18", "Bread 1.50"},
		},
		{
			name: "count column on a screenshot", currency: "USD",
			rows:     []string{"Whole Milk  Qty 2|$6.96", "White Bread", "Qty 1|$1.42"},
			expected: []string{"Whole Milk x2 6.96", "White Bread 1.42"},
		},
		{
			name: "line numbers", currency: "USD",
			rows:     []string{"1 MILK|3.00", "2 BREAD|2.00", "3 PEARS", "2 Ea. @ 1/ 0.75 TFW|1.50", "4 PLUMS|1.00"},
			expected: []string{"MILK 3.00", "BREAD 2.00", "PEARS x2 1.50", "PLUMS 1.00"},
		},
		{
			name: "code and count row under the name", currency: "MYR",
			rows:     []string{"CHICKEN WINGS", "9551234500012  2 PKT x 8.50|17.00 Z", "ONIONS", "2001234  1.000  3.20|3.20 SR"},
			expected: []string{"CHICKEN WINGS x2 17.00", "ONIONS 3.20"},
		},
		{
			name: "code and count row over the name", currency: "MYR",
			rows: []string{
				"Item  Qty  Price|Amount", "9551234500012  2  8.50|17.00", "CHICKEN WINGS",
				"9551234500029  1  3.20|3.20", "ONIONS", "TOTAL|20.20",
			},
			expected: []string{"CHICKEN WINGS x2 17.00", "ONIONS 3.20"},
		},
	})
}

func TestParseReadsDescriptions(t *testing.T) {
	runLayoutCases(t, []layoutCase{
		{
			name: "wrapped with the price on the first row", currency: "GBP",
			rows: []string{
				"Farmhouse Mature Grated Cheddar|2.85", "Cheese 250g", "Garlic|0.30",
				"Scottish Still Spring Water Bottle|0.90", "750ml",
			},
			expected: []string{"Farmhouse Mature Grated Cheddar Cheese 250g 2.85", "Garlic 0.30", "Scottish Still Spring Water Bottle 750ml 0.90"},
		},
		{
			name: "wrapped in a narrow column", currency: "GBP",
			rows:     []string{"Mature Grated|2.85", "Cheddar", "Semi Skimmed|1.20", "Milk", "Sliced Wholemeal|1.10", "Bread"},
			expected: []string{"Mature Grated Cheddar 2.85", "Semi Skimmed Milk 1.20", "Sliced Wholemeal Bread 1.10"},
		},
		{
			name: "wrapped with the price on the last row", currency: "AUD",
			rows:     []string{"Garlic|0.30", "Farmhouse Mature Grated Cheddar", "Cheese 250g|2.85"},
			expected: []string{"Garlic 0.30", "Farmhouse Mature Grated Cheddar Cheese 250g 2.85"},
		},
		{
			name: "codes before, after and below the name", currency: "USD",
			rows:     []string{"E  123456 BUTTER|4.00 E", "MILK  007812345678 F|3.00 N", "BREAD|2.00 F", "001234567890"},
			expected: []string{"BUTTER 4.00", "MILK 3.00", "BREAD 2.00"},
		},
		{
			name: "digit in a word, and a name of two letters", currency: "CAD",
			rows:     []string{"Mi1k 2% 1X4L|6.00", "OJ|3.00", "Bonus Bananas|20 PTS"},
			expected: []string{"Milk 2% 1X4L 6.00", "OJ 3.00"},
		},
		{
			name: "identical rows are repeat purchases", currency: "GBP",
			rows:     []string{"MILK|1.20", "MILK|1.20", "TOTAL|2.40"},
			expected: []string{"MILK 1.20", "MILK 1.20"},
		},
		{
			name: "department headers, points and free rows", currency: "CAD",
			rows:     []string{"22-DAIRY", "MILK|4.00", "POINTS EARNED|100 PTS", "PRODUCE", "APPLES|3.00", "Stamp offer|$0.00"},
			expected: []string{"MILK 4.00", "APPLES 3.00"},
		},
		{
			name: "products named like summary rows", currency: "GBP",
			rows:     []string{"BREAD|1.00", "TOTAL GREEK YOGURT|2.00", "CARD|1.50", "CASHEW NUTS|2.20", "SUMAC|1.10", "TOTAL|7.80"},
			expected: []string{"BREAD 1.00", "TOTAL GREEK YOGURT 2.00", "CARD 1.50", "CASHEW NUTS 2.20", "SUMAC 1.10"},
		},
		{
			name: "items after an interim total", currency: "GBP",
			rows:     []string{"MILK|1.20", "1 Sub Total|1.20", "TOTAL TO PAY|1.20", "BREAD|0.95", "TOTAL TO PAY|2.15", "CASH|5.00"},
			expected: []string{"MILK 1.20", "BREAD 0.95"},
		},
		{
			name: "price that equals the sum above it", currency: "USD",
			rows:     []string{"MILK|1.00", "BREAD|1.00", "SHAMPOO|2.00", "BATTERIES|3.00", "TAX|0.40", "TOTAL|7.40"},
			expected: []string{"MILK 1.00", "BREAD 1.00", "SHAMPOO 2.00", "BATTERIES 3.00"},
		},
		{
			name: "card slip above the items", currency: "GBP",
			rows: []string{
				"Goods:|2.15", "Total:|GBP2.15", "VISA DEBIT|2.15",
				"Please keep this receipt", "GBP", "MILK|1.20 A",
				"BREAD|0.95 A", "Total|2.15",
			},
			expected: []string{"MILK 1.20", "BREAD 0.95"},
		},
		{
			name: "tax table after the total", currency: "GBP",
			rows:     []string{"MILK|1.20 A", "WINE|6.00 B", "TOTAL|7.20", "A  0%  1.20|0.00", "Standard rate 20%  5.00|1.00"},
			expected: []string{"MILK 1.20", "WINE 6.00"},
		},
	})
}
