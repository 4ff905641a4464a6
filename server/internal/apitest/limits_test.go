package apitest

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"

	"larderly/server/internal/api"
	"larderly/server/internal/app"
	"larderly/server/internal/problem"
	"larderly/server/internal/ratelimit"
)

func TestJSONBodyLimit(t *testing.T) {
	owner := startServer(t).createOwner()

	refused := owner.putRecord("shopping_item", uuid.New(), defaultShoppingItem.with(fields{"padding": strings.Repeat("x", 1<<20)}))

	requireContains(t, refused.requireProblem(413, problem.PayloadTooLarge), "1 MB")
}

func TestImageSizeLimit(t *testing.T) {
	image := append(encodeRandomPNG(t), make([]byte, 10<<20)...)

	requireContains(t, startServer(t).createOwner().upload(nil, image).requireProblem(413, problem.PayloadTooLarge), "10 MB")
}

func TestImagePixelLimit(t *testing.T) {
	// The IHDR chunk has its type at offset 12, the width and height at 16 and 20, and its CRC at 29.
	image := encodeRandomPNG(t)
	binary.BigEndian.PutUint32(image[16:], 5000)
	binary.BigEndian.PutUint32(image[20:], 5000)
	binary.BigEndian.PutUint32(image[29:], crc32.ChecksumIEEE(image[12:29]))

	requireContains(t, startServer(t).createOwner().upload(nil, image).requireProblem(413, problem.PayloadTooLarge), "16 megapixels")
}

func TestImageCountLimit(t *testing.T) {
	images := slices.Repeat([][]byte{encodeRandomPNG(t)}, 5)

	requireContains(t, startServer(t).createOwner().upload(nil, images...).requireProblem(400, problem.InvalidRequest), "1 to 4")
}

func TestReceiptLineLimit(t *testing.T) {
	owner := startServer(t).createOwner()
	receipt := owner.scanRows(sixItemRows...)

	refused := owner.confirmReceipt(receipt, fields{"lines": slices.Repeat(receipt.Lines[:1], 301)})

	requireContains(t, refused.requireProblem(400, problem.InvalidRequest), "300")
}

func TestShoppingListLimit(t *testing.T) {
	owner := startServer(t).createOwner()
	owner.insertShoppingItems(2000)

	requireContains(t, owner.putRecord("shopping_item", uuid.New(), defaultShoppingItem).requireProblem(422, problem.LimitExceeded), "2000")
}

func TestPantryLimitRefusesAWholeReceipt(t *testing.T) {
	server := startServer(t)
	owner := server.createOwner()
	owner.addPantryItem()
	executeSQL(t, server.databaseURL, `
		INSERT INTO pantry_items
		SELECT (jsonb_populate_record(pantry_items, jsonb_build_object('id', gen_random_uuid()))).*
		FROM pantry_items, generate_series(1, 4996)`)
	receipt := owner.scanRows(sixItemRows...)

	requireContains(t, owner.confirmReceipt(receipt).requireProblem(422, problem.LimitExceeded), "5000")
	requireEqual(t, api.ReceiptStatusReview, decodeBody[api.Receipt](owner.get(formatReceiptPath(receipt))).Status)
}

func TestPollingAndEditsAreNeverRateLimited(t *testing.T) {
	owner := startServer(t, func(config *app.Config, _ *app.Adapters) { config.RateLimits = ratelimit.Limits{SignUp: 1} }).createOwner()

	for range 30 {
		owner.get("/sync").requireSuccess()
		owner.addPantryItem()
	}
}

func TestUploadsAreRateLimited(t *testing.T) {
	owner := startServer(t, func(config *app.Config, _ *app.Adapters) { config.RateLimits.Upload = 1 }).createOwner()
	owner.upload(nil, encodeRandomPNG(t)).requireSuccess()

	owner.upload(nil, encodeRandomPNG(t)).requireProblem(429, problem.RateLimited)
}

func TestMalformedRecordsAreRefused(t *testing.T) {
	owner := startServer(t).createOwner()
	valid := `{"name":"Milk","quantity":1,"unit":"l","location":"fridge","expiryDate":"2027-01-20","updatedAt":"2027-01-12T00:00:00Z"}`
	for _, replacement := range [][2]string{
		{`"quantity":1`, `"quantity":-5`},
		{`"quantity":1`, `"quantity":0`},
		{`"quantity":1`, `"quantity":"1"`},
		{`"quantity":1`, `"quantity":1e999999999`},
		{`"quantity":1`, `"quantity":1e-999999999`},
		{`"quantity":1`, `"QUANTITY":-5`},
		{`"l"`, `"cups"`},
		{`"Milk"`, `"  "`},
		{`"Milk"`, `"Mi\u0000lk"`},
		{`2027-01-20`, `2027-02-30`},
		{`}`, ``},
	} {
		body := bytes.Replace([]byte(valid), []byte(replacement[0]), []byte(replacement[1]), 1)

		owner.sendBytes("PUT", "/records/pantry_item/"+uuid.NewString(), "application/json", body).requireProblem(400, problem.InvalidRequest)
	}
	requireEqual(t, 0, len(owner.getState().PantryItems))
}

func TestUnknownRecordTypeIsNotFound(t *testing.T) {
	startServer(t).createOwner().putRecord("recipe", uuid.New(), fields{}).requireProblem(404, problem.NotFound)
}
