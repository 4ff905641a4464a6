package receiptparser

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"
)

const (
	monthNames = "jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec"
	// yearPattern allows a time to follow with no space, and does not take its hour for part of the year.
	yearPattern  = `(20\d\d|25[5-9]\d|\d\d)(?:$|[^\d:]|:$|:\D|\d\d?:\d\d)`
	earliestYear = 2000
	// buddhistEraOffset converts the years that Thai tills print.
	buddhistEraOffset = 543
)

var (
	numericDate  = regexp.MustCompile(`(?:^|[^\d/.-]|(?:^|\D)[./-])(20\d\d|\d\d?) ?([/.-]) ?(\d\d?) ?([/.-]) ?` + yearPattern)
	dayMonthDate = regexp.MustCompile(`(?i)(?:^|\D)(\d\d?)(?:st|nd|rd|th)?[ /.-]{0,2}(` + monthNames + `)[a-z]{0,6}[ /.,'-]{0,3}` + yearPattern)
	// monthDayDate allows a time before the year, as in "Sat Apr 3 10:15:00 2021".
	monthDayDate = regexp.MustCompile(`(?i)(?:\b|day|sat|sun|mon|tue|wed|thu|fri)(` + monthNames + `)[a-z]{0,6}[ /.-]{0,2}(\d\d?)(?:st|nd|rd|th)?` +
		`(?: +\d\d:\d\d:\d\d(?: [A-Z]{3,4})?)?[ /.,'-]{1,3}` + yearPattern)
	yearMonthDate = regexp.MustCompile(`(?i)\b(20\d\d)[ /.-](` + monthNames + `)[a-z]{0,6}[ /.-](\d\d?)\b`)

	misreadMonth = strings.NewReplacer("N0V", "NOV", "N0v", "Nov", "NDV", "NOV", "0CT", "OCT", "OCI", "OCT", "0ct", "Oct", "Ju1", "Jul", "JuI", "Jul",
		"5EP", "SEP", "5ep", "Sep", "Auq", "Aug", "Aus", "Aug", "HAR", "MAR", "HAY", "MAY", "OEC", "DEC", "0EC", "DEC", "FE8", "FEB")
	letterInDate = regexp.MustCompile(strings.ReplaceAll(`D{1,2}[/.-]D{1,2}[/.-]D{2,6}|D{1,2}:D\d`, "D", digitOrLookalike))

	// dateRepairs restore the separators of a date. Those that could also make a date of some other
	// number need a time beside it.
	dateRepairs = []struct {
		pattern     *regexp.Regexp
		replacement string
	}{
		// A time is joined to the date after it.
		{regexp.MustCompile(`(\d:\d\d)(\d\d[/.-]\d\d[/.-]\d\d)`), "$1 $2"},
		// Another number is joined to the date.
		{regexp.MustCompile(`(\d{3})(\d\d[/-]\d\d[/-]\d{2,4} +\d\d?:\d\d)`), "$1 $2"},
		// One slash or both are read as digits.
		{regexp.MustCompile(`\b(?:(\d\d)[17](\d\d)/|(\d\d)/(\d\d)[17])((?:20)?\d\d)\b`), "$1$3/$2$4/$5"},
		{regexp.MustCompile(`\b(\d\d)7(\d\d)7(20\d\d +\d\d?:\d\d)`), "$1/$2/$3"},
		// Separators are missing or differ.
		{regexp.MustCompile(`(^|[^\d/.,-])(20\d\d)([01]\d)([0-3]\d)( +\d\d?:\d\d)`), "$1$2/$3/$4$5"},
		{regexp.MustCompile(`(^|[^\d/.,:-])(\d\d)(?:[ ,:]?(\d\d)[/.-]|[/.-](\d\d)[ ,:/.-]?| (\d\d) )((?:20)?\d\d +\d\d?:\d\d)`), "$1$2/$3$4$5/$6"},
	}

	// northAmericanCurrencies are those of the countries that print the month first and use US volumes.
	northAmericanCurrencies = createSet("USD CAD")
	// yearFirstCurrencies are those of the countries where some tills print a two-digit year first.
	yearFirstCurrencies = createSet("CAD JPY KRW CNY TWD SEK HUF")
	// timestampLabel matches the label of a card terminal's timestamp, which those countries print year first.
	timestampLabel = regexp.MustCompile(`(?i)date ?/? ?time`)
)

// calendarDate is a reading of a printed date, which may not be valid.
type calendarDate struct {
	year, month, day int
}

// listDateReadings returns the valid readings of the first date in text, in the order that the country
// of currencyCode prefers.
func listDateReadings(text, currencyCode string) []time.Time {
	if !canHoldDate(text) {
		return nil
	}
	text = letterInDate.ReplaceAllStringFunc(misreadMonth.Replace(text), digitLookalikes.Replace)
	if readings := convertValidDates(listCalendarDates(text, currencyCode), currencyCode); len(readings) > 0 {
		return readings
	}
	for _, repair := range dateRepairs {
		text = repair.pattern.ReplaceAllString(text, repair.replacement)
	}
	return convertValidDates(listCalendarDates(text, currencyCode), currencyCode)
}

// canHoldDate is a cheap test for the separators, the time or the month's name that every format needs.
func canHoldDate(text string) bool {
	if strings.ContainsAny(text, "/:") || strings.Count(text, ".") >= 2 || strings.Count(text, "-") >= 2 {
		return true
	}
	text = strings.ToLower(misreadMonth.Replace(text))
	return slices.ContainsFunc(strings.Split(monthNames, "|"), func(name string) bool { return strings.Contains(text, name) })
}

func listCalendarDates(text, currencyCode string) []calendarDate {
	if match := numericDate.FindStringSubmatch(text); match != nil && match[2] == match[4] {
		first, second, third := parseInteger(match[1]), parseInteger(match[3]), parseInteger(match[5])
		yearFirst, monthFirst, dayFirst := calendarDate{first, second, third}, calendarDate{third, first, second}, calendarDate{third, second, first}
		switch {
		case first >= earliestYear:
			return []calendarDate{yearFirst}
		case yearFirstCurrencies[currencyCode] && first > 12 && third < earliestYear && (first > third || timestampLabel.MatchString(text)):
			return []calendarDate{yearFirst, dayFirst}
		case yearFirstCurrencies[currencyCode] && first > 12 && third < earliestYear:
			return []calendarDate{dayFirst, yearFirst}
		case northAmericanCurrencies[currencyCode]:
			return []calendarDate{monthFirst, dayFirst}
		default:
			return []calendarDate{dayFirst, monthFirst}
		}
	}
	if match := yearMonthDate.FindStringSubmatch(text); match != nil {
		return []calendarDate{{parseInteger(match[1]), parseMonth(match[2]), parseInteger(match[3])}}
	}
	// In "Lane 4 Apr 3, 2021" the month comes first, although a number precedes it.
	if match := monthDayDate.FindStringSubmatch(text); match != nil && (len(match[3]) == 4 || !dayMonthDate.MatchString(text)) {
		return []calendarDate{{parseInteger(match[3]), parseMonth(match[1]), parseInteger(match[2])}}
	}
	if match := dayMonthDate.FindStringSubmatch(text); match != nil {
		return []calendarDate{{parseInteger(match[3]), parseMonth(match[2]), parseInteger(match[1])}}
	}
	return nil
}

func convertValidDates(candidates []calendarDate, currencyCode string) []time.Time {
	const firstBuddhistYear = 50
	var dates []time.Time
	for _, candidate := range candidates {
		year, month := candidate.year%100, time.Month(candidate.month)
		if currencyCode == "THB" && year >= firstBuddhistYear {
			year -= buddhistEraOffset % 100
		}
		date := time.Date(earliestYear+year, month, candidate.day, 0, 0, 0, 0, time.UTC)
		if date.Month() == month && date.Day() == candidate.day && !slices.Contains(dates, date) {
			dates = append(dates, date)
		}
	}
	return dates
}

func parseMonth(name string) int {
	return slices.Index(strings.Split(monthNames, "|"), strings.ToLower(name)) + 1
}

// parseInteger converts a short run of digits, and returns 0 for "".
func parseInteger(digits string) int {
	value, _ := strconv.Atoi(digits)
	return value
}
