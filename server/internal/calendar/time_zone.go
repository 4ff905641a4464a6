package calendar

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The server must not depend on the host's time zone database.
)

// locationsByName caches time.LoadLocation, which parses the zone's file on every call.
var locationsByName sync.Map

// LoadTimeZone returns the location with an IANA name such as "Europe/London".
func LoadTimeZone(name string) (*time.Location, error) {
	if cached, isCached := locationsByName.Load(name); isCached {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	// LoadLocation also accepts "" and "Local", which name no zone.
	if err != nil || name == "" || name == "Local" {
		return nil, fmt.Errorf("time zone %q is not an IANA name", name)
	}
	locationsByName.Store(name, location)
	return location, nil
}

// DateIn returns the date of instant in the time zone with the IANA name timeZone.
func DateIn(instant time.Time, timeZone string) (Date, error) {
	location, err := LoadTimeZone(timeZone)
	if err != nil {
		return Date{}, err
	}
	return DateOf(instant.In(location)), nil
}
