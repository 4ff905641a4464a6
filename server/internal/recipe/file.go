package recipe

import (
	"bytes"
	"errors"
	"fmt"
	"io/fs"
	"path"
	"regexp"
	"slices"
	"time"

	"go.yaml.in/yaml/v3"

	"larderly/server/internal/ingredient"
)

var (
	filePathPattern = regexp.MustCompile(`^library/([a-z_]+)/([a-z0-9]+(?:-[a-z0-9]+)*)\.yaml$`)

	courses    = []string{CourseMain, CourseSide, CourseBreakfast, CourseDessert}
	statedTags = []string{TagSpicy, TagMild, TagLight, TagHearty, TagSoup, TagSalad, TagKidFriendly, TagOnePot}
)

// recipeFile is the YAML schema of a recipe, documented in docs/recipes.md.
type recipeFile struct {
	Title          string            `yaml:"title"`
	Description    string            `yaml:"description"`
	Aliases        []string          `yaml:"aliases"`
	Course         string            `yaml:"course"`
	Servings       int               `yaml:"servings"`
	ReadyMinutes   int               `yaml:"readyMinutes"`
	MainIngredient string            `yaml:"mainIngredient"`
	Tags           []string          `yaml:"tags"`
	Ingredients    []ingredientEntry `yaml:"ingredients"`
	Steps          []stepEntry       `yaml:"steps"`
}

type ingredientEntry struct {
	Food    string `yaml:"food"`
	Amount  string `yaml:"amount"`
	Display string `yaml:"display"`
	Note    string `yaml:"note"`
}

type stepEntry struct {
	Text  string        `yaml:"text"`
	Uses  []string      `yaml:"uses"`
	Timer time.Duration `yaml:"timer"`
}

// readRecipe parses the file at filePath, which has the form library/<cuisine>/<id>.yaml.
func readRecipe(files fs.FS, filePath string, catalogue *ingredient.Catalogue) (*Recipe, error) {
	pathMatch := filePathPattern.FindStringSubmatch(filePath)
	if pathMatch == nil {
		return nil, fmt.Errorf("file name %q is not a kebab-case id with the extension .yaml", path.Base(filePath))
	}
	cuisine, id := pathMatch[1], pathMatch[2]
	if !slices.Contains(Cuisines, cuisine) {
		return nil, fmt.Errorf("unknown cuisine %q", cuisine)
	}

	file, err := decodeFile(files, filePath)
	if err != nil {
		return nil, err
	}
	ingredients, ingredientsErr := resolveIngredients(file.Ingredients, catalogue)
	if err := errors.Join(file.validateFields(), ingredientsErr); err != nil {
		return nil, err
	}
	steps, err := resolveSteps(file.Steps, ingredients, catalogue)
	if err != nil {
		return nil, err
	}
	mainIndex, ok := findIngredientIndex(file.MainIngredient, ingredients, catalogue)
	if !ok {
		return nil, fmt.Errorf("mainIngredient %q is not in ingredients", file.MainIngredient)
	}

	diets := deriveDiets(ingredients, file.Servings)
	return &Recipe{
		ID:             id,
		Title:          file.Title,
		Description:    file.Description,
		Cuisine:        cuisine,
		Course:         file.Course,
		Aliases:        file.Aliases,
		Servings:       file.Servings,
		ReadyMinutes:   file.ReadyMinutes,
		MainIngredient: ingredients[mainIndex].Food,
		Tags:           deriveTags(file, diets),
		Diets:          diets,
		Allergens:      deriveAllergens(ingredients),
		Ingredients:    ingredients,
		Steps:          steps,
	}, nil
}

func decodeFile(files fs.FS, filePath string) (*recipeFile, error) {
	content, err := fs.ReadFile(files, filePath)
	if err != nil {
		return nil, fmt.Errorf("read file: %w", err)
	}
	decoder := yaml.NewDecoder(bytes.NewReader(content))
	decoder.KnownFields(true)
	var file recipeFile
	if err := decoder.Decode(&file); err != nil {
		return nil, fmt.Errorf("decode file: %w", err)
	}
	return &file, nil
}

// validateFields checks the fields that do not depend on the catalogue.
func (f *recipeFile) validateFields() error {
	var errs []error
	if f.Title == "" {
		errs = append(errs, errors.New("title is empty"))
	}
	if f.Description == "" {
		errs = append(errs, errors.New("description is empty"))
	}
	if !slices.Contains(courses, f.Course) {
		errs = append(errs, fmt.Errorf("course %q is not one of %v", f.Course, courses))
	}
	if f.Servings < 1 {
		errs = append(errs, fmt.Errorf("servings must be positive, got %d", f.Servings))
	}
	if f.ReadyMinutes < 1 {
		errs = append(errs, fmt.Errorf("readyMinutes must be positive, got %d", f.ReadyMinutes))
	}
	if len(f.Steps) == 0 {
		errs = append(errs, errors.New("steps is empty"))
	}
	for _, tag := range f.Tags {
		if !slices.Contains(statedTags, tag) {
			errs = append(errs, fmt.Errorf("tag %q is not one of %v", tag, statedTags))
		}
	}
	return errors.Join(errs...)
}

func resolveIngredients(entries []ingredientEntry, catalogue *ingredient.Catalogue) ([]Ingredient, error) {
	ingredients := make([]Ingredient, 0, len(entries))
	var errs []error
	for _, entry := range entries {
		food, ok := catalogue.Find(entry.Food)
		if !ok {
			errs = append(errs, fmt.Errorf("unknown ingredient %q", entry.Food))
			continue
		}
		if _, isListed := findIngredientIndex(entry.Food, ingredients, catalogue); isListed {
			errs = append(errs, fmt.Errorf("ingredient %q lists the food %q a second time", entry.Food, food.Name))
			continue
		}
		amount, measure, err := parseAmount(entry.Amount, entry.Display)
		if err != nil {
			errs = append(errs, fmt.Errorf("ingredient %q: %w", entry.Food, err))
			continue
		}
		ingredients = append(ingredients, Ingredient{Food: food, Quantity: amount, Measure: measure, Note: entry.Note})
	}
	return ingredients, errors.Join(errs...)
}

func resolveSteps(entries []stepEntry, ingredients []Ingredient, catalogue *ingredient.Catalogue) ([]Step, error) {
	steps := make([]Step, 0, len(entries))
	var errs []error
	for stepIndex, entry := range entries {
		if entry.Text == "" {
			errs = append(errs, fmt.Errorf("step %d: text is empty", stepIndex+1))
		}
		step := Step{Text: entry.Text, TimerSeconds: int(entry.Timer.Seconds())}
		for _, name := range entry.Uses {
			index, ok := findIngredientIndex(name, ingredients, catalogue)
			if !ok {
				errs = append(errs, fmt.Errorf("step %d: uses %q, which is not in ingredients", stepIndex+1, name))
				continue
			}
			step.IngredientIndexes = append(step.IngredientIndexes, index)
		}
		steps = append(steps, step)
	}
	return steps, errors.Join(errs...)
}

// findIngredientIndex returns the index of the ingredient whose food has the given name or synonym.
func findIngredientIndex(name string, ingredients []Ingredient, catalogue *ingredient.Catalogue) (int, bool) {
	food, ok := catalogue.Find(name)
	if !ok {
		return 0, false
	}
	index := slices.IndexFunc(ingredients, func(item Ingredient) bool { return item.Food == food })
	return index, index >= 0
}
