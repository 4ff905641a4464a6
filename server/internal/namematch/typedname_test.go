package namematch

import "testing"

func TestMatchTypedNameIgnoresDescriptors(t *testing.T) {
	for name, expected := range map[string]string{
		"Organic baby spinach":   "baby spinach",
		"Tesco 6 large eggs":     "egg",
		"lean ground beef 500g":  "beef mince",
		"Smooth peanut butter":   "peanut butter",
		"fresh chopped cilantro": "coriander",
		"Nutella":                "chocolate spread",
	} {
		if food, _ := getMatcher().MatchTypedName(name); getFoodName(food) != expected {
			t.Errorf("%q = %q; expected %q", name, getFoodName(food), expected)
		}
	}
}

func TestMatchTypedNameNeverChangesAllergens(t *testing.T) {
	for _, name := range []string{"walnut bread", "egg free pasta", "vegan pizza", "pistachio butter", "pnut butter", "french toast", "organic", ""} {
		if food, ok := getMatcher().MatchTypedName(name); ok {
			t.Errorf("%q = %q; expected no food", name, food.Name)
		}
	}
}
