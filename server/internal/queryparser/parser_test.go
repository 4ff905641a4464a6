package queryparser

import (
	"maps"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/recipe"
)

var loadCatalogue = sync.OnceValues(ingredient.Load)

var loadParser = sync.OnceValues(func() (*Parser, error) {
	catalogue, err := loadCatalogue()
	if err != nil {
		return nil, err
	}
	library, err := recipe.Load(catalogue)
	if err != nil {
		return nil, err
	}
	return New(catalogue, library)
})

func getParser(t testing.TB) *Parser {
	t.Helper()
	parser, err := loadParser()
	if err != nil {
		t.Fatal(err)
	}
	return parser
}

func list(values ...string) []string { return values }

func checkQuery(t *testing.T, expected Query, actual Result) {
	t.Helper()
	if actual.Intent != IntentFindRecipes {
		t.Fatalf("intent = %d, expected IntentFindRecipes", actual.Intent)
	}
	if difference := cmp.Diff(expected, actual.Query, cmpopts.EquateEmpty(), cmpopts.SortSlices(strings.Compare)); difference != "" {
		t.Errorf("query mismatch (-expected +actual):\n%s", difference)
	}
}

func checkQueries(t *testing.T, previous *Query, expectedByText map[string]Query) {
	for text, expected := range expectedByText {
		t.Run(text, func(t *testing.T) { checkQuery(t, expected, getParser(t).Parse(text, previous)) })
	}
}

func TestParseReadsDurations(t *testing.T) {
	checkQueries(t, nil, map[string]Query{
		"half an hour at the most":             {MaxReadyMinutes: 30},
		"<25min":                               {MaxReadyMinutes: 25},
		"20-30 minutes":                        {MaxReadyMinutes: 30},
		"1h30":                                 {MaxReadyMinutes: 90},
		"1,5 hours":                            {MaxReadyMinutes: 90},
		"thirty-five mins":                     {MaxReadyMinutes: 35},
		"dinner in 20":                         {MaxReadyMinutes: 20},
		"dinner for 20":                        {},
		"a dinner that takes at least 2 hours": {},
		"I don't want to cook for more than 40min": {MaxReadyMinutes: 40},
	})
}

func TestParseLimitsTheScopeOfANegation(t *testing.T) {
	checkQueries(t, nil, map[string]Query{
		"no onions or garlic":                  {ExcludedFoods: list("onion", "garlic")},
		"no onions, garlic or leeks":           {ExcludedFoods: list("onion", "garlic", "leek")},
		"no onions, chicken please":            {ExcludedFoods: list("onion"), IncludedFoods: list("chicken")},
		"no onions and lots of garlic":         {ExcludedFoods: list("onion"), IncludedFoods: list("garlic")},
		"nothing with mushrooms":               {ExcludedFoods: list("mushroom")},
		"chicken, mushroom-free":               {ExcludedFoods: list("mushroom"), IncludedFoods: list("chicken")},
		"gluten, egg and dairy free":           {ExcludedFoods: list("gluten", "egg", "milk")},
		"gluten free pasta":                    {ExcludedFoods: list("gluten"), IncludedFoods: list("pasta")},
		"nothing spicy or heavy":               {Tags: list("mild", "light")},
		"not too spicy chicken":                {Tags: list("mild"), IncludedFoods: list("chicken")},
		"I don't know, maybe rice":             {IncludedFoods: list("rice")},
		"no meat":                              {Tags: list("vegetarian")},
		"I can't eat food that is not halal":   {Tags: list("halal")},
		"dinner, anything but curry or French": {ExcludedKinds: list("curry", "french")},
	})
}

func TestParseReadsAllergies(t *testing.T) {
	allergicTo := func(foods ...string) Query { return Query{ExcludedFoods: foods, Allergies: foods} }
	checkQueries(t, nil, map[string]Query{
		"I'm allergic to nuts":                allergicTo("peanut", "tree nut"),
		"alergic to peanutts, sesame, kiwi":   allergicTo("peanut", "sesame", "kiwi"),
		"my son has a sesame and egg allergy": allergicTo("sesame", "egg"),
		"allergies: soy and celery":           allergicTo("soy", "celery"),
		"lactose intolerant":                  allergicTo("milk"),
		"I'm coeliac":                         allergicTo("gluten"),
	})
}

func TestParseReadsDishesAndCuisines(t *testing.T) {
	checkQueries(t, nil, map[string]Query{
		"french toast":                   {Dish: "french toast"},
		"a Thai green curry":             {Dish: "green curry", Cuisine: "thai"},
		"how do I make bobotie":          {Dish: "bobotie"},
		"spag bol":                       {Dish: "spaghetti bolognese"},
		"leek soup":                      {Dish: "leek soup", IncludedFoods: list("leek"), Tags: list("soup")},
		"what can I cook with turkey":    {IncludedFoods: list("turkey")},
		"a meal from Turkey":             {Cuisine: "middle_eastern"},
		"Thai or Indian":                 {AnyOfCuisines: list("thai", "indian")},
		"mexcan with chikcen":            {Cuisine: "mexican", IncludedFoods: list("chicken")},
		"use up the leeks":               {IncludedFoods: list("leek")},
		"what's about to go off?":        {UsesExpiringFood: true},
		"dinner with what I have":        {IsPantryOnly: true},
		"a mild curry the kids will eat": {Dish: "curry", Tags: list("mild", "kid_friendly")},
	})
}

var thaiChickenCurry = Query{Cuisine: "thai", Dish: "chicken curry", IncludedFoods: list("chicken"), Tags: list("spicy")}

func TestFollowUpRefinesThePreviousQuery(t *testing.T) {
	checkQueries(t, &thaiChickenCurry, map[string]Query{
		"without the chicken": {Cuisine: "thai", Dish: "curry", ExcludedFoods: list("chicken"), Tags: list("spicy")},
		"beef instead":        {Cuisine: "thai", Dish: "curry", IncludedFoods: list("beef"), Tags: list("spicy")},
		"less spicy":          {Cuisine: "thai", Dish: "chicken curry", IncludedFoods: list("chicken"), Tags: list("mild")},
		"not too spicy":       {Cuisine: "thai", Dish: "chicken curry", IncludedFoods: list("chicken"), Tags: list("mild")},
		"with rice":           {Cuisine: "thai", Dish: "chicken curry", IncludedFoods: list("chicken", "rice"), Tags: list("spicy")},
		"under 30 minutes":    {Cuisine: "thai", Dish: "chicken curry", IncludedFoods: list("chicken"), Tags: list("spicy"), MaxReadyMinutes: 30},
		"not Thai":            {Dish: "chicken curry", IncludedFoods: list("chicken"), Tags: list("spicy"), ExcludedKinds: list("thai")},
		"make it vegetarian":  {Cuisine: "thai", Dish: "curry", Tags: list("spicy", "vegetarian")},
	})
}

func TestNewTopicStartsAfresh(t *testing.T) {
	checkQueries(t, &thaiChickenCurry, map[string]Query{
		"something light":           {Tags: list("light")},
		"pancakes":                  {Dish: "pancakes"},
		"an Italian dinner":         {Cuisine: "italian"},
		"how about a Greek dinner?": {Cuisine: "greek"},
		"start over":                {},
	})
}

func TestAllergyOutlivesItsTopicAndALaterRequestForTheFood(t *testing.T) {
	previous := Query{Cuisine: "thai", ExcludedFoods: list("egg", "leek"), Allergies: list("egg")}

	result := getParser(t).Parse("something with eggs", &previous)

	checkQuery(t, Query{ExcludedFoods: list("egg"), Allergies: list("egg")}, result)
}

func TestOnlyARequestForSomethingElseSkipsTheShownRecipes(t *testing.T) {
	checkQueries(t, &Query{Cuisine: "greek", ShownRecipeIDs: list("moussaka")}, map[string]Query{
		"something else": {Cuisine: "greek", ShownRecipeIDs: list("moussaka")},
		"no olives":      {Cuisine: "greek", ExcludedFoods: list("olive")},
	})
}

func TestOffTopicMessageKeepsThePreviousQuery(t *testing.T) {
	for text, expectedIntent := range map[string]Intent{"who won the match": IntentOffTopic, "thanks!": IntentThanks} {
		result := getParser(t).Parse(text, &thaiChickenCurry)

		if difference := cmp.Diff(Result{Intent: expectedIntent, Query: thaiChickenCurry}, result); difference != "" {
			t.Errorf("%q: mismatch (-expected +actual):\n%s", text, difference)
		}
	}
}

func TestVocabularyCoversEveryCuisineAndNoOther(t *testing.T) {
	source := getParser(t).lexicon.vocabulary
	cuisines := slices.Collect(maps.Keys(source.Cuisines))
	for _, area := range source.Regions {
		cuisines = Union(cuisines, area.Cuisines)
	}

	if difference := cmp.Diff(recipe.Cuisines, cuisines, cmpopts.SortSlices(strings.Compare)); difference != "" {
		t.Errorf("cuisines mismatch (-expected +actual):\n%s", difference)
	}
}
