package recipe

import (
	"embed"
	"errors"
	"fmt"
	"io/fs"
	"slices"
	"strings"

	"larderly/server/internal/ingredient"
)

//go:embed library
var libraryFiles embed.FS

// Library is an immutable set of recipes, safe for concurrent use.
type Library struct {
	recipes     []*Recipe
	recipesByID map[string]*Recipe
}

// Load parses the embedded recipe files and resolves their foods in catalogue.
// The error names every invalid file.
func Load(catalogue *ingredient.Catalogue) (*Library, error) {
	return loadLibrary(libraryFiles, catalogue)
}

// Recipes returns every recipe, sorted by ID. Callers must not modify the slice.
func (l *Library) Recipes() []*Recipe {
	return l.recipes
}

// Find returns the recipe with the given id, and whether it exists.
func (l *Library) Find(id string) (*Recipe, bool) {
	recipe, ok := l.recipesByID[id]
	return recipe, ok
}

func loadLibrary(files fs.FS, catalogue *ingredient.Catalogue) (*Library, error) {
	filePaths, err := fs.Glob(files, "library/*/*")
	if err != nil {
		return nil, fmt.Errorf("list recipe files: %w", err)
	}

	library := &Library{recipesByID: make(map[string]*Recipe, len(filePaths))}
	var errs []error
	for _, filePath := range filePaths {
		recipe, err := readRecipe(files, filePath, catalogue)
		if err != nil {
			errs = append(errs, fmt.Errorf("%s: %w", filePath, err))
			continue
		}
		if existing, ok := library.recipesByID[recipe.ID]; ok {
			errs = append(errs, fmt.Errorf("%s: id %q already exists in cuisine %q", filePath, recipe.ID, existing.Cuisine))
			continue
		}
		library.recipesByID[recipe.ID] = recipe
		library.recipes = append(library.recipes, recipe)
	}
	if len(errs) > 0 {
		return nil, errors.Join(errs...)
	}

	slices.SortFunc(library.recipes, func(a, b *Recipe) int { return strings.Compare(a.ID, b.ID) })
	return library, nil
}
