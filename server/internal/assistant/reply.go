package assistant

import (
	"fmt"
	"strings"

	"larderly/server/internal/suggestion"
)

const (
	offTopicReply = "I’m best at finding you something to cook. Try “something spicy in 15 minutes” or “use up the spinach”."
	thanksReply   = "You’re welcome. Enjoy your meal!"
)

// writeReply says what was found, and names every constraint that was relaxed or that ruled a request out.
func (s *search) writeReply(selected selection, unavailableCuisine string) string {
	if len(selected.matches) == 0 {
		return s.explainEmptySelection(selected)
	}
	var sentences []string
	if unavailableCuisine != "" {
		sentences = append(sentences, fmt.Sprintf("“%s” isn’t one of my cuisines yet.", capitalizeWords(unavailableCuisine)))
	}
	sentences = append(sentences, s.explainRelaxations(selected)...)
	sentences = append(sentences, s.introduceMatches(len(selected.matches), len(sentences) > 0))
	if expiring := selected.matches[0].ExpiringItems; len(expiring) > 0 {
		subject := "The first"
		if len(selected.matches) == 1 {
			subject = "It"
		}
		sentences = append(sentences, fmt.Sprintf("%s uses up %s.", subject, s.describeExpiringItem(expiring[0])))
	}
	if len(s.query.Allergies) > 0 {
		sentences = append(sentences, "Check the labels too.")
	}
	return strings.Join(sentences, " ")
}

func (s *search) explainEmptySelection(selected selection) string {
	switch {
	case selected.quickest == nil:
		return "I have nothing left that fits everything you need to avoid. Ask me for something new and I’ll start afresh."
	case len(s.query.ShownRecipeIDs) > 0:
		return fmt.Sprintf("I have nothing else that’s ready in %s. Could you spare a little longer?", formatMinutes(s.query.MaxReadyMinutes))
	default:
		return fmt.Sprintf("I have nothing that’s ready in %s. The quickest that suits you takes %s.",
			formatMinutes(s.query.MaxReadyMinutes), formatMinutes(selected.quickest.Recipe.ReadyMinutes))
	}
}

func (s *search) explainRelaxations(selected selection) (sentences []string) {
	article := "a"
	if len(s.query.ShownRecipeIDs) > 0 {
		article = "another"
	}
	switch {
	case selected.blockedDish != nil:
		sentences = append(sentences, s.explainBlockedDish(selected.blockedDish))
	case selected.isDishRelaxed:
		sentences = append(sentences, fmt.Sprintf("I don’t have %s recipe for “%s”.", article, s.query.Dish))
	}
	if len(sentences) == 0 {
		sentences = s.explainRequestConflicts()
	}
	if len(selected.relaxedPreferences) == 0 || len(sentences) > 0 && len(selected.relaxedPreferences) == len(s.listFoodConflicts()) {
		return sentences
	}
	descriptions := make([]string, len(selected.relaxedPreferences))
	for index, relaxed := range selected.relaxedPreferences {
		descriptions[index] = relaxed.description
	}
	subject := article + " recipe that suits your household and"
	if selected.isNarrowed || s.query.MaxReadyMinutes > 0 || len(s.exclusions.CustomFlags)+len(s.exclusions.Diets) > 0 {
		subject = article + " recipe that fits the rest and"
	}
	return append(sentences, fmt.Sprintf("I couldn’t find %s %s.", subject, joinWords(descriptions, "or")))
}

func (s *search) explainBlockedDish(blocked *suggestion.Match) string {
	title := blocked.Recipe.Title
	requestConflicts := s.exclusions.FindRecipeConflicts(blocked.Recipe)
	switch {
	case len(blocked.Conflicts) > 0:
		return fmt.Sprintf("%s %s, so it doesn’t suit your household.", title, describeConflicts(blocked.Conflicts))
	case len(requestConflicts) > 0:
		return fmt.Sprintf("%s %s.", title, describeConflicts(requestConflicts))
	case !s.isWithinTimeLimit(blocked):
		return fmt.Sprintf("%s takes %s.", title, formatMinutes(blocked.Recipe.ReadyMinutes))
	default:
		return fmt.Sprintf("%s is a kind of dish that you ruled out.", title)
	}
}

// foodConflict is a requested food that the household's profile rules out.
type foodConflict struct {
	name      string
	conflicts []suggestion.Conflict
}

func (s *search) listFoodConflicts() (foodConflicts []foodConflict) {
	for _, included := range s.includedFoods {
		if included.food == nil {
			continue
		}
		if conflicts := s.snapshot.Profile.FindFoodConflicts(included.food); len(conflicts) > 0 {
			foodConflicts = append(foodConflicts, foodConflict{included.getDisplayName(), conflicts})
		}
	}
	return foodConflicts
}

func (s *search) explainRequestConflicts() (sentences []string) {
	for _, conflicting := range s.listFoodConflicts() {
		rule := "avoids " + nameConflict(conflicting.conflicts[0])
		if conflicting.conflicts[0].Kind == suggestion.DietConflict {
			rule = "is " + nameConflict(conflicting.conflicts[0])
		}
		sentences = append(sentences, fmt.Sprintf("Your household %s, so I’ve left out the %s.", rule, conflicting.name))
	}
	return sentences
}

// describeConflicts returns "contains peanut and soy", or "isn't vegan" when only diets conflict.
func describeConflicts(conflicts []suggestion.Conflict) string {
	var foods, diets []string
	for _, conflict := range conflicts {
		if conflict.Kind == suggestion.DietConflict {
			diets = append(diets, nameConflict(conflict))
		} else {
			foods = append(foods, nameConflict(conflict))
		}
	}
	if len(foods) > 0 {
		return "contains " + joinWords(foods, "and")
	}
	return "isn’t " + joinWords(diets, "or")
}

func nameConflict(conflict suggestion.Conflict) string {
	return strings.ReplaceAll(conflict.Value, "_", " ")
}

// introduceMatches restates the constraints that are never relaxed, so that the user sees how the message was read.
func (s *search) introduceMatches(count int, areAlternatives bool) string {
	opening := []string{"Here’s one idea", "Here are two ideas", "Here are three ideas"}[count-1]
	switch {
	case areAlternatives:
		opening = []string{"Here’s the closest I have", "Here are the two closest", "Here are the three closest"}[count-1]
	case len(s.query.ShownRecipeIDs) > 0:
		opening = []string{"Here’s one more", "Here are two more", "Here are three more"}[count-1]
	case s.namesDish() && count == 1:
		opening = "Here’s the recipe"
	}
	var details []string
	if !areAlternatives {
		details = s.listRequestedTraits()
	}
	for _, diet := range s.exclusions.Diets {
		details = append(details, strings.ReplaceAll(string(diet), "_", "-"))
	}
	if s.query.MaxReadyMinutes > 0 {
		details = append(details, "ready within "+formatMinutes(s.query.MaxReadyMinutes))
	}
	if len(s.query.ExcludedFoods) > 0 {
		details = append(details, "with no "+joinWords(s.query.ExcludedFoods, "or"))
	}
	if len(details) == 0 {
		return opening + "."
	}
	return opening + []string{": ", ", both ", ", all "}[count-1] + joinWords(details, "and") + "."
}

// listRequestedTraits returns the cuisine and the moods of the query as adjectives.
func (s *search) listRequestedTraits() (traits []string) {
	if s.query.Cuisine != "" {
		traits = append(traits, formatCuisine(s.query.Cuisine))
	}
	for _, tag := range s.listMoodTags() {
		traits = append(traits, tagDescriptions[tag])
	}
	return traits
}
