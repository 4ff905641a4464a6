//go:build ocr

package ocr

import (
	"context"
	"errors"
	"fmt"
	"image"
	"image/color"
	"math"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/google/go-cmp/cmp"
	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/gomono"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"
)

var testProducts = []string{"FRESH EGGS", "SKIMMED MILK", "BABY SPINACH", "CHICKEN BREAST", "MATURE CHEDDAR", "GREEN BEANS"}

func openEngine(t testing.TB) *Engine {
	t.Helper()
	engine, err := NewEngine(Config{RuntimeLibraryPath: os.Getenv("OCR_RUNTIME_LIBRARY"), ModelDirectory: os.Getenv("OCR_MODEL_DIRECTORY")})
	if err != nil {
		t.Fatalf("create engine from OCR_RUNTIME_LIBRARY and OCR_MODEL_DIRECTORY: %v", err)
	}
	t.Cleanup(func() {
		if err := engine.Close(); err != nil {
			t.Error(err)
		}
	})
	return engine
}

// drawReceipt prints lineCount products and prices, and returns their words in reading order.
func drawReceipt(t testing.TB, lineCount, lineHeight int, paper color.Color) (pixels *image.NRGBA, words []string) {
	t.Helper()
	typeface, err := opentype.Parse(gomono.TTF)
	if err != nil {
		t.Fatal(err)
	}
	face, err := opentype.NewFace(typeface, &opentype.FaceOptions{Size: 34, DPI: 72})
	if err != nil {
		t.Fatal(err)
	}
	pixels = imaging.New(800, lineCount*lineHeight, paper)
	for index := range lineCount {
		name, price := testProducts[index%len(testProducts)], fmt.Sprintf("%d.%d5", 1+index/9, 1+index%9)
		drawer := font.Drawer{Dst: pixels, Src: image.Black, Face: face, Dot: fixed.P(60, index*lineHeight+lineHeight*2/3)}
		drawer.DrawString(fmt.Sprintf("%-28s%s", name, price))
		words = append(words, strings.Fields(name+" "+price)...)
	}
	return pixels, words
}

func assertRecognized(t *testing.T, engine *Engine, imageData []byte, expected []string) {
	t.Helper()
	boxes, err := engine.Recognize(t.Context(), imageData)
	if err != nil {
		t.Fatal(err)
	}
	slices.SortFunc(boxes, func(a, b TextBox) int {
		if math.Abs(a.CenterY-b.CenterY) < a.Height/2 {
			return int(a.CenterX - b.CenterX)
		}
		return int(a.CenterY - b.CenterY)
	})
	var actual []string
	for _, box := range boxes {
		actual = append(actual, strings.Fields(strings.ToUpper(box.Text))...)
	}
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("words mismatch (-expected +actual):\n%s", diff)
	}
}

// Regression case 5: every EXIF orientation gives the same lines, and so does a rotation with no tag.
func TestRecognizeReadsEveryRotation(t *testing.T) {
	engine := openEngine(t)
	upright, words := drawReceipt(t, 6, 60, color.White)
	for orientation, stored := range map[byte]*image.NRGBA{
		1: upright, 3: imaging.Rotate180(upright), 6: imaging.Rotate90(upright), 8: imaging.Rotate270(upright),
	} {
		jpeg := encodeImage(t, stored, imaging.JPEG)
		t.Run(fmt.Sprintf("orientation %d tagged", orientation), func(t *testing.T) {
			assertRecognized(t, engine, addExifOrientation(jpeg, orientation), words)
		})
		t.Run(fmt.Sprintf("orientation %d untagged", orientation), func(t *testing.T) {
			assertRecognized(t, engine, jpeg, words)
		})
	}
}

// Regression case 6: a PNG is read, even when its paper is transparent.
func TestRecognizeReadsATransparentPNG(t *testing.T) {
	pixels, words := drawReceipt(t, 6, 60, color.Transparent)

	assertRecognized(t, openEngine(t), encodeImage(t, pixels, imaging.PNG), words)
}

// Regression case 7: all 60 lines of an 800 x 6000 px receipt are read.
func TestRecognizeReadsATallReceipt(t *testing.T) {
	pixels, words := drawReceipt(t, 60, 100, color.White)

	assertRecognized(t, openEngine(t), encodeImage(t, pixels, imaging.JPEG), words)
}

func TestRecognizeReadsPrintThatIsTooSmallForTheCoarseSurvey(t *testing.T) {
	receipt, words := drawReceipt(t, 12, 40, color.White)
	photo := imaging.PasteCenter(imaging.New(3600, 3600, color.White), receipt)

	assertRecognized(t, openEngine(t), encodeImage(t, photo, imaging.JPEG), words)
}

func TestRecognizeReadsALineOfSmallerPrint(t *testing.T) {
	receipt, words := drawReceipt(t, 30, 50, color.White)
	line, lineWords := drawReceipt(t, 1, 50, color.White)
	photo := imaging.Paste(imaging.New(800, 1560, color.White), receipt, image.Point{})
	photo = imaging.Paste(photo, imaging.Resize(line, 400, 0, imaging.Lanczos), image.Pt(30, 1510))

	assertRecognized(t, openEngine(t), encodeImage(t, photo, imaging.JPEG), slices.Concat(words, lineWords))
}

func TestRecognizeReturnsNoBoxesWithoutText(t *testing.T) {
	engine := openEngine(t)
	for _, size := range []image.Point{{1, 1}, {600, 800}, {1, 60_000}} {
		t.Run(size.String(), func(t *testing.T) {
			assertRecognized(t, engine, encodeImage(t, imaging.New(size.X, size.Y, color.White), imaging.PNG), nil)
		})
	}
}

func TestRecognizeStopsWhenTheContextIsCancelled(t *testing.T) {
	pixels, _ := drawReceipt(t, 6, 60, color.White)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	if _, err := openEngine(t).Recognize(ctx, encodeImage(t, pixels, imaging.JPEG)); !errors.Is(err, context.Canceled) {
		t.Errorf("error = %v, expected context.Canceled", err)
	}
}

func TestFuseBlocksKeepsTheModelsOutput(t *testing.T) {
	openEngine(t)
	files, err := readModelFiles(os.Getenv("OCR_MODEL_DIRECTORY"))
	if err != nil {
		t.Fatal(err)
	}
	drawn, _ := drawReceipt(t, 1, 60, color.White)
	pixels := convertToGray(drawn)
	area := region{center: point{200, 30}, width: 400, height: 60}
	for outputName, testCase := range map[string]struct {
		original []byte
		input    planarImage
	}{
		detectorOutputName:   {files.detector, detectorNormalization.apply(sampleRegion(pixels, area, 384, 64))},
		recognizerOutputName: {files.recognizer, recognizerNormalization.apply(rereadFormat.cropRegion(page{pixels: pixels}, area))},
	} {
		fused, err := rewriteGraph(testCase.original, outputName, fuseBlocks)
		if err != nil {
			t.Fatal(err)
		}
		expected, actual := runModel(t, testCase.original, outputName, testCase.input), runModel(t, fused, outputName, testCase.input)
		if !slices.EqualFunc(expected, actual, func(a, b float32) bool { return math.Abs(float64(a-b)) < 0.001 }) {
			t.Errorf("output %s of the fused model differs from the original by 0.001 or more", outputName)
		}
	}
}

func TestRestrictClassesKeepsTheMostProbableClass(t *testing.T) {
	latin := openEngine(t).recognizer.alphabet
	files, err := readModelFiles(os.Getenv("OCR_MODEL_DIRECTORY"))
	if err != nil {
		t.Fatal(err)
	}
	restricted, err := rewriteGraph(files.recognizer, recognizerOutputName, func(nodes []node) []node {
		return restrictClasses(nodes, latin.modelClasses)
	})
	if err != nil {
		t.Fatal(err)
	}
	drawn, _ := drawReceipt(t, 1, 60, color.White)
	crop := rereadFormat.cropRegion(page{pixels: convertToGray(drawn)}, region{center: point{160, 30}, width: 230, height: 44})
	input, stepCount := recognizerNormalization.apply(crop), crop.width/recognizerStride

	published, reduced := runModel(t, files.recognizer, recognizerOutputName, input), runModel(t, restricted, recognizerOutputName, input)

	var expected, actual []int
	for classes := range slices.Chunk(published, len(published)/stepCount) {
		expected = append(expected, slices.Index(classes, slices.Max(classes)))
	}
	for classes := range slices.Chunk(reduced, len(latin.modelClasses)) {
		actual = append(actual, int(latin.modelClasses[slices.Index(classes, slices.Max(classes))]))
	}
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("classes mismatch (-expected +actual):\n%s", diff)
	}
}

func runModel(t *testing.T, onnxData []byte, outputName string, input planarImage) (output []float32) {
	t.Helper()
	loaded, err := newModel(onnxData, outputName, 1)
	if err != nil {
		t.Fatal(err)
	}
	if err := errors.Join(loaded.run(input, func(values []float32) { output = slices.Clone(values) }), loaded.close()); err != nil {
		t.Fatal(err)
	}
	return output
}

func BenchmarkRecognize(b *testing.B) {
	engine := openEngine(b)
	pixels, _ := drawReceipt(b, 30, 50, color.White)
	jpeg := encodeImage(b, pixels, imaging.JPEG)
	for b.Loop() {
		if _, err := engine.Recognize(b.Context(), jpeg); err != nil {
			b.Fatal(err)
		}
	}
}
