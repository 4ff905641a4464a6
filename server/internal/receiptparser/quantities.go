package receiptparser

import (
	"regexp"
	"strings"

	"github.com/shopspring/decimal"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/quantity"
)

// sizeUnit is a unit that pack sizes are printed in.
type sizeUnit struct {
	pattern string
	// size is the unit in grams or millilitres, and usSize the US unit where that differs.
	size, usSize string
	base         quantity.Unit
}

var sizeUnits = []sizeUnit{
	{pattern: `kgs?|kilos?`, size: "1000", base: quantity.Grams},
	{pattern: `gal(?:lon)?`, size: "4546.09", usSize: "3785.41", base: quantity.Millilitres},
	{pattern: `grams?|gms?|grm?|g`, size: "1", base: quantity.Grams},
	{pattern: `lbs?|1b|#`, size: "453.592", base: quantity.Grams},
	{pattern: `fl\.? ?oz|fz`, size: "28.4131", usSize: "29.5735", base: quantity.Millilitres},
	{pattern: `[o0]z|z|o$`, size: "28.3495", base: quantity.Grams},
	{pattern: `m[l1i]|m$`, size: "1", base: quantity.Millilitres},
	{pattern: `cl`, size: "10", base: quantity.Millilitres},
	{pattern: `lit(?:re|er)s?|ltrs?|lt|l`, size: "1000", base: quantity.Millilitres},
	{pattern: `pints?|pts?`, size: "568.261", usSize: "473.176", base: quantity.Millilitres},
	{pattern: `quarts?|qt`, size: "1136.52", usSize: "946.353", base: quantity.Millilitres},
}

// sizePattern captures a multipack count, a number, and one group for each of sizeUnits.
var sizePattern = func() *regexp.Regexp {
	groups := make([]string, len(sizeUnits))
	for index, unit := range sizeUnits {
		groups[index] = "(" + unit.pattern + ")"
	}
	return regexp.MustCompile(`(?i)(?:(\d{1,2}) ?[x×] ?)?(\b1/2|\d{0,2}[.,]\d{1,3}|\d{1,4}?) ?(?:` + strings.Join(groups, "|") + `)(?:$|[^\p{L}\d])`)
}()

var (
	pieceCountPattern = regexp.MustCompile(`(?i)(?:^|[^\d.,])(\d{1,3})(?: ?-?(?:pk|pack|pck|ct|count|pcs?|pieces?)|'?s)\b|(?:^|\s)x ?(\d{1,2})\b|\bpack of (\d{1,2})\b|\b(\d{1,2})x\s`)
	dozenPattern      = regexp.MustCompile(`(?i)(?:(half|1/2|\d(?:\.5)?) ?|\b)(?:dozen|doz|dz)\b`)
	barePieceCount    = regexp.MustCompile(`(?:^|\s)([2-9]|[12]\d|30)(?:\s|$)`)
	loosePattern      = regexp.MustCompile(`(?i)\b(?:loose|lse|each|ea|single)\b`)
	packedPattern     = regexp.MustCompile(`(?i)\b(?:bag|bagged|pack|pk|punnet|net|bunch|p/?p)\b`)

	one = decimal.NewFromInt(1)
	// The limits are in grams or millilitres. A larger size is that of the case that the shop received.
	minPackSize  = decimal.NewFromInt(5)
	maxLooseSize = decimal.NewFromInt(2_000)
	maxPackSize  = decimal.NewFromInt(12_000)
)

// produceAisle is the catalogue's aisle for the foods that are sold by the piece.
const produceAisle = "Fruit & veg"

// convertWeight returns a printed weight in metric. unit is "" when the till prints none.
func convertWeight(weight decimal.Decimal, unit, currencyCode string) quantity.Quantity {
	if unit == "" && currencyCode == "USD" {
		unit = "lb"
	} else if unit == "" {
		unit = "kg"
	}
	unitSize, _ := findPackSize("1 "+unit, nil, currencyCode)
	return roundQuantity(scaleQuantity(unitSize, weight))
}

// computePackQuantity returns the metric amount of count packs. food may be nil.
func computePackQuantity(description string, count int, food *ingredient.Food, currencyCode string) (total quantity.Quantity, isEstimated bool) {
	pack, isEstimated := choosePack(description, count, food, currencyCode)
	return roundQuantity(scaleQuantity(pack, decimal.NewFromInt(int64(count)))), isEstimated
}

// choosePack returns the amount in one pack. Where a description gives both a size and a number of
// pieces, the one that the catalogue measures the food in is chosen.
func choosePack(description string, count int, food *ingredient.Food, currencyCode string) (pack quantity.Quantity, isEstimated bool) {
	onePiece := quantity.Quantity{Amount: one, Unit: quantity.Pieces}
	isLoose := loosePattern.MatchString(description)
	size, hasSize := findPackSize(description, food, currencyCode)
	hasSize = hasSize && (!isLoose || size.Amount.LessThanOrEqual(maxLooseSize))
	pieceCount := findPieceCount(description, food, hasSize)
	isCounted := food != nil && food.Pack.Unit == quantity.Pieces
	switch {
	case pieceCount.IsPositive() && (!hasSize || isCounted):
		return scaleQuantity(onePiece, pieceCount), false
	case hasSize:
		return size, false
	case food == nil:
		return onePiece, true
	case isCounted && food.Aisle == produceAisle && (isLoose || count > 1) && !packedPattern.MatchString(description):
		return onePiece, false
	default:
		return food.Pack, true
	}
}

// findPackSize returns the first plausible size in description, in grams or millilitres.
func findPackSize(description string, food *ingredient.Food, currencyCode string) (size quantity.Quantity, hasSize bool) {
	isLiquid := food != nil && food.Pack.Unit.BaseUnit() == quantity.Millilitres
	if isLiquid {
		description = misreadLitres.ReplaceAllString(description, "${1}l$2")
		description = weightOunces.ReplaceAllString(description, "$1 fl oz")
	}
	for _, match := range sizePattern.FindAllStringSubmatch(description, -1) {
		amount := parseDecimal(strings.Replace(match[2], "1/2", "0.5", 1))
		if match[1] != "" {
			amount = amount.Mul(parseDecimal(match[1]))
		}
		for index, unit := range sizeUnits {
			if match[3+index] == "" {
				continue
			}
			unitSize := unit.size
			if unit.usSize != "" && northAmericanCurrencies[currencyCode] {
				unitSize = unit.usSize
			}
			size = quantity.Quantity{Amount: amount.Mul(parseDecimal(unitSize)), Unit: unit.base}
		}
		if size.Amount.GreaterThanOrEqual(minPackSize) && size.Amount.LessThanOrEqual(maxPackSize) {
			return size, true
		}
	}
	return quantity.Quantity{}, false
}

var (
	// misreadLitres matches "2l" or "2.27l/4 Pints" with the letter read as a digit.
	misreadLitres = regexp.MustCompile(`(\s[1-5](?:\.\d{1,3})?)1($|/)`)
	// weightOunces matches ounces, which are fluid ounces on a drink.
	weightOunces = regexp.MustCompile(`(?i)(\d+?) ?[o0]?z\b`)
)

// findPieceCount returns the number of pieces in a pack, or zero when description does not give it.
func findPieceCount(description string, food *ingredient.Food, hasSize bool) decimal.Decimal {
	if match := dozenPattern.FindStringSubmatch(description); match != nil {
		dozens := strings.NewReplacer("half", "0.5", "1/2", "0.5").Replace(strings.ToLower(match[1]))
		if dozens == "" {
			dozens = "1"
		}
		return parseDecimal(dozens).Mul(decimal.NewFromInt(12))
	}
	if match := pieceCountPattern.FindStringSubmatch(description); match != nil {
		return parseDecimal(strings.Join(match[1:], ""))
	}
	// A bare number counts pieces only for a food that comes in pieces: "12 Eggs", but not "5 Spice".
	if match := barePieceCount.FindStringSubmatch(description); match != nil && !hasSize && food != nil && food.PieceGrams.IsPositive() {
		return parseDecimal(match[1])
	}
	return decimal.Zero
}

func scaleQuantity(q quantity.Quantity, factor decimal.Decimal) quantity.Quantity {
	return quantity.Quantity{Amount: q.Amount.Mul(factor), Unit: q.Unit}
}

// roundQuantity rounds to whole pieces, grams or millilitres, and uses kilograms and litres from 1000 on.
// Litres keep two decimals, as labels print them: 4 pints are 2.27 l.
func roundQuantity(q quantity.Quantity) quantity.Quantity {
	q, _ = q.ConvertTo(q.Unit.BaseUnit())
	q.Amount = decimal.Max(q.Amount.Round(0), one)
	if q.Unit == quantity.Pieces || q.Amount.LessThan(decimal.NewFromInt(1000)) {
		return q
	}
	if kilograms, isMass := q.ConvertTo(quantity.Kilograms); isMass {
		return kilograms
	}
	litres, _ := q.ConvertTo(quantity.Litres)
	litres.Amount = litres.Amount.Round(2)
	return litres
}
