package recipeimage_test

import (
	"bytes"
	"encoding/json"
	"image/jpeg"
	"io/fs"
	"os"
	"slices"
	"testing"

	"github.com/google/go-cmp/cmp"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/recipe"
	"larderly/server/internal/recipeimage"
)

const maxImageBytes = 130_000

func loadRecipes(t *testing.T) []*recipe.Recipe {
	t.Helper()
	catalogue, err := ingredient.Load()
	if err != nil {
		t.Fatal(err)
	}
	library, err := recipe.Load(catalogue)
	if err != nil {
		t.Fatal(err)
	}
	return library.Recipes()
}

func listImageNames(t *testing.T) []string {
	t.Helper()
	names, err := fs.Glob(recipeimage.Files, "*")
	if err != nil {
		t.Fatal(err)
	}
	return names
}

// manifestEntry is what tools/dish-art records about one image.
type manifestEntry struct {
	Depicts []string `json:"depicts"`
}

func readManifest(t *testing.T) map[string]manifestEntry {
	t.Helper()
	data, err := os.ReadFile("testdata/manifest.json")
	if err != nil {
		t.Fatal(err)
	}
	var entriesByID map[string]manifestEntry
	if err := json.Unmarshal(data, &entriesByID); err != nil {
		t.Fatal(err)
	}
	return entriesByID
}

// containsComponent reports whether an ingredient of r has component as an allergen or a group.
func containsComponent(r *recipe.Recipe, component string) bool {
	return slices.ContainsFunc(r.Ingredients, func(item recipe.Ingredient) bool {
		return slices.Contains(item.Food.Groups, component) ||
			slices.Contains(item.Food.Allergens, ingredient.Allergen(component))
	})
}

func TestEveryRecipeHasAnImageAndEveryImageARecipe(t *testing.T) {
	var expectedNames []string
	for _, r := range loadRecipes(t) {
		expectedNames = append(expectedNames, r.ID+".jpg")
	}
	slices.Sort(expectedNames)

	if diff := cmp.Diff(expectedNames, listImageNames(t)); diff != "" {
		t.Errorf("update tools/dish-art/dishes and run `npm run dish-art` (-recipes +images):\n%s", diff)
	}
}

func TestNoImageShowsMeatOrAnAllergenThatItsRecipeLacks(t *testing.T) {
	entriesByID := readManifest(t)
	for _, r := range loadRecipes(t) {
		entry, ok := entriesByID[r.ID]
		if !ok {
			t.Errorf("recipe %q has no manifest entry; run `npm run dish-art`", r.ID)
		}
		for _, component := range entry.Depicts {
			if !containsComponent(r, component) {
				t.Errorf("the image of %q depicts %s, which no ingredient contains", r.ID, component)
			}
		}
	}
}

func TestImagesAreCompact800By600JPEGs(t *testing.T) {
	for _, name := range listImageNames(t) {
		data, err := fs.ReadFile(recipeimage.Files, name)
		if err != nil {
			t.Fatal(err)
		}
		config, err := jpeg.DecodeConfig(bytes.NewReader(data))
		if err != nil {
			t.Fatalf("decode %s: %v", name, err)
		}
		if config.Width != 800 || config.Height != 600 || len(data) > maxImageBytes {
			t.Errorf("%s is %d x %d and %d bytes; expected 800 x 600 and at most %d bytes",
				name, config.Width, config.Height, len(data), maxImageBytes)
		}
	}
}
