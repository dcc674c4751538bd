package datasync_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"timepoint/server/internal/testkit"
)

func TestPushDoesNotScanAnAccountThatIsNewerThanTheTableStatistics(t *testing.T) {
	const recordCount = 300
	server, analyzed := startSignedIn(t)
	analyzed.Push("", testkit.NewStops(0, 2000, "Stop")...)
	require.NoError(t, server.Pool.ORM.Exec("VACUUM ANALYZE records").Error)
	client := server.SignIn("bob@example.com")

	cursor := client.Push("", testkit.NewStops(0, recordCount, "Stop")...).Cursor
	client.Push(cursor, testkit.NewStops(recordCount, recordCount, "Stop")...)

	// A connection reports its statistics when it ends.
	server.Database.StartOutage()
	server.Database.EndOutage()
	var readRowCount int
	const query = "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_user_tables WHERE relname = 'records'"
	require.NoError(t, server.Database.Open().ORM.Raw(query).Scan(&readRowCount).Error)
	assert.Less(t, readRowCount, recordCount)
}
