//go:build ocr

package apitest

import (
	"os"
	"testing"

	"larderly/server/internal/api"
	"larderly/server/internal/app"
	"larderly/server/internal/ocr"
)

func readSamplePhoto(t *testing.T) []byte {
	photo, err := os.ReadFile("../../../dev/sampleReceipts/six-items.jpg")
	requireNoError(t, err)
	return photo
}

// startOCRServer is serial, because a process holds one OCR engine at a time.
func startOCRServer(t *testing.T) *testServer {
	engine, err := ocr.NewEngine(ocr.Config{RuntimeLibraryPath: os.Getenv("OCR_RUNTIME_LIBRARY"), ModelDirectory: os.Getenv("OCR_MODEL_DIRECTORY")})
	requireNoError(t, err)
	t.Cleanup(func() { requireNoError(t, engine.Close()) })
	return startSerialServer(t, func(_ *app.Config, adapters *app.Adapters) { adapters.Recognizer = engine })
}

// withOrientation returns a JPEG that has an EXIF segment with the given orientation.
func withOrientation(jpeg []byte, orientation byte) []byte {
	segment := "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01" +
		"\x01\x12\x00\x03\x00\x00\x00\x01\x00" + string(orientation) + "\x00\x00\x00\x00\x00\x00"
	return []byte(string(jpeg[:2]) + segment + string(jpeg[2:]))
}

// Regression case 5: a rotated copy of a confirmed receipt has the same lines and is a duplicate.
func TestRotatedCopiesAreDuplicates(t *testing.T) {
	owner := startOCRServer(t).createOwner()
	photo := readSamplePhoto(t)
	owner.confirmReceipt(owner.scanImages(photo)).requireSuccess()

	for _, orientation := range []byte{3, 6, 8} {
		receipt := owner.scanImages(withOrientation(photo, orientation))

		requireEqual(t, 6, len(receipt.Lines))
		requireEqual(t, 409, owner.confirmReceipt(receipt).status)
	}
}

// Regression case 6: a truncated JPEG fails and does not stay in parsing.
func TestTruncatedJPEGFails(t *testing.T) {
	photo := readSamplePhoto(t)

	receipt := startOCRServer(t).createOwner().scanImages(photo[:len(photo)/2])

	requireEqual(t, api.ReceiptStatusFailed, receipt.Status)
}
