package receiptparser_test

import (
	"encoding/json"
	"slices"
	"testing"

	"larderly/server/internal/receiptparser"
)

func TestCompareSignatures(t *testing.T) {
	items := []string{"MILK 2L|1.55", "WHOLEMEAL BREAD|1.40", "BUTTER|2.15", "EGGS 6PK|1.95", "CHEDDAR|3.10"}
	misreadItems := []string{"HILK 2L|1.55", "WHOLEHEAL BREAD|1.40", "BUTTER|2.15", "EGGS 6PK|1.95", "CHEDOAR|3.10"}
	dated := []string{"TOTAL|10.15", "03/04/27 10:15", "Trans: 4821"}
	original := parseRows(t, "GBP", slices.Concat(items, dated)...).Signature
	cases := map[string]struct {
		items, summary []string
		expected       receiptparser.DuplicateStatus
	}{
		"same text":                       {items, dated, receiptparser.DuplicateCertain},
		"misread names, same time":        {misreadItems, dated[:2], receiptparser.DuplicateCertain},
		"misread names, same transaction": {misreadItems, []string{"TOTAL|10.15", "03/04/27", "Trans: 4821"}, receiptparser.DuplicateCertain},
		"date cut off":                    {misreadItems, dated[:1], receiptparser.DuplicatePossible},
		"total and last line cut off":     {items[:4], nil, receiptparser.DuplicatePossible},
		"only the time differs":           {items, []string{"TOTAL|10.15", "03/04/27 16:40"}, receiptparser.DuplicatePossible},
		"same basket on another date":     {items, []string{"TOTAL|10.15", "09/04/27 10:15"}, receiptparser.DuplicateNone},
		"misread date, same transaction":  {items, []string{"TOTAL|10.15", "09/04/27 10:15", "Trans: 4821"}, receiptparser.DuplicatePossible},
		"another date, same transaction":  {items, []string{"TOTAL|10.15", "04/04/27 10:15", "Trans: 4821"}, receiptparser.DuplicateNone},
		"similar basket, another total":   {items[:4], []string{"TOTAL|7.05"}, receiptparser.DuplicateNone},
		"other basket, same total":        {[]string{"WINE|10.15"}, dated[:1], receiptparser.DuplicateNone},
		"no lines":                        {nil, dated, receiptparser.DuplicateNone},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			other := parseRows(t, "GBP", slices.Concat(testCase.items, testCase.summary)...).Signature

			forward, backward := receiptparser.CompareSignatures(original, other), receiptparser.CompareSignatures(other, original)
			if forward != testCase.expected || backward != testCase.expected {
				t.Errorf("status = %s and, reversed, %s, expected %s", forward, backward, testCase.expected)
			}
		})
	}
}

func TestStoredSignatureMatchesANewScan(t *testing.T) {
	const stored = `{"store":"cornergrocer","date":"2027-04-03","time":"10:15","transactionNumber":"4821","total":370,"isReconciled":true,` +
		`"lines":[{"text":"milk2l","price":155},{"text":"butter","price":265}]}`
	var decoded receiptparser.Signature
	if err := json.Unmarshal([]byte(stored), &decoded); err != nil {
		t.Fatal(err)
	}

	scanned := parseRows(t, "GBP", "MILK 2L|1.55", "BUTTER|2.65", "Coupon|-0.50", "TOTAL|3.70", "03/04/27 10:15", "Trans: 4821").Signature

	if scanned.ComputeFingerprint() != decoded.ComputeFingerprint() {
		t.Errorf("scanned signature %+v differs from %+v", scanned, decoded)
	}
}

func TestFingerprintIgnoresTheCaptureDate(t *testing.T) {
	page := layOutPage("MILK|1.20", "TOTAL|1.20")
	first := parsePages(t, createOptions("GBP"), page)
	later := parsePages(t, receiptparser.Options{Currency: "GBP", CapturedOn: captureDate.AddDate(0, 1, 0)}, page)

	if a, b := first.Signature.ComputeFingerprint(), later.Signature.ComputeFingerprint(); a == "" || a != b {
		t.Errorf("fingerprints = %q and %q, expected equal hashes", a, b)
	}
}

func TestFingerprintIsEmptyWithoutLines(t *testing.T) {
	if actual := (receiptparser.Signature{Total: 120}).ComputeFingerprint(); actual != "" {
		t.Errorf("fingerprint = %q, expected an empty string", actual)
	}
}

func TestFingerprintSurvivesJSONEncoding(t *testing.T) {
	signature := parseRows(t, "GBP", "MILK|1.20", "TOTAL|1.20", "03/04/27 10:15").Signature
	encoded, err := json.Marshal(signature)
	if err != nil {
		t.Fatal(err)
	}
	var decoded receiptparser.Signature
	if err := json.Unmarshal(encoded, &decoded); err != nil {
		t.Fatal(err)
	}

	if decoded.ComputeFingerprint() != signature.ComputeFingerprint() {
		t.Errorf("decoded signature %+v differs from %+v", decoded, signature)
	}
}
