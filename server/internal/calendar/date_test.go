package calendar

import (
	"testing"
	"time"
)

func mustParseDate(t *testing.T, text string) Date {
	t.Helper()
	date, err := ParseDate(text)
	if err != nil {
		t.Fatal(err)
	}
	return date
}

func TestDateSurvivesFormatting(t *testing.T) {
	for _, text := range []string{"2027-01-12", "2028-02-29", "1969-12-31", "9999-12-31"} {
		if actual := mustParseDate(t, text).String(); actual != text {
			t.Errorf("ParseDate(%q).String() = %q", text, actual)
		}
	}
}

func TestDateInCountsOneDayAcrossAClockChange(t *testing.T) {
	// 25 October 2026 has 25 hours in London.
	dayStart := time.Date(2026, time.October, 24, 23, 0, 0, 0, time.UTC)
	for elapsed, expected := range map[time.Duration]string{0: "2026-10-25", 24 * time.Hour: "2026-10-25", 25 * time.Hour: "2026-10-26"} {
		actual, err := DateIn(dayStart.Add(elapsed), "Europe/London")
		if err != nil || actual.String() != expected {
			t.Errorf("DateIn after %s = %s, %v; expected %s", elapsed, actual, err, expected)
		}
	}
}

func TestWeekStartsOnMonday(t *testing.T) {
	monday := mustParseDate(t, "2027-03-29")
	for offset := range 7 {
		if actual := monday.AddDays(offset).StartOfWeek(); actual != monday {
			t.Errorf("StartOfWeek at offset %d = %s, expected %s", offset, actual, monday)
		}
	}
}

func TestLoadTimeZoneRefusesNamesOfNoZone(t *testing.T) {
	for _, name := range []string{"", "Local", "London"} {
		if _, err := LoadTimeZone(name); err == nil {
			t.Errorf("LoadTimeZone(%q) returned no error", name)
		}
	}
}
