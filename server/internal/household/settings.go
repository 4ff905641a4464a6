package household

import (
	"slices"
	"strings"

	"golang.org/x/text/currency"

	"larderly/server/internal/api"
	"larderly/server/internal/calendar"
	"larderly/server/internal/database"
	"larderly/server/internal/problem"
	"larderly/server/internal/usertext"
)

// applySettings returns household with the validated, normalised values of settings.
func applySettings(household database.Household, settings api.HouseholdUpdate) (database.Household, error) {
	name, err := usertext.ParseLine("name", settings.Name)
	if err != nil {
		return household, err
	}
	currencyUnit, err := currency.ParseISO(strings.TrimSpace(settings.Currency))
	if err != nil {
		return household, problem.New(problem.InvalidRequest, "currency must be an ISO 4217 code such as GBP")
	}
	if _, err := calendar.LoadTimeZone(settings.TimeZone); err != nil {
		return household, problem.New(problem.InvalidRequest, "timeZone must be an IANA name such as Europe/London")
	}
	customFlags, err := parseCustomFlags(settings.CustomFlags)
	if err != nil {
		return household, err
	}
	household.Name = name
	household.Currency = currencyUnit.String()
	household.TimeZone = settings.TimeZone
	household.Allergens = removeDuplicates(settings.Allergens)
	household.CustomFlags = customFlags
	household.Diets = removeDuplicates(settings.Diets)
	household.ReminderHour = settings.ReminderHour
	return household, nil
}

func parseCustomFlags(typedFlags []string) ([]string, error) {
	flags := make([]string, len(typedFlags))
	for index, typedFlag := range typedFlags {
		flag, err := usertext.ParseLine("each of customFlags", typedFlag)
		if err != nil {
			return nil, err
		}
		flags[index] = flag
	}
	return removeDuplicates(flags), nil
}

func (s *Service) parseStaples(typedNames []string) ([]string, error) {
	canonicalNames := make([]string, len(typedNames))
	for index, typedName := range typedNames {
		name, err := usertext.ParseLine("each of staples", typedName)
		if err != nil {
			return nil, err
		}
		canonicalNames[index] = s.Foods.CanonicalizeName(name)
	}
	return removeDuplicates(canonicalNames), nil
}

// removeDuplicates keeps the first of the values that differ only in letter case.
func removeDuplicates[Text ~string](values []Text) []Text {
	unique := make([]Text, 0, len(values))
	for _, value := range values {
		isSame := func(other Text) bool { return strings.EqualFold(string(value), string(other)) }
		if !slices.ContainsFunc(unique, isSame) {
			unique = append(unique, value)
		}
	}
	return unique
}
