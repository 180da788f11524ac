// Package migrations embeds the schema migrations. Each file holds one DDL statement,
// because MySQL cannot roll back a partly applied file.
package migrations

import "embed"

// Files holds the golang-migrate up and down files.
//
//go:embed *.sql
var Files embed.FS
