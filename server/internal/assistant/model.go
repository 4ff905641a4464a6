package assistant

import (
	"bytes"
	"cmp"
	"context"
	_ "embed" // For go:embed.
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"net/url"
	"slices"
	"time"

	"larderly/server/internal/queryparser"
)

const (
	maxResponseBytes = 64 << 10
	maxOutputTokens  = 400
)

//go:embed model_prompt.txt
var systemPrompt string

// ModelConfig names a self-hosted language model that speaks the chat-completions protocol.
type ModelConfig struct {
	// URL is the base address, such as http://127.0.0.1:11434/v1. When it is empty, no model is used.
	URL  string `env:"URL"`
	Name string `env:"NAME"`
	// Timeout is below the app's request timeout, so that the fallback's answer still arrives.
	Timeout time.Duration `env:"TIMEOUT" envDefault:"8s"`
}

// Validate reports a setting with which no request could succeed.
func (c ModelConfig) Validate() error {
	if c.URL == "" {
		return nil
	}
	if parsed, err := url.Parse(c.URL); err != nil || parsed.Host == "" || parsed.Scheme != "http" && parsed.Scheme != "https" {
		return errors.New("ASSISTANT_MODEL_URL must be an http or https URL")
	}
	if c.Name == "" || c.Timeout <= 0 {
		return errors.New("ASSISTANT_MODEL_NAME and a positive ASSISTANT_MODEL_TIMEOUT are required when ASSISTANT_MODEL_URL is set")
	}
	return nil
}

// ModelParser is a QueryParser that asks a language model, and returns the result of Fallback when that fails.
type ModelParser struct {
	Config   ModelConfig
	Fallback QueryParser
	Logger   *slog.Logger
}

// ParseQuery implements QueryParser.
func (p ModelParser) ParseQuery(ctx context.Context, request ParseRequest) queryparser.Result {
	fallback := p.Fallback.ParseQuery(ctx, request)
	result, err := p.askModel(ctx, request)
	switch {
	case err != nil:
		p.Logger.WarnContext(ctx, "assistant model failed; using the default parser", "error", err)
		return fallback
	case result.Intent == queryparser.IntentFindRecipes:
		result.Query = keepStrictConstraints(result.Query, fallback.Query)
		return result
	case fallback.Intent != queryparser.IntentFindRecipes || len(fallback.Query.Allergies) > 0:
		return fallback
	default:
		result.Query = *cmp.Or(request.Previous, &queryparser.Query{})
		return result
	}
}

// keepStrictConstraints adds to the model's query what the default parser read as never to be relaxed,
// and the state of the conversation, which the model does not return.
func keepStrictConstraints(query, strict queryparser.Query) queryparser.Query {
	strictDiets := slices.DeleteFunc(slices.Clone(strict.Tags), func(tag string) bool { return !queryparser.IsDietTag(tag) })
	query.Tags = queryparser.Union(query.Tags, strictDiets)
	query.ExcludedFoods = queryparser.Union(query.ExcludedFoods, strict.ExcludedFoods)
	query.MaxReadyMinutes = cmp.Or(strict.MaxReadyMinutes, query.MaxReadyMinutes)
	query.Allergies, query.ExcludedKinds, query.ShownRecipeIDs = strict.Allergies, strict.ExcludedKinds, strict.ShownRecipeIDs
	query.IsPantryOnly = strict.IsPantryOnly
	if query.Cuisine == "" {
		query.AnyOfCuisines = strict.AnyOfCuisines
	}
	return query
}

func (p ModelParser) askModel(ctx context.Context, request ParseRequest) (queryparser.Result, error) {
	body, err := p.encodeRequest(request)
	if err != nil {
		return queryparser.Result{}, fmt.Errorf("encode request: %w", err)
	}
	content, err := p.fetchCompletion(ctx, body)
	if err != nil {
		return queryparser.Result{}, err
	}
	return parseModelOutput(content)
}

type chatMessage struct {
	Role    string `json:"role"`
	Content string `json:"content"`
}

func (p ModelParser) encodeRequest(request ParseRequest) ([]byte, error) {
	restrictions := request.Restrictions
	input := map[string]any{
		"message":  request.Text,
		"previous": nil,
		"pantry":   convertStrings[string](request.PantryNames),
		"restrictions": slices.Concat(
			convertStrings[string](restrictions.Allergens), restrictions.CustomFlags, convertStrings[string](restrictions.Diets),
		),
	}
	if request.Previous != nil {
		input["previous"] = convertQueryToParams(*request.Previous)
	}
	userContent, err := json.Marshal(input)
	if err != nil {
		return nil, err
	}
	return json.Marshal(map[string]any{
		"model":       p.Config.Name,
		"messages":    []chatMessage{{Role: "system", Content: systemPrompt}, {Role: "user", Content: string(userContent)}},
		"temperature": 0,
		"max_tokens":  maxOutputTokens,
		"stream":      false,
		"response_format": map[string]any{
			"type":        "json_schema",
			"json_schema": map[string]any{"name": "recipe_query", "strict": true, "schema": outputSchema},
		},
	})
}

// fetchCompletion returns the content of the first choice.
func (p ModelParser) fetchCompletion(ctx context.Context, body []byte) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, p.Config.Timeout)
	defer cancel()
	endpoint, err := url.JoinPath(p.Config.URL, "chat", "completions")
	if err != nil {
		return "", err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, bytes.NewReader(body))
	if err != nil {
		return "", err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return "", err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return "", fmt.Errorf("the model server returned status %d", response.StatusCode)
	}
	var completion struct {
		Choices []struct {
			Message chatMessage `json:"message"`
		} `json:"choices"`
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&completion); err != nil {
		return "", fmt.Errorf("decode response: %w", err)
	}
	if len(completion.Choices) == 0 {
		return "", errors.New("the response has no choices")
	}
	return completion.Choices[0].Message.Content, nil
}
