package receiptparser_test

import "testing"

func TestParseReadsNumberColumns(t *testing.T) {
	runLayoutCases(t, []layoutCase{
		{
			name: "list price, rate and quantity", currency: "INR",
			rows:     []string{"RICE  140.00  120.00  2|240.00", "GHEE  150.00  142.00  1|142.00"},
			expected: []string{"RICE x2 240.00", "GHEE 142.00"},
		},
		{
			name: "discount as an amount", currency: "INR",
			rows:     []string{"SALT 1KG  2  28.00  4.00|52.00", "BREAD  1  45.00  0.00|45.00"},
			expected: []string{"SALT 1KG x2 52.00", "BREAD 45.00"},
		},
		{
			name: "discount as a rate", currency: "INR",
			rows:     []string{"CHEESE  2 Nos  125.00  4%|240.00", "BREAD|45.00"},
			expected: []string{"CHEESE x2 240.00", "BREAD 45.00"},
		},
		{
			name: "no decimals in a currency that has coins", currency: "INR",
			rows:     []string{"MILK  2  30|60", "BREAD|45", "TOTAL|105"},
			expected: []string{"MILK x2 60", "BREAD 45"},
		},
		{
			name: "pack size between the name and the count", currency: "GBP",
			rows:     []string{"Whole Milk", "500 ml", "4 x 0.50|2.00", "HAM|3.00"},
			expected: []string{"Whole Milk 500 ml x4 2.00", "HAM 3.00"},
		},
	})
}

func TestParseTellsProductsFromOtherRows(t *testing.T) {
	runLayoutCases(t, []layoutCase{
		{
			name: "names that resemble labels", currency: "USD",
			rows:     []string{"MILK|3.00", "LIME|0.30", "GREY POUPON|3.10", "TEMPURA BATTER|2.00", "BEEF RST|9.00", "CHKN TEND|6.50"},
			expected: []string{"MILK 3.00", "LIME 0.30", "GREY POUPON 3.10", "TEMPURA BATTER 2.00", "BEEF RST 9.00", "CHKN TEND 6.50"},
		},
		{
			name: "time beside a date", currency: "GBP",
			rows:     []string{"Sale 03/04/27  10:41", "MILK|1.20", "HAM|3.00"},
			expected: []string{"MILK 1.20", "HAM 3.00"},
		},
		{
			name: "weight whose name is above the photo", currency: "GBP",
			rows:     []string{"DAIRY", "0.250 kg @ 8.00/kg|2.00", "PEARS", "0.500 kg @ 2.00/kg|1.00", "BREAD", "HAM|3.00"},
			expected: []string{"PEARS 1.00", "BREAD none", "HAM 3.00"},
		},
		{
			name: "amount in the header", currency: "GBP",
			rows:     []string{"QZX VRTK|5.00", "High Street", "Fernwick", "VAT No 123", "Manager Jo", "MILK|1.20", "HAM|3.00"},
			expected: []string{"MILK 1.20", "HAM 3.00"},
		},
	})
}
