package placefile_test

import (
	"encoding/binary"
	"math"
	"strings"

	"google.golang.org/protobuf/encoding/protowire"
)

// extract encodes a small OpenStreetMap PBF file. The field numbers are those of the format's
// fileformat.proto and osmformat.proto. Tags are written "key=value".
type extract struct {
	stringTable []string
	groups      []message
}

type message []byte

func (m message) addBytes(field protowire.Number, value []byte) message {
	return protowire.AppendBytes(protowire.AppendTag(m, field, protowire.BytesType), value)
}

func (m message) addNumber(field protowire.Number, value uint64) message {
	return protowire.AppendVarint(protowire.AppendTag(m, field, protowire.VarintType), value)
}

func (m message) addPacked(field protowire.Number, values ...uint64) message {
	var packed []byte
	for _, value := range values {
		packed = protowire.AppendVarint(packed, value)
	}
	return m.addBytes(field, packed)
}

func (m message) addDeltas(field protowire.Number, values ...int64) message {
	var deltas []uint64
	var previous int64
	for _, value := range values {
		deltas, previous = append(deltas, protowire.EncodeZigZag(value-previous)), value
	}
	return m.addPacked(field, deltas...)
}

// addString returns the index of text. Index 0 is reserved.
func (e *extract) addString(text string) uint64 {
	e.stringTable = append(e.stringTable, text)
	return uint64(len(e.stringTable))
}

func (e *extract) addTags(tags []string) (keys, values []uint64) {
	for _, tag := range tags {
		key, value, _ := strings.Cut(tag, "=")
		keys, values = append(keys, e.addString(key)), append(values, e.addString(value))
	}
	return keys, values
}

func (e *extract) addNode(id int64, lat, lng float64, tags ...string) {
	var pairs []uint64
	keys, values := e.addTags(tags)
	for index := range keys {
		pairs = append(pairs, keys[index], values[index])
	}
	dense := message{}.addDeltas(1, id).addDeltas(8, int64(math.Round(lat*1e7))).addDeltas(9, int64(math.Round(lng*1e7)))
	e.groups = append(e.groups, message{}.addBytes(2, dense.addPacked(10, append(pairs, 0)...)))
}

func (e *extract) newElement(id uint64, tags []string) message {
	keys, values := e.addTags(tags)
	return message{}.addNumber(1, id).addPacked(2, keys...).addPacked(3, values...)
}

func (e *extract) addWay(id uint64, nodeIDs []int64, tags ...string) {
	e.groups = append(e.groups, message{}.addBytes(3, e.newElement(id, tags).addDeltas(8, nodeIDs...)))
}

func (e *extract) addRelation(id uint64, outerWayID int64, tags ...string) {
	const wayMemberType = 1
	relation := e.newElement(id, tags).addPacked(8, e.addString("outer")).addDeltas(9, outerWayID).addPacked(10, wayMemberType)
	e.groups = append(e.groups, message{}.addBytes(4, relation))
}

func (e *extract) encode() []byte {
	table := message{}.addBytes(1, nil)
	for _, text := range e.stringTable {
		table = table.addBytes(1, []byte(text))
	}
	block := message{}.addBytes(1, table)
	for _, group := range e.groups {
		block = block.addBytes(2, group)
	}
	header := message{}.addBytes(4, []byte("OsmSchema-V0.6")).addBytes(4, []byte("DenseNodes"))
	return append(encodeFileBlock("OSMHeader", header), encodeFileBlock("OSMData", block)...)
}

func encodeFileBlock(blockType string, content message) []byte {
	blob := message{}.addBytes(1, content)
	header := message{}.addBytes(1, []byte(blockType)).addNumber(3, uint64(len(blob)))
	return append(append(binary.BigEndian.AppendUint32(nil, uint32(len(header))), header...), blob...)
}
