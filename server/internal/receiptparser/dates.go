package receiptparser

import (
	"fmt"
	"regexp"
	"slices"
	"time"
)

var (
	timeOfDay = regexp.MustCompile(`(?i)([01]?\d|2[0-3]) ?: ?([0-5]\d)(?::[0-5]\d)? ?(p)?`)
	// purchaseDateLabel matches the words before the date of the purchase, and otherDateLabel those before another.
	purchaseDateLabel = regexp.MustCompile(`(?i)date|\bdt\b|placed|ordered|purchased|tanggal|\btgl\b|tarikh`)
	otherDateLabel    = regexp.MustCompile(`(?i)exp(?:[^re]|$)|valid|until|\btill? +\d+[/.-]|before|return|refund|exchange|week of|\bends?\b|\bclos(?:es|ing)|` +
		`(?:use|sell|best|redeem|enter|spend|claim|pay|complete)[a-z ]{0,12}by|thru|through|birth|\bdob\b|since|up ?to|as (?:of|at)|\bdraw\b|\bfrom\b|between|` +
		`\bstarts?\b|issued|accred|permit|statement|renew|due date`)
	// dateRange matches the first and last date of a period.
	dateRange = regexp.MustCompile(`(?i)\d[/.]\d{2,4} *(?:-|to|and|thru|through|until) *\d\d?[/.]\d\d?[/.]\d\d`)
	// expiryLabel matches a product's use-by date.
	expiryLabel = regexp.MustCompile(`(?i)\b(?:use ?by|best ?before(?: end)?|best ?by|sell ?by|exp(?:iry|ires)?(?: date)?|bbe?|mhd)[ :.]*\d{1,4}[ /.-]?(?:\d\d?[/.-]|[a-z]{3})`)
)

// printedDate is a date on the receipt that may be that of the purchase.
type printedDate struct {
	// readings has the dates up to the photo's that the print can mean, likeliest first.
	readings  []time.Time
	clockTime string
	score     int
}

// findPurchaseDate returns the printed purchase date and its time as "15:04" or "". The date is nil when
// none is printed that could precede the photo.
func findPurchaseDate(rows []row, options Options) (date *time.Time, clockTime string) {
	printed := listPrintedDates(rows, options)
	scores := make(map[time.Time]int)
	times := make(map[time.Time]string)
	for _, current := range printed {
		candidate := current.readings[0]
		// An earlier row or one that has a single reading shows the order of day, month and year.
		for _, other := range printed {
			if (len(other.readings) == 1 || scores[other.readings[0]] > 0) && slices.Contains(current.readings, other.readings[0]) {
				candidate = other.readings[0]
			}
		}
		scores[candidate] += current.score
		if times[candidate] == "" {
			times[candidate] = current.clockTime
		}
		if date == nil || scores[candidate] > scores[*date] {
			date = &candidate
		}
	}
	if date == nil {
		return nil, ""
	}
	return date, times[*date]
}

// listPrintedDates leaves out the future dates, and those that a label gives another meaning.
func listPrintedDates(rows []row, options Options) []printedDate {
	// The shop's date can be a day ahead of the household's.
	isFuture := func(candidate time.Time) bool { return candidate.After(options.CapturedOn.AddDate(0, 0, 1)) }
	var printed []printedDate
	for index, r := range rows {
		if !canHoldDate(r.text) {
			continue
		}
		text := cutAtOtherDateLabel(r.text)
		found := printedDate{readings: slices.DeleteFunc(listDateReadings(text, options.Currency), isFuture), score: 1}
		if len(found.readings) == 0 || dateRange.MatchString(r.text) {
			continue
		}
		hasOwnTime := timeOfDay.MatchString(text)
		if index > 0 && !hasOwnTime && countLetters(text) <= len("september") && endsWithOtherDateLabel(rows[index-1].text) {
			continue
		}
		found.clockTime = findTimeNear(rows, index)
		for _, isEvidence := range []bool{hasOwnTime, found.clockTime != "", purchaseDateLabel.MatchString(text)} {
			if isEvidence {
				found.score++
			}
		}
		printed = append(printed, found)
	}
	return printed
}

// cutAtOtherDateLabel returns the part of a row before a label such as "return by". The moment of
// purchase can share its row with such a date.
func cutAtOtherDateLabel(text string) string {
	for _, pattern := range []*regexp.Regexp{otherDateLabel, expiryLabel} {
		if label := pattern.FindStringIndex(text); label != nil {
			text = text[:label[0]]
		}
	}
	return text
}

// endsWithOtherDateLabel reports whether text announces a date, such as the end of an offer, on the next row.
func endsWithOtherDateLabel(text string) bool {
	const maxTailLength = 16
	tail := text[len(cutAtOtherDateLabel(text)):]
	return tail != "" && len(tail) <= maxTailLength && !containsDateOrTime(tail)
}

// findExpiryDate returns the use-by date in text, or nil when there is none from purchasedOn onwards.
func findExpiryDate(text, currencyCode string, purchasedOn time.Time) *time.Time {
	label := expiryLabel.FindStringIndex(text)
	if label == nil {
		return nil
	}
	for _, reading := range listDateReadings(text[label[0]:], currencyCode) {
		if !reading.Before(purchasedOn) {
			return &reading
		}
	}
	return nil
}

// findTimeNear returns the time on the row at index or on a row next to it, or "".
func findTimeNear(rows []row, index int) string {
	for _, nearIndex := range []int{index, index + 1, index - 1} {
		if nearIndex < 0 || nearIndex >= len(rows) {
			continue
		}
		if match := timeOfDay.FindStringSubmatch(rows[nearIndex].text); match != nil {
			hour := parseInteger(match[1])
			if match[3] != "" && hour < 12 {
				hour += 12
			}
			return fmt.Sprintf("%02d:%s", hour, match[2])
		}
	}
	return ""
}

func containsDateOrTime(text string) bool {
	return len(listDateReadings(text, "")) > 0 || timeOfDay.MatchString(text)
}
