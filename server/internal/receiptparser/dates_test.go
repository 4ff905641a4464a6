package receiptparser_test

import (
	"testing"
	"time"

	"larderly/server/internal/receiptparser"
)

func TestParseFindsThePurchaseDate(t *testing.T) {
	cases := []struct{ currency, row, expected string }{
		{"GBP", "03-04-2021 10:15", "2021-04-03"},
		{"EUR", "03.04.21", "2021-04-03"},
		{"CAD", "03/04/21", "2021-03-04"},
		{"CAD", "DateTime: 26/05/14 10:15:00", "2026-05-14"},
		{"USD", "2021/04/03 10:15", "2021-04-03"},
		{"GBP", "C9063  #0014  9:30:12  3APR2021", "2021-04-03"},
		{"AUD", "Sat 3 Apr 2021", "2021-04-03"},
		{"USD", "April 3, 2021", "2021-04-03"},
		{"GBP", "03/04/2110:15", "2021-04-03"},
		{"USD", "04720/2021 15:00", "2021-04-20"},
		{"GBP", "O3/O4/21", "2021-04-03"},
		{"USD", "25/03/21", "2021-03-25"},
		{"USD", "05/04/27", "2027-04-05"},
		{"USD", "Sat Apr 03 10:15:00 2021", "2021-04-03"},
		{"GBP", "2021-Apr-03", "2021-04-03"},
		{"GBP", "20210403 10:15", "2021-04-03"},
		{"GBP", "10:1503/04/2021", "2021-04-03"},
		{"GBP", "03/04/2021:15", "2020-04-03"},
		{"GBP", "03/0421 10:15", "2021-04-03"},
		{"GBP", "03/0B/21", "2021-08-03"},
		{"THB", "03/04/2564", "2021-04-03"},
		{"CAD", "DateTime: 19/11/23 10:15:00", "2019-11-23"},
		{"GBP", "Express till  Served by: 12  03/04/21", "2021-04-03"},
		{"USD", "04/20/21 EXPIRES 07/19/21", "2021-04-20"},
		{"USD", "Sale 04/20/21 - 04/27/21", "none"},
		{"GBP", "20/12/27", "none"},
		{"GBP", "31/02/21", "none"},
		{"GBP", "Return before 03/04/21", "none"},
		{"USD", "POINTS EXPIRE 03/04/21", "none"},
		{"USD", "04/20/2021 10:15 AM RETURN BY 07/19/21", "2021-04-20"},
		{"USD", "04/20/21 through 04/27/21", "none"},
		{"USD", "Call 509-962-0500", "none"},
	}
	for _, testCase := range cases {
		t.Run(testCase.currency+" "+testCase.row, func(t *testing.T) {
			receipt := parseRows(t, testCase.currency, "MILK|1.20", "TOTAL|1.20", testCase.row)

			if actual := formatDate(receipt.PurchasedAt); actual != testCase.expected {
				t.Errorf("PurchasedAt = %s, expected %s", actual, testCase.expected)
			}
		})
	}
}

func TestParseChoosesAmongSeveralDates(t *testing.T) {
	for name, rows := range map[string][]string{
		"label on the row above": {"Coupon valid until", "09/04/21", "Thank you", "04/03/21"},
		"date with a time":       {"Points at 03/01/21", "Thank you", "04/03/21 10:15"},
		"order shown by another": {"03/04/21 10:15", "Thank you", "3 Apr 2021"},
	} {
		t.Run(name, func(t *testing.T) {
			receipt := parseRows(t, "USD", append([]string{"MILK|1.20", "TOTAL|1.20"}, rows...)...)

			if actual := formatDate(receipt.PurchasedAt); actual != "2021-04-03" {
				t.Errorf("PurchasedAt = %s, expected 2021-04-03", actual)
			}
		})
	}
}

// Regression case 3: the household's currency decides between day first and month first.
func TestParseOrdersDayAndMonthByCurrency(t *testing.T) {
	for currency, expected := range map[string]time.Time{
		"GBP": time.Date(2027, time.April, 3, 0, 0, 0, 0, time.UTC),
		"USD": time.Date(2027, time.March, 4, 0, 0, 0, 0, time.UTC),
	} {
		options := receiptparser.Options{Currency: currency, CapturedOn: expected}
		receipt := parsePages(t, options, layOutPage("03/04/27", "CHICKEN BREAST|4.00", "TOTAL|4.00"))

		if actual := formatDate(receipt.PurchasedAt); actual != formatDate(&expected) {
			t.Errorf("%s: PurchasedAt = %s, expected %s", currency, actual, formatDate(&expected))
		}
	}
}

func TestParseReadsAPrintedExpiry(t *testing.T) {
	for name, rows := range map[string][]string{
		"on its own row":  {"CHICKEN BREAST|4.00", "USE BY 05/04/27"},
		"beside the name": {"CHICKEN BREAST EXP 05/04/27|4.00"},
	} {
		t.Run(name, func(t *testing.T) {
			receipt := parseRows(t, "GBP", append(rows, "MILK|1.20", "TOTAL|5.20", "02/04/27")...)

			assertLines(t, receipt, "CHICKEN BREAST 4.00", "MILK 1.20")
			actual := [3]string{formatDate(receipt.PurchasedAt), formatDate(receipt.Lines[0].PrintedExpiry), formatDate(receipt.Lines[1].PrintedExpiry)}
			if expected := [3]string{"2027-04-02", "2027-04-05", "none"}; actual != expected {
				t.Errorf("purchase and expiry dates = %v, expected %v", actual, expected)
			}
		})
	}
}
