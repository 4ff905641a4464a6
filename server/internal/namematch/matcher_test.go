package namematch

import (
	"slices"
	"strings"
	"sync"
	"testing"

	"pgregory.net/rapid"

	"larderly/server/internal/ingredient"
)

var getMatcher = sync.OnceValue(func() *Matcher {
	catalogue, err := ingredient.Load()
	if err != nil {
		panic(err)
	}
	return New(catalogue)
})

func getFoodName(food *ingredient.Food) string {
	if food == nil {
		return ""
	}
	return food.Name
}

func TestMatchReceiptTextFindsFood(t *testing.T) {
	for form, expectedByDescription := range map[string]map[string]string{
		"dropped vowels":   {"BNLS SKNLS CHKN THGH": "chicken thigh", "CHSTNT MSHRMS": "chestnut mushroom"},
		"truncation":       {"RED LEIC": "red leicester", "CAULIFLO": "cauliflower", "PEANUT B": "peanut butter"},
		"contraction":      {"C/NUT MILK": "coconut milk", "S/BERRY JAM": "strawberry jam"},
		"joined words":     {"GreekYog": "greek yogurt", "ORGBABYSPINACH": "baby spinach"},
		"split words":      {"Chi cken Thi ghs": "chicken thigh"},
		"noun first":       {"POTATO SWEET": "sweet potato", "PEPPERS YELLOW": "yellow bell pepper"},
		"separated words":  {"ALMOND UNSWT VAN MILK": "almond milk"},
		"own-brand prefix": {"JS RED ONIONS": "red onion", "WR ESS DBL CREAM": "double cream"},
		"sizes":            {"EGGS 12PK": "egg", "MILK 2.27L": "milk", "TUNA4X145G": "tuna"},
		"brand alone":      {"LURPAK": "butter", "7UP 2L": "soft drink"},
		"brand and flavour": {
			"FANTA ORANGE": "soft drink", "PRINGLES SOUR CREAM": "crisp", "TROPICANA ORANGE": "orange juice",
		},
		"produce code":         {"4011": "banana", "ITEM 94065": "green bell pepper", "4011 LEMONS": "lemon"},
		"OCR confusion":        {"T0MAT0ES": "tomato", "5PINACH": "spinach", "HILK": "milk", "CHEDOAR": "cheddar"},
		"misspelling":          {"AVACADO": "avocado", "SPINCAH": "spinach"},
		"flavour alone":        {"PEACH 0% 6PK": "peach yogurt", "NAS CHERRY": "fruit squash", "GRAPE 330ML": "grape juice"},
		"fruit sold by volume": {"PEACHES 3L": "peach", "BLUEBERRIES 1 PINT": "blueberry"},
		"filling or mixture":   {"EGG & CRESS": "sandwich", "PEAS & CARROTS": "mixed vegetable", "HAM & CHEESE PIZZA": "pizza"},
		"head noun": {
			"CHOC MILK": "chocolate milk", "ONION BAGEL": "bagel", "YOGURT LEMON": "yogurt",
			"TUNA IN SPRING WATER": "tuna", "SWEET GARLIC PRAWNS": "prawn",
		},
		"variety beside its kind":                {"CHEDDAR SHARP BLOCK CHEESE": "cheddar", "PENNE BRONZE CUT PASTA": "penne"},
		"abbreviation that also fits a non-food": {"MED LEMONS": "lemon", "RANCH DRS": "ranch dressing"},
		"split compound with dropped vowels":     {"CRN FLKS": "cornflake"},
		"allergen in a modifier":                 {"PNUT BUTTER": "peanut butter", "ALMD MLK": "almond milk"},
		"non-food word in a food":                {"HOT DOGS": "hot dog", "SALAD BAG": "salad", "SPONGE CAKE": "cake"},
		"word that starts another":               {"LEMONS BAG": "lemon"},
	} {
		t.Run(form, func(t *testing.T) {
			for description, expected := range expectedByDescription {
				match := getMatcher().MatchReceiptText(description)
				if actual := getFoodName(match.Food); actual != expected || !match.IsFood {
					t.Errorf("%q = %q (IsFood %t); expected %q", description, actual, match.IsFood, expected)
				}
			}
		})
	}
}

func TestMatchReceiptTextRecognisesNonFood(t *testing.T) {
	for _, description := range []string{
		"LEMON BLEACH", "BLEACH LEMON", "HAND CREAM", "CAT FOOD TUNA", "COCONUT SHMPOO", "SANDWICH BAGS", "BAG FEE", "SPONGES",
		"COFFEE MUG", "FAIRY LEMON", "FRSK PATE SLMN",
	} {
		if match := getMatcher().MatchReceiptText(description); match.IsFood || match.Food != nil {
			t.Errorf("%q = food %q; expected a non-food", description, getFoodName(match.Food))
		}
	}
}

func TestAbbreviatedNonFoodBesideAFoodNeedsReview(t *testing.T) {
	if match := getMatcher().MatchReceiptText("COCONUT SHMPOO"); !match.NeedsReview {
		t.Errorf("match = %+v; expected NeedsReview", match)
	}
}

func TestClearMatchKeepsTheShoppersWordAndNeedsNoReview(t *testing.T) {
	for description, expected := range map[string]string{
		"GV LG EGGS 18CT": "Eggs", "ZUCCHINI": "Zucchini", "CHKN BRST": "Chicken breasts", "LURPAK 500G": "Butter",
	} {
		if match := getMatcher().MatchReceiptText(description); match.Name != expected || match.NeedsReview {
			t.Errorf("%q = %q (NeedsReview %t); expected %q", description, match.Name, match.NeedsReview, expected)
		}
	}
}

func TestAmbiguousAbbreviationOffersAlternatives(t *testing.T) {
	match := getMatcher().MatchReceiptText("PARS")

	offered := slices.Concat(match.Alternatives, []*ingredient.Food{match.Food})
	for _, expected := range []string{"parsley", "parsnip"} {
		if !slices.ContainsFunc(offered, func(food *ingredient.Food) bool { return food.Name == expected }) {
			t.Errorf("%s is not offered", expected)
		}
	}
	if !match.NeedsReview {
		t.Error("NeedsReview = false")
	}
}

func TestUnknownFoodKeepsAReadableName(t *testing.T) {
	match := getMatcher().MatchReceiptText("ORGNC QUANDONG 250G")

	if match.Food != nil || !match.IsFood || !match.NeedsReview || match.Name != "Organic quandong" {
		t.Errorf("match = %+v; expected an unknown food named \"Organic quandong\" that needs review", match)
	}
}

func TestWordThatChangesAllergensStaysInTheNameForReview(t *testing.T) {
	for description, expected := range map[string]string{
		"WALNUT BREAD": "Walnut bread", "VEGAN PIZZA": "Vegan pizza", "SATAY STIR FRY SAUCE": "Satay stir-fry sauce",
	} {
		if match := getMatcher().MatchReceiptText(description); match.Name != expected || !match.NeedsReview {
			t.Errorf("%q = %q (NeedsReview %t); expected %q", description, match.Name, match.NeedsReview, expected)
		}
	}
}

func TestIsFrozenFollowsTheDescription(t *testing.T) {
	for description, expected := range map[string]bool{"FRZ BROCCOLI": true, "BROCCOLI": false} {
		if actual := getMatcher().MatchReceiptText(description).IsFrozen; actual != expected {
			t.Errorf("%q: IsFrozen = %t", description, actual)
		}
	}
}

func TestAnyTextGivesAConsistentMatch(t *testing.T) {
	texts := rapid.OneOf(rapid.String(), rapid.StringMatching(`[A-Z0-9 /&.]{0,120}`))
	rapid.Check(t, func(t *rapid.T) {
		description := texts.Draw(t, "description")

		match := getMatcher().MatchReceiptText(description)

		isUnnamed := match.Name == "" && strings.TrimSpace(description) != ""
		isUnreviewedUnknown := match.IsFood && match.Food == nil && !match.NeedsReview
		if isUnnamed || isUnreviewedUnknown || match.Food != nil && !match.IsFood {
			t.Fatalf("inconsistent match %+v", match)
		}
	})
}

func TestEveryRankNamesACategoryOrAFood(t *testing.T) {
	source, err := loadVocabulary()
	if err != nil {
		t.Fatal(err)
	}
	foods := getMatcher().catalogue.Foods()
	for _, names := range source.Ranks {
		for _, name := range names {
			if !slices.ContainsFunc(foods, func(food *ingredient.Food) bool { return name == food.Name || name == food.Category }) {
				t.Errorf("ranks: %q is neither a category nor a canonical name", name)
			}
		}
	}
}

func BenchmarkMatchReceiptText(b *testing.B) {
	descriptions := []string{"BANANAS", "JS S/SKIM MLK 2.27L", "KRO BNLS SKNLS CHKN BRST", "Tesco British Mature Cheddar 350g", "ORGBABYSPINACH"}
	matcher := getMatcher()
	for index := 0; b.Loop(); index++ {
		matcher.MatchReceiptText(descriptions[index%len(descriptions)])
	}
}
