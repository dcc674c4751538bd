package auth_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"timepoint/server/internal/testkit"
)

func submitDeletionForm(server *testkit.Server, form url.Values) testkit.Response {
	return server.PostText("/account/delete", form.Encode())
}

func TestDeletionPageAsksForTheAddress(t *testing.T) {
	response := testkit.StartServer(t).Get("/account/delete")

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Contains(t, string(response.Body), `name="email" type="email"`)
}

func TestDeletionPageDeletesTheAccountByCode(t *testing.T) {
	server := testkit.StartServer(t)
	client := server.SignIn(email)

	codeForm := submitDeletionForm(server, url.Values{"email": {email}})
	confirmation := submitDeletionForm(server, url.Values{"email": {email}, "code": {server.Mailer.GetCode(email)}})

	assert.Contains(t, string(codeForm.Body), `name="code"`)
	assert.Contains(t, string(confirmation.Body), "Your account is deleted")
	assertUnauthorized(t, client)
	assert.Zero(t, server.CountRows("accounts"))
}

func TestDeletionPageKeepsTheAccountOnAWrongCode(t *testing.T) {
	server := testkit.StartServer(t, useSequentialCodes)
	server.SignIn(email)
	submitDeletionForm(server, url.Values{"email": {email}})

	response := submitDeletionForm(server, url.Values{"email": {email}, "code": {wrongCode}})

	assert.Equal(t, http.StatusUnauthorized, response.Status)
	assert.Contains(t, string(response.Body), "That code is wrong or has expired.")
	assert.EqualValues(t, 1, server.CountRows("accounts"))
}

func TestDeletionPageEscapesTheAddress(t *testing.T) {
	response := submitDeletionForm(testkit.StartServer(t), url.Values{"email": {`"><b>ada`}})

	assert.Equal(t, http.StatusBadRequest, response.Status)
	assert.Contains(t, string(response.Body), `value="&#34;&gt;&lt;b&gt;ada"`)
}
