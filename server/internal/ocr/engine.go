// Package ocr finds and recognises the text in a photo with the PP-OCRv4 models on ONNX Runtime.
//
// Importing the package needs cgo. The runtime library and the models are needed only by NewEngine.
package ocr

import (
	"context"
	"errors"
	"fmt"
	"os"
	"runtime"

	ort "github.com/yalue/onnxruntime_go"
)

// maxWorkerCount bounds the concurrent model runs, because each one adds to the peak memory.
const maxWorkerCount = 4

// TextBox is one run of text. Coordinates are in pixels, with x along the reading direction.
type TextBox struct {
	Text             string
	CenterX, CenterY float64
	Width, Height    float64
	// Angle is the clockwise tilt of the baseline in radians.
	Angle float64
	// Confidence is the mean probability of the characters, from 0 to 1.
	Confidence float64
}

// Config locates the files that an Engine loads. Both fields are required.
type Config struct {
	// RuntimeLibraryPath is the path of the ONNX Runtime shared library.
	RuntimeLibraryPath string
	// ModelDirectory holds the detector, the recogniser and the character dictionary.
	ModelDirectory string
}

// Engine reads the text in images. A process has at most one open Engine, because ONNX Runtime's
// environment is global.
type Engine struct {
	detector   *detector
	recognizer *recognizer
}

// NewEngine loads the runtime library and the models, and verifies the SHA-256 hash of each model file.
func NewEngine(config Config) (*Engine, error) {
	if config.RuntimeLibraryPath == "" || config.ModelDirectory == "" {
		return nil, errors.New("ocr: Config.RuntimeLibraryPath and Config.ModelDirectory are required")
	}
	files, err := readModelFiles(config.ModelDirectory)
	if err != nil {
		return nil, fmt.Errorf("ocr: %w", err)
	}
	// Releases after 1.27 send telemetry unless this variable is set before initialisation.
	if err := os.Setenv("ORT_DISABLE_TELEMETRY", "1"); err != nil {
		return nil, fmt.Errorf("ocr: disable telemetry: %w", err)
	}
	ort.SetSharedLibraryPath(config.RuntimeLibraryPath)
	if err := ort.InitializeEnvironment(ort.WithLogLevelError()); err != nil {
		return nil, fmt.Errorf("ocr: load runtime library %s: %w", config.RuntimeLibraryPath, err)
	}
	if err := registerSharedArena(); err != nil {
		return nil, errors.Join(fmt.Errorf("ocr: register memory arena: %w", err), ort.DestroyEnvironment())
	}
	workerCount := min(runtime.GOMAXPROCS(0), maxWorkerCount)
	detector, err := newDetector(files.detector, workerCount)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("ocr: create detector: %w", err), ort.DestroyEnvironment())
	}
	recognizer, err := newRecognizer(files.recognizer, string(files.dictionary), workerCount)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("ocr: create recogniser: %w", err), detector.model.close(), ort.DestroyEnvironment())
	}
	return &Engine{detector: detector, recognizer: recognizer}, nil
}

// Recognize returns the text boxes, in no particular order, of a JPEG or PNG image in any of the four
// rotations. It returns the errors of ValidateImage, and ErrUnreadableImage when the pixels cannot be
// decoded. One call uses several cores, so callers run one at a time.
func (e *Engine) Recognize(ctx context.Context, imageData []byte) ([]TextBox, error) {
	source, err := decodeImage(imageData)
	if err != nil {
		return nil, err
	}
	upright, err := e.findUprightPage(ctx, source)
	if err != nil {
		return nil, fmt.Errorf("ocr: find text: %w", err)
	}
	boxes, err := e.readPage(ctx, upright)
	if err != nil {
		return nil, fmt.Errorf("ocr: read text: %w", err)
	}
	return boxes, nil
}

// Close releases the models and the runtime environment.
func (e *Engine) Close() error {
	return errors.Join(e.detector.model.close(), e.recognizer.model.close(), ort.DestroyEnvironment())
}
