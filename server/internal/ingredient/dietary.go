package ingredient

import (
	"fmt"
	"slices"
)

// Allergen is one of the nine major allergens.
type Allergen string

// The allergens. Shellfish includes molluscs.
const (
	Milk      Allergen = "milk"
	Egg       Allergen = "egg"
	Fish      Allergen = "fish"
	Shellfish Allergen = "shellfish"
	TreeNut   Allergen = "tree_nut"
	Peanut    Allergen = "peanut"
	Wheat     Allergen = "wheat"
	Soy       Allergen = "soy"
	Sesame    Allergen = "sesame"
)

// Allergens lists every allergen in display order.
var Allergens = []Allergen{Milk, Egg, Fish, Shellfish, TreeNut, Peanut, Wheat, Soy, Sesame}

// Diet is a diet that a household can require.
type Diet string

// The diets.
const (
	Halal      Diet = "halal"
	Vegan      Diet = "vegan"
	Vegetarian Diet = "vegetarian"
	LowCarb    Diet = "low_carb"
)

// A component is an allergen or a group in a food's "contains" list.
var (
	groups = []string{
		"gluten", "celery", "mustard", "lupin", "sulphites", "alcohol",
		"meat", "pork", "beef", "lamb", "poultry", "gelatin", "rennet", "honey",
	}
	impliedComponents = map[string]string{
		"wheat": "gluten", "pork": "meat", "beef": "meat", "lamb": "meat", "poultry": "meat",
	}
	nonVegetarianComponents = []string{"meat", "fish", "shellfish", "gelatin", "rennet"}
	nonVeganComponents      = []string{"milk", "egg", "honey"}
	nonHalalComponents      = []string{"pork", "alcohol", "gelatin"}
)

// resolveComponents returns inherited without removed, plus added and all that the result implies.
func resolveComponents(inherited, added, removed []string) ([]string, error) {
	for _, component := range slices.Concat(added, removed) {
		if !slices.Contains(groups, component) && !slices.Contains(Allergens, Allergen(component)) {
			return nil, fmt.Errorf("unknown allergen or group %q", component)
		}
	}
	components := slices.DeleteFunc(slices.Concat(inherited, added), func(component string) bool {
		return slices.Contains(removed, component)
	})
	for _, component := range components {
		if implied, ok := impliedComponents[component]; ok {
			components = append(components, implied)
		}
	}
	return components, nil
}

// setDietaryFacts derives f's allergens, groups and diet facts from components.
func (f *Food) setDietaryFacts(components []string) {
	contains := func(component string) bool { return slices.Contains(components, component) }
	for _, allergen := range Allergens {
		if contains(string(allergen)) {
			f.Allergens = append(f.Allergens, allergen)
		}
	}
	for _, group := range groups {
		if contains(group) {
			f.Groups = append(f.Groups, group)
		}
	}
	f.IsVegetarian = !slices.ContainsFunc(nonVegetarianComponents, contains)
	f.IsVegan = f.IsVegetarian && !slices.ContainsFunc(nonVeganComponents, contains)
	f.IsHalal = !slices.ContainsFunc(nonHalalComponents, contains)
}

// ListComponents returns f's allergens followed by its groups.
func (f *Food) ListComponents() []string {
	components := make([]string, 0, len(f.Allergens)+len(f.Groups))
	for _, allergen := range f.Allergens {
		components = append(components, string(allergen))
	}
	return append(components, f.Groups...)
}
