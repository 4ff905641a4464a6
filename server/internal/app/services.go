package app

import (
	"fmt"
	"log/slog"
	"sync"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"larderly/server/internal/account"
	"larderly/server/internal/assistant"
	"larderly/server/internal/auth"
	"larderly/server/internal/cookbook"
	"larderly/server/internal/cooking"
	"larderly/server/internal/database"
	"larderly/server/internal/datasync"
	"larderly/server/internal/foodlookup"
	"larderly/server/internal/household"
	"larderly/server/internal/httpapi"
	"larderly/server/internal/ingredient"
	"larderly/server/internal/mealplan"
	"larderly/server/internal/pantry"
	"larderly/server/internal/queryparser"
	"larderly/server/internal/ratelimit"
	"larderly/server/internal/receipt"
	"larderly/server/internal/recipe"
	"larderly/server/internal/recipesearch"
	"larderly/server/internal/shopping"
	"larderly/server/internal/storage"
	"larderly/server/internal/suggestion"
)

// bundledContent is the embedded catalogue and library with their indexes. It never changes.
type bundledContent struct {
	foods   *foodlookup.Lookup
	library *recipe.Library
	engine  *suggestion.Engine
	index   *recipesearch.Index
	parser  *queryparser.Parser
}

var loadBundledContent = sync.OnceValues(func() (bundledContent, error) {
	catalogue, err := ingredient.Load()
	if err != nil {
		return bundledContent{}, fmt.Errorf("load ingredient catalogue: %w", err)
	}
	library, err := recipe.Load(catalogue)
	if err != nil {
		return bundledContent{}, fmt.Errorf("load recipe library: %w", err)
	}
	parser, err := queryparser.New(catalogue, library)
	if err != nil {
		return bundledContent{}, fmt.Errorf("load assistant vocabulary: %w", err)
	}
	return bundledContent{
		foods:   foodlookup.New(catalogue),
		library: library,
		engine:  suggestion.NewEngine(catalogue, library.Recipes()),
		index:   recipesearch.NewIndex(library.Recipes()),
		parser:  parser,
	}, nil
})

func newServices(db *database.DB, config Config, adapters Adapters) (*httpapi.Server, error) {
	content, err := loadBundledContent()
	if err != nil {
		return nil, err
	}
	// This client only enqueues jobs.
	jobs, err := river.NewClient(riverpgxv5.New(db.Pool), &river.Config{Logger: adapters.Logger, FetchCooldown: jobFetchCooldown})
	if err != nil {
		return nil, fmt.Errorf("create job client: %w", err)
	}
	clock, foods := adapters.Clock, content.foods

	server := &httpapi.Server{
		DB:                  db,
		Logger:              adapters.Logger,
		Limiter:             &ratelimit.Limiter{DB: db, Clock: clock},
		RateLimits:          config.RateLimits,
		ClientAddressHeader: config.ClientAddressHeader,
	}
	server.Auth = &auth.Service{DB: db, Jobs: jobs, Clock: clock, SigningKey: []byte(config.SigningKey), BcryptCost: config.BcryptCost}
	server.Households = &household.Service{DB: db, Jobs: jobs, Clock: clock, Foods: foods}
	server.Sync = &datasync.Service{DB: db, Clock: clock}
	server.Pantry = &pantry.Service{DB: db, Clock: clock, Foods: foods}
	server.Shopping = &shopping.Service{DB: db, Clock: clock, Foods: foods}
	server.Cookbook = &cookbook.Service{
		DB: db, Clock: clock, Foods: foods, Library: content.library, Engine: content.engine, Index: content.index,
	}
	server.Assistant = &assistant.Service{
		DB: db, Clock: clock, Cookbook: server.Cookbook, Parser: newQueryParser(content.parser, config.AssistantModel, adapters.Logger),
	}
	server.MealPlan = &mealplan.Service{DB: db, Clock: clock, Cookbook: server.Cookbook}
	server.Cooking = &cooking.Service{DB: db, Clock: clock, Cookbook: server.Cookbook}
	server.Receipts = &receipt.Service{
		DB: db, Jobs: jobs, Clock: clock, Photos: storage.NewPhotoStore(config.Storage), Foods: foods, Shopping: server.Shopping,
	}
	server.Accounts = &account.Service{
		DB: db, Jobs: jobs, Clock: clock, Auth: server.Auth, Households: server.Households, Receipts: server.Receipts,
	}
	return server, nil
}

func newQueryParser(parser *queryparser.Parser, model assistant.ModelConfig, logger *slog.Logger) assistant.QueryParser {
	defaultParser := assistant.RuleParser{Parser: parser}
	if model.URL == "" {
		return defaultParser
	}
	return assistant.ModelParser{Config: model, Fallback: defaultParser, Logger: logger}
}
