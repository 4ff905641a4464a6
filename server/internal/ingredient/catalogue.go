package ingredient

import (
	"embed"
	"fmt"
	"io/fs"
	"slices"
	"strings"
)

//go:embed foods/*.yaml
var foodFiles embed.FS

// Aisles lists every value of Food.Aisle in the order of a typical shop.
var Aisles = []string{
	"Fruit & veg", "Bakery", "Meat & fish", "Dairy & eggs", "Chilled", "Pasta, rice & grains", "Tins & jars",
	"Sauces & oils", "Herbs & spices", "Baking", "Breakfast", "Snacks", "Drinks", "Frozen", "Other",
}

// Catalogue is the immutable set of known foods. It is safe for concurrent use.
type Catalogue struct {
	foods        []*Food
	foodsByKey   map[string]*Food
	synonymTexts map[*Food]string
}

// Load parses and validates the embedded food files.
func Load() (*Catalogue, error) {
	return loadCatalogue(foodFiles)
}

func loadCatalogue(files fs.FS) (*Catalogue, error) {
	paths, err := fs.Glob(files, "foods/*.yaml")
	if err != nil {
		return nil, fmt.Errorf("ingredient: list food files: %w", err)
	}
	catalogue := &Catalogue{foodsByKey: map[string]*Food{}, synonymTexts: map[*Food]string{}}
	for _, path := range paths {
		if err := catalogue.addFile(files, path); err != nil {
			return nil, fmt.Errorf("ingredient: %s: %w", path, err)
		}
	}
	slices.SortFunc(catalogue.foods, func(a, b *Food) int { return strings.Compare(a.Name, b.Name) })
	return catalogue, nil
}

func (c *Catalogue) addFile(files fs.FS, path string) error {
	data, err := fs.ReadFile(files, path)
	if err != nil {
		return err
	}
	foods, err := parseFoodFile(data)
	if err != nil {
		return err
	}
	for _, food := range foods {
		c.synonymTexts[food] = joinSynonyms(food)
		for _, name := range food.ListNames() {
			key := computeLookupKey(name)
			if existing, ok := c.foodsByKey[key]; ok && existing != food {
				return fmt.Errorf("name %q of food %q already belongs to food %q", name, food.Name, existing.Name)
			}
			c.foodsByKey[key] = food
		}
	}
	c.foods = append(c.foods, foods...)
	return nil
}

// Foods returns every food, sorted by Name. The caller must not modify the slice.
func (c *Catalogue) Foods() []*Food {
	return c.foods
}

// Find returns the food with the given name or synonym, ignoring case, spacing, accents and plurals.
func (c *Catalogue) Find(name string) (*Food, bool) {
	food, ok := c.foodsByKey[computeLookupKey(name)]
	return food, ok
}

// ListNames returns f's canonical name followed by its synonyms.
func (f *Food) ListNames() []string {
	return append([]string{f.Name}, f.Synonyms...)
}
