package receiptparser

import (
	"regexp"
	"slices"
)

// nonFoodDepartment matches the label of a department header under which nothing is food.
var nonFoodDepartment = regexp.MustCompile(`household|nonfood|health|hb[ac]|^gen|^home|apparel|clothing|cleaning|^pet|pharmacy|drugstore|toys|stationery|personalcare`)

// markLikelyNonFood decides the lines whose names are unknown by their context. Such a line is not food
// when it stands in a non-food department, or when it has the tax flag of a known non-food and of no known
// food. It still needs review. lines and items correspond by index.
func markLikelyNonFood(lines []Line, items []*item, purchases []entry) {
	foodFlags, nonFoodFlags := make(map[string]bool), make(map[string]bool)
	for index, line := range lines {
		if line.Match.Food != nil {
			foodFlags[items[index].flags] = true
		} else if !line.Match.IsFood {
			nonFoodFlags[items[index].flags] = true
		}
	}
	for index, line := range lines {
		flags := items[index].flags
		hasNonFoodFlag := len(foodFlags) > 0 && nonFoodFlags[flags] && !foodFlags[flags]
		if line.Match.Food == nil && line.Match.IsFood && (hasNonFoodFlag || isInNonFoodDepartment(purchases[:items[index].first])) {
			lines[index].Match.IsFood, lines[index].NeedsReview = false, true
		}
	}
}

// isInNonFoodDepartment reports whether the last header among the entries above a line names such a department.
func isInNonFoodDepartment(above []entry) bool {
	for _, e := range slices.Backward(above) {
		if e.kind == kindHeader {
			return nonFoodDepartment.MatchString(createLabel(e.body))
		}
	}
	return false
}
