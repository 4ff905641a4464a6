package devenv

import (
	"fmt"
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
)

const bucketName = "larderly"

// Bucket is an S3 stand-in on a loopback port. It verifies no signatures.
type Bucket struct {
	*httptest.Server
}

// StartBucket serves the objects under directory, which it creates if needed.
func StartBucket(directory string) (*Bucket, error) {
	fileSystem, err := s3afero.FsPath(directory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, fmt.Errorf("open bucket directory %s: %w", directory, err)
	}
	backend, err := s3afero.MultiBucket(fileSystem)
	if err != nil {
		return nil, err
	}
	return &Bucket{Server: httptest.NewServer(gofakes3.New(backend, gofakes3.WithAutoBucket(true)).Server())}, nil
}
