package ocr

import "testing"

func TestComputeBodyPitch(t *testing.T) {
	for name, testCase := range map[string]struct {
		pitches  []float64
		expected float64
	}{
		"one size":              {[]float64{11, 10, 12}, 11},
		"mostly headings":       {[]float64{40, 41, 10, 42}, 10},
		"a single-letter probe": {[]float64{0, 11}, 11},
		"no legible probe":      {nil, 0},
	} {
		t.Run(name, func(t *testing.T) {
			if actual := computeBodyPitch(testCase.pitches); actual != testCase.expected {
				t.Errorf("pitch = %v, expected %v", actual, testCase.expected)
			}
		})
	}
}
