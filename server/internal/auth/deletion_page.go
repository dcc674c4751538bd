package auth

import (
	_ "embed"
	"html/template"
	"net/url"
	"strings"

	"github.com/gofiber/fiber/v2"

	"timepoint/server/api"
	"timepoint/server/internal/apierror"
	"timepoint/server/internal/httpserver"
)

//go:embed deletion_page.html
var deletionPageSource string

var deletionTemplate = template.Must(template.New("deletion").Parse(deletionPageSource))

var deletionErrorTexts = map[api.ErrorCode]string{
	api.ErrorCodeInvalidEmail:    "Enter an email address like name@example.com.",
	api.ErrorCodeInvalidCode:     "That code is wrong or has expired. Check it, or ask for a new one.",
	api.ErrorCodeRateLimited:     "Too many tries. Please come back later.",
	api.ErrorCodeMailUnavailable: "We could not send the email. Please try again in a few minutes.",
}

const defaultDeletionErrorText = "Something went wrong. Please try again in a few minutes."

// deletionPage is the template's data. Its zero value asks for the address.
type deletionPage struct {
	Email      string
	IsCodeSent bool
	IsDeleted  bool
	ErrorText  string
}

func (h handler) showDeletionPage(c *fiber.Ctx) error {
	return renderDeletionPage(c, deletionPage{})
}

func (h handler) submitDeletionForm(c *fiber.Ctx) error {
	body, err := httpserver.ReadBody(c, httpserver.SmallBodyBytes)
	if err != nil {
		return err
	}
	form, err := url.ParseQuery(string(body))
	if err != nil {
		return h.renderDeletionError(c, deletionPage{}, apierror.NewInvalidRequest("the form is malformed: %v", err))
	}

	ctx, clientAddress := c.UserContext(), httpserver.GetClientAddress(c)
	page := deletionPage{Email: form.Get("email"), IsCodeSent: form.Has("code")}
	if page.IsCodeSent {
		err = h.service.DeleteAccountByCode(ctx, page.Email, strings.TrimSpace(form.Get("code")), clientAddress)
		page.IsDeleted = err == nil
	} else {
		err = h.service.RequestCode(ctx, page.Email, clientAddress)
		page.IsCodeSent = err == nil
	}
	if err != nil {
		return h.renderDeletionError(c, page, err)
	}
	return renderDeletionPage(c, page)
}

func (h handler) renderDeletionError(c *fiber.Ctx, page deletionPage, err error) error {
	apiErr := httpserver.SetErrorStatus(c, err)
	if apiErr.Status >= fiber.StatusInternalServerError {
		h.log.Error("account deletion form failed", "error", err)
	}
	page.ErrorText = defaultDeletionErrorText
	if text, ok := deletionErrorTexts[apiErr.Code]; ok {
		page.ErrorText = text
	}
	return renderDeletionPage(c, page)
}

func renderDeletionPage(c *fiber.Ctx, page deletionPage) error {
	return deletionTemplate.Execute(c.Type("html", "utf-8"), page)
}
