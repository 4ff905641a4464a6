package ocr

import (
	"slices"
	"strings"
	"unicode"
)

const (
	blankClass = 0
	// spaceThreshold is low because the model, trained mostly on Chinese text, seldom ranks a space first.
	spaceThreshold = 0.05
	// minSpaceGap is the least distance across a space, relative to that between adjacent characters. In a
	// monospaced font the model also sees a space beside each narrow letter.
	minSpaceGap = 1.25
	// confidentProbability is the probability above which a character counts as certain.
	confidentProbability = 0.9
)

// character is one character of the recogniser's output, other than a space.
type character struct {
	text        string
	probability float64
	// step is the index of the output step at which the character starts.
	step int
	// followsSpace is true when the model saw a space since the previous character.
	followsSpace bool
}

// transcript is the recogniser's output for one region.
type transcript []character

// alphabet holds the Latin characters and currency signs, which are the only classes that are recognised.
type alphabet struct {
	// characters starts with the CTC blank and ends with the space.
	characters []string
	// modelClasses holds the index of each character among the classes of the published model.
	modelClasses []uint64
}

// widePunctuation maps the Chinese characters that the model returns for a minus sign or a separator.
var widePunctuation = strings.NewReplacer("一", "-", "—", "-", "–", "-", "－", "-", "．", ".", "。", ".", "，", ",", "：", ":", "％", "%", "（", "(", "）", ")")

func newAlphabet(dictionary string) alphabet {
	var latin alphabet
	for class, text := range slices.Concat([]string{""}, strings.Split(dictionary, "\n"), []string{" "}) {
		text = widePunctuation.Replace(text)
		if !strings.ContainsFunc(text, func(r rune) bool { return r > unicode.MaxLatin1 && r != '￥' }) {
			latin.characters, latin.modelClasses = append(latin.characters, text), append(latin.modelClasses, uint64(class))
		}
	}
	return latin
}

// decodeSteps applies greedy CTC decoding to the class probabilities of consecutive steps.
func (a alphabet) decodeSteps(probabilities []float32) transcript {
	classCount := len(a.characters)
	spaceClass := classCount - 1
	var decoded transcript
	previousClass, followsSpace := blankClass, false
	for step := range len(probabilities) / classCount {
		classes := probabilities[step*classCount : (step+1)*classCount]
		bestClass := blankClass
		for class, probability := range classes {
			if probability > classes[bestClass] {
				bestClass = class
			}
		}
		if bestClass == blankClass || bestClass == spaceClass || bestClass == previousClass {
			followsSpace = followsSpace || classes[spaceClass] >= spaceThreshold
		} else {
			decoded = append(decoded, character{a.characters[bestClass], float64(classes[bestClass]), step, followsSpace})
			followsSpace = false
		}
		previousClass = bestClass
	}
	// The model, trained on Chinese prices, also sees a yen sign in the blank margin before a number.
	return slices.DeleteFunc(decoded, func(c character) bool {
		return strings.ContainsAny(c.text, "¥￥") && c.probability < confidentProbability
	})
}

func (t transcript) formatText() string {
	pitch := t.measurePitch()
	var text strings.Builder
	for index, c := range t {
		if index > 0 && c.followsSpace && float64(c.step-t[index-1].step) >= minSpaceGap*pitch {
			text.WriteByte(' ')
		}
		text.WriteString(c.text)
	}
	return text.String()
}

// measurePitch returns the mean number of steps between the characters of a word, or 0 when no word has two.
func (t transcript) measurePitch() float64 {
	stepCount, gapCount := 0, 0
	for index := 1; index < len(t); index++ {
		if !t[index].followsSpace {
			stepCount += t[index].step - t[index-1].step
			gapCount++
		}
	}
	return float64(stepCount) / float64(max(gapCount, 1))
}

// computeConfidence returns the mean probability of the characters, or 0 when there are none.
func (t transcript) computeConfidence() float64 {
	sum := 0.0
	for _, c := range t {
		sum += c.probability
	}
	return sum / float64(max(len(t), 1))
}

func (t transcript) countConfidentCharacters() int {
	count := 0
	for _, c := range t {
		if c.probability > confidentProbability {
			count++
		}
	}
	return count
}
