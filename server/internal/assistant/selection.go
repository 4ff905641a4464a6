package assistant

import (
	"slices"

	"larderly/server/internal/recipe"
	"larderly/server/internal/suggestion"
)

// selection is the outcome of a search.
type selection struct {
	matches []*suggestion.Match
	// isDishRelaxed is true when the query names a dish that none of matches is.
	isDishRelaxed bool
	// blockedDish is the requested dish, when a constraint that is never relaxed rules it out.
	blockedDish *suggestion.Match
	// isNarrowed is true when the dish or a preference limited matches.
	isNarrowed         bool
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
		narrowed, isRelaxed := s.narrowByDish(candidates)
		selected.isDishRelaxed, selected.isNarrowed = isRelaxed, len(narrowed) < len(candidates)
		candidates = narrowed
	}
	for _, requested := range s.listPreferences() {
		if narrowed := filterMatches(candidates, requested.isMetBy); len(narrowed) > 0 {
			candidates, selected.isNarrowed = narrowed, true
		} else {
			selected.relaxedPreferences = append(selected.relaxedPreferences, requested)
		}
	}
	selected.matches = s.pickVariedMatches(candidates, selected.blockedDish)
	return selected
}

// namesDish is false when the query's dish is only one of its foods, as in "how do I cook leeks".
func (s *search) namesDish() bool {
	food, isFood := s.cookbook.Foods.Catalogue.Find(s.query.Dish)
	return s.query.Dish != "" && !slices.ContainsFunc(s.includedFoods, func(included includedFood) bool {
		return isFood && included.food == food || slices.Equal(s.dish.words, []string{included.name})
	})
}

// narrowByDish keeps the requested dish, or else desserts in place of a sweet one, or else dishes of its kind.
func (s *search) narrowByDish(candidates []*suggestion.Match) (narrowed []*suggestion.Match, isRelaxed bool) {
	filters := []func(*suggestion.Match) bool{
		func(match *suggestion.Match) bool { return s.dish.gradeRecipe(match.Recipe) >= nameMatchDescription },
		func(match *suggestion.Match) bool {
			return s.dish.isSweet && match.Recipe.Course == recipe.CourseDessert
		},
		func(match *suggestion.Match) bool { return s.dish.gradeRecipe(match.Recipe) == nameMatchKind },
	}
	for index, isKept := range filters {
		if narrowed = filterMatches(candidates, isKept); len(narrowed) > 0 {
			return narrowed, index > 0
		}
	}
	return candidates, true
}

// findBlockedDish returns the recipe of all that best matches the requested dish, when no candidate is that dish.
func (s *search) findBlockedDish(all, candidates []*suggestion.Match) *suggestion.Match {
	best, bestGrade := s.findBestNameMatch(all)
	_, candidateGrade := s.findBestNameMatch(candidates)
	if bestGrade >= nameMatchDescription && candidateGrade < nameMatchDescription ||
		bestGrade >= nameMatchExactAlias && candidateGrade < nameMatchExactAlias ||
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

func filterMatches(matches []*suggestion.Match, isKept func(*suggestion.Match) bool) []*suggestion.Match {
	return slices.DeleteFunc(slices.Clone(matches), func(match *suggestion.Match) bool { return !isKept(match) })
}
