// Package devenv holds the settings and stand-ins of the dev server and the tests.
package devenv

import (
	"maps"
	"os"

	"github.com/caarlos0/env/v11"

	"larderly/server/internal/app"
)

const raisedRateLimit = "1000000"

// LoadConfig returns the development settings. The environment overrides all but the database and the bucket.
func LoadConfig(databaseURL string, bucket *Bucket) (app.Config, error) {
	variables := map[string]string{
		"TOKEN_SIGNING_KEY":         "development-only-token-signing-key",
		"RATE_LIMIT_SIGN_UP":        raisedRateLimit,
		"RATE_LIMIT_SIGN_IN":        raisedRateLimit,
		"RATE_LIMIT_PASSWORD_RESET": raisedRateLimit,
		"RATE_LIMIT_INVITE_CODE":    raisedRateLimit,
		"RATE_LIMIT_INVITE_MAIL":    raisedRateLimit,
		"RATE_LIMIT_UPLOAD":         raisedRateLimit,
		"RATE_LIMIT_ASSISTANT":      raisedRateLimit,
	}
	maps.Copy(variables, env.ToMap(os.Environ()))
	maps.Copy(variables, map[string]string{
		"DATABASE_URL":         databaseURL,
		"S3_ENDPOINT":          bucket.URL,
		"S3_BUCKET":            bucketName,
		"S3_ACCESS_KEY_ID":     "development",
		"S3_SECRET_ACCESS_KEY": "development",
	})
	return env.ParseAsWithOptions[app.Config](env.Options{Environment: variables})
}
