package app_test

import (
	"log/slog"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"timepoint/server/api"
	"timepoint/server/internal/database"
	"timepoint/server/internal/testkit"
)

func TestEveryRouteAnswers503WhileTheDatabaseIsDown(t *testing.T) {
	server := testkit.StartServer(t)
	client := server.SignIn(email)

	server.Database.StartOutage()

	for name, response := range map[string]testkit.Response{
		"health":         client.Get("/healthz"),
		"request code":   client.Post("/auth/request", api.CodeRequest{Email: email}),
		"verify code":    client.VerifyCode(email, "123456"),
		"sign out":       client.PostText("/auth/logout", ""),
		"delete account": client.Send(http.MethodDelete, "/account", nil),
		"pull":           client.SendPull(""),
		"push":           client.SendPush("", testkit.NewStop(1, "Library")),
		"events":         client.Get("/sync/events"),
		"places":         client.Get("/places?q=oslo"),
	} {
		t.Run(name, func(t *testing.T) {
			testkit.AssertError(t, response, http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
		})
	}
}

func TestServerRecoversAfterAnOutage(t *testing.T) {
	server := testkit.StartServer(t)
	client := server.SignIn(email)
	client.Push("", testkit.NewStop(1, "Library"))
	server.Database.StartOutage()
	client.SendPull("")

	server.Database.EndOutage()

	testkit.WaitUntil(t, server.IsHealthy)
	assert.JSONEq(t, `{"status":"ok"}`, string(client.Get("/healthz").Body))
	assert.Len(t, client.Pull("").Records, 1)
}

func TestShutdownFinishesARunningPush(t *testing.T) {
	server := testkit.StartServer(t)
	client, lock := server.SignIn(email), server.LockTable("accounts")
	pushed := make(chan testkit.Response)
	go func() { pushed <- client.SendPush("", testkit.NewStop(1, "Library")) }()
	server.WaitForBlockedBackend()

	go server.Stop()
	testkit.WaitUntil(t, func() bool { return !server.IsHealthy() })
	lock.Rollback()

	assert.Equal(t, http.StatusOK, (<-pushed).Status)
	assert.EqualValues(t, 1, server.CountRows("records"))
}

func TestReplicasCanMigrateTogether(t *testing.T) {
	databaseURL := testkit.CreateDatabase(t).URL

	errs := testkit.RunConcurrently(2, func(int) error {
		db, err := database.OpenAndMigrate(t.Context(), databaseURL, slog.New(slog.DiscardHandler))
		if err != nil {
			return err
		}
		return db.Close()
	})

	assert.Equal(t, []error{nil, nil}, errs)
}

func TestCrossOriginRequestsAreNotAllowed(t *testing.T) {
	response := testkit.StartServer(t).WithHeader("Origin", "http://localhost:8081").Get("/healthz")

	assert.Empty(t, response.Header.Get("Access-Control-Allow-Origin"))
}
