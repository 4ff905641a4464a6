// Package calendar provides a date that has no time of day and no time zone.
package calendar

import (
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
)

const secondsPerDay = 24 * 60 * 60

// Date is a day of the calendar. Dates are comparable with ==.
type Date struct {
	daysSinceEpoch int
}

// DateOf returns the date of instant in instant's own location.
func DateOf(instant time.Time) Date {
	year, month, day := instant.Date()
	midnight := time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
	return Date{daysSinceEpoch: int(midnight.Unix() / secondsPerDay)}
}

// ParseDate parses text of the form YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	midnight, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return Date{}, fmt.Errorf("date %q is not a valid YYYY-MM-DD date", text)
	}
	return DateOf(midnight), nil
}

// Time returns midnight UTC at the start of d.
func (d Date) Time() time.Time {
	return time.Unix(int64(d.daysSinceEpoch)*secondsPerDay, 0).UTC()
}

// AddDays returns the date dayCount days after d.
func (d Date) AddDays(dayCount int) Date {
	return Date{daysSinceEpoch: d.daysSinceEpoch + dayCount}
}

// DaysUntil returns the number of days from d to other, which is negative when other is earlier.
func (d Date) DaysUntil(other Date) int {
	return other.daysSinceEpoch - d.daysSinceEpoch
}

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool {
	return d.daysSinceEpoch < other.daysSinceEpoch
}

// StartOfWeek returns the Monday of d's week.
func (d Date) StartOfWeek() Date {
	daysSinceMonday := (int(d.Time().Weekday()) + 6) % 7
	return d.AddDays(-daysSinceMonday)
}

// String returns d as YYYY-MM-DD.
func (d Date) String() string {
	return d.Time().Format(time.DateOnly)
}

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) {
	return []byte(d.String()), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) (err error) {
	*d, err = ParseDate(string(text))
	return err
}

// DateValue implements pgtype.DateValuer.
func (d Date) DateValue() (pgtype.Date, error) {
	return pgtype.Date{Time: d.Time(), Valid: true}, nil
}

// ScanDate implements pgtype.DateScanner.
func (d *Date) ScanDate(value pgtype.Date) error {
	*d = DateOf(value.Time)
	return nil
}
