package receiptparser_test

import (
	"flag"
	"fmt"
	"math"
	"os"
	"strings"
	"testing"

	"pgregory.net/rapid"

	"larderly/server/internal/ocr"
	"larderly/server/internal/receiptparser"
)

// TestMain sets defaults that the command line can override. It fixes the seed of the property tests, and
// limits minimisation, on which the fuzzer otherwise spends up to 60 s for each input that adds coverage.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "1", "test.fuzzminimizetime": "5x"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	os.Exit(m.Run())
}

var productNames = []string{
	"WHOLE MILK", "WHITE BREAD", "BUTTER", "EGGS", "BASMATI RICE", "PENNE", "CHEDDAR", "CARROTS", "SALMON FILLETS",
	"ORANGE JUICE", "GREEK YOGURT", "BAKED BEANS", "SPINACH", "BEEF MINCE", "APPLES", "PORRIDGE OATS",
}

func formatPence(pence int) string {
	return fmt.Sprintf("%d.%02d", pence/100, pence%100)
}

// drawReceipt returns the rows of a random receipt and the lines that they must give.
func drawReceipt(t *rapid.T) (rows, expected []string) {
	total := 0
	for _, name := range rapid.SliceOfNDistinct(rapid.SampledFrom(productNames), 4, len(productNames), rapid.ID).Draw(t, "names") {
		price, count := rapid.IntRange(20, 999).Draw(t, "price"), ""
		switch rapid.SampledFrom([]string{"plain", "count", "weight", "discount"}).Draw(t, "form") {
		case "plain":
			rows = append(rows, name+"|"+formatPence(price))
		case "count":
			rows = append(rows, name+"|"+formatPence(3*price), "3 @ "+formatPence(price))
			price, count = 3*price, " x3"
		case "weight":
			rows = append(rows, name, "0.500 kg @ "+formatPence(2*price)+"/kg|"+formatPence(price))
		case "discount":
			rows = append(rows, name+"|"+formatPence(price+15), "Price Saving|-0.15")
		}
		total += price
		expected = append(expected, name+count+" "+formatPence(price))
	}
	return append(rows, "TOTAL|"+formatPence(total)), expected
}

func TestParseIgnoresTiltScaleAndBoxOrder(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		rows, expected := drawReceipt(t)
		angle, scale := rapid.Float64Range(-0.4, 0.4).Draw(t, "angle"), rapid.Float64Range(0.4, 3).Draw(t, "scale")
		sine, cosine := math.Sincos(angle)
		page := rapid.Permutation(layOutPage(rows...)).Draw(t, "boxes")
		for index, box := range page {
			page[index] = ocr.TextBox{
				Text: box.Text, Width: scale * box.Width, Height: scale * box.Height, Angle: angle,
				CenterX: scale * (box.CenterX*cosine - box.CenterY*sine), CenterY: scale * (box.CenterX*sine + box.CenterY*cosine),
			}
		}

		assertLines(t, parsePages(t, createOptions("GBP"), page), expected...)
	})
}

func TestParseCountsOverlappingRowsOnce(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		rows, expected := drawReceipt(t)
		pageCount, overlap := rapid.IntRange(2, 4).Draw(t, "pageCount"), rapid.IntRange(2, 4).Draw(t, "overlap")
		var pages [][]ocr.TextBox
		for index := range pageCount {
			start, end := index*len(rows)/pageCount, (index+1)*len(rows)/pageCount+overlap
			pages = append(pages, layOutPage(rows[start:min(end, len(rows))]...))
		}

		assertLines(t, parsePages(t, createOptions("GBP"), pages...), expected...)
	})
}

// FuzzParse checks what the database requires of every line. A form feed in text starts a new page.
func FuzzParse(f *testing.F) {
	f.Add("GROCER\n1 MILK 2L|1.20\n2 @ 0.60\nSaving|-0.20\nTOTAL|1.00\n03/04/27 10:15", "GBP")
	f.Add("GROCER\nHAM|2.40\nBRIE|2.60\nRICE  1.250  2.00|2.50\n  10% off|0.25\nSUBTOTAL|7.25\nDELI 2 FOR 4|-1.00\nTOTAL|6.25", "INR")
	f.Add("GROCER\nPEARS\n1.20 (1.21) lb @ 0.99 /lb|1.19\nVOID\nPEARS|1.19-\fEGGS 1 DOZ|3.00\nTAX .50 BAL|3.50", "USD")
	f.Add("GROCER\nTOFU  2  98|￥196\nUSE BY 3 Apr 2027\nSUBTOTAL|196\nCASH|1,000\nCHANGE|804", "JPY")
	// Loading the catalogue must not count towards the time limit of the first input.
	if _, err := loadParser(); err != nil {
		f.Fatal(err)
	}
	f.Fuzz(func(t *testing.T, text, currency string) {
		// A longer input takes more time and reaches no more code.
		const maxTextLength = 600
		text = text[:min(len(text), maxTextLength)]
		var pages [][]ocr.TextBox
		for page := range strings.SplitSeq(text, "\f") {
			pages = append(pages, layOutPage(strings.Split(page, "\n")...))
		}

		receipt := parsePages(t, createOptions(currency), pages...)

		for _, line := range receipt.Lines {
			hasValidQuantity := line.Quantity.Amount.IsPositive() && line.Quantity.Unit.IsValid() && line.Count.IsPositive()
			if !hasValidQuantity || (line.Price != nil && line.Price.IsNegative()) || strings.TrimSpace(line.Match.Name) == "" {
				t.Errorf("invalid line %+v", line)
			}
		}
		status := receiptparser.CompareSignatures(receipt.Signature, receipt.Signature)
		if (len(receipt.Lines) > 0) != (status == receiptparser.DuplicateCertain) {
			t.Errorf("a receipt with %d lines has status %s against itself", len(receipt.Lines), status)
		}
	})
}
