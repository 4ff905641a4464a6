package assistant

import (
	"context"

	"larderly/server/internal/queryparser"
	"larderly/server/internal/suggestion"
)

// ParseRequest is a message with its context. Previous is nil at the start of a conversation.
type ParseRequest struct {
	Text         string
	Previous     *queryparser.Query
	Restrictions suggestion.Restrictions
	PantryNames  []string
}

// QueryParser turns a message into search parameters. It never selects recipes.
type QueryParser interface {
	ParseQuery(ctx context.Context, request ParseRequest) queryparser.Result
}

// RuleParser is the default QueryParser, which runs in the server process.
type RuleParser struct {
	*queryparser.Parser
}

// ParseQuery implements QueryParser.
func (p RuleParser) ParseQuery(_ context.Context, request ParseRequest) queryparser.Result {
	return p.Parse(request.Text, request.Previous)
}
