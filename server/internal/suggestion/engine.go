// Package suggestion compares recipes with a household's stock and dietary profile:
// coverage, conflicts, ranking, deductions and the smart plan. It has no side effects.
package suggestion

import (
	lru "github.com/hashicorp/golang-lru/v2"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/recipe"
)

const flagCacheSize = 4096

type foodSet map[*ingredient.Food]bool

// Engine holds what can be computed once from the catalogue and the library. It is safe for concurrent use.
type Engine struct {
	catalogue *ingredient.Catalogue
	recipes   []*recipe.Recipe
	// satisfiedFoods maps a food to the recipe ingredients for which it can be used.
	satisfiedFoods map[*ingredient.Food][]*ingredient.Food
	foodsByFlag    *lru.Cache[string, foodSet]
}

// NewEngine returns an Engine for recipes, whose foods come from catalogue.
func NewEngine(catalogue *ingredient.Catalogue, recipes []*recipe.Recipe) *Engine {
	requiredFoods := make(foodSet)
	for _, libraryRecipe := range recipes {
		for _, required := range libraryRecipe.Ingredients {
			requiredFoods[required.Food] = true
		}
	}
	satisfiedFoods := make(map[*ingredient.Food][]*ingredient.Food)
	for _, required := range catalogue.Foods() {
		if !requiredFoods[required] {
			continue
		}
		for _, food := range catalogue.Foods() {
			if food.Satisfies(required) {
				satisfiedFoods[food] = append(satisfiedFoods[food], required)
			}
		}
	}
	foodsByFlag, _ := lru.New[string, foodSet](flagCacheSize) // New fails only for a size below 1.
	return &Engine{catalogue: catalogue, recipes: recipes, satisfiedFoods: satisfiedFoods, foodsByFlag: foodsByFlag}
}

func (e *Engine) matchFlag(flag string) foodSet {
	if foods, isCached := e.foodsByFlag.Get(flag); isCached {
		return foods
	}
	foods := make(foodSet)
	for _, food := range e.catalogue.MatchFlag(flag) {
		foods[food] = true
	}
	e.foodsByFlag.Add(flag, foods)
	return foods
}
