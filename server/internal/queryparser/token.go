package queryparser

import "slices"

// role is the function of a phrase in a message.
type role string

// The roles of phrases that state a constraint.
const (
	roleFood      role = "food"
	roleDish      role = "dish"
	roleCuisine   role = "cuisine"
	roleRegion    role = "region"
	roleTag       role = "tag"
	roleDuration  role = "duration"
	roleExclusion role = "exclusion" // Excludes a food without naming it: "coeliac".
)

// The roles of phrases that give a message its structure.
const (
	roleNegator                role = "negator"                // Negates what follows: "without".
	roleAllergyNegator         role = "allergyNegator"         // Negates what follows, as an allergy: "allergic to".
	roleTrailingNegator        role = "trailingNegator"        // Negates what precedes: "free".
	roleTrailingAllergyNegator role = "trailingAllergyNegator" // Negates what precedes, as an allergy: "intolerant".
	roleBackNegator            role = "backNegator"            // Negates the last food or dish: "so none of that".
	roleBoundary               role = "boundary"               // Ends a clause: "but", a full stop.
	roleComma                  role = "comma"
	roleConjunction            role = "conjunction"
	roleDisjunction            role = "disjunction"
	roleAffirmer               role = "affirmer"     // Ends a negated list: "with".
	roleIndifference           role = "indifference" // Withdraws the constraint that follows: "don't mind".
	roleUpperBound             role = "upperBound"   // Precedes a time limit: "under".
	roleLowerBound             role = "lowerBound"   // Precedes a duration that is no limit: "at least".
	roleDishModifier           role = "dishModifier"
	roleFiller                 role = "filler"
	roleUnknown                role = "unknown"
)

// The roles of phrases that show what the message asks for.
const (
	roleRecipeCue      role = "recipeCue"      // May follow a dish's name: "recipe".
	roleDishCue        role = "dishCue"        // May precede a dish's name: "bake".
	roleMakingCue      role = "makingCue"      // Like roleDishCue, but not specific to food: "make".
	roleMealCue        role = "mealCue"        // Specific to food: "dinner".
	roleOpenRequestCue role = "openRequestCue" // Introduces a wish: "something".
	roleRequestCue     role = "requestCue"     // Asks for a suggestion of any kind: "ideas".
	roleExpiryCue      role = "expiryCue"
	rolePantryCue      role = "pantryCue"
	roleRefinementCue  role = "refinementCue"  // Adds to the previous query: "make it".
	roleReplacementCue role = "replacementCue" // Replaces a part of the previous query: "instead".
	roleAlternativeCue role = "alternativeCue" // Asks for other recipes: "something else".
	roleRestartCue     role = "restartCue"
	roleThanks         role = "thanks"
	roleOtherTask      role = "otherTask"
)

// entry is the meaning of a phrase.
type entry struct {
	role role
	// value is the food's name, the cuisine, the tag, or the usual spelling of a dish.
	value   string
	minutes int
	region  *region
	// isAmbiguous is true for a phrase that is common outside the kitchen.
	isAmbiguous   bool
	isAllergen    bool
	isComparative bool
}

// token is one phrase of a message.
type token struct {
	entry
	// text is the phrase as typed, folded and with its typos corrected.
	text      string
	isNegated bool
	isAllergy bool
}

func (t token) hasRole(roles ...role) bool {
	return slices.Contains(roles, t.role)
}

func (t token) isConstraint() bool {
	return t.hasRole(roleFood, roleDish, roleCuisine, roleRegion, roleTag, roleDuration, roleExclusion)
}

// message is the tokens of one text, in order.
type message []token

// getToken returns the token at index, or a boundary when index is out of range.
func (m message) getToken(index int) token {
	if index < 0 || index >= len(m) {
		return token{entry: entry{role: roleBoundary}}
	}
	return m[index]
}

func (m message) countTokens(isMatch func(token) bool) (count int) {
	for _, current := range m {
		if isMatch(current) {
			count++
		}
	}
	return count
}

func (m message) countRoles(roles ...role) int {
	return m.countTokens(func(current token) bool { return current.hasRole(roles...) })
}

func (m message) hasRole(roles ...role) bool {
	return m.countRoles(roles...) > 0
}
