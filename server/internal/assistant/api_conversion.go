package assistant

import (
	"larderly/server/internal/api"
	"larderly/server/internal/problem"
	"larderly/server/internal/queryparser"
)

// maxListLength is the maxItems of the lists in AssistantParams.
const maxListLength = 50

func validateQuerySize(query queryparser.Query) error {
	if max(len(query.IncludedFoods), len(query.ExcludedFoods), len(query.ExcludedKinds)) > maxListLength {
		return problem.New(problem.InvalidRequest, "a conversation may include or exclude at most %d foods or dishes", maxListLength)
	}
	return nil
}

func convertParamsToQuery(params *api.AssistantParams) *queryparser.Query {
	if params == nil {
		return nil
	}
	query := &queryparser.Query{
		AnyOfCuisines:    convertStrings[string](params.AnyOfCuisines),
		Dish:             params.Query,
		IncludedFoods:    params.IncludeIngredients,
		ExcludedFoods:    params.ExcludeIngredients,
		Allergies:        params.Allergies,
		ExcludedKinds:    params.ExcludeKinds,
		Tags:             convertStrings[string](params.Tags),
		UsesExpiringFood: params.UsesExpiringFood,
		IsPantryOnly:     params.PantryOnly,
		ShownRecipeIDs:   params.ShownRecipeIds,
	}
	if params.Cuisine != nil {
		query.Cuisine = string(*params.Cuisine)
	}
	if params.MaxReadyTime != nil {
		query.MaxReadyMinutes = *params.MaxReadyTime
	}
	return query
}

func convertQueryToParams(query queryparser.Query) api.AssistantParams {
	params := api.AssistantParams{
		AnyOfCuisines:      convertStrings[api.Cuisine](query.AnyOfCuisines),
		Query:              query.Dish,
		IncludeIngredients: convertStrings[api.FoodName](query.IncludedFoods),
		ExcludeIngredients: convertStrings[api.FoodName](query.ExcludedFoods),
		Allergies:          query.Allergies,
		ExcludeKinds:       query.ExcludedKinds,
		Tags:               convertStrings[api.RecipeTag](query.Tags),
		UsesExpiringFood:   query.UsesExpiringFood,
		PantryOnly:         query.IsPantryOnly,
		ShownRecipeIds:     query.ShownRecipeIDs[max(len(query.ShownRecipeIDs)-maxListLength, 0):],
	}
	if query.Cuisine != "" {
		params.Cuisine = new(api.Cuisine(query.Cuisine))
	}
	if query.MaxReadyMinutes > 0 {
		params.MaxReadyTime = &query.MaxReadyMinutes
	}
	return params
}

// convertStrings never returns nil, which would be encoded as null.
func convertStrings[Output, Input ~string](inputs []Input) []Output {
	outputs := make([]Output, len(inputs))
	for index, input := range inputs {
		outputs[index] = Output(input)
	}
	return outputs
}
