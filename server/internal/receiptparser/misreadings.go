package receiptparser

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

// digitOrLookalike matches a digit, or a letter that the recogniser returns for one.
const digitOrLookalike = `[\dOoB]`

var (
	// spacedNumber matches a decimal separator that the recogniser has surrounded with spaces.
	spacedNumber = regexp.MustCompile(`(\d) {0,2}([.,]) {0,2}(\d{2,3}(?:$|[^\d.,]))`)
	// lettersInNumber matches an amount or a weight in which a digit may have been read as a letter.
	lettersInNumber = regexp.MustCompile(`(?:^|[^A-Za-z]|\b[EfFC])` + digitOrLookalike + `{1,3}[.,]` + digitOrLookalike + `{2}(?:` + digitOrLookalike + ` ?[Kk][Gg])?`)
	// letterForOne matches an amount whose only whole digit, a 1, was read as a letter.
	letterForOne = regexp.MustCompile(`([ $£])[IlT]([.,]\d\d\b)`)
	// missingSeparator matches a last cell that is an amount whose decimal point is too faint to read.
	missingSeparator = regexp.MustCompile(`(  [-$£EfCR]{0,2}\d{1,3})(?: {1,2}|['·:;-])(\d\d-?(?: {0,2}[A-Z*]{1,3})?)$`)
	// joinedAmounts matches two columns of numbers with no space between them.
	joinedAmounts = regexp.MustCompile(`((?:^|[^\d.])\d{1,4}\.\d\d)((?:0|[1-9]\d{0,3})\.\d\d)`)
	// deductionWithoutPoint matches a last cell whose minus sign shows its digits to be an amount.
	deductionWithoutPoint = regexp.MustCompile(`(  -[$£EfCR]?\d{1,2})(\d\d(?: ?[A-Z]{1,2})?)$|(  [$£]?\d{1,2})(\d\d- ?[A-Z]{0,2})$`)
	// weightWithoutPoint matches a row that starts with a weight whose decimal point is too faint to read.
	weightWithoutPoint = regexp.MustCompile(`(?i)^((?:WT +)?\d)[ :](\d{2,3} ?(?:kg|[l1i]b))`)
	// flagAsDigit matches a last cell that is an amount whose flag, such as T or B, was read as a digit.
	flagAsDigit = regexp.MustCompile(`(  \$?\d{1,3}\.\d\d)([1578])$`)
	// digitsWithoutPoint matches a last cell that may be an amount that has lost its decimal point.
	digitsWithoutPoint = regexp.MustCompile(`  [$£EfC]?(\d{3,4})(?: {0,2}[A-Z*]{1,2})?$`)

	digitLookalikes = strings.NewReplacer("O", "0", "o", "0", "B", "8")
)

// repairNumbers corrects the recogniser's usual faults in amounts and weights.
func (f moneyFormat) repairNumbers(text string) string {
	if !containsDigit(text) {
		return text
	}
	text = lettersInNumber.ReplaceAllStringFunc(text, func(number string) string {
		if !containsDigit(number) {
			return number
		}
		return digitLookalikes.Replace(number)
	})
	text = letterForOne.ReplaceAllString(text, "${1}1$2")
	text = spacedNumber.ReplaceAllString(text, "$1$2$3")
	text = weightWithoutPoint.ReplaceAllString(text, "$1.$2")
	if f.decimalPlaces == 2 {
		text = joinedAmounts.ReplaceAllString(text, "$1"+cellSeparator+"$2")
		text = missingSeparator.ReplaceAllString(text, "$1.$2")
		text = deductionWithoutPoint.ReplaceAllString(text, "$1$3.$2$4")
	}
	return text
}

// findGarbledAmount returns the last cell of a row with no legible amount and the amount that it suggests, or 0.
func (f moneyFormat) findGarbledAmount(r row) (cell string, amount money) {
	if f.decimalPlaces != 2 || r.reach < minColumnReach {
		return "", 0
	}
	for _, pattern := range []*regexp.Regexp{flagAsDigit, digitsWithoutPoint} {
		if match := pattern.FindStringSubmatch(r.text); match != nil {
			return match[0], f.parseNumber(match[1])
		}
	}
	return "", 0
}

// confusableDigits lists, for each digit, those that differ from it by a few dots of a till's print.
var confusableDigits = [10]string{"689", "7", "", "89", "", "689", "058", "1", "03569", "0358"}

// listMisreadNumbers returns the printed numbers for which the recogniser could return read: by one
// confusable digit, by losing a first digit of 1, or by taking a currency sign for a digit.
func listMisreadNumbers[Number ~int64](read Number) []Number {
	if read <= 0 {
		return nil
	}
	// The padding restores the zero before the decimal point of a price below 1.
	digits := fmt.Sprintf("%03d", read)
	spellings := []string{"1" + digits}
	if len(digits) > 3 {
		spellings = append(spellings, digits[1:])
	}
	for index, digit := range digits {
		for _, replacement := range confusableDigits[digit-'0'] {
			spellings = append(spellings, digits[:index]+string(replacement)+digits[index+1:])
		}
	}
	var numbers []Number
	for _, spelling := range spellings {
		if number, err := strconv.ParseInt(spelling, 10, 64); err == nil && number > 0 && !slices.Contains(numbers, Number(number)) {
			numbers = append(numbers, Number(number))
		}
	}
	return numbers
}

// differsByOneMisreading reports whether a and b are equal except for one pair of confusable digits.
func differsByOneMisreading(a, b string) bool {
	for index, character := range a {
		if character < '0' || character > '9' {
			continue
		}
		for _, replacement := range confusableDigits[character-'0'] {
			if a[:index]+string(replacement)+a[index+1:] == b {
				return true
			}
		}
	}
	return false
}
