package receiptparser

import (
	"regexp"
	"slices"
	"strings"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/namematch"
)

// nonFoodDepartment matches the label of a department header under which nothing is food.
var nonFoodDepartment = regexp.MustCompile(`household|nonfood|health|beauty|cosmetics|toiletries|hb[ac]|^gen|^home|apparel|clothing|cleaning|` +
	`laundry|^pet|pharmacy|drugstore|toys|stationery|personalcare|electronics|hardware`)

// taxedCategories are the catalogue categories that many countries tax like household goods.
var taxedCategories = []string{"Alcohol", "Biscuits and crackers", "Chocolate and sweets", "Desserts", "Snacks", "Soft drinks"}

// markLikelyNonFood decides the doubtful lines by their context. Such a line is not food when it stands in
// a non-food department, or when it has the tax flag of a non-food and of no certain food. It still needs
// review, and offers the food that its name suggested. lines and items correspond by index.
func markLikelyNonFood(lines []Line, items []*item, purchases []entry) {
	foodFlags, nonFoodCounts := make(map[string]bool), make(map[string]int)
	for index, line := range lines {
		if hasCertainFood(line) {
			foodFlags[items[index].flags] = true
		} else if !line.Match.IsFood {
			nonFoodCounts[items[index].flags]++
		}
	}
	lastFoodRowIndex := 0
	for index, line := range lines {
		flags, rowIndex := items[index].flags, items[index].first
		if hasCertainFood(line) {
			lastFoodRowIndex = rowIndex
			continue
		}
		hasNonFoodFlag := len(foodFlags) > 0 && !foodFlags[flags] && isFlagDecisive(line.Match.Food, flags, nonFoodCounts[flags])
		// A certain food ends a non-food department, because the next header may be illegible.
		if line.Match.IsFood && (hasNonFoodFlag || isInNonFoodDepartment(purchases[min(lastFoodRowIndex, rowIndex):rowIndex])) {
			lines[index].Match, lines[index].NeedsReview = convertToNonFood(line), true
		}
	}
}

// markChanceFoods offers as non-food, for review, the only food among the non-foods of a shop that may be no
// grocer, when it has a longer name such as "Cream jumper". The doubtful foods go with it.
func markChanceFoods(lines []Line, header []entry) {
	const minNonFoodCount, minNonFoodShare = 2, 0.4
	nonFoodCount := countMatches(lines, func(line Line) bool { return !line.Match.IsFood && !isFeeLabel(createLabel(line.Description)) })
	hasPlainFood := slices.ContainsFunc(lines, func(line Line) bool {
		return hasCertainFood(line) && len(listProductWords(line.Description)) <= len(listWords(line.Match.Name))
	})
	if nonFoodCount < minNonFoodCount || float64(nonFoodCount) < minNonFoodShare*float64(len(lines)) ||
		countMatches(lines, hasCertainFood) > 1 || hasPlainFood || namesGrocer(header) {
		return
	}
	for index, line := range lines {
		if line.Match.IsFood {
			lines[index].Match, lines[index].NeedsReview = convertToNonFood(line), true
		}
	}
}

func hasCertainFood(line Line) bool {
	return line.Match.Food != nil && !line.Match.NeedsReview
}

// isFlagDecisive reports whether flags, which nonFoodCount non-foods share, outweigh the suggested food.
// suggested is nil for an unknown name.
func isFlagDecisive(suggested *ingredient.Food, flags string, nonFoodCount int) bool {
	const minCountAgainstFood = 2
	if suggested == nil {
		return nonFoodCount > 0
	}
	return flags != "" && nonFoodCount >= minCountAgainstFood && !slices.Contains(taxedCategories, suggested.Category)
}

func convertToNonFood(line Line) namematch.Match {
	converted := namematch.Match{Name: line.Match.Name, NeedsReview: true}
	if line.Match.Food != nil {
		converted.Name = ingredient.CapitalizeName(strings.ToLower(line.Description))
		converted.Alternatives = []*ingredient.Food{line.Match.Food}
	}
	return converted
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
