package receipt

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"io"
	"mime/multipart"

	"github.com/google/uuid"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/calendar"
	"larderly/server/internal/database"
	"larderly/server/internal/ocr"
	"larderly/server/internal/problem"
	"larderly/server/internal/storage"
)

// The limits of one upload.
const (
	MaxImageCount = 4
	MaxImageBytes = 10 << 20
)

// Upload is a request to parse the photos of one receipt.
type Upload struct {
	ID uuid.UUID
	// CapturedOn is nil for today in the household's time zone.
	CapturedOn *calendar.Date
	Images     []*multipart.FileHeader
}

// Create stores the photos, then writes the receipt and its parsing job in one transaction.
// A retry with the same id returns the stored receipt.
func (s *Service) Create(ctx context.Context, caller auth.Caller, upload Upload) (api.ReceiptSummary, error) {
	row, err := s.DB.GetReceipt(ctx, caller.HouseholdID, upload.ID)
	if !database.IsNoRows(err) {
		return summarizeReceipt(row), err
	}
	imageHashes, err := s.storeImages(ctx, storage.FormatReceiptPrefix(caller.HouseholdID, upload.ID), upload.Images)
	if err != nil {
		return api.ReceiptSummary{}, err
	}
	err = s.DB.RunHouseholdTx(ctx, caller.HouseholdID, s.Clock, func(tx *database.HouseholdTx) error {
		capturedOn, err := calendar.DateIn(tx.Now, tx.Household.TimeZone)
		if err != nil {
			return err
		}
		// A device in another time zone may be one day ahead. Any later date comes from a wrong clock.
		if upload.CapturedOn != nil && capturedOn.DaysUntil(*upload.CapturedOn) <= 1 {
			capturedOn = *upload.CapturedOn
		}
		insertedCount, err := tx.CreateReceipt(ctx, database.CreateReceiptParams{
			ID:          upload.ID,
			HouseholdID: caller.HouseholdID,
			UploadedBy:  &caller.UserID,
			ImageHashes: imageHashes,
			PurchasedOn: capturedOn,
			CreatedAt:   tx.Now,
		})
		if err != nil {
			return err
		}
		if insertedCount > 0 {
			if _, err := s.Jobs.InsertTx(ctx, tx.Driver, ParseArgs{ReceiptID: upload.ID}, nil); err != nil {
				return err
			}
		}
		row, err = getReceipt(ctx, tx.Queries, caller.HouseholdID, upload.ID)
		return err
	})
	return summarizeReceipt(row), err
}

// storeImages stores nothing unless every image is valid. It returns the images' hashes.
func (s *Service) storeImages(ctx context.Context, keyPrefix string, images []*multipart.FileHeader) ([]string, error) {
	if len(images) == 0 || len(images) > MaxImageCount {
		return nil, problem.New(problem.InvalidRequest, "a receipt has 1 to %d image parts, got %d", MaxImageCount, len(images))
	}
	hashes, contentTypes := make([]string, len(images)), make([]string, len(images))
	files := make([]multipart.File, len(images))
	for index, image := range images {
		if image.Size > MaxImageBytes {
			return nil, problem.New(problem.PayloadTooLarge, "an image is at most %d MB", MaxImageBytes>>20)
		}
		file, err := image.Open()
		if err != nil {
			return nil, err
		}
		defer file.Close()
		files[index] = file
		if hashes[index], contentTypes[index], err = inspectImage(file); err != nil {
			return nil, err
		}
	}
	for index, file := range files {
		body := io.NewSectionReader(file, 0, images[index].Size)
		if err := s.Photos.PutPhoto(ctx, keyPrefix+hashes[index], contentTypes[index], body); err != nil {
			return nil, err
		}
	}
	return hashes, nil
}

// inspectImage checks the image's header without decoding its pixels.
func inspectImage(file io.Reader) (hash, contentType string, err error) {
	hasher := sha256.New()
	contentType, err = ocr.ValidateImage(io.TeeReader(file, hasher))
	if errors.Is(err, ocr.ErrTooManyPixels) {
		return "", "", problem.New(problem.PayloadTooLarge, "an image is at most 16 megapixels")
	}
	if err != nil {
		return "", "", problem.New(problem.UnsupportedImage, "an image must be a valid JPEG or PNG")
	}
	if _, err := io.Copy(hasher, file); err != nil {
		return "", "", err
	}
	return hex.EncodeToString(hasher.Sum(nil)), contentType, nil
}
