package apitest

import (
	"bytes"
	"context"
	"crypto/rand"
	"fmt"
	"image"
	"image/png"
	"io/fs"
	"mime/multipart"
	"path/filepath"
	"strings"
	"sync"

	"larderly/server/internal/api"
	"larderly/server/internal/ocr"
)

// In a row, "|" separates the description from the price.
var sixItemRows = []string{
	"CORNER MARKET",
	"FREE RANGE EGGS 6PK|1.95",
	"WHOLE MILK 2L|1.65",
	"SPINACH 200G|1.50",
	"CHICKEN BREAST 500G|4.50",
	"MATURE CHEDDAR 350G|3.20",
	"BASMATI RICE 1KG|2.10",
	"TOTAL|14.90",
}

// testRecognizer stands in for OCR: it returns the rows that were registered for an image.
type testRecognizer struct {
	rowsByImage sync.Map
}

func (r *testRecognizer) Recognize(_ context.Context, imageData []byte) ([]ocr.TextBox, error) {
	rows, isRegistered := r.rowsByImage.Load(string(imageData))
	if !isRegistered {
		return nil, ocr.ErrUnreadableImage
	}
	const characterWidth, rowHeight, rightEdge = 12, 30, 500
	var boxes []ocr.TextBox
	for rowIndex, row := range rows.([]string) {
		for columnIndex, text := range strings.Split(row, "|") {
			width := float64(len(text) * characterWidth)
			box := ocr.TextBox{Text: text, CenterX: width / 2, CenterY: float64(rowIndex * rowHeight), Width: width, Height: 24, Confidence: 1}
			if columnIndex > 0 {
				box.CenterX = rightEdge - width/2
			}
			boxes = append(boxes, box)
		}
	}
	return boxes, nil
}

func encodeRandomPNG(t failer) []byte {
	pixels := image.NewGray(image.Rect(0, 0, 4, 4))
	rand.Read(pixels.Pix)
	var encoded bytes.Buffer
	requireNoError(t, png.Encode(&encoded, pixels))
	return encoded.Bytes()
}

// createPhoto returns a new image that the server reads as rows.
func (s *testServer) createPhoto(rows ...string) []byte {
	photo := encodeRandomPNG(s.t)
	s.recognizer.rowsByImage.Store(string(photo), rows)
	return photo
}

func (s *testServer) countStoredPhotos() (photoCount int) {
	_ = filepath.WalkDir(filepath.Join(s.bucketDirectory, "buckets"), func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			photoCount++
		}
		return nil
	})
	return photoCount
}

func (c *client) upload(formFields fields, images ...[]byte) response {
	c.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for _, imageData := range images {
		part, err := form.CreateFormFile("image", "receipt.jpg")
		requireNoError(c.t, err)
		_, err = part.Write(imageData)
		requireNoError(c.t, err)
	}
	for name, value := range formFields {
		requireNoError(c.t, form.WriteField(name, fmt.Sprint(value)))
	}
	requireNoError(c.t, form.Close())
	return c.sendBytes("POST", "/receipts", form.FormDataContentType(), body.Bytes())
}

func (c *client) waitForReceipt(uploadResponse response) (receipt api.Receipt) {
	c.t.Helper()
	path := "/receipts/" + decodeBody[api.ReceiptSummary](uploadResponse).ID.String()
	waitUntil(c.t, "the receipt is parsed", func() bool {
		receipt = decodeBody[api.Receipt](c.get(path))
		return receipt.Status != api.ReceiptStatusQueued && receipt.Status != api.ReceiptStatusParsing
	})
	return receipt
}

func (c *client) scanImages(images ...[]byte) api.Receipt {
	c.t.Helper()
	return c.waitForReceipt(c.upload(nil, images...))
}

func (c *client) scanRows(rows ...string) api.Receipt {
	c.t.Helper()
	return c.scanImages(c.server.createPhoto(rows...))
}

func formatReceiptPath(receipt api.Receipt) string {
	return "/receipts/" + receipt.ID.String()
}

func (c *client) confirmReceipt(receipt api.Receipt, overrides ...fields) response {
	c.t.Helper()
	return c.send("POST", formatReceiptPath(receipt)+"/confirm", fields{"lines": receipt.Lines}.with(overrides...))
}

func (c *client) addReceipt(rows ...string) api.Receipt {
	c.t.Helper()
	return decodeBody[api.Receipt](c.confirmReceipt(c.scanRows(rows...)))
}
