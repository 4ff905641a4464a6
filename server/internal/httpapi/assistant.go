package httpapi

import (
	"context"

	"larderly/server/internal/api"
)

// AskAssistant implements POST /assistant.
func (s *Server) AskAssistant(ctx context.Context, request api.AskAssistantRequestObject) (api.AskAssistantResponseObject, error) {
	if err := s.limitCaller(ctx, "assistant", s.RateLimits.Assistant); err != nil {
		return nil, err
	}
	reply, err := s.Assistant.Ask(ctx, getCaller(ctx), *request.Body)
	return api.AskAssistant200JSONResponse(reply), err
}

// ListChatMessages implements GET /assistant/messages.
func (s *Server) ListChatMessages(ctx context.Context, _ api.ListChatMessagesRequestObject) (api.ListChatMessagesResponseObject, error) {
	history, err := s.Assistant.ListMessages(ctx, getCaller(ctx))
	return api.ListChatMessages200JSONResponse(history), err
}

// ClearChatMessages implements DELETE /assistant/messages.
func (s *Server) ClearChatMessages(ctx context.Context, _ api.ClearChatMessagesRequestObject) (api.ClearChatMessagesResponseObject, error) {
	return api.ClearChatMessages204Response{}, s.Assistant.ClearMessages(ctx, getCaller(ctx))
}
