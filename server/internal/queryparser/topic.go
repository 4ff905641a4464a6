package queryparser

const (
	// maxUnknownWordsBesideFood is the number of unknown words that one food outweighs.
	maxUnknownWordsBesideFood = 3
	// maxFillersInFragment is the number of fillers in a message such as "Thai for two please".
	maxFillersInFragment = 3
)

// asksForRecipes weighs the evidence that the message is a request for something to cook.
func (m message) asksForRecipes() bool {
	if m.hasRole(roleOtherTask) {
		return m.mentionsRecipe() || m.describesWish()
	}
	if m.countTokens(token.isCookingCue) > 0 {
		return true
	}
	unknownCount := m.countRoles(roleUnknown)
	constraintCount := m.countTokens(token.isConstraint)
	foodCount := m.countTokens(token.isUnambiguousConstraint)
	hasRequestCue := m.hasRole(roleOpenRequestCue, roleRequestCue, roleMakingCue, roleExpiryCue, roleReplacementCue)
	switch {
	case foodCount > 0:
		return hasRequestCue || constraintCount > 1 || unknownCount <= maxUnknownWordsBesideFood
	case constraintCount > 0 && m.hasRole(roleOpenRequestCue, roleExpiryCue):
		return true
	case unknownCount > 0:
		return m.hasRole(roleMakingCue) && len(m.findDishName()) > 0 || constraintCount > unknownCount+1
	case constraintCount > 0:
		return hasRequestCue || constraintCount > 1 || m.hasRole(roleNegator) || m.countRoles(roleFiller) <= maxFillersInFragment
	default:
		return hasRequestCue || m.hasRole(roleMealCue, roleRecipeCue, roleRestartCue)
	}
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
	return t.isConstraint() && !t.isAmbiguous || t.isAllergy
}
