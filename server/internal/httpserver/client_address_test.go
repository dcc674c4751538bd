package httpserver

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"timepoint/server/internal/testkit/property"
)

var privateNetwork = []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}

func TestFindClientAddress(t *testing.T) {
	for _, test := range []struct{ name, peer, forwardedFor, expected string }{
		{"ignores the header of an untrusted peer", "192.0.2.1", "198.51.100.1", "192.0.2.1"},
		{"takes the rightmost untrusted entry", "10.0.0.1", "203.0.113.9, 198.51.100.1, 10.0.0.2", "198.51.100.1"},
		{"falls back to the proxy without a header", "10.0.0.1", "", "10.0.0.1"},
		{"stops at a malformed entry", "10.0.0.1", "198.51.100.1, unknown", "10.0.0.1"},
		{"drops a port", "10.0.0.1", "198.51.100.1:4711", "198.51.100.1"},
		{"unmaps an IPv4 peer", "::ffff:10.0.0.1", "198.51.100.1", "198.51.100.1"},
		{"groups IPv6 by /64", "2001:db8:1:2:3:4:5:6", "", "2001:db8:1:2::/64"},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, findClientAddress(netip.MustParseAddr(test.peer), test.forwardedFor, privateNetwork))
		})
	}
}

func TestFindClientAddressIgnoresWhatTheClientPrepends(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		prepended := rapid.OneOf(rapid.String(), rapid.StringMatching(`(10\.0\.0\.[0-9],? ?)+`)).Draw(t, "prepended")

		address := findClientAddress(netip.MustParseAddr("10.0.0.1"), prepended+", 198.51.100.1", privateNetwork)

		assert.Equal(t, "198.51.100.1", address)
	})
}
