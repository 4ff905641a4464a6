package ocr

import (
	"slices"
	"testing"
)

func TestAlphabetReadsAWideDashAsAMinusSign(t *testing.T) {
	if actual := newAlphabet("一").decodeSteps([]float32{0.1, 0.9, 0}).formatText(); actual != "-" {
		t.Errorf("text = %q, expected a minus sign", actual)
	}
}

func TestAlphabetOmitsOtherScripts(t *testing.T) {
	// The model's classes are the blank, the dictionary's three lines and the space.
	if actual := newAlphabet("a\n米\nb").modelClasses; !slices.Equal(actual, []uint64{0, 1, 3, 4}) {
		t.Errorf("modelClasses = %v, expected [0 1 3 4]", actual)
	}
}

func TestDecodeStepsKeepsOnlyAConfidentYenSign(t *testing.T) {
	for probability, expected := range map[float32]string{0.6: "", 0.95: "¥"} {
		if actual := newAlphabet("¥").decodeSteps([]float32{1 - probability, probability, 0}).formatText(); actual != expected {
			t.Errorf("text at probability %v = %q, expected %q", probability, actual, expected)
		}
	}
}

func TestDecodeSteps(t *testing.T) {
	testAlphabet := newAlphabet("a\nb")
	// Each step is one character, or "-" for the blank, or "~" for a blank with a slight chance of a space.
	for steps, expected := range map[string]string{
		"aab":         "ab",
		"a-a":         "aa",
		"a-b- -a-b":   "ab ab",
		"a-b-~-a-b":   "ab ab",
		"a-b~a-b":     "abab",
		" -a-b- ":     "ab",
		"-----------": "",
	} {
		t.Run(steps, func(t *testing.T) {
			var probabilities []float32
			for _, step := range steps {
				classes := make([]float32, len(testAlphabet.characters))
				classes[max(slices.Index(testAlphabet.characters, string(step)), blankClass)] = 0.9
				if step == '~' {
					classes[len(classes)-1] = 0.1
				}
				probabilities = append(probabilities, classes...)
			}

			if actual := testAlphabet.decodeSteps(probabilities).formatText(); actual != expected {
				t.Errorf("text = %q, expected %q", actual, expected)
			}
		})
	}
}
