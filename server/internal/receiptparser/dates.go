package receiptparser

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"
)

const (
	monthNames = "jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec"
	// dateEnd allows a time to follow the year with no space.
	dateEnd      = `(?:$|\D|\d\d?:\d\d)`
	earliestYear = 2000
)

var (
	numericDate    = regexp.MustCompile(`(?:^|[^\d/.-]|[A-Za-z][.-])(20\d\d|\d\d?) ?([/.-]) ?(\d\d?) ?([/.-]) ?(20\d\d|\d\d)` + dateEnd)
	dayMonthDate   = regexp.MustCompile(`(?i)(?:^|\D)(\d\d?)(?:st|nd|rd|th)?[ /.-]{0,2}(` + monthNames + `)[a-z]{0,6}[ /.,'-]{0,3}(20\d\d|\d\d)(?:$|[^\d:]|\d\d?:\d\d)`)
	monthDayDate   = regexp.MustCompile(`(?i)\b(` + monthNames + `)[a-z]{0,6}[ /.-]{0,2}(\d\d?)(?:st|nd|rd|th)?[ /,'-]{1,3}(20\d\d|\d\d)(?:$|[^\d:]|\d\d?:\d\d)`)
	timeOfDay      = regexp.MustCompile(`(?i)([01]?\d|2[0-3]) ?: ?([0-5]\d)(?::[0-5]\d)? ?(p)?`)
	misreadMonth   = strings.NewReplacer("N0V", "NOV", "0CT", "OCT", "0ct", "Oct", "Ju1", "Jul")
	misreadSlash   = regexp.MustCompile(`\b(?:(\d\d)[17](\d\d)/|(\d\d)/(\d\d)[17])((?:20)?\d\d)\b`)
	misreadSlashes = regexp.MustCompile(`\b(\d\d)7(\d\d)7(20\d\d +\d\d?:\d\d)`)
	letterInDate   = regexp.MustCompile(`[\dOo]{1,2}[/-][\dOo]{1,2}[/-][\dOo]{2,4}`)
	otherDateLabel = regexp.MustCompile(`(?i)exp|valid|until|before|return|refund|week of|\bends?\b|\bby\b *:? *\d|thru|through|birth|\bdob\b|since|as of|closes|draw`)
	// expiryLabel matches a product's use-by date.
	expiryLabel = regexp.MustCompile(`(?i)\b(?:use ?by|best ?before(?: end)?|best ?by|sell ?by|exp(?:iry|ires)?(?: date)?|bbe?|mhd)[ :.]*\d{1,4}[ /.-]?(?:\d\d?[/.-]|[a-z]{3})`)

	// northAmericanCurrencies are those of the countries that print the month first and use US volumes.
	northAmericanCurrencies = createSet("USD CAD")
	// yearFirstCurrencies are those of the countries where some tills print a two-digit year first.
	yearFirstCurrencies = createSet("CAD JPY KRW CNY TWD SEK HUF")
)

// findPurchaseDate returns the printed purchase date and its time as "15:04" or "". The date is nil when
// none is printed that could precede the photo.
func findPurchaseDate(rows []row, options Options) (date *time.Time, clockTime string) {
	// The shop's date can be a day ahead of the household's.
	isPast := func(candidate time.Time) bool { return !candidate.After(options.CapturedOn.AddDate(0, 0, 1)) }
	scores := make(map[time.Time]int)
	times := make(map[time.Time]string)
	for index, r := range rows {
		text := r.text
		// The moment of purchase can share its row with a labelled date, such as the last day for returns.
		if label := otherDateLabel.FindStringIndex(text); label != nil && timeOfDay.MatchString(text[:label[0]]) {
			text = text[:label[0]]
		}
		readings := listDateReadings(text, options.Currency)
		readingIndex := slices.IndexFunc(readings, isPast)
		if readingIndex < 0 || otherDateLabel.MatchString(text) || expiryLabel.MatchString(text) {
			continue
		}
		candidate := readings[readingIndex]
		scores[candidate]++
		if nearTime := findTimeNear(rows, index); nearTime != "" {
			scores[candidate]++
			if times[candidate] == "" {
				times[candidate] = nearTime
			}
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

// listDateReadings returns the valid readings of the first date in text, in the order that the country
// of currencyCode prefers.
func listDateReadings(text, currencyCode string) []time.Time {
	text = letterInDate.ReplaceAllStringFunc(misreadMonth.Replace(text), zeroLookalikes.Replace)
	text = misreadSlashes.ReplaceAllString(text, "$1/$2/$3")
	text = misreadSlash.ReplaceAllString(text, "$1$3/$2$4/$5")
	var candidates [][3]int
	if match := numericDate.FindStringSubmatch(text); match != nil && match[2] == match[4] {
		first, second, third := parseInteger(match[1]), parseInteger(match[3]), parseInteger(match[5])
		yearFirst, monthFirst, dayFirst := [3]int{first, second, third}, [3]int{third, first, second}, [3]int{third, second, first}
		switch {
		case first >= earliestYear:
			candidates = [][3]int{yearFirst}
		case yearFirstCurrencies[currencyCode] && first > third && first > 12:
			candidates = [][3]int{yearFirst, dayFirst}
		case northAmericanCurrencies[currencyCode]:
			candidates = [][3]int{monthFirst, dayFirst}
		default:
			candidates = [][3]int{dayFirst, monthFirst}
		}
	} else if match := dayMonthDate.FindStringSubmatch(text); match != nil {
		candidates = [][3]int{{parseInteger(match[3]), parseMonth(match[2]), parseInteger(match[1])}}
	} else if match := monthDayDate.FindStringSubmatch(text); match != nil {
		candidates = [][3]int{{parseInteger(match[3]), parseMonth(match[1]), parseInteger(match[2])}}
	}
	var readings []time.Time
	for _, candidate := range candidates {
		year, month, day := earliestYear+candidate[0]%100, time.Month(candidate[1]), candidate[2]
		if date := time.Date(year, month, day, 0, 0, 0, 0, time.UTC); date.Month() == month && date.Day() == day {
			readings = append(readings, date)
		}
	}
	return readings
}

func parseMonth(name string) int {
	return slices.Index(strings.Split(monthNames, "|"), strings.ToLower(name)) + 1
}

// parseInteger converts a short run of digits, and returns 0 for "".
func parseInteger(digits string) int {
	value, _ := strconv.Atoi(digits)
	return value
}
