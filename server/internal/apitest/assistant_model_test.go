package apitest

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"
	"time"

	"larderly/server/internal/api"
	"larderly/server/internal/app"
	"larderly/server/internal/assistant"
)

var greekModelOutput = fields{
	"isRecipeRequest": true, "cuisine": "greek", "maxReadyTime": 0, "query": "",
	"includeIngredients": []string{}, "excludeIngredients": []string{}, "tags": []string{}, "usesExpiringFood": false,
}

// startServerWithModel runs handler on loopback as the chat-completions route of a model server.
func startServerWithModel(t *testing.T, timeout time.Duration, handler http.HandlerFunc) *testServer {
	mux := http.NewServeMux()
	mux.Handle("POST /v1/chat/completions", handler)
	modelServer := httptest.NewServer(mux)
	t.Cleanup(modelServer.Close)
	return startServer(t, func(config *app.Config, _ *app.Adapters) {
		config.AssistantModel = assistant.ModelConfig{URL: modelServer.URL + "/v1", Name: "test-model", Timeout: timeout}
	})
}

func respondWithContent(content string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		_ = json.NewEncoder(writer).Encode(fields{"choices": []fields{{"message": fields{"role": "assistant", "content": content}}}})
	}
}

func respondWithOutput(overrides ...fields) http.HandlerFunc {
	content, _ := json.Marshal(greekModelOutput.with(overrides...))
	return respondWithContent(string(content))
}

func TestModelReceivesTheMessageAndAnOutputSchema(t *testing.T) {
	bodies := make(chan []byte, 1)
	server := startServerWithModel(t, waitTimeout, func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		bodies <- body
		respondWithOutput()(writer, request)
	})

	server.createOwner(fields{"allergens": []string{"sesame"}}).ask("holiday food", fields{"pantryNames": []string{"feta"}})

	var sent struct {
		Model          string
		Messages       []struct{ Role, Content string }
		ResponseFormat struct {
			Type       string
			JSONSchema struct{ Schema struct{ Required []string } } `json:"json_schema"`
		} `json:"response_format"`
	}
	requireNoError(t, json.Unmarshal(<-bodies, &sent))
	requireEqual(t, "test-model", sent.Model)
	requireEqual(t, "json_schema", sent.ResponseFormat.Type)
	requireEqual(t, len(greekModelOutput), len(sent.ResponseFormat.JSONSchema.Schema.Required))
	requireEqual(t, `{"message":"holiday food","pantry":["feta"],"previous":null,"restrictions":["sesame"]}`, sent.Messages[1].Content)
}

func TestModelParametersSelectTheRecipes(t *testing.T) {
	owner := startServerWithModel(t, waitTimeout, respondWithOutput()).createOwner()

	reply := owner.ask("what we had on that island last summer")

	owner.requireEveryCard(reply, func(recipe api.Recipe) bool { return recipe.Cuisine == "greek" })
}

func TestModelCannotDropAnAllergyADietOrATimeLimit(t *testing.T) {
	handler := respondWithOutput(fields{"includeIngredients": []string{"feta", "egg"}, "maxReadyTime": 120})
	owner := startServerWithModel(t, waitTimeout, handler).createOwner(fields{"allergens": []string{"milk"}})

	reply := owner.ask("vegetarian in 45 minutes, I'm allergic to eggs")

	owner.requireEveryCard(reply, func(recipe api.Recipe) bool {
		return lacksAllergens("milk", "egg")(recipe) && recipe.ReadyMinutes <= 45 && slices.Contains(recipe.Diets, "vegetarian")
	})
}

func TestModelCanClassifyAMessageAsOffTopic(t *testing.T) {
	owner := startServerWithModel(t, waitTimeout, respondWithOutput(fields{"isRecipeRequest": false})).createOwner()

	requireEqual(t, []string{}, owner.ask("chicken crossing").RecipeIds)
}

func TestModelFailureFallsBackToTheDefaultParser(t *testing.T) {
	for name, handler := range map[string]http.HandlerFunc{
		"error status":      http.NotFound,
		"body is not JSON":  func(writer http.ResponseWriter, _ *http.Request) { _, _ = writer.Write([]byte("<html>")) },
		"no choices":        func(writer http.ResponseWriter, _ *http.Request) { _, _ = writer.Write([]byte(`{"choices":[]}`)) },
		"prose content":     respondWithContent("Try a Greek salad!"),
		"missing fields":    respondWithContent(`{"cuisine":"greek"}`),
		"unknown cuisine":   respondWithOutput(fields{"cuisine": "martian"}),
		"unknown tag":       respondWithOutput(fields{"tags": []string{"crunchy"}}),
		"negative time":     respondWithOutput(fields{"maxReadyTime": -5}),
		"additional fields": respondWithOutput(fields{"recipeIds": []string{"invented"}}),
	} {
		t.Run(name, func(t *testing.T) {
			reply := startServerWithModel(t, waitTimeout, handler).createOwner().ask("a Thai dinner")

			requireEqual(t, new(api.Cuisine("thai")), reply.Params.Cuisine)
		})
	}
}

func TestModelTimeoutFallsBackToTheDefaultParser(t *testing.T) {
	server := startServerWithModel(t, 50*time.Millisecond, func(_ http.ResponseWriter, request *http.Request) {
		// The context ends on disconnection only after the body has been read.
		_, _ = io.Copy(io.Discard, request.Body)
		<-request.Context().Done()
	})

	requireEqual(t, new(api.Cuisine("thai")), server.createOwner().ask("a Thai dinner").Params.Cuisine)
}
