package testkit

import (
	"encoding/json"
	"io"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"timepoint/server/api"
)

const maxIdleConnections = 256

// Client calls a server, and fails the test on a 500 or on a response that violates the contract.
// Goroutines may share it.
type Client struct {
	BaseURL   string
	Token     string
	AccountID string

	t                  testing.TB
	http               *http.Client
	inbox              Inbox
	header             http.Header
	isContractDisabled bool
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// NewClient returns a signed-out client, which reads sign-in codes from inbox.
func NewClient(t testing.TB, baseURL string, inbox Inbox) *Client {
	httpClient := &http.Client{Timeout: Timeout, Transport: &http.Transport{MaxIdleConnsPerHost: maxIdleConnections}}
	return &Client{BaseURL: baseURL, t: t, http: httpClient, inbox: inbox, header: http.Header{}}
}

// WithToken returns a copy of the client that sends token.
func (c Client) WithToken(token string) *Client {
	c.Token = token
	return c.WithHeader("Authorization", "Bearer "+token)
}

// WithHeader returns a copy of the client that sends a further header.
func (c Client) WithHeader(name, value string) *Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return &c
}

// WithoutContract returns a copy of the client that skips the contract check, which is slow on large responses.
func (c Client) WithoutContract() *Client {
	c.isContractDisabled = true
	return &c
}

// Send makes one request.
func (c *Client) Send(method, path string, body io.Reader) Response {
	c.t.Helper()
	request, err := http.NewRequest(method, c.BaseURL+path, body)
	if !assert.NoError(c.t, err) {
		return Response{}
	}
	request.Header = c.header.Clone()
	received, err := c.http.Do(request)
	if !assert.NoError(c.t, err) {
		return Response{}
	}
	defer received.Body.Close()
	response := Response{Status: received.StatusCode, Header: received.Header}
	response.Body, err = io.ReadAll(received.Body)
	if assert.NoError(c.t, err) && !c.isContractDisabled {
		assert.NoError(c.t, validateResponse(request, response))
	}
	assert.NotEqual(c.t, http.StatusInternalServerError, response.Status)
	return response
}

// Get makes a GET request.
func (c *Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// PostText posts body unchanged.
func (c *Client) PostText(path, body string) Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, strings.NewReader(body))
}

// Post posts body as JSON.
func (c *Client) Post(path string, body any) Response {
	c.t.Helper()
	return c.PostText(path, string(EncodeJSON(body)))
}

// IsHealthy reports whether /healthz answers 200.
func (c *Client) IsHealthy() bool {
	response, err := c.http.Get(c.BaseURL + "/healthz")
	if err != nil {
		return false
	}
	defer response.Body.Close()
	return response.StatusCode == http.StatusOK
}

// RequestCode returns a new sign-in code for email.
func (c *Client) RequestCode(email string) string {
	c.t.Helper()
	require.Equal(c.t, http.StatusNoContent, c.Post("/auth/request", api.CodeRequest{Email: email}).Status)
	return c.inbox.GetCode(email)
}

// VerifyCode posts a sign-in code.
func (c *Client) VerifyCode(email, code string) Response {
	c.t.Helper()
	return c.Post("/auth/verify", api.VerifyRequest{Email: email, Code: code})
}

// SignIn returns a client with a new session for email.
func (c *Client) SignIn(email string) *Client {
	c.t.Helper()
	session := decodeSuccess[api.VerifyResponse](c.t, c.VerifyCode(email, c.RequestCode(email)))
	signedIn := c.WithToken(session.Token)
	signedIn.AccountID = session.AccountID
	return signedIn
}

// SearchPlaces returns the results for text.
func (c *Client) SearchPlaces(text string) []api.Place {
	c.t.Helper()
	return decodeSuccess[[]api.Place](c.t, c.Get("/places?q="+url.QueryEscape(text)))
}

// AssertError checks that response is an error with status and code, and returns its message.
func AssertError(t testing.TB, response Response, status int, code api.ErrorCode) string {
	t.Helper()
	var body api.Error
	assert.Equal(t, status, response.Status)
	if assert.NoError(t, json.Unmarshal(response.Body, &body)) {
		assert.Equal(t, code, body.Code, body.Message)
	}
	return body.Message
}

// EncodeJSON panics on a value that JSON cannot represent, which is a bug in the test.
func EncodeJSON(value any) json.RawMessage {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return encoded
}

func decodeSuccess[T any](t testing.TB, response Response) (body T) {
	t.Helper()
	if assert.Equal(t, http.StatusOK, response.Status, "body: %.200s", response.Body) {
		assert.NoError(t, json.Unmarshal(response.Body, &body))
	}
	return body
}
