package apitest

import (
	"testing"

	"larderly/server/internal/api"
)

func TestMaintenanceFailsAReceiptWhoseJobWasLost(t *testing.T) {
	server := startServer(t)
	owner := server.createOwner()
	path := formatReceiptPath(owner.scanRows(sixItemRows...))
	executeSQL(t, server.databaseURL, "UPDATE receipts SET status = 'parsing', parsing_started_at = parsing_started_at - interval '11 minutes'")

	executeSQL(t, server.databaseURL, "INSERT INTO river_job (kind, args, max_attempts) VALUES ('maintenance', '{}', 1)")

	waitUntil(t, "the receipt has failed", func() bool { return decodeBody[api.Receipt](owner.get(path)).Status == api.ReceiptStatusFailed })
}
