package recipe

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"testing"
)

var (
	// durationPattern captures the lower bound, its unit, and the minutes of "1 hour 30 minutes".
	durationPattern = regexp.MustCompile(`(\d+(?:\.\d+)?)(?:(?: to | or |-|–)\d+(?:\.\d+)?)? (?:more )?(second|minute|hour)s?(?: (?:and )?(\d+) minutes)?`)
	secondsByUnit   = map[string]float64{"second": 1, "minute": 60, "hour": 3600}
)

// parseDurationSeconds returns each duration in text. A range gives its lower bound.
func parseDurationSeconds(text string) []int {
	var durations []int
	for _, match := range durationPattern.FindAllStringSubmatch(text, -1) {
		// The pattern admits only valid numbers, and an empty group parses as 0.
		lowerBound, _ := strconv.ParseFloat(match[1], 64)
		extraMinutes, _ := strconv.Atoi(match[3])
		durations = append(durations, int(lowerBound*secondsByUnit[match[2]])+extraMinutes*60)
	}
	return durations
}

func findTimerMismatches(recipe *Recipe) []string {
	var problems []string
	for index, step := range recipe.Steps {
		durations := parseDurationSeconds(step.Text)
		switch {
		case len(durations) > 1:
			problems = append(problems, fmt.Sprintf("step %d: text has %d durations, expected at most 1", index+1, len(durations)))
		case len(durations) == 1 && durations[0] != step.TimerSeconds:
			problems = append(problems, fmt.Sprintf("step %d: timer is %d s, text says %d s", index+1, step.TimerSeconds, durations[0]))
		case len(durations) == 0 && step.TimerSeconds != 0:
			problems = append(problems, fmt.Sprintf("step %d: timer is %d s, text has no duration", index+1, step.TimerSeconds))
		}
	}
	return problems
}

// findTimerOverrun compares ReadyMinutes with a lower bound of the cooking time:
// the sum of the sequential timers, or the longest concurrent timer.
func findTimerOverrun(recipe *Recipe) []string {
	sequentialSeconds, concurrentSeconds := 0, 0
	for _, step := range recipe.Steps {
		if strings.HasPrefix(step.Text, "Meanwhile") || strings.HasPrefix(step.Text, "While") {
			concurrentSeconds = max(concurrentSeconds, step.TimerSeconds)
		} else {
			sequentialSeconds += step.TimerSeconds
		}
	}
	if requiredSeconds := max(sequentialSeconds, concurrentSeconds); requiredSeconds > recipe.ReadyMinutes*60 {
		return []string{fmt.Sprintf("timers need %d s, readyMinutes is %d", requiredSeconds, recipe.ReadyMinutes)}
	}
	return nil
}

// Regression case 21: a duration range gave no timer.
func TestDurationRangeGivesItsLowerBound(t *testing.T) {
	assertEqual(t, []int{2100}, parseDurationSeconds("Bake 35 to 40 minutes"))
}

func TestParseDurationSeconds(t *testing.T) {
	for text, expected := range map[string][]int{
		"Stir for 30 seconds.":          {30},
		"Fry for 1 minute.":             {60},
		"Cook for 2 more minutes.":      {120},
		"Braise for 1.5 hours.":         {5400},
		"Roast for 1 hour 20 minutes.":  {4800},
		"Heat the oven to 200°C.":       nil,
		"Boil 5 minutes, rest 1 minute": {300, 60},
	} {
		t.Run(text, func(t *testing.T) {
			assertEqual(t, expected, parseDurationSeconds(text))
		})
	}
}

func TestTimerMismatchIsReported(t *testing.T) {
	for expected, step := range map[string]Step{
		"step 1: timer is 2400 s, text says 2100 s":        {Text: "Bake 35 to 40 minutes.", TimerSeconds: 2400},
		"step 1: timer is 0 s, text says 300 s":            {Text: "Boil for 5 minutes."},
		"step 1: timer is 60 s, text has no duration":      {Text: "Serve.", TimerSeconds: 60},
		"step 1: text has 2 durations, expected at most 1": {Text: "Boil 5 minutes, rest 1 minute.", TimerSeconds: 300},
	} {
		t.Run(step.Text, func(t *testing.T) {
			assertEqual(t, []string{expected}, findTimerMismatches(&Recipe{Steps: []Step{step}}))
		})
	}
}

func TestSequentialTimersBeyondReadyMinutesAreReported(t *testing.T) {
	recipe := &Recipe{ReadyMinutes: 15, Steps: []Step{{Text: "Boil.", TimerSeconds: 600}, {Text: "Fry.", TimerSeconds: 600}}}

	assertEqual(t, []string{"timers need 1200 s, readyMinutes is 15"}, findTimerOverrun(recipe))
}

func TestConcurrentTimerIsNotAddedToTheSum(t *testing.T) {
	recipe := &Recipe{ReadyMinutes: 15, Steps: []Step{{Text: "Boil.", TimerSeconds: 600}, {Text: "Meanwhile, fry.", TimerSeconds: 600}}}

	assertEqual(t, nil, findTimerOverrun(recipe))
}
