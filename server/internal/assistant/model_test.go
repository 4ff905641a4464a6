package assistant

import (
	"testing"
	"time"
)

func TestModelConfigRefusesUnusableSettings(t *testing.T) {
	for name, config := range map[string]ModelConfig{
		"no scheme":  {URL: "127.0.0.1:11434/v1", Name: "model", Timeout: time.Second},
		"no name":    {URL: "http://127.0.0.1:11434/v1", Timeout: time.Second},
		"no timeout": {URL: "http://127.0.0.1:11434/v1", Name: "model"},
	} {
		if config.Validate() == nil {
			t.Errorf("%s: Validate() = nil, expected an error", name)
		}
	}
}
