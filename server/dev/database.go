package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	createTimeout         = 15 * time.Second
	missingDatabaseState  = "3D000"
	maintenanceDatabase   = "postgres"
	postgresDownErrorText = `PostgreSQL does not answer at %s:%d.
Start it (macOS: "brew services start postgresql"; Linux: "sudo service postgresql start"),
or set DATABASE_URL in .env to a running server.
Cause: %w`
)

func createDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	ctx, cancel := context.WithTimeout(ctx, createTimeout)
	defer cancel()
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	conn, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return conn.Close(ctx)
	}
	pgErr, isServerError := errors.AsType[*pgconn.PgError](err)
	if !isServerError {
		return fmt.Errorf(postgresDownErrorText, config.Host, config.Port, err)
	}
	if pgErr.Code != missingDatabaseState {
		return fmt.Errorf("PostgreSQL refused the connection; set the user and password of DATABASE_URL in .env: %w", err)
	}

	name := config.Database
	config.Database = maintenanceDatabase
	if conn, err = pgx.ConnectConfig(ctx, config); err == nil {
		defer conn.Close(ctx)
		_, err = conn.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
	}
	if err != nil {
		return fmt.Errorf("create database %q: %w", name, err)
	}
	return nil
}
