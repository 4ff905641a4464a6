// Package namematch resolves receipt descriptions and typed names to catalogue foods.
//
// A description is reduced to letters (line.go). Each run of letters is aligned with the words that it may
// abbreviate (speller.go, alignment.go), the cheapest sequence of known phrases is chosen (segment.go, brand.go),
// and one phrase of that sequence is taken as the product (head.go, implied.go). docs/foods.md describes the method.
package namematch

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"larderly/server/internal/ingredient"
)

const (
	// minConfidentMargin is the least cost by which a match that needs no review beats an unrelated food.
	minConfidentMargin = 1.0
	maxAlternatives    = 3
)

// Match is the reading of one receipt description.
type Match struct {
	// Food is nil for an unknown food and for a non-food.
	Food *ingredient.Food
	// Name is readable and capitalised. It is empty only when the description is blank.
	Name   string
	IsFood bool
	// IsFrozen is true when the description says "frozen".
	IsFrozen    bool
	NeedsReview bool
	// Alternatives are other plausible foods, best first. They are set only with NeedsReview.
	Alternatives []*ingredient.Food
}

// Matcher resolves names against one catalogue. It is safe for concurrent use.
type Matcher struct {
	catalogue *ingredient.Catalogue
	lexicon   *lexicon
	// isDescriptor holds the space-joined singular words of each phrase that a typed name may add to a food.
	isDescriptor map[string]bool
}

// New returns a Matcher over catalogue. It panics when the embedded vocabulary is malformed
// or names a food that catalogue lacks, which is a programming error.
func New(catalogue *ingredient.Catalogue) *Matcher {
	source, err := loadVocabulary()
	if err != nil {
		panic(fmt.Errorf("namematch: %w", err))
	}
	index, err := buildLexicon(catalogue, source)
	if err != nil {
		panic(fmt.Errorf("namematch: %w", err))
	}
	return &Matcher{catalogue: catalogue, lexicon: index, isDescriptor: indexDescriptors(source)}
}

// MatchReceiptText reads a receipt description. A description that names nothing known
// is an unknown food that needs review.
func (m *Matcher) MatchReceiptText(description string) Match {
	match := m.matchWords(description)
	if isUnknown(match) && nonFoodMark.MatchString(description) {
		return Match{Name: match.Name, NeedsReview: true}
	}
	product := findImpliedProduct(match, description)
	if product == "" {
		return match
	}
	implied := m.matchWords(product)
	implied.NeedsReview = true
	if match.Food != nil {
		implied.Alternatives = []*ingredient.Food{match.Food}
	}
	return implied
}

func (m *Matcher) matchWords(description string) Match {
	text := parseLine(m.lexicon.numerals.spellNumerals(description))
	segments := m.lexicon.listSegments(text)
	path := findProductPath(segments)
	headIndex := m.lexicon.findHead(path)

	isConfident := headIndex >= 0 && path[headIndex].isConfident() && !sharesTokenWithUnknown(text, path, headIndex)
	if food := m.findFoodByCode(description); food != nil && (!isConfident || path[headIndex].hasRole(roleNonFoodHint)) {
		return Match{Food: food, Name: food.DisplayName, IsFood: true}
	}
	// Most lines are food, so a weak hint is no evidence of a non-food when it is doubtful or follows a food brand.
	_, hasFoodBrand := findBrand(path)
	if headIndex < 0 || (!isConfident || hasFoodBrand) && path[headIndex].hasRole(roleNonFoodHint) {
		name := formatUnknownName(description, text, path)
		return Match{Name: name, IsFood: true, NeedsReview: true, Alternatives: listAlternatives(path, nil)}
	}
	if path[headIndex].getFood() == nil {
		namesFood := slices.ContainsFunc(path, func(s segment) bool { return s.hasRole(roleFood) })
		head := path[headIndex]
		needsReview := !isConfident || head.hasRole(roleNonFoodHint) || namesFood && (head.spellingCost > 0 || head.phrase.isAlias)
		return Match{Name: formatUnknownName(description, text, path), NeedsReview: needsReview}
	}
	return m.buildFoodMatch(segments, path, headIndex, isConfident)
}

func (m *Matcher) buildFoodMatch(segments [][]segment, path []segment, headIndex int, isConfident bool) Match {
	head := path[headIndex]
	product := m.lexicon.refineHead(path, headIndex)
	name := product.text
	if product.isAlias {
		name = product.food.DisplayName
	}
	dietaryWords := listDietaryWords(path, headIndex, product)
	rivals := listRivals(segments, head)
	match := Match{
		Food:   product.food,
		Name:   ingredient.CapitalizeName(strings.ToLower(strings.Join(append(dietaryWords, name), " "))),
		IsFood: true,
		IsFrozen: slices.ContainsFunc(path, func(s segment) bool {
			return s.phrase != nil && slices.Contains(s.phrase.words, "frozen")
		}),
		NeedsReview: !isConfident ||
			head.isInferred ||
			contradictsBrand(path, product.food) ||
			product.role != roleFood && product.isAlias ||
			len(dietaryWords) > 0 ||
			head.spellingCost > 0 && len(rivals) > 0 && rivals[0].cost-head.cost < minConfidentMargin,
	}
	if match.NeedsReview {
		match.Alternatives = listAlternatives(slices.Concat(path, rivals), product.food)
	}
	return match
}

// sharesTokenWithUnknown reports whether path[index] may be a chance part of an unknown word, as "ham" is of "hamper".
func sharesTokenWithUnknown(text line, path []segment, index int) bool {
	return !text.isBoundary[path[index].start] && path[index-1].phrase == nil ||
		!text.isBoundary[path[index].end] && path[index+1].phrase == nil
}

func (m *Matcher) findFoodByCode(description string) *ingredient.Food {
	for _, token := range ingredient.SplitWords(description) {
		code := strings.TrimLeft(token, "0")
		if len(code) == len("94011") {
			code = strings.TrimPrefix(code, "9")
		}
		if food, ok := m.lexicon.foodsByCode[code]; ok {
			return food
		}
	}
	return nil
}

// listDietaryWords returns the parts of the line that contradict the allergens of the product's food:
// "walnut" in "walnut bread", "vegan" in "vegan pizza". They stay in the name so that no allergen is hidden.
func listDietaryWords(path []segment, headIndex int, product *phrase) []string {
	var words []string
	for index, other := range path {
		if index == headIndex || other.phrase == nil || slices.Contains(product.words, other.phrase.words[0]) {
			continue
		}
		addsAllergen := slices.ContainsFunc(listNamedAllergens(other.phrase), func(allergen ingredient.Allergen) bool {
			return !slices.Contains(product.food.Allergens, allergen)
		})
		removesAllergen := other.hasRole(roleQualifier) && len(product.food.ListComponents()) > 0
		if addsAllergen || removesAllergen {
			words = append(words, ingredient.NormalizeName(other.phrase.text))
		}
	}
	return words
}

// listNamedAllergens returns the allergens of the food that named names, or the allergen that it is ("wheat").
func listNamedAllergens(named *phrase) []ingredient.Allergen {
	if named.food != nil && !named.isAlias {
		return named.food.Allergens
	}
	if allergen := ingredient.Allergen(named.text); slices.Contains(ingredient.Allergens, allergen) {
		return []ingredient.Allergen{allergen}
	}
	return nil
}

// listRivals returns the readings of the head's letters as unrelated foods, cheapest first.
func listRivals(segments [][]segment, head segment) []segment {
	var rivals []segment
	for _, candidate := range segments[head.start] {
		food := candidate.getFood()
		if food != nil && candidate.end == head.end && !food.Satisfies(head.getFood()) && !head.getFood().Satisfies(food) {
			rivals = append(rivals, candidate)
		}
	}
	slices.SortStableFunc(rivals, func(a, b segment) int { return cmp.Compare(a.cost, b.cost) })
	return rivals
}

func listAlternatives(candidates []segment, chosen *ingredient.Food) []*ingredient.Food {
	var foods []*ingredient.Food
	for _, candidate := range candidates {
		if food := candidate.getFood(); food != nil && food != chosen && !slices.Contains(foods, food) {
			foods = append(foods, food)
		}
	}
	return foods[:min(len(foods), maxAlternatives)]
}

// formatUnknownName returns the line's words without sizes and codes, expanding the abbreviations that are clear.
func formatUnknownName(description string, text line, path []segment) string {
	var name strings.Builder
	for _, part := range path {
		if part.phrase != nil && part.spellingCost > 0 && part.computeDoubt() == 0 {
			name.WriteString(" " + strings.ToLower(part.phrase.text) + " ")
			continue
		}
		for index := part.start; index < part.end; index++ {
			if text.isBoundary[index] {
				name.WriteByte(' ')
			}
			name.WriteByte(text.letters[index])
		}
	}
	return ingredient.CapitalizeName(strings.Join(strings.Fields(cmp.Or(name.String(), description)), " "))
}
