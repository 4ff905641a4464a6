package assistant

import (
	"context"

	"github.com/google/uuid"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/cookbook"
	"larderly/server/internal/database"
	"larderly/server/internal/suggestion"
)

const historyLength = 100

// ListMessages returns the caller's latest messages, with their recipes compared with the current pantry and profile.
func (s *Service) ListMessages(ctx context.Context, caller auth.Caller) (api.ChatHistory, error) {
	rows, err := s.DB.ListChatMessages(ctx, caller.UserID, historyLength)
	if err != nil {
		return api.ChatHistory{}, err
	}
	snapshot, err := s.Cookbook.LoadSnapshot(ctx, caller)
	if err != nil {
		return api.ChatHistory{}, err
	}
	return api.ChatHistory{Messages: s.describeMessages(rows, snapshot)}, nil
}

// ClearMessages deletes the caller's history.
func (s *Service) ClearMessages(ctx context.Context, caller auth.Caller) error {
	return s.DB.DeleteChatMessages(ctx, caller.UserID)
}

func (s *Service) saveExchange(
	ctx context.Context, caller auth.Caller, text string, result answer, params api.AssistantParams,
) (rows []database.ChatMessage, err error) {
	messages := []database.CreateChatMessageParams{
		{Role: api.ChatRoleUser, Text: text, RecipeIds: []string{}, Reasons: []string{}},
		{Role: api.ChatRoleAssistant, Text: result.text, RecipeIds: result.recipeIDs, Reasons: result.reasons, Params: &params},
	}
	now := s.Clock()
	err = s.DB.RunTx(ctx, func(tx database.Tx) error {
		for _, message := range messages {
			message.ID, message.UserID, message.At = uuid.New(), caller.UserID, now
			row, err := tx.CreateChatMessage(ctx, message)
			if err != nil {
				return err
			}
			rows = append(rows, row)
		}
		return nil
	})
	return rows, err
}

// describeMessages leaves out of Recipes a recipe that the library no longer has.
func (s *Service) describeMessages(rows []database.ChatMessage, snapshot *cookbook.Snapshot) []api.ChatMessage {
	messages := make([]api.ChatMessage, len(rows))
	for index, row := range rows {
		var matches []*suggestion.Match
		for _, id := range row.RecipeIds {
			if shown, isFound := s.Cookbook.Library.Find(id); isFound {
				matches = append(matches, snapshot.MatchRecipe(shown))
			}
		}
		messages[index] = row.ToAPI()
		messages[index].Recipes = snapshot.SummarizeMatches(matches)
	}
	return messages
}
