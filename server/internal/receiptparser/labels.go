package receiptparser

import (
	"regexp"
	"slices"
	"strings"
)

// labelRule gives a kind to the rows whose label matches.
type labelRule struct {
	kind    entryKind
	matches labelPattern
}

const (
	currencyWords = ` eur euro gbp usd aud nzd cad sgd chf myr inr php thb idr zar aed rm rp rs kr nz baht `
	taxWords      = ` tax taxes vat gst hst pst qst rst sst tps tvq tvh tva iva mwst ust btw moms ppn cgst sgst igst cess `
	totalWords    = `item items tems for of the your grand net nett order sale sales sold amount amt due to pay payable purchase purchases final ` +
		`invoice inv bill basket goods count transaction rounded after adj rounding savings discount discounts incl including inclusive inc with ttc ` +
		`paid qty value new now estimated belanja` + taxWords + currencyWords
	paymentWords = `amount amt purchase sale sales gift corp chip pin us by received total back out due your member bank mode method type ` +
		`ending in with tn charged account` + currencyWords
)

// labelRules is in order of precedence.
var labelRules = []labelRule{
	{kindVoid, matchPart(`^(|item|line|entry|last)void itemiscancel cancel(|l)editem itemcancel ^cancel(|l)ed$ errorcorr itemcorrect itemremoved ^storno`)},
	{kindNetPrice, matchWhole(`priceyoupay youpay youpaid yourprice netprice pricefor now saleprice priceaftersavings priceafterdiscount`, `sale member was only`)},
	{kindRegularPrice, matchWhole(`regular reg was original orig normal usual rrp retail mrp listprice`, `price prc ea each lb kg regularly`+currencyWords)},
	{kindSavingsTotal, matchPart(`^(|your|todays)total(|ofyour|item|promo|promotion|member|card)(saving|saved|disc|coupon|promotion) ` +
		`(saving|savings|discount|discounts)total$`)},
	{kindNote, matchPart(`total(saving|saved|discount|coupon|spent|points|number) saving(|s)(total|today|summary) ` +
		`chan(c|g)etowin couldwin survey feedback missedout couldhave wouldhave ` +
		`(card|point|points|remaining|previous|new|opening|closing|account|beginning|ending|begin|available)bal(ance|$) ` +
		`point(|s)(earned|today|this) (bonus|base|fuel|reward|loyalty|clubcard|nectar)(points|pts) ^points ` +
		`itemssold numberofitems ^itemcount cashier supervisor operator agecheck ageverif dateofbirth challenge$ ` +
		`^www taxinvoice bottomofbasket bobcount ^(vat|gst|hst|tax)(no|num|reg|id) ^(gstin|abn|npwp|telephone)`)},
	{kindNote, matchWhole(`member membership rewardcard rewardscard loyaltycard pluscard clubcard rewardscustomer loyaltycustomer pluscustomer `+
		`rewardsmember loyaltymember clubmember tel phone fax time date open openinghours openingtimes`, `number no id`)},
	{kindNote, matchWhole(`mon monday sat saturday sun sunday fri friday`, `to am pm`)},
	{kindNote, matchWhole(`description desc qty quantity price item items amount particulars`, `unit u code no disc tax each you pay name rate mrp hsn`+currencyWords)},
	{kindTax, matchWhole(taxWords+`taxable vatable iax`, `total sale sales state city county local food amount amt included includes incl in of on rate `+
		`low high paid with inclusive net exempt estimated`+currencyWords)},
	{kindSubtotal, matchWhole(`subtotal subtot subttl soustotal zwischensumme subtotaal subtotale netsale netsales merchandise hargajual `+
		`before excl excluding exclusive grosstotal grossamount grossamt grosssales`, totalWords+`total balance original saving deductions`)},
	{kindTotal, matchWhole(`total tota ttl balance bal amountdue amtdue payable topay netamount netamt billamount billamt invoiceamount invoicevalue `+
		`summe gesamt gesamtbetrag zuzahlen totaal tebetalen totale totalecomplessivo apayer apagar importe totalt attbetala suma jumlah`, totalWords)},
	{kindRounding, matchPart(`^(|cash|penny|bill)round(ing|edadj|off|edoff|adj|$) ^arrondi ^afronding ^pembulatan`)},
	{kindChange, matchWhole(`change rueckgeld ruckgeld rendu cambio resto wisselgeld kembali kembalian baki`, `cash due your amount amt given`+currencyWords)},
	{kindPayment, matchPart(`^(visa|mastercard|maestro|amex|americanexp|eftpos|interac|contactless|applepay|googlepay|cashback|girocard) ` +
		`^(kartenzahlung|cartebancaire)`)},
	{kindPayment, matchWhole(`cash card cards debit credit tend tender tendered payment paid received eft ebt ebtfood mcard master discover discv cheque check `+
		`foodstamp foodstamps wic karte cb especes efectivo tarjeta contant contante pinnen tunai pembayaran nets upi ewallet`, paymentWords)},
	{kindSavingNotice, matchPart(`you(|have|ve|just)save ^saved saved$ reducedby andahemat`)},
	{kindDiscount, matchPart(`saving discount coupon ecpn ^(|mfr|mfg|store|sc)cpn cpn$ promotion markdown price(cut|reduction|drop|match|override|adjust) ` +
		`multi(buy|save) mealdeal linksave ^rabatt rabatt$ rabais preisvorteil korting remise descuento sconto diskon potongan`)},
	{kindDiscount, matchWhole(`offer offers off promo deal disc dsc save reduced reduction clearance tpd voucher cc bogo bogof rebate hemat specials sale`,
		`special item price any for buy get free less member staff manager managers to clear club card loyalty store instant half mix and match line`+currencyWords)},
	{kindHeader, matchWhole(`grocery groceries produce dairy meat meats seafood deli bakery bakeshop frozen refrig refrigerated chilled `+
		`ambient beverages liquor household pantry bulk natural general gen miscellaneous misc hba hbc nonfood home apparel clothing kitchen cleaning pet pets `+
		`pharmacy drugstore toys stationery personalcare snacks fruitveg fruitandveg bakedgoods fridge freezer cupboard `+
		`health beauty cosmetics toiletries laundry electronics hardware`,
		`food foods dept department merch merchandise fresh commercial instore service and items your supplies care essentials`)},
}

// isFeeLabel matches a charge that is part of the total but is not a product.
var isFeeLabel = matchPart(`^crv ^(a|c|e|f|t)crv deposit ^(btl|bottle|can)dep pfand statiegeld consigne ` +
	`(bag|recycling|recycle|enviro|environmental|eco|service|delivery|card|handling)(fee|charge|levy|tax) ^(delivery|shipping)(cost|handling|$) ^(|driver)tip$
		surcharge redem(|p|ption)val donation ^carrierbag`)

func isFee(candidate *item) bool {
	return isFeeLabel(createLabel(candidate.description))
}

// labelNoise matches a flag, a currency sign that was read as a letter, and a remark in brackets.
var labelNoise = regexp.MustCompile(`\b[A-Za-z]\b|\b[EfC]\d|\dp\b|\([^()]*\)`)

// classifyLabel returns the kind that the words of body announce, or kindText.
func classifyLabel(body string) entryKind {
	firstCell, otherCells, hasCells := strings.Cut(body, cellSeparator)
	firstLabel := createLabel(firstCell)
	firstKind := matchLabelRules(firstLabel)
	// The totals can have a second column on their left, for the number of items or the savings.
	if hasCells && (firstKind == kindNote || firstKind == kindSavingsTotal) && strings.ContainsAny(body, "123456789") {
		if kind := matchLabelRules(createLabel(otherCells)); kind.isSummary() {
			return kind
		}
	}
	for _, text := range slices.Compact([]string{body, labelNoise.ReplaceAllString(body, " ")}) {
		kind := firstKind
		if label := createLabel(text); label != firstLabel {
			kind = matchLabelRules(label)
		}
		if kind != kindText {
			return kind
		}
	}
	// Print from the back of the paper can add cells after a label.
	if firstKind.isSummary() {
		return firstKind
	}
	return kindText
}

func matchLabelRules(label string) entryKind {
	for _, rule := range labelRules {
		if rule.matches(label) {
			return rule.kind
		}
	}
	return kindText
}
