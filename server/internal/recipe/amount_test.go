package recipe

import (
	"testing"

	"github.com/shopspring/decimal"
	"pgregory.net/rapid"

	"larderly/server/internal/quantity"
)

func TestParseAmount(t *testing.T) {
	testCases := []struct {
		amount, display  string
		expectedQuantity quantity.Quantity
		expectedMeasure  *Measure
	}{
		{"4", "", newQuantity("4", quantity.Pieces), nil},
		{"150 g", "", newQuantity("150", quantity.Grams), nil},
		{"250 ml", "", newQuantity("250", quantity.Millilitres), nil},
		{"0.5 tsp", "", newQuantity("2.5", quantity.Millilitres), &Measure{decimal.New(5, -1), "tsp"}},
		{"2 tbsp", "", newQuantity("30", quantity.Millilitres), &Measure{decimal.NewFromInt(2), "tbsp"}},
		{"10 g", "2 cloves", newQuantity("10", quantity.Grams), &Measure{decimal.NewFromInt(2), "clove"}},
		{"1 g", "2 pinches", newQuantity("1", quantity.Grams), &Measure{decimal.NewFromInt(2), "pinch"}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.amount, func(t *testing.T) {
			parsed, measure, err := parseAmount(testCase.amount, testCase.display)
			if err != nil {
				t.Fatal(err)
			}
			assertEqual(t, testCase.expectedQuantity, parsed)
			assertEqual(t, testCase.expectedMeasure, measure)
		})
	}
}

func TestParseAmountRejectsInvalidInput(t *testing.T) {
	testCases := []struct{ amount, display, expectedError string }{
		{"", "", "positive decimal number"},
		{"0 g", "", "positive decimal number"},
		{"1/2 tsp", "", "positive decimal number"},
		{"1 cup", "", `unit "cup"`},
		{"10 g", "2", "has no label"},
		{"1 tsp", "1 pinch", "cannot be combined"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.amount, func(t *testing.T) {
			_, _, err := parseAmount(testCase.amount, testCase.display)
			assertErrorContains(t, err, testCase.expectedError)
		})
	}
}

func TestTablespoonEqualsThreeTeaspoons(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		count := decimal.New(rapid.Int64Range(1, 10_000).Draw(t, "hundredths"), -2)

		tablespoons, _, tablespoonErr := parseAmount(count.String()+" tbsp", "")
		teaspoons, _, teaspoonErr := parseAmount(count.Mul(decimal.NewFromInt(3)).String()+" tsp", "")

		if tablespoonErr != nil || teaspoonErr != nil || !tablespoons.Amount.Equal(teaspoons.Amount) {
			t.Fatalf("tablespoons = %v (%v), teaspoons = %v (%v)", tablespoons, tablespoonErr, teaspoons, teaspoonErr)
		}
	})
}
