package app

import (
	"errors"
	"fmt"

	"larderly/server/internal/assistant"
	"larderly/server/internal/auth"
	"larderly/server/internal/ocr"
	"larderly/server/internal/ratelimit"
	"larderly/server/internal/storage"
)

// ProcessRole selects what a server process runs.
type ProcessRole string

// The values of PROCESS_ROLE.
const (
	RoleAll    ProcessRole = "all"
	RoleAPI    ProcessRole = "api"
	RoleWorker ProcessRole = "worker"
)

// Config holds the settings that are read from the environment. docs/deployment.md describes each.
type Config struct {
	Host                   string      `env:"HOST" envDefault:"127.0.0.1"`
	Port                   int         `env:"PORT" envDefault:"8080"`
	Role                   ProcessRole `env:"PROCESS_ROLE" envDefault:"all"`
	ClientAddressHeader    string      `env:"CLIENT_ADDRESS_HEADER"`
	DatabaseURL            string      `env:"DATABASE_URL,notEmpty"`
	MaxDatabaseConnections int32       `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	SigningKey             string      `env:"TOKEN_SIGNING_KEY,notEmpty"`
	BcryptCost             int         `env:"BCRYPT_COST" envDefault:"11"`
	OCR                    OCRConfig
	Storage                storage.Config        `envPrefix:"S3_"`
	AssistantModel         assistant.ModelConfig `envPrefix:"ASSISTANT_MODEL_"`
	RateLimits             ratelimit.Limits      `envPrefix:"RATE_LIMIT_"`
}

func (c Config) validate() error {
	if c.Role != RoleAll && c.Role != RoleAPI && c.Role != RoleWorker {
		return fmt.Errorf("PROCESS_ROLE must be all, api or worker, got %q", c.Role)
	}
	if len(c.SigningKey) < auth.MinSigningKeyBytes {
		return fmt.Errorf("TOKEN_SIGNING_KEY must be at least %d bytes, got %d", auth.MinSigningKeyBytes, len(c.SigningKey))
	}
	return c.AssistantModel.Validate()
}

// OCRConfig locates the OCR files, which only a process that runs workers needs.
type OCRConfig struct {
	RuntimeLibrary string `env:"OCR_RUNTIME_LIBRARY"`
	ModelDirectory string `env:"OCR_MODEL_DIRECTORY"`
}

// NewEngine loads the OCR engine.
func (c OCRConfig) NewEngine() (*ocr.Engine, error) {
	if c.RuntimeLibrary == "" || c.ModelDirectory == "" {
		return nil, errors.New("OCR_RUNTIME_LIBRARY and OCR_MODEL_DIRECTORY are required unless PROCESS_ROLE is api")
	}
	return ocr.NewEngine(ocr.Config{RuntimeLibraryPath: c.RuntimeLibrary, ModelDirectory: c.ModelDirectory})
}
