package ocr

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the JPEG decoder.
	_ "image/png"  // Registers the PNG decoder.
	"io"

	"github.com/disintegration/imaging"
)

const maxPixelCount = 16_000_000

var (
	// ErrUnsupportedFormat means that the data does not start with a valid JPEG or PNG header.
	ErrUnsupportedFormat = errors.New("ocr: image is not a JPEG or PNG")
	// ErrTooManyPixels means that the image has more than 16 million pixels.
	ErrTooManyPixels = errors.New("ocr: image has too many pixels")
	// ErrUnreadableImage means that the header is valid but the pixel data is truncated or corrupt.
	ErrUnreadableImage = errors.New("ocr: image cannot be decoded")
)

// ValidateImage checks the format and dimensions in an image's header, without decoding its pixels.
func ValidateImage(reader io.Reader) (contentType string, err error) {
	header, format, err := image.DecodeConfig(reader)
	if err != nil || (format != "jpeg" && format != "png") || header.Width == 0 || header.Height == 0 {
		return "", ErrUnsupportedFormat
	}
	if header.Width > maxPixelCount/header.Height {
		return "", fmt.Errorf("%w: %d x %d exceeds %d", ErrTooManyPixels, header.Width, header.Height, maxPixelCount)
	}
	return "image/" + format, nil
}

// decodeImage returns the brightness of each pixel, with the EXIF orientation applied.
func decodeImage(data []byte) (*image.Gray, error) {
	if _, err := ValidateImage(bytes.NewReader(data)); err != nil {
		return nil, err
	}
	decoded, err := imaging.Decode(bytes.NewReader(data), imaging.AutoOrientation(true))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUnreadableImage, err)
	}
	return convertToGray(decoded), nil
}

// convertToGray makes transparent areas white.
func convertToGray(source image.Image) *image.Gray {
	if jpeg, isYCbCr := source.(*image.YCbCr); isYCbCr {
		return &image.Gray{Pix: jpeg.Y, Stride: jpeg.YStride, Rect: jpeg.Rect}
	}
	translucent := imaging.Grayscale(source)
	gray := image.NewGray(translucent.Rect)
	for index := range gray.Pix {
		darkness, opacity := float32(255-translucent.Pix[4*index]), float32(translucent.Pix[4*index+3])/255
		gray.Pix[index] = 255 - uint8(darkness*opacity)
	}
	return gray
}
