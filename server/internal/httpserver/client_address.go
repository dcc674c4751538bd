package httpserver

import (
	"bytes"
	"net/netip"
	"slices"
	"strings"

	"github.com/gofiber/fiber/v2"
)

type clientAddressKey struct{}

// GetClientAddress returns the client's IPv4 address or IPv6 /64 network, for rate limits.
func GetClientAddress(c *fiber.Ctx) string {
	return c.Locals(clientAddressKey{}).(string)
}

func resolveClientAddress(trustedProxies []netip.Prefix) fiber.Handler {
	return func(c *fiber.Ctx) error {
		peer, _ := netip.AddrFromSlice(c.Context().RemoteIP())
		forwardedFor := bytes.Join(c.Request().Header.PeekAll(fiber.HeaderXForwardedFor), []byte(","))
		c.Locals(clientAddressKey{}, findClientAddress(peer, string(forwardedFor), trustedProxies))
		return c.Next()
	}
}

// findClientAddress walks forwardedFor from the right while the sender is a trusted proxy. The client
// chooses every entry further left.
func findClientAddress(peer netip.Addr, forwardedFor string, trustedProxies []netip.Prefix) string {
	client := peer.Unmap()
	for _, entry := range slices.Backward(strings.Split(forwardedFor, ",")) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(client) })
		sender, err := parseForwardedAddress(strings.TrimSpace(entry))
		if !isTrusted || err != nil {
			break
		}
		client = sender.Unmap()
	}
	if client.Is6() {
		return netip.PrefixFrom(client, 64).Masked().String()
	}
	return client.String()
}

// parseForwardedAddress accepts the port that some load balancers append.
func parseForwardedAddress(entry string) (netip.Addr, error) {
	if addressPort, err := netip.ParseAddrPort(entry); err == nil {
		return addressPort.Addr(), nil
	}
	return netip.ParseAddr(entry)
}
