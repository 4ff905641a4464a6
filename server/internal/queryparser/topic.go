package queryparser

import "slices"

// maxUnknownWordsBesideFood is the number of unknown words that one food outweighs.
const maxUnknownWordsBesideFood = 3

// asksForRecipes weighs the evidence that the message is a request for something to cook.
func (m message) asksForRecipes(dishName message) bool {
	if slices.ContainsFunc(m, func(current token) bool { return current.isAllergy }) {
		return true
	}
	if m.hasRole(roleOtherTask) {
		return m.mentionsRecipe() || m.describesWish() || m.hasRole(roleMakingCue) && dishName.hasRole(roleFood, roleDish)
	}
	if m.countTokens(token.isCookingCue) > 0 {
		return true
	}
	unknownCount := m.countRoles(roleUnknown)
	constraintCount := m.countTokens(token.isConstraint)
	hasRequestCue := m.hasRole(roleOpenRequestCue, roleRequestCue, roleMakingCue, roleExpiryCue, roleReplacementCue)
	switch {
	case m.countTokens(token.isUnambiguousConstraint) > 0:
		return hasRequestCue || constraintCount > 1 || unknownCount <= maxUnknownWordsBesideFood
	case m.mentionsPlaceAsLocation():
		return false
	case m.getToken(0).role == roleOpenRequestCue, constraintCount > 0 && m.hasRole(roleOpenRequestCue), m.hasRole(roleExpiryCue) && unknownCount <= constraintCount+1:
		return true
	case unknownCount == 0:
		return hasRequestCue || constraintCount > 0 || m.hasRole(roleMealCue, roleRecipeCue, roleRestartCue)
	case m.hasRole(roleMakingCue) && len(dishName) > 0:
		return true
	default:
		return constraintCount > unknownCount || m.hasRole(roleCuisine, roleRegion, roleTag, roleFood) && constraintCount == unknownCount
	}
}

// mentionsPlaceAsLocation is true for "how hot is it in Mexico", and false for "something from Mexico".
func (m message) mentionsPlaceAsLocation() bool {
	for index, current := range m {
		if current.hasRole(roleCuisine, roleRegion) && slices.Contains([]string{"in", "to", "about", "into"}, m.getToken(index-1).text) {
			return !m.hasRole(roleRequestCue)
		}
	}
	return false
}

func (m message) mentionsRecipe() bool {
	return m.countTokens(func(current token) bool {
		return current.role == roleRecipeCue && !current.isAmbiguous || current.role == roleDishCue && current.text != "cooking"
	}) > 0
}

// describesWish is true for "something spicy before my meeting".
func (m message) describesWish() bool {
	return m.hasRole(roleOpenRequestCue) && m.hasRole(roleFood, roleDish, roleTag, roleDuration)
}

func (t token) isCookingCue() bool {
	return t.hasRole(roleRecipeCue, roleDishCue, roleMealCue, rolePantryCue) && !t.isAmbiguous
}

func (t token) isUnambiguousConstraint() bool {
	return t.isConstraint() && !t.isAmbiguous
}
