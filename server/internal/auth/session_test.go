package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"timepoint/server/api"
	"timepoint/server/internal/testkit"
)

func assertUnauthorized(t *testing.T, client *testkit.Client) {
	t.Helper()
	testkit.AssertError(t, client.SendPull(""), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestSignedInRoutesNeedAToken(t *testing.T) {
	server := testkit.StartServer(t)
	for _, route := range [][2]string{{"GET", "/sync"}, {"POST", "/sync"}, {"GET", "/sync/events"}, {"POST", "/auth/logout"}, {"DELETE", "/account"}} {
		testkit.AssertError(t, server.Send(route[0], route[1], nil), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	}
}

func TestInvalidTokensAreRefused(t *testing.T) {
	server := testkit.StartServer(t)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(server.SignIn(email).Token, &claims)
	require.NoError(t, err)
	secret := []byte(testkit.Secret)
	sign := func(method jwt.SigningMethod, key any, claims jwt.RegisteredClaims) string {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return token
	}

	for name, token := range map[string]string{
		"malformed":            "not.a.token",
		"another secret":       sign(jwt.SigningMethodHS256, []byte("another-secret-0123456789-0123456789"), claims),
		"another algorithm":    sign(jwt.SigningMethodHS512, secret, claims),
		"unsigned":             sign(jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, claims),
		"expired":              sign(jwt.SigningMethodHS256, secret, jwt.RegisteredClaims{ID: claims.ID, ExpiresAt: jwt.NewNumericDate(time.Unix(1, 0))}),
		"unknown session":      sign(jwt.SigningMethodHS256, secret, jwt.RegisteredClaims{ID: testkit.FormatID(1)}),
		"malformed session id": sign(jwt.SigningMethodHS256, secret, jwt.RegisteredClaims{ID: "'\x00"}),
	} {
		t.Run(name, func(t *testing.T) { assertUnauthorized(t, server.WithToken(token)) })
	}
}

func TestSignOutRevokesOnlyThatSession(t *testing.T) {
	server := testkit.StartServer(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)

	assert.Equal(t, http.StatusNoContent, phone.PostText("/auth/logout", "").Status)

	assertUnauthorized(t, phone)
	assert.Equal(t, http.StatusOK, tablet.SendPull("").Status)
}

func TestSessionExpiresAfterNinetyDaysWithoutUse(t *testing.T) {
	server := testkit.StartServer(t)
	used, unused := server.SignIn(email), server.SignIn(email)
	server.Clock.Advance(89 * testkit.Day)
	used.Pull("")

	server.Clock.Advance(testkit.Day)

	assertUnauthorized(t, unused)
	assert.Equal(t, http.StatusOK, used.SendPull("").Status)
}

func TestJobDeletesOnlyExpiredRows(t *testing.T) {
	server := testkit.StartServer(t)
	server.SignIn("old@example.com")
	server.RequestCode("old@example.com")
	server.Clock.Advance(90 * testkit.Day)
	server.SignIn(email)
	server.RequestCode(email)

	server.RunJobs()

	assert.EqualValues(t, 1, server.CountRows("sessions"))
	assert.EqualValues(t, 1, server.CountRows("sign_in_codes"))
	assert.EqualValues(t, 4, server.CountRows("rate_counters"), "two for the client and two for the new address")
}

func TestDeletingAnAccountErasesItsRecordsSessionsAndAddress(t *testing.T) {
	server := testkit.StartServer(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)
	phone.Push("", testkit.NewStop(1, "Library"))

	assert.Equal(t, http.StatusNoContent, phone.Send(http.MethodDelete, "/account", nil).Status)

	assertUnauthorized(t, tablet)
	for _, table := range []string{"accounts", "sessions", "records"} {
		assert.Zero(t, server.CountRows(table), table)
	}
}

func TestDeletingAnAccountLeavesOthers(t *testing.T) {
	server := testkit.StartServer(t)
	bob := server.SignIn("bob@example.com")
	bob.Push("", testkit.NewStop(1, "Library"))

	server.SignIn(email).Send(http.MethodDelete, "/account", nil)

	assert.Len(t, bob.Pull("").Records, 1)
}
