package receiptparser_test

import (
	"fmt"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/shopspring/decimal"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/namematch"
	"larderly/server/internal/ocr"
	"larderly/server/internal/receiptparser"
)

const (
	characterWidth = 12.0
	rowHeight      = 26.0
	columnCount    = 48
)

var captureDate = time.Date(2027, time.April, 10, 0, 0, 0, 0, time.UTC)

var loadParser = sync.OnceValues(func() (*receiptparser.Parser, error) {
	catalogue, err := ingredient.Load()
	if err != nil {
		return nil, err
	}
	return receiptparser.New(namematch.New(catalogue)), nil
})

// layOutPage returns the boxes of a printed page. Two spaces separate boxes, and the text after a "|" is
// aligned with the right margin.
func layOutPage(rows ...string) []ocr.TextBox {
	var boxes []ocr.TextBox
	for rowIndex, row := range rows {
		if left, right, hasAmount := strings.Cut(row, "|"); hasAmount {
			row = fmt.Sprintf("%s  %*s", left, max(0, columnCount-len([]rune(left))-2), strings.TrimSpace(right))
		}
		column := 0.0
		for cell := range strings.SplitSeq(row, "  ") {
			length := float64(len([]rune(cell)))
			if strings.TrimSpace(cell) != "" {
				boxes = append(boxes, ocr.TextBox{
					Text: strings.TrimSpace(cell), CenterX: (column + length/2) * characterWidth, CenterY: float64(rowIndex+1) * rowHeight,
					Width: length * characterWidth, Height: rowHeight, Confidence: 1,
				})
			}
			column += length + 2
		}
	}
	return boxes
}

// failer is the part of testing.T and rapid.T that the helpers need.
type failer interface {
	Helper()
	Fatalf(format string, args ...any)
}

func parsePages(t failer, options receiptparser.Options, pages ...[]ocr.TextBox) receiptparser.Receipt {
	t.Helper()
	parser, err := loadParser()
	if err != nil {
		t.Fatalf("load catalogue: %v", err)
	}
	return parser.Parse(pages, options)
}

func createOptions(currency string) receiptparser.Options {
	return receiptparser.Options{Currency: currency, CapturedOn: captureDate}
}

// parseRows parses rows under the heading of a grocer.
func parseRows(t failer, currency string, rows ...string) receiptparser.Receipt {
	t.Helper()
	return parsePages(t, createOptions(currency), layOutPage(append([]string{"CORNER GROCER", "Tel 01632 960001"}, rows...)...))
}

func formatAmount(amount *decimal.Decimal) string {
	if amount == nil {
		return "none"
	}
	return amount.StringFixed(-amount.Exponent())
}

func formatDate(date *time.Time) string {
	if date == nil {
		return "none"
	}
	return date.Format(time.DateOnly)
}

// formatLines returns "description price" for each line, with "xN" between them for several packs.
func formatLines(receipt receiptparser.Receipt) []string {
	var lines []string
	for _, line := range receipt.Lines {
		count := ""
		if line.Count.IntPart() != 1 {
			count = " x" + line.Count.String()
		}
		lines = append(lines, line.Description+count+" "+formatAmount(line.Price))
	}
	return lines
}

func assertLines(t failer, receipt receiptparser.Receipt, expected ...string) {
	t.Helper()
	if diff := cmp.Diff(expected, formatLines(receipt)); diff != "" {
		t.Fatalf("lines mismatch (-expected +actual):\n%s", diff)
	}
}

// layoutCase is a made-up receipt and the lines that it must give.
type layoutCase struct {
	name, currency string
	rows, expected []string
}

func runLayoutCases(t *testing.T, cases []layoutCase) {
	t.Helper()
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assertLines(t, parseRows(t, testCase.currency, testCase.rows...), testCase.expected...)
		})
	}
}
