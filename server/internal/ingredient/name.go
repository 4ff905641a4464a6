package ingredient

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// irregularSingulars holds the words that the suffix rules of Singularize get wrong.
var irregularSingulars = map[string]string{
	"leaves": "leaf", "loaves": "loaf", "halves": "half", "chillies": "chilli", "chilies": "chili",
	"cookies": "cookie", "brownies": "brownie", "blondies": "blondie", "smoothies": "smoothie", "pies": "pie",
	"veggies": "veggie", "bries": "brie", "pierogies": "pierogi", "krispies": "krispie", "toasties": "toastie",
	"quiches": "quiche", "brioches": "brioche", "mousses": "mousse", "sloes": "sloe", "roes": "roe",
	"molasses": "molasses", "grits": "grits", "haggis": "haggis", "frais": "frais", "cassis": "cassis",
	"coulis": "coulis", "schnapps": "schnapps", "bitters": "bitters", "calvados": "calvados", "pois": "pois",
	"leftovers": "leftovers", "boerewors": "boerewors", "kabanos": "kabanos", "aminos": "aminos",
	"physalis": "physalis", "manis": "manis", "gras": "gras", "ras": "ras",
}

var pluralSuffixes = []struct{ plural, singular string }{
	{"ss", "ss"}, {"us", "us"}, {"ies", "y"}, {"oes", "o"},
	{"ches", "ch"}, {"shes", "sh"}, {"sses", "ss"}, {"xes", "x"}, {"'s", "'s"}, {"s", ""},
}

// Singularize returns the singular form of one lower-case English word.
func Singularize(word string) string {
	if singular, ok := irregularSingulars[word]; ok {
		return singular
	}
	for _, suffix := range pluralSuffixes {
		if stem, ok := strings.CutSuffix(word, suffix.plural); ok && len(word) > 2 {
			return stem + suffix.singular
		}
	}
	return word
}

// NormalizeName returns name in lower case, with single spaces and its last word singular.
// It is the canonical name of a food that the catalogue lacks.
func NormalizeName(name string) string {
	words := strings.Fields(strings.ToLower(name))
	if len(words) > 0 {
		words[len(words)-1] = Singularize(words[len(words)-1])
	}
	return strings.Join(words, " ")
}

// CapitalizeName returns name with its first letter in upper case.
func CapitalizeName(name string) string {
	if name == "" {
		return ""
	}
	first, size := utf8.DecodeRuneInString(name)
	return string(unicode.ToUpper(first)) + name[size:]
}

// FoldText returns text in lower case, without accents or apostrophes, and with "&" spelled "and".
func FoldText(text string) string {
	folded := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) || character == '\'' || character == '’' {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFD.String(text))
	return strings.ReplaceAll(folded, "&", " and ")
}

// SplitWords returns the runs of letters and digits in the folded text.
func SplitWords(text string) []string {
	return strings.FieldsFunc(FoldText(text), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
}

// SplitSingularWords returns the singular form of each word that SplitWords finds.
func SplitSingularWords(text string) []string {
	words := SplitWords(text)
	for index, word := range words {
		words[index] = Singularize(word)
	}
	return words
}

// computeLookupKey returns a key that ignores case, accents, punctuation, spacing and plurals.
func computeLookupKey(name string) string {
	return strings.Join(SplitSingularWords(name), "")
}
