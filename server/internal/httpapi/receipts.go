package httpapi

import (
	"context"
	"errors"
	"mime/multipart"
	"net/http"
	"net/url"

	"github.com/google/uuid"

	"larderly/server/internal/api"
	"larderly/server/internal/calendar"
	"larderly/server/internal/problem"
	"larderly/server/internal/receipt"
)

// maxUploadMemoryBytes is the part of an upload that is held in memory. The rest goes to temporary files.
const maxUploadMemoryBytes = 1 << 20

// UploadReceipt implements POST /receipts.
func (s *Server) UploadReceipt(ctx context.Context, request api.UploadReceiptRequestObject) (api.UploadReceiptResponseObject, error) {
	if err := s.limitCaller(ctx, "upload", s.RateLimits.Upload); err != nil {
		return nil, err
	}
	form, err := request.Body.ReadForm(maxUploadMemoryBytes)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, err
	}
	if err != nil {
		return nil, problem.New(problem.InvalidRequest, "the multipart body is malformed or incomplete")
	}
	defer form.RemoveAll()
	upload, err := parseUploadForm(form)
	if err != nil {
		return nil, err
	}
	summary, err := s.Receipts.Create(ctx, getCaller(ctx), upload)
	return api.UploadReceipt200JSONResponse(summary), err
}

func parseUploadForm(form *multipart.Form) (upload receipt.Upload, err error) {
	upload = receipt.Upload{ID: uuid.New(), Images: form.File["image"]}
	fields := url.Values(form.Value)
	if fields.Has("id") {
		if upload.ID, err = uuid.Parse(fields.Get("id")); err != nil {
			return upload, problem.New(problem.InvalidRequest, "id must be a UUID")
		}
	}
	if fields.Has("capturedOn") {
		capturedOn, err := calendar.ParseDate(fields.Get("capturedOn"))
		if err != nil {
			return upload, problem.New(problem.InvalidRequest, "capturedOn must be a YYYY-MM-DD date")
		}
		upload.CapturedOn = &capturedOn
	}
	return upload, nil
}

// ListReceipts implements GET /receipts.
func (s *Server) ListReceipts(ctx context.Context, request api.ListReceiptsRequestObject) (api.ListReceiptsResponseObject, error) {
	page := 1
	if request.Params.Page != nil {
		page = *request.Params.Page
	}
	list, err := s.Receipts.List(ctx, getCaller(ctx), page)
	return api.ListReceipts200JSONResponse(list), err
}

// GetReceipt implements GET /receipts/{id}.
func (s *Server) GetReceipt(ctx context.Context, request api.GetReceiptRequestObject) (api.GetReceiptResponseObject, error) {
	result, err := s.Receipts.Get(ctx, getCaller(ctx), request.RecordID)
	return api.GetReceipt200JSONResponse(result), err
}

// GetReceiptImage implements GET /receipts/{id}/images/{index}.
func (s *Server) GetReceiptImage(ctx context.Context, request api.GetReceiptImageRequestObject) (api.GetReceiptImageResponseObject, error) {
	photo, err := s.Receipts.GetPhoto(ctx, getCaller(ctx), request.RecordID, request.Index)
	return api.GetReceiptImage200ImageResponse{
		Body:          photo.Body,
		ContentType:   photo.ContentType,
		ContentLength: photo.ByteCount,
		// A cached copy would outlive the member's access.
		Headers: api.GetReceiptImage200ResponseHeaders{CacheControl: "no-store"},
	}, err
}

// ConfirmReceipt implements POST /receipts/{id}/confirm.
func (s *Server) ConfirmReceipt(ctx context.Context, request api.ConfirmReceiptRequestObject) (api.ConfirmReceiptResponseObject, error) {
	result, err := s.Receipts.Confirm(ctx, getCaller(ctx), request.RecordID, *request.Body)
	return api.ConfirmReceipt200JSONResponse(result), err
}

// UndoReceipt implements POST /receipts/{id}/undo.
func (s *Server) UndoReceipt(ctx context.Context, request api.UndoReceiptRequestObject) (api.UndoReceiptResponseObject, error) {
	result, err := s.Receipts.Undo(ctx, getCaller(ctx), request.RecordID)
	return api.UndoReceipt200JSONResponse(result), err
}

// DeleteReceipt implements DELETE /receipts/{id}.
func (s *Server) DeleteReceipt(ctx context.Context, request api.DeleteReceiptRequestObject) (api.DeleteReceiptResponseObject, error) {
	return api.DeleteReceipt204Response{}, s.Receipts.Delete(ctx, getCaller(ctx), request.RecordID)
}
