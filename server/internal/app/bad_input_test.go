package app_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"timepoint/server/api"
	"timepoint/server/internal/testkit"
)

const email = "ada@example.com"

// buildPushBody returns an empty push of exactly sizeBytes.
func buildPushBody(sizeBytes int) string {
	const push = `{"since":"","records":[]}`
	return push + strings.Repeat(" ", sizeBytes-len(push))
}

func TestMalformedBodyGetsA400ThatNamesTheCause(t *testing.T) {
	client := testkit.StartServer(t).SignIn(email)
	for _, test := range []struct{ path, body, expectedCause string }{
		{"/auth/request", ``, "not valid JSON"},
		{"/auth/request", `{"email":`, "not valid JSON"},
		{"/auth/request", `[]`, "must be a JSON object"},
		{"/auth/request", `{"email":5}`, "email has the wrong type"},
		{"/auth/verify", `{"email":"ada@example.com","code":123456}`, "code has the wrong type"},
		{"/auth/verify", `{"email":"ada@example.com"}`, "code is required"},
		{"/sync", `null`, "records is required"},
		{"/sync", `{"since":5,"records":[]}`, "since has the wrong type"},
		{"/sync", `{"since":"","records":{}}`, "records has the wrong type"},
		{"/sync", `{"since":"","records":[]} {}`, "not valid JSON"},
		{"/sync", "{\"since\":\"\x00\",\"records\":[]}", "not valid JSON"},
		{"/sync", `{"records":` + strings.Repeat("[", 100_000), "exceeded max depth"},
	} {
		message := testkit.AssertError(t, client.PostText(test.path, test.body), http.StatusBadRequest, api.ErrorCodeInvalidRequest)

		assert.Contains(t, message, test.expectedCause)
	}
}

func TestPushOfSixMegabytesIsAccepted(t *testing.T) {
	response := testkit.StartServer(t).SignIn(email).PostText("/sync", buildPushBody(6<<20))

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestChunkedPushIsAccepted(t *testing.T) {
	bodyOfUnknownLength := io.MultiReader(strings.NewReader(buildPushBody(100_000)))

	response := testkit.StartServer(t).SignIn(email).Send(http.MethodPost, "/sync", bodyOfUnknownLength)

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestOversizedBodyGetsA413(t *testing.T) {
	client := testkit.StartServer(t).SignIn(email)
	for name, response := range map[string]testkit.Response{
		"one byte over": client.PostText("/sync", buildPushBody(6<<20+1)),
		"far over":      client.PostText("/sync", buildPushBody(20<<20)),
		"chunked":       client.Send(http.MethodPost, "/sync", io.MultiReader(strings.NewReader(buildPushBody(7<<20)))),
		"sign-in":       client.PostText("/auth/request", buildPushBody(5000)),
	} {
		t.Run(name, func(t *testing.T) {
			testkit.AssertError(t, response, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
		})
	}
}

func TestPushOfTooManyRecordsStoresNothing(t *testing.T) {
	server := testkit.StartServer(t)

	response := server.SignIn(email).SendPush("", testkit.NewStops(1, 2001, "Stop")...)

	testkit.AssertError(t, response, http.StatusRequestEntityTooLarge, api.ErrorCodeTooManyRecords)
	assert.Zero(t, server.CountRows("records"))
}

func TestLargePushWithoutATokenReceivesIts401(t *testing.T) {
	response := testkit.StartServer(t).PostText("/sync", buildPushBody(5<<20))

	testkit.AssertError(t, response, http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestCompressedBodyGetsA415(t *testing.T) {
	client := testkit.StartServer(t).SignIn(email).WithHeader("Content-Encoding", "gzip")

	testkit.AssertError(t, client.SendPush(""), http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedEncoding)
}

func TestOversizedHeaderGetsA431(t *testing.T) {
	response := testkit.StartServer(t).WithToken(strings.Repeat("a", 9000)).SendPull("")

	testkit.AssertError(t, response, http.StatusRequestHeaderFieldsTooLarge, api.ErrorCodeInvalidRequest)
}

func TestUnknownPathGetsA404(t *testing.T) {
	testkit.AssertError(t, testkit.StartServer(t).Get("/routes"), http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUnknownMethodGetsA405(t *testing.T) {
	response := testkit.StartServer(t).Send(http.MethodPut, "/sync", nil)

	testkit.AssertError(t, response, http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed)
}
