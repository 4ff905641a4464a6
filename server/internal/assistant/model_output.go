package assistant

import (
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"larderly/server/internal/api"
	"larderly/server/internal/ingredient"
	"larderly/server/internal/queryparser"
	"larderly/server/internal/recipe"
)

const (
	maxModelNameLength = 60
	maxModelListLength = 15
)

// modelOutput is the object that outputSchema describes.
type modelOutput struct {
	api.AssistantParams
	IsRecipeRequest bool `json:"isRecipeRequest"`
}

// outputSchema constrains the model's decoding, and validates its output in case the server ignores it.
var outputSchema = buildOutputSchema()

func buildOutputSchema() *openapi3.Schema {
	newList := func(item *openapi3.Schema) *openapi3.Schema {
		return openapi3.NewArraySchema().WithItems(item).WithMaxItems(maxModelListLength)
	}
	foodList := newList(openapi3.NewStringSchema().WithMinLength(1).WithMaxLength(maxModelNameLength))
	tags := slices.Concat(slices.Sorted(maps.Keys(tagDescriptions)), convertStrings[string](queryparser.Diets))
	properties := map[string]*openapi3.Schema{
		"isRecipeRequest":    openapi3.NewBoolSchema(),
		"cuisine":            newEnumSchema(append([]string{""}, recipe.Cuisines...)),
		"maxReadyTime":       openapi3.NewIntegerSchema().WithMin(0).WithMax(queryparser.MaxMinutes),
		"query":              openapi3.NewStringSchema().WithMaxLength(maxModelNameLength),
		"includeIngredients": foodList,
		"excludeIngredients": foodList,
		"tags":               newList(newEnumSchema(tags)),
		"usesExpiringFood":   openapi3.NewBoolSchema(),
	}
	return openapi3.NewObjectSchema().WithProperties(properties).WithRequired(slices.Sorted(maps.Keys(properties))).WithoutAdditionalProperties()
}

func newEnumSchema(values []string) *openapi3.Schema {
	schema := openapi3.NewStringSchema()
	for _, value := range values {
		schema.Enum = append(schema.Enum, value)
	}
	return schema
}

// parseModelOutput validates content against outputSchema. Its errors never quote content, which derives from a user's message.
func parseModelOutput(content string) (queryparser.Result, error) {
	var document any
	if json.Unmarshal([]byte(content), &document) != nil || outputSchema.VisitJSON(document) != nil {
		return queryparser.Result{}, errors.New("the content is not a JSON object that matches the output schema")
	}
	var output modelOutput
	if err := json.Unmarshal([]byte(content), &output); err != nil {
		return queryparser.Result{}, fmt.Errorf("decode content: %w", err)
	}
	if !output.IsRecipeRequest {
		return queryparser.Result{Intent: queryparser.IntentOffTopic}, nil
	}
	query := *convertParamsToQuery(&output.AssistantParams)
	query.Dish = cleanName(query.Dish)
	query.IncludedFoods, query.ExcludedFoods = cleanFoodNames(query.IncludedFoods), cleanFoodNames(query.ExcludedFoods)
	return queryparser.Result{Intent: queryparser.IntentFindRecipes, Query: query}, nil
}

// cleanName keeps only words, because a reply may repeat the name.
func cleanName(name string) string {
	return strings.Join(ingredient.SplitWords(name), " ")
}

func cleanFoodNames(names []string) (cleaned []string) {
	for _, name := range names {
		if name = ingredient.NormalizeName(cleanName(name)); name != "" {
			cleaned = append(cleaned, name)
		}
	}
	return queryparser.Union(cleaned)
}
