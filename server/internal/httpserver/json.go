package httpserver

import (
	"bytes"
	"encoding/json"
)

// EncodeJSON is json.Marshal without HTML escaping. That escaping would rewrite <, > and & inside a record's
// data, and make the data up to six times as large as its counted size.
func EncodeJSON(value any) ([]byte, error) {
	var buffer bytes.Buffer
	encoder := json.NewEncoder(&buffer)
	encoder.SetEscapeHTML(false)
	err := encoder.Encode(value)
	return bytes.TrimSuffix(buffer.Bytes(), []byte("\n")), err
}
