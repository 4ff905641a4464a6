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
		"name with digits":    {"5 SPICE": "chinese five spice", "1000 ISLAND DRSG": "thousand island dressing", "V8 1L": "vegetable juice"},
		"name without of":     {"CREAM CELERY SOUP": "celery soup"},
		"name as one word":    {"BEANSPROUTS": "bean sprout"},
		"short word":          {"HP 255G": "brown sauce", "OLIVES W/FETA": "olive", "COS": "romaine lettuce"},
		"foreign connector":   {"CHORIZO DE CERDO": "chorizo"},
		"common synonym":      {"ZUCC": "courgette", "RAW SHMP": "prawn"},
		"confusion and drops": {"STRUBRRY": "strawberry", "OLIVE 0I1": "olive oil"},
		"product of a brand":  {"BARILLA ROT": "rotini pasta", "HEINZ MUSTARD": "mustard", "KELLOGGS POP TARTS": "toaster pastry"},
		"word omitted after a brand": {
			"TWININGS CHAMOMILE": "chamomile tea", "SCHWARTZ THYME": "dried thyme", "KENS BLUE CHEESE": "blue cheese dressing",
		},
		"savoury food beside a drink brand":      {"CORONA HAM": "ham"},
		"singular of a brand":                    {"HALL CARROTS": "carrot"},
		"non-food reading after a food":          {"BEEF BRISKET CRYO": "beef brisket", "EGGS GOLDEN DAWN": "egg"},
		"alias in reverse order":                 {"STUFFING CHICKEN": "stuffing"},
		"variety beside its kind":                {"CHEDDAR SHARP BLOCK CHEESE": "cheddar", "PENNE BRONZE CUT PASTA": "penne"},
		"abbreviation that also fits a non-food": {"MED LEMONS": "lemon", "RANCH DRS": "ranch dressing"},
		"split compound with dropped vowels":     {"CRN FLKS": "cornflake"},
		"allergen in a modifier":                 {"PNUT BUTTER": "peanut butter", "ALMD MLK": "almond milk"},
		"non-food word in a food":                {"HOT DOGS": "hot dog", "SALAD BAG": "salad", "SPONGE CAKE": "cake"},
		"word that resembles a rare brand":       {"ARABIC BREAD": "bread", "BAILEY CHERRIES": "cherry"},
		"initials joined by and":                 {"D&W SALAMI": "salami"},
		"food after a brand of meat":             {"HELLERS CHICKEN": "chicken"},
		"flavour after a brand":                  {"GRAVOX BEEF": "gravy", "KODIAK BUTTERMILK": "pancake mix"},
		"beef cut of another meat":               {"PORK TOPSIDE": "pork", "LAMB BRISKET": "lamb", "PORK LEAN MINCE": "pork mince"},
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

func TestPrintedMarkImpliesAProductForReview(t *testing.T) {
	for description, expected := range map[string]string{
		"VANILLA 0% 4PK": "vanilla yogurt", "LIME ZERO": "soft drink", "PEARS 398ML": "canned pear", "PINEAPPLE 1.5L": "pineapple juice",
		"MILK CHOC 2L": "chocolate milk", "CHIPS 1.5KG": "oven chip", "PORK 90/10": "pork mince", "ZQX 85/15": "beef mince",
		"ZQX RAW 26/30": "prawn", "ZQX 2%": "milk", "ZQX 75CL": "wine", "ZQX 4 PINTS": "milk", "ZQX 40PK": "water",
		"PEACH OX 6PK": "peach yogurt",
	} {
		match := getMatcher().MatchReceiptText(description)
		if actual := getFoodName(match.Food); actual != expected || !match.NeedsReview {
			t.Errorf("%q = %q (NeedsReview %t); expected %q for review", description, actual, match.NeedsReview, expected)
		}
	}
}

func TestUnknownNameWithADoseOrALengthIsNonFood(t *testing.T) {
	for _, description := range []string{"ZQX 200MG", "ZQX 25FT", "ZQX 60W"} {
		if match := getMatcher().MatchReceiptText(description); match.IsFood || !match.NeedsReview {
			t.Errorf("%q = %+v; expected a non-food for review", description, match)
		}
	}
}

func TestGuessFromABrandNeedsReview(t *testing.T) {
	for form, testCase := range map[string]struct{ description, expected string }{
		"main product":           {"KODIAK", "pancake mix"},
		"main product flavoured": {"SMUCKERS BOYSENBERRY", "jam"},
		"omitted word":           {"TETLEY GREEN", "green tea"},
		"food outside the range": {"KITE HILL RICOTTA", "ricotta"},
	} {
		match := getMatcher().MatchReceiptText(testCase.description)
		if actual := getFoodName(match.Food); actual != testCase.expected || !match.NeedsReview {
			t.Errorf("%s: %q = %q (NeedsReview %t); expected %q", form, testCase.description, actual, match.NeedsReview, testCase.expected)
		}
	}
}

func TestNonFoodHintDoesNotCountBesideAFoodBrand(t *testing.T) {
	if match := getMatcher().MatchReceiptText("GOYA BASKET"); !match.IsFood {
		t.Errorf("match = %+v; expected a food", match)
	}
}

func TestNonFoodBrandBesideAFoodNeedsReview(t *testing.T) {
	if match := getMatcher().MatchReceiptText("DAWN APPLE"); match.IsFood || !match.NeedsReview {
		t.Errorf("match = %+v; expected a non-food for review", match)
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

func TestChanceResemblanceIsOnlyAnAlternative(t *testing.T) {
	match := getMatcher().MatchReceiptText("CHOON")

	if match.Food != nil || match.Name != "Choon" || len(match.Alternatives) == 0 {
		t.Errorf("match = %+v; expected an unknown food named \"Choon\" with alternatives", match)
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

func TestEveryListedCategoryExists(t *testing.T) {
	source, err := loadVocabulary()
	if err != nil {
		t.Fatal(err)
	}
	foods := getMatcher().catalogue.Foods()
	for _, category := range slices.Concat(source.SweetCategories, source.SavouryCategories) {
		if !slices.ContainsFunc(foods, func(food *ingredient.Food) bool { return food.Category == category }) {
			t.Errorf("category %q is not in the catalogue", category)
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
