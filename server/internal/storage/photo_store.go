// Package storage keeps receipt photos in an S3-compatible bucket.
package storage

import (
	"context"
	"fmt"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/google/uuid"
)

const requestTimeout = 30 * time.Second

// Config holds the settings of an S3-compatible bucket.
type Config struct {
	Endpoint        string `env:"ENDPOINT,notEmpty"`
	Region          string `env:"REGION" envDefault:"us-east-1"`
	Bucket          string `env:"BUCKET,notEmpty"`
	AccessKeyID     string `env:"ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY,notEmpty"`
}

// PhotoStore reads and writes the objects of one bucket.
type PhotoStore struct {
	client *s3.Client
	bucket string
}

// Photo is a stored object. The caller closes Body.
type Photo struct {
	Body        io.ReadCloser
	ContentType string
	ByteCount   int64
}

// NewPhotoStore returns a store that uses only the credentials in config.
func NewPhotoStore(config Config) *PhotoStore {
	client := s3.New(s3.Options{
		BaseEndpoint: &config.Endpoint,
		Region:       config.Region,
		UsePathStyle: true,
		Credentials:  credentials.NewStaticCredentialsProvider(config.AccessKeyID, config.SecretAccessKey, ""),
		HTTPClient:   awshttp.NewBuildableClient().WithTimeout(requestTimeout),
		// Some compatible servers reject the checksum trailer that the SDK otherwise sends.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &PhotoStore{client: client, bucket: config.Bucket}
}

// FormatHouseholdPrefix returns the key prefix of all photos of a household.
func FormatHouseholdPrefix(householdID uuid.UUID) string {
	return "receipts/" + householdID.String() + "/"
}

// FormatReceiptPrefix returns the key prefix of a receipt's photos. The rest of a key is the photo's hash.
func FormatReceiptPrefix(householdID, receiptID uuid.UUID) string {
	return FormatHouseholdPrefix(householdID) + receiptID.String() + "/"
}

// PutPhoto stores body under key.
func (s *PhotoStore) PutPhoto(ctx context.Context, key, contentType string, body io.ReadSeeker) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket: &s.bucket, Key: &key, ContentType: &contentType, Body: body,
	})
	if err != nil {
		return fmt.Errorf("put object %s: %w", key, err)
	}
	return nil
}

// GetPhoto opens the object under key.
func (s *PhotoStore) GetPhoto(ctx context.Context, key string) (Photo, error) {
	object, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &key})
	if err != nil {
		return Photo{}, fmt.Errorf("get object %s: %w", key, err)
	}
	return Photo{
		Body:        object.Body,
		ContentType: aws.ToString(object.ContentType),
		ByteCount:   aws.ToInt64(object.ContentLength),
	}, nil
}

// DeletePhotos deletes every object whose key starts with prefix.
func (s *PhotoStore) DeletePhotos(ctx context.Context, prefix string) error {
	paginator := s3.NewListObjectsV2Paginator(s.client, &s3.ListObjectsV2Input{Bucket: &s.bucket, Prefix: &prefix})
	for paginator.HasMorePages() {
		page, err := paginator.NextPage(ctx)
		if err != nil {
			return fmt.Errorf("list objects under %s: %w", prefix, err)
		}
		for _, object := range page.Contents {
			if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: object.Key}); err != nil {
				return fmt.Errorf("delete object %s: %w", aws.ToString(object.Key), err)
			}
		}
	}
	return nil
}
