package quantity_test

import (
	"testing"

	"github.com/shopspring/decimal"
	"pgregory.net/rapid"

	"larderly/server/internal/quantity"
)

func mustParse(t *testing.T, text string) quantity.Quantity {
	t.Helper()
	parsed, err := quantity.Parse(text)
	if err != nil {
		t.Fatal(err)
	}
	return parsed
}

func TestConvertToScalesWithinFamily(t *testing.T) {
	for source, expected := range map[string]string{
		"1.5 kg": "1500 g", "456 g": "0.456 kg", "0.25 l": "250 ml", "30 ml": "0.03 l", "6 pcs": "6 pcs",
	} {
		actual, ok := mustParse(t, source).ConvertTo(mustParse(t, expected).Unit)
		if !ok || actual.String() != expected {
			t.Errorf("ConvertTo(%s) = %s, %t; expected %s", source, actual, ok, expected)
		}
	}
}

func TestConvertToRejectsOtherFamiliesAndUnknownUnits(t *testing.T) {
	for _, unit := range []quantity.Unit{quantity.Pieces, quantity.Millilitres, quantity.Litres, "oz", ""} {
		if actual, ok := mustParse(t, "100 g").ConvertTo(unit); ok {
			t.Errorf("ConvertTo(%q) = %s; expected no conversion", unit, actual)
		}
	}
}

func TestConvertToRoundTripsExactly(t *testing.T) {
	unitPairs := [][2]quantity.Unit{{quantity.Grams, quantity.Kilograms}, {quantity.Litres, quantity.Millilitres}}
	rapid.Check(t, func(t *rapid.T) {
		units := rapid.SampledFrom(unitPairs).Draw(t, "units")
		amount := decimal.New(rapid.Int64().Draw(t, "coefficient"), rapid.Int32Range(-20, 0).Draw(t, "exponent"))

		converted, _ := quantity.Quantity{Amount: amount, Unit: units[0]}.ConvertTo(units[1])
		restored, _ := converted.ConvertTo(units[0])

		if !restored.Amount.Equal(amount) {
			t.Fatalf("round trip of %s %s = %s", amount, units[0], restored)
		}
	})
}

func TestParseRejectsMalformedText(t *testing.T) {
	for _, text := range []string{"", "250", "250g", "0 g", "-1 kg", "two pcs", "3 oz"} {
		if actual, err := quantity.Parse(text); err == nil {
			t.Errorf("Parse(%q) = %s; expected an error", text, actual)
		}
	}
}
