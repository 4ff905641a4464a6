package receiptparser

import (
	"regexp"
	"strings"
)

// labelRule gives a kind to the rows whose label matches pattern. A label is a row's letters in lower
// case with no spaces, because the recogniser both splits and joins words.
type labelRule struct {
	kind    entryKind
	pattern *regexp.Regexp
}

// matchWhole matches a label that is one of keywords, with any of qualifiers around it.
// "Total due" is then a total, and "Total yogurt" is not.
func matchWhole(keywords, qualifiers string) *regexp.Regexp {
	return regexp.MustCompile(`^(?:` + qualifiers + `)*(?:` + keywords + `)(?:` + qualifiers + `|` + keywords + `)*x*$`)
}

const (
	currencyWords = `eur|euro|gbp|usd|aud|nzd|cad|sgd|chf|myr|rm|rp|rs|kr|nz`
	taxWords      = `tax|taxes|vat|gst|hst|pst|qst|rst|sst|tps|tvq|tvh|tva|iva|mwst|ust|btw|moms|ppn|cgst|sgst`
	totalWords    = `items?|tems|for|of|the|your|grand|net|nett|order|sales?|sold|amount|amt|due|to|pay|payable|purchase|final|` +
		`invoice|bill|basket|goods|count|transaction|rounded|after|adj|rounding|savings|incl|including|inclusive|inc|with|ttc|` +
		taxWords + `|` + currencyWords
	paymentWords = `tend|tender|tendered|paid|payment|amount|amt|purchase|sale|credit|debit|card|gift|corp|chip|pin|us|by|` +
		`received|total|back|out|due|your|member|` + currencyWords
)

// labelRules is in order of precedence.
var labelRules = []labelRule{
	{kindVoid, regexp.MustCompile(`^(?:item|line|entry)?void|itemiscancel|cancel+editem|itemcancel|^cancel+ed$|errorcorrect|^storno`)},
	{kindNetPrice, matchWhole(`priceyoupay|youpay|youpaid|yourprice|netprice|pricefor|now`, `sale|member|was|only`)},
	{kindRegularPrice, matchWhole(`regular|reg|was|original|orig|normal|usual|rrp|retail`, `price|prc|ea|each|lb|kg`)},
	{kindNote, regexp.MustCompile(`total(?:savings?|saved|discounts?|coupons?|spent|points|number|qty|quantity)|savings?(?:total|today|summary)|` +
		`chan[cg]etowin|couldwin|survey|feedback|missedout|couldhave|wouldhave|(?:card|points?|remaining|previous|new|opening|closing|account|beginning|ending|begin)bal(?:ance|$)|` +
		`points?(?:earned|today|this|redeemed)|(?:bonus|base|fuel|reward|loyalty|clubcard|nectar)(?:points|pts)|^points|` +
		`itemssold|numberofitems|^itemcount|cashier|supervisor|operator|agecheck|ageverif|dateofbirth|challenge$|` +
		`(?:rewards?|loyalty|plus|club)(?:card|customer|member)(?:number|no)?x*$|^member(?:ship)?(?:number|no)?x*$|` +
		`^(?:tel|phone|fax|time|date|open|opening(?:hours|times))$|^(?:mon|sat|sun)(?:day|urday)?(?:to)?(?:fri|sat|sun|$)|^www|taxinvoice|bottomofbasket|bobcount`)},
	{kindNote, matchWhole(`description|desc|qty|price|item|items|amount`, `unit|u|code|no|total|disc|tax|each|you|pay|`+currencyWords)},
	{kindTax, matchWhole(taxWords+`|taxable`, `total|sales?|state|city|county|local|food|amount|amt|included|includes|incl|in|of|on|rate|low|high|paid|[a-h]`)},
	{kindSubtotal, matchWhole(`subtotal|subtot|subttl|soustotal|zwischensumme|subtotaal|subtotale|netsales?|merchandise|`+
		`totalbefore(?:savings|discounts?|tax)|balancebeforedeductions|totalexcl(?:uding)?`, totalWords)},
	{kindTotal, matchWhole(`total|balance|bal|amountdue|amtdue|amountpayable|topay|netamount|netamt|summe|gesamt|gesamtbetrag|zuzahlen|`+
		`totaal|tebetalen|totale|totalecomplessivo|apayer|apagar|importe|totalt|attbetala|suma|jumlah`, totalWords)},
	{kindRounding, regexp.MustCompile(`^(?:cash|penny)?round(?:ing|edadj|off|adj|$)|^arrondi|^afronding`)},
	{kindChange, matchWhole(`change|rueckgeld|ruckgeld|rendu|cambio|resto|wisselgeld|kembali`, `cash|due|your|amount|amt|given|`+currencyWords)},
	{kindPayment, regexp.MustCompile(`^(?:visa|mastercard|maestro|amex|americanexpress|eftpos|interac|contactless|applepay|googlepay|` +
		`cashback|girocard|kartenzahlung|cartebancaire)|^[a-z]{4,6}tend$`)},
	{kindPayment, matchWhole(`cash|card|debit|credit|tender(?:ed)?|payment|paid|eft|ebt|mcard|master|discover|cheque|check|foodstamps?|`+
		`karte|cb|especes|efectivo|tarjeta|contant[ei]?|pinnen|tunai|nets`, paymentWords)},
	{kindSavingNotice, regexp.MustCompile(`you(?:have|just)?save|^saved|saved$|reducedby`)},
	{kindDiscount, regexp.MustCompile(`savings?|discount|coupon|ecpn|^(?:mfr|mfg|store|sc)?cpn|promotion|markdown|pricecut|pricereduction|` +
		`rabatt|preisvorteil|korting|remise|descuento|sconto|diskon`)},
	{kindDiscount, matchWhole(`offer|off|promo|multibuy|multisave|mealdeal|disc|save|reduced|reduction|tpd|voucher|cc`, `special|item|price|any|for|buy|less|member|staff|x`)},
	{kindHeader, matchWhole(`grocery|groceries|produce|dairy|meat|meats|seafood|deli|bakery|bakeshop|frozen|refrig|refrigerated|chilled|`+
		`ambient|beverages|liquor|household|pantry|bulk|natural|general|gen|miscellaneous|misc|hba|hbc|nonfood|home|apparel|clothing|kitchen|cleaning|pets?|`+
		`pharmacy|drugstore|toys|stationery|personalcare|healthandbeauty|snacks|fruitveg|fruitandveg|healthbeauty|bakedgoods|fridge|freezer|cupboard|`+
		`health|beauty|cosmetics|toiletries|laundry|electronics|hardware`,
		`foods?|dept|department|merchandise|fresh|commercial|instore|service|and|items|your|supplies|care|essentials`)},
}

// feeLabel matches a charge that is part of the total but is not a product.
var feeLabel = regexp.MustCompile(`^[a-z]?crv|deposit|^(?:btl|bottle|can)dep|pfand|statiegeld|consigne|(?:bag|recycling|recycle|enviro|environmental|eco|` +
	`service|delivery|card)(?:fee|charge|levy|tax)|surcharge|redemptionval|donation|^carrierbag`)

func isFee(candidate *item) bool {
	return feeLabel.MatchString(createLabel(candidate.description))
}

// correctableWords are long enough that one wrong letter still identifies them.
var correctableWords = strings.Fields(`total subtotal balance savings saving discount change coupon regular amount promotion promotions payment mastercard`)

var letterLookalikes = strings.NewReplacer("0", "o", "1", "l", "5", "s")

// digitInWord matches a digit that stands for a letter.
var digitInWord = regexp.MustCompile(`[A-Za-z][015][A-Za-z]{2}|[A-Za-z]{2}[015][A-Za-z]`)

// createLabel returns the letters of text, with misread keywords corrected.
func createLabel(text string) string {
	words := listWords(digitInWord.ReplaceAllStringFunc(text, letterLookalikes.Replace))
	for index, word := range words {
		words[index] = correctWord(word)
	}
	return correctWord(strings.Join(words, ""))
}

// correctWord returns the keyword that word equals except for one wrong letter or a missing first letter.
func correctWord(word string) string {
	for _, keyword := range correctableWords {
		if word == keyword[1:] || (len(word) == len(keyword) && len(listDifferences(word, keyword)) <= 1) {
			return keyword
		}
	}
	return word
}

// strayLetter matches a flag, or a currency sign that was read as a letter.
var strayLetter = regexp.MustCompile(`\b[A-Za-z]\b`)

// classifyLabel returns the kind that the words of body announce, or kindText.
func classifyLabel(body string) entryKind {
	for _, text := range []string{body, strayLetter.ReplaceAllString(body, " ")} {
		if kind := matchLabelRules(createLabel(text)); kind != kindText {
			return kind
		}
	}
	// Print from the back of the paper can add cells after a label.
	firstCell, _, _ := strings.Cut(body, cellSeparator)
	if kind := matchLabelRules(createLabel(firstCell)); kind.isSummary() {
		return kind
	}
	return kindText
}

func matchLabelRules(label string) entryKind {
	for _, rule := range labelRules {
		if rule.pattern.MatchString(label) {
			return rule.kind
		}
	}
	return kindText
}
