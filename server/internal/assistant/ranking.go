package assistant

import (
	"cmp"
	"slices"

	"larderly/server/internal/queryparser"
	"larderly/server/internal/recipe"
	"larderly/server/internal/suggestion"
)

// Weights of the ranking score, in which full coverage counts 1.
const (
	urgencyWeight          = 0.08
	requestedUrgencyWeight = 0.3
	requestedMainFoodBonus = 0.25
	missingMainFoodPenalty = 0.1
	otherCoursePenalty     = 0.6
	// The likeness of two recipes is the sum of these.
	sameCuisineLikeness  = 0.12
	sameMainFoodLikeness = 0.2
	// alternativeLikenessWeight favours the recipes that resemble a dish that is ruled out.
	alternativeLikenessWeight = 4
)

type rankedMatch struct {
	*suggestion.Match
	grade nameMatch
	score float64
}

// pickVariedMatches repeatedly takes the best candidate, and lowers the score of those that resemble it. blockedDish may be nil.
func (s *search) pickVariedMatches(candidates []*suggestion.Match, blockedDish *suggestion.Match) (picked []*suggestion.Match) {
	remaining := make([]rankedMatch, len(candidates))
	for index, match := range candidates {
		remaining[index] = rankedMatch{Match: match, grade: s.dish.gradeRecipe(match.Recipe), score: s.scoreMatch(match)}
		if blockedDish != nil {
			remaining[index].score += alternativeLikenessWeight * computeLikeness(match.Recipe, blockedDish.Recipe)
		}
	}
	for len(picked) < queryparser.CardCount && len(remaining) > 0 {
		best := slices.MinFunc(remaining, func(a, b rankedMatch) int {
			return cmp.Or(cmp.Compare(b.grade, a.grade), cmp.Compare(b.score, a.score), suggestion.CompareMatches(a.Match, b.Match))
		})
		picked = append(picked, best.Match)
		remaining = slices.DeleteFunc(remaining, func(other rankedMatch) bool { return other.Match == best.Match })
		for index, other := range remaining {
			remaining[index].score -= computeLikeness(other.Recipe, best.Recipe)
		}
	}
	return picked
}

func (s *search) scoreMatch(match *suggestion.Match) float64 {
	mainFood := match.Recipe.MainIngredient
	score := match.Coverage + urgencyWeight*float64(match.Urgency)
	if s.query.UsesExpiringFood {
		score += requestedUrgencyWeight * float64(match.Urgency)
	}
	if slices.ContainsFunc(s.includedFoods, func(included includedFood) bool { return included.covers(mainFood) }) {
		score += requestedMainFoodBonus
	}
	if !s.snapshot.Stock.Has(mainFood) {
		score -= missingMainFoodPenalty
	}
	if match.Recipe.Course != recipe.CourseMain {
		score -= otherCoursePenalty
	}
	return score
}

func computeLikeness(a, b *recipe.Recipe) (likeness float64) {
	if a.Cuisine == b.Cuisine {
		likeness += sameCuisineLikeness
	}
	if a.MainIngredient == b.MainIngredient {
		likeness += sameMainFoodLikeness
	}
	return likeness
}
