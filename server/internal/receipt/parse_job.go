package receipt

import (
	"cmp"
	"context"
	"errors"
	"io"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"github.com/shopspring/decimal"

	"larderly/server/internal/api"
	"larderly/server/internal/calendar"
	"larderly/server/internal/database"
	"larderly/server/internal/ocr"
	"larderly/server/internal/receiptparser"
	"larderly/server/internal/storage"
)

const (
	// ParseQueue runs one job at a time in each process, since one job uses every core.
	ParseQueue = "receipts"

	maxLines = 300
	// The attempts span an outage of about two minutes. The receipt then fails, and keeps its photos.
	maxParseAttempts = 10
	parseRetryDelay  = 10 * time.Second
)

// Recognizer finds the text in an image.
type Recognizer interface {
	Recognize(ctx context.Context, imageData []byte) ([]ocr.TextBox, error)
}

// ParseArgs is the job that turns a receipt's photos into lines.
type ParseArgs struct {
	ReceiptID uuid.UUID `json:"receiptId"`
}

// Kind implements river.JobArgs.
func (ParseArgs) Kind() string { return "parse_receipt" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (ParseArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: ParseQueue, MaxAttempts: maxParseAttempts}
}

// ParseWorker runs ParseArgs jobs. Running one twice has no further effect.
type ParseWorker struct {
	river.WorkerDefaults[ParseArgs]
	Service    *Service
	Recognizer Recognizer
	Parser     *receiptparser.Parser
}

// NextRetry implements river.Worker.
func (w *ParseWorker) NextRetry(*river.Job[ParseArgs]) time.Time {
	return time.Now().Add(parseRetryDelay)
}

// Work implements river.Worker.
func (w *ParseWorker) Work(ctx context.Context, job *river.Job[ParseArgs]) error {
	db := w.Service.DB
	receipt, err := db.StartReceiptParsing(ctx, w.Service.Clock(), job.Args.ReceiptID)
	if database.IsNoRows(err) {
		return nil // The receipt was deleted, or an earlier attempt finished it.
	}
	if err != nil {
		return err
	}
	err = w.parseReceipt(ctx, receipt)
	if err != nil && job.Attempt >= job.MaxAttempts {
		// ctx has expired if the attempt timed out.
		return errors.Join(err, db.FailReceiptParsing(context.WithoutCancel(ctx), receipt.ID, new(api.ReceiptFailureProcessingError)))
	}
	return err
}

func (w *ParseWorker) parseReceipt(ctx context.Context, receipt database.Receipt) error {
	db := w.Service.DB
	pages, err := w.recognizePages(ctx, receipt)
	if errors.Is(err, ocr.ErrUnreadableImage) {
		return db.FailReceiptParsing(ctx, receipt.ID, new(api.ReceiptFailureUnreadableImage))
	}
	if err != nil {
		return err
	}
	household, err := db.GetHousehold(ctx, receipt.HouseholdID)
	if err != nil {
		return err
	}
	// Until parsing finishes, PurchasedOn holds the capture date.
	parsed := w.Parser.Parse(pages, receiptparser.Options{Currency: household.Currency, CapturedOn: receipt.PurchasedOn.Time()})
	switch {
	case len(parsed.Lines) == 0:
		return db.FailReceiptParsing(ctx, receipt.ID, new(api.ReceiptFailureNoItems))
	case len(parsed.Lines) > maxLines:
		return db.FailReceiptParsing(ctx, receipt.ID, new(api.ReceiptFailureTooManyLines))
	default:
		return w.saveParsedReceipt(ctx, receipt, parsed)
	}
}

func (w *ParseWorker) recognizePages(ctx context.Context, receipt database.Receipt) ([][]ocr.TextBox, error) {
	pages := make([][]ocr.TextBox, len(receipt.ImageHashes))
	for index, hash := range receipt.ImageHashes {
		photo, err := w.Service.Photos.GetPhoto(ctx, storage.FormatReceiptPrefix(receipt.HouseholdID, receipt.ID)+hash)
		if err != nil {
			return nil, err
		}
		imageData, err := io.ReadAll(photo.Body)
		if err := errors.Join(err, photo.Body.Close()); err != nil {
			return nil, err
		}
		if pages[index], err = w.Recognizer.Recognize(ctx, imageData); err != nil {
			return nil, err
		}
	}
	return pages, nil
}

func (w *ParseWorker) saveParsedReceipt(ctx context.Context, receipt database.Receipt, parsed receiptparser.Receipt) error {
	if parsed.PurchasedAt != nil {
		receipt.PurchasedOn = calendar.DateOf(*parsed.PurchasedAt)
	}
	lines, err := w.Service.buildParsedLines(ctx, receipt, parsed.Lines)
	if err != nil {
		return err
	}
	result := database.FinishReceiptParsingParams{
		ID:                    receipt.ID,
		Total:                 parsed.Total,
		Adjustment:            new(computeAdjustment(parsed)),
		PurchasedOn:           receipt.PurchasedOn,
		IsPurchaseDatePrinted: parsed.PurchasedAt != nil,
		Fingerprint:           new(parsed.Signature.ComputeFingerprint()),
		Signature:             parsed.Signature,
		FoodLineCount:         countFoodLines(lines),
	}
	if parsed.StoreName != "" {
		result.StoreName = &parsed.StoreName
	}
	return w.Service.DB.RunTx(ctx, func(tx database.Tx) error {
		updatedCount, err := tx.FinishReceiptParsing(ctx, result)
		if err != nil || updatedCount == 0 {
			return err
		}
		return saveLines(ctx, tx, lines)
	})
}

// computeAdjustment returns what the receipt adds to its line prices to reach its total.
func computeAdjustment(parsed receiptparser.Receipt) decimal.Decimal {
	getAmount := func(amount *decimal.Decimal) decimal.Decimal { return *cmp.Or(amount, &decimal.Zero) }
	if !parsed.IsReconciled || parsed.Total == nil {
		return getAmount(parsed.Tax).Sub(getAmount(parsed.BasketDiscount))
	}
	// The parser has verified the lines, so the remainder also covers rounding and tax that the prices include.
	remainder := *parsed.Total
	for _, line := range parsed.Lines {
		remainder = remainder.Sub(getAmount(line.Price))
	}
	return remainder
}
