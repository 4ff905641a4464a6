package queryparser

// maxNegatorDistance is the number of tokens that may separate a negator from its first object.
const maxNegatorDistance = 6

// maxFoodNameLength is the length of the longest unknown word that is read as a food.
const maxFoodNameLength = 40

// markNegations sets isNegated and isAllergy on the tokens in the scope of a negator, and clears a mood that the user is indifferent to.
func (m message) markNegations() {
	for index, current := range m {
		isAllergy := current.hasRole(roleAllergyNegator, roleTrailingAllergyNegator)
		switch current.role {
		case roleNegator, roleAllergyNegator:
			m.negateFollowing(index, isAllergy)
		case roleBackNegator:
			m.negateLastSubject(index)
		case roleIndifference:
			if objectIndex := m.findFirstObject(index, false); m.getToken(objectIndex).role == roleTag && !IsDietTag(m[objectIndex].value) {
				m[objectIndex].entry = entry{role: roleMealCue}
			}
		case roleTrailingNegator, roleTrailingAllergyNegator:
			// "Allergies: nuts and eggs" has its objects after the word.
			if !m.negatePreceding(index, isAllergy) && isAllergy {
				m.negateFollowing(index, isAllergy)
			}
		}
	}
}

func (m message) negate(index int, isAllergy bool) {
	m[index].isNegated = true
	m[index].isAllergy = m[index].isAllergy || isAllergy
}

func (m message) negateLastSubject(negatorIndex int) {
	for index := negatorIndex - 1; index >= 0; index-- {
		if m[index].isSubject() {
			m.negate(index, false)
			return
		}
	}
}

func (m message) negateFollowing(negatorIndex int, isAllergy bool) {
	for index := m.findFirstObject(negatorIndex, isAllergy); index >= 0; index = m.findNextObject(index) {
		// The first words of a dish's name are not excluded on their own: "not chicken curry".
		if m[index].role == roleFood && m.getToken(index+1).role == roleDish && m[negatorIndex].text == "not" {
			index++
		}
		m.negate(index, isAllergy)
	}
}

// findFirstObject returns the index of the first token that the negator applies to, or -1.
func (m message) findFirstObject(negatorIndex int, isAllergy bool) int {
	for index := negatorIndex + 1; index <= negatorIndex+maxNegatorDistance+1; index++ {
		current := m.getToken(index)
		switch {
		case current.hasRole(roleBoundary, roleComma, roleConjunction, roleDuration, roleExclusion, rolePantryCue, roleExpiryCue):
			return -1
		case current.role == roleTag && IsDietTag(current.value):
			// Only "not vegan" lifts a diet; "nothing that is not vegan" states it.
			if index > negatorIndex+1 || m[max(negatorIndex-maxNegatorDistance, 0):negatorIndex].hasRole(roleNegator) {
				return -1
			}
			return index
		case current.isConstraint():
			return index
		case current.role == roleUnknown && isAllergy && index == negatorIndex+1 && len(current.text) <= maxFoodNameLength && !m.getToken(index+1).isConstraint():
			return index
		}
	}
	return -1
}

// findNextObject returns the index of the token that continues a negated list after objectIndex, or -1.
func (m message) findNextObject(objectIndex int) int {
	for index := objectIndex + 1; index < len(m); index++ {
		current, separators := m[index], m[objectIndex+1:index]
		switch {
		case current.hasRole(roleComma, roleConjunction, roleDisjunction, roleDishModifier):
		case current.hasRole(roleFiller, roleUnknown) && separators.countRoles(roleFiller, roleUnknown) < 2:
		case current.role == roleFood && m[objectIndex].hasRole(roleFood, roleUnknown) && m.continuesFoodList(objectIndex, index):
			return index
		case current.isConstraint() && separators.hasRole(roleDisjunction) && !IsDietTag(current.value):
			return index
		default:
			return -1
		}
	}
	return -1
}

// continuesFoodList tells "no onions, garlic or leeks" from "no onions, chicken please" and "no eggs in the pasta".
func (m message) continuesFoodList(objectIndex, foodIndex int) bool {
	separators, next := m[objectIndex+1:foodIndex], m.getToken(foodIndex+1)
	switch {
	case separators.hasRole(roleDisjunction):
		return true
	case next.isDishNoun():
		return false
	case separators.hasRole(roleConjunction):
		return true
	case separators.hasRole(roleFiller):
		return false
	default:
		return m[objectIndex].isAllergy || m[foodIndex].isAllergen ||
			next.hasRole(roleBoundary, roleComma, roleConjunction, roleDisjunction, roleFood)
	}
}

// negatePreceding negates the list that ends before the negator, and reports whether there is one.
func (m message) negatePreceding(negatorIndex int, isAllergy bool) bool {
	index := negatorIndex - 1
	last := m.getToken(index)
	if !last.hasRole(roleFood, roleTag) || IsDietTag(last.value) {
		return false
	}
	m.negate(index, isAllergy)
	for {
		separator, earlier := m.getToken(index-1), m.getToken(index-2)
		bothAreAllergens := earlier.isAllergen && last.isAllergen
		switch {
		case separator.role == roleFood && separator.isAllergen && last.isAllergen:
			index--
		case separator.role == roleComma && bothAreAllergens,
			separator.hasRole(roleConjunction, roleDisjunction) && earlier.role == roleFood && (isAllergy || earlier.isAllergen == last.isAllergen):
			index -= 2
		default:
			return true
		}
		m.negate(index, isAllergy)
	}
}
