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
	urgencyWeight           = 0.08
	expiryRequestWeight     = 0.3
	requestedMainFoodBonus  = 0.25
	repeatedCuisinePenalty  = 0.12
	repeatedMainFoodPenalty = 0.2
	missingMainFoodPenalty  = 0.1
	otherCoursePenalty      = 0.6
)

// selection is the outcome of a search.
type selection struct {
	matches []*suggestion.Match
	// isDishRelaxed is true when the query names a dish that none of matches is.
	isDishRelaxed bool
	// blockedDish is the requested dish, when a constraint that is never relaxed rules it out.
	blockedDish *suggestion.Match
	// metCount is the number of the dish and the preferences that matches meet.
	metCount           int
	relaxedPreferences []preference
	// quickest is the permitted recipe that is ready soonest, whatever the time limit, or nil.
	quickest *suggestion.Match
}

// selectRecipes narrows the permitted recipes by the dish and then by each preference, skipping any that would leave none.
func (s *search) selectRecipes() selection {
	var unseen []*suggestion.Match
	for _, candidate := range s.cookbook.Library.Recipes() {
		if !slices.Contains(s.query.ShownRecipeIDs, candidate.ID) {
			unseen = append(unseen, s.snapshot.MatchRecipe(candidate))
		}
	}
	var selected selection
	permitted := filterMatches(unseen, s.isPermitted)
	if len(permitted) > 0 {
		selected.quickest = slices.MinFunc(permitted, func(a, b *suggestion.Match) int { return a.Recipe.ReadyMinutes - b.Recipe.ReadyMinutes })
	}
	candidates := filterMatches(permitted, s.isWithinTimeLimit)
	if s.namesDish() {
		selected.blockedDish = s.findBlockedDish(unseen, candidates)
		candidates, selected.isDishRelaxed = s.narrowByDish(candidates)
		if !selected.isDishRelaxed {
			selected.metCount++
		}
	}
	for _, requested := range s.listPreferences() {
		if narrowed := filterMatches(candidates, requested.isMetBy); len(narrowed) > 0 {
			candidates = narrowed
			selected.metCount++
		} else {
			selected.relaxedPreferences = append(selected.relaxedPreferences, requested)
		}
	}
	selected.matches = s.pickVariedMatches(candidates)
	return selected
}

// namesDish is false when the query's dish is only one of its foods, as in "how do I cook leeks".
func (s *search) namesDish() bool {
	food, isFood := s.cookbook.Foods.Catalogue.Find(s.query.Dish)
	return s.query.Dish != "" && !slices.ContainsFunc(s.includedFoods, func(included includedFood) bool {
		return isFood && included.food == food || slices.Equal(s.dish.words, []string{included.name})
	})
}

// narrowByDish keeps the requested dish, or else dishes of its kind, or else every candidate.
func (s *search) narrowByDish(candidates []*suggestion.Match) (narrowed []*suggestion.Match, isRelaxed bool) {
	for _, minGrade := range []nameMatch{nameMatchDescription, nameMatchKind} {
		narrowed = filterMatches(candidates, func(match *suggestion.Match) bool { return s.dish.gradeRecipe(match.Recipe) >= minGrade })
		if len(narrowed) > 0 {
			return narrowed, minGrade == nameMatchKind
		}
	}
	return candidates, true
}

// findBlockedDish returns the recipe of all that best matches the requested dish, when no candidate is that dish.
func (s *search) findBlockedDish(all, candidates []*suggestion.Match) *suggestion.Match {
	best, bestGrade := s.findBestNameMatch(all)
	_, candidateGrade := s.findBestNameMatch(candidates)
	if bestGrade >= nameMatchDescription && candidateGrade < nameMatchDescription ||
		bestGrade == nameMatchExactTitle && candidateGrade < bestGrade {
		return best
	}
	return nil
}

func (s *search) findBestNameMatch(matches []*suggestion.Match) (best *suggestion.Match, bestGrade nameMatch) {
	for _, match := range matches {
		if grade := s.dish.gradeRecipe(match.Recipe); grade > bestGrade {
			best, bestGrade = match, grade
		}
	}
	return best, bestGrade
}

// pickVariedMatches repeatedly takes the best candidate, scoring it lower for its likeness to those already taken.
func (s *search) pickVariedMatches(candidates []*suggestion.Match) (picked []*suggestion.Match) {
	grades := make(map[*suggestion.Match]nameMatch, len(candidates))
	for _, match := range candidates {
		grades[match] = s.dish.gradeRecipe(match.Recipe)
	}
	for len(picked) < queryparser.CardCount && len(candidates) > 0 {
		best := slices.MinFunc(candidates, func(a, b *suggestion.Match) int {
			return cmp.Or(
				cmp.Compare(grades[b], grades[a]),
				cmp.Compare(s.scoreMatch(b, picked), s.scoreMatch(a, picked)),
				suggestion.CompareMatches(a, b),
			)
		})
		picked = append(picked, best)
		candidates = filterMatches(candidates, func(match *suggestion.Match) bool { return match != best })
	}
	return picked
}

func (s *search) scoreMatch(match *suggestion.Match, picked []*suggestion.Match) float64 {
	scored := match.Recipe
	score := match.Coverage + urgencyWeight*float64(match.Urgency)
	if s.query.UsesExpiringFood {
		score += expiryRequestWeight * float64(match.Urgency)
	}
	if slices.ContainsFunc(s.includedFoods, func(included includedFood) bool { return included.covers(scored.MainIngredient) }) {
		score += requestedMainFoodBonus
	}
	if !s.snapshot.Stock.Has(scored.MainIngredient) {
		score -= missingMainFoodPenalty
	}
	if scored.Course != recipe.CourseMain {
		score -= otherCoursePenalty
	}
	for _, earlier := range picked {
		if earlier.Recipe.Cuisine == scored.Cuisine {
			score -= repeatedCuisinePenalty
		}
		if earlier.Recipe.MainIngredient == scored.MainIngredient {
			score -= repeatedMainFoodPenalty
		}
	}
	return score
}

func filterMatches(matches []*suggestion.Match, isKept func(*suggestion.Match) bool) []*suggestion.Match {
	return slices.DeleteFunc(slices.Clone(matches), func(match *suggestion.Match) bool { return !isKept(match) })
}
