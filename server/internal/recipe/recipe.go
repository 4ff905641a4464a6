// Package recipe holds the bundled recipe library. Each recipe is one YAML file
// under library/; its allergens and diets are derived from the ingredient catalogue.
package recipe

import (
	"github.com/shopspring/decimal"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/quantity"
)

// Cuisines lists the values of Recipe.Cuisine in alphabetical order.
// Each is a directory under library/.
var Cuisines = []string{
	"american", "british", "cajun", "caribbean", "chinese", "eastern_european",
	"french", "german", "greek", "indian", "italian", "japanese", "korean",
	"mexican", "middle_eastern", "nordic", "north_african", "south_american",
	"spanish", "thai", "vietnamese", "west_african",
}

// Values of Recipe.Course. CourseBreakfast and CourseDessert are also tags.
const (
	CourseMain      = "main"
	CourseSide      = "side"
	CourseBreakfast = "breakfast"
	CourseDessert   = "dessert"
)

// Tags that a recipe file may state.
const (
	TagSpicy       = "spicy"
	TagMild        = "mild"
	TagLight       = "light"
	TagHearty      = "hearty"
	TagSoup        = "soup"
	TagSalad       = "salad"
	TagKidFriendly = "kid_friendly"
	TagOnePot      = "one_pot"
)

// TagQuick is derived for recipes that are ready in at most 20 minutes.
const TagQuick = "quick"

// Recipe is one dish of the library. Callers share it and must not modify it.
type Recipe struct {
	// ID is the file name without its extension, unique in the library.
	ID          string
	Title       string
	Description string
	Cuisine     string
	Course      string
	// Aliases are other names of the dish, for search.
	Aliases        []string
	Servings       int
	ReadyMinutes   int
	MainIngredient *ingredient.Food
	// Tags holds the stated tags, followed by the derived tags and the diets.
	Tags        []string
	Diets       []ingredient.Diet
	Allergens   []ingredient.Allergen
	Ingredients []Ingredient
	Steps       []Step
}

// Ingredient is the amount of one food for Recipe.Servings servings.
type Ingredient struct {
	Food *ingredient.Food
	// Quantity is in pieces, grams or millilitres.
	Quantity quantity.Quantity
	// Measure is nil when Quantity is displayed as it is.
	Measure *Measure
	// Note describes the preparation, such as "finely chopped".
	Note string
}

// Measure is the display form of a quantity, such as 2 "clove" or 1 "tbsp".
type Measure struct {
	Amount decimal.Decimal
	// Label is singular.
	Label string
}

// Step is one instruction of a recipe.
type Step struct {
	Text string
	// TimerSeconds is 0 when the step has no timer.
	TimerSeconds int
	// IngredientIndexes are indexes into Recipe.Ingredients.
	IngredientIndexes []int
}
