package assistant

import (
	"fmt"
	"strings"

	"larderly/server/internal/ingredient"
)

// joinWords returns "a", "a and b" or "a, b and c".
func joinWords(words []string, conjunction string) string {
	if len(words) < 2 {
		return strings.Join(words, "")
	}
	last := len(words) - 1
	return strings.Join(words[:last], ", ") + " " + conjunction + " " + words[last]
}

func formatMinutes(minutes int) string {
	if minutes == 1 {
		return "1 minute"
	}
	return fmt.Sprintf("%d minutes", minutes)
}

func formatCuisine(cuisine string) string {
	return capitalizeWords(strings.ReplaceAll(cuisine, "_", " "))
}

func formatFood(food *ingredient.Food) string {
	return strings.ToLower(food.DisplayName)
}

func capitalizeWords(text string) string {
	words := strings.Fields(text)
	for index, word := range words {
		words[index] = ingredient.CapitalizeName(word)
	}
	return strings.Join(words, " ")
}
