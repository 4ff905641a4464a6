package ingredient

import (
	"strings"
	"sync"
	"testing"
	"testing/fstest"

	"github.com/google/go-cmp/cmp"
)

var loadOnce = sync.OnceValues(Load)

func getCatalogue(t *testing.T) *Catalogue {
	t.Helper()
	catalogue, err := loadOnce()
	if err != nil {
		t.Fatal(err)
	}
	return catalogue
}

func mustFind(t *testing.T, name string) *Food {
	t.Helper()
	food, ok := getCatalogue(t).Find(name)
	if !ok {
		t.Fatalf("Find(%q) found no food", name)
	}
	return food
}

func loadEntries(entries string) (*Catalogue, error) {
	const header = `
category: Test
defaults: { aisle: Other, icon: 🍞, location: cupboard, days: { fridge: 9, freezer: 90, cupboard: 5 }, pack: 500 g }
foods:
`
	return loadCatalogue(fstest.MapFS{"foods/test.yaml": {Data: []byte(header + entries)}})
}

func TestFindIgnoresCaseSpacingAccentsAndPlurals(t *testing.T) {
	for name, expected := range map[string]string{
		"Tomatoes": "tomato", " Bananas ": "banana", "CRÈME  FRAÎCHE": "creme fraiche", "beansprouts": "bean sprout",
		"goats cheese": "goat's cheese", "Cilantro": "coriander", "ground beef": "beef mince", "bay leaves": "bay leaf",
	} {
		if actual := mustFind(t, name).Name; actual != expected {
			t.Errorf("Find(%q) = %q; expected %q", name, actual, expected)
		}
	}
}

// Regression case 14: a plural does not create a second food, and a singular keeps its last letter.
func TestNormalizeNameSingularizesOnlyPlurals(t *testing.T) {
	for name, expected := range map[string]string{
		"Tomatoes": "tomato", "Bananas ": "banana", "Goji  Berries": "goji berry", "cookies": "cookie", "peaches": "peach",
		"hummus": "hummus", "couscous": "couscous", "asparagus": "asparagus", "watercress": "watercress", " ": "",
	} {
		if actual := NormalizeName(name); actual != expected {
			t.Errorf("NormalizeName(%q) = %q; expected %q", name, actual, expected)
		}
	}
}

func TestEveryNameAndSynonymFindsItsFood(t *testing.T) {
	for _, food := range getCatalogue(t).Foods() {
		for _, name := range append(food.ListNames(), food.DisplayName) {
			if actual := mustFind(t, name); actual != food {
				t.Errorf("Find(%q) = %q; expected %q", name, actual.Name, food.Name)
			}
		}
	}
}

func TestVarietyInheritsOmittedFacts(t *testing.T) {
	catalogue, err := loadEntries(`
  - { name: bread, contains: [wheat, soy], days: { cupboard: 4 } }
  - { name: brioche, parent: bread, contains: [egg], freeFrom: [soy], days: { fridge: 12 } }`)
	if err != nil {
		t.Fatal(err)
	}

	brioche, _ := catalogue.Find("brioche")

	if diff := cmp.Diff(ShelfLife{FridgeDays: 12, FreezerDays: 90, CupboardDays: 4}, brioche.ShelfLife); diff != "" {
		t.Errorf("ShelfLife (-expected +actual):\n%s", diff)
	}
	if diff := cmp.Diff([]string{"egg", "wheat", "gluten"}, brioche.ListComponents()); diff != "" {
		t.Errorf("ListComponents (-expected +actual):\n%s", diff)
	}
}

func TestLoadRejectsInvalidEntries(t *testing.T) {
	for entries, expectedMessage := range map[string]string{
		"  - { name: bread, contain: [wheat] }":   "field contain not found",
		"  - { name: bread, contains: [weat] }":   `unknown allergen or group "weat"`,
		"  - { name: brioche, parent: bread }":    `parent "bread" is not defined`,
		"  - { name: bread, days: { fridge: 0 }}": "must be positive",
		"  - { name: bread, location: shelf }":    `unknown location "shelf"`,
		"  - { name: bread, aisle: Bread }":       `unknown aisle "Bread"`,
		"  - { name: bread, pack: 1 loaf }":       "unit must be",
		"  - { name: bread, distinct: true }":     "distinct requires a parent",
		"  - { name: bun }\n  - { name: Buns }":   `already belongs to food "bun"`,
	} {
		if _, err := loadEntries(entries); err == nil || !strings.Contains(err.Error(), expectedMessage) {
			t.Errorf("loading %q: error = %v; expected it to contain %q", entries, err, expectedMessage)
		}
	}
}
