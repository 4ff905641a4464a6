package namematch

import (
	"math/rand/v2"
	"regexp"
	"strings"
	"testing"

	"larderly/server/internal/ingredient"
)

// distortion rewrites the upper-case words of a name as a till or OCR would.
type distortion func(words []string, random *rand.Rand) string

var vowelPattern = regexp.MustCompile(`\B[AEIOU]`)

func keepWords(words []string, _ *rand.Rand) string {
	return strings.Join(words, " ")
}

func joinWords(words []string, _ *rand.Rand) string {
	return strings.Join(words, "")
}

func addPrefixAndSize(words []string, random *rand.Rand) string {
	prefixes, sizes := []string{"JS", "GV", "WR ESS", "KS ORG", "ZQX"}, []string{"500G", "12OZ", "4PK", "1.5L"}
	return prefixes[random.IntN(len(prefixes))] + " " + strings.Join(words, " ") + " " + sizes[random.IntN(len(sizes))]
}

func dropVowels(words []string, random *rand.Rand) string {
	for index, word := range words {
		if len(word) > 4 && random.IntN(4) > 0 {
			words[index] = vowelPattern.ReplaceAllString(word, "")
		}
	}
	return strings.Join(words, " ")
}

func truncateLine(words []string, random *rand.Rand) string {
	text := strings.Join(words, " ")
	return text[:min(len(text), max(6, len(text)-1-random.IntN(3)))]
}

func confuseLetter(words []string, random *rand.Rand) string {
	confusions := [][2]string{{"O", "0"}, {"S", "5"}, {"M", "H"}, {"I", "1"}, {"D", "O"}, {"V", "U"}}
	text := strings.Join(words, " ")
	for _, index := range random.Perm(len(confusions)) {
		if confusion := confusions[index]; strings.Contains(text, confusion[0]) {
			return strings.Replace(text, confusion[0], confusion[1], 1)
		}
	}
	return text
}

func TestGeneratedAbbreviationsResolveToTheirFood(t *testing.T) {
	testCases := []struct {
		name        string
		distort     distortion
		minAccuracy float64
	}{
		{"unchanged", keepWords, 0.995},
		{"prefix and size", addPrefixAndSize, 0.99},
		{"joined words", joinWords, 0.98},
		{"dropped vowels", dropVowels, 0.94},
		{"truncation", truncateLine, 0.90},
		{"OCR confusion", confuseLetter, 0.95},
	}
	foods := getMatcher().catalogue.Foods()
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			random := rand.New(rand.NewPCG(1, 2))
			var failures []string
			for _, food := range foods {
				description := testCase.distort(strings.Fields(strings.ToUpper(ingredient.FoldText(food.DisplayName))), random)
				if match := getMatcher().MatchReceiptText(description); match.Food != food {
					failures = append(failures, description+" = "+getFoodName(match.Food))
				}
			}
			accuracy := 1 - float64(len(failures))/float64(len(foods))
			t.Logf("accuracy = %.3f", accuracy)
			if accuracy < testCase.minAccuracy {
				t.Errorf("accuracy is below %.3f:\n%s", testCase.minAccuracy, strings.Join(failures, "\n"))
			}
		})
	}
}
