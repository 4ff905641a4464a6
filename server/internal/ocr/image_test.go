package ocr

import (
	"bytes"
	"errors"
	"image"
	"image/color"
	"testing"

	"github.com/disintegration/imaging"
)

func encodeImage(t testing.TB, pixels image.Image, format imaging.Format) []byte {
	t.Helper()
	var buffer bytes.Buffer
	if err := imaging.Encode(&buffer, pixels, format); err != nil {
		t.Fatal(err)
	}
	return buffer.Bytes()
}

// addExifOrientation inserts an EXIF segment that holds only the orientation tag into a JPEG.
func addExifOrientation(jpeg []byte, orientation byte) []byte {
	segment := "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00" +
		string(orientation) + "\x00\x00\x00\x00\x00\x00"
	return bytes.Join([][]byte{jpeg[:2], []byte(segment), jpeg[2:]}, nil)
}

// Regression case 6: a PNG is accepted, and a HEIC is refused whatever its file name.
func TestValidateImage(t *testing.T) {
	pixels := imaging.New(8, 8, color.White)
	cases := map[string]struct {
		data        []byte
		contentType string
		err         error
	}{
		"JPEG":      {data: encodeImage(t, pixels, imaging.JPEG), contentType: "image/jpeg"},
		"PNG":       {data: encodeImage(t, pixels, imaging.PNG), contentType: "image/png"},
		"GIF":       {data: encodeImage(t, pixels, imaging.GIF), err: ErrUnsupportedFormat},
		"HEIC":      {data: []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"), err: ErrUnsupportedFormat},
		"empty":     {err: ErrUnsupportedFormat},
		"too large": {data: encodeImage(t, image.NewGray(image.Rect(0, 0, 4001, 4000)), imaging.JPEG), err: ErrTooManyPixels},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			contentType, err := ValidateImage(bytes.NewReader(testCase.data))

			if contentType != testCase.contentType || !errors.Is(err, testCase.err) {
				t.Errorf("result = %q, %v, expected %q, %v", contentType, err, testCase.contentType, testCase.err)
			}
		})
	}
}

// Regression case 6: a truncated JPEG fails with an error that a retry cannot change.
func TestDecodeImageRejectsATruncatedJPEG(t *testing.T) {
	data := encodeImage(t, imaging.New(400, 400, color.White), imaging.JPEG)

	if _, err := decodeImage(data[:len(data)/2]); !errors.Is(err, ErrUnreadableImage) {
		t.Errorf("error = %v, expected ErrUnreadableImage", err)
	}
}

func TestDecodeImageAppliesExifOrientation(t *testing.T) {
	pixels, err := decodeImage(addExifOrientation(encodeImage(t, imaging.New(40, 10, color.White), imaging.JPEG), 6))
	if err != nil {
		t.Fatal(err)
	}

	if size := pixels.Rect.Size(); size != image.Pt(10, 40) {
		t.Errorf("size = %v, expected (10,40)", size)
	}
}

func TestDecodeImageMakesTransparentPixelsWhite(t *testing.T) {
	pixels, err := decodeImage(encodeImage(t, imaging.New(4, 4, color.Transparent), imaging.PNG))
	if err != nil {
		t.Fatal(err)
	}

	if actual := pixels.GrayAt(2, 2); actual.Y != 255 {
		t.Errorf("pixel = %v, expected white", actual)
	}
}
