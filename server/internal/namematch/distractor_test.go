package namematch

import (
	"math/rand/v2"
	"slices"
	"strings"
	"testing"
)

// distractorsPerFood is the number of lines generated for each common food and kind of distractor.
const distractorsPerFood = 4

func pickElement(elements []string, random *rand.Rand) string {
	return elements[random.IntN(len(elements))]
}

func generateWord(random *rand.Rand) string {
	var word strings.Builder
	for range 2 + random.IntN(2) {
		word.WriteString(pickElement(strings.Fields("b br c cr d f g h k l m n p r s st t tr v w"), random))
		word.WriteString(pickElement(strings.Fields("a e i o u"), random))
	}
	return word.String() + pickElement([]string{"", "l", "n", "r", "s"}, random)
}

func generateInitials(random *rand.Rand) string {
	letters := strings.Split("bcdfghklmnprstvw", "")
	return pickElement(letters, random) + pickElement([]string{"", "&", "/"}, random) + pickElement(letters, random)
}

func TestCommonFoodOutranksAGeneratedDistractor(t *testing.T) {
	source, err := loadVocabulary()
	if err != nil {
		t.Fatal(err)
	}
	pickFrom := func(elements []string) func(*rand.Rand) string {
		return func(random *rand.Rand) string { return pickElement(elements, random) }
	}
	testCases := []struct {
		name               string
		generateDistractor func(*rand.Rand) string
		minAccuracy        float64
	}{
		{"store", pickFrom(source.Stores), 0.95},
		{"maker", pickFrom(source.Makers), 0.99},
		{"modifier", pickFrom(source.Modifiers), 0.99},
		{"made-up word", generateWord, 0.97},
		{"initials", generateInitials, 0.95},
	}
	// "Crisp" and "sweet" name a food only in the plural.
	names := slices.DeleteFunc(slices.Clone(source.CommonFoods), func(name string) bool {
		return slices.Contains(source.DistinctPlurals, name+"s")
	})
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			random := rand.New(rand.NewPCG(1, 2))
			var failures []string
			for _, name := range slices.Repeat(names, distractorsPerFood) {
				expected, _ := getMatcher().catalogue.Find(name)
				description := strings.ToUpper(testCase.generateDistractor(random) + " " + name)
				if match := getMatcher().MatchReceiptText(description); match.Food == nil || !match.Food.IsKindOf(expected) {
					failures = append(failures, description+" = "+getFoodName(match.Food))
				}
			}
			accuracy := 1 - float64(len(failures))/float64(len(names)*distractorsPerFood)
			t.Logf("accuracy = %.3f", accuracy)
			if accuracy < testCase.minAccuracy {
				t.Errorf("accuracy is below %.3f:\n%s", testCase.minAccuracy, strings.Join(failures, "\n"))
			}
		})
	}
}
