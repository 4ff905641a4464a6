package queryparser

import (
	"maps"
	"slices"
	"strings"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/recipe"
)

const (
	maxPhraseWords = 7
	// minDishWordLength keeps the short last word of a title ("Strammer Max") from naming the dish alone.
	minDishWordLength = 6
)

// lexicon maps phrases to their meanings. The first meaning that is added for a phrase wins.
type lexicon struct {
	vocabulary *vocabulary
	// entriesByText is consulted before entriesBySingular, so that "news" and "new" can differ.
	entriesByText     map[string]entry
	entriesBySingular map[string]entry
	// isDishName holds the singular form of every dish's name, including those that are read word by word.
	isDishName map[string]bool
	speller    *speller
}

func newLexicon(source *vocabulary, catalogue *ingredient.Catalogue, recipes []*recipe.Recipe) *lexicon {
	l := &lexicon{
		vocabulary:        source,
		entriesByText:     map[string]entry{},
		entriesBySingular: map[string]entry{},
		isDishName:        map[string]bool{},
		speller:           newSpeller(),
	}
	l.addConstraintPhrases()
	for _, phraseRole := range slices.Sorted(maps.Keys(source.Roles)) {
		l.addPhrases(entry{role: phraseRole}, source.Roles[phraseRole]...)
	}
	l.addPhrases(entry{role: roleDishModifier}, source.DishModifiers...)
	l.addPhrases(entry{role: roleFiller}, source.Fillers...)
	l.addPhrases(entry{role: roleUnknown}, source.OrdinaryWords...)

	dishNames := l.addCatalogueFoods(catalogue)
	for _, libraryRecipe := range recipes {
		dishNames = append(append(dishNames, libraryRecipe.Title), libraryRecipe.Aliases...)
	}
	for _, name := range dishNames {
		l.addDishName(name)
	}
	return l
}

func (l *lexicon) addConstraintPhrases() {
	source := l.vocabulary
	l.addGroups(source.Cuisines, func(cuisine string) entry { return entry{role: roleCuisine, value: cuisine, isAmbiguous: true} })
	for _, area := range source.Regions {
		l.addPhrases(entry{role: roleRegion, region: area, isAmbiguous: true}, area.Names...)
	}
	l.addGroups(source.Tags, func(tag string) entry {
		return entry{role: roleTag, value: tag, isAmbiguous: slices.Contains(source.AmbiguousTags, tag)}
	})
	l.addGroups(source.ComparativeTags, func(tag string) entry {
		return entry{role: roleTag, value: tag, isAmbiguous: true, isComparative: true}
	})
	for minutes, phrases := range source.Durations {
		l.addPhrases(entry{role: roleDuration, minutes: minutes, isAmbiguous: true}, phrases...)
	}
	l.addGroups(source.Foods, l.newFoodEntry)
	l.addGroups(source.Allergens, func(name string) entry {
		allergen := l.newFoodEntry(name)
		allergen.isAllergen = true
		return allergen
	})
	for name := range source.FoodFamilies {
		l.addPhrases(l.newFoodEntry(name), name)
	}
	l.addGroups(source.Exclusions, func(name string) entry { return entry{role: roleExclusion, value: name} })
	for name, spellings := range source.DishSpellings {
		l.addPhrases(entry{role: roleDish}, name)
		l.addPhrases(entry{role: roleDish, value: name}, spellings...)
	}
	l.addPhrases(entry{role: roleDish}, source.Dishes...)
}

func (l *lexicon) newFoodEntry(name string) entry {
	return entry{role: roleFood, value: name, isAmbiguous: slices.Contains(l.vocabulary.AmbiguousFoods, name)}
}

// addCatalogueFoods adds the ingredients, and returns the names of the foods that are dishes.
func (l *lexicon) addCatalogueFoods(catalogue *ingredient.Catalogue) (dishNames []string) {
	for _, food := range catalogue.Foods() {
		if slices.Contains(l.vocabulary.DishCategories, food.Category) {
			dishNames = append(dishNames, food.Name)
			continue
		}
		meaning := l.newFoodEntry(food.Name)
		meaning.isAmbiguous = meaning.isAmbiguous || food.IsStaple || slices.Contains(l.vocabulary.DrinkCategories, food.Category)
		for _, name := range append(food.ListNames(), food.DisplayName) {
			if !l.statesMoreThanFood(name) {
				l.addPhrases(meaning, name)
			}
		}
	}
	return dishNames
}

// statesMoreThanFood reports whether a product's name must be read word by word: "tomato soup", "gluten-free pasta".
func (l *lexicon) statesMoreThanFood(name string) bool {
	tokens := l.matchPhrases(ingredient.SplitWords(name))
	last := tokens.getToken(len(tokens) - 1)
	return last.isDishNoun() || last.hasRole(roleMealCue) ||
		tokens.hasRole(roleNegator, roleTrailingNegator, roleConjunction, roleAffirmer) ||
		slices.ContainsFunc(tokens, func(part token) bool { return part.role == roleTag && IsDietTag(part.value) })
}

// addDishName adds a name that has an unknown word. Other names are read word by word, as is a leading cuisine or tag.
func (l *lexicon) addDishName(name string) {
	l.isDishName[joinSingulars(ingredient.SplitWords(name))] = true
	tokens := l.matchPhrases(ingredient.SplitWords(name))
	for len(tokens) > 0 && tokens[0].hasRole(roleCuisine, roleRegion, roleTag) {
		tokens = tokens[1:]
	}
	if !tokens.hasRole(roleUnknown) {
		return
	}
	l.addPhrases(entry{role: roleDish}, joinTexts(tokens))
	if last := tokens[len(tokens)-1]; last.role == roleUnknown && len(last.text) >= minDishWordLength {
		l.addPhrases(entry{role: roleDish, isAmbiguous: true}, last.text)
	}
}

func (l *lexicon) addGroups(phrasesByValue map[string][]string, newEntry func(value string) entry) {
	for _, value := range slices.Sorted(maps.Keys(phrasesByValue)) {
		l.addPhrases(newEntry(value), phrasesByValue[value]...)
	}
}

func (l *lexicon) addPhrases(meaning entry, phrases ...string) {
	for _, phrase := range phrases {
		words := ingredient.SplitWords(phrase)
		addIfAbsent(l.entriesByText, strings.Join(words, " "), meaning)
		addIfAbsent(l.entriesBySingular, joinSingulars(words), meaning)
		isCorrectionTarget := token{entry: meaning}.isConstraint() || slices.Contains(correctableRoles, meaning.role)
		for _, word := range words {
			l.speller.addWord(word, isCorrectionTarget)
		}
	}
}

func (l *lexicon) findEntry(words []string) (entry, bool) {
	if meaning, isFound := l.entriesByText[strings.Join(words, " ")]; isFound {
		return meaning, true
	}
	meaning, isFound := l.entriesBySingular[joinSingulars(words)]
	return meaning, isFound
}

func addIfAbsent(entries map[string]entry, key string, meaning entry) {
	if _, isPresent := entries[key]; !isPresent {
		entries[key] = meaning
	}
}

func joinSingulars(words []string) string {
	singulars := make([]string, len(words))
	for index, word := range words {
		singulars[index] = ingredient.Singularize(word)
	}
	return strings.Join(singulars, " ")
}

func joinTexts(tokens message) string {
	texts := make([]string, len(tokens))
	for index, current := range tokens {
		texts[index] = current.text
	}
	return strings.Join(texts, " ")
}
