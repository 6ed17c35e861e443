// Package integration tests the assembled server over HTTP, on real PostgreSQL. Tests share one
// temporary database and keep apart by account, unless they change the database as a whole.
package integration

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"sync"
	"testing"

	"github.com/gin-gonic/gin"

	"marginbook/server/dev/localdb"
	"marginbook/server/dev/testkit"
)

var (
	sharedDatabase localdb.Temporary
	dropbox        *testkit.Dropbox
	buildServer    func() (binaryPath string, err error)
)

// maxParallelTests keeps the tests' connections below PostgreSQL's default limit on any machine.
const maxParallelTests = "4"

func TestMain(m *testing.M) {
	if err := runTests(m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runTests(m *testing.M) (err error) {
	ctx := context.Background()
	gin.SetMode(gin.TestMode)
	if err := flag.Set("test.parallel", maxParallelTests); err != nil {
		return err
	}
	if dropbox, err = testkit.StartDropbox(); err != nil {
		return err
	}
	defer dropbox.Close()

	outputDirectory, err := os.MkdirTemp("", "marginbook-server-")
	if err != nil {
		return err
	}
	buildServer = sync.OnceValues(func() (string, error) { return testkit.BuildServer(ctx, outputDirectory) })

	// A linguistic default collation exposes any comparison that should be by bytes and is not.
	sharedDatabase, err = localdb.CreateTemporary(ctx, "TEMPLATE template0 ENCODING 'UTF8' LOCALE_PROVIDER icu ICU_LOCALE 'en-US'")
	if err != nil {
		return errors.Join(err, os.RemoveAll(outputDirectory))
	}
	m.Run()
	return errors.Join(sharedDatabase.Drop(ctx), os.RemoveAll(outputDirectory))
}
