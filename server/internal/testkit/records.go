package testkit

import (
	"encoding/json"
	"fmt"
	"net/url"
	"time"

	"timepoint/server/api"
)

// Record is a sync record, pushed or pulled.
type Record struct {
	Kind          string          `json:"kind"`
	ID            string          `json:"id"`
	UpdatedAt     string          `json:"updatedAt"`
	BaseUpdatedAt string          `json:"baseUpdatedAt,omitempty"`
	Deleted       bool            `json:"deleted"`
	DeviceID      string          `json:"deviceId"`
	Data          json.RawMessage `json:"data"`
}

// Page is the response to a pull or a push.
type Page struct {
	Records  []Record
	Rejected []api.Rejection
	Cursor   string
	HasMore  bool
}

// FormatID returns a distinct uuid for each number.
func FormatID(number int) string {
	return fmt.Sprintf("00000000-0000-4000-8000-%012d", number)
}

// FormatTime returns the timestamp that is seconds after 2027-01-12T08:00:00.100Z.
func FormatTime(seconds int) string {
	return time.Date(2027, time.January, 12, 8, 0, seconds, 100_000_000, time.UTC).Format("2006-01-02T15:04:05.000Z")
}

// NewStop returns a stop that the device "phone" wrote at FormatTime(0).
func NewStop(number int, name string) Record {
	id := FormatID(number)
	data := map[string]any{"id": id, "name": name, "lat": 60.17, "lng": 24.94, "updatedAt": FormatTime(0), "deleted": false}
	return Record{Kind: "stop", ID: id, UpdatedAt: FormatTime(0), DeviceID: "phone", Data: EncodeJSON(data)}
}

// NewStops returns count stops with name, numbered from firstNumber.
func NewStops(firstNumber, count int, name string) []Record {
	stops := make([]Record, count)
	for index := range stops {
		stops[index] = NewStop(firstNumber+index, name)
	}
	return stops
}

// WrittenBy returns the record as written by deviceID at FormatTime(seconds).
func (r Record) WrittenBy(deviceID string, seconds int) Record {
	r.DeviceID, r.UpdatedAt = deviceID, FormatTime(seconds)
	return r
}

// BasedOn returns the record as an edit of base.
func (r Record) BasedOn(base Record) Record {
	r.BaseUpdatedAt = base.UpdatedAt
	return r
}

// AsTombstone returns the record, deleted.
func (r Record) AsTombstone() Record {
	r.Deleted = true
	return r
}

// AsStored returns the record as a pull returns it.
func (r Record) AsStored() Record {
	r.BaseUpdatedAt = ""
	return r
}

// SendPush posts records, and returns the response whatever its status.
func (c *Client) SendPush(since string, records ...Record) Response {
	c.t.Helper()
	return c.Post("/sync", map[string]any{"since": since, "records": append([]Record{}, records...)})
}

// Push posts records, and expects success.
func (c *Client) Push(since string, records ...Record) Page {
	c.t.Helper()
	return decodeSuccess[Page](c.t, c.SendPush(since, records...))
}

// PushText posts the comma-separated JSON values of recordsText, and expects success.
func (c *Client) PushText(recordsText string) Page {
	c.t.Helper()
	return decodeSuccess[Page](c.t, c.PostText("/sync", `{"since":"","records":[`+recordsText+`]}`))
}

// SendPull requests one page, and returns the response whatever its status.
func (c *Client) SendPull(since string) Response {
	c.t.Helper()
	return c.Get("/sync?since=" + url.QueryEscape(since))
}

// Pull requests one page, and expects success.
func (c *Client) Pull(since string) Page {
	c.t.Helper()
	return decodeSuccess[Page](c.t, c.SendPull(since))
}

// PullAll joins every page after since.
func (c *Client) PullAll(since string) Page {
	c.t.Helper()
	all := Page{Cursor: since, HasMore: true}
	for all.HasMore {
		page := c.Pull(all.Cursor)
		all = Page{Records: append(all.Records, page.Records...), Cursor: page.Cursor, HasMore: page.HasMore}
	}
	return all
}
