package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

var connectionErrors = []error{
	context.DeadlineExceeded,
	driver.ErrBadConn,
	io.EOF,
	io.ErrUnexpectedEOF,
	pgconn.ErrConnClosed,
	sql.ErrConnDone,
	sql.ErrTxDone,
}

// transientStatePrefixes are SQLSTATE classes and codes.
var transientStatePrefixes = []string{
	"08",    // connection exception
	"25006", // read-only transaction, during a failover
	"40",    // deadlock or serialization failure
	"53",    // insufficient resources
	"57",    // operator intervention
}

// IsUnavailable reports whether err means that the database is down or overloaded, so that the same
// call may succeed later.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if _, ok := errors.AsType[net.Error](err); ok {
		return true
	}
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.ContainsFunc(transientStatePrefixes, func(prefix string) bool {
			return strings.HasPrefix(pgErr.Code, prefix)
		})
	}
	return slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}
