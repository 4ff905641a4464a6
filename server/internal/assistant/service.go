// Package assistant answers a cooking wish with recipes of the library, and stores each user's conversation.
package assistant

import (
	"context"
	"slices"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/calendar"
	"larderly/server/internal/cookbook"
	"larderly/server/internal/database"
	"larderly/server/internal/problem"
	"larderly/server/internal/queryparser"
	"larderly/server/internal/suggestion"
	"larderly/server/internal/usertext"
)

// Service answers messages and keeps their history.
type Service struct {
	DB       *database.DB
	Clock    calendar.Clock
	Cookbook *cookbook.Service
	Parser   QueryParser
}

// Ask answers one message, and adds the message and the answer to the caller's history.
func (s *Service) Ask(ctx context.Context, caller auth.Caller, request api.AssistantRequest) (api.AssistantReply, error) {
	text, err := usertext.ParseLine("text", request.Text)
	if err != nil {
		return api.AssistantReply{}, problem.New(problem.InvalidRequest, "text must have 1 to 500 characters besides white space")
	}
	snapshot, err := s.loadRequestSnapshot(ctx, caller, request)
	if err != nil {
		return api.AssistantReply{}, err
	}
	parsed := s.Parser.ParseQuery(ctx, ParseRequest{
		Text:         request.Text,
		Previous:     convertParamsToQuery(request.PreviousParams),
		Restrictions: snapshot.Profile.Restrictions,
		PantryNames:  request.PantryNames,
	})
	if err := validateQuerySize(parsed.Query); err != nil {
		return api.AssistantReply{}, err
	}

	result := s.answerQuery(parsed, snapshot)
	parsed.Query.ShownRecipeIDs = slices.Concat(parsed.Query.ShownRecipeIDs, result.recipeIDs)
	params := convertQueryToParams(parsed.Query)
	messages, err := s.saveExchange(ctx, caller, text, result, params)
	if err != nil {
		return api.AssistantReply{}, err
	}
	return api.AssistantReply{
		Reply:     result.text,
		Params:    params,
		RecipeIds: result.recipeIDs,
		Reasons:   result.reasons,
		Messages:  s.describeMessages(messages, snapshot),
	}, nil
}

// loadRequestSnapshot returns the household's state, extended by the restrictions and the pantry names of request.
func (s *Service) loadRequestSnapshot(ctx context.Context, caller auth.Caller, request api.AssistantRequest) (*cookbook.Snapshot, error) {
	snapshot, err := s.Cookbook.LoadSnapshot(ctx, caller)
	if err != nil {
		return nil, err
	}
	if added, stored := request.Restrictions, snapshot.Profile; added != nil {
		snapshot.Profile = s.Cookbook.Engine.NewProfile(suggestion.Restrictions{
			Allergens:   queryparser.Union(stored.Allergens, added.Allergens),
			CustomFlags: queryparser.Union(stored.CustomFlags, added.CustomFlags),
			Diets:       queryparser.Union(stored.Diets, added.Diets),
		})
	}
	if len(request.PantryNames) == 0 {
		return snapshot, nil
	}
	household, err := s.DB.GetHousehold(ctx, caller.HouseholdID)
	if err != nil {
		return nil, err
	}
	// Like a staple, a pantry name has no quantity and no expiry date.
	for _, name := range request.PantryNames {
		household.Staples = append(household.Staples, s.Cookbook.Foods.CanonicalizeName(name))
	}
	snapshot.Stock, err = s.Cookbook.LoadStock(ctx, s.DB.Queries, household)
	return snapshot, err
}

// answer is the assistant's side of an exchange. reasons is parallel to recipeIDs.
type answer struct {
	text      string
	recipeIDs []string
	reasons   []string
}

func (s *Service) answerQuery(parsed queryparser.Result, snapshot *cookbook.Snapshot) answer {
	result := answer{recipeIDs: []string{}, reasons: []string{}}
	switch parsed.Intent {
	case queryparser.IntentOffTopic:
		result.text = offTopicReply
	case queryparser.IntentThanks:
		result.text = thanksReply
	case queryparser.IntentFindRecipes:
		request := newSearch(s.Cookbook, snapshot, parsed.Query)
		selected := request.selectRecipes()
		result.text = request.writeReply(selected, parsed.UnavailableCuisine)
		for _, match := range selected.matches {
			result.recipeIDs = append(result.recipeIDs, match.Recipe.ID)
		}
		result.reasons = request.writeReasons(selected.matches)
	}
	return result
}
