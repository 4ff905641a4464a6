package ingredient

import (
	"slices"
	"testing"

	"github.com/google/go-cmp/cmp"
)

func TestCompoundFoodsCarryTheirAllergens(t *testing.T) {
	for name, expected := range map[string][]Allergen{
		"soy sauce":            {Wheat, Soy},
		"pesto":                {Milk, Egg, TreeNut},
		"worcestershire sauce": {Fish},
		"oyster sauce":         {Shellfish, Wheat, Soy},
		"hummus":               {Sesame},
		"mussel":               {Shellfish},
		"peanut butter":        {Peanut},
		"coconut milk":         nil,
	} {
		if diff := cmp.Diff(expected, mustFind(t, name).Allergens); diff != "" {
			t.Errorf("%s: Allergens (-expected +actual):\n%s", name, diff)
		}
	}
}

func TestDietFactsFollowFromComponents(t *testing.T) {
	type dietFacts struct{ IsVegan, IsVegetarian, IsHalal bool }
	for name, expected := range map[string]dietFacts{
		"tofu":     {IsVegan: true, IsVegetarian: true, IsHalal: true},
		"honey":    {IsVegetarian: true, IsHalal: true},
		"mirin":    {IsVegan: true, IsVegetarian: true},
		"parmesan": {IsHalal: true},
		"chicken":  {IsHalal: true},
		"gelatine": {},
		"chorizo":  {},
	} {
		food := mustFind(t, name)
		if actual := (dietFacts{food.IsVegan, food.IsVegetarian, food.IsHalal}); actual != expected {
			t.Errorf("%s: %+v; expected %+v", name, actual, expected)
		}
	}
}

func TestMatchFlag(t *testing.T) {
	testCases := []struct {
		flag             string
		matched, ignored []string
	}{
		{"mushrooms", []string{"shiitake", "dried porcini"}, []string{"marshmallow"}},
		{"Cilantro", []string{"coriander", "ground coriander"}, []string{"parsley"}},
		{"gluten", []string{"pasta", "barley", "soy sauce"}, []string{"rice", "gluten-free pasta", "tamari"}},
		{"nuts", []string{"peanut", "almond", "pesto"}, []string{"nutmeg", "butternut squash"}},
		{"sulphites", []string{"white wine", "dried apricot"}, []string{"apricot"}},
		{"no pork", []string{"bacon", "lard"}, []string{"beef"}},
		{"berries", []string{"strawberry jam"}, []string{"cherry"}},
		{"oats", []string{"oat milk"}, []string{"goat"}},
		{"aub", []string{"aubergine"}, nil},
	}
	for _, testCase := range testCases {
		t.Run(testCase.flag, func(t *testing.T) {
			matches := getCatalogue(t).MatchFlag(testCase.flag)
			for _, name := range slices.Concat(testCase.matched, testCase.ignored) {
				if actual := slices.Contains(matches, mustFind(t, name)); actual != slices.Contains(testCase.matched, name) {
					t.Errorf("matches %s = %t", name, actual)
				}
			}
		})
	}
}

func TestBlankFlagMatchesNothing(t *testing.T) {
	if matches := getCatalogue(t).MatchFlag("  "); len(matches) > 0 {
		t.Errorf("a blank flag matches %d foods", len(matches))
	}
}

func TestFlagMatchesTheFoodOfAFormerSynonym(t *testing.T) {
	catalogue, err := loadEntries(`
  - { name: perch, formerSynonyms: [walleye] }
  - { name: walleye }
  - { name: cod }`)
	if err != nil {
		t.Fatal(err)
	}

	var names []string
	for _, food := range catalogue.MatchFlag("walleye") {
		names = append(names, food.Name)
	}

	if expected := []string{"perch", "walleye"}; !slices.Equal(names, expected) {
		t.Errorf("MatchFlag = %q; expected %q", names, expected)
	}
}
