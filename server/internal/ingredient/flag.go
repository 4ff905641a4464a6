package ingredient

import (
	"slices"
	"strings"
)

// componentsByFlag maps the lookup key of a flag to the components that it names,
// where the flag differs from the component's own name.
var componentsByFlag = map[string][]string{
	"nut": {"peanut", "tree_nut"}, "groundnut": {"peanut"},
	"dairy": {"milk"}, "lactose": {"milk"}, "cowmilk": {"milk"}, "casein": {"milk"},
	"seafood": {"fish", "shellfish"}, "crustacean": {"shellfish"}, "mollusc": {"shellfish"}, "mollusk": {"shellfish"},
	"soya": {"soy"}, "soybean": {"soy"}, "soyabean": {"soy"}, "sesameseed": {"sesame"},
	"coeliac": {"gluten"}, "celiac": {"gluten"}, "lupine": {"lupin"},
	"sulfite": {"sulphites"}, "sulphurdioxide": {"sulphites"}, "sulfurdioxide": {"sulphites"},
	"gelatine": {"gelatin"}, "pig": {"pork"}, "chicken": {"poultry"}, "redmeat": {"beef", "lamb", "pork"},
}

// minSuffixLength lets "berries" match strawberry without letting "oats" match goat.
const minSuffixLength = 5

// flagQualifiers are words that state the restriction rather than the food: "no pork", "nut allergy".
var flagQualifiers = []string{"no", "free", "allergy", "allergic", "to", "intolerance", "intolerant"}

// MatchFlag returns the foods that a household's custom flag excludes, sorted by Name.
// A food matches when its name contains the flag, when its name or a synonym has the flag's singular
// as whole words, when it is a kind of the food that the flag names, or when it has the flag's allergen or group.
// A blank flag matches nothing.
func (c *Catalogue) MatchFlag(flag string) []*Food {
	words := slices.DeleteFunc(SplitSingularWords(flag), func(word string) bool {
		return slices.Contains(flagQualifiers, word)
	})
	if len(words) == 0 {
		return nil
	}
	phrase := strings.Join(words, " ")
	namedFood, isNamed := c.Find(phrase)
	substrings := []string{strings.TrimSpace(FoldText(flag)), " " + phrase + " "}
	if len(phrase) >= minSuffixLength {
		substrings = append(substrings, phrase+" ")
	}
	if isNamed {
		substrings = append(substrings, " "+namedFood.Name+" ")
	}
	components := listFlagComponents(computeLookupKey(phrase))
	// "gluten" does not match the name "gluten-free pasta".
	freeFromRemover := strings.NewReplacer(phrase+"-free", "", phrase+" free", "")

	var matches []*Food
	for _, food := range c.foods {
		name, synonyms := freeFromRemover.Replace(" "+food.Name+" "), freeFromRemover.Replace(c.synonymTexts[food])
		nameContains := func(substring string) bool { return strings.Contains(name, substring) }
		hasComponent := func(component string) bool { return slices.Contains(components, component) }
		if slices.ContainsFunc(substrings, nameContains) ||
			strings.Contains(synonyms, " "+phrase+" ") ||
			isNamed && food.IsKindOf(namedFood) ||
			slices.ContainsFunc(food.ListComponents(), hasComponent) {
			matches = append(matches, food)
		}
	}
	return matches
}

func listFlagComponents(flagKey string) []string {
	for _, allergen := range Allergens {
		if computeLookupKey(string(allergen)) == flagKey {
			return []string{string(allergen)}
		}
	}
	for _, group := range groups {
		if computeLookupKey(group) == flagKey {
			return []string{group}
		}
	}
	return componentsByFlag[flagKey]
}

// joinSynonyms returns food's current and former synonyms as singular words, in a form that supports whole-word search.
func joinSynonyms(food *Food) string {
	var text strings.Builder
	for _, synonym := range slices.Concat(food.Synonyms, food.formerSynonyms) {
		text.WriteString(" " + strings.Join(SplitSingularWords(synonym), " ") + " |")
	}
	return text.String()
}
