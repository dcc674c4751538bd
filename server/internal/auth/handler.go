package auth

import (
	"log/slog"
	"strings"

	"github.com/gofiber/fiber/v2"

	"timepoint/server/api"
	"timepoint/server/internal/apierror"
	"timepoint/server/internal/httpserver"
)

type sessionKey struct{}

type handler struct {
	service *Service
	log     *slog.Logger
}

// RegisterRoutes adds the sign-in and account routes.
func RegisterRoutes(router fiber.Router, service *Service, log *slog.Logger) {
	h := handler{service: service, log: log}
	requireSession := RequireSession(service)
	router.Post("/auth/request", h.requestCode)
	router.Post("/auth/verify", h.verifyCode)
	router.Post("/auth/logout", requireSession, h.signOut)
	router.Delete("/account", requireSession, h.deleteAccount)
	router.Get("/account/delete", h.showDeletionPage)
	router.Post("/account/delete", h.submitDeletionForm)
}

// RequireSession returns middleware that answers 401 unless the bearer token names a live session.
func RequireSession(service *Service) fiber.Handler {
	return func(c *fiber.Ctx) error {
		scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			return apierror.ErrUnauthorized
		}
		session, err := service.Authenticate(c.UserContext(), token)
		if err != nil {
			return err
		}
		c.Locals(sessionKey{}, session)
		return c.Next()
	}
}

// GetSession returns the session that RequireSession found.
func GetSession(c *fiber.Ctx) Session {
	return c.Locals(sessionKey{}).(Session)
}

func (h handler) requestCode(c *fiber.Ctx) error {
	var request api.CodeRequest
	if err := httpserver.ReadJSON(c, &request); err != nil {
		return err
	}
	if err := h.service.RequestCode(c.UserContext(), request.Email, httpserver.GetClientAddress(c)); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (h handler) verifyCode(c *fiber.Ctx) error {
	var request api.VerifyRequest
	if err := httpserver.ReadJSON(c, &request); err != nil {
		return err
	}
	if request.Code == "" {
		return apierror.NewInvalidRequest("code is required")
	}
	response, err := h.service.SignIn(c.UserContext(), request.Email, request.Code, httpserver.GetClientAddress(c))
	if err != nil {
		return err
	}
	return c.JSON(response)
}

func (h handler) signOut(c *fiber.Ctx) error {
	if err := h.service.SignOut(c.UserContext(), GetSession(c).ID); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (h handler) deleteAccount(c *fiber.Ctx) error {
	if err := h.service.DeleteAccount(c.UserContext(), GetSession(c).AccountID); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}
