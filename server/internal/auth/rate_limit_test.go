package auth_test

import (
	"fmt"
	"net/http"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"timepoint/server/api"
	"timepoint/server/internal/app"
	"timepoint/server/internal/testkit"
)

func assertRateLimited(t *testing.T, response testkit.Response, expectedRetryAfter string) {
	t.Helper()
	testkit.AssertError(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, expectedRetryAfter, response.Header.Get("Retry-After"))
}

func allowOneRequestPerClient(options *app.Options) {
	options.AuthPolicy.RequestsPerClientPerHour = 1
}

func TestAddressGetsFiveCodesAnHour(t *testing.T) {
	server := testkit.StartServer(t)
	for range 5 {
		server.RequestCode(email)
	}

	server.Clock.Advance(59 * time.Minute)
	assertRateLimited(t, server.Post("/auth/request", api.CodeRequest{Email: "ADA@example.com"}), "60")
	server.Clock.Advance(time.Minute)
	assert.NotEmpty(t, server.RequestCode(email))
}

func TestAddressAllowsTwentyConcurrentFailures(t *testing.T) {
	server := testkit.StartServer(t, useSequentialCodes)
	server.RequestCode(email)

	counts := verifyConcurrently(server, wrongCode, 40)

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 20, http.StatusTooManyRequests: 20}, counts)
}

func TestTwentyFailuresBlockTheCorrectCodeForADay(t *testing.T) {
	server := testkit.StartServer(t)
	verifyConcurrently(server, wrongCode, 20)

	assertRateLimited(t, server.VerifyCode(email, server.RequestCode(email)), "86400")
	server.Clock.Advance(testkit.Day)
	assert.NotEmpty(t, server.SignIn(email).Token)
}

func TestSuccessfulSignInIsNotAFailure(t *testing.T) {
	server := testkit.StartServer(t)
	verifyConcurrently(server, wrongCode, 19)
	server.SignIn(email)

	assert.NotEmpty(t, server.SignIn(email).Token)
}

func TestExhaustedQuotaLeavesSessionsWorking(t *testing.T) {
	server := testkit.StartServer(t)
	client := server.SignIn(email)

	verifyConcurrently(server, wrongCode, 21)

	assert.Equal(t, http.StatusOK, client.SendPull("").Status)
}

func TestClientGetsAHundredCodeRequestsAnHour(t *testing.T) {
	server := testkit.StartServer(t)
	for index := range 100 {
		server.RequestCode(fmt.Sprintf("user%d@example.com", index))
	}

	assertRateLimited(t, server.Post("/auth/request", api.CodeRequest{Email: email}), "3600")
}

func TestClientHasASeparateLimitForCodeAttempts(t *testing.T) {
	server := testkit.StartServer(t, allowOneRequestPerClient)
	server.SignIn(email)

	assertRateLimited(t, server.VerifyCode("bob@example.com", wrongCode), "3600")
}

func TestForwardedForIsIgnoredWithoutTrustedProxies(t *testing.T) {
	server := testkit.StartServer(t, allowOneRequestPerClient)
	server.WithHeader("X-Forwarded-For", "192.0.2.1").RequestCode(email)

	response := server.WithHeader("X-Forwarded-For", "192.0.2.2").Post("/auth/request", api.CodeRequest{Email: email})

	assertRateLimited(t, response, "3600")
}

func TestClientsBehindATrustedProxyHaveSeparateLimits(t *testing.T) {
	server := testkit.StartServer(t, allowOneRequestPerClient, func(options *app.Options) {
		options.Settings.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}
	})
	server.WithHeader("X-Forwarded-For", "192.0.2.1").RequestCode(email)

	assert.NotEmpty(t, server.WithHeader("X-Forwarded-For", "192.0.2.2").RequestCode("bob@example.com"))
}

func TestReplicasShareLimits(t *testing.T) {
	server := testkit.StartServer(t)
	for range 5 {
		server.RequestCode(email)
	}

	assertRateLimited(t, server.StartReplica().Post("/auth/request", api.CodeRequest{Email: email}), "3600")
}
