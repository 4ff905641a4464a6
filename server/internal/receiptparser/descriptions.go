package receiptparser

import (
	"regexp"
	"strings"
)

// weighedLetters allows a flag before "WT", except the S of "SWT", which abbreviates "sweet".
const weighedLetters = `[A-RT-Z]?WT\.?\s`

var (
	// itemCode matches a barcode or article number, with the flags that tills join to it.
	itemCode = regexp.MustCompile(`(?:\(\d{1,2}\))?\d{7,}[A-Z]{0,2}\b|\d{7,}|(?:^|\s)\d{5,6}(?:\s|$)`)
	// codeBeforeName matches a code at the start of a row that is joined to the name.
	codeBeforeName = regexp.MustCompile(`^(\d{5,})([A-Za-z]{3}|[A-Za-z]{1,2} [A-Za-z]{2})`)
	// produceCode matches a price look-up code, alone or padded with zeros to the length of a barcode.
	produceCode = regexp.MustCompile(`(?:^|[\s=#])0*(9?[34]\d{3})(?:K[A-Z]?)?(?:\s|$)`)
	// weighedMark matches the "WT" before a product whose weight is on the row above.
	weighedMark = regexp.MustCompile(`^\W*` + weighedLetters)
	// bracketedCount matches the count in "(2)0612345" and "(2) Soup".
	bracketedCount = regexp.MustCompile(`^\W?\((\d{1,2})\)(?: ?\d{5,}| +\p{L})`)
	// leadingMarks matches symbols, a sale mark, the weighed-item mark, a short code and one-letter flags.
	// "K-" and "T-" start names, such as "T-bone".
	leadingMarks = regexp.MustCompile(`^(?:\(SALE\)|[^\p{L}\d(]+|` + weighedLetters + `|(?:[A-Z]|SC)\s\s|\d{4}\s|[A-JL-SU-Z]-\b|K\+|PC\s)+`)
	// trailingMarks matches symbols, a short code and flag cells.
	trailingMarks = regexp.MustCompile(`(?:[^\p{L}\d%)#]+|\s\s(?:[A-Za-z]|[A-Z]?F|[BFNT][CST]|\d{4})|\s+(?:[HG]?P?MRJ|[HG]?P?RQ|[NT]F)|\s\sPC)+$`)
	// digitsInWord matches a word in which a 0 or a 1 stands for a letter.
	digitsInWord = regexp.MustCompile(`\b(?:[A-Za-z]+[01]{1,2}(?:[A-Za-z]{2,}|[a-fh-kmn-zA-FHIJMNP-VY])(?:[01][A-Za-z]+)?|0[A-Ya-y][A-Za-z]+|[A-Za-z]{2,}0)\b`)
	// sizeAfterWord matches a pack size that starts with a 1 and is joined to the word before it.
	sizeAfterWord = regexp.MustCompile(`(?i)([a-z]{3})(1[01]?(?:kg|lbs?|ltr?|pk|ct|pcs?|oz|pt|qt|gal|doz|dz))\b`)
	// letterForOneInSize matches a pack size whose only digit, a 1, was read as a letter.
	letterForOneInSize = regexp.MustCompile(`\b[Il](KG|[Kk]g|LB|LTR)\b`)
	// letterInSize matches a pack size in which an O stands for a zero.
	letterInSize = regexp.MustCompile(`(?i)\d[\dO]*O[\dO]*(?:ML|GRAMS?|GM?|KG)\b`)

	upperCaseLookalikes = strings.NewReplacer("0", "O", "1", "I")
	lowerCaseLookalikes = strings.NewReplacer("0", "o", "1", "l")
)

func removeCodes(text string) string {
	return itemCode.ReplaceAllString(text, cellSeparator)
}

// findCode returns the digits of the first item code in text, or "".
func findCode(text string) string {
	return strings.TrimFunc(itemCode.FindString(text), func(r rune) bool { return r < '0' || r > '9' })
}

// findProduceCode returns the price look-up code in text, or "".
func findProduceCode(text string) string {
	if match := produceCode.FindStringSubmatch(text); match != nil {
		return match[1]
	}
	return ""
}

// cleanDescription removes codes, flags and a use-by date from the text before a row's amount.
func cleanDescription(text string) string {
	if label := expiryLabel.FindStringIndex(text); label != nil {
		text = text[:label[0]]
	}
	text = leadingMarks.ReplaceAllString(removeCodes(codeBeforeName.ReplaceAllString(text, "$1 $2")), "")
	text = trailingMarks.ReplaceAllString(text, "")
	text = letterForOneInSize.ReplaceAllString(sizeAfterWord.ReplaceAllString(text, "$1 $2"), "1$1")
	text = letterInSize.ReplaceAllStringFunc(text, digitLookalikes.Replace)
	text = digitsInWord.ReplaceAllStringFunc(text, func(word string) string {
		if word == strings.ToUpper(word) {
			return upperCaseLookalikes.Replace(word)
		}
		return lowerCaseLookalikes.Replace(word)
	})
	return collapseSpaces(text)
}
