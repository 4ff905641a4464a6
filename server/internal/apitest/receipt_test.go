package apitest

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"larderly/server/internal/api"
	"larderly/server/internal/problem"
)

func listItemNames(items []api.PantryItem) []string {
	return mapValues(items, func(item api.PantryItem) string { return item.CanonicalName })
}

func TestConfirmedLinesBecomeItemsWithTheSpecifiedShelfLife(t *testing.T) {
	owner := startServer(t).createOwner()

	owner.addReceipt(sixItemRows...)

	daysLeftByFood := map[string]int{}
	for _, item := range owner.getState().PantryItems {
		daysLeftByFood[item.CanonicalName] = today.DaysUntil(item.ExpiryDate)
	}
	requireEqual(t, 6, len(daysLeftByFood))
	requireEqual(t, []int{5, 2, 21, 180}, []int{
		daysLeftByFood["spinach"], daysLeftByFood["chicken breast"], daysLeftByFood["egg"], daysLeftByFood["basmati rice"],
	})
}

// Regression case 3: day and month follow the household's currency.
func TestPrintedDateOrderFollowsTheCurrency(t *testing.T) {
	server := startServer(t)
	server.clock.set(time.Date(2027, time.April, 3, 12, 0, 0, 0, time.UTC))
	for currency, expected := range map[string][]string{"GBP": {"2027-04-03", "2027-04-05"}, "USD": {"2027-03-04", "2027-03-06"}} {
		receipt := server.createOwner(fields{"currency": currency}).scanRows("03/04/27 10:15", "CHICKEN BREAST|4.50", "TOTAL|4.50")

		requireEqual(t, expected, []string{receipt.PurchasedAt.String(), receipt.Lines[0].ExpiryDate.String()})
	}
}

func TestCaptureDateIsThePurchaseDateWhenNoneIsPrinted(t *testing.T) {
	server := startServer(t)
	owner := server.createOwner()

	receipt := owner.waitForReceipt(owner.upload(fields{"capturedOn": today.AddDays(-2)}, server.createPhoto(sixItemRows...)))

	requireEqual(t, today.AddDays(-2), receipt.PurchasedAt)
}

func TestRetriedUploadCreatesOneReceipt(t *testing.T) {
	server := startServer(t)
	owner := server.createOwner()
	form, photo := fields{"id": uuid.New()}, server.createPhoto(sixItemRows...)

	owner.upload(form, photo).requireSuccess()
	receipt := owner.waitForReceipt(owner.upload(form, photo))

	requireEqual(t, 6, len(receipt.Lines))
	requireEqual(t, 1, decodeBody[api.ReceiptList](owner.get("/receipts")).TotalCount)
}

func TestConcurrentConfirmsAddEachLineOnce(t *testing.T) {
	owner := startServer(t).createOwner()
	receipt := owner.scanRows(sixItemRows...)

	runConcurrently(6, func(int) { owner.confirmReceipt(receipt).requireSuccess() })

	requireEqual(t, 6, len(owner.getState().PantryItems))
}

func TestFailedConfirmSavesNothing(t *testing.T) {
	owner := startServer(t).createOwner()
	receipt := owner.scanRows(sixItemRows...)
	receipt.Lines[3].Quantity = decimal.Zero

	requireContains(t, owner.confirmReceipt(receipt).requireProblem(400, problem.InvalidRequest), "lines[3].quantity")

	requireEqual(t, 0, len(owner.getState().PantryItems))
}

func TestSecondScanIsACertainDuplicateAndCannotBeOverridden(t *testing.T) {
	owner := startServer(t).createOwner()
	first := owner.addReceipt(sixItemRows...)

	second := owner.scanRows(sixItemRows...)

	requireEqual(t, "certain", second.DuplicateStatus)
	requireEqual(t, first.ID, second.DuplicateOf.ID)
	owner.confirmReceipt(second, fields{"isDifferentPurchase": true}).requireProblem(409, problem.DuplicateReceipt)
}

func TestTwoMembersConfirmingOnePurchaseAddItOnce(t *testing.T) {
	owner := startServer(t).createOwner()
	devices := []*client{owner, owner.addMember()}
	receipts := []api.Receipt{devices[0].scanRows(sixItemRows...), devices[1].scanRows(sixItemRows...)}
	statuses := make([]int, 2)

	runConcurrently(2, func(index int) { statuses[index] = devices[index].confirmReceipt(receipts[index]).status })

	requireEqual(t, []int{200, 409}, slices.Sorted(slices.Values(statuses)))
	requireEqual(t, 6, len(owner.getState().PantryItems))
}

func TestPossibleDuplicateNeedsTheUsersChoice(t *testing.T) {
	owner := startServer(t).createOwner()
	owner.addReceipt(append(slices.Clone(sixItemRows), "12/01/27 09:15")...)

	second := owner.scanRows(append(slices.Clone(sixItemRows), "12/01/27 11:40")...)

	owner.confirmReceipt(second).requireProblem(409, problem.PossibleDuplicateReceipt)
	owner.confirmReceipt(second, fields{"isDifferentPurchase": true}).requireSuccess()
}

func TestAnotherHouseholdsReceiptIsNoDuplicate(t *testing.T) {
	server := startServer(t)
	server.createOwner().addReceipt(sixItemRows...)

	requireEqual(t, "none", server.createOwner().scanRows(sixItemRows...).DuplicateStatus)
}

func TestOverlappingPhotosCountEachLineOnce(t *testing.T) {
	server := startServer(t)

	receipt := server.createOwner().scanImages(server.createPhoto(sixItemRows[:5]...), server.createPhoto(sixItemRows[3:]...))

	requireEqual(t, 6, len(receipt.Lines))
}

// Regression case 6: a HEIC file is refused at once.
func TestUnsupportedImageIsRefused(t *testing.T) {
	heicHeader := []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic")

	startServer(t).createOwner().upload(nil, heicHeader).requireProblem(415, problem.UnsupportedImage)
}

// Regression case 23: a failed scan keeps its photo.
func TestFailedReceiptKeepsItsPhotoAndTakesLinesByHand(t *testing.T) {
	owner := startServer(t).createOwner()
	photo := encodeRandomPNG(t)
	receipt := owner.scanImages(photo)
	requireEqual(t, api.ReceiptFailureUnreadableImage, *receipt.Failure)

	owner.confirmReceipt(receipt, fields{"lines": []fields{{"name": "Bananas", "quantity": 5, "unit": "pcs", "expiryDate": today}}}).requireSuccess()

	requireEqual(t, photo, owner.get(receipt.ImageURL).body)
	requireEqual(t, []string{"banana"}, listItemNames(owner.getState().PantryItems))
}

func TestUploadIsNotAcknowledgedWhileStorageIsDown(t *testing.T) {
	server := startServer(t)
	owner := server.createOwner()
	server.bucket.Close()

	owner.upload(nil, encodeRandomPNG(t)).requireProblem(500, problem.InternalError)

	requireEqual(t, 0, decodeBody[api.ReceiptList](owner.get("/receipts")).TotalCount)
}

func TestCorrectionIsRememberedForTheHouseholdOnly(t *testing.T) {
	server := startServer(t)
	owner := server.createOwner()
	first := owner.scanRows("BANANAS|0.90", "XQZ SPECIAL|2.00", "TOTAL|2.90")
	first.Lines[1].Name, first.Lines[1].IsFood = "Halloumi", true
	first.Lines[1].Quantity, first.Lines[1].Unit = decimal.NewFromInt(225), "g"
	owner.confirmReceipt(first).requireSuccess()
	nextRows := []string{"CARROTS|0.60", "XQZ SPECIAL|2.20", "TOTAL|2.80"}

	line := owner.scanRows(nextRows...).Lines[1]

	requireEqual(t, "halloumi 225 g", line.CanonicalName+" "+line.Quantity.String()+" "+string(line.Unit))
	requireEqual(t, false, server.createOwner().scanRows(nextRows...).Lines[1].CanonicalName == "halloumi")
}

func TestOmittedLineIsKeptAsSkipped(t *testing.T) {
	owner := startServer(t).createOwner()
	receipt := owner.scanRows(sixItemRows...)

	confirmed := decodeBody[api.Receipt](owner.confirmReceipt(receipt, fields{"lines": receipt.Lines[1:]}))

	requireEqual(t, false, confirmed.Lines[0].IsFood)
	requireEqual(t, 5, len(owner.getState().PantryItems))
}

func TestConfirmTicksMatchingListItems(t *testing.T) {
	owner := startServer(t).createOwner()
	for _, name := range []string{"Cheese", "Eggs", "Peanut butter"} {
		owner.putShoppingItem(uuid.New(), fields{"name": name})
	}

	owner.addReceipt(sixItemRows...)

	isCheckedByName := map[string]bool{}
	for _, item := range owner.getState().ShoppingItems {
		isCheckedByName[item.Name] = item.Checked
	}
	requireEqual(t, map[string]bool{"Cheese": true, "Eggs": true, "Peanut butter": false}, isCheckedByName)
}

func TestUndoRemovesUntouchedItemsAndConfirmRestoresOnlyThose(t *testing.T) {
	owner := startServer(t).createOwner()
	receipt := owner.addReceipt(sixItemRows...)
	eggs := owner.getState().PantryItems[0]
	owner.consume(eggs.ID, 2)

	result := decodeBody[api.ReceiptUndoResult](owner.send("POST", formatReceiptPath(receipt)+"/undo", nil))
	requireEqual(t, api.ReceiptUndoResult{RemovedCount: 5, KeptCount: 1}, result)
	requireEqual(t, []string{"egg"}, listItemNames(owner.getState().PantryItems))

	owner.confirmReceipt(receipt).requireSuccess()
	requireEqual(t, 6, len(owner.getState().PantryItems))
	requireDecimal(t, "4", owner.getPantryItem(eggs.ID).Quantity)
}

func TestUndoneReceiptKeepsItsFingerprint(t *testing.T) {
	owner := startServer(t).createOwner()
	owner.send("POST", formatReceiptPath(owner.addReceipt(sixItemRows...))+"/undo", nil).requireSuccess()

	requireEqual(t, "certain", owner.scanRows(sixItemRows...).DuplicateStatus)
}

func TestDeletingAnUnconfirmedReceiptDeletesItsPhoto(t *testing.T) {
	server := startServer(t)
	owner := server.createOwner()
	path := formatReceiptPath(owner.scanRows(sixItemRows...))

	owner.send("DELETE", path, nil).requireSuccess()

	owner.get(path).requireProblem(404, problem.NotFound)
	waitUntil(t, "the photo is deleted", func() bool { return server.countStoredPhotos() == 0 })
}

func TestConfirmedReceiptCannotBeDeleted(t *testing.T) {
	owner := startServer(t).createOwner()

	owner.send("DELETE", formatReceiptPath(owner.addReceipt(sixItemRows...)), nil).requireProblem(409, problem.StateConflict)
}

func TestAdjustmentHoldsTaxOnlyWhenItIsAddedToThePrices(t *testing.T) {
	owner := startServer(t).createOwner()

	added := owner.scanRows("BANANAS|1.00", "COLA|2.00", "SUBTOTAL|3.00", "TAX|0.20", "TOTAL|3.20")
	included := owner.scanRows("BANANAS|1.00", "COLA|2.00", "VAT|0.33", "TOTAL|3.00")

	requireDecimal(t, "0.2", *added.Adjustment)
	requireDecimal(t, "0", *included.Adjustment)
}

func TestUndoKeepsAnItemWithAnEditEvent(t *testing.T) {
	owner := startServer(t).createOwner()
	receipt := owner.addReceipt(sixItemRows...)
	owner.sendEvent(uuid.New(), owner.getState().PantryItems[0].ID, 6, fields{"kind": "edit"}).requireSuccess()

	owner.send("POST", formatReceiptPath(receipt)+"/undo", nil).requireSuccess()

	requireEqual(t, []string{"egg"}, listItemNames(owner.getState().PantryItems))
}

func TestUndoAndConfirmIgnoreADeletedItem(t *testing.T) {
	owner := startServer(t).createOwner()
	receipt := owner.addReceipt(sixItemRows...)
	owner.putPantryItem(owner.getState().PantryItems[0].ID, fields{"deletedAt": startTime})

	result := decodeBody[api.ReceiptUndoResult](owner.send("POST", formatReceiptPath(receipt)+"/undo", nil))
	owner.confirmReceipt(receipt).requireSuccess()

	requireEqual(t, api.ReceiptUndoResult{RemovedCount: 5}, result)
	requireEqual(t, 5, len(owner.getState().PantryItems))
}
